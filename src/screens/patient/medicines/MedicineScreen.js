import { useDispatch, useSelector } from 'react-redux';
import { formatDate } from '../../../../rules/dates';
import { isRunning, standingOf } from '../../../../rules/medicines';
import { reminderRecord } from '../../../../rules/records';
import { timedSlots } from '../../../../rules/schedule';
import {
  capitalised,
  describeCourse,
  describeDosage,
  describePlan,
} from '../../../../rules/wording';
import { Badge } from '../../../components/Badge';
import { Barcode } from '../../../components/Barcode';
import { Button } from '../../../components/Button';
import { Toggle } from '../../../components/form/Toggle';
import { Card, Fact, Row } from '../../../components/layout';
import { MedicineName } from '../../../components/MedicineName';
import { Screen } from '../../../components/Screen';
import { SourceBadge } from '../../../components/SourceBadge';
import { toastError } from '../../../components/toast';
import { selectToday } from '../../../redux/slices/deviceSlice';
import {
  selectMedicine,
  selectSlots,
} from '../../../redux/slices/notebookSlice';
import { saveRecords } from '../../../redux/thunks/notebook';
import { DispensedBy } from '../statement/DispensedBy';
import { DeletedMedicine } from './DeletedMedicine';
import { DoseHistory } from './DoseHistory';
import { MedicineActions } from './MedicineActions';
import { StockCard } from './StockCard';

export const MedicineScreen = ({
  navigation,
  route: {
    params: { id },
  },
}) => {
  const dispatch = useDispatch();
  const today = useSelector(selectToday);
  const slots = useSelector(selectSlots);
  const medicine = useSelector(state => selectMedicine(state, id));
  if (medicine.deleted) {
    return <DeletedMedicine />;
  }

  const { versions, startDate } = medicine;
  const running = isRunning(medicine, today);
  const hasTimes = versions.some(({ plan }) => timedSlots(plan).length > 0);
  return (
    <Screen
      title="Medicine"
      actions={
        <Button
          kind="outline"
          icon="pencil-outline"
          title="Edit"
          onPress={() => navigation.navigate('EditMedicine', { id })}
        />
      }
    >
      <Card>
        <MedicineName kind="title" medicine={medicine} />
        <Row wrap>
          <Badge
            tone={running ? 'good' : 'muted'}
            text={capitalised(standingOf(medicine, today))}
          />
          <SourceBadge source={medicine.source} />
        </Row>
        <Fact label="Dosage">{describeDosage(medicine, slots, today)}</Fact>
        <Fact label="Course">
          {capitalised(
            `${startDate > today ? '' : `from ${formatDate(startDate)}, `}${describeCourse(medicine, today)}`,
          )}
        </Fact>
        <Fact label="Usage">{medicine.usageText}</Fact>
        <Fact label="Effects">{medicine.effects}</Fact>
        <Fact label="Precautions">{medicine.precautions}</Fact>
        <Fact label="Ingredients">{medicine.ingredients?.join(', ')}</Fact>
        <Fact label="Notes">{medicine.notes}</Fact>
        {medicine.dispensingId && <DispensedBy medicine={medicine} />}
        {medicine.productCode && <Barcode code={medicine.productCode} />}
      </Card>

      {running && hasTimes && (
        <Card>
          <Toggle
            label="Remind me"
            detail="Ring when this medicine is due"
            value={medicine.remind}
            onChange={on =>
              dispatch(saveRecords([reminderRecord(id, on)])).catch(toastError)
            }
          />
        </Card>
      )}
      <StockCard medicine={medicine} today={today} />
      {versions.length > 1 && (
        <Card title="Schedule changes">
          {versions.map(({ from, plan }) => (
            <Fact key={from} label={`From ${formatDate(from ?? startDate)}`}>
              {describePlan(plan, slots)}
            </Fact>
          ))}
        </Card>
      )}
      {versions.length > 0 && <DoseHistory {...{ medicine, slots, today }} />}
      <MedicineActions medicine={medicine} today={today} />
    </Screen>
  );
};
