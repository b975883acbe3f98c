import { createSlice } from '@reduxjs/toolkit';

export const dispensingsSlice = createSlice({
  name: 'dispensings',
  initialState: {
    // Published dispensings that cannot be imported until the patient answers.
    waiting: [],
    // Withdrawals that the patient has not yet acknowledged.
    withdrawals: [],
  },
  reducers: {
    inboxLoaded: (state, { payload: { waiting, withdrawals } }) => ({
      waiting: waiting.filter(dispensing => !dispensing.withdrawnAt),
      withdrawals,
    }),
  },
  selectors: {
    selectWaiting: state => state.waiting,
    selectWithdrawals: state => state.withdrawals,
  },
});

export const { inboxLoaded } = dispensingsSlice.actions;
export const { selectWaiting, selectWithdrawals } = dispensingsSlice.selectors;
