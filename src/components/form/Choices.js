import { StyleSheet } from 'react-native';
import { besideText, palette, radius } from '../../styles/theme';
import { Icon } from '../Icon';
import { Column, Row } from '../layout';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { FieldError, FieldLabel } from './FieldFrame';

const MARKS = {
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
  radio: ['radiobox-blank', 'radiobox-marked'],
};

/**
 * Checkboxes when `value` is a list, and radio buttons otherwise. `options` is
 * a list of { value, label, detail }.
 */
export const Choices = ({
  label,
  required,
  options,
  value,
  error,
  onChange,
}) => {
  const many = Array.isArray(value);
  const role = many ? 'checkbox' : 'radio';
  const isChosen = option => (many ? value.includes(option) : value === option);
  const toggled = option =>
    isChosen(option) ? value.filter(one => one !== option) : [...value, option];

  return (
    <Column gap={8}>
      <FieldLabel required={required}>{label}</FieldLabel>
      <Row
        wrap
        role={many ? 'group' : 'radiogroup'}
        aria-label={label}
        style={styles.options}
      >
        {options.map(option => {
          const chosen = isChosen(option.value);
          return (
            <Tappable
              key={option.value}
              role={role}
              label={option.label}
              accessibilityHint={option.detail}
              aria-checked={chosen}
              onPress={() =>
                onChange(many ? toggled(option.value) : option.value)
              }
              style={[
                styles.chip,
                options.length > 3 && styles.half,
                chosen && styles.chosen,
              ]}
            >
              <Icon
                name={MARKS[role][Number(chosen)]}
                tone={chosen ? 'accent' : 'muted'}
                size={22}
              />
              <Column gap={0} style={styles.words}>
                <Text bold>{option.label}</Text>
                {option.detail && (
                  <Text kind="detail" tone="muted">
                    {option.detail}
                  </Text>
                )}
              </Column>
            </Tappable>
          );
        })}
      </Row>
      <FieldError>{error}</FieldError>
    </Column>
  );
};

const styles = StyleSheet.create({
  options: { alignItems: 'stretch' },
  chip: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderWidth: 1.5,
    borderColor: palette.track,
    borderRadius: radius.card,
    backgroundColor: palette.paper,
  },
  half: { minWidth: '47%', flexBasis: besideText(124) },
  chosen: { borderColor: palette.accent, backgroundColor: palette.tint },
  words: { flexShrink: 1 },
});
