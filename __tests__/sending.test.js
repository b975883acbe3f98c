import { phoneStorage } from '@react-native-async-storage/async-storage';
import { setConnected } from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import BackgroundFetch from 'react-native-background-fetch';
import { phoneFiles } from 'react-native-blob-util';
import { HOUR } from '../rules/dates';
import { registerEventFetch } from '../src/background/requestEvents';
import { appBackgrounded } from '../src/redux/slices/deviceSlice';
import {
  selectPrescriptions,
  selectRequests,
} from '../src/redux/slices/prescriptionsSlice';
import { deleteAccount, signOut } from '../src/redux/thunks/account';
import { fetchEarlierRequests } from '../src/redux/thunks/prescriptions';
import {
  bringInStep,
  cancelRequest,
  queueRequest,
} from '../src/redux/thunks/sending';
import { onTheWire } from './support/accounts';
import { killApp, openApp } from './support/phone';
import {
  aJpeg,
  filesOnPhone,
  move,
  notificationsRung,
  queueOf,
  rowCounts,
  send,
  stopAccepting,
} from './support/prescriptions';
import {
  eventually,
  makePatient,
  makeStaff,
  openSignedIn,
  startServer,
} from './support/signedIn';

const READY = 'Your prescription is ready';

let standIn, patient, staff, store;

const queueOne = async () => {
  const id = randomUUID();
  phoneFiles.set('/cache/new.jpg', await aJpeg());
  const fields = {
    photos: ['file:///cache/new.jpg'],
    pharmacyId: 'central',
    pharmacyName: 'Sample Pharmacy Central',
    pickupAt: null,
    note: '',
  };
  await store
    .dispatch(queueRequest(id, fields))
    .finally(() => phoneFiles.delete('/cache/new.jpg'));
  return id;
};

const listed = () => selectRequests(store.getState());

const listShows = (...statuses) =>
  eventually(() => expect(listed().map(one => one.status)).toEqual(statuses));

const stateBecomes = fields =>
  eventually(() =>
    expect(selectPrescriptions(store.getState())).toMatchObject(fields),
  );

/** Queues a request that reaches the server, after which the phone hears nothing more. */
const queueAndLoseReply = async () => {
  const { bus } = standIn.app.locals.context;
  bus.prependOnceListener(`events ${patient.id}`, () => setConnected(false));
  standIn.loseNextReply(/^PUT/);
  const id = await queueOne();
  await stateBecomes({ problem: "You're offline" });
  await listShows('queued');
  expect(rowCounts(standIn)).toEqual([1, 1, 1]);
  return id;
};

const fetchHeadless = () =>
  BackgroundFetch.registerHeadlessTask.mock.lastCall[0]({ taskId: 'fetch' });

beforeEach(async () => {
  standIn = await startServer();
  patient = await makePatient(standIn, { memberLinked: true });
  staff = await makeStaff(standIn);
  registerEventFetch();
  store = await openSignedIn(patient);
  await stateBecomes({ pharmacies: expect.any(Array) });
});

test('queued sends survive a restart, and arrive in order', async () => {
  setConnected(false);
  const ids = [await queueOne(), await queueOne()];
  store = await openApp();
  await listShows('queued', 'queued');

  setConnected(true);
  await listShows('sent', 'sent');
  expect((await queueOf(staff)).map(({ id }) => id)).toEqual(ids.reverse());
});

test('an upload whose reply is lost is sent again, and makes one request', async () => {
  await queueAndLoseReply();
  store = await openApp();
  setConnected(true);
  await listShows('sent');
  expect(rowCounts(standIn)).toEqual([1, 1, 1]);
  expect(filesOnPhone()).toEqual([]);
});

test.each([503, 429, 403])(
  'an answer of %i leaves it queued, and it is tried again unasked',
  async status => {
    standIn.setRefusing(status);
    await queueOne();
    await eventually(async () => {
      await jest.advanceTimersByTimeAsync(200);
      expect(selectPrescriptions(store.getState()).problem).toContain(
        'not available',
      );
    });
    await listShows('queued');
    standIn.setRefusing(false);
    await jest.advanceTimersByTimeAsync(2000);
    await listShows('sent');
  },
);

test('sends that can never succeed return to draft, each with its reason', async () => {
  setConnected(false);
  await queueOne();
  phoneFiles.clear();
  await queueOne();
  stopAccepting(standIn);
  setConnected(true);

  await listShows('draft', 'draft');
  expect(listed().map(({ problem }) => problem)).toEqual([
    expect.stringContaining('does not take prescriptions'),
    expect.stringContaining('no longer on this device'),
  ]);
  expect(filesOnPhone()).toHaveLength(1);
  expect(notificationsRung()).toEqual(
    Array(2).fill('Your prescription was not sent'),
  );
});

test('a send that cannot be stored is refused, and its photo goes at the next launch', async () => {
  phoneStorage.fail('write', 1);
  await expect(queueOne()).rejects.toThrow('could not be saved');
  store = await openApp();
  await stateBecomes({ fetched: true, unsent: [], sent: [] });
  expect(filesOnPhone()).toEqual([]);
});

