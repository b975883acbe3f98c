import { phoneNotifications } from '@notifee/react-native';
import { phoneStorage } from '@react-native-async-storage/async-storage';
import {
  fireEvent,
  render,
  screen,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import { App } from '../App';
import { addDays } from '../rules/dates';
import { newMedicine } from '../rules/medicineChanges';
import { aMark, stamped, sync } from '../server/__tests__/support/records';
import { selectToday } from '../src/redux/slices/deviceSlice';
import { selectDoubledNames } from '../src/redux/slices/syncSlice';
import { signIn, signOut } from '../src/redux/thunks/account';
import { addMedicine } from '../src/redux/thunks/medicines';
import { saveRecords } from '../src/redux/thunks/notebook';
import { readLongNote, saveNote } from '../src/redux/thunks/notes';
import {
  joinGuestNotebook,
  keepGuestNotebookApart,
} from '../src/redux/thunks/session';
import { GUEST, readOwner } from '../src/storage/deviceState';
import { openNotebook } from '../src/storage/notebook';
import {
  everythingStored,
  inCloud,
  onDevice,
  sessionOf,
} from './support/accounts';
import { EVERY_KIND } from './support/everyKind';
import { entryFrom, killApp, openApp } from './support/phone';
import { makePatient, startServer, synced } from './support/signedIn';

const LONG_NOTE = 'x'.repeat(1001);

let standIn;
let patient;
let store;
let records;

const aspirin = () => entryFrom({ startDate: '2026-01-01' });
const join = (onProgress = () => {}) =>
  store.dispatch(joinGuestNotebook(onProgress));

const holdInCloud = entry =>
  sync(
    patient,
    newMedicine(entry, { id: 'held', now: 1 }).map(one => stamped(one, 1)),
  );

const signInAsGuest = async () => {
  patient = await makePatient(standIn, { memberLinked: true });
  store = await openApp();
  await store.dispatch(saveRecords(EVERY_KIND));
  await store.dispatch(addMedicine(aspirin()));
  await store.dispatch(saveNote('2027-02-02', LONG_NOTE));
  records = await onDevice(GUEST);
  await store.dispatch(signIn(patient));
};

const expectJoined = async () => {
  await synced(store);
  expect(await inCloud(patient)).toEqual(
    records.map(record => ({ ...record, unsent: false })),
  );
  expect(await store.dispatch(readLongNote('2027-02-02'))).toBe(LONG_NOTE);
  expect(everythingStored()).not.toContain('notebook/guest');
};

beforeEach(async () => {
  standIn = await startServer();
  await signInAsGuest();
});

test('until the question is answered, the guest notebook rings and nothing is uploaded', async () => {
  store = await openApp();
  expect(sessionOf(store)).toMatchObject({ stage: 'asking', owner: GUEST });
  expect(phoneNotifications.pending.size).toBeGreaterThan(0);
  expect(await inCloud(patient)).toEqual([]);
});

test('joining moves everything and leaves no guest copy, whichever write it dies at', async () => {
  let nth = 0;
  let died;
  do {
    phoneStorage.fail('write', ++nth, Infinity);
    died = await join().then(
      () => false,
      () => true,
    );
    phoneStorage.heal();
    expect(await onDevice(await readOwner())).toHaveLength(records.length);

    store = await openApp();
    await join();
    await expectJoined();
    killApp();
    phoneStorage.reset();
    await signInAsGuest();
  } while (died);
  expect(nth).toBeGreaterThan(20);
});

test('a dose marked on a notification during the move comes too', async () => {
  const late = aMark({ date: '2026-06-01' });
  await join(() => openNotebook(GUEST).save([late]));
  expect(await openNotebook(patient.id).find(late)).toMatchObject({
    status: 'taken',
  });
});

test('a damaged guest notebook is not moved, and can still be kept apart', async () => {
  phoneStorage.values.set('notebook/guest/pages/month/2020-01', 'damaged');
  await expect(join()).rejects.toThrow('damaged');
  expect(sessionOf(store).stage).toBe('asking');
  expect(await onDevice(patient.id)).toEqual([]);
});

test('a notebook kept apart is untouched, and that account is not asked again', async () => {
  await store.dispatch(keepGuestNotebookApart());
  await store.dispatch(signOut());
  await store.dispatch(signIn(patient));
  await synced(store);
  expect(await inCloud(patient)).toEqual([]);
  expect(await onDevice(GUEST)).toEqual(records);
});

test('a refill that follows a joined course is not taken for a double', async () => {
  const today = selectToday(store.getState());
  const course = startDate => entryFrom({ name: 'Iron', startDate, days: '7' });
  await store.dispatch(addMedicine(course(today)));
  await holdInCloud(course(addDays(today, 7)));
  await join();
  await synced(store);
  expect(selectDoubledNames(store.getState())).toEqual([]);
});

test('a move that was cut short goes on at launch, and a medicine that is now listed twice is pointed out', async () => {
  await holdInCloud({ ...aspirin(), name: 'ＡＳＰＩＲＩＮ' });
  phoneStorage.fail('write', 5);
  await expect(join()).rejects.toThrow('could not be saved');
  killApp();

  render(<App />);
  await screen.findByText('Listed twice: Aspirin', {}, { timeout: 15000 });
  fireEvent.press(screen.getByRole('button', { name: 'Keep both' }));
  await waitForElementToBeRemoved(() => screen.getByText(/Listed twice/));
  screen.unmount();
});
