import { useState } from 'react';
import { addDays, monthOf } from '../../../../rules/dates';
import { LIMITS } from '../../../../rules/limits';
import { Sheet } from '../../../components/modals/Sheet';
import { MonthCalendar } from '../../../components/MonthCalendar';

export const CalendarSheet = ({ date, today, onSelect, onClose }) => {
  const [month, setMonth] = useState(monthOf(date));
  return (
    <Sheet title="Go to a date" onClose={onClose}>
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        selected={date}
        today={today}
        lastDate={addDays(today, LIMITS.daysAhead)}
        onSelect={picked => {
          onSelect(picked);
          onClose();
        }}
      />
    </Sheet>
  );
};
