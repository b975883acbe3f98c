import { StyleSheet, View } from 'react-native';
import { addDays, datesBetween, formatDate } from '../../../../rules/dates';
import { LIMITS } from '../../../../rules/limits';
import { countByStatus, dosesOn } from '../../../../rules/schedule';
import { IconButton } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/layout';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { palette, radius } from '../../../styles/theme';

const DayCell = ({ date, doses, isToday, selected, onPress, disabled }) => {
  const { taken } = countByStatus(doses);
  const progress = doses.length ? `, ${taken} of ${doses.length} taken` : '';
  const quiet = selected ? 'ink' : 'muted';
  return (
    <Tappable
      label={formatDate(date, 'dddd D MMMM') + progress}
      aria-current={selected && 'date'}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.day,
        isToday && styles.today,
        selected && styles.selected,
        disabled && styles.beyond,
      ]}
    >
      <Text kind="fixed" tone={quiet}>
        {formatDate(date, 'ddd')}
      </Text>
      <Text kind="fixedLarge">{formatDate(date, 'D')}</Text>
      <View style={styles.progress}>
        {taken > 0 && taken === doses.length ? (
          <Icon
            name="check-circle"
            tone={selected ? 'ink' : 'good'}
            size={17}
          />
        ) : (
          <Text kind="fixed" tone={quiet}>
            {doses.length && !disabled ? `${taken}/${doses.length}` : '–'}
          </Text>
        )}
      </View>
    </Tappable>
  );
};

export const DateStrip = ({
  from,
  to,
  date,
  today,
  view: { medicines, days },
  onSelect,
}) => {
  const lastDate = addDays(today, LIMITS.daysAhead);
  return (
    <View style={styles.strip}>
      <Row gap={0}>
        <IconButton
          icon="chevron-left"
          label="Previous day"
          onPress={() => onSelect(addDays(date, -1))}
        />
        <Text bold center aria-live="polite" style={styles.date}>
          {formatDate(date, 'dddd D MMM YYYY')}
        </Text>
        <IconButton
          icon="chevron-right"
          label="Next day"
          disabled={date >= lastDate}
          onPress={() => onSelect(addDays(date, 1))}
        />
      </Row>
      <Row gap={0}>
        {datesBetween(from, to).map(day => (
          <DayCell
            key={day}
            date={day}
            doses={days[day] ? dosesOn(day, medicines, days[day]) : []}
            isToday={day === today}
            selected={day === date}
            disabled={day > lastDate}
            onPress={() => onSelect(day)}
          />
        ))}
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  // Edge to edge, so that seven days stay wide enough for a thumb.
  strip: {
    paddingHorizontal: 6,
    paddingBottom: 10,
    margin: -16,
    marginBottom: 4,
    backgroundColor: palette.paper,
  },
  date: { flex: 1 },
  day: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    paddingVertical: 5,
    borderWidth: 1.5,
    borderColor: palette.paper,
    borderRadius: radius.card,
  },
  today: { borderColor: palette.accent },
  selected: { backgroundColor: palette.accent, borderColor: palette.accent },
  beyond: { opacity: 0.35 },
  progress: { height: 18 },
});
