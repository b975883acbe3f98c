import { phoneNotifications } from '@notifee/react-native';
import { phoneStorage } from '@react-native-async-storage/async-storage';
import { setConnected } from '@react-native-community/netinfo';
import { phoneFiles } from 'react-native-blob-util';
import { keychain } from 'react-native-encrypted-storage';
import { DAY } from '../rules/dates';
import { caller } from '../server/__tests__/support/fromJest.cjs';
import { aNote } from '../server/__tests__/support/records';
import { server } from '../src/api/client';
import { selectMedicines } from '../src/redux/slices/notebookSlice';
import {
  deleteAccount,
  linkMember,
  refreshAccount,
  signIn,
  signOut,
} from '../src/redux/thunks/account';
import { exportBackup } from '../src/redux/thunks/backup';
import { addMedicine } from '../src/redux/thunks/medicines';
import { saveRecords } from '../src/redux/thunks/notebook';
import { syncNow } from '../src/redux/thunks/sync';
import {
  bringToFront,
  everythingStored,
  inCloud,
  onDevice,
  onTheWire,
  sessionOf,
} from './support/accounts';
import { entryFrom, killApp, openApp, settle } from './support/phone';
import {
  eventually,
  makePatient,
  openSignedIn,
  startServer,
  synced,
} from './support/signedIn';

let standIn;
let patient;
let store;

const alarms = () => phoneNotifications.pending.size;
const names = () => selectMedicines(store.getState()).map(({ name }) => name);
const sessionsOnServer = () =>
  standIn.db
    .prepare('SELECT count(*) FROM sessions WHERE user_id = ?')
    .pluck()
    .get(patient.id);

const expectSession = session =>
  eventually(() => expect(sessionOf(store)).toMatchObject(session));

const passDays = days => {
  standIn.clock.advance(days * DAY);
  jest.setSystemTime(standIn.clock.now());
};

const expectWiped = () =>
  eventually(() => {
    expect(everythingStored()).not.toMatch(/Aspirin|notebook\/|token/i);
    expect(alarms()).toBe(0);
  });

beforeEach(async () => {
  standIn = await startServer();
  passDays(0);
  patient = await makePatient(standIn);
  store = await openSignedIn(patient);
  await store.dispatch(addMedicine(entryFrom({ startDate: '2026-01-01' })));
  await store.dispatch(syncNow());
  await eventually(() => expect(alarms()).toBeGreaterThan(0));
});

test('a sign-in outlives a restart offline, with its token in the Keychain alone', async () => {
  setConnected(false);
  store = await openApp();
  expect(sessionOf(store).account).toEqual(patient.profile);
  expect(JSON.stringify([...phoneStorage.values])).not.toContain('eyJ');
});

test("a reinstall does not take up the last install's token", async () => {
  killApp();
  phoneStorage.reset();
  store = await openApp();
  expect(sessionOf(store).account).toBeNull();
  expect(keychain.values.size).toBe(0);
});

test('a launch while the iPhone is locked opens the notebook, and is no sign-out', async () => {
  keychain.locked = true;
  store = await openApp();
  expect(names()).toEqual(['Aspirin']);

  keychain.locked = false;
  bringToFront();
  await expectSession({ account: { id: patient.id } });
});

test('a token in use is renewed past its 30 days', async () => {
  const { token } = server.defaults;
  passDays(25);
  bringToFront();
  await eventually(() => expect(server.defaults.token).not.toBe(token));
  passDays(25);
  store = await openApp();
  await store.dispatch(syncNow());
  expect(sessionOf(store).stage).toBe('signedIn');
});

test('a slow answer about the profile does not undo a link made meanwhile', async () => {
  onTheWire(async ({ url }, send) => {
    const reply = await send();
    if (url === '/me') {
      await store.dispatch(
        linkMember({ memberNo: '10000002', birthDate: '1960-08-23' }),
      );
    }
    return reply;
  });
  await store.dispatch(refreshAccount());
  expect(sessionOf(store).account.name).toBe('Sample Member Two');
});

