import { phoneNotifications } from '@notifee/react-native';
import { phoneStorage } from '@react-native-async-storage/async-storage';
import { DAMAGED, describeDamage } from '../rules/damage';
import { selectNotebookError } from '../src/redux/slices/notebookSlice';
import { readDamage, setDamageAside } from '../src/redux/thunks/damage';
import { readLocal } from '../src/redux/thunks/notebook';
import { openAt } from './support/record';

jest.useFakeTimers();

const ROOT = 'notebook/guest/';

let app;
let kept;
let damaged;

beforeEach(async () => {
  app = await openAt('2027-01-31 08:05');
  kept = await app.add({ quantity: '10' });
  const lost = await app.add({ name: 'Other', slots: ['noon'] });
  await app.tap('morning');
  app = await openAt('2027-02-02 08:05');
  await app.tap('morning');

  damaged = ['pages/month/2027-01', `pages/medicine/${lost}`, 'local/draft'];
  damaged.forEach(key => phoneStorage.values.set(ROOT + key, `cut ${key}`));
  phoneNotifications.reset();
  app = await openAt('2027-02-02 09:00');
});

const expectTheRestOpen = async () => {
  expect(selectNotebookError(app.getState())).toBeNull();
  expect(await app.day()).toEqual(['morning 1 taken']);
  expect(app.stock(kept)).toBe(9);
  expect(await app.dispatch(readLocal('draft'))).toBeNull();
  expect(phoneNotifications.pending.size).toBeGreaterThan(14);
  expect([...phoneStorage.values.values()]).toEqual(
    expect.arrayContaining(damaged.map(key => `cut ${key}`)),
  );
};

test('the patient is told what would be missing before anything is moved', async () => {
  const before = [...phoneStorage.values];
  expect(selectNotebookError(app.getState())).toBe(DAMAGED);
  expect(describeDamage(await app.dispatch(readDamage()))).toContain(
    '1 medicine, which will not ring; the marks and notes of January 2027',
  );
  expect([...phoneStorage.values]).toEqual(before);
});

test('setting damage aside opens the rest, rings for it, and keeps the damaged text', async () => {
  await app.dispatch(setDamageAside());
  await expectTheRestOpen();
});

test.each(['read', 'write'])(
  'whichever %s fails meanwhile, nothing sound is moved and another try finishes',
  async kind => {
    const before = [...phoneStorage.values];
    for (let nth = 1; nth <= 8; nth++) {
      phoneStorage.reset();
      before.forEach(entry => phoneStorage.values.set(...entry));
      phoneStorage.fail(kind, nth);
      await expect(app.dispatch(setDamageAside())).rejects.toThrow('could not');
      await app.dispatch(setDamageAside());
      await expectTheRestOpen();
    }
  },
);
