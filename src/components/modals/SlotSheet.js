import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { customSlot } from '../../../rules/fields';
import { isStandardSlot } from '../../../rules/slots';
import { useTask } from '../../hooks/useTask';
import { Button } from '../Button';
import { TimeField } from '../form/DateTimeField';
import { FieldError } from '../form/FieldFrame';
import { FormField } from '../form/FormField';
import { Sheet } from './Sheet';

/** A slot's time, and a custom slot's name. `onSave` gets { time, label }. */
export const SlotSheet = ({ slot, saveTitle, onSave, children, ...sheet }) => {
  const { control, handleSubmit } = useForm({
    defaultValues: { time: slot.time, label: slot.label },
    resolver: zodResolver(customSlot),
  });
  const save = useTask(onSave, { inline: true });

  return (
    <Sheet {...sheet}>
      <FormField as={TimeField} control={control} name="time" label="Time" />
      {!isStandardSlot(slot.id) && (
        <FormField
          control={control}
          name="label"
          label="What to call it"
          placeholder="Such as Afternoon"
        />
      )}
      <FieldError>{save.error}</FieldError>
      <Button
        title={saveTitle}
        busy={save.busy}
        onPress={handleSubmit(save.run)}
      />
      {children}
    </Sheet>
  );
};
