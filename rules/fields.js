// The rules for each kind of value, shared by forms, backups and the server.
import * as z from 'zod';
import { isExact } from './amounts.js';
import { LIMITS } from './limits.js';
import { Refusal } from './refusal.js';
import { characterCount, withThousands } from './text.js';

// Pages are served with a policy that forbids compiling code at run time.
z.config({ jitless: true });

export const text = limit =>
  z.string().refine(value => characterCount(value) <= limit, {
    error: ({ input }) =>
      `Too long: ${withThousands(characterCount(input))} characters. The limit is ${withThousands(limit)}.`,
  });

export const freeText = text(LIMITS.freeText);
export const conditionNote = text(LIMITS.conditionNote);
export const name = text(LIMITS.name).min(1, 'Enter the name.');
export const unit = text(LIMITS.unit).min(1, 'Enter a unit, such as tablet.');

// Ids become keys of objects and of storage, so their alphabet is narrow.
export const id = z
  .string()
  .regex(/^[A-Za-z0-9][A-Za-z0-9-]{0,63}$/)
  .refine(value => !(value in Object.prototype));

export const date = z.iso
  .date('Choose a date.')
  .refine(value => value >= '1900' && value < '2200', 'Check the year.');
export const time = z.iso.time({ precision: -1, error: 'Choose a time.' });
export const instant = z.int().min(0).max(Date.UTC(2200, 0));
export const source = z.enum(['pharmacy', 'qr', 'barcode', 'manual']);
export const productCode = z.string().regex(/^\d{13}$/);
export const ingredients = z.array(name).max(100);

const amount = z
  .number()
  .positive('Enter more than 0.')
  .refine(isExact, 'Use at most 4 decimal places, such as 0.33.');

export const dose = amount.max(
  LIMITS.dose,
  `A dose can be at most ${LIMITS.dose}. A strength such as 500 mg has its own field, Strength.`,
);

export const quantity = amount.max(LIMITS.quantity, {
  error: () => `A quantity can be at most ${withThousands(LIMITS.quantity)}.`,
});

const DAYS = `Enter a whole number of days from 1 to ${LIMITS.days}.`;
export const days = z.int(DAYS).min(1, DAYS).max(LIMITS.days, DAYS);

export const slots = z
  .array(id)
  .min(1, 'Choose at least one time, or "As needed".')
  .max(LIMITS.timesADay + 1, `Choose at most ${LIMITS.timesADay} times.`)
  .refine(list => new Set(list).size === list.length);

export const weekdays = z
  .array(z.int().min(0).max(6))
  .min(1, 'Choose at least one day of the week.')
  .max(7);

const repeat = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('daily') }),
  z.object({ kind: z.literal('weekdays'), weekdays }),
  // `anchor` is any date on which a run of "on" days begins.
  z.object({ kind: z.literal('cycle'), on: days, off: days, anchor: date }),
]);

/** What to take and when. `slotDoses` overrides `dose` for the slots it names. */
export const plan = z.object({
  slots,
  dose,
  // Counted first, as checking a huge object key by key would hold up the server.
  slotDoses: z
    .custom(doses => Object.keys(doses ?? {}).length <= LIMITS.timesADay + 1)
    .pipe(z.record(id, dose)),
  unit,
  repeat,
});

export const medicineText = {
  name,
  strength: text(LIMITS.name),
  usageText: freeText,
  effects: freeText,
  precautions: freeText,
  notes: freeText,
  quantity: quantity.nullable(),
  quantityUnit: text(LIMITS.unit),
};

/**
 * One medicine as the form, a statement or a pharmacist gives it. No `days`
 * means ongoing; no `plan` means that the schedule needs confirming.
 */
export const entry = z.object({
  ...medicineText,
  startDate: date,
  days: days.nullable(),
  plan: plan.nullable(),
});

/** What the product master, or the user, says about a barcode. */
export const productDetails = z
  .object({
    effects: freeText,
    usageText: freeText,
    precautions: freeText,
    strength: medicineText.strength,
    ingredients,
    packQuantity: quantity,
    dose,
    unit,
    slots,
  })
  .partial()
  .extend({ name });

export const customSlot = z.object({ time, label: text(LIMITS.slotLabel) });

/** The value if it keeps the rule; otherwise throws a Refusal that says why not. */
export const checked = (rule, value) => {
  const { data, error } = rule.safeParse(value);
  if (error) {
    throw new Refusal(error.issues[0].message);
  }
  return data;
};
