import { createSlice } from '@reduxjs/toolkit';

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState: {
    checked: false,
    error: null,
    // The names of the settings that keep reminders from ringing on time.
    obstacles: [],
    // { next, until, isWhole }, or null when nothing is to ring.
    cover: null,
    // When a change of time zone was noticed, until the user has read about it.
    movedAt: null,
  },
  reducers: {
    remindersChecked: (state, { payload }) => ({
      ...state,
      ...payload,
      checked: true,
    }),
  },
  selectors: { selectReminders: state => state },
});

export const { remindersChecked } = remindersSlice.actions;
export const { selectReminders } = remindersSlice.selectors;
