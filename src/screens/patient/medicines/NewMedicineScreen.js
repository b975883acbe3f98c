import { useSelector } from 'react-redux';
import { formValues } from '../../../../rules/medicineForm';
import { MedicineFields } from '../../../components/medicineForm/MedicineFields';
import { SaveBar } from '../../../components/medicineForm/SaveBar';
import { useMedicineForm } from '../../../components/medicineForm/useMedicineForm';
import { Screen } from '../../../components/Screen';
import { useAddMedicine } from '../../../hooks/useAddMedicine';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useTask } from '../../../hooks/useTask';
import { selectToday } from '../../../redux/slices/deviceSlice';
import { selectSlots } from '../../../redux/slices/notebookSlice';
import { DraftNotice, useDraft } from './draft';

/** Route params { entry, origin } prefill it, for taking a medicine again. */
export const NewMedicineScreen = ({ navigation, route: { params } }) => {
  const today = useSelector(selectToday);
  const slots = useSelector(selectSlots);
  const add = useAddMedicine();
  const form = useMedicineForm(
    formValues(params?.entry ?? { startDate: today }),
  );
  const draft = useDraft(
    form,
    params ? 'again' : 'new',
    JSON.stringify(params),
  );
  const allowLeaving = useLeaveGuard(form.formState.isDirty, draft.forget);

  const save = useTask(async entry => {
    // What a barcode said of one name is not true of another.
    const origin =
      entry.name === params?.entry.name ? params.origin : undefined;
    if (await add(entry, origin)) {
      draft.forget();
      allowLeaving();
      navigation.popToTop();
    }
  });

  return (
    <Screen
      title={params ? 'Take again' : 'New medicine'}
      footer={<SaveBar form={form} slots={slots} task={save} />}
    >
      <DraftNotice draft={draft} />
      <MedicineFields key={draft.restored} form={form} slots={slots} />
    </Screen>
  );
};
