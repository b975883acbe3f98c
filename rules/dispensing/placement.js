// Decides what becomes of each line of a dispensing.
import { addDays, laterOf } from '../dates.js';
import { findCopies } from './copies.js';
import { asDispensed, endedBefore, endOf, movedTo } from './courses.js';
import { isSameDose, isSameDrug, isSameStrength, lastPlanOf } from './drugs.js';
import { placeRegimen } from './regimen.js';
import { daysInUse, fitsFrom } from './taken.js';

const replaced = (line, medicine, others, view) => {
  const isSame = isSameDose(line, medicine);
  // Wording that cannot be read is no reason to drop a pharmacist's or the patient's schedule.
  const keepsPlan = isSame || (!line.plan && medicine.source !== 'qr');
  const moved = movedTo(
    asDispensed(line),
    laterOf(line.startDate, medicine.startDate),
    isSame ? lastPlanOf(medicine)?.repeat : undefined,
  );
  const keepsDates =
    medicine.stoppedOn ||
    endOf(medicine) < medicine.startDate ||
    line.days === null ||
    (keepsPlan && !line.plan);
  const next = daysInUse(others, view.days).filter(
    one => one.startDate > endOf(medicine),
  );
  const { startDate, endDate, stoppedOn } = keepsDates
    ? medicine
    : endedBefore(moved, next);
  const plan = keepsPlan ? lastPlanOf(medicine) : moved.plan;
  const course = { startDate, endDate, stoppedOn, plan };
  const from = addDays(
    view.today,
    fitsFrom(view.today, plan, medicine, view.days) ? 0 : 1,
  );
  return {
    kind: 'replace',
    medicine,
    course,
    from: keepsPlan ? null : from,
  };
};

// Needles of two sizes are two things, where tablets of two strengths are a change of dose.
const belongs = (line, other) =>
  isSameDrug(line, other) && (!line.isSupply || isSameStrength(line, other));

const byDrug = lines => {
  const regimens = [];
  for (const line of lines) {
    const regimen = regimens.find(([first]) => belongs(line, first));
    if (regimen) {
      regimen.push(line);
    } else {
      regimens.push([line]);
    }
  }
  return regimens;
};

/**
 * A placement for each line, in order, each with its `line` and any `copy`.
 * Besides the kinds of regimen.js, a line that has a copy can keep or replace it.
 */
export const placeLines = (dispensing, view, answers) => {
  const copies = findCopies(dispensing, view);
  for (const [line, { state, medicine }] of copies) {
    if (
      state === 'withdrawn' &&
      !fitsFrom(line.startDate, line.plan, medicine, view.days)
    ) {
      copies.delete(line);
    }
  }
  const held = [...copies.values()]
    .filter(copy => !copy.pack)
    .map(copy => copy.medicine);
  const othersLike = line =>
    view.medicines.filter(one => !held.includes(one) && belongs(line, one));

  const placements = new Map();
  for (const [line, { state, medicine, pack }] of copies) {
    if (state === 'imported' || (state === 'duplicate' && !answers.replace)) {
      placements.set(line, { kind: 'keep', medicine });
    } else if (state === 'duplicate' && !pack) {
      placements.set(line, replaced(line, medicine, othersLike(line), view));
    }
  }
  for (const lines of byDrug(
    dispensing.lines.filter(line => !placements.has(line)),
  )) {
    const key = lines[0].id;
    const { dispensedOn } = dispensing;
    const context = { ...view, dispensedOn, key, from: answers.from?.[key] };
    placeRegimen(lines, othersLike(lines[0]), context).forEach((placement, n) =>
      placements.set(lines[n], placement),
    );
  }
  return dispensing.lines.map(line => ({
    line,
    copy: copies.get(line),
    ...placements.get(line),
  }));
};
