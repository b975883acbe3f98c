import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { addDays, laterOf } from '../../../../rules/dates';
import {
  deleteMedicine,
  firstUntouchedDay,
} from '../../../../rules/medicineChanges';
import { entryToTakeAgain } from '../../../../rules/medicineForm';
import { isFinished } from '../../../../rules/medicines';
import { hidingRecord } from '../../../../rules/records';
import { Button } from '../../../components/Button';
import { ask } from '../../../components/modals/ask';
import { toast } from '../../../components/toast';
import { useDays } from '../../../hooks/useDays';
import { useDoubleGuard } from '../../../hooks/useDoubleGuard';
import { useTask } from '../../../hooks/useTask';
import { saveRecords } from '../../../redux/thunks/notebook';
import { useDispensing } from '../statement/useDispensing';
import { StopSheet } from './StopSheet';

export const MedicineActions = ({ medicine, today }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { days, loaded } = useDays(today, today);
  const [stopping, setStopping] = useState(false);
  const { id, name, endDate, hiddenOn, source, productCode, ingredients } =
    medicine;
  const isMeant = useDoubleGuard();
  const { data: dispensing } = useDispensing(medicine);
  // What a pharmacy withdrew was a mistake, and a supply has no doses to repeat.
  const canTakeAgain = endDate && !dispensing?.withdrawn && !medicine.isSupply;

  const takeAgain = () => {
    const free = firstUntouchedDay(medicine, today, days[today]);
    navigation.navigate('NewMedicine', {
      entry: entryToTakeAgain(medicine, laterOf(free, addDays(endDate, 1))),
      origin: {
        productCode,
        ingredients,
        source: productCode ? 'barcode' : 'manual',
      },
    });
  };

  const toggleHidden = useTask(async () => {
    const sure = hiddenOn
      ? await isMeant({ ...medicine, hiddenOn: null }, { yes: 'Show anyway' })
      : await ask({
          icon: 'eye-off-outline',
          title: `Hide ${name}?`,
          message:
            'It leaves your list and Today, and its reminders stop. A pharmacist you share with still sees it, labelled hidden.',
          yes: 'Hide',
        });
    if (sure) {
      await dispatch(saveRecords([hidingRecord(id, hiddenOn ? null : today)]));
    }
  });

  const remove = useTask(async () => {
    const sure = await ask({
      icon: 'delete-outline',
      title: `Delete ${name}?`,
      message:
        'It leaves your list, and its doses and reminders end today. Past days keep their history. This cannot be undone.',
      yes: 'Delete',
      danger: true,
    });
    if (sure) {
      await dispatch(saveRecords([deleteMedicine(medicine, today)]));
      toast(`Deleted ${name}`);
      navigation.goBack();
    }
  });

  return (
    <>
      {canTakeAgain && (
        <Button
          kind="outline"
          icon="repeat"
          title="Take again"
          disabled={!loaded}
          onPress={takeAgain}
        />
      )}
      {!isFinished(medicine, today) && (
        <Button
          kind="outline"
          icon="stop-circle-outline"
          title="Stop"
          onPress={() => setStopping(true)}
        />
      )}
      {source === 'pharmacy' ? (
        <Button
          kind="outline"
          icon={hiddenOn ? 'eye-outline' : 'eye-off-outline'}
          title={hiddenOn ? 'Show again' : 'Hide'}
          onPress={toggleHidden.run}
        />
      ) : (
        <Button
          kind="danger"
          icon="delete-outline"
          title="Delete"
          onPress={remove.run}
        />
      )}
      {stopping && (
        <StopSheet
          medicine={medicine}
          today={today}
          onClose={() => setStopping(false)}
        />
      )}
    </>
  );
};
