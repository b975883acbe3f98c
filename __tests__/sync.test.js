import { phoneStorage } from '@react-native-async-storage/async-storage';
import { setConnected } from '@react-native-community/netinfo';
import { addDays, DAY, HOUR } from '../rules/dates';
import { allergiesRecord, noteRecord } from '../rules/records';
import {
  aMark,
  aMedicine,
  aNote,
  stamped,
  sync,
} from '../server/__tests__/support/records';
import { selectAllergies } from '../src/redux/slices/notebookSlice';
import { selectSync } from '../src/redux/slices/syncSlice';
import { addDisplacedText } from '../src/redux/thunks/afterMerging';
import { setDamageAside } from '../src/redux/thunks/damage';
import { cycleDose } from '../src/redux/thunks/doses';
import { saveRecords } from '../src/redux/thunks/notebook';
import { syncNow } from '../src/redux/thunks/sync';
import { openNotebook } from '../src/storage/notebook';
import { bringToFront, inCloud, onDevice, onTheWire } from './support/accounts';
import { EVERY_KIND } from './support/everyKind';
import { openApp } from './support/phone';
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

beforeEach(async () => {
  jest.setSystemTime(jest.getRealSystemTime());
  standIn = await startServer();
  patient = await makePatient(standIn);
  store = await openSignedIn(patient);
});

const save = (...records) => store.dispatch(saveRecords(records));
const status = () => selectSync(store.getState());
const dates = count =>
  Array.from({ length: count }, (_, n) => addDays('2020-01-01', n));

const expectEverywhere = async records => {
  await store.dispatch(syncNow());
  const cloud = await inCloud(patient);
  expect(cloud).toMatchObject(records);
  expect(await onDevice(patient.id)).toEqual(cloud);
};

const cloudReaches = count =>
  eventually(async () => expect(await inCloud(patient)).toHaveLength(count));

test('every kind of record reaches the cloud by itself after a change', async () => {
  await save(...EVERY_KIND);
  await cloudReaches(EVERY_KIND.length);
  await synced(store);
  expect(await onDevice(patient.id)).toEqual(await inCloud(patient));
});

test('whatever is set aside as damaged comes back from the cloud', async () => {
  await save(...EVERY_KIND);
  await store.dispatch(syncNow());
  const before = await onDevice(patient.id);
  [...phoneStorage.values.keys()]
    .filter(key => key.includes('/pages/'))
    .forEach(key => phoneStorage.values.set(key, 'damaged'));

  await store.dispatch(setDamageAside());
  await eventually(async () =>
    expect(await onDevice(patient.id)).toEqual(before),
  );
});

test('changes made offline are counted, and go on reconnecting', async () => {
  setConnected(false);
  await save(aMark(), aNote('Dizzy'));
  await eventually(() =>
    expect(status()).toMatchObject({ waiting: 2, error: "You're offline" }),
  );
  setConnected(true);
  await synced(store);
  expect(await inCloud(patient)).toHaveLength(2);
});

test("coming to the front fetches another phone's changes", async () => {
  await sync(patient, [stamped(allergiesRecord('Peanuts'), 1)]);
  bringToFront();
  await eventually(() =>
    expect(selectAllergies(store.getState())).toBe('Peanuts'),
  );
});

test('a server that was down is tried again with no help', async () => {
  standIn.setOffline(true);
  await save(aMark());
  await eventually(() => expect(status().error).not.toBeNull());
  standIn.setOffline(false);
  await jest.advanceTimersByTimeAsync(2000);
  await cloudReaches(1);
});

test('a correction wins over the mark of a phone whose clock is an hour fast', async () => {
  await sync(patient, [aMark({ status: 'taken' }, Date.now() + HOUR)]);
  await store.dispatch(syncNow());
  await store.dispatch(cycleDose(aMark()));
  await expectEverywhere([{ status: 'skipped' }]);
});

test('a mark made with the clock a year ahead can be corrected elsewhere', async () => {
  jest.setSystemTime(Date.now() + 365 * DAY);
  await save(aMark());
  await store.dispatch(syncNow());
  await sync(patient, [aMark({ status: 'skipped' }, standIn.clock.now() + 1)]);
  await expectEverywhere([{ status: 'skipped' }]);
});

