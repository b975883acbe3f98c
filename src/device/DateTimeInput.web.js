import {
  StyleSheet,
  unstable_createElement as createElement,
} from 'react-native';

export const DateTimeInput = ({ mode, label, onChange, style, ...props }) =>
  createElement('input', {
    ...props,
    type: mode,
    max: mode === 'date' ? '2199-12-31' : undefined,
    'aria-label': label,
    onChange: event => onChange(event.target.value),
    style: [style, styles.bare],
  });

const styles = StyleSheet.create({
  bare: {
    borderWidth: 0,
    backgroundColor: 'transparent',
    boxSizing: 'border-box',
    width: '100%',
  },
});
