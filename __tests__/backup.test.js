import { phoneStorage } from '@react-native-async-storage/async-storage';
import { offerFile } from '@react-native-documents/picker';
import { shareAsync } from 'expo-sharing';
import Papa from 'papaparse';
import { phoneFiles } from 'react-native-blob-util';
import { datesBetween } from '../rules/dates';
import { historyBetween } from '../rules/history';
import { deleteMedicine } from '../rules/medicineChanges';
import { noteRecord } from '../rules/records';
import { countByStatus } from '../rules/schedule';
import {
  selectDays,
  selectPreferences,
} from '../src/redux/slices/notebookSlice';
import {
  exportBackup,
  exportHistory,
  previewBackup,
  restoreBackup,
} from '../src/redux/thunks/backup';
import { EVERY_KIND } from './support/everyKind';
import { openAt } from './support/record';

jest.useFakeTimers({ advanceTimers: true });

let app;
beforeEach(async () => {
  app = await openAt('2027-02-08 09:00');
});

const unwatched = () => {};

const exported = async thunk => {
  await app.dispatch(thunk(unwatched));
  const [uri] = shareAsync.mock.lastCall;
  return phoneFiles.get(uri.replace('file://', '')).toString();
};

const preview = text => {
  offerFile(text);
  return app.dispatch(previewBackup(unwatched));
};

const restore = async text =>
  app.dispatch(restoreBackup(await preview(text), unwatched));

const backUpAndWipe = async () => {
  await app.save(...EVERY_KIND);
  const records = await app.everyRecord();
  const file = await exported(exportBackup);
  phoneStorage.reset();
  app = await openAt('2027-02-09 09:00');
  return { records, file };
};

test('a backup with every field off its default restores equal, reminder settings included', async () => {
  const { records, file } = await backUpAndWipe();
  await restore(file);

  expect(records).toHaveLength(EVERY_KIND.length);
  expect(await app.everyRecord()).toEqual(records);
  expect(selectPreferences(app.getState()).snoozeMin).toBe(15);
  expect(app.stock('prednisolone')).toBe(85.5);
});

test('a restore whose third write fails loses nothing, and a retry completes it', async () => {
  const { records, file } = await backUpAndWipe();
  await app.add({ name: 'Added since' });
  const own = await app.everyRecord();
  const chosen = await preview(file);

  phoneStorage.fail('write', 3, Infinity);
  await expect(app.dispatch(restoreBackup(chosen, unwatched))).rejects.toThrow(
    'could not be saved',
  );
  phoneStorage.heal();
  expect(await app.everyRecord()).toEqual(expect.arrayContaining(own));

  await restore(file);
  const after = await app.everyRecord();
  expect(after).toEqual(expect.arrayContaining([...own, ...records]));
  expect(after).toHaveLength(own.length + records.length);
  expect(app.stock('prednisolone')).toBe(85.5);
});

test('restoring an old backup keeps newer marks, and brings no deleted medicine back', async () => {
  await app.add({ name: 'Kept' });
  const gone = await app.add({ name: 'Gone', slots: ['noon'] });
  await app.tap('morning');
  const file = await exported(exportBackup);
  await app.tap('morning');
  await app.save(deleteMedicine(app.medicine(gone), '2027-02-08'));

  expect((await preview(file)).changes).toEqual([]);
  await restore(file);
  expect(await app.day()).toEqual(['morning 1 skipped']);
});

test.each([
  [
    'a byte order mark and CRLF',
    file => `\uFEFF${file.replaceAll('\n', '\r\n')}`,
  ],
  [
    'its keys in another order',
    file => file.replace(/("kind":"\w+"),("id":".+?")/g, '$2,$1'),
  ],
  ['other indentation', file => JSON.stringify(JSON.parse(file), null, 4)],
])('a backup saved again with %s restores the same', async (_, resave) => {
  const { records, file } = await backUpAndWipe();
  await restore(resave(file));

  expect(await app.everyRecord()).toEqual(records);
});

test.each([
  ['empty', () => '', 'not a Medicine History backup'],
  ['a spreadsheet', () => 'Date,Medicine\r\n', 'not a Medicine History backup'],
  [
    "another app's JSON",
    () => '{"records":[]}',
    'not a Medicine History backup',
  ],
  ['cut short', file => file.slice(0, -40), 'damaged or cut short'],
  [
    'changed in one digit',
    file => file.replace('"dose":2', '"dose":8'),
    'has changed since it was saved',
  ],
  [
    'holding an impossible dose',
    file => file.replace('"dose":2', '"dose":0'),
    'has a wrong plan.dose',
  ],
  [
    'from a newer version',
    file => file.replace('"format":1', '"format":2'),
    'Update the app',
  ],
  ['over 50 MB', file => file.padEnd(50 * 2 ** 20 + 1), 'at most 50 MB'],
])(
  'a file that is %s is refused and changes nothing',
  async (_, spoil, cause) => {
    const { file } = await backUpAndWipe();

    await expect(restore(spoil(file))).rejects.toThrow(cause);
    expect(await app.everyRecord()).toEqual([]);
  },
);

const exportedRows = async () =>
  Papa.parse(await exported(exportHistory), {
    header: true,
    transformHeader: header => header.toLowerCase(),
    skipEmptyLines: true,
  }).data;

test('history and its export both count 5 taken, 1 skipped and 2 unmarked', async () => {
  const id = await app.add({ startDate: '2027-02-01' });
  for (const date of [
    ...datesBetween('2027-02-01', '2027-02-06'),
    '2027-02-06',
  ]) {
    await app.tap('morning', date);
  }
  const history = historyBetween('2027-02-01', '2027-02-28', {
    medicines: [app.medicine(id)],
    days: selectDays(app.getState()),
    today: '2027-02-08',
  });

  const counts = { taken: 5, skipped: 1, unmarked: 2 };
  expect(countByStatus(history.flatMap(day => day.doses))).toEqual(counts);
  expect(countByStatus(await exportedRows())).toEqual(counts);
});

test('the history file keeps what users typed as text in a spreadsheet', async () => {
  await app.add({ name: '=HYPERLINK("x","薬")', strength: '+5, "mg"' });
  await app.tap('morning');
  await app.save(noteRecord('2027-02-08', '-2 kg\nめまい'));

  expect(await exported(exportHistory)).toMatch(/^\uFEFFDate,/);
  expect(await exportedRows()).toMatchObject([
    {
      medicine: `'=HYPERLINK("x","薬")`,
      strength: `'+5, "mg"`,
      'marked at': '2027-02-08 09:00',
    },
    { 'condition note': "'-2 kg\nめまい" },
  ]);
});
