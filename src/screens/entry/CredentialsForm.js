import { useState } from 'react';
import { Button } from '../../components/Button';
import { FormField } from '../../components/form/FormField';
import { Toggle } from '../../components/form/Toggle';
import { Notice } from '../../components/Notice';
import { useServerForm } from '../../hooks/useServerForm';

/** Email and password. `password` holds more props for that field. */
export const CredentialsForm = ({ action, schema, send, email, password }) => {
  const [readable, setReadable] = useState(false);
  const { control, setFocus, submit } = useServerForm(
    schema,
    { email: email ?? '', password: '' },
    send,
  );
  const field = { control, autoCapitalize: 'none', autoCorrect: false };

  return (
    <>
      <FormField
        {...field}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="username"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        {...field}
        {...password}
        name="password"
        label="Password"
        secureTextEntry={!readable}
        enterKeyHint="go"
        onSubmitEditing={() => submit.run()}
      />
      <Toggle label="Show password" value={readable} onChange={setReadable} />
      {submit.error && <Notice tone="bad">{submit.error}</Notice>}
      <Button title={action} busy={submit.busy} onPress={submit.run} />
    </>
  );
};
