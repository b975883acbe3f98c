import { formatDate, shortDate } from '../../../../rules/dates';
import { capitalised, describeCourse } from '../../../../rules/wording';
import { Badge } from '../../../components/Badge';
import { Card, Fact, Row } from '../../../components/layout';
import { MedicineName } from '../../../components/MedicineName';
import { SourceBadge } from '../../../components/SourceBadge';
import { Text } from '../../../components/Text';
import { DoseCounts } from './DoseCounts';

const LABELS = {
  hidden: { text: 'Hidden by the patient', icon: 'eye-off-outline' },
  finished: { text: 'Finished', icon: 'flag-checkered', tone: 'muted' },
};

export const SharedMedicine = ({ medicine, today }) => {
  const { standing, startDate } = medicine;
  const started =
    startDate > today ? '' : `started ${shortDate(startDate, today)}, `;
  return (
    <Card gap={8} role="group" aria-label={medicine.name}>
      <MedicineName medicine={medicine} />
      <Text>{medicine.dosage}</Text>
      <Row wrap>
        {LABELS[standing] && <Badge {...LABELS[standing]} />}
        <SourceBadge source={medicine.source} />
        <Text kind="detail" tone="muted">
          {capitalised(started + describeCourse(medicine, today))}
        </Text>
      </Row>
      {medicine.changes.map(({ from, dosage }) => (
        <Fact key={from} label={`From ${formatDate(from)}`}>
          {dosage}
        </Fact>
      ))}
      <Fact label="Usage">{medicine.usageText}</Fact>
      <Fact label="Ingredients">{medicine.ingredients.join(', ')}</Fact>
      <DoseCounts counts={medicine.counts} />
    </Card>
  );
};
