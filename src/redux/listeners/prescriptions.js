import { MINUTE } from '../../../rules/dates';
import { isAwaited } from '../../../rules/requestStatus';
import { wipePhotos } from '../../device/photoFiles';
import { PushChannel } from '../../device/PushChannel';
import { announceStatus } from '../../utils/requestNews';
import {
  appBackgrounded,
  appForegrounded,
  selectOnline,
} from '../slices/deviceSlice';
import {
  requestsOutOfStep,
  selectRequests,
} from '../slices/prescriptionsSlice';
import {
  notebookWiped,
  selectAccount,
  selectOwner,
} from '../slices/sessionSlice';
import { bringInStep } from '../thunks/sending';

const FIRST_RETRY = 2000;
const LONGEST_RETRY = 2 * MINUTE;

// Staff have an account and no notebook; a guest has the reverse.
const patientOf = state => selectAccount(state) && selectOwner(state);

const startPushListeners = (listen, { dispatch, getState, subscribe }) => {
  let inFront = true;
  let listeningFor = null;
  let unregister;
  // Behind other apps, listening is worth the battery only while news is due.
  const followPatient = () => {
    const state = getState();
    const isWanted =
      selectOnline(state) &&
      (inFront || selectRequests(state).some(one => isAwaited(one.status)));
    const patient = isWanted ? patientOf(state) : null;
    if (patient !== listeningFor) {
      unregister?.();
      if (listeningFor && listeningFor === patientOf(state)) {
        // The list can learn "ready" a moment before the channel does.
        PushChannel.catchUp(listeningFor).catch(() => {});
      }
      unregister = patient && PushChannel.register(patient);
      listeningFor = patient;
    }
  };
  listen({
    predicate: action =>
      appForegrounded.match(action) || appBackgrounded.match(action),
    effect: action => {
      inFront = appForegrounded.match(action);
      // A connection that slept with the app may be dead, so begin a new one.
      listeningFor = undefined;
      followPatient();
    },
  });

  // Never removed, because background fetch shares it and outlives the screens.
  PushChannel.onMessage(announceStatus);
  const stops = [
    subscribe(followPatient),
    PushChannel.onMessage(() => dispatch(requestsOutOfStep())),
    () => unregister?.(),
  ];
  return () => stops.forEach(stop => stop());
};

/** Sends what is queued, and keeps a signed-in patient's statuses up to date. */
export const startPrescriptionListeners = (listen, store) => {
  const { dispatch, getState } = store;

  listen({
    predicate: (action, state, before) =>
      patientOf(state) !== patientOf(before) ||
      requestsOutOfStep.match(action) ||
      appForegrounded.match(action) ||
      selectOnline(state) !== selectOnline(before),
    effect: async (action, { cancelActiveListeners, delay }) => {
      cancelActiveListeners();
      let retryIn = FIRST_RETRY;
      while (patientOf(getState()) && !(await dispatch(bringInStep()))) {
        await delay(retryIn);
        retryIn = Math.min(retryIn * 2, LONGEST_RETRY);
      }
    },
  });

  listen({
    actionCreator: notebookWiped,
    effect: ({ payload }) => wipePhotos(payload.owner),
  });

  return startPushListeners(listen, store);
};
