import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import { shortDate } from '../../../../rules/dates';
import { needsSchedule } from '../../../../rules/medicines';
import {
  capitalised,
  describeCourse,
  describeDosage,
} from '../../../../rules/wording';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { Card, Column, Row } from '../../../components/layout';
import { MedicineName } from '../../../components/MedicineName';
import { SourceBadge } from '../../../components/SourceBadge';
import { Tappable } from '../../../components/Tappable';
import { Text } from '../../../components/Text';
import { selectToday } from '../../../redux/slices/deviceSlice';
import { selectSlots } from '../../../redux/slices/notebookSlice';

const datesOf = (medicine, today) => {
  const { dispensedOn, startDate } = medicine;
  const began = dispensedOn
    ? `dispensed ${shortDate(dispensedOn, today)}`
    : startDate <= today && `started ${shortDate(startDate, today)}`;
  return capitalised(
    [began, describeCourse(medicine, today)].filter(Boolean).join(', '),
  );
};

export const MedicineCard = memo(({ medicine, standing }) => {
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const dosage = describeDosage(medicine, useSelector(selectSlots), today);
  const dates = datesOf(medicine, today);
  return (
    <Tappable
      label={[medicine.name, medicine.strength, dosage, dates]
        .filter(Boolean)
        .join('. ')}
      onPress={() => navigation.navigate('Medicine', { id: medicine.id })}
    >
      <Card>
        <Row>
          <Column grow gap={4}>
            <MedicineName medicine={medicine} />
            <Text tone={needsSchedule(medicine) ? 'accent' : 'ink'}>
              {dosage}
            </Text>
            <Row wrap>
              <SourceBadge source={medicine.source} />
              {standing !== 'active' && (
                <Badge tone="muted" text={capitalised(standing)} />
              )}
              <Text kind="detail" tone="muted">
                {dates}
              </Text>
            </Row>
          </Column>
          <Icon name="chevron-right" tone="muted" />
        </Row>
      </Card>
    </Tappable>
  );
});
