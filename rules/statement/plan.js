// The plan that a drug's amount and its usage give. Any doubt gives none.
import { fromParts, toParts } from '../amounts.js';
import * as field from '../fields.js';
import { AS_NEEDED } from '../slots.js';

// These can be shared out in any way. Three tablets twice a day may be 2 and 1.
const MEASURED_UNITS = ['g', 'mg', 'mL'];

const evenShare = ({ amount, unit }, times) => {
  const share = toParts(amount) / times;
  const mayBePart = times === 1 || MEASURED_UNITS.includes(unit);
  return Number.isInteger(mayBePart ? share : fromParts(share))
    ? { amount: fromParts(share), unit }
    : undefined;
};

const addsUpTo = (total, doses) =>
  !total ||
  (doses.every(({ unit }) => unit === total.unit) &&
    doses.reduce((sum, { amount }) => sum + toParts(amount), 0) ===
      toParts(total.amount));

export const repeatOf = ({ everyDays, weekdays }, anchor) => {
  if (weekdays) {
    return { kind: 'weekdays', weekdays };
  }
  return everyDays > 1
    ? { kind: 'cycle', on: 1, off: everyDays - 1, anchor }
    : { kind: 'daily' };
};

const timedDoses = (usage, dayTotal) => {
  const { slots, slotAmounts, each, daily, need } = usage;
  if (!slots || need) {
    return null;
  }
  const usual = each ?? (dayTotal && evenShare(dayTotal, slots.length));
  const doses = slots.map(slot => slotAmounts?.[slot] ?? usual);
  const agrees = dose =>
    dose && dose.unit === doses[0].unit && addsUpTo(each, [dose]);
  return doses.every(agrees) &&
    addsUpTo(dayTotal, doses) &&
    addsUpTo(daily, doses)
    ? doses.map((dose, n) => ({ ...dose, slot: slots[n] }))
    : null;
};

const asNeededDoses = (usage, dose) => {
  const isTimed = ['slots', 'times', 'daily', 'everyDays', 'weekdays'].some(
    name => usage[name] !== undefined,
  );
  return !isTimed && addsUpTo(usage.each, [dose])
    ? [{ ...dose, slot: AS_NEEDED }]
    : null;
};

// By what the amount in record 201 stands for.
const DOSES = {
  dayTotal: timedDoses,
  oneDose: asNeededDoses,
  everything: usage => timedDoses(usage, undefined),
};

/** `printed` is record 201's { amount, unit }, and `meaning` a key of DOSES. */
export const planOf = (usage, printed, meaning, startDate) => {
  const doses = DOSES[meaning](usage, printed);
  if (!doses) {
    return null;
  }
  const [{ amount: dose, unit }] = doses;
  const others = doses.filter(({ amount }) => amount !== dose);
  const plan = {
    slots: doses.map(({ slot }) => slot),
    dose,
    slotDoses: Object.fromEntries(others.map(one => [one.slot, one.amount])),
    unit,
    repeat: repeatOf(usage, startDate),
  };
  return field.plan.safeParse(plan).data ?? null;
};
