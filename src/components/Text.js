import { Text as NativeText, StyleSheet } from 'react-native';
import { fonts, tones, type } from '../styles/theme';

/** `kind` names a face in the theme's `type`, and `tone` one of its `tones`. */
export const Text = ({
  kind = 'body',
  tone = 'ink',
  bold,
  center,
  style,
  ...props
}) => (
  <NativeText
    allowFontScaling={!kind.startsWith('fixed')}
    // Unlike a View, a phone's Text ignores aria-live.
    accessibilityLiveRegion={props['aria-live']}
    {...props}
    style={[
      styles.text,
      type[kind],
      { color: tones[tone].color },
      bold && styles.bold,
      center && styles.center,
      style,
    ]}
  />
);

export const Heading = props => (
  <Text kind="heading" role="heading" aria-level={2} {...props} />
);

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  bold: fonts.bold,
  center: { textAlign: 'center' },
});
