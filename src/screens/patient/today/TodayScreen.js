import { useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { addDays, daysFrom, formatDate } from '../../../../rules/dates';
import { Button, IconButton } from '../../../components/Button';
import { Loading } from '../../../components/Loading';
import { Screen } from '../../../components/Screen';
import { useDays } from '../../../hooks/useDays';
import {
  selectNow,
  selectToday,
  selectZone,
} from '../../../redux/slices/deviceSlice';
import {
  selectMedicines,
  selectSlots,
} from '../../../redux/slices/notebookSlice';
import { pullDispensings } from '../../../redux/thunks/dispensings';
import { STRIP_REACH } from '../../../redux/thunks/notebook';
import { CalendarSheet } from './CalendarSheet';
import { ConditionNote } from './ConditionNote';
import { DateStrip } from './DateStrip';
import { DayDoses } from './DayDoses';
import { TodayNotices } from './TodayNotices';
import { useShownDate } from './useShownDate';

const STRIP_DAYS = 2 * STRIP_REACH + 1;
const NEAR_DAYS = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Route params { date, slot } open it at that slot. */
export const TodayScreen = ({ navigation, route: { params } }) => {
  const dispatch = useDispatch();
  const scrollRef = useRef();
  const today = useSelector(selectToday);
  const [date, showDate] = useShownDate(today, params);
  const [calendarOpen, setCalendarOpen] = useState(false);

  const offset = daysFrom(today, date);
  const middle = addDays(today, STRIP_DAYS * Math.round(offset / STRIP_DAYS));
  const from = addDays(middle, -STRIP_REACH);
  const to = addDays(middle, STRIP_REACH);
  const { days, ...loading } = useDays(from, to);
  const view = {
    days,
    medicines: useSelector(selectMedicines),
    slots: useSelector(selectSlots),
    now: useSelector(selectNow),
    zone: useSelector(selectZone),
  };

  return (
    <Screen
      title={NEAR_DAYS[offset] ?? formatDate(date, 'D MMM')}
      scrollRef={scrollRef}
      onRefresh={() => dispatch(pullDispensings())}
      actions={
        <>
          {date === today ? (
            <IconButton
              icon="bell-outline"
              label="Reminders"
              onPress={() => navigation.navigate('Reminders')}
            />
          ) : (
            <Button
              kind="outline"
              title="Back to today"
              onPress={() => showDate(today)}
            />
          )}
          <IconButton
            icon="calendar-month-outline"
            label="Calendar"
            onPress={() => setCalendarOpen(true)}
          />
        </>
      }
    >
      <DateStrip {...{ from, to, date, today, view }} onSelect={showDate} />
      {date === today && <TodayNotices />}
      {loading.loaded ? (
        <>
          <DayDoses {...{ date, today, view, scrollRef }} target={params} />
          <ConditionNote key={date} date={date} />
        </>
      ) : (
        <Loading {...loading} />
      )}
      {calendarOpen && (
        <CalendarSheet
          date={date}
          today={today}
          onSelect={showDate}
          onClose={() => setCalendarOpen(false)}
        />
      )}
    </Screen>
  );
};
