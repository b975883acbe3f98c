import { productDetails } from '../fields.js';
import { readMedicineForm } from '../medicineForm.js';
import {
  fillForm,
  fillMedicine,
  productFormValues,
  productFromEntry,
} from '../products.js';
import { medicineRecord } from '../records.js';

const SYRUP = {
  name: 'Sample Syrup',
  effects: 'Calms a cough',
  usageText: '10 mL after meals',
  ingredients: ['Dextromethorphan'],
  packQuantity: 120,
  dose: 10,
  unit: 'mL',
  slots: ['morning', 'evening'],
};

const formFor = (product, typed) => ({
  ...productFormValues(product, '2027-02-01'),
  ...typed,
});

test('a product with a dose can be saved with no typing', () => {
  expect(readMedicineForm(formFor(SYRUP))).toEqual({
    errors: {},
    entry: expect.objectContaining({
      quantity: 120,
      quantityUnit: 'mL',
      plan: expect.objectContaining({
        dose: 10,
        unit: 'mL',
        slots: SYRUP.slots,
      }),
    }),
  });
});

test('neither dose nor times are guessed from the usage text', () => {
  const values = formFor({ name: 'Sample', usageText: '2 tablets at bedtime' });
  expect(values.slots).toEqual(['asNeeded']);
  expect(readMedicineForm(values).errors).toEqual({ dose: 'Enter the dose.' });
});

test("changing the dose's unit does not recount the pack", () => {
  const { entry } = readMedicineForm(formFor(SYRUP, { unit: 'spoon' }));
  expect([entry.quantity, entry.quantityUnit]).toEqual([120, 'mL']);
});

test.each([
  [{}, formFor(SYRUP)],
  [
    { name: 'Mine', effects: ' ' },
    { name: 'Mine', effects: SYRUP.effects, dose: '10' },
  ],
  [{ dose: '2' }, { dose: '2', unit: 'tablet', slots: ['asNeeded'] }],
  [{ unit: 'spoon' }, { dose: '', unit: 'spoon' }],
  [{ slots: ['noon'] }, { dose: '10', unit: 'mL', slots: ['noon'] }],
  [{ quantity: '1' }, { quantity: '1', quantityUnit: '' }],
])('a late answer leaves what was typed in a form: %j', (typed, expected) => {
  expect(fillForm(formFor(null, typed), SYRUP)).toMatchObject(expected);
});

test("a late answer fills only a saved medicine's blanks", () => {
  const saved = medicineRecord('m', {
    name: 'Mine',
    usageText: 'At night',
    lookupPending: true,
  });
  const answered = { ...saved, lookupPending: false };
  expect(fillMedicine(saved, null)).toEqual(answered);
  expect(fillMedicine(saved, SYRUP)).toEqual({
    ...answered,
    effects: SYRUP.effects,
    ingredients: SYRUP.ingredients,
    quantity: 120,
    quantityUnit: 'mL',
  });
  expect(fillMedicine({ ...saved, quantity: 60 }, SYRUP).quantity).toBe(60);
});

describe('a barcode that the user described', () => {
  const nextForm = typed =>
    formFor(
      productDetails.parse(
        productFromEntry(readMedicineForm(formFor(SYRUP, typed)).entry),
      ),
    );

  test('prefills as it was typed', () => {
    expect(nextForm({ dose: '2.5' })).toEqual(formFor(SYRUP, { dose: '2.5' }));
  });

  test('does not turn a weekly dose into a daily one', () => {
    expect(nextForm({ repeat: 'weekdays', weekdays: [1] })).toMatchObject({
      dose: '',
      slots: ['asNeeded'],
    });
  });
});
