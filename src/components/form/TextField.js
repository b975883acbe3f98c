import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { palette } from '../../styles/theme';
import { FieldFrame, valueStyle } from './FieldFrame';

/** Other props go to the TextInput. */
export const TextField = ({
  label,
  required,
  error,
  hint,
  style,
  onChange,
  onBlur,
  ...props
}) => {
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame {...{ label, required, error, hint, style, focused }}>
      <TextInput
        aria-label={label}
        aria-required={required}
        aria-invalid={Boolean(error)}
        placeholderTextColor={palette.muted}
        autoComplete="off"
        // The field grows instead. iOS leaves one that scrolls under the keyboard.
        scrollEnabled={false}
        {...props}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        style={[
          valueStyle,
          props.multiline && styles.tall,
          props.readOnly && styles.locked,
        ]}
      />
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  // A margin in place of padding keeps scrolled text from running under the label.
  tall: {
    minHeight: 86,
    marginTop: 14,
    paddingTop: 0,
    textAlignVertical: 'top',
  },
  locked: { color: palette.muted },
});
