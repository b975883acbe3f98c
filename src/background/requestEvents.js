import { resumeAccount } from '../api/account';
import { runInBackground } from '../device/backgroundFetch';
import { PushChannel } from '../device/PushChannel';
import { createStore } from '../redux/store';
import { sendQueued } from '../redux/thunks/sending';
import { reconcile } from '../reminders/reconcile';
import { announceStatus } from '../utils/requestNews';

const checkWhileClosed = async () => {
  // The app's one background task, so it also tops up the alarms.
  await reconcile();
  const account = await resumeAccount();
  if (account?.role === 'patient') {
    // News first: an upload may use up the 30 seconds that the system allows.
    await PushChannel.catchUp(account.id);
    await createStore().dispatch(sendQueued(account.id));
  }
};

/** Keeps prescriptions moving, as far as the system allows, while the app is closed. */
export const registerEventFetch = () => {
  PushChannel.onMessage(announceStatus);
  runInBackground(checkWhileClosed);
};
