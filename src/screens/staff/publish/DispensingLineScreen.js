import { formValues } from '../../../../rules/medicineForm';
import { MedicineFields } from '../../../components/medicineForm/MedicineFields';
import { SaveBar } from '../../../components/medicineForm/SaveBar';
import { useMedicineForm } from '../../../components/medicineForm/useMedicineForm';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useTask } from '../../../hooks/useTask';
import { STAFF_SLOTS } from './Line';

/** Enters the line at `place` among `lines`, and hands them all back. A new one begins on `startDate`. */
export const DispensingLineScreen = ({ navigation, route }) => {
  const { lines, place, startDate } = route.params;
  const form = useMedicineForm(formValues(lines[place] ?? { startDate }));
  const allowLeaving = useLeaveGuard(form.formState.isDirty);

  const save = useTask(line => {
    allowLeaving();
    navigation.popTo(
      'PublishDispensing',
      { lines: [...lines.slice(0, place), line, ...lines.slice(place + 1)] },
      { merge: true },
    );
  });

  return (
    <Screen
      title="Dispensed medicine"
      footer={<SaveBar form={form} slots={STAFF_SLOTS} task={save} />}
    >
      <MedicineFields form={form} slots={STAFF_SLOTS} customTimes={false} />
      <Text kind="detail" tone="muted">
        Effects and precautions that you leave empty are filled in if the name
        is exactly that of a product in the product master.
      </Text>
    </Screen>
  );
};
