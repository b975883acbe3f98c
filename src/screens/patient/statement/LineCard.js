import { useSelector } from 'react-redux';
import { needsSchedule } from '../../../../rules/medicines';
import { formatAmount } from '../../../../rules/units';
import {
  capitalised,
  describeCourse,
  describeDosage,
} from '../../../../rules/wording';
import { Badge } from '../../../components/Badge';
import { Card, Row } from '../../../components/layout';
import { MedicineName } from '../../../components/MedicineName';
import { Text } from '../../../components/Text';
import { selectToday } from '../../../redux/slices/deviceSlice';
import { selectSlots } from '../../../redux/slices/notebookSlice';
import { ChangeQuestion } from './ChangeQuestion';

const BADGES = {
  refill: { icon: 'repeat', text: 'Starts when your current course ends' },
  stock: { icon: 'package-variant', text: 'Adds to your stock' },
  replace: { icon: 'content-duplicate', text: 'Already in your record' },
};

export const LineCard = ({ placement, answer, insists, onAnswer }) => {
  const today = useSelector(selectToday);
  const slots = useSelector(selectSlots);
  const { kind, line, course, medicine, question } = placement;
  const outcome = course
    ? {
        ...line,
        ...course,
        versions: course.plan ? [{ from: null, plan: course.plan }] : [],
      }
    : medicine;
  const dosage = describeDosage(outcome, slots, today);
  const details = [
    !line.isSupply &&
      (!question || placement.from) &&
      capitalised(describeCourse(outcome, today)),
    line.quantity &&
      `${formatAmount(line.quantity, line.quantityUnit)} dispensed`,
  ].filter(Boolean);

  return (
    <Card role="group" aria-label={line.name} gap={6}>
      <MedicineName medicine={line} />
      <Text bold tone={needsSchedule(outcome) ? 'accent' : 'ink'}>
        {dosage}
      </Text>
      {details.length > 0 && <Text>{details.join(' · ')}</Text>}
      {line.usageText ? (
        <Text kind="detail" tone="muted">
          {line.usageText}
        </Text>
      ) : null}
      {BADGES[kind] && (
        <Row>
          <Badge {...BADGES[kind]} />
        </Row>
      )}
      {question && (
        <ChangeQuestion {...{ question, answer, insists, onAnswer }} />
      )}
    </Card>
  );
};
