import { useController } from 'react-hook-form';
import { TextField } from './TextField';

/** Binds a field (a TextField unless `as` names another) to react-hook-form. */
export const FormField = ({
  as: Field = TextField,
  name,
  control,
  ...props
}) => {
  const { field, fieldState } = useController({ name, control });
  return (
    <Field
      ref={field.ref}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
      onBlur={field.onBlur}
      {...props}
    />
  );
};
