import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/layout';
import { ask } from '../../../components/modals/ask';
import { useTask } from '../../../hooks/useTask';
import { selectHasQueued } from '../../../redux/slices/prescriptionsSlice';
import {
  selectAccount,
  selectLapsed,
} from '../../../redux/slices/sessionSlice';
import { selectSync } from '../../../redux/slices/syncSlice';
import { deleteAccount, signOut } from '../../../redux/thunks/account';
import { SyncCard } from './SyncCard';

const signOutQuestion = (waiting, hasQueued) => ({
  title: 'Sign out?',
  icon: 'bell-off-outline',
  message: [
    'Your reminders stop on this device until you sign in again.',
    waiting > 0 &&
      'Changes that are not in the cloud yet are kept here, and sent then.',
    hasQueued && 'A prescription is still queued, and waits until then too.',
  ]
    .filter(Boolean)
    .join(' '),
  yes: 'Sign out',
});

const DELETE_QUESTION = {
  title: 'Delete your account?',
  message:
    'Your medicines, history, notes and prescription photos are removed from the cloud and from all your devices, and your reminders stop. This cannot be undone. To keep a copy, export a backup first.',
  yes: 'Delete',
  danger: true,
};

export const AccountActions = () => {
  const dispatch = useDispatch();
  const account = useSelector(selectAccount);
  const lapsed = useSelector(selectLapsed);
  const { waiting } = useSelector(selectSync);
  const hasQueued = useSelector(selectHasQueued);
  const leave = useTask(() => dispatch(signOut()));
  const erase = useTask(() => dispatch(deleteAccount(account.id)));
  if (!account && !lapsed) {
    return null;
  }

  const after = (question, task) => async () =>
    (await ask(question)) && task.run();
  return (
    <>
      <SyncCard canSync={!lapsed} />
      <Card title="Account">
        <Button
          kind="outline"
          icon="logout"
          title="Sign out"
          busy={leave.busy}
          onPress={after(signOutQuestion(waiting, hasQueued), leave)}
        />
        {account && (
          <Button
            kind="danger"
            icon="trash-can-outline"
            title="Delete account"
            busy={erase.busy}
            onPress={after(DELETE_QUESTION, erase)}
          />
        )}
      </Card>
    </>
  );
};
