import { phoneNotifications } from '@notifee/react-native';
import { phoneStorage } from '@react-native-async-storage/async-storage';
import { setConnected } from '@react-native-community/netinfo';
import { keychain } from 'react-native-encrypted-storage';
import { SAMPLE, statementOf } from '../rules/__tests__/support/statements';
import { changeText, stopMedicine } from '../rules/medicineChanges';
import { readStatement } from '../rules/statement/statement';
import {
  aLine,
  publish,
  withdraw,
} from '../server/__tests__/support/dispensings';
import {
  selectWaiting,
  selectWithdrawals,
} from '../src/redux/slices/dispensingsSlice';
import { selectMedicines } from '../src/redux/slices/notebookSlice';
import {
  dismissWithdrawal,
  importWaiting,
  pullDispensings,
} from '../src/redux/thunks/dispensings';
import { saveRecords } from '../src/redux/thunks/notebook';
import { importStatement } from '../src/redux/thunks/statements';
import { syncNow } from '../src/redux/thunks/sync';
import { watchNotebooks } from '../src/storage/notebook';
import { onTheWire } from './support/accounts';
import { killApp, openApp, setClock } from './support/phone';
import {
  eventually,
  makePatient,
  makeStaff,
  openSignedIn,
  startServer,
  synced,
} from './support/signedIn';

let patient;
let staff;
let store;

const medicines = () => selectMedicines(store.getState());
const waiting = () => selectWaiting(store.getState());
const withdrawals = () => selectWithdrawals(store.getState());
const pull = () => store.dispatch(pullDispensings());
const scan = text =>
  store.dispatch(importStatement(readStatement(text).dispensings));

const oneTabletOf = name =>
  statementOf([`201,1,${name},1,錠`, '301,1,朝食後,28,日分,1']);

const restart = async () => {
  store = await openApp();
};

beforeEach(async () => {
  setClock('2027-02-10 10:00');
  const standIn = await startServer({ now: Date.now() });
  patient = await makePatient(standIn, { memberLinked: true });
  staff = await makeStaff(standIn);
  store = await openSignedIn(patient);
  await pull();
});

test('a published dispensing is imported at launch, once, with source pharmacy', async () => {
  await publish(staff, patient);
  await restart();
  await eventually(() => expect(medicines()).toHaveLength(1));
  expect(await Promise.all([pull(), pull()])).toEqual([0, 0]);
  expect(medicines()).toMatchObject([
    { source: 'pharmacy', dispensedOn: '2027-02-10', endDate: '2027-03-09' },
  ]);
});

test('offline, a pull says so, and the dispensing comes with the connection', async () => {
  setConnected(false);
  await publish(staff, patient);
  await expect(pull()).rejects.toThrow("You're offline");
  setConnected(true);
  await eventually(() => expect(medicines()).toHaveLength(1));
});

test('two phones that import one dispensing have one course, and the later import undoes no edit', async () => {
  const stores = [phoneStorage.values, keychain.values];
  const switchTo = (phone = [[], []]) => {
    killApp();
    const left = stores.map(values => [...values]);
    stores.forEach((values, n) => {
      values.clear();
      phone[n].forEach(([key, value]) => values.set(key, value));
    });
    return left;
  };
  let canPush = false;
  onTheWire((config, send) =>
    canPush || !config.data?.includes('"kind"')
      ? send()
      : Promise.reject({ config }),
  );
  await publish(staff, patient);
  await pull();
  const [medicine] = medicines();
  await store.dispatch(
    saveRecords([
      changeText(medicine, { notes: 'Rash' }),
      stopMedicine(medicine, '2027-02-12'),
    ]),
  );
  await expect(store.dispatch(syncNow())).rejects.toThrow();

  const firstPhone = switchTo();
  canPush = true;
  setClock('2027-02-10 15:00');
  store = await openSignedIn(patient);
  await pull();
  await store.dispatch(syncNow());
  expect(medicines()).toMatchObject([{ id: medicine.id, notes: '' }]);

  const edited = [{ id: medicine.id, notes: 'Rash', endDate: '2027-02-11' }];
  let otherPhone = firstPhone;
  for (let turn = 0; turn < 2; turn++) {
    otherPhone = switchTo(otherPhone);
    await restart();
    await synced(store);
    await pull();
    expect(medicines()).toMatchObject(edited);
  }
});

