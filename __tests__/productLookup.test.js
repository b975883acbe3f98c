import { setConnected } from '@react-native-community/netinfo';
import { server } from '../src/api/client';
import { selectMedicine } from '../src/redux/slices/notebookSlice';
import { addMedicine } from '../src/redux/thunks/medicines';
import { saveRecords } from '../src/redux/thunks/notebook';
import {
  lookUpProduct,
  readLateWarnings,
  recallProduct,
} from '../src/redux/thunks/products';
import { entryFrom, killApp, openApp, setClock } from './support/phone';
import {
  eventually,
  makePatient,
  openSignedIn,
  startServer,
} from './support/signedIn';

const PAIN_RELIEF = '9520000000011';
const COLD_AND_FLU = '9520000000028';

let standIn;
let store;

const saveUnchecked = productCode =>
  store.dispatch(
    addMedicine(entryFrom({ name: 'From the box', startDate: '2027-02-01' }), {
      source: 'barcode',
      productCode,
      lookupPending: true,
    }),
  );

const answered = id =>
  eventually(() => {
    const medicine = selectMedicine(store.getState(), id);
    expect(medicine.lookupPending).toBe(false);
    return medicine;
  });

beforeEach(async () => {
  setClock('2027-02-01 07:00');
  standIn = await startServer({ now: Date.now() });
  store = await openApp();
});

test.each([
  ['a refusal', () => standIn.setRefusing(true)],
  ['the rate limit', () => standIn.setRefusing(429)],
  ["a proxy's 404", () => standIn.setRefusing(404)],
  ['no network', () => setConnected(false)],
  [
    'a Wi-Fi sign-in page',
    () =>
      (server.defaults.adapter = async config => ({
        config,
        status: 200,
        data: '<html>',
      })),
  ],
])('%s is "could not check", not "not found"', async (_, breakNetwork) => {
  breakNetwork();
  expect(await store.dispatch(lookUpProduct(PAIN_RELIEF))).toEqual({
    outcome: 'unchecked',
    product: null,
  });
});

test('a lookup does not tell the server who is asking', async () => {
  store = await openSignedIn(await makePatient(standIn));
  const adapter = jest.spyOn(server.defaults, 'adapter');
  await store.dispatch(lookUpProduct(PAIN_RELIEF));
  const [{ headers }] = adapter.mock.calls.find(([{ url }]) =>
    url.endsWith(PAIN_RELIEF),
  );
  expect(headers.has('Authorization')).toBe(false);
});

test('a product that was looked up is known offline after a restart', async () => {
  const { product } = await store.dispatch(lookUpProduct(PAIN_RELIEF));
  setConnected(false);
  store = await openApp();
  expect(product.name).toBe('Sample Pain Relief Tablets');
  expect(await store.dispatch(recallProduct(PAIN_RELIEF))).toEqual(product);
});

test('boxes saved offline are looked up at the next launch, and compared with each other', async () => {
  setConnected(false);
  const ids = [
    await saveUnchecked(PAIN_RELIEF),
    await saveUnchecked(COLD_AND_FLU),
    await saveUnchecked('9521234567899'),
  ];
  killApp();
  setConnected(true);
  store = await openApp();

  const medicines = await Promise.all(ids.map(answered));
  expect(medicines.map(({ ingredients }) => ingredients?.length)).toEqual([
    1,
    2,
    undefined,
  ]);
  expect(await store.dispatch(readLateWarnings())).toHaveLength(1);
});

test('an edit made while the retry is in flight is kept', async () => {
  setConnected(false);
  const id = await saveUnchecked(PAIN_RELIEF);
  const { adapter } = server.defaults;
  server.defaults.adapter = async config => {
    const medicine = selectMedicine(store.getState(), id);
    await store.dispatch(
      saveRecords([{ ...medicine, effects: 'For my knee' }]),
    );
    return adapter(config);
  };
  setConnected(true);

  expect(await answered(id)).toMatchObject({
    name: 'From the box',
    effects: 'For my knee',
    precautions: 'Do not take with alcohol.',
  });
});
