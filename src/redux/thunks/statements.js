import { filledFromMaster } from '../../../rules/masterTexts';
import { medicineRecord } from '../../../rules/records';
import { matchProducts } from '../../api/dispensings';
import { checkStillOpen, inTurn, saveImport, UNCHOSEN } from './importing';
import { notebookOf } from './notebook';

// Scanned lines, each { id, name }, that the product master has not been asked about.
const UNMATCHED = 'unmatchedLines';
const MOST_NAMES = 200;

/** Fills the blank effects and precautions of scanned lines. Rejects without a connection. */
export const fillScannedLines = () => async (dispatch, getState) => {
  const notebook = notebookOf(getState());
  const lines = await notebook.local.read(UNMATCHED);
  if (!lines?.length) {
    return;
  }
  const matches = await matchProducts(lines.map(line => line.name));
  const texts = new Map(lines.map((line, n) => [line.id, matches[n]]));
  checkStillOpen(notebook, getState());
  await notebook.update(
    lines.filter(({ id }) => texts.get(id)).map(({ id }) => medicineRecord(id)),
    stored => stored && filledFromMaster(stored, texts.get(stored.id)),
    UNCHOSEN,
  );
  await notebook.local.update(
    UNMATCHED,
    left => left && left.filter(({ id }) => !texts.has(id)),
  );
};

export const importStatement =
  (dispensings, answers) => async (dispatch, getState) => {
    const notebook = notebookOf(getState());
    const { writes } = await inTurn(() => {
      checkStillOpen(notebook, getState());
      return dispatch(saveImport(dispensings, answers));
    });
    const lines = writes
      .flatMap(write => write.records)
      .filter(record => record.kind === 'medicine')
      .map(({ id, name }) => ({ id, name }));
    // The statement is saved by now. Its blanks can wait for a connection.
    notebook.local
      .update(UNMATCHED, left => [...(left ?? []), ...lines].slice(-MOST_NAMES))
      .then(() => dispatch(fillScannedLines()))
      .catch(() => {});
  };
