import { useState } from 'react';
import { useSelector } from 'react-redux';
import {
  addDays,
  formatDate,
  lastDayOf,
  localTime,
  monthOf,
} from '../../../../rules/dates';
import { historyBetween } from '../../../../rules/history';
import { LIMITS } from '../../../../rules/limits';
import { nearestDay } from '../../../../rules/medicines';
import { countByStatus } from '../../../../rules/schedule';
import { formatAmount } from '../../../../rules/units';
import {
  bySlotOrder,
  describePlan,
  slotLabel,
} from '../../../../rules/wording';
import { DOSE_LOOKS, DoseStatus } from '../../../components/DoseStatus';
import { Card, Column, Fact, Row } from '../../../components/layout';
import { Loading } from '../../../components/Loading';
import { MonthCalendar } from '../../../components/MonthCalendar';
import { Text } from '../../../components/Text';
import { useDays } from '../../../hooks/useDays';
import { selectZone } from '../../../redux/slices/deviceSlice';

// A day looks like the dose that most needs attention.
const lookOfDay = ({ doses }) =>
  DOSE_LOOKS[
    ['unmarked', 'skipped', 'taken'].find(status =>
      doses.some(dose => dose.status === status),
    )
  ];

const DayDetail = ({ day: { date, doses, note }, medicine, slots }) => {
  const zone = useSelector(selectZone);
  const inOrder = bySlotOrder(slots);
  const change = medicine.versions.find(({ from }) => from === date);
  return (
    <Column gap={8}>
      <Text bold>{formatDate(date, 'dddd D MMMM')}</Text>
      {doses.length === 0 && (
        <Text tone="muted">No doses to show for this day.</Text>
      )}
      {doses
        .sort((a, b) => inOrder(a.slot, b.slot))
        .map(({ id, slot, amount, unit, status, markedAt }) => (
          <Row key={id} spread>
            <Text>
              {slotLabel(slot, slots)}, {formatAmount(amount, unit)}
              {status === 'taken' && `, at ${localTime(markedAt, zone)}`}
            </Text>
            <DoseStatus status={status} />
          </Row>
        ))}
      <Fact label="Schedule changed to">
        {change && describePlan(change.plan, slots)}
      </Fact>
      <Fact label="Condition note">{note}</Fact>
    </Column>
  );
};

export const DoseHistory = ({ medicine, slots, today }) => {
  const [selected, setSelected] = useState(
    [nearestDay(medicine, today), today].sort()[0],
  );
  const month = monthOf(selected);
  const range = [`${month}-01`, lastDayOf(month)];
  const { days, ...loading } = useDays(...range);
  const history = historyBetween(...range, {
    medicines: [medicine],
    days,
    today,
  });
  const dayOn = date => history.find(day => day.date === date);
  const counts = countByStatus(history.flatMap(day => day.doses));

  return (
    <Card title="Dose history">
      <MonthCalendar
        {...{ month, selected, today }}
        lastDate={addDays(today, LIMITS.daysAhead)}
        lookOf={date => (loading.loaded ? lookOfDay(dayOn(date)) : undefined)}
        onMonthChange={next => setSelected(`${next}-01`)}
        onSelect={setSelected}
      />
      {loading.loaded ? (
        <>
          <Row wrap>
            {Object.entries(counts).map(([status, count]) => (
              <DoseStatus key={status} status={status} count={count} />
            ))}
          </Row>
          <DayDetail day={dayOn(selected)} medicine={medicine} slots={slots} />
        </>
      ) : (
        <Loading {...loading} rows={1} />
      )}
    </Card>
  );
};
