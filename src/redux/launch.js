import { createListenerMiddleware } from '@reduxjs/toolkit';
import { startAccountListeners } from './listeners/account';
import { startDeviceListeners } from './listeners/device';
import { startDispensingListeners } from './listeners/dispensings';
import { startNotebookListeners } from './listeners/notebook';
import { startPrescriptionListeners } from './listeners/prescriptions';
import { startProductListeners } from './listeners/products';
import { startReminderListeners } from './listeners/reminders';
import { appLaunched } from './slices/deviceSlice';
import { createStore } from './store';
import { restoreSession } from './thunks/session';

// Each takes (startListening, store), and may return a way to stop.
const STARTERS = [
  startDeviceListeners,
  startNotebookListeners,
  startAccountListeners,
  startReminderListeners,
  startProductListeners,
  startPrescriptionListeners,
  startDispensingListeners,
];

/** The app's store, and `launch`, which sets it going and returns a way to stop it. */
export const prepareStore = () => {
  const listeners = createListenerMiddleware();
  const store = createStore(listeners.middleware);
  const launch = () => {
    const stops = STARTERS.map(start => start(listeners.startListening, store));
    store.dispatch(appLaunched());
    store.dispatch(restoreSession());
    return () => {
      listeners.clearListeners();
      stops.forEach(stop => stop?.());
    };
  };
  return { store, launch };
};
