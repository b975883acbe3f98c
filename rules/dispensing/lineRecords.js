// The records that carry out one line's placement.
import * as field from '../fields.js';
import { filledFromMaster } from '../masterTexts.js';
import { changePlan, changeText, stopMedicine } from '../medicineChanges.js';
import {
  courseRecord,
  medicineRecord,
  packRecord,
  versionRecord,
} from '../records.js';
import { amountTaken } from '../stock.js';
import { endOf } from './courses.js';
import { isSameStrength, labelOf } from './drugs.js';

// The patient's own notes are never given up for a pharmacist's.
const notesOf = (line, held = '') => {
  const both = held.includes(line.notes)
    ? held
    : `${held}\n${line.notes}`.trim();
  return field.freeText.safeParse(both).data ?? held;
};

const textOf = (line, dispensing, held) => ({
  ...filledFromMaster(line, held),
  id: held?.id,
  notes: notesOf(line, held?.notes),
  dispensedAs: labelOf(line),
  source: dispensing.source,
  dispensingId: dispensing.id,
  dispensedOn: dispensing.dispensedOn,
});

const planRecords = (medicine, plan, from, now) =>
  plan
    ? changePlan(medicine, plan, { from, keepLater: false, now })
    : medicine.versions.map(version =>
        versionRecord(medicine.id, { ...version, plan: null }),
      );

const replace = ({ line, medicine, course, from }, dispensing, { now }) => {
  const { name, strength, dispensedAs, source, dispensingId } = medicine;
  // A pharmacy's line stays theirs, so that they can still withdraw it.
  const kept = source === 'pharmacy' &&
    dispensing.source === 'qr' && {
      source,
      dispensingId,
      ...(isSameStrength(line, medicine) && { name, strength, dispensedAs }),
    };
  return {
    medicineId: medicine.id,
    records: [
      changeText(medicine, { ...textOf(line, dispensing, medicine), ...kept }),
      courseRecord(medicine.id, course),
      ...(from ? planRecords(medicine, course.plan, from, now) : []),
    ],
  };
};

const withoutPack = (pack, keptOn) =>
  pack && pack.medicineId !== keptOn ? [{ ...pack, deleted: true }] : [];

const addStock = ({ line, medicine, copy }, dispensing, { taken }) => {
  const unit = line.quantityUnit || line.plan?.unit;
  const pack = packRecord(medicine.id, {
    key: copy?.pack?.key ?? line.id,
    quantity: line.quantity,
    unit,
    addedOn: dispensing.dispensedOn,
    takenBefore:
      copy?.pack?.medicineId === medicine.id
        ? copy.pack.takenBefore
        : amountTaken(medicine.id, unit, taken),
    dispensingId:
      (dispensing.source === 'qr' && copy?.pack?.dispensingId) || dispensing.id,
  });
  return {
    medicineId: medicine.id,
    records: [
      ...withoutPack(copy?.pack, medicine.id),
      ...(line.quantity && unit ? [pack] : []),
    ],
  };
};

// A delete is final, so a line that is scanned again after one needs another id.
const unusedId = (wanted, medicines) => {
  const ids = new Set(medicines.map(({ id }) => id));
  let id = wanted;
  for (let again = 2; ids.has(id); again++) {
    id = `${wanted}-${again}`;
  }
  return id;
};

const addCourse = (
  { line, course, copy, question, from },
  dispensing,
  view,
) => {
  const held = copy?.pack ? undefined : copy?.medicine;
  const id = held?.id ?? unusedId(line.id, view.medicines);
  const { startDate, plan } = course;
  const medicine = { id, startDate, versions: held?.versions ?? [] };
  const stopped = from
    ? question.running.filter(one => endOf(one) >= from)
    : [];
  return {
    medicineId: id,
    records: [
      // The old course ends first, so an import that is cut short doubles nothing.
      ...stopped.map(one => stopMedicine(one, from)),
      ...withoutPack(copy?.pack),
      medicineRecord(id, textOf(line, dispensing, held)),
      courseRecord(id, course),
      ...planRecords(medicine, plan, startDate, view.now),
    ],
  };
};

const WRITERS = {
  keep: ({ medicine }) => ({ medicineId: medicine.id, records: [] }),
  replace,
  stock: addStock,
  new: addCourse,
  refill: addCourse,
  change: addCourse,
};

/** Gives { medicineId, records }. */
export const writesOf = (placement, dispensing, view) =>
  WRITERS[placement.kind](placement, dispensing, view);
