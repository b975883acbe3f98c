// A dose that was taken under one course must not come up again under another,
// even if the first has since been stopped, withdrawn or deleted.
import { addDays, laterOf } from '../dates.js';
import { isIntake } from '../slots.js';

const takenOf = (medicines, days) => {
  const ids = new Set(medicines.map(({ id }) => id));
  return Object.values(days)
    .flatMap(Object.values)
    .filter(
      mark =>
        ids.has(mark.medicineId) && mark.status === 'taken' && !isIntake(mark),
    );
};

/** The first day, no sooner than `from`, after every taken dose of some medicines. */
export const firstFreeDay = (from, medicines, days) =>
  takenOf(medicines, days)
    .map(mark => addDays(mark.date, 1))
    .reduce(laterOf, from);

/** Whether a plan can hold from a date without repeating a taken dose at another time. */
export const fitsFrom = (from, plan, medicine, days) =>
  takenOf([medicine], days).every(
    ({ date, slot }) => date < from || plan?.slots.includes(slot),
  );

/** The courses of some medicines, and a course of one day for each dose taken. */
export const daysInUse = (medicines, days) => [
  ...medicines.filter(medicine => !medicine.deleted),
  ...takenOf(medicines, days).map(({ date }) => ({
    startDate: date,
    endDate: date,
  })),
];
