import { laterOf } from './dates.js';
import { LIMITS } from './limits.js';
import { Refusal } from './refusal.js';
import { foldName } from './text.js';

const byFrom = (a, b) => ((a.from ?? '') < (b.from ?? '') ? -1 : 1);

/**
 * Joins each medicine record with its parts, adding startDate, endDate,
 * stoppedOn, versions, packs, hiddenOn and remind. One whose course has not
 * arrived yet, midway through a sync, is left out.
 */
export const medicinesFrom = records => {
  const medicines = new Map();
  for (const record of records) {
    if (record.kind === 'medicine') {
      const medicine = { hiddenOn: null, remind: true, ...record };
      medicine.versions = [];
      medicine.packs = [];
      medicines.set(record.id, medicine);
    }
  }
  for (const record of records) {
    const medicine = medicines.get(record.medicineId);
    if (!medicine || record.deleted) {
      continue;
    }
    if (record.kind === 'course') {
      medicine.startDate = record.startDate;
      medicine.endDate = record.endDate;
      medicine.stoppedOn = record.stoppedOn;
    } else if (record.kind === 'version' && record.plan) {
      medicine.versions.push(record);
      medicine.versions.sort(byFrom);
    } else if (record.kind === 'pack') {
      medicine.packs.push(record);
    } else if (record.kind === 'hiding') {
      medicine.hiddenOn = record.hiddenOn;
    } else if (record.kind === 'reminder') {
      medicine.remind = record.enabled;
    }
  }
  return [...medicines.values()].filter(medicine => medicine.startDate);
};

export const isFinished = ({ endDate }, today) =>
  endDate !== null && endDate < today;

/** Being taken now, or due to start. */
export const isRunning = (medicine, today) =>
  !medicine.deleted && !medicine.hiddenOn && !isFinished(medicine, today);

export const needsSchedule = medicine =>
  medicine.versions.length === 0 && !medicine.isSupply;

export const runningNamed = (medicines, name, today) =>
  medicines.filter(
    medicine =>
      isRunning(medicine, today) && foldName(medicine.name) === foldName(name),
  );

/** Refuses a change that takes the number of running medicines past the limit. */
export const checkRunningLimit = (before, after, today) => {
  const count = list => list.filter(one => isRunning(one, today)).length;
  if (count(after) > Math.max(LIMITS.runningMedicines, count(before))) {
    throw new Refusal(
      `Up to ${LIMITS.runningMedicines} medicines can run at once. Stop one that you no longer take, then try again.`,
    );
  }
};

/** Which of the list's tabs a medicine is under: active, finished or hidden. */
export const standingOf = (medicine, today) => {
  if (medicine.hiddenOn) {
    return 'hidden';
  }
  return isFinished(medicine, today) ? 'finished' : 'active';
};

/** The day of a medicine's course that is nearest to a date. */
export const nearestDay = ({ startDate, endDate }, date) =>
  laterOf(startDate, endDate !== null && endDate < date ? endDate : date);
