// The real app against the real server. Importing this gives a test file a
// clock that `setClock` can set and that also runs by itself, as a network needs.
import NetInfo from '@react-native-community/netinfo';
import { setTimeout as pause } from 'node:timers/promises';
import { startStandIn } from '../../server/__tests__/support/fromJest.cjs';
import { server } from '../../src/api/client';
import { selectSync } from '../../src/redux/slices/syncSlice';
import { signIn } from '../../src/redux/thunks/account';
import { writeSession } from '../../src/storage/session';
import { connect } from './network';
import { killApp, openApp } from './phone';

export {
  makePatient,
  makeStaff,
} from '../../server/__tests__/support/fromJest.cjs';

jest.useFakeTimers({ advanceTimers: true });

let stopServer = null;

afterEach(async () => {
  killApp();
  await stopServer?.();
  stopServer = null;
});

/** A stand-in server for this test. The app reaches it unless `setConnected(false)`. */
export const startServer = async options => {
  const standIn = await startStandIn(options);
  let connection;
  const stopWatching = NetInfo.addEventListener(state => (connection = state));
  connect(server, standIn, () => connection.isConnected);
  stopServer = () => {
    stopWatching();
    connection = { isConnected: false };
    return standIn.close();
  };
  return standIn;
};

/** Runs `check` until it stops throwing, without moving the phone's clock on. */
export const eventually = async (check, tries = 1500) => {
  try {
    return await check();
  } catch (failure) {
    if (tries === 0) {
      throw failure;
    }
    await pause(10);
    return eventually(check, tries - 1);
  }
};

/** Waits until the app has synced by itself, and nothing is waiting. */
export const synced = store =>
  eventually(() =>
    expect(selectSync(store.getState())).toMatchObject({
      busy: false,
      error: null,
      waiting: 0,
      syncedAt: expect.any(Number),
    }),
  );

/** Opens the app without screens and signs in. Resolves to the store, after a patient's first sync. */
export const openSignedIn = async ({ email, password, profile }) => {
  const store = await openApp();
  await store.dispatch(signIn({ email, password }));
  if (profile.role === 'patient') {
    await synced(store);
  }
  return store;
};

/** Leaves the phone signed in, so that <App /> opens on Today or the Queue. */
export const rememberSignIn = ({ token, profile }) =>
  writeSession({ token, profile, stage: 'signedIn' });
