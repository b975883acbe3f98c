import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTask } from './useTask';

/** A form checked by the schema that the server uses. `submit` is a task that awaits `send(values)`. */
export const useServerForm = (schema, defaultValues, send) => {
  const { control, setFocus, handleSubmit } = useForm({
    defaultValues,
    resolver: zodResolver(schema),
  });
  const submit = useTask(
    handleSubmit(values => send(values)),
    { inline: true },
  );
  return { control, setFocus, submit };
};
