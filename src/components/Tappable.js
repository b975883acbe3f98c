import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../styles/theme';

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export const Tappable = ({ label, role = 'button', style, ...props }) => {
  // In a browser, Space presses only buttons by itself.
  const onKeyDown = event => {
    if (event.key === ' ' && role !== 'button' && !props.disabled) {
      event.preventDefault();
      props.onPress();
    }
  };
  return (
    <Pressable
      role={role}
      aria-label={label}
      onKeyDown={onKeyDown}
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
};

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
});
