import { useDispatch } from 'react-redux';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useTask } from '../../hooks/useTask';
import { continueAsGuest } from '../../redux/thunks/session';
import { EntryFrame } from './EntryFrame';

export const WelcomeScreen = ({ navigation, route }) => {
  const dispatch = useDispatch();
  const begin = useTask(() => dispatch(continueAsGuest()));
  return (
    <EntryFrame title="Medicine History">
      {route.params?.deleted && (
        <Notice title="Your account was deleted">
          Its record and reminders have been removed from this device.
        </Notice>
      )}
      <Text>
        Keep your medicines in one place, tick off each dose, and get a reminder
        when one is due.
      </Text>
      <Button
        title="Use on this device"
        busy={begin.busy}
        onPress={begin.run}
      />
      <Button
        kind="outline"
        title="Sign in"
        onPress={() => navigation.navigate('SignIn')}
      />
      <Text kind="detail" tone="muted" center>
        You need no account to begin. Sign in to keep a cloud copy, send
        prescriptions ahead and share with a pharmacist.
      </Text>
    </EntryFrame>
  );
};
