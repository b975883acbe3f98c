import { createSelector, createSlice } from '@reduxjs/toolkit';
import { doubledNames } from '../../../rules/sync';
import { selectToday } from './deviceSlice';
import { selectMedicines } from './notebookSlice';

export const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    busy: false,
    // From 0 to 1, during a sync that takes several requests.
    share: null,
    error: null,
    syncedAt: null,
    // True while the cloud holds records that this device has not fetched.
    partial: false,
    // Unsent changes, counted up to one more than a batch.
    waiting: 0,
    // Note and allergy records whose text lost to another device's.
    displaced: [],
    // Ids of the medicines that came with the guest notebook.
    joined: [],
  },
  reducers: {
    syncChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
  selectors: { selectSync: state => state },
});

export const { syncChanged } = syncSlice.actions;
export const { selectSync } = syncSlice.selectors;

export const selectDoubledNames = createSelector(
  [selectMedicines, state => selectSync(state).joined, selectToday],
  doubledNames,
);
