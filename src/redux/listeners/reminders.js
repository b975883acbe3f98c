import { markedDates } from '../../../rules/reminderSlots';
import { handleInForeground } from '../../device/notifications';
import { answer } from '../../reminders/answer';
import {
  reconcile,
  reconcileAtLaunch,
  watchReminders,
} from '../../reminders/reconcile';
import {
  appForegrounded,
  clockTicked,
  selectToday,
  selectZone,
} from '../slices/deviceSlice';
import { recordsStored } from '../slices/notebookSlice';
import { remindersChecked, selectReminders } from '../slices/remindersSlice';
import { selectOwner } from '../slices/sessionSlice';
import { askPermissionOnce } from '../thunks/reminders';

const NO_BEARING = ['note', 'allergies', 'dispensing', 'pack', 'product'];

const bearOnReminders = (records, today) => {
  const [from] = markedDates(today);
  return records.some(
    ({ kind, date = from }) => date >= from && !NO_BEARING.includes(kind),
  );
};

const needsReconciling = (action, state, before) =>
  [selectOwner, selectZone, selectToday].some(
    select => select(state) !== select(before),
  ) ||
  appForegrounded.match(action) ||
  (clockTicked.match(action) && selectReminders(state).error !== null) ||
  (recordsStored.match(action) &&
    bearOnReminders(action.payload.records, selectToday(state)));

const hasAlarms = state => selectReminders(state).cover !== null;

/** Keeps the phone's alarms in step with the notebook while the app is open. */
export const startReminderListeners = (listen, { dispatch, getState }) => {
  listen({ predicate: needsReconciling, effect: reconcile });
  listen({
    predicate: (action, state, before) =>
      hasAlarms(state) && !hasAlarms(before),
    // If asking fails, the banner still offers the way to the settings.
    effect: () => dispatch(askPermissionOnce()).catch(() => {}),
  });

  const stops = [
    watchReminders(status => {
      // A run can outlast the owner that it began with.
      if (!status.owner || status.owner === selectOwner(getState())) {
        dispatch(remindersChecked(status));
      }
    }),
    handleInForeground(answer),
  ];
  reconcileAtLaunch();
  return () => stops.forEach(stop => stop());
};
