import { StyleSheet } from 'react-native';
import { Icon, RoundIcon } from './Icon';
import { Column } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** A row of a menu, in a Card or a Sheet. */
export const ListRow = ({
  icon,
  title,
  detail,
  tone = 'accent',
  onPress,
  ...props
}) => (
  <Tappable
    label={title}
    accessibilityHint={detail}
    onPress={() => onPress()}
    style={styles.row}
    {...props}
  >
    <RoundIcon name={icon} tone={tone} size={44} />
    <Column grow gap={0}>
      <Text bold>{title}</Text>
      {detail ? (
        <Text kind="detail" tone="muted">
          {detail}
        </Text>
      ) : null}
    </Column>
    <Icon name="chevron-right" tone="muted" />
  </Tappable>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 52 },
});
