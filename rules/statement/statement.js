import crc32 from 'crc-32';
import * as field from '../fields.js';
import { LIMITS } from '../limits.js';
import { Refusal } from '../refusal.js';
import { linesOf, withoutDoubtfulPairs } from './lines.js';
import { hasPartsMissing, joinedText } from './scan.js';
import { IncompleteStatement, readVisits } from './visits.js';

const MOST_LINES = 200;

const shortText = field.text(LIMITS.name);

const checkedPart = (rule, value, what) => {
  const { error } = rule.safeParse(value);
  if (error) {
    throw new Refusal(
      `This statement has ${what} that is missing or too long.`,
    );
  }
  return value;
};

// Ids come from the content, so that two phones scanning one statement agree.
const dispensingOf = visits => {
  const [{ dispensedOn, pharmacyName }] = visits;
  const prescribers = new Set(visits.flatMap(visit => visit.prescribers));
  const content = JSON.stringify(visits);
  const id = `qr-${dispensedOn}-${Math.abs(crc32.str(content)).toString(36)}`;
  return {
    id,
    source: 'qr',
    pharmacyId: null,
    pharmacyName: checkedPart(shortText, pharmacyName, 'a pharmacy name'),
    prescriberName: checkedPart(
      shortText,
      [...prescribers].filter(Boolean).join(', '),
      "a prescriber's name",
    ),
    dispensedOn,
    lines: withoutDoubtfulPairs(visits.flatMap(linesOf)).map((line, n) => ({
      ...checkedPart(field.entry, line, "a medicine's name or text"),
      id: `${id}-${n + 1}`,
    })),
  };
};

/** A pharmacy's visits of one day are one dispensing. The oldest comes first. */
const byDispensing = visits => {
  const keyOf = visit => `${visit.dispensedOn} ${visit.pharmacyName}`;
  return [...new Set(visits.map(keyOf))]
    .sort()
    .map(key => visits.filter(visit => keyOf(visit) === key));
};

const skipsAGroup = ({ groups }) =>
  groups.some(({ number }, n) => n > 0 && number > groups[n - 1].number + 1);

/**
 * Gives { patient, dispensings }, or throws a Refusal. With `unchecked`, the
 * text was joined from parts whose order nothing confirms.
 */
export const readStatement = (text, { unchecked = false } = {}) => {
  const { patient, visits } = readVisits(text);
  const groups = visits.flatMap(visit => visit.groups);
  if (visits.some(visit => !visit.dispensedOn)) {
    throw new Refusal("This statement's dispensing date can't be read.");
  }
  if (groups.flatMap(group => group.drugs).length > MOST_LINES) {
    throw new Refusal(`A statement can list up to ${MOST_LINES} medicines.`);
  }
  if (unchecked && visits.some(skipsAGroup)) {
    throw new Refusal('A code was missed. Scan them in the order printed.');
  }
  return { patient, dispensings: byDispensing(visits).map(dispensingOf) };
};

/** The statement that a scan holds, or null while it needs another code. */
export const statementIn = scan => {
  if (hasPartsMissing(scan)) {
    return null;
  }
  const isOpenEnded = scan.total === null;
  try {
    const unchecked = isOpenEnded && scan.parts.length > 1;
    return readStatement(joinedText(scan), { unchecked });
  } catch (error) {
    if (isOpenEnded && error instanceof IncompleteStatement) {
      return null;
    }
    throw error;
  }
};
