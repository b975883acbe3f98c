import { phoneStorage } from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { entryFrom, setClock } from '../../../__tests__/support/phone';
import { addDays, datesBetween } from '../../../rules/dates';
import { newMedicine } from '../../../rules/medicineChanges';
import { markRecord, noteRecord } from '../../../rules/records';
import { openNotebook } from '../notebook';

jest.useFakeTimers();

const TODAY = '2027-02-20';
const FEBRUARY = 'notebook/owner/pages/month/2027-02';
const INDEX = 'notebook/owner/index';

const notebook = openNotebook('owner');

const medicine = (id, typed) =>
  newMedicine(entryFrom({ startDate: '2017-01-01', ...typed }), { id, now: 1 });

const mark = (date, fields) =>
  markRecord({
    medicineId: 'a',
    date,
    slot: 'morning',
    status: 'taken',
    markedAt: 1,
    amount: 1,
    unit: 'tablet',
    ...fields,
  });

const fill = records =>
  notebook.merge(
    records.map(record => ({ ...record, updatedAt: 1, deviceId: 'phone' })),
    { unsent: false },
  );

const tabletsTaken = async () =>
  ((await notebook.load()).taken['a/tablet'] ?? 0) / 10000;

beforeEach(() => setClock(`${TODAY} 12:00`));

test('whichever call fails, totals and the unsent list agree with the stored marks', async () => {
  const aStep = fc.record({
    marks: fc.array(
      fc.tuple(fc.nat(5), fc.constantFrom('taken', 'skipped', 'unmarked')),
      { maxLength: 3 },
    ),
    failing: fc.constantFrom('read', 'write'),
    nth: fc.integer({ min: 1, max: 6 }),
  });
  const property = fc.asyncProperty(fc.array(aStep), async steps => {
    phoneStorage.reset();
    await notebook.save(medicine('a'));
    const acknowledged = new Map();
    for (const { marks, failing, nth } of steps) {
      const records = marks.map(([ago, status]) =>
        mark(addDays(TODAY, -15 * ago), { status }),
      );
      phoneStorage.fail(failing, nth);
      await (records.length ? notebook.save(records) : notebook.load()).then(
        () => records.forEach(({ id, status }) => acknowledged.set(id, status)),
        () => records.forEach(({ id }) => acknowledged.delete(id)),
      );
      phoneStorage.heal();
    }

    const days = await notebook.readDays(addDays(TODAY, -75), TODAY);
    const stored = Object.values(days).flatMap(Object.values);
    const taken = stored.filter(({ status }) => status === 'taken');
    expect(stored.map(({ id, status }) => [id, status])).toEqual(
      expect.arrayContaining([...acknowledged]),
    );
    expect(await tabletsTaken()).toBe(taken.length);
    expect(await notebook.readUnsent(500)).toHaveLength(3 + stored.length);
  });
  await fc.assert(property, { seed: 2027, numRuns: 200 });
});

test.each([
  ['is cut short', text => text.slice(0, -20)],
  ['has lost its last line', text => text.replace(/\n.*$/, '')],
  ['is empty', () => ''],
  ['is some other JSON', () => '{"format":1}'],
  ["has a day's line garbled", text => text.replace(/"skipped"/, 'skipped"')],
])(
  'a month that %s is an error, and is never written over',
  async (_, damage) => {
    await notebook.save([
      mark('2027-02-01'),
      mark(TODAY, { status: 'skipped' }),
    ]);
    const damaged = damage(phoneStorage.values.get(FEBRUARY));
    phoneStorage.values.set(FEBRUARY, damaged);

    await expect(notebook.readDays(TODAY, TODAY)).rejects.toThrow('damaged');
    await expect(notebook.save([mark(TODAY)])).rejects.toThrow('damaged');
    expect(phoneStorage.values.get(FEBRUARY)).toBe(damaged);
  },
);

test('a page from a newer version asks for an update, and is left alone', async () => {
  phoneStorage.values.set(FEBRUARY, '{"format":2}');

  await expect(notebook.save([mark(TODAY)])).rejects.toThrow('Update the app');
  expect(phoneStorage.values.get(FEBRUARY)).toBe('{"format":2}');
});

test.each([
  ['lost', () => phoneStorage.values.delete(INDEX)],
  ['damaged', () => phoneStorage.values.set(INDEX, '{"form')],
])('a %s index is rebuilt from the pages', async (_, harm) => {
  await notebook.save([...medicine('a'), mark('2026-05-01'), mark(TODAY)]);
  const before = await notebook.load();
  harm();

  expect(await notebook.load()).toEqual(before);
  expect(await notebook.readUnsent(500)).toHaveLength(5);
});

test('opening and marking move no more bytes after ten years than after 90 days', async () => {
  const bytesWith = async days => {
    phoneStorage.reset();
    const dates = datesBetween(addDays(TODAY, -days), addDays(TODAY, -1));
    const finished = dates
      .slice(0, -80)
      .filter((_, n) => n % 14 === 0)
      .flatMap((startDate, n) => [
        ...medicine(`old${n}`, { startDate, days: '5' }),
        mark(startDate, { medicineId: `old${n}` }),
      ]);
    await fill([
      ...medicine('a'),
      ...finished,
      ...dates.map(date => mark(date)),
    ]);
    await notebook.readUnsent(1);
    expect(await tabletsTaken()).toBe(days);

    const before = phoneStorage.calls.bytes;
    await notebook.load();
    await notebook.readDays(TODAY, TODAY);
    await notebook.save([mark(TODAY)]);
    return phoneStorage.calls.bytes - before;
  };

  expect(await bytesWith(3653)).toBeLessThan(1.01 * (await bytesWith(90)));
});

test("the fullest month that the limits allow stays readable within Android's value size", async () => {
  const id = n => String(n).padStart(17, 't');
  const month = datesBetween('2027-01-01', '2027-01-31').flatMap(date => [
    noteRecord(date, '😷'.repeat(1000)),
    ...Array.from({ length: 50 * 8 }, (_, n) =>
      mark(date, {
        medicineId: id(n % 50),
        slot: id(Math.floor(n / 50)),
        markedAt: Date.now(),
      }),
    ),
  ]);
  await notebook.save(month);

  const days = await notebook.readDays('2027-01-31', '2027-01-31');
  expect(Object.keys(days['2027-01-31'])).toHaveLength(401);
});

test("wiping one owner's notebook leaves another's whole", async () => {
  const other = openNotebook('owner2');
  await notebook.save(medicine('a'));
  await notebook.local.update('draft', () => 'Aspirin');
  await other.save(medicine('b'));
  await notebook.wipe();

  const keys = [...phoneStorage.values.keys()];
  expect(keys.filter(key => key.startsWith('notebook/owner/'))).toEqual([]);
  expect((await other.load()).records).toHaveLength(3);
});
