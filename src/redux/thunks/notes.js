import { conditionNote } from '../../../rules/fields';
import { noteRecord } from '../../../rules/records';
import { notebookOf } from './notebook';

const overflowName = date => `longNote/${date}`;

/** Text that was too long to save as the date's note, or null. */
export const readLongNote = date => (dispatch, getState) =>
  notebookOf(getState()).local.read(overflowName(date));

/** Text past the limit leaves the note as it was, but is kept on the device to be shortened. */
export const saveNote = (date, text) => async (dispatch, getState) => {
  const notebook = notebookOf(getState());
  const fits = conditionNote.safeParse(text).success;
  if (fits) {
    await notebook.save([noteRecord(date, text)]);
  }
  await notebook.local.update(overflowName(date), () => (fits ? null : text));
};
