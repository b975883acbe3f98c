import { datesBetween } from './dates.js';
import { noteId } from './records.js';
import { dosesOn, intakesOn } from './schedule.js';

/** Marks and notes as { date: { id: record } }. */
export const byDay = records => {
  const days = {};
  for (const record of records) {
    if (record.date) {
      days[record.date] ??= {};
      days[record.date][record.id] = record;
    }
  }
  return days;
};

/**
 * What happened on each date, as { date, doses, note }, with as-needed intakes
 * among the doses. The detail screen, the export and the pharmacist's view all
 * count from this. A dose after `today` appears only if it has been marked.
 */
export const historyBetween = (from, to, { medicines, days, today }) => {
  const ids = new Set(medicines.map(medicine => medicine.id));
  return datesBetween(from, to).map(date => {
    const day = days[date] ?? {};
    const doses = [
      ...dosesOn(date, medicines, day).filter(
        dose => date <= today || dose.status !== 'unmarked',
      ),
      ...intakesOn(day).filter(intake => ids.has(intake.medicineId)),
    ];
    return { date, doses, note: day[noteId(date)]?.text ?? '' };
  });
};
