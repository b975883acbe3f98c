import { useDispatch, useSelector } from 'react-redux';
import { signInSchema } from '../../../rules/account';
import { Button } from '../../components/Button';
import { SignInWithIdButton } from '../../components/IdButton';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { selectLapsed, selectSession } from '../../redux/slices/sessionSlice';
import { signIn } from '../../redux/thunks/account';
import { CredentialsForm } from './CredentialsForm';
import { EntryFrame } from './EntryFrame';

export const SignInScreen = ({ navigation, route }) => {
  const dispatch = useDispatch();
  const { owner, email } = useSelector(selectSession);
  const lapsed = useSelector(selectLapsed);
  return (
    <EntryFrame compact title="Sign in">
      {lapsed && (
        <Notice
          title="Please sign in again"
          actions={[{ title: 'Not now', onPress: navigation.goBack }]}
        >
          Your record and reminders still work on this device.
        </Notice>
      )}
      {route.params?.staffLapsed && (
        <Notice tone="bad" title="Your sign-in has ended">
          What you were doing was not saved. Sign in, then do it again.
        </Notice>
      )}
      <CredentialsForm
        action="Sign in"
        schema={signInSchema}
        send={credentials => dispatch(signIn(credentials))}
        email={email}
        password={{ autoComplete: 'current-password' }}
      />
      <SignInWithIdButton />
      {!lapsed && (
        <Button
          kind="plain"
          title="Create an account"
          onPress={() => navigation.navigate('SignUp')}
        />
      )}
      <Text kind="detail" tone="muted" center>
        Forgotten your password? Ask at your pharmacy.
      </Text>
      {!lapsed && (
        <Text kind="detail" tone="muted" center>
          Pharmacy staff sign in here too.
          {owner &&
            ' While they are signed in, this device gives no reminders.'}
        </Text>
      )}
    </EntryFrame>
  );
};
