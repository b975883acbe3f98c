import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { shortDate } from '../../../../rules/dates';
import {
  defaultChangeDate,
  editMedicine,
  endDateOf,
  isSamePlan,
  versionsAfter,
} from '../../../../rules/medicineChanges';
import { entryOf, formValues } from '../../../../rules/medicineForm';
import { Refusal } from '../../../../rules/refusal';
import { versionOn } from '../../../../rules/schedule';
import {
  describePlan,
  NEEDS_CONFIRMING,
  NEEDS_NO_SCHEDULE,
} from '../../../../rules/wording';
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
import { useDoubleGuard } from '../../../hooks/useDoubleGuard';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useTask } from '../../../hooks/useTask';
import { selectToday } from '../../../redux/slices/deviceSlice';
import {
  selectMedicine,
  selectSlots,
} from '../../../redux/slices/notebookSlice';
import { saveRecords } from '../../../redux/thunks/notebook';
import { DeletedMedicine } from './DeletedMedicine';
import { DraftNotice, useDraft } from './draft';

const changeHint = (from, startDate, today) => {
  if (from <= startDate) {
    return 'This corrects the schedule from its first day. For a taper, choose a later date.';
  }
  return from > today
    ? 'Until then the schedule stays as it is.'
    : 'Earlier days stay as they were. For a taper, choose a later date.';
};

const NoSchedule = ({ medicine: { isSupply, usageText } }) =>
  isSupply ? (
    <Notice tone="muted" title={NEEDS_NO_SCHEDULE}>
      You can leave the dose and the times empty.
    </Notice>
  ) : (
    <Notice icon="calendar-question" title={NEEDS_CONFIRMING}>
      {`${usageText}\nEnter the amount for one intake. If you are unsure, ask your pharmacist.`.trim()}
    </Notice>
  );

const EditForm = ({ navigation, current, today, day }) => {
  const dispatch = useDispatch();
  const slots = useSelector(selectSlots);
  // Changes are measured against what the form showed, not what has synced since.
  const [medicine] = useState(current);
  const [firstFrom] = useState(() => defaultChangeDate(medicine, today, day));
  const [offeredFrom, setOfferedFrom] = useState(firstFrom);
  const isMeant = useDoubleGuard();
  const shown = entryOf(medicine, firstFrom);
  const values = {
    ...formValues(shown),
    changeFrom: firstFrom,
    isSupply: medicine.isSupply && !shown.plan,
  };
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

  // A dose may have been taken, or midnight have passed, since the form opened.
  const checkOfferedDate = () => {
    const free = defaultChangeDate(current, today, day);
    if (from === offeredFrom && free > from) {
      setOfferedFrom(free);
      form.setValue('changeFrom', free);
      throw new Refusal(
        `Not saved yet. So that no dose is doubled, the change now starts on ${shortDate(free, today)}. Press Save again.`,
      );
    }
  };

  const save = useTask(async entry => {
    const planChanged = !isSamePlan(
      entry.plan,
      versionOn(medicine, from)?.plan,
    );
    if (planChanged) {
      checkOfferedDate();
    }
    const edited = { ...medicine, ...entry, endDate: endDateOf(entry) };
    if (!(await isMeant(edited, { before: medicine, yes: 'Save anyway' }))) {
      return;
    }
    const later = planChanged ? versionsAfter(medicine, from) : [];
    const keepLater = later.length === 0 || (await askAboutLater(later));
    if (keepLater === null) {
      return;
    }
    const change = planChanged ? { from, keepLater, now: Date.now() } : null;
    await dispatch(saveRecords(editMedicine(medicine, entry, change, current)));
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
        <NoSchedule medicine={medicine} />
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
  if (current.deleted) {
    return <DeletedMedicine />;
  }
  return loading.loaded ? (
    <EditForm {...{ navigation, current, today }} day={days[today]} />
  ) : (
    <Screen title="Edit medicine">
      <Loading {...loading} />
    </Screen>
  );
};
