// A page is one stored value, with a line of rows for each group that its head
// names. A month's page has a group for each date, so a mark costs one day's
// parsing; other pages have one group. A medicine and its parts share a page,
// so a change to it is one write.
import { toParts } from '../../rules/amounts';
import { monthOf } from '../../rules/dates';
import { markId } from '../../rules/records';
import { totalKey } from '../../rules/stock';
import { parseLine } from './values';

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
  const mark = {
    kind: 'mark',
    id: '',
    deleted: false,
    medicineId: row[0],
    date,
    slot: row[4],
    status: row[1],
    markedAt: row[5],
    amount: row[2],
    unit: row[3],
    updatedAt: row[6],
    deviceId: row[7],
    unsent: row[8] === 1,
  };
  mark.id = markId(mark);
  return mark;
};

export const emptyPage = () => ({ head: { groups: [], taken: {} }, lines: [] });

export const isWholePage = ({ groups, taken }, lines) =>
  Boolean(taken) &&
  groups?.length === lines.length &&
  lines.every(line => line.endsWith(']'));

const rowsOf = ({ head, lines }, group) =>
  parseLine(lines[head.groups.indexOf(group)] ?? '[]');

/** One group's records by id. */
export const groupIn = (page, group) => {
  const records = {};
  for (const row of rowsOf(page, group)) {
    const record = fromRow(row, group);
    records[record.id] = record;
  }
  return records;
};

export const recordsIn = page => {
  const records = [];
  for (const group of page.head.groups) {
    rowsOf(page, group).forEach(row => records.push(fromRow(row, group)));
  }
  return records;
};

const addRow = (totals, row, sign) => {
  if (row[1] === 'taken') {
    const key = totalKey(row[0], row[3]);
    totals[key] = (totals[key] ?? 0) + sign * toParts(row[2]);
  }
};

/** Adds taken totals to `totals`, or with a sign of -1 takes them off. */
export const addTaken = (totals, taken, sign = 1) => {
  for (const key in taken) {
    totals[key] = (totals[key] ?? 0) + sign * taken[key];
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
  const head = {
    groups: [...new Set([...page.head.groups, ...Object.keys(groups)])],
    taken: { ...page.head.taken },
  };
  addTaken(head.taken, takenChange);
  const lines = head.groups.map((name, n) =>
    groups[name]
      ? JSON.stringify(Object.values(groups[name]).map(toRow))
      : page.lines[n],
  );
  return { after: { head, lines }, changed, takenChange };
};
