import { StyleSheet } from 'react-native';
import { Icon } from '../Icon';
import { Column } from '../layout';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

/** A switch whose whole row can be tapped, and which says On or Off in words. */
export const Toggle = ({ label, detail, value, onChange }) => (
  <Tappable
    role="switch"
    label={label}
    accessibilityHint={detail}
    aria-checked={value}
    onPress={() => onChange(!value)}
    style={styles.row}
  >
    <Column grow gap={0}>
      <Text bold>{label}</Text>
      {detail && (
        <Text kind="detail" tone="muted">
          {detail}
        </Text>
      )}
    </Column>
    <Text kind="fixed" bold tone={value ? 'accent' : 'muted'}>
      {value ? 'On' : 'Off'}
    </Text>
    <Icon
      name={value ? 'toggle-switch' : 'toggle-switch-off-outline'}
      tone={value ? 'accent' : 'muted'}
      size={48}
    />
  </Tappable>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
