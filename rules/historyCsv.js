import Papa from 'papaparse';
import { localDate, localTime } from './dates.js';
import { bySlotOrder, slotLabel } from './wording.js';

// The byte order mark tells Excel that the file is UTF-8.
export const CSV_HEAD =
  '\uFEFFDate,Time of day,Medicine,Strength,Amount,Unit,Status,Marked at,Condition note\r\n';

// Papa's own pattern misses cells of several lines, and full-width signs.
const FORMULA = /^[=+\-@\t\r＝＋－＠]/;

/** CSV lines for days from `historyBetween`: one for each dose, and one for each note. */
export const historyLines = (history, { medicineById, slots, zone }) => {
  const inOrder = bySlotOrder(slots);
  const rows = history.flatMap(({ date, doses, note }) => [
    ...doses
      .sort((a, b) => inOrder(a.slot, b.slot))
      .map(({ medicineId, slot, amount, unit, status, markedAt }) => [
        date,
        slotLabel(slot, slots),
        medicineById.get(medicineId).name,
        medicineById.get(medicineId).strength,
        amount,
        unit,
        status,
        markedAt && `${localDate(markedAt, zone)} ${localTime(markedAt, zone)}`,
        '',
      ]),
    ...(note ? [[date, '', '', '', '', '', '', '', note]] : []),
  ]);
  return rows.length
    ? `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`
    : '';
};
