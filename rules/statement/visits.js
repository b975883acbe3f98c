// Sorts a statement's rows into visits (one for each record 5), groups and drugs.
import * as field from '../fields.js';
import { Refusal } from '../refusal.js';
import { hasHeader, NOT_A_STATEMENT, rowsOf } from './rows.js';

/** The text stops short, so another code may complete it. */
export class IncompleteStatement extends Refusal {
  constructor() {
    super('Part of this statement is missing.');
  }
}

const ERAS = { M: 1867, T: 1911, S: 1925, H: 1988, R: 2018 };

const dateOf = (text = '') => {
  const [, year, era, eraYear, month, day] =
    text.match(/^(?:(\d{4})|([MTSHR])(\d\d))(\d\d)(\d\d)$/) ?? [];
  const date = `${year ?? ERAS[era] + Number(eraYear)}-${month}-${day}`;
  return field.date.safeParse(date).data ?? null;
};

// Free text is not quoted, so it runs over any commas up to the author's code.
const wordsOf = cells => cells.join(',').replace(/(,\d)?,*$/, '');

const present = value => {
  if (!value) {
    throw new IncompleteStatement();
  }
  return value;
};

const latestGroup = (visit, number) =>
  visit.groups.findLast(group => group.number === Number(number));

const groupOf = (visit, number) => present(latestGroup(visit, number));

const drugOf = (visit, number) => groupOf(visit, number).drugs.at(-1);

const addDrug = (visit, [number, name = '', amount = '', unit = '']) => {
  let group = latestGroup(visit, number);
  // Group numbers may begin again for a second doctor.
  if (!group || group.usage) {
    group = {
      number: Number(number),
      drugs: [],
      supplements: [],
      cautions: [],
    };
    visit.groups.push(group);
  }
  group.drugs.push({ name, amount, unit, supplements: [], cautions: [] });
};

const addUsage = (visit, [number, ...cells]) => {
  const group = groupOf(visit, number);
  const [text = '', count = '', countUnit = '', form = ''] = cells;
  if (group.usage) {
    // A second usage is a step of a taper, which is kept as words.
    group.supplements.push(`→ ${text} ${count}${countUnit}`);
  } else {
    group.usage = { text, count, countUnit, form: Number(form) };
  }
};

const addWords =
  (ownerOf, list) =>
  (visit, [number, ...cells]) =>
    ownerOf(visit, number)[list].push(wordsOf(cells));

const READERS = new Map([
  ['11', (visit, [name = '']) => (visit.pharmacyName = name)],
  ['51', (visit, [clinic]) => visit.prescribers.push(clinic)],
  ['55', (visit, [doctor]) => visit.prescribers.push(doctor)],
  ['201', addDrug],
  ['281', addWords(drugOf, 'supplements')],
  ['291', addWords(drugOf, 'cautions')],
  ['301', addUsage],
  ['311', addWords(groupOf, 'supplements')],
  ['391', addWords(groupOf, 'cautions')],
  ['401', (visit, cells) => visit.cautions.push(wordsOf(cells))],
]);

/** Gives { patient: { name, birthDate }, visits }. */
export const readVisits = text => {
  if (!hasHeader(text)) {
    throw new Refusal(NOT_A_STATEMENT);
  }
  let patient = { name: '', birthDate: null };
  const visits = [];
  for (const [record, ...cells] of rowsOf(text)) {
    if (record === '1') {
      patient = { name: cells[0] ?? '', birthDate: dateOf(cells[2]) };
    } else if (record === '5') {
      visits.push({
        dispensedOn: dateOf(cells[0]),
        pharmacyName: '',
        prescribers: [],
        groups: [],
        cautions: [],
      });
    } else if (READERS.has(record)) {
      READERS.get(record)(present(visits.at(-1)), cells);
    }
  }
  visits.forEach(visit => visit.groups.forEach(({ usage }) => present(usage)));
  present(visits.at(-1)?.groups.length);
  return { patient, visits: visits.filter(visit => visit.groups.length > 0) };
};
