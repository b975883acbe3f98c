// A page is one stored value: { format, groups: { name: [row] } }. A month's
// page has a group for each date; other pages have one group. A medicine and
// its parts share a page, so a change to it is one write.
import { toParts } from '../../rules/amounts';
import { monthOf } from '../../rules/dates';
import { markRecord } from '../../rules/records';
import { totalKey } from '../../rules/stock';

export const SETTINGS = 'settings';
export const MONTH = 'month/';
export const MEDICINE = 'medicine/';
export const DISPENSINGS = 'dispensings/';

export const pageNameOf = record => {
  if (record.date) {
    return MONTH + monthOf(record.date);
  }
  if (record.kind === 'medicine' || record.medicineId) {
    return MEDICINE + (record.medicineId ?? record.id);
  }
  if (record.kind === 'dispensing') {
    return DISPENSINGS + record.dispensedOn.slice(0, 4);
  }
  return record.kind === 'product' ? record.id : SETTINGS;
};

// Marks are nearly all of a notebook, so their rows carry no field names.
const toRow = record =>
  record.kind === 'mark'
    ? [
        record.medicineId,
        record.status,
        record.amount,
        record.unit,
        record.slot,
        record.markedAt,
        record.updatedAt,
        record.deviceId,
        record.unsent ? 1 : 0,
      ]
    : record;

const fromRow = (row, date) => {
  if (!Array.isArray(row)) {
    return row;
  }
  const mark = markRecord({
    date,
    medicineId: row[0],
    status: row[1],
    amount: row[2],
    unit: row[3],
    slot: row[4],
    markedAt: row[5],
  });
  mark.updatedAt = row[6];
  mark.deviceId = row[7];
  mark.unsent = row[8] === 1;
  return mark;
};

export const emptyPage = () => ({ groups: {} });

export const isWholePage = ({ groups }) =>
  Boolean(groups) && Object.values(groups).every(Array.isArray);

/** One group's records by id. */
export const groupIn = (page, group) => {
  const records = {};
  for (const row of page.groups[group] ?? []) {
    const record = fromRow(row, group);
    records[record.id] = record;
  }
  return records;
};

export const recordsIn = page =>
  Object.entries(page.groups).flatMap(([group, rows]) =>
    rows.map(row => fromRow(row, group)),
  );

const addRow = (totals, row, sign) => {
  if (row[1] === 'taken') {
    const key = totalKey(row[0], row[3]);
    totals[key] = (totals[key] ?? 0) + sign * toParts(row[2]);
  }
};

/** Adds what a page's marks say was taken to `totals`, or with a sign of -1 takes it off. */
export const addTaken = (totals, page, sign = 1) => {
  for (const [key, parts] of Object.entries(page.taken ?? {})) {
    totals[key] = (totals[key] ?? 0) + sign * parts;
  }
};

/**
 * A copy of the page in which each of `refs` is what `change(stored, ref)`
 * returns; undefined leaves it alone. The page's taken totals move with its marks.
 */
export const changePage = (page, refs, change) => {
  const groups = {};
  const changed = [];
  const takenChange = {};
  for (const ref of refs) {
    const name = ref.date ?? 'all';
    groups[name] ??= groupIn(page, name);
    const stored = groups[name][ref.id];
    const record = change(stored, ref);
    if (record) {
      addRow(takenChange, stored ? toRow(stored) : [], -1);
      addRow(takenChange, toRow(record), 1);
      groups[name][ref.id] = record;
      changed.push(record);
    }
  }
  const after = { groups: { ...page.groups }, taken: { ...takenChange } };
  addTaken(after.taken, page);
  for (const [name, records] of Object.entries(groups)) {
    after.groups[name] = Object.values(records).map(toRow);
  }
  return { after, changed, takenChange };
};