test('a dispensing that was scanned already waits, across a restart, for the replace question', async () => {
  await scan(oneTabletOf('Sample Pressure Tablets 5mg'));
  const { id } = await publish(staff, patient);
  expect(await pull()).toBe(0);
  await restart();
  await eventually(() => expect(waiting()).toMatchObject([{ id }]));

  await store.dispatch(importWaiting(id, { replace: true }));
  expect(medicines()).toMatchObject([{ source: 'pharmacy' }]);
  expect(waiting()).toEqual([]);
});

test('an answer is not applied to a dispensing that was withdrawn meanwhile', async () => {
  await scan(oneTabletOf('Sample Pressure Tablets 5mg'));
  const mistake = await publish(staff, patient);
  await pull();
  await withdraw(staff, mistake);
  expect(
    await store.dispatch(importWaiting(mistake.id, { replace: true })),
  ).toBe(false);
  expect(medicines()).toMatchObject([{ source: 'qr', stoppedOn: null }]);
});

test('the patient is told of a withdrawal until they acknowledge it', async () => {
  const mistake = await publish(staff, patient);
  await pull();
  await withdraw(staff, mistake);
  await pull();
  expect(medicines()).toMatchObject([{ stoppedOn: '2027-02-10' }]);

  await restart();
  await eventually(() => expect(withdrawals()).toHaveLength(1));
  await store.dispatch(dismissWithdrawal(withdrawals()[0]));
  await pull();
  expect(withdrawals()).toEqual([]);
});

test("a withdrawal takes the dispensing's alarms away", async () => {
  const mistake = await publish(staff, patient);
  await pull();
  await eventually(() =>
    expect(phoneNotifications.pending.size).toBeGreaterThan(0),
  );
  await withdraw(staff, mistake);
  await pull();
  await eventually(() => expect(phoneNotifications.pending.size).toBe(0));
});

test.each([true, false])(
  'of a dispensing published twice, the copy that is not withdrawn goes on (replaced: %s)',
  async replace => {
    const copies = [
      await publish(staff, patient),
      await publish(staff, patient),
    ];
    await pull();
    await store.dispatch(importWaiting(copies[1].id, { replace }));
    const [held, other] = replace ? copies.reverse() : copies;
    await withdraw(staff, held);
    await pull();
    expect(medicines()).toMatchObject([
      { dispensingId: other.id, endDate: '2027-03-09' },
    ]);
  },
);

test('an import that is cut short can be repeated, with no question and nothing doubled', async () => {
  const stopWatching = watchNotebooks(() =>
    phoneStorage.fail('write', 1, Infinity),
  );
  await expect(scan(SAMPLE)).rejects.toThrow('could not be saved');
  stopWatching();
  phoneStorage.heal();
  expect(medicines()).toHaveLength(1);
  await scan(SAMPLE);
  expect(medicines()).toHaveLength(3);
});

test('a dispensing that would pass the limit on running medicines waits, with none of it saved', async () => {
  const lines = Array.from({ length: 50 }, (_, n) =>
    aLine({ name: `Sample ${n}x` }),
  );
  await scan(SAMPLE);
  const { id } = await publish(staff, patient, { lines });
  await expect(store.dispatch(importWaiting(id))).rejects.toThrow('Up to 50');
  expect(medicines()).toHaveLength(3);
  expect(waiting()).toHaveLength(1);
});

test('a statement saves offline, and its blanks fill from the product master later', async () => {
  setConnected(false);
  await scan(oneTabletOf('Sample Pain Relief Tablets'));
  expect(medicines()).toMatchObject([{ effects: '' }]);
  await store.dispatch(
    saveRecords([changeText(medicines()[0], { precautions: 'Mine' })]),
  );
  setConnected(true);
  await eventually(() =>
    expect(medicines()).toMatchObject([
      { effects: 'Relieves headache and fever', precautions: 'Mine' },
    ]),
  );
});
