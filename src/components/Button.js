import { ActivityIndicator, StyleSheet } from 'react-native';
import { palette, radius, tones } from '../styles/theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const TONES = {
  main: 'ink',
  outline: 'accent',
  plain: 'accent',
  danger: 'bad',
};

/** `kind` is main, outline, plain or danger. `label` replaces the title as the accessible name. */
export const Button = ({
  title,
  label = title,
  kind = 'main',
  icon,
  busy = false,
  disabled = false,
  style,
  onPress,
}) => {
  const tone = disabled ? 'muted' : TONES[kind];
  return (
    <Tappable
      label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, styles[kind], disabled && styles.disabled, style]}
    >
      {busy && <ActivityIndicator aria-hidden color={tones[tone].color} />}
      {icon && !busy && <Icon name={icon} tone={tone} size={20} />}
      <Text bold center tone={tone} kind={kind === 'main' ? 'heading' : 'body'}>
        {title}
      </Text>
    </Tappable>
  );
};

export const IconButton = ({ icon, tone, disabled, onPress, ...props }) => (
  <Tappable
    {...props}
    disabled={disabled}
    onPress={() => onPress()}
    style={[styles.icon, disabled && styles.faded]}
  >
    <Icon name={icon} tone={tone} size={26} />
  </Tappable>
);

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radius.card,
  },
  main: { minHeight: 56, backgroundColor: palette.accent },
  outline: {
    borderWidth: 1.5,
    borderColor: palette.accent,
    backgroundColor: palette.paper,
  },
  danger: {
    borderWidth: 1.5,
    borderColor: palette.bad,
    backgroundColor: palette.paper,
  },
  plain: { paddingHorizontal: 8 },
  disabled: {
    backgroundColor: palette.hairline,
    borderColor: palette.hairline,
  },
  icon: { alignItems: 'center' },
  faded: { opacity: 0.3 },
});
