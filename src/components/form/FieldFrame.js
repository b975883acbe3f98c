import { StyleSheet, View } from 'react-native';
import { palette, radius, type } from '../../styles/theme';
import { Icon } from '../Icon';
import { Column, Row } from '../layout';
import { Text } from '../Text';

export const FieldError = ({ children }) =>
  children ? (
    <Row
      accessible
      role="alert"
      aria-live="polite"
      gap={6}
      style={styles.error}
    >
      <Icon name="alert-circle" tone="bad" size={20} />
      <Text kind="detail" tone="bad" bold>
        {children}
      </Text>
    </Row>
  ) : null;

export const FieldLabel = ({ required, children, ...props }) => (
  <Text kind="detail" tone="muted" {...props}>
    {children}
    {required && (
      <Text kind="detail" tone="bad">
        {' '}
        *
      </Text>
    )}
  </Text>
);

/** An outline with the label on its border, and the error or hint underneath. Use it on white. */
export const FieldFrame = ({
  label,
  required,
  focused,
  error,
  hint,
  style,
  children,
}) => (
  <Column gap={4} style={[styles.field, style]}>
    <View
      style={[styles.outline, focused && styles.focused, error && styles.wrong]}
    >
      <FieldLabel
        required={required}
        tone={(error && 'bad') || (focused ? 'accent' : 'muted')}
        style={styles.label}
      >
        {label}
      </FieldLabel>
      {children}
    </View>
    <FieldError>{error}</FieldError>
    {hint && !error ? (
      <Text kind="detail" tone="muted" style={styles.hint}>
        {hint}
      </Text>
    ) : null}
  </Column>
);

const styles = StyleSheet.create({
  field: { paddingTop: 8 },
  outline: {
    borderWidth: 1.5,
    borderColor: palette.outline,
    borderRadius: radius.card,
  },
  focused: {
    borderColor: palette.accentText,
    boxShadow: `0 0 0 1px ${palette.accent}`,
  },
  wrong: { borderColor: palette.bad },
  // In the flow, not floating over it, so that a large label pushes the value down.
  label: {
    alignSelf: 'flex-start',
    maxWidth: '90%',
    marginTop: -11,
    marginBottom: -9,
    marginLeft: 10,
    paddingHorizontal: 4,
    backgroundColor: palette.paper,
  },
  value: {
    ...type.body,
    minHeight: 51,
    padding: 14,
    color: palette.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  hint: { paddingHorizontal: 4 },
  error: { alignItems: 'flex-start' },
});

export const valueStyle = styles.value;
