import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { shortDate } from '../../../../rules/dates';
import {
  defaultChangeDate,
  editMedicine,
  isSamePlan,
  versionsAfter,
} from '../../../../rules/medicineChanges';
import { entryOf, formValues } from '../../../../rules/medicineForm';
import { versionOn } from '../../../../rules/schedule';
import { describePlan, NEEDS_CONFIRMING } from '../../../../rules/wording';
import { DateField } from '../../../components/form/DateTimeField';
import { FormField } from '../../../components/form/FormField';
import { Card } from '../../../components/layout';
import { Loading } from '../../../components/Loading';
import { MedicineFields } from '../../../components/medicineForm/MedicineFields';
import { SaveBar } from '../../../components/medicineForm/SaveBar';
import { useMedicineForm } from '../../../components/medicineForm/useMedicineForm';
import { ask } from '../../../components/modals/ask';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { toast } from '../../../components/toast';
import { useDays } from '../../../hooks/useDays';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useTask } from '../../../hooks/useTask';
import { selectToday } from '../../../redux/slices/deviceSlice';
import {
  selectMedicine,
  selectSlots,
} from '../../../redux/slices/notebookSlice';
import { saveRecords } from '../../../redux/thunks/notebook';
import { DraftNotice, useDraft } from './draft';

const changeHint = (from, startDate, today) => {
  if (from <= startDate) {
    return 'This corrects the schedule from its first day. For a taper, choose a later date.';
  }
  return from > today
    ? 'Until then the schedule stays as it is.'
    : 'Earlier days stay as they were. For a taper, choose a later date.';
};

const EditForm = ({ navigation, current, today, day }) => {
  const dispatch = useDispatch();
  const slots = useSelector(selectSlots);
  // Changes are measured against what the form showed, not what has synced since.
  const [medicine] = useState(current);
  const [firstFrom] = useState(() => defaultChangeDate(medicine, today, day));
  const shown = entryOf(medicine, firstFrom);
  const values = { ...formValues(shown), changeFrom: firstFrom };
  const form = useMedicineForm(values, shown.days);
  const [from, startDate] = useWatch({
    control: form.control,
    name: ['changeFrom', 'startDate'],
  });
  const draft = useDraft(form, 'edit', JSON.stringify([medicine.id, values]));
  const allowLeaving = useLeaveGuard(form.formState.isDirty, draft.forget);

  const askAboutLater = later =>
    ask({
      icon: 'calendar-arrow-right',
      title: 'Do the later changes still stand?',
      message: later
        .map(
          one =>
            `From ${shortDate(one.from, today)}: ${describePlan(one.plan, slots)}`,
        )
        .join('\n'),
      yes: 'Keep them',
      no: 'Remove them',
    });

  const save = useTask(async entry => {
    const planChanged = !isSamePlan(
      entry.plan,
      versionOn(medicine, from)?.plan,
    );
    const later = planChanged ? versionsAfter(medicine, from) : [];
    const keepLater = later.length === 0 || (await askAboutLater(later));
    if (keepLater === null) {
      return;
    }
    const change = planChanged ? { from, keepLater, now: Date.now() } : null;
    await dispatch(saveRecords(editMedicine(medicine, entry, change)));
    toast(
      planChanged
        ? `Saved. The new schedule applies from ${shortDate(from, today)}.`
        : 'Saved',
    );
    draft.forget();
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      title="Edit medicine"
      footer={
        <SaveBar form={form} slots={slots} keptDays={shown.days} task={save} />
      }
    >
      <DraftNotice draft={draft} />
      {shown.plan ? (
        <Card>
          <FormField
            as={DateField}
            control={form.control}
            name="changeFrom"
            label="Change schedule from"
            hint={changeHint(from, startDate, today)}
          />
        </Card>
      ) : (
        <Notice icon="calendar-question" title={NEEDS_CONFIRMING}>
          {`${medicine.usageText}\nEnter the amount for one intake. If you are unsure, ask your pharmacist.`.trim()}
        </Notice>
      )}
      <MedicineFields
        key={draft.restored}
        form={form}
        slots={slots}
        lockName={medicine.source === 'pharmacy'}
      />
    </Screen>
  );
};

export const EditMedicineScreen = ({ navigation, route }) => {
  const today = useSelector(selectToday);
  const current = useSelector(state => selectMedicine(state, route.params.id));
  const { days, ...loading } = useDays(today, today);
  return loading.loaded ? (
    <EditForm {...{ navigation, current, today }} day={days[today]} />
  ) : (
    <Screen title="Edit medicine">
      <Loading {...loading} />
    </Screen>
  );
};
