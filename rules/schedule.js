// Doses are computed from a medicine's dated versions; only marks are stored.
import { daysFrom, weekdayOf } from './dates.js';
import { markId } from './records.js';
import { AS_NEEDED, isIntake } from './slots.js';

/** The version that holds on a date, whether or not the course covers it. */
export const versionOn = (medicine, date) =>
  medicine.versions.findLast(({ from }) => from === null || from <= date);

const covers = ({ startDate, endDate, deleted, deletedOn, hiddenOn }, date) =>
  date >= startDate &&
  (endDate === null || date <= endDate) &&
  (!deleted || date < deletedOn) &&
  (hiddenOn === null || date < hiddenOn);

export const repeatsOn = (repeat, date) => {
  if (repeat.kind === 'weekdays') {
    return repeat.weekdays.includes(weekdayOf(date));
  }
  if (repeat.kind === 'cycle') {
    const length = repeat.on + repeat.off;
    const position = daysFrom(repeat.anchor, date) % length;
    return (position + length) % length < repeat.on;
  }
  return true;
};

/** The version to follow on a date, or undefined when nothing is due. */
export const dueVersion = (medicine, date) => {
  const version = covers(medicine, date) && versionOn(medicine, date);
  return version && repeatsOn(version.plan.repeat, date) ? version : undefined;
};

export const amountIn = (plan, slot) => plan.slotDoses[slot] ?? plan.dose;

export const timedSlots = plan => plan.slots.filter(slot => slot !== AS_NEEDED);

const marksOf = day =>
  Object.values(day).filter(
    record => record.kind === 'mark' && record.status !== 'unmarked',
  );

/**
 * A date's timed doses, each as { id, medicineId, date, slot, amount, unit,
 * status, markedAt }. `day` holds that date's stored records by id. A marked
 * dose shows as it was marked, whatever later edits did to the schedule.
 */
export const dosesOn = (date, medicines, day) => {
  const doses = new Map();
  for (const medicine of medicines) {
    const version = dueVersion(medicine, date);
    for (const slot of version ? timedSlots(version.plan) : []) {
      const id = markId({ medicineId: medicine.id, date, slot });
      doses.set(id, {
        id,
        medicineId: medicine.id,
        date,
        slot,
        amount: amountIn(version.plan, slot),
        unit: version.plan.unit,
        status: 'unmarked',
        markedAt: null,
        plannedAt: version.setAt,
      });
    }
  }
  for (const mark of marksOf(day)) {
    const isListed = ({ id }) => id === mark.medicineId;
    if (doses.has(mark.id) || (!isIntake(mark) && medicines.some(isListed))) {
      doses.set(mark.id, mark);
    }
  }
  return [...doses.values()];
};

/** A day's as-needed intakes, earliest first. */
export const intakesOn = day =>
  marksOf(day)
    .filter(isIntake)
    .sort((a, b) => a.markedAt - b.markedAt);

/** A slot that had passed when its schedule was saved can be marked, but was never missed. */
export const isOverdue = (dose, dueAt, now) =>
  dose.status === 'unmarked' && dose.plannedAt <= dueAt && dueAt < now;

export const NEXT_STATUS = {
  unmarked: 'taken',
  taken: 'skipped',
  skipped: 'unmarked',
};

export const countByStatus = doses => {
  const counts = { taken: 0, skipped: 0, unmarked: 0 };
  for (const { status } of doses) {
    counts[status] += 1;
  }
  return counts;
};
