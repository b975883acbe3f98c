// What a pharmacist is shown of a notebook. Fields are picked by name, so that
// one added to a record later is not shared by accident.
import { addDays, laterOf } from './dates.js';
import { byDay, historyBetween } from './history.js';
import { versionsAfter } from './medicineChanges.js';
import { medicinesFrom, standingOf } from './medicines.js';
import { countByStatus, versionOn } from './schedule.js';
import { slotsFrom } from './slots.js';
import {
  bySlotOrder,
  describeDosage,
  describePlan,
  slotLabel,
} from './wording.js';

export const SHARED_DAYS = 30;

export const firstSharedDay = today => addDays(today, 1 - SHARED_DAYS);

const STANDINGS = ['active', 'hidden', 'finished'];

const byStandingAndName = (a, b) =>
  STANDINGS.indexOf(a.standing) - STANDINGS.indexOf(b.standing) ||
  a.name.localeCompare(b.name);

// A dose that changed lately, or is about to, as in a taper. Empty if it is steady.
const scheduleChanges = (medicine, slots, firstDay) => {
  const { startDate, endDate } = medicine;
  const since = laterOf(firstDay, startDate);
  const versions = [
    versionOn(medicine, since),
    ...versionsAfter(medicine, since).filter(
      ({ from }) => endDate === null || from <= endDate,
    ),
  ].filter(Boolean);
  return versions.length > 1
    ? versions.map(({ from, plan }) => ({
        from: laterOf(from ?? startDate, startDate),
        dosage: describePlan(plan, slots),
      }))
    : [];
};

/** `records` must hold the shared days, the medicines that touch them, the slots and the allergies. */
export const sharedRecordFrom = (records, today) => {
  const ofKind = wanted => records.filter(({ kind }) => kind === wanted);
  const firstDay = firstSharedDay(today);
  const slots = slotsFrom(ofKind('slot'));
  const inOrder = bySlotOrder(slots);
  const medicines = medicinesFrom(records);
  const medicineById = new Map(medicines.map(one => [one.id, one]));
  const history = historyBetween(firstDay, today, {
    medicines,
    days: byDay(records),
    today,
  });
  const allDoses = history.flatMap(day => day.doses);

  const sharedMedicine = medicine => ({
    id: medicine.id,
    name: medicine.name,
    strength: medicine.strength,
    source: medicine.source,
    standing: standingOf(medicine, today),
    dosage: describeDosage(medicine, slots, today),
    changes: scheduleChanges(medicine, slots, firstDay),
    startDate: medicine.startDate,
    endDate: medicine.endDate,
    stoppedOn: medicine.stoppedOn,
    usageText: medicine.usageText,
    ingredients: medicine.ingredients ?? [],
    counts: countByStatus(
      allDoses.filter(dose => dose.medicineId === medicine.id),
    ),
  });

  const sharedDose = ({ id, medicineId, slot, ...dose }) => ({
    id,
    name: medicineById.get(medicineId).name,
    strength: medicineById.get(medicineId).strength,
    slot: slotLabel(slot, slots),
    amount: dose.amount,
    unit: dose.unit,
    status: dose.status,
    markedAt: dose.markedAt,
  });

  return {
    today,
    allergies: ofKind('allergies')[0]?.text.trim() || null,
    medicines: medicines
      .filter(medicine => !medicine.deleted)
      .map(sharedMedicine)
      .sort(byStandingAndName),
    days: history
      .filter(({ doses, note }) => doses.length > 0 || note)
      .map(({ date, doses, note }) => ({
        date,
        note,
        doses: doses.sort((a, b) => inOrder(a.slot, b.slot)).map(sharedDose),
      }))
      .reverse(),
  };
};
