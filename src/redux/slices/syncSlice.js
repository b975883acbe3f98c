import { createSlice } from '@reduxjs/toolkit';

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
    displaced: [],
    joined: [],
  },
  reducers: {
    syncChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
  selectors: { selectSync: state => state },
});

export const { syncChanged } = syncSlice.actions;
export const { selectSync } = syncSlice.selectors;
