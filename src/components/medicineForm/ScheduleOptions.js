import { useFormState, useWatch } from 'react-hook-form';
import { anchorOf } from '../../../rules/medicineForm';
import { bySlotOrder, slotLabel, WEEKDAYS } from '../../../rules/wording';
import { Choices } from '../form/Choices';
import { DateField } from '../form/DateTimeField';
import { Fold } from '../form/Fold';
import { FormField } from '../form/FormField';
import { Toggle } from '../form/Toggle';

const REPEATS = [
  { value: 'daily', label: 'Every day' },
  { value: 'weekdays', label: 'Chosen weekdays' },
  { value: 'interval', label: 'Every few days' },
  { value: 'cycle', label: 'Days on, days off' },
];

const WEEKDAY_OPTIONS = WEEKDAYS.map((label, value) => ({ value, label }));

const FIELDS = [
  'weekdays',
  'interval',
  'daysOn',
  'daysOff',
  'anchor',
  'slotDoses',
];

export const ScheduleOptions = ({ slots }) => {
  const { errors } = useFormState();
  const values = useWatch();
  const { repeat, dosePerSlot } = values;

  return (
    <Fold
      title="More schedule options"
      detail="Not every day, or uneven doses"
      startsOpen={repeat !== 'daily' || dosePerSlot}
      hasError={FIELDS.some(name => errors[name])}
    >
      <FormField as={Choices} name="repeat" label="Repeat" options={REPEATS} />
      {repeat === 'weekdays' && (
        <FormField
          as={Choices}
          name="weekdays"
          label="On these weekdays"
          required
          options={WEEKDAY_OPTIONS}
        />
      )}
      {repeat === 'interval' && (
        <FormField
          name="interval"
          label="Every how many days"
          inputMode="numeric"
          hint="2 means every other day."
        />
      )}
      {repeat === 'cycle' && (
        <>
          <FormField name="daysOn" label="Days on" inputMode="numeric" />
          <FormField name="daysOff" label="Days off" inputMode="numeric" />
        </>
      )}
      {(repeat === 'interval' || repeat === 'cycle') && (
        <FormField
          as={DateField}
          name="anchor"
          label="Counting from"
          value={anchorOf(values)}
        />
      )}

      <FormField
        as={Toggle}
        name="dosePerSlot"
        label="Different dose at each time"
      />
      {dosePerSlot &&
        [...values.slots]
          .sort(bySlotOrder(slots))
          .map(id => (
            <FormField
              key={id}
              name={`slotDoses.${id}`}
              label={`${slotLabel(id, slots)} dose`}
              value={values.slotDoses[id] ?? ''}
              placeholder={values.dose}
              inputMode="decimal"
            />
          ))}
    </Fold>
  );
};
