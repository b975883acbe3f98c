// The patient's prescription requests. Staff screens keep theirs in the screen.
import { createAction, createSelector, createSlice } from '@reduxjs/toolkit';
import { connectionChanged } from './deviceSlice';

/** The list grows by this many, and this many are kept for use offline. */
export const REQUESTS_A_PAGE = 20;

export const prescriptionsSlice = createSlice({
  name: 'prescriptions',
  initialState: {
    // As in storage/requests.js, once `loaded`.
    loaded: false,
    unsent: [],
    sent: [],
    // Of the `limit` latest on the server, those past the first page.
    earlier: [],
    limit: REQUESTS_A_PAGE,
    more: false,
    fetched: false,
    // Why the last try at sending and refreshing failed.
    problem: null,
    pharmacies: null,
  },
  reducers: {
    prescriptionsChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
  // "You're offline" must not stay up through a slow upload.
  extraReducers: builder =>
    builder.addCase(connectionChanged, (state, { payload: online }) => {
      state.problem = online ? null : state.problem;
    }),
  selectors: {
    selectPrescriptions: state => state,
    selectPharmacies: state => state.pharmacies,
    selectHasQueued: ({ unsent }) =>
      unsent.some(({ status }) => status === 'queued'),
  },
});

/** There is something to send, or the server has something new. */
export const requestsOutOfStep = createAction('prescriptions/outOfStep');

export const { prescriptionsChanged } = prescriptionsSlice.actions;
export const { selectPrescriptions, selectPharmacies, selectHasQueued } =
  prescriptionsSlice.selectors;

/** Unsent requests, then sent ones, each newest first. */
export const selectRequests = createSelector(
  selectPrescriptions,
  ({ unsent, sent, earlier }) => {
    // One whose reply was lost is in both lists for a moment.
    const isOnlyHere = ({ id }) => !sent.some(one => one.id === id);
    return [
      ...unsent.filter(isOnlyHere),
      ...sent,
      ...earlier.filter(isOnlyHere),
    ];
  },
);

export const selectRequest = (state, id) =>
  selectRequests(state).find(request => request.id === id);
