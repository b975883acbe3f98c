import { createAction, createSlice } from '@reduxjs/toolkit';
import { localDate } from '../../../rules/dates';
import { currentZone } from '../../device/clock';

const readClock = () => {
  const now = Date.now();
  const zone = currentZone();
  return { now, zone, today: localDate(now, zone) };
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState: () => ({ ...readClock(), online: true }),
  reducers: {
    clockTicked: {
      prepare: () => ({ payload: readClock() }),
      reducer: (state, { payload }) => ({ ...state, ...payload }),
    },
    connectionChanged: (state, { payload }) => {
      state.online = payload;
    },
  },
  selectors: {
    selectNow: state => state.now,
    selectZone: state => state.zone,
    selectToday: state => state.today,
    selectOnline: state => state.online,
  },
});

export const appLaunched = createAction('device/appLaunched');
export const appForegrounded = createAction('device/appForegrounded');
export const appBackgrounded = createAction('device/appBackgrounded');

export const { clockTicked, connectionChanged } = deviceSlice.actions;
export const { selectNow, selectZone, selectToday, selectOnline } =
  deviceSlice.selectors;
