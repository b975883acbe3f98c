// Between what is known of a barcode, the medicine form and a saved medicine.
// A dose comes only from a product's `dose`, never from its usage text.
import { formValues } from './medicineForm.js';
import { AS_NEEDED, isStandardSlot } from './slots.js';

const TEXTS = ['name', 'strength', 'usageText', 'effects', 'precautions'];

const pick = (source, names = TEXTS) =>
  Object.fromEntries(names.map(name => [name, source[name] ?? '']));

const blankTexts = holder => TEXTS.filter(name => !holder[name].trim());

/** The form for a product, or with null for a barcode of which nothing is known. */
export const productFormValues = (product, startDate) => {
  const { dose, unit, slots, packQuantity } = product ?? {};
  const values = formValues({
    ...pick(product ?? {}),
    startDate,
    quantity: packQuantity,
    quantityUnit: packQuantity && unit,
  });
  return {
    ...values,
    dose: String(dose ?? ''),
    unit: unit ?? values.unit,
    slots: slots ?? [AS_NEEDED],
  };
};

/** An open form's values after a late answer, which fills only what is still blank. */
export const fillForm = (values, product) => {
  const blank = productFormValues(null, values.startDate);
  const listed = productFormValues(product, values.startDate);
  const areBlank = (...names) =>
    names.every(name => String(values[name]).trim() === String(blank[name]));
  // An amount never arrives without its unit, nor new times for a typed dose.
  const names = [
    ...blankTexts(values),
    ...(areBlank('dose', 'unit') ? ['dose', 'unit'] : []),
    ...(areBlank('dose', 'unit', 'slots') ? ['slots'] : []),
    ...(areBlank('quantity', 'quantityUnit')
      ? ['quantity', 'quantityUnit']
      : []),
  ];
  return { ...values, ...pick(listed, names) };
};

/** An open form's values with a product's details in place of its own. */
export const withProduct = ({ startDate, days, notes }, product) => ({
  ...productFormValues(product, startDate),
  days,
  notes,
});

/** A saved medicine after a late answer; `product` is null when the master lacks it. */
export const fillMedicine = (medicine, product) => ({
  ...medicine,
  ...pick(product ?? {}, blankTexts(medicine)),
  ...(medicine.quantity === null &&
    product?.packQuantity &&
    product.unit && {
      quantity: product.packQuantity,
      quantityUnit: product.unit,
    }),
  ingredients: medicine.ingredients ?? product?.ingredients ?? null,
  lookupPending: false,
});

/** What to remember of a barcode that the user described. */
export const productFromEntry = ({
  plan,
  quantity,
  quantityUnit,
  ...entry
}) => {
  const { dose, unit, slots, slotDoses, repeat } = plan;
  // A product cannot hold the rest of a schedule, and "weekly" must not come back as "daily".
  const isPlain =
    repeat.kind === 'daily' &&
    Object.keys(slotDoses).length === 0 &&
    slots.every(slot => slot === AS_NEEDED || isStandardSlot(slot));
  return {
    ...pick(entry),
    unit,
    ...(isPlain && { dose, slots }),
    ...(quantityUnit === unit && { packQuantity: quantity }),
  };
};

export const isSameProduct = (one, other) => {
  const essenceOf = product =>
    JSON.stringify([productFormValues(product), product?.ingredients]);
  return essenceOf(one) === essenceOf(other);
};
