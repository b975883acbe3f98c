import { formatDate } from '../../../../rules/dates';
import { slotsFrom } from '../../../../rules/slots';
import { formatAmount } from '../../../../rules/units';
import {
  countOf,
  describePlan,
  NEEDS_CONFIRMING,
} from '../../../../rules/wording';
import { Column } from '../../../components/layout';
import { MedicineName } from '../../../components/MedicineName';
import { Text } from '../../../components/Text';

/** Staff have no notebook, and so no custom times. */
export const STAFF_SLOTS = slotsFrom();

/** One line of a dispensing, with all that decides the patient's doses. */
export const Line = ({ line }) => {
  const { plan, startDate, days, quantity, quantityUnit } = line;
  const course = [
    `From ${formatDate(startDate)}`,
    days ? countOf(days, 'day') : 'ongoing',
    quantity && `${formatAmount(quantity, quantityUnit)} dispensed`,
  ];
  return (
    <Column gap={2}>
      <MedicineName medicine={line} />
      <Text>{plan ? describePlan(plan, STAFF_SLOTS) : NEEDS_CONFIRMING}</Text>
      <Text kind="detail" tone="muted">
        {course.filter(Boolean).join(', ')}
      </Text>
    </Column>
  );
};
