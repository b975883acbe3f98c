import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { instantAt, localDate, localTime } from '../../../../rules/dates';
import * as field from '../../../../rules/fields';
import { Refusal } from '../../../../rules/refusal';
import { isIntake } from '../../../../rules/slots';
import { Button } from '../../../components/Button';
import { DateField, TimeField } from '../../../components/form/DateTimeField';
import { FieldError } from '../../../components/form/FieldFrame';
import { MedicineName } from '../../../components/MedicineName';
import { Sheet } from '../../../components/modals/Sheet';
import { useTask } from '../../../hooks/useTask';
import { correctTime, logIntake } from '../../../redux/thunks/doses';

/** Corrects when a dose was taken. A `dose` with no slot is an intake yet to be logged. */
export const TimeTakenSheet = ({ dose, zone, marking, onClose }) => {
  const dispatch = useDispatch();
  const isNew = !dose.slot;
  const [date, setDate] = useState(
    isNew ? dose.date : localDate(dose.markedAt, zone),
  );
  const [time, setTime] = useState(
    isNew ? '12:00' : localTime(dose.markedAt, zone),
  );

  const save = useTask(
    async () => {
      if (field.date.safeParse(date).error || !time) {
        throw new Refusal('Enter the whole date and time.');
      }
      const takenAt = instantAt(date, time, zone);
      if (takenAt > Date.now()) {
        throw new Refusal('That time has not come yet.');
      }
      await dispatch((isNew ? logIntake : correctTime)(dose, takenAt));
      onClose();
    },
    { inline: true },
  );
  const remove = () => {
    onClose();
    marking.remove(dose, dose.medicine);
  };

  return (
    <Sheet title="When did you take it?" onClose={onClose}>
      <MedicineName medicine={dose.medicine} />
      <TimeField label="Time taken" value={time} onChange={setTime} />
      <DateField label="Date taken" value={date} onChange={setDate} />
      <FieldError>{save.error}</FieldError>
      <Button title="Save" busy={save.busy} onPress={save.run} />
      {!isNew && isIntake(dose) && (
        <Button kind="danger" title="Remove this intake" onPress={remove} />
      )}
    </Sheet>
  );
};
