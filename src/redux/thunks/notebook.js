import { addDays } from '../../../rules/dates';
import { checkRunningLimit, medicinesFrom } from '../../../rules/medicines';
import { openNotebook } from '../../storage/notebook';
import { RECENT_DAYS } from '../../storage/shelf';
import { explain } from '../../utils/explain';
import { selectToday } from '../slices/deviceSlice';
import {
  allMedicinesLoaded,
  daysLoaded,
  notebookLoaded,
  notebookUnreadable,
  selectHasAllMedicines,
  selectMedicines,
  selectRecords,
} from '../slices/notebookSlice';
import { selectOwner } from '../slices/sessionSlice';

/** Today's date strip shows this many days on each side. */
export const STRIP_REACH = 3;

export const notebookOf = state => openNotebook(selectOwner(state));

// What was read for one owner must never reach the next one's screen.
const show = (read, toAction) => async (dispatch, getState) => {
  const notebook = notebookOf(getState());
  const result = await read(notebook);
  if (selectOwner(getState()) === notebook.owner) {
    dispatch(toAction(result));
  }
};

export const loadAllMedicines = () => async (dispatch, getState) => {
  if (!selectHasAllMedicines(getState())) {
    await dispatch(
      show(notebook => notebook.readAllMedicines(), allMedicinesLoaded),
    );
  }
};

/** Loads a range of days, with the medicines that were running then. */
export const loadDays = (from, to) => async (dispatch, getState) => {
  if (from < addDays(selectToday(getState()), -RECENT_DAYS)) {
    await dispatch(loadAllMedicines());
  }
  await dispatch(show(notebook => notebook.readDays(from, to), daysLoaded));
};

/** Loads what Today shows first. Other days are read again when next wanted. */
export const loadNotebook = () => async (dispatch, getState) => {
  const today = selectToday(getState());
  const strip = [addDays(today, -STRIP_REACH), addDays(today, STRIP_REACH)];
  try {
    await dispatch(show(notebook => notebook.load(...strip), notebookLoaded));
  } catch (error) {
    dispatch(notebookUnreadable(explain(error)));
  }
};

/** Saves records made by the builders in rules/, within the limit on running medicines. */
export const saveRecords = (records, at) => async (dispatch, getState) => {
  const state = getState();
  checkRunningLimit(
    selectMedicines(state),
    medicinesFrom([...selectRecords(state), ...records]),
    selectToday(state),
  );
  return notebookOf(state).save(records, at);
};

export const readLocal = name => (dispatch, getState) =>
  notebookOf(getState()).local.read(name);

export const writeLocal = (name, value) => (dispatch, getState) =>
  notebookOf(getState()).local.update(name, () => value);
