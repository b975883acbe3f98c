import { datesBetween } from '../rules/dates';
import { deleteMedicine, stopMedicine } from '../rules/medicineChanges';
import { courseRecord, slotRecord } from '../rules/records';
import { runningLow } from '../rules/stock';
import {
  selectDays,
  selectMedicines,
  selectTaken,
} from '../src/redux/slices/notebookSlice';
import { cycleDose, takeDoses, undoMarks } from '../src/redux/thunks/doses';
import { addMedicine, addStock } from '../src/redux/thunks/medicines';
import { loadAllMedicines } from '../src/redux/thunks/notebook';
import { entryFrom, settle } from './support/phone';
import { openAt } from './support/record';

jest.useFakeTimers();

const THREE_TIMES = ['morning', 'noon', 'evening'];

let app;
beforeEach(async () => {
  app = await openAt('2027-02-01 07:00');
});

const takeMornings = async (from, to) => {
  for (const date of datesBetween(from, to)) {
    app = await openAt(`${date} 08:05`);
    await app.tap('morning');
  }
};

test('editing the dose leaves earlier days as they were taken', async () => {
  const id = await app.add();
  await takeMornings('2027-02-01', '2027-02-05');
  app = await openAt('2027-02-06 07:00');
  await app.edit(id, { dose: '2' });

  for (const date of datesBetween('2027-02-01', '2027-02-05')) {
    expect(await app.day(date)).toEqual(['morning 1 taken']);
  }
  expect(await app.day()).toEqual(['morning 2 unmarked']);
});

test("removing a slot keeps today's mark in it, and ends it from tomorrow", async () => {
  const id = await app.add({ slots: THREE_TIMES });
  await app.dispatch(takeDoses(await app.doses()));
  await app.edit(id, { slots: ['morning', 'evening'] });

  expect(await app.day()).toContain('noon 1 taken');
  expect(await app.day('2027-02-02')).toEqual([
    'morning 1 unmarked',
    'evening 1 unmarked',
  ]);
});

test('moving a taken dose to the evening gives no second dose tonight', async () => {
  const id = await app.add();
  await app.tap('morning');
  await app.edit(id, { slots: ['evening'] });

  expect(await app.day()).toEqual(['morning 1 taken']);
  expect(await app.day('2027-02-02')).toEqual(['evening 1 unmarked']);
});

test('moving the morning to 10:00 keeps 30 marks and one dose today', async () => {
  const id = await app.add({ quantity: '100' });
  await takeMornings('2027-02-01', '2027-03-02');
  await app.save(
    slotRecord({
      id: 'morning',
      label: 'Morning',
      time: '10:00',
      enabled: true,
    }),
  );

  for (const date of datesBetween('2027-02-01', '2027-03-02')) {
    expect(await app.day(date)).toEqual(['morning 1 taken']);
  }
  expect(app.stock(id)).toBe(70);
});

test('a day that passed while the app was closed for weeks can be marked', async () => {
  await app.add({ days: '60' });
  app = await openAt('2027-03-12 09:00');
  expect(await app.doses('2027-02-20')).toMatchObject([{ overdue: true }]);

  await app.tap('morning', '2027-02-20');
  expect(await app.day('2027-02-20')).toEqual(['morning 1 taken']);
  expect(await app.day('2027-03-26')).toEqual(['morning 1 unmarked']);
});

test('a slot that passed before the medicine was added is never overdue', async () => {
  app = await openAt('2027-02-01 10:00');
  await app.add({ slots: THREE_TIMES });
  app = await openAt('2027-02-01 13:00');

  expect((await app.doses()).map(dose => dose.overdue)).toEqual([
    false,
    true,
    false,
  ]);
});

test('stock is counted in exact decimals, and Undo gives it back', async () => {
  const id = await app.add({ quantity: '1', dose: '0.1', slots: THREE_TIMES });
  const changes = await app.dispatch(takeDoses(await app.doses()));
  expect(app.stock(id)).toBe(0.7);

  await app.dispatch(undoMarks(changes.slice(0, 1)));
  expect(app.stock(id)).toBe(0.8);
  expect((await openAt('2027-04-01 07:00')).stock(id)).toBe(0.8);
});

