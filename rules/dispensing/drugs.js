// Tells when two names are one drug. A statement prints "見本OD錠5mg「メーカー」"
// where a pharmacist or patient types the name "見本錠" and the strength "5 mg".
import { isSamePlan } from '../medicineChanges.js';
import { nearestDay } from '../medicines.js';
import { versionOn } from '../schedule.js';
import { foldName } from '../text.js';

// After the form, a strength may be a bare number or a grade: 錠100, 配合錠LD, 配合錠2番.
const STRENGTH =
  /\d[\d.,]* ?(?:mg|mcg|μg|g|ml|%|iu|単位)(?![a-z])|(?<=(?:錠|カプセル) ?)(?:[lmh]d|[ab]p|ex|\d[\d.]*番?)/g;
const MAKER = /「.*?」|\(局\)/g;
const FORM_BY_MOUTH =
  /(?:od|口腔内崩壊)?錠|カプセル|[細顆]粒|tablets?|capsules?|[()]/g;

/** A line's or medicine's name and strength as it was dispensed, whatever it was renamed to. */
export const labelOf = ({ dispensedAs, name, strength }) =>
  dispensedAs || `${name} ${strength}`.trim();

const readDrug = item => {
  const label = labelOf(item).normalize('NFKC').toLowerCase();
  const name = [MAKER, STRENGTH, FORM_BY_MOUTH].reduce(
    (rest, part) => rest.replace(part, ''),
    label,
  );
  return {
    name: foldName(name) || label,
    shownName: foldName(item.name),
    strength: [...new Set(label.match(STRENGTH)?.map(foldName))].join(),
  };
};

// An import compares every line with every medicine.
const drugs = new WeakMap();

const drugOf = item => {
  if (!drugs.has(item)) {
    drugs.set(item, readDrug(item));
  }
  return drugs.get(item);
};

export const isSameDrug = (one, other) =>
  ['name', 'shownName'].some(key => drugOf(one)[key] === drugOf(other)[key]);

export const isSameStrength = (one, other) =>
  drugOf(one).strength === drugOf(other).strength;

export const lastPlanOf = medicine => medicine.versions.at(-1)?.plan ?? null;

const inAnyPhase = plan =>
  plan && { ...plan, repeat: { ...plan.repeat, anchor: undefined } };

/** Whether a line asks for what the medicine gives, from the line's start to the medicine's end. */
export const isSameDose = (line, medicine) => {
  if (!isSameStrength(line, medicine)) {
    return false;
  }
  if (!line.plan) {
    return (
      line.isSupply || foldName(line.usageText) === foldName(medicine.usageText)
    );
  }
  const current = versionOn(medicine, nearestDay(medicine, line.startDate));
  return [current?.plan, lastPlanOf(medicine)].every(plan =>
    isSamePlan(inAnyPhase(plan), inAnyPhase(line.plan)),
  );
};
