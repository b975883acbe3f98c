// What is left for the user to settle after two records have met.
import { conditionNote, freeText } from '../../../rules/fields';
import { Refusal } from '../../../rules/refusal';
import { forgetDisplaced, forgetJoined } from '../../storage/syncState';
import { notebookOf } from './notebook';
import { loadSyncStatus } from './sync';

export const discardDisplacedText = record => async (dispatch, getState) => {
  const notebook = notebookOf(getState());
  await forgetDisplaced(notebook, record);
  await dispatch(loadSyncStatus(notebook));
};

/** Adds the text below what is there now, so that neither is lost. */
export const addDisplacedText = record => async (dispatch, getState) => {
  await notebookOf(getState()).update([record], stored => {
    if (stored.text.includes(record.text)) {
      return undefined;
    }
    const text = `${stored.text}\n${record.text}`.trim();
    const rule = record.kind === 'note' ? conditionNote : freeText;
    if (!rule.safeParse(text).success) {
      throw new Refusal(
        'The two texts are too long together. Shorten the one in your record, then try again.',
      );
    }
    return { ...stored, text };
  });
  await dispatch(discardDisplacedText(record));
};

/** Stops looking for medicines that joining the guest notebook listed twice. */
export const endDoubleCheck = () => async (dispatch, getState) => {
  const notebook = notebookOf(getState());
  await forgetJoined(notebook);
  await dispatch(loadSyncStatus(notebook));
};
