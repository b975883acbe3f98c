// What each change to a medicine writes. Only the parts that changed are
// written, so that an edit on one device cannot undo another's.
import { addDays, laterOf } from './dates.js';
import { courseRecord, medicineRecord, versionRecord } from './records.js';
import { amountIn, dosesOn } from './schedule.js';

export const endDateOf = ({ startDate, days }) =>
  days === null ? null : addDays(startDate, days - 1);

/** `origin` holds fields of the medicine record that an entry lacks, such as source. */
export const newMedicine = (entry, { id, now, ...origin }) => {
  const { startDate, days, plan, ...text } = entry;
  return [
    medicineRecord(id, { ...text, ...origin }),
    courseRecord(id, { startDate, endDate: endDateOf({ startDate, days }) }),
    ...(plan ? [versionRecord(id, { from: null, plan, setAt: now })] : []),
  ];
};

/** Today, or tomorrow once a dose is taken, so that moving a slot cannot double a dose. */
export const firstUntouchedDay = (medicine, today, day) =>
  dosesOn(today, [medicine], day).some(dose => dose.status === 'taken')
    ? addDays(today, 1)
    : today;

export const defaultChangeDate = (medicine, today, day) =>
  laterOf(firstUntouchedDay(medicine, today, day), medicine.startDate);

const essenceOf = plan => {
  const { kind, weekdays, on, off, anchor } = plan.repeat;
  const doses = [...plan.slots]
    .sort()
    .map(slot => [slot, amountIn(plan, slot)]);
  return JSON.stringify([doses, plan.unit, kind, weekdays, on, off, anchor]);
};

export const isSamePlan = (one, other) =>
  one && other ? essenceOf(one) === essenceOf(other) : !one && !other;

export const versionsAfter = (medicine, date) =>
  medicine.versions.filter(({ from }) => from !== null && from > date);

/** A new plan from a date. From the start date or before, it corrects the first version. */
export const changePlan = (medicine, plan, { from, keepLater, now }) => {
  const fromStart = from <= medicine.startDate || !medicine.versions.length;
  const reach = laterOf(from, medicine.startDate);
  const newFrom = fromStart ? null : from;
  const isReplaced = version =>
    version.from !== null &&
    version.from !== newFrom &&
    (version.from > reach ? !keepLater : fromStart);
  return [
    versionRecord(medicine.id, { from: newFrom, plan, setAt: now }),
    ...medicine.versions
      .filter(isReplaced)
      .map(version => versionRecord(medicine.id, { ...version, plan: null })),
  ];
};

/** The medicine record with some fields changed. Saving drops the joined parts. */
export const changeText = (medicine, fields) => ({ ...medicine, ...fields });

/**
 * `medicine` is what the form showed, and `current` what has been stored since.
 * `planChange` is { from, keepLater, now }, or null when the plan was left alone.
 */
export const editMedicine = (
  medicine,
  entry,
  planChange,
  current = medicine,
) => {
  const { startDate, days, plan, ...text } = entry;
  const endDate = endDateOf({ startDate, days });
  const records = [];
  const changed = Object.entries(text).filter(
    ([key, value]) => medicine[key] !== value,
  );
  if (changed.length > 0) {
    records.push(changeText(current, Object.fromEntries(changed)));
  }
  if (startDate !== medicine.startDate || endDate !== medicine.endDate) {
    records.push(courseRecord(medicine.id, { startDate, endDate }));
  }
  if (planChange) {
    records.push(...changePlan({ ...medicine, startDate }, plan, planChange));
  }
  return records;
};

/** No doses from `date` on. Stopping never lengthens a course. */
export const stopMedicine = ({ id, startDate, endDate }, date) => {
  const stoppedOn = endDate && endDate < date ? addDays(endDate, 1) : date;
  return courseRecord(id, {
    startDate,
    endDate: addDays(stoppedOn, -1),
    stoppedOn,
  });
};

export const deleteMedicine = (medicine, today) =>
  changeText(medicine, { deleted: true, deletedOn: today });
