import { createContext, memo, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import { addDays, formatDate, lastDayOf, monthOf } from '../../rules/dates';
import { WEEKDAYS } from '../../rules/wording';
import { palette, radius } from '../styles/theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Row } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

// The library memoises its days, so what they show reaches them by context.
const CalendarProps = createContext();

const Cell = memo(
  ({ date, day, look, isToday, selected, disabled, onSelect }) => (
    <Tappable
      label={[formatDate(date, 'D MMMM YYYY'), look?.word]
        .filter(Boolean)
        .join(', ')}
      disabled={disabled}
      onPress={() => onSelect(date)}
      style={[
        styles.day,
        isToday && styles.today,
        selected && styles.selected,
        disabled && styles.beyond,
      ]}
    >
      <Text kind="fixedLarge">{day}</Text>
      {look !== undefined && (
        <View style={styles.mark}>
          {look && <Icon name={look.icon} tone={look.tone} size={16} />}
        </View>
      )}
    </Tappable>
  ),
);

const Day = ({ date: { dateString: date, day } }) => {
  const { selected, today, lastDate, lookOf, onSelect } =
    useContext(CalendarProps);
  return (
    <Cell
      {...{ date, day, onSelect }}
      look={lookOf && (lookOf(date) ?? null)}
      isToday={date === today}
      selected={date === selected}
      disabled={date > lastDate}
    />
  );
};

const Weekdays = () => (
  <Row gap={0} aria-hidden>
    {WEEKDAYS.map(name => (
      <Text key={name} kind="fixed" tone="muted" center style={styles.share}>
        {name.slice(0, 3)}
      </Text>
    ))}
  </Row>
);

const THEME = { weekVerticalMargin: 0 };

/** `month` is 'YYYY-MM'. `lookOf(date)` may give the { word, icon, tone } shown under a day. */
export const MonthCalendar = ({ month, onMonthChange, ...props }) => {
  const first = `${month}-01`;
  const next = addDays(lastDayOf(month), 1);
  return (
    <View style={styles.calendar}>
      <Row>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          onPress={() => onMonthChange(monthOf(addDays(first, -1)))}
        />
        <Text kind="heading" center style={styles.share}>
          {formatDate(first, 'MMMM YYYY')}
        </Text>
        <IconButton
          icon="chevron-right"
          label="Next month"
          disabled={next > props.lastDate}
          onPress={() => onMonthChange(monthOf(next))}
        />
      </Row>
      <CalendarProps value={props}>
        <Calendar
          key={month}
          current={first}
          hideExtraDays
          customHeader={Weekdays}
          dayComponent={Day}
          theme={THEME}
          style={styles.grid}
        />
      </CalendarProps>
    </View>
  );
};

const styles = StyleSheet.create({
  calendar: { marginHorizontal: -10 },
  grid: { paddingLeft: 0, paddingRight: 0 },
  share: { flex: 1 },
  day: {
    alignSelf: 'stretch',
    alignItems: 'center',
    minWidth: 0,
    borderWidth: 2,
    borderColor: palette.paper,
    borderRadius: radius.card,
  },
  today: { backgroundColor: palette.hairline },
  selected: { borderColor: palette.accent, backgroundColor: palette.tint },
  beyond: { opacity: 0.35 },
  mark: { height: 17 },
});
