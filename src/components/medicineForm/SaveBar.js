import { useFormState, useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { endDateOf } from '../../../rules/medicineChanges';
import { readMedicineForm } from '../../../rules/medicineForm';
import {
  describeCourse,
  describePlan,
  NEEDS_NO_SCHEDULE,
} from '../../../rules/wording';
import { selectToday } from '../../redux/slices/deviceSlice';
import { Button } from '../Button';
import { Text } from '../Text';

/** The entry as typed so far, or null while its schedule cannot be read. */
const useTypedEntry = (form, keptDays) => {
  const { entry, errors } = readMedicineForm(
    useWatch({ control: form.control }),
    keptDays,
  );
  return Object.keys(errors).every(name => name === 'name') ? entry : null;
};

/** A medicine form's footer: the result in one sentence, above Save. `task` is from useTask. */
export const SaveBar = ({ form, slots, keptDays, task, title = 'Save' }) => {
  const today = useSelector(selectToday);
  const entry = useTypedEntry(form, keptDays);
  const { errors } = useFormState({ control: form.control });
  const course = entry && { ...entry, endDate: endDateOf(entry) };
  const dosage = entry?.plan
    ? describePlan(entry.plan, slots)
    : NEEDS_NO_SCHEDULE;

  return (
    <>
      {Object.keys(errors).length > 0 ? (
        <Text center bold tone="bad" aria-live="polite">
          Not saved yet. Check what is marked in red.
        </Text>
      ) : (
        <Text
          center
          bold={Boolean(entry)}
          tone={entry ? 'ink' : 'muted'}
          aria-live="polite"
        >
          {entry
            ? `${dosage}, ${describeCourse(course, today)}`
            : 'Give the dose and when to take it'}
        </Text>
      )}
      <Button
        title={title}
        busy={task.busy}
        onPress={form.handleSubmit(task.run)}
      />
    </>
  );
};
