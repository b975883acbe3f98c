import { isAnyOf } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import {
  clockTicked,
  connectionChanged,
  selectOnline,
} from '../slices/deviceSlice';
import { notebookLoaded } from '../slices/notebookSlice';
import { finishLookups } from '../thunks/products';

/** Retries lookups at launch, on reconnecting, and each minute in case the server was at fault. */
export const startProductListeners = listen => {
  const oneAtATime = new Mutex();
  listen({
    matcher: isAnyOf(notebookLoaded, connectionChanged, clockTicked),
    effect: async (action, { dispatch, getState }) => {
      if (selectOnline(getState())) {
        await oneAtATime
          .runExclusive(() => dispatch(finishLookups()))
          // What could not be written is still waiting at the next try.
          .catch(() => {});
      }
    },
  });
};