test('one that is cancelled before any upload is never sent', async () => {
  setConnected(false);
  expect(await store.dispatch(cancelRequest(await queueOne()))).toBe(true);
  setConnected(true);
  await store.dispatch(bringInStep());
  expect([listed(), filesOnPhone(), await queueOf(staff)]).toEqual([
    [],
    [],
    [],
  ]);
});

test('one that is cancelled offline, but had arrived, is cancelled at the pharmacy too', async () => {
  expect(await store.dispatch(cancelRequest(await queueAndLoseReply()))).toBe(
    false,
  );
  setConnected(true);
  await listShows('cancelled');
  expect(await queueOf(staff)).toEqual([]);
});

test('if the pharmacy opened it before that cancel got through, the patient is told', async () => {
  const id = await queueAndLoseReply();
  await store.dispatch(cancelRequest(id));
  await move(staff, id, 'received');
  setConnected(true);
  await listShows('received');
  expect(notificationsRung()).toEqual([
    'It was too late to cancel your prescription',
  ]);
});

test('a patient who cancels just after staff open the request sees the current status', async () => {
  const id = await queueOne();
  await listShows('sent');
  onTheWire(async ({ url }, carry) => {
    if (url.endsWith('/status')) {
      await move(staff, id, 'received');
    }
    return carry();
  });
  await expect(store.dispatch(cancelRequest(id))).rejects.toThrow(
    'now marked received',
  );
  expect(listed()).toMatchObject([{ status: 'received' }]);
});

test('ready and rejected each notify once, also behind other apps and after being missed', async () => {
  const [first, second] = [await send(patient), await send(patient)];
  await listShows('sent', 'sent');
  store.dispatch(appBackgrounded());
  await move(staff, first, 'received');
  await move(staff, first, 'ready');
  await listShows('sent', 'ready');
  await eventually(() => expect(notificationsRung()).toEqual([READY]));

  killApp();
  await move(staff, second, 'rejected', 'Out of date');
  store = await openApp();
  await eventually(() =>
    expect(notificationsRung()).toEqual([
      READY,
      'Your prescription was rejected',
    ]),
  );
});

test('behind other apps, ready notifies even if the list learns of it first', async () => {
  const id = await send(patient);
  await move(staff, id, 'received');
  await listShows('received');
  onTheWire(({ params }, carry) =>
    params?.wait ? new Promise(() => {}) : carry(),
  );
  store.dispatch(appBackgrounded());
  await move(staff, id, 'ready');
  await store.dispatch(bringInStep());
  await eventually(() => expect(notificationsRung()).toEqual([READY]));
});

test('with the app closed, background fetch notifies once and sends what is queued', async () => {
  setConnected(false);
  await queueOne();
  killApp();
  const id = await send(patient);
  await move(staff, id, 'received');
  await move(staff, id, 'ready');
  BackgroundFetch.finish.mockClear();

  await fetchHeadless();
  setConnected(true);
  await fetchHeadless();
  await fetchHeadless();
  expect(notificationsRung()).toEqual([READY]);
  expect(await queueOf(staff)).toHaveLength(2);
  expect(BackgroundFetch.finish).toHaveBeenCalledTimes(3);
});

test("one person's queued send and news never reach the next person on the phone", async () => {
  setConnected(false);
  await queueOne();
  await store.dispatch(signOut());
  setConnected(true);
  store = await openSignedIn(await makePatient(standIn));
  await move(staff, await send(patient), 'rejected', 'Out of date');
  await store.dispatch(bringInStep());
  await fetchHeadless();
  expect([listed(), notificationsRung(), await queueOf(staff)]).toEqual([
    [],
    [],
    [],
  ]);

  await store.dispatch(signOut());
  store = await openSignedIn(patient);
  await listShows('sent', 'rejected');
});

test('deleting the account leaves no row on the server and no photo on the phone', async () => {
  await send(patient);
  stopAccepting(standIn);
  await queueOne();
  await listShows('draft', 'sent');
  phoneFiles.set('/cache/ImageManipulator/left.jpg', await aJpeg());

  await store.dispatch(deleteAccount(patient.id));
  await eventually(() => expect(filesOnPhone()).toEqual([]));
  expect(rowCounts(standIn)).toEqual([0, 0, 0]);
});

test('the list shows twenty, keeps those for offline use, and fetches more when asked', async () => {
  setConnected(false);
  for (let sent = 0; sent < 23; sent++) {
    standIn.clock.advance(2 * HOUR);
    await send(patient);
  }
  setConnected(true);
  await stateBecomes({ more: true });
  expect(listed()).toHaveLength(20);
  await store.dispatch(fetchEarlierRequests());
  expect(listed()).toHaveLength(23);

  setConnected(false);
  store = await openApp();
  await eventually(() => expect(listed()).toHaveLength(20));
});
