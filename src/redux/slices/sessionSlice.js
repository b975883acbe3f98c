import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  // `owner` is whose notebook is open; it is null on Welcome and for staff.
  initialState: { restored: false, error: null, owner: null, account: null },
  reducers: {
    sessionChanged: (state, { payload }) => ({
      ...state,
      restored: true,
      error: null,
      ...payload,
    }),
    sessionUnreadable: (state, { payload }) => {
      state.error = payload;
    },
  },
  selectors: {
    selectSession: state => state,
    selectOwner: state => state.owner,
    selectAccount: state => state.account,
  },
});

export const { sessionChanged, sessionUnreadable } = sessionSlice.actions;
export const { selectSession, selectOwner, selectAccount } =
  sessionSlice.selectors;
