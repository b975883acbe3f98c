import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useTask } from '../../hooks/useTask';
import { selectSession } from '../../redux/slices/sessionSlice';
import {
  joinGuestNotebook,
  keepGuestNotebookApart,
} from '../../redux/thunks/session';
import { EntryFrame } from './EntryFrame';

export const JoinScreen = () => {
  const dispatch = useDispatch();
  const { stage, email } = useSelector(selectSession);
  const [share, setShare] = useState(0);
  const join = useTask(() => dispatch(joinGuestNotebook(setShare)), {
    inline: true,
  });
  const keepApart = useTask(() => dispatch(keepGuestNotebookApart()));

  // A move that was cut short goes on by itself.
  const [resume] = useState(() => (stage === 'joining' ? join.run : null));
  useEffect(() => {
    resume?.();
  }, [resume]);

  return (
    <EntryFrame title="Add this record to your account?">
      <Text>
        This device already holds a medicine record. If it is yours, add it to{' '}
        {email ?? 'your account'}, with all its history and reminders.
      </Text>
      {join.error && <Notice tone="bad">{join.error}</Notice>}
      {join.busy ? (
        <ProgressBar label="Adding your record" share={share} />
      ) : (
        <Button
          title="Add to my account"
          disabled={keepApart.busy}
          onPress={join.run}
        />
      )}
      {stage === 'asking' && !join.busy && (
        <>
          <Button
            kind="outline"
            title="Keep it separate"
            busy={keepApart.busy}
            onPress={keepApart.run}
          />
          <Text kind="detail" tone="muted" center>
            Kept separate, it is closed and its reminders stop. To open it
            again, sign out and choose "Use on this device".
          </Text>
        </>
      )}
    </EntryFrame>
  );
};
