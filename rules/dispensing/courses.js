// Moving a course keeps its number of dosing days, not its calendar span.
import { addDays, datesBetween } from '../dates.js';
import { endDateOf } from '../medicineChanges.js';
import { repeatsOn } from '../schedule.js';

const NEVER = '9999-12-31';

/** An end date that can be compared, also for an ongoing course. */
export const endOf = course => course.endDate ?? NEVER;

export const overlaps = (one, other) =>
  [one, other].every(
    ({ startDate }) => startDate <= endOf(one) && startDate <= endOf(other),
  );

const nextDosingDay = (repeat, from) => {
  let date = from;
  while (!repeatsOn(repeat, date)) {
    date = addDays(date, 1);
  }
  return date;
};

/** The { startDate, endDate } of the next `count` dosing days from a date. */
export const courseOf = (repeat, from, count) => {
  const startDate = nextDosingDay(repeat, from);
  let endDate = startDate;
  for (let given = 1; given < count; given++) {
    endDate = nextDosingDay(repeat, addDays(endDate, 1));
  }
  return { startDate, endDate };
};

/** A line's { startDate, endDate, plan } as it was dispensed. */
export const asDispensed = line => ({
  startDate: line.startDate,
  endDate: endDateOf(line),
  plan: line.plan,
});

/** A course begun no sooner than `from`. `rhythm` is the repeat of a course that it carries on. */
export const movedTo = (course, from, rhythm) => {
  const { startDate, endDate, plan } = course;
  if (from === startDate && !rhythm) {
    return course;
  }
  const own = plan?.repeat ?? { kind: 'daily' };
  const repeat = (plan && rhythm) ?? own;
  const count = datesBetween(startDate, endDate ?? startDate).filter(date =>
    repeatsOn(own, date),
  ).length;
  const moved = courseOf(repeat, from, count);
  return {
    startDate: moved.startDate,
    endDate: endDate && moved.endDate,
    plan: plan && { ...plan, repeat },
  };
};

/** The course, ended before the first of the others that it would run into. */
export const endedBefore = (course, others) => {
  const [first] = others
    .filter(other => overlaps(course, other))
    .map(other => other.startDate)
    .sort();
  return first ? { ...course, endDate: addDays(first, -1) } : course;
};
