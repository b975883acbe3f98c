import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { customSlot } from '../../../rules/fields';
import { useTask } from '../../hooks/useTask';
import { addCustomSlot } from '../../redux/thunks/medicines';
import { Button } from '../Button';
import { TimeField } from '../form/DateTimeField';
import { FieldError } from '../form/FieldFrame';
import { FormField } from '../form/FormField';
import { Sheet } from './Sheet';

/** Adds a custom slot to the notebook, then calls `onAdded` with its id. */
export const CustomTimeSheet = ({ onAdded, onClose }) => {
  const dispatch = useDispatch();
  const { control, handleSubmit } = useForm({
    defaultValues: { time: '15:00', label: '' },
    resolver: zodResolver(customSlot),
  });
  const add = useTask(
    async slot => onAdded(await dispatch(addCustomSlot(slot))),
    { inline: true },
  );

  return (
    <Sheet title="Add a custom time" onClose={onClose}>
      <FormField as={TimeField} control={control} name="time" label="Time" />
      <FormField
        control={control}
        name="label"
        label="What to call it"
        placeholder="Such as Afternoon"
      />
      <FieldError>{add.error}</FieldError>
      <Button
        title="Add time"
        busy={add.busy}
        onPress={handleSubmit(add.run)}
      />
    </Sheet>
  );
};
