// Carries out the rules of rules/dispensing/ on a notebook.
import { Mutex } from 'async-mutex';
import { addDays, laterOf } from '../../../rules/dates';
import { planImport } from '../../../rules/dispensing/importing';
import { LIMITS } from '../../../rules/limits';
import { checkRunningLimit } from '../../../rules/medicines';
import { dispensingRecord } from '../../../rules/records';
import { Refusal } from '../../../rules/refusal';
import { RECENT_DAYS } from '../../storage/shelf';
import { selectToday } from '../slices/deviceSlice';
import {
  selectMedicines,
  selectNotebookLoaded,
  selectRecords,
  selectTaken,
} from '../slices/notebookSlice';
import { selectOwner } from '../slices/sessionSlice';
import { loadAllMedicines, notebookOf } from './notebook';

const imports = new Mutex();

/** Each import is planned from the notebook as the one before left it. */
export const inTurn = work => imports.runExclusive(work);

export const checkStillOpen = (notebook, state) => {
  if (selectOwner(state) !== notebook.owner || !selectNotebookLoaded(state)) {
    throw new Refusal('Your record is not open. Please try again.');
  }
};

/** The notebook's dispensing records of the years that some dispensings fall in. */
export const readKnown = async (notebook, dispensings) => {
  const years = new Set(dispensings.map(one => one.dispensedOn.slice(0, 4)));
  const pages = [...years].map(year => notebook.readDispensings(year));
  return (await Promise.all(pages)).flat();
};

/** What the rules need to know of the open notebook to place some dispensings. */
export const readImportView = dispensings => async (dispatch, getState) => {
  const notebook = notebookOf(getState());
  const today = selectToday(getState());
  const recently = addDays(today, -RECENT_DAYS);
  const [firstDate] = dispensings
    .flatMap(one => [one.dispensedOn, ...one.lines.map(line => line.startDate)])
    .concat(today)
    .sort();
  if (firstDate < recently) {
    await dispatch(loadAllMedicines());
  }
  const known = await readKnown(notebook, dispensings);
  const days = await notebook.readDays(
    laterOf(firstDate, recently),
    addDays(today, LIMITS.daysAhead),
  );
  checkStillOpen(notebook, getState());
  const records = selectRecords(getState());
  const taken = selectTaken(getState());
  return { records, dispensings: known, days, taken, today, now: Date.now() };
};

/**
 * The stamp of a write that nobody chose. It outranks only what this device
 * has seen, so importing on a second phone undoes nothing done on the first.
 */
export const UNCHOSEN = 0;

/** Call it `inTurn`. Refuses, with nothing saved, while a question is unanswered. */
export const saveImport =
  (dispensings, answers = {}) =>
  async (dispatch, getState) => {
    const notebook = notebookOf(getState());
    const view = await dispatch(readImportView(dispensings));
    const plan = planImport(dispensings, view, answers);
    if (
      plan.unanswered.length > 0 ||
      (plan.duplicates.length > 0 && answers.replace === undefined)
    ) {
      throw new Refusal('Your record has changed. Please check this again.');
    }
    checkRunningLimit(selectMedicines(getState()), plan.medicines, view.today);
    for (const { records, isChosen } of plan.writes) {
      checkStillOpen(notebook, getState());
      await notebook.save(records, isChosen ? Date.now() : UNCHOSEN);
    }
    return plan;
  };

export const readDispensingOf =
  ({ dispensingId, dispensedOn }) =>
  (dispatch, getState) =>
    notebookOf(getState()).find(
      dispensingRecord(dispensingId, { dispensedOn }),
    );
