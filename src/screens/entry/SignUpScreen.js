import { useDispatch } from 'react-redux';
import { SHORTEST_PASSWORD, signUpSchema } from '../../../rules/account';
import { Text } from '../../components/Text';
import { signUp } from '../../redux/thunks/account';
import { CredentialsForm } from './CredentialsForm';
import { EntryFrame } from './EntryFrame';

export const SignUpScreen = () => {
  const dispatch = useDispatch();
  return (
    <EntryFrame compact title="Create an account">
      <Text>
        Your record is kept in the cloud. A pharmacist sees it only when you
        share it.
      </Text>
      <CredentialsForm
        action="Create account"
        schema={signUpSchema}
        send={credentials => dispatch(signUp(credentials))}
        password={{
          autoComplete: 'new-password',
          hint: `At least ${SHORTEST_PASSWORD} characters`,
        }}
      />
    </EntryFrame>
  );
};
