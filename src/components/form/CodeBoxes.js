import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { withoutSeparators } from '../../../rules/ean13';
import { CODE_DIGITS } from '../../../rules/sharing';
import { palette, radius, type } from '../../styles/theme';
import { Column, Row } from '../layout';
import { Text } from '../Text';
import { FieldError, FieldLabel } from './FieldFrame';

/** A share code with one box per digit. `cursor` is the place of the box to light up. */
export const CodeBoxes = ({ code, cursor, wrong, ...props }) => (
  <Row gap={6} style={styles.boxes} {...props}>
    {Array.from({ length: CODE_DIGITS }, (_, place) => (
      <View
        key={place}
        style={[
          styles.box,
          wrong && styles.wrong,
          place === cursor && styles.cursor,
        ]}
      >
        <Text kind="fixedLarge" style={styles.digit}>
          {code[place]}
        </Text>
      </View>
    ))}
  </Row>
);

/** One ordinary input lies under the boxes, so pasting, deleting and screen readers work as usual. */
export const CodeField = ({ label, value, error, onChange, ...props }) => {
  const [focused, setFocused] = useState(false);
  const code = withoutSeparators(value);
  const onChangeText = typed => {
    const digits = withoutSeparators(typed);
    // Typing on after a refused code begins the next one.
    const from = error && code.length === CODE_DIGITS ? CODE_DIGITS : 0;
    // Text that fits is kept as typed: rewriting it would upset a Japanese keyboard.
    onChange(
      digits.length > CODE_DIGITS
        ? digits.slice(from, from + CODE_DIGITS)
        : typed,
    );
  };

  return (
    <Column gap={6}>
      <FieldLabel>{label}</FieldLabel>
      <View style={styles.field}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          inputMode="numeric"
          autoComplete="off"
          autoCorrect={false}
          caretHidden
          blurOnSubmit={false}
          {...props}
          value={value}
          onChangeText={onChangeText}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={styles.input}
        />
        <CodeBoxes
          aria-hidden
          code={code}
          wrong={Boolean(error)}
          cursor={focused && Math.min(code.length, CODE_DIGITS - 1)}
        />
      </View>
      <FieldError>{error}</FieldError>
    </Column>
  );
};

const styles = StyleSheet.create({
  boxes: { pointerEvents: 'none' },
  box: {
    flex: 1,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: palette.outline,
    borderRadius: radius.card,
  },
  wrong: { borderColor: palette.bad },
  cursor: {
    borderWidth: 2.5,
    borderColor: palette.accentText,
    backgroundColor: palette.tint,
  },
  digit: { fontSize: 34, lineHeight: 42 },
  field: { overflow: 'hidden' },
  // Its text lies out of sight on the left, so any tap puts the caret at the end.
  input: { ...StyleSheet.absoluteFillObject, ...type.fixedLarge, left: -240 },
});
