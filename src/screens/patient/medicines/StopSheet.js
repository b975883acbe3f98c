import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { shortDate } from '../../../../rules/dates';
import * as field from '../../../../rules/fields';
import { stopMedicine } from '../../../../rules/medicineChanges';
import { courseRecord } from '../../../../rules/records';
import { Button } from '../../../components/Button';
import { DateField } from '../../../components/form/DateTimeField';
import { MedicineName } from '../../../components/MedicineName';
import { Sheet } from '../../../components/modals/Sheet';
import { Text } from '../../../components/Text';
import { toast } from '../../../components/toast';
import { useTask } from '../../../hooks/useTask';
import { saveRecords } from '../../../redux/thunks/notebook';

export const StopSheet = ({ medicine, today, onClose }) => {
  const dispatch = useDispatch();
  const [date, setDate] = useState(today);
  const stop = useTask(
    async () => {
      await dispatch(
        saveRecords([stopMedicine(medicine, field.checked(field.date, date))]),
      );
      toast(`No doses from ${shortDate(date, today)}`, () =>
        dispatch(saveRecords([courseRecord(medicine.id, medicine)])),
      );
      onClose();
    },
    { inline: true },
  );

  return (
    <Sheet title="Stop this medicine?" onClose={onClose}>
      <MedicineName medicine={medicine} />
      <Text>
        Its doses and reminders end. What you have marked stays in your history.
      </Text>
      <DateField
        label="No doses from"
        value={date}
        error={stop.error}
        onChange={setDate}
      />
      <Button title="Stop" busy={stop.busy} onPress={stop.run} />
    </Sheet>
  );
};