test('a 401 leads to sign-in and keeps the notebook, its alarms and its changes', async () => {
  standIn.clock.advance(31 * DAY);
  await store.dispatch(saveRecords([aNote('Dizzy')]));
  await expectSession({ account: null, landing: { screen: 'SignIn' } });

  store = await openApp();
  expect(names()).toEqual(['Aspirin']);
  expect(alarms()).toBeGreaterThan(0);
  await store.dispatch(signIn(patient));
  await synced(store);
  const call = caller(standIn, server.defaults.token);
  expect((await inCloud({ call })).at(-1).text).toBe('Dizzy');
});

test("another account cannot sign in over a lapsed one's reminders", async () => {
  passDays(31);
  bringToFront();
  await expectSession({ stage: 'lapsed' });
  await expect(
    store.dispatch(signIn(await makePatient(standIn))),
  ).rejects.toThrow('sign out under Me first');
  expect(names()).toEqual(['Aspirin']);
});

test('after one person signs out and another in, nothing of the first is shown, rung or uploaded', async () => {
  const before = await inCloud(patient);
  setConnected(false);
  await store.dispatch(saveRecords([aNote('Dizzy')]));
  await store.dispatch(signOut());
  setConnected(true);
  const next = await makePatient(standIn);
  await store.dispatch(signIn(next));
  await synced(store);

  expect(JSON.stringify(store.getState())).not.toMatch(/Aspirin|Dizzy/);
  expect(alarms()).toBe(0);
  expect(await inCloud(next)).toEqual([]);
  expect(await inCloud(patient)).toEqual(before);

  await store.dispatch(signOut());
  await store.dispatch(signIn(patient));
  await synced(store);
  expect((await inCloud(patient)).at(-1).text).toBe('Dizzy');
  expect(alarms()).toBeGreaterThan(0);
});

test('a sign-out made offline ends the token once the device is back online', async () => {
  const before = sessionsOnServer();
  setConnected(false);
  await store.dispatch(signOut());
  expect(sessionOf(store).owner).toBeNull();
  setConnected(true);
  await eventually(() => expect(sessionsOnServer()).toBe(before - 1));
});

test('deleting the account wipes the notebook, its alarms and the last export', async () => {
  await store.dispatch(exportBackup(() => {}));
  await store.dispatch(deleteAccount(patient.id));
  await expectWiped();
  expect(phoneFiles.size).toBe(0);
});

test('deleting needs a connection, and without one removes nothing', async () => {
  setConnected(false);
  await expect(store.dispatch(deleteAccount(patient.id))).rejects.toThrow(
    "You're offline",
  );
  expect(await onDevice(patient.id)).toEqual(await inCloud(patient));
});

test('a deletion whose reply is lost is finished by trying again', async () => {
  standIn.loseNextReply(/DELETE/);
  await expect(store.dispatch(deleteAccount(patient.id))).rejects.toThrow();
  await store.dispatch(deleteAccount(patient.id));
  await expectWiped();
});

test.each([2, 3, 4, 5])(
  'a wipe cut short at write %i is finished at the next launch, even offline',
  async nth => {
    phoneStorage.fail('write', nth, Infinity);
    await expect(store.dispatch(deleteAccount(patient.id))).rejects.toThrow();
    await settle();
    phoneStorage.heal();
    setConnected(false);
    await openApp();
    await expectWiped();
  },
);

test.each([
  ['is signed in', () => {}],
  ['has signed out', () => store.dispatch(signOut())],
  [
    'has an expired token',
    () => {
      passDays(31);
      bringToFront();
      return expectSession({ stage: 'lapsed' });
    },
  ],
])(
  'an account deleted elsewhere is wiped from a phone that %s',
  async (_, prepare) => {
    await prepare();
    expect(everythingStored()).toContain('Aspirin');
    standIn.app.locals.context.users.erase(patient.id);
    await openApp();
    await expectWiped();
  },
);

test('a 410 that does not name a deleted account wipes nothing', async () => {
  standIn.setRefusing(410);
  await expect(store.dispatch(syncNow())).rejects.toMatchObject({
    status: 410,
  });
  await settle();
  expect(sessionOf(store).account).toEqual(patient.profile);
  expect(everythingStored()).toContain('Aspirin');
});