test('a medicine deleted elsewhere stays deleted after a week of offline edits', async () => {
  await save(aMedicine());
  await store.dispatch(syncNow());
  setConnected(false);
  await sync(patient, [aMedicine({ deleted: true }, Date.now())]);
  jest.setSystemTime(Date.now() + 7 * DAY);
  standIn.clock.advance(7 * DAY);
  await save(aMedicine({ notes: 'With food' }));
  setConnected(true);
  await expectEverywhere([{ deleted: true }]);
});

test('a mark changed while it is being sent is sent again', async () => {
  let edits = 1;
  onTheWire(async ({ data }, send) => {
    if (data?.includes('taken') && edits-- > 0) {
      await store.dispatch(cycleDose(aMark()));
    }
    return send();
  });
  await save(aMark());
  await expectEverywhere([{ status: 'skipped' }]);
});

test.each([
  ['this device', HOUR, 'Peanuts\nPenicillin'],
  ['the other device', -HOUR, 'Penicillin\nPeanuts'],
])('allergy text that lost on %s is offered back', async (_, ahead, both) => {
  await sync(patient, [
    stamped(allergiesRecord('Peanuts'), Date.now() + ahead),
  ]);
  await save(allergiesRecord('Penicillin'));
  await store.dispatch(syncNow());

  store = await openApp();
  await synced(store);
  await store.dispatch(addDisplacedText(status().displaced[0]));
  await expectEverywhere([{ text: both }]);
  expect(status().displaced).toEqual([]);
});

test.each([1, 2, 3, 4])(
  'a note that loses is kept when write %i of the sync fails',
  async nth => {
    await sync(patient, [aNote('x'.repeat(1000), Date.now() + HOUR)]);
    await save(aNote('Dizzy'));
    phoneStorage.fail('write', nth, Infinity);
    await store.dispatch(syncNow()).catch(() => {});
    phoneStorage.heal();
    await store.dispatch(syncNow());

    await expect(
      store.dispatch(addDisplacedText(status().displaced[0])),
    ).rejects.toThrow('too long together');
    expect(status().displaced).toMatchObject([{ text: 'Dizzy' }]);
  },
);

test('more than a batch of invalid records are kept, and block nothing', async () => {
  const invalid = dates(501).map(date => aMark({ date, amount: 500 }, 1));
  await openNotebook(patient.id).merge(invalid, { unsent: true });
  await save(aNote('Dizzy'));
  await store.dispatch(syncNow());

  expect(await inCloud(patient)).toMatchObject([{ text: 'Dizzy' }]);
  expect(await onDevice(patient.id)).toHaveLength(502);
  expect(status().error).toMatch('did not accept 501 changes');
});

test('a batch of long notes is split to fit in a request', async () => {
  const notes = dates(500).map(date => noteRecord(date, '😷'.repeat(1000)));
  await save(...notes);
  await expectEverywhere(notes);
});

test('after the server is restored from a backup, the device puts back what it lacks', async () => {
  await save(aMark(), aNote('Dizzy'));
  await store.dispatch(syncNow());
  const before = await inCloud(patient);
  standIn.db.exec('DELETE FROM records; DELETE FROM sync_runs');
  await expectEverywhere(before);
});

test('a long first sync shows progress, and resumes where it was cut off', async () => {
  const marks = dates(2000).map(date => aMark({ date }, 1));
  for (let n = 0; n < marks.length; n += 500) {
    await sync(patient, marks.slice(n, n + 500));
  }
  let fetched = 0;
  onTheWire(async ({ url }, send) => {
    const reply = await send();
    if (url === '/sync') {
      fetched += JSON.parse(reply.data).records.length;
      standIn.setOffline(fetched === 1000);
    }
    return reply;
  });
  const shares = new Set();
  store.subscribe(() => shares.add(status().share));
  await expect(store.dispatch(syncNow())).rejects.toThrow("You're offline");
  expect([...shares]).toEqual([null, 0.25, 0.5]);
  expect(status().partial).toBe(true);

  standIn.setOffline(false);
  store = await openApp();
  await expectEverywhere(marks);
  expect(fetched).toBe(2000);
  expect(status().partial).toBe(false);
});
