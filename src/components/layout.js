import { StyleSheet, View } from 'react-native';
import { palette, radius } from '../styles/theme';
import { Heading, Text } from './Text';

/** Side by side. `wrap` lets items drop to the next line; `spread` also pushes them apart. */
export const Row = ({ wrap, spread, gap = 8, style, ...props }) => (
  <View
    {...props}
    style={[
      styles.row,
      { gap },
      (wrap || spread) && styles.wrap,
      spread && styles.spread,
      style,
    ]}
  />
);

/** One above another. `grow` takes the rest of a Row. */
export const Column = ({ grow, gap = 12, style, ...props }) => (
  <View
    {...props}
    style={[styles.column, { gap }, grow && styles.grow, style]}
  />
);

export const Card = ({ title, children, style, ...props }) => (
  <Column {...props} style={[styles.card, style]}>
    {title && <Heading>{title}</Heading>}
    {children}
  </Column>
);

/** A labelled value; shows nothing when the value is blank. */
export const Fact = ({ label, children }) =>
  children ? (
    <Column gap={0}>
      <Text kind="detail" tone="muted">
        {label}
      </Text>
      <Text selectable>{children}</Text>
    </Column>
  ) : null;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap', alignContent: 'center' },
  spread: { justifyContent: 'space-between' },
  column: { maxWidth: '100%' },
  grow: { flex: 1 },
  card: {
    padding: 16,
    borderRadius: radius.card,
    backgroundColor: palette.paper,
  },
});
