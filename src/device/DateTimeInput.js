import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';
import { formatDate } from '../../rules/dates';

/** Picks a 'YYYY-MM-DD' date or an 'HH:mm' time with the system's own picker. */
export const DateTimeInput = ({ mode, label, value, onChange, style }) => {
  const isDate = mode === 'date';
  // Values have no zone, so the picker works in UTC both ways.
  const picker = {
    mode,
    timeZoneName: 'UTC',
    value: new Date(isDate ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`),
    onChange: (event, picked) => {
      if (event.type === 'set') {
        const stamp = picked.toISOString();
        onChange(isDate ? stamp.slice(0, 10) : stamp.slice(11, 16));
      }
    },
  };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        accessibilityLabel={label}
        style={styles.compact}
      />
    );
  }
  const shown = isDate ? formatDate(value, 'ddd D MMM YYYY') : value;
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${shown}`}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: true })}
    >
      <Text style={style}>{shown}</Text>
    </Pressable>
  );
};

const styles = StyleSheet.create({
  compact: { alignSelf: 'flex-start', margin: 10 },
});
