import { addDays, laterOf } from '../dates.js';
import { stopMedicine } from '../medicineChanges.js';
import { medicinesFrom } from '../medicines.js';
import { courseRecord, dispensingRecord } from '../records.js';
import { endOf, movedTo } from './courses.js';
import { isSameDose, isSameDrug, lastPlanOf } from './drugs.js';
import { firstFreeDay } from './taken.js';

const asLine = medicine => ({ ...medicine, plan: lastPlanOf(medicine) });

/** The refill that was put off until this course's end, if it has not begun. */
const refillAfter = (medicine, { medicines, today }) =>
  medicine.endDate &&
  medicines.find(
    next =>
      next.dispensingId &&
      next.dispensingId !== medicine.dispensingId &&
      !next.deleted &&
      !next.stoppedOn &&
      next.startDate > laterOf(today, medicine.endDate) &&
      next.startDate <= endOf(next) &&
      isSameDrug(next, medicine) &&
      isSameDose(asLine(next), medicine) &&
      movedTo(asLine(next), addDays(medicine.endDate, 1)).startDate ===
        next.startDate,
  );

// Left where they are, refills would wait out a course that is no longer taken.
const refillsBroughtForward = (medicine, from, view) => {
  const refill = refillAfter(medicine, view);
  if (!refill) {
    return [];
  }
  const course = movedTo(asLine(refill), from);
  return [
    courseRecord(refill.id, course),
    ...(course.endDate
      ? refillsBroughtForward(refill, addDays(course.endDate, 1), view)
      : []),
  ];
};

const ending = (medicine, view) => {
  const from = laterOf(view.today, medicine.startDate);
  return [
    stopMedicine(medicine, view.today),
    ...refillsBroughtForward(
      medicine,
      firstFreeDay(from, [medicine], view.days),
      view,
    ),
  ];
};

/**
 * What withdrawing a published dispensing does, or null if the notebook never
 * had it. Gives the `records` to save in order, which are none if it is done
 * already, and the names of medicines that were `displaced` by it and stay stopped.
 */
export const planWithdrawal = (dispensing, notebook) => {
  const view = { ...notebook, medicines: medicinesFrom(notebook.records) };
  const isIts = ({ dispensingId }) => dispensingId === dispensing.id;
  const own = view.medicines.filter(isIts);
  const packs = view.medicines.flatMap(one => one.packs).filter(isIts);
  const record = view.dispensings.find(({ id }) => id === dispensing.id);
  if (!record && own.length + packs.length === 0) {
    return null;
  }
  const gaveWay = medicine =>
    !isIts(medicine) &&
    own.some(
      one => one.startDate === medicine.stoppedOn && isSameDrug(one, medicine),
    );
  const records = [
    ...own
      .filter(one => endOf(one) >= view.today)
      .flatMap(one => ending(one, view)),
    ...packs.map(pack => ({ ...pack, deleted: true })),
    dispensingRecord(dispensing.id, {
      ...(record ?? { ...dispensing, importedAt: view.now, lines: [] }),
      withdrawn: true,
    }),
  ];
  return {
    records: record?.withdrawn ? [] : records,
    displaced: view.medicines.filter(gaveWay).map(({ name }) => name),
  };
};
