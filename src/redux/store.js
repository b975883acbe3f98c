import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { deviceSlice } from './slices/deviceSlice';
import { dispensingsSlice } from './slices/dispensingsSlice';
import { notebookSlice } from './slices/notebookSlice';
import { prescriptionsSlice } from './slices/prescriptionsSlice';
import { remindersSlice } from './slices/remindersSlice';
import { selectOwner, sessionSlice } from './slices/sessionSlice';
import { syncSlice } from './slices/syncSlice';

const slices = combineSlices(
  deviceSlice,
  sessionSlice,
  notebookSlice,
  remindersSlice,
  syncSlice,
  prescriptionsSlice,
  dispensingsSlice,
);

// When the notebook changes hands, nothing of the last person stays in memory.
const reducer = (before, action) => {
  const state = slices(before, action);
  return before && selectOwner(before) !== selectOwner(state)
    ? slices(
        { device: state.device, session: state.session },
        { type: 'reset' },
      )
    : state;
};

export const createStore = (...middleware) =>
  configureStore({
    reducer,
    // A browser extension must not be handed the record.
    devTools: false,
    middleware: defaults =>
      // These development checks walk all loaded history on every action.
      defaults({ immutableCheck: false, serializableCheck: false }).prepend(
        middleware,
      ),
  });
