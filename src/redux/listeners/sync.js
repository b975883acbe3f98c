import { MINUTE } from '../../../rules/dates';
import { GUEST } from '../../storage/deviceState';
import {
  appBackgrounded,
  appForegrounded,
  selectOnline,
} from '../slices/deviceSlice';
import { recordsStored, selectNotebookLoaded } from '../slices/notebookSlice';
import { selectAccount, selectOwner } from '../slices/sessionSlice';
import { selectDoubledNames, selectSync } from '../slices/syncSlice';
import { endDoubleCheck } from '../thunks/afterMerging';
import { notebookOf } from '../thunks/notebook';
import { loadSyncStatus, syncNow } from '../thunks/sync';

// Gathers the taps of one slot, or the keys of a few words, into one request.
const AFTER_CHANGE = 500;
const FIRST_RETRY = 2000;
// An app that is left open still learns of doses marked on another phone.
const LONGEST_WAIT = 5 * MINUTE;

/** The app came to the front, or the connection came back. */
export const isBackInTouch = (action, state, before) =>
  appForegrounded.match(action) ||
  (selectOnline(state) && !selectOnline(before));

const isChange = action =>
  recordsStored.match(action) &&
  action.payload.records.some(record => record.unsent);

const hasAccountNotebook = state =>
  selectNotebookLoaded(state) && selectOwner(state) !== GUEST;

const joinedCleanly = state => {
  const { joined, partial } = selectSync(state);
  return (
    joined.length > 0 && !partial && selectDoubledNames(state).length === 0
  );
};

export const startSyncListeners = (listen, { dispatch, getState }) => {
  let timer;
  let running = false;
  let askedAgain = false;
  let stopped = false;
  let failures = 0;

  const attempt = async () => {
    await dispatch(loadSyncStatus(notebookOf(getState())));
    if (selectAccount(getState())?.role === 'patient') {
      await dispatch(syncNow());
      if (joinedCleanly(getState())) {
        await dispatch(endDoubleCheck());
      }
    }
  };

  const run = async () => {
    askedAgain = running;
    if (running || stopped || !hasAccountNotebook(getState())) {
      return;
    }
    running = true;
    failures = await attempt().then(
      () => 0,
      () => failures + 1,
    );
    running = false;
    const pause = failures ? FIRST_RETRY * 2 ** (failures - 1) : LONGEST_WAIT;
    runIn(askedAgain ? AFTER_CHANGE : Math.min(pause, LONGEST_WAIT));
  };

  const runIn = delay => {
    clearTimeout(timer);
    timer = stopped ? null : setTimeout(run, delay);
  };

  listen({
    predicate: (action, state) => isChange(action) && hasAccountNotebook(state),
    effect: () => runIn(AFTER_CHANGE),
  });
  listen({
    predicate: (action, state, before) =>
      isBackInTouch(action, state, before) ||
      // Timers stop in the background, so a change that is waiting for one goes now.
      appBackgrounded.match(action) ||
      hasAccountNotebook(state) !== hasAccountNotebook(before) ||
      selectAccount(state)?.id !== selectAccount(before)?.id,
    effect: run,
  });

  return () => {
    stopped = true;
    clearTimeout(timer);
  };
};
