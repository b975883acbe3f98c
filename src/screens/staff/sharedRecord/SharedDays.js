import { formatDate, localTime } from '../../../../rules/dates';
import { countByStatus } from '../../../../rules/schedule';
import { SHARED_DAYS } from '../../../../rules/sharedRecord';
import { formatAmount } from '../../../../rules/units';
import { DoseStatus } from '../../../components/DoseStatus';
import { Fold } from '../../../components/form/Fold';
import { Card, Column, Fact, Row } from '../../../components/layout';
import { MedicineName } from '../../../components/MedicineName';
import { Heading, Text } from '../../../components/Text';

const dayName = date => formatDate(date, 'dddd D MMMM');

const describeCounts = doses =>
  Object.entries(countByStatus(doses))
    .map(([status, count]) => `${count} ${status}`)
    .join(', ');

const Dose = ({ dose, zone }) => (
  <Row spread>
    <Column gap={0}>
      <MedicineName kind="body" medicine={dose} />
      <Text kind="detail" tone="muted">
        {dose.slot}, {formatAmount(dose.amount, dose.unit)}
        {dose.status === 'taken' && `, at ${localTime(dose.markedAt, zone)}`}
      </Text>
    </Column>
    <DoseStatus status={dose.status} />
  </Row>
);

export const SharedDays = ({ days, zone }) => {
  const noted = days.filter(day => day.note);
  const dosed = days.filter(day => day.doses.length > 0);
  return (
    <>
      <Heading>Condition notes, last {SHARED_DAYS} days</Heading>
      <Card>
        {noted.length === 0 && <Text tone="muted">No notes were written.</Text>}
        {noted.map(({ date, note }) => (
          <Fact key={date} label={dayName(date)}>
            {note}
          </Fact>
        ))}
      </Card>

      <Heading>Doses, last {SHARED_DAYS} days</Heading>
      <Card gap={2}>
        <Text bold>{describeCounts(dosed.flatMap(day => day.doses))}</Text>
        <Text kind="detail" tone="muted">
          Unmarked means that nothing was recorded. It includes doses still to
          come today.
        </Text>
      </Card>
      {dosed.map(({ date, doses }) => (
        <Fold key={date} title={dayName(date)} detail={describeCounts(doses)}>
          {doses.map(dose => (
            <Dose key={dose.id} dose={dose} zone={zone} />
          ))}
        </Fold>
      ))}
    </>
  );
};
