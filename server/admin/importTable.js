import { Refusal } from '../../rules/refusal.js';
import { countOf } from '../../rules/wording.js';
import { readRows } from './csv.js';

const FAULTS_SHOWN = 50;

const FORMULA_ERROR = /^#(N\/A|(REF|VALUE|NUM|NULL|DIV\/0)!|NAME\?)$/;

const quoted = text =>
  JSON.stringify(text.length > 40 ? `${text.slice(0, 40)}…` : text);

const rowReader = ({ required, optional, check }) => {
  const readers = Object.entries({ ...required, ...optional });
  return values => {
    const row = {};
    for (const [column, read] of readers) {
      try {
        if (FORMULA_ERROR.test(values[column])) {
          throw new Refusal(
            'A spreadsheet formula failed here. Enter the value.',
          );
        }
        if (values[column] || column in required) {
          row[column] = read(values[column]);
        }
      } catch (error) {
        error.message = `${column} ${quoted(values[column])}: ${error.message}`;
        throw error;
      }
    }
    check?.(row);
    return row;
  };
};

const loadRows = (db, table, text, onProgress) => {
  const { save } = table.store(db);
  const readRow = rowReader(table);
  const required = Object.keys(table.required);
  const optional = Object.keys(table.optional ?? {});
  const [key] = required;
  const counts = { added: 0, changed: 0, unchanged: 0, bad: 0 };
  const firstLines = new Map();
  const faults = [];

  const load = ({ line, values, fault }) => {
    if (fault) {
      throw new Refusal(fault);
    }
    const row = readRow(values);
    const outcome = save(row);
    const firstLine = firstLines.get(row[key]);
    if (!firstLine) {
      firstLines.set(row[key], line);
      counts[outcome] += 1;
    } else if (outcome !== 'unchanged') {
      throw new Refusal(
        `${key} ${row[key]} is also on line ${firstLine}, with other details.`,
      );
    }
  };

  const ignored = readRows(text, { required, optional }, row => {
    try {
      load(row);
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      if (++counts.bad <= FAULTS_SHOWN) {
        faults.push(`Line ${row.line}: ${error.message}`);
      }
    }
    onProgress?.(row.share);
  });
  return { ...counts, faults, ignored };
};

/**
 * Adds and updates a table's rows from CSV text: all of them, or none. Gives
 * { added, changed, unchanged, ignored }, the last being unknown headings.
 */
export const importTable = (db, table, text, { dryRun, onProgress } = {}) => {
  db.exec('BEGIN IMMEDIATE');
  try {
    const { bad, faults, ...summary } = loadRows(db, table, text, onProgress);
    if (bad) {
      const shown =
        bad > faults.length ? `; the first ${faults.length} are above` : '';
      throw new Refusal(
        [
          ...faults,
          `Found ${countOf(bad, 'bad row')}${shown}. Nothing was changed.`,
        ].join('\n'),
      );
    }
    if (summary.added + summary.changed + summary.unchanged === 0) {
      throw new Refusal('The file has no rows under its header.');
    }
    if (!dryRun) {
      db.exec('COMMIT');
    }
    return summary;
  } finally {
    if (db.inTransaction) {
      db.exec('ROLLBACK');
    }
  }
};
