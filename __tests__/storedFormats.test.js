// The fixtures are what a released app wrote. Never edit or remake them: when a
// format changes, add its own folder, and a migration that keeps these passing.
import { readFileSync } from 'node:fs';
import { phoneStorage } from '@react-native-async-storage/async-storage';
import { offerFile } from '@react-native-documents/picker';
import { previewBackup, restoreBackup } from '../src/redux/thunks/backup';
import { openAt } from './support/record';

jest.useFakeTimers({ advanceTimers: true });

const fixture = name =>
  readFileSync(`${__dirname}/fixtures/format-1/${name}.json`, 'utf8');

const expectWhole = async app => {
  const { records } = JSON.parse(fixture('backup'));
  expect(records).toHaveLength(20);
  expect(await app.everyRecord()).toMatchObject(
    records.sort((a, b) => (a.id < b.id ? -1 : 1)),
  );
  expect(await app.day('2027-02-01')).toEqual([
    'morning 2 skipped',
    'tea 0.5 taken',
  ]);
  expect(await app.day('2027-02-05')).toEqual([]);
  expect(await app.day('2027-02-15')).toEqual(['morning 1 unmarked']);
  expect(app.stock('prednisolone')).toBe(85.5);

  await app.tap('morning');
  expect(app.stock('prednisolone')).toBe(83.5);
};

test('a notebook of format 1 opens whole, and can be marked', async () => {
  for (const stored of Object.entries(JSON.parse(fixture('notebook')))) {
    phoneStorage.values.set(...stored);
  }

  await expectWhole(await openAt('2027-02-09 09:00'));
});

test('a backup of format 1 restores whole', async () => {
  const app = await openAt('2027-02-09 09:00');
  offerFile(fixture('backup'));
  const preview = await app.dispatch(previewBackup(() => {}));
  await app.dispatch(restoreBackup(preview, () => {}));

  await expectWhole(app);
});