test.each([
  ['no quantity was entered', ''],
  ['the entered stock ran out', '1'],
])('a pack added after %s is whole', async (_, quantity) => {
  const id = await app.add({ quantity });
  await takeMornings('2027-02-01', '2027-02-03');
  await app.dispatch(addStock(id, { quantity: 28, unit: 'tablet' }));
  expect(app.stock(id)).toBe(28);

  await takeMornings('2027-02-04', '2027-02-04');
  await app.dispatch(addStock(id, { quantity: 10, unit: 'tablet' }));
  expect(app.stock(id)).toBe(37);
});

test('three doses tapped at once are all there after a restart', async () => {
  for (const name of ['A', 'B', 'C']) {
    await app.add({ name });
  }
  await app.tap('morning');

  app = await openAt('2027-02-01 07:01');
  expect(await app.day()).toEqual(Array(3).fill('morning 1 taken'));
});

test('two quick taps on one dose both count', async () => {
  await app.add();
  const [dose] = await app.doses();
  await Promise.all([1, 2].map(() => app.dispatch(cycleDose(dose))));

  expect(await app.day()).toEqual(['morning 1 skipped']);
});

test('taking a whole slot leaves a skipped dose skipped', async () => {
  await app.add({ name: 'A' });
  await app.tap('morning');
  await app.tap('morning');
  await app.add({ name: 'B' });
  await app.dispatch(takeDoses(await app.doses()));

  expect(await app.day()).toEqual(['morning 1 skipped', 'morning 1 taken']);
});

test('a deleted medicine keeps its history for years, and cannot be edited back', async () => {
  const id = await app.add({ slots: ['morning', 'evening'] });
  await takeMornings('2027-02-01', '2027-02-02');
  const before = app.medicine(id);
  await app.save(deleteMedicine(before, '2027-02-02'));
  await app.save({ ...before, notes: 'Edited in a form left open' });

  app = await openAt('2030-01-01 07:00');
  app = await openAt('2030-01-02 07:00');
  expect(await app.day('2027-02-01')).toEqual([
    'morning 1 taken',
    'evening 1 unmarked',
  ]);
  expect(await app.day('2027-02-02')).toEqual(['morning 1 taken']);
  expect(await app.day('2027-02-03')).toEqual([]);
});

test('a course reopened long after it ended has the stock that it ended with', async () => {
  const id = await app.add({ days: '3', quantity: '10' });
  const other = await app.add({ name: 'Other', quantity: '20' });
  await takeMornings('2027-02-01', '2027-02-03');
  await openAt('2028-01-01 07:00');
  app = await openAt('2028-01-02 07:00');
  expect(app.medicine(id)).toBeUndefined();

  await app.dispatch(loadAllMedicines());
  await app.save(courseRecord(id, { startDate: '2027-02-01', endDate: null }));
  await settle();
  expect([app.stock(id), app.stock(other)]).toEqual([7, 17]);
});

const low = today => {
  const state = app.getState();
  return runningLow(selectMedicines(state), selectTaken(state), {
    today,
    days: selectDays(state),
  }).map(({ medicine, stock }) => [medicine.name, stock.amount]);
};

test("a long-term medicine runs low with three days' stock, and a short course never does", async () => {
  await app.add({ name: 'Long', quantity: '5' });
  await app.add({ name: 'Short', quantity: '5', days: '5' });
  await takeMornings('2027-02-01', '2027-02-01');
  expect(low('2027-02-01')).toEqual([]);

  await takeMornings('2027-02-02', '2027-02-02');
  expect(low('2027-02-02')).toEqual([['Long', 3]]);
  app = await openAt('2027-02-03 07:00');
  expect(low('2027-02-03')).toEqual([['Long', 3]]);
});

test('a scanned box calls for a refill only once it has been taken for 28 days', async () => {
  const entry = entryFrom({
    name: 'Box',
    startDate: '2027-02-01',
    quantity: '2',
  });
  await app.dispatch(addMedicine(entry, { source: 'barcode' }));
  expect(low('2027-02-27')).toEqual([]);
  expect(low('2027-02-28')).toEqual([['Box', 2]]);
});

test('the 51st running medicine is refused until one is stopped', async () => {
  const ids = [];
  while (ids.length < 50) {
    ids.push(await app.add({ name: `Medicine ${ids.length}` }));
  }
  await expect(app.add()).rejects.toThrow('Up to 50 medicines can run at once');
  expect(await app.doses()).toHaveLength(50);

  await app.save(stopMedicine(app.medicine(ids[0]), '2027-02-01'));
  await expect(app.add()).resolves.toEqual(expect.any(String));
});
