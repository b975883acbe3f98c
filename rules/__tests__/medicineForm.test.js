import { entryOf, formValues, readMedicineForm } from '../medicineForm.js';
import { newMedicine } from '../medicineChanges.js';
import { medicinesFrom } from '../medicines.js';
import { foldName } from '../text.js';

const read = typed =>
  readMedicineForm({
    ...formValues({ startDate: '2027-02-01' }),
    name: 'Aspirin',
    slots: ['morning', 'evening'],
    ...typed,
  });

test.each([
  ['.5', 0.5],
  ['0,5', 0.5],
  ['1/2', 0.5],
  ['１．５', 1.5],
  ['１。５', 1.5],
  ['½', 0.5],
  ['1½', 1.5],
  ['1 1/2', 1.5],
  [' 2. ', 2],
  ['0,125', 0.125],
  ['100', 100],
])('a dose typed as "%s" is %d', (dose, amount) => {
  expect(read({ dose })).toMatchObject({ entry: { plan: { dose: amount } } });
});

test.each([
  ['1.5.2', /just one number/],
  ['1,000', /could mean 1000 or 1/],
  ['0', /more than 0/],
  ['500', /at most 100. A strength such as 500 mg has its own field/],
  ['-1', /just one number/],
  ['1e2', /just one number/],
  ['1-2', /just one number/],
  ['11/2', /unclear/],
  ['1/0', /unclear/],
  ['1/3', /at most 4 decimal places/],
  ['', /Enter the dose/],
])('a dose typed as "%s" is refused with the reason', (dose, reason) => {
  expect(read({ dose }).errors).toEqual({
    dose: expect.stringMatching(reason),
  });
});

test.each([
  ['1', 1],
  ['３６５', 365],
  [' ', null],
])('days typed as "%s" are %s', (days, span) => {
  expect(read({ days })).toMatchObject({ entry: { days: span } });
});

test.each(['0', '366', '1.5'])('%s days are refused', days => {
  expect(read({ days }).errors.days).toMatch(/from 1 to 365/);
});

test('every mistake is reported at once, under its own field', () => {
  const { errors } = read({
    name: '  ',
    slots: [],
    unit: '',
    notes: '😷'.repeat(2001),
    repeat: 'weekdays',
    startDate: '2027-02-30',
  });
  expect(errors).toEqual({
    name: 'Enter the name.',
    slots: 'Choose at least one time, or "As needed".',
    unit: 'Enter a unit, such as tablet.',
    notes: 'Too long: 2,001 characters. The limit is 2,000.',
    weekdays: 'Choose at least one day of the week.',
    startDate: 'Choose a date.',
  });
});

test('a name holds 200 characters, counted as code points', () => {
  expect(read({ name: '𠮷'.repeat(200) }).errors).toEqual({});
  expect(read({ name: '𠮷'.repeat(201) }).errors.name).toMatch(/limit is 200/);
});

test.each(['Tablets', 'TAB.', '錠', ' ｔａｂｌｅｔ'])(
  'the unit "%s" counts as tablet',
  unit => {
    expect(read({ unit }).entry.plan.unit).toBe('tablet');
  },
);

test.each([
  { repeat: 'weekdays', weekdays: [4, 1] },
  { repeat: 'interval', interval: '3' },
  { repeat: 'cycle', daysOn: '21', daysOff: '7', days: '84' },
  { dosePerSlot: true, slotDoses: { evening: '2' }, quantity: '90' },
  { unit: 'drop', quantity: '5', quantityUnit: 'mL', notes: 'Left eye' },
])('a saved medicine opens in the form as it was entered: %j', typed => {
  const { entry } = read(typed);
  const [medicine] = medicinesFrom(newMedicine(entry, { id: 'a', now: 0 }));
  const reopened = formValues(entryOf(medicine, '2027-02-01'));
  expect(readMedicineForm(reopened)).toEqual({ entry, errors: {} });
});

test('names compare whatever their case, width, spacing or kana', () => {
  const spellings = ['ロキソニン S', 'ﾛｷｿﾆﾝＳ', 'ろきそにんs'];
  expect(spellings.map(foldName)).toEqual(Array(3).fill('ろきそにんs'));
});
