import { laterOf } from './dates.js';
import { overlaps } from './dispensing/courses.js';
import { isSameDrug } from './dispensing/drugs.js';
import { firstUntouchedDay } from './medicineChanges.js';
import { isRunning } from './medicines.js';

const twinsOf = (medicine, medicines, today) => {
  const startDate = laterOf(medicine.startDate, today);
  return medicines.filter(
    other =>
      other.id !== medicine.id &&
      [medicine, other].every(one => isRunning(one, today)) &&
      overlaps({ ...medicine, startDate }, other) &&
      isSameDrug(medicine, other),
  );
};

/**
 * Another course of the same drug that would share a coming day with a
 * medicine. One that already did so `before` a change was agreed to then.
 */
export const newTwinOf = (medicine, before, { medicines, today }) => {
  const known = before ? twinsOf(before, medicines, today) : [];
  return twinsOf(medicine, medicines, today).find(one => !known.includes(one));
};

/** A course of the same drug, even a stopped or deleted one, whose dose of today a new medicine would offer again. */
export const takenTwinOf = (medicine, { medicines, today, days }) =>
  overlaps(medicine, { startDate: today, endDate: today }) &&
  medicines.find(
    other =>
      firstUntouchedDay(other, today, days[today] ?? {}) > today &&
      isSameDrug(medicine, other),
  );
