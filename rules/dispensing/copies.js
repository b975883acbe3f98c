// Finds where a notebook already holds a line of a dispensing: it was scanned
// before, came by the other route, or was typed in by hand.
import { asDispensed, overlaps } from './courses.js';
import { isSameDose, isSameDrug, isSameStrength } from './drugs.js';

// Pharmacy names are not compared, as a statement spells them its own way.
const copiesOf = (line, dispensedOn, medicine) => {
  const wasTyped =
    !medicine.dispensedOn &&
    medicine.endDate !== null &&
    medicine.startDate >= dispensedOn &&
    overlaps(medicine, asDispensed(line));
  if (wasTyped || medicine.dispensedOn === dispensedOn) {
    return [{ medicine, id: medicine.id, dispensingId: medicine.dispensingId }];
  }
  return medicine.packs
    .filter(pack => pack.dispensingId && pack.addedOn === dispensedOn)
    .map(pack => ({
      medicine,
      pack,
      id: pack.key,
      dispensingId: pack.dispensingId,
    }));
};

const stateOf = ({ dispensingId }, dispensing, view) => {
  const record = view.dispensings.find(({ id }) => id === dispensingId);
  if (record?.withdrawn) {
    return 'withdrawn';
  }
  if (dispensingId === dispensing.id && !record) {
    return 'interrupted';
  }
  return dispensingId === dispensing.id && dispensing.source === 'pharmacy'
    ? 'imported'
    : 'duplicate';
};

const stands = copy => copy.state !== 'withdrawn';

// Two lines can be one drug, so each takes the copy that is most like it.
const LIKENESS = [
  (line, copy) => stands(copy) && copy.id === line.id,
  (line, copy) => stands(copy) && isSameDose(line, copy.medicine),
  (line, copy) => stands(copy) && isSameStrength(line, copy.medicine),
  (line, copy) => stands(copy),
  (line, copy) => isSameStrength(line, copy.medicine),
];

/**
 * A Map from line to { medicine, pack, id, state }, where `state` is duplicate,
 * imported, withdrawn, or interrupted (written by an import that did not finish).
 */
export const findCopies = (dispensing, view) => {
  const candidates = dispensing.lines.map(line =>
    view.medicines
      .filter(medicine => !medicine.deleted && isSameDrug(line, medicine))
      .flatMap(medicine => copiesOf(line, dispensing.dispensedOn, medicine))
      .map(copy => ({ ...copy, state: stateOf(copy, dispensing, view) })),
  );
  const copies = new Map();
  const claimed = new Set();
  for (const isLike of LIKENESS) {
    dispensing.lines.forEach((line, n) => {
      const copy = candidates[n].find(
        one => !claimed.has(one.id) && isLike(line, one),
      );
      if (copy && !copies.has(line)) {
        copies.set(line, copy);
        claimed.add(copy.id);
      }
    });
  }
  return copies;
};
