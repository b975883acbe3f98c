import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../Icon';
import { Card, Column } from '../layout';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

/** A card that is folded away until wanted. It unfolds by itself to show an error. */
export const Fold = ({
  title,
  detail,
  startsOpen = false,
  hasError,
  children,
}) => {
  const [open, setOpen] = useState(startsOpen);
  if (hasError && !open) {
    setOpen(true);
  }
  return (
    <Card style={!open && styles.folded}>
      <Tappable
        label={title}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.head}
      >
        <Column grow gap={0}>
          <Text bold>{title}</Text>
          <Text kind="detail" tone="muted">
            {detail}
          </Text>
        </Column>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} tone="accent" />
      </Tappable>
      {open && children}
    </Card>
  );
};

const styles = StyleSheet.create({
  folded: { paddingBottom: 8 },
  head: { flexDirection: 'row', alignItems: 'center', gap: 8, marginTop: -8 },
});
