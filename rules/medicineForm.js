// The medicine form holds what was typed. This turns it into an entry and back.
import { parseAmount } from './amounts.js';
import { daysFrom } from './dates.js';
import * as field from './fields.js';
import { Refusal } from './refusal.js';
import { amountIn, versionOn } from './schedule.js';
import { standardUnit } from './units.js';

const TEXTS = [
  'name',
  'strength',
  'usageText',
  'effects',
  'precautions',
  'notes',
];

const typed = number => String(number ?? '');

const repeatValues = ({ kind, weekdays = [], on, off, anchor = '' }) => {
  const isInterval = on === 1;
  return {
    repeat: isInterval ? 'interval' : kind,
    weekdays,
    interval: isInterval ? typed(off + 1) : '2',
    daysOn: isInterval ? '' : typed(on),
    daysOff: isInterval ? '' : typed(off),
    anchor,
  };
};

/** Form values for an entry, of which only `startDate` is required. */
export const formValues = entry => {
  const {
    slots = [],
    dose = 1,
    slotDoses = {},
    unit = 'tablet',
    repeat = { kind: 'daily' },
  } = entry.plan ?? {};
  return {
    ...Object.fromEntries(TEXTS.map(name => [name, entry[name] ?? ''])),
    ...repeatValues(repeat),
    slots,
    // A plan of null is one that nobody has confirmed, so no dose is offered.
    dose: entry.plan === null ? '' : typed(dose),
    unit: entry.plan === null ? (entry.quantityUnit ?? '') : unit,
    dosePerSlot: Object.keys(slotDoses).length > 0,
    slotDoses: Object.fromEntries(
      Object.entries(slotDoses).map(([slot, amount]) => [slot, typed(amount)]),
    ),
    startDate: entry.startDate,
    days: typed(entry.days),
    quantity: typed(entry.quantity),
    quantityUnit:
      entry.quantityUnit === entry.plan?.unit ? '' : (entry.quantityUnit ?? ''),
  };
};

/** A stored medicine as an entry, with the plan that holds on a date. */
export const entryOf = (medicine, date) => ({
  ...Object.fromEntries(
    Object.keys(field.medicineText).map(name => [name, medicine[name]]),
  ),
  startDate: medicine.startDate,
  days: medicine.endDate && daysFrom(medicine.startDate, medicine.endDate) + 1,
  plan: versionOn(medicine, date)?.plan ?? null,
});

/** The entry for a new course of a medicine, with the plan that it ended on. */
export const entryToTakeAgain = (medicine, startDate) => {
  const { plan, days, ...entry } = entryOf(medicine, medicine.endDate);
  return {
    ...entry,
    startDate,
    // How long a stopped course was meant to last is not known.
    days: medicine.stoppedOn ? null : days,
    plan: plan && { ...plan, repeat: { ...plan.repeat, anchor: '' } },
  };
};

// Reads fields one by one, so that every mistake is reported at once.
const fieldReader = () => {
  const errors = {};
  const read = (name, rule, value) => {
    const { data, error } = rule.safeParse(value);
    if (error) {
      errors[name] = error.issues[0].message;
    }
    return data;
  };
  const readNumber = (name, rule, text, whenBlank = 'Enter a number.') => {
    try {
      if (!text.trim()) {
        throw new Refusal(whenBlank);
      }
      return read(name, rule, parseAmount(text));
    } catch (refusal) {
      errors[name] = refusal.message;
    }
  };
  return { errors, read, readNumber };
};

const readRepeat = (values, { read, readNumber }) => {
  if (values.repeat === 'daily') {
    return { kind: 'daily' };
  }
  if (values.repeat === 'weekdays') {
    const chosen = [...values.weekdays].sort();
    return {
      kind: 'weekdays',
      weekdays: read('weekdays', field.weekdays, chosen),
    };
  }
  const days = name => readNumber(name, field.days, values[name]);
  const [on, off] =
    values.repeat === 'interval'
      ? [1, days('interval') - 1]
      : [days('daysOn'), days('daysOff')];
  const anchor = read('anchor', field.date, anchorOf(values));
  return off === 0 ? { kind: 'daily' } : { kind: 'cycle', on, off, anchor };
};

/** A cycle counts from the day its plan begins, unless another day was chosen. */
export const anchorOf = values =>
  values.anchor || values.changeFrom || values.startDate;

const readPlan = (values, reader) => {
  const { read, readNumber } = reader;
  const plan = {
    slots: read('slots', field.slots, values.slots),
    dose: readNumber('dose', field.dose, values.dose, 'Enter the dose.'),
    slotDoses: {},
    unit: read('unit', field.unit, standardUnit(values.unit)),
    repeat: readRepeat(values, reader),
  };
  for (const slot of values.dosePerSlot ? values.slots : []) {
    const text = values.slotDoses[slot]?.trim();
    const amount = text && readNumber(`slotDoses.${slot}`, field.dose, text);
    if (amount && amount !== amountIn(plan, slot)) {
      plan.slotDoses[slot] = amount;
    }
  }
  return plan;
};

/**
 * Gives { entry, errors }, with a message under each wrong field's name.
 * `keptDays` is the span of the course being edited: stopping can make it any
 * length, so left alone it is not held to the limit.
 */
export const readMedicineForm = (values, keptDays = null) => {
  const reader = fieldReader();
  const { errors, read, readNumber } = reader;
  const optional = (name, rule) =>
    values[name].trim() ? readNumber(name, rule, values[name]) : null;
  // Needles and containers have no doses, unless the patient gives them some.
  const isUnscheduled =
    values.isSupply && values.slots.length === 0 && !values.dose.trim();
  const plan = isUnscheduled ? null : readPlan(values, reader);
  const quantity = optional('quantity', field.quantity);
  const quantityUnit = read(
    'quantityUnit',
    field.medicineText.quantityUnit,
    standardUnit(values.quantityUnit),
  );
  const entry = {
    ...Object.fromEntries(
      TEXTS.map(name => [
        name,
        read(name, field.medicineText[name], values[name].trim()),
      ]),
    ),
    quantity,
    quantityUnit: quantity === null ? '' : quantityUnit || (plan?.unit ?? ''),
    startDate: read('startDate', field.date, values.startDate),
    days:
      values.days === typed(keptDays) ? keptDays : optional('days', field.days),
    plan,
  };
  if (values.changeFrom !== undefined) {
    read('changeFrom', field.date, values.changeFrom);
  }
  return { entry, errors };
};
