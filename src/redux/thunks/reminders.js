import {
  DEFAULT_PREFERENCES,
  preferencesRecord,
  slotRecord,
} from '../../../rules/records';
import { Refusal } from '../../../rules/refusal';
import { removedSlot } from '../../../rules/reminderSlots';
import { changedSlot } from '../../../rules/slots';
import { askPermission, openSettings } from '../../device/notifications';
import { reconcile, reconcileWith } from '../../reminders/reconcile';
import { deviceState } from '../../storage/deviceState';
import { selectToday } from '../slices/deviceSlice';
import { selectMedicines, selectSlots } from '../slices/notebookSlice';
import { notebookOf, saveRecords } from './notebook';

/** Long enough to lock the phone first. */
export const TEST_AFTER_SECONDS = 5;

const ASKED = 'askedToRemind';

export const changeSlot = slot => async (dispatch, getState) =>
  dispatch(saveRecords([changedSlot(selectSlots(getState()), slot)]));

export const switchSlot = (slot, enabled) =>
  saveRecords([slotRecord({ ...slot, enabled })]);

export const removeSlot = slot => async (dispatch, getState) => {
  const state = getState();
  const record = removedSlot(slot, selectMedicines(state), selectToday(state));
  return dispatch(saveRecords([record]));
};

/** Starts from the stored record, so that two quick changes both hold. */
export const changePreferences = changes => (dispatch, getState) =>
  notebookOf(getState()).update(
    [preferencesRecord(DEFAULT_PREFERENCES)],
    (stored, usual) => ({ ...(stored ?? usual), ...changes }),
  );

export const checkReminders = () => reconcile;

// Android does not tell "never asked" from "refused", so the device keeps count.
export const askPermissionOnce = () => async () => {
  if (!(await deviceState.read(ASKED))) {
    await deviceState.update(ASKED, () => true);
    await askPermission();
    await reconcile();
  }
};

export const clearObstacle = name => async () => {
  await openSettings(name);
  await reconcile();
};

const changeLog = amend => async () => {
  const { error } = await reconcileWith(amend);
  if (error) {
    throw new Refusal(error);
  }
};

/** It is set like any other alarm, so that it tests what they go through. */
export const sendTestReminder = () =>
  changeLog((log, { now }) => ({
    ...log,
    testAt: now + TEST_AFTER_SECONDS * 1000,
  }));

export const dismissTravelNotice = () =>
  changeLog(log => ({ ...log, movedAt: null }));
