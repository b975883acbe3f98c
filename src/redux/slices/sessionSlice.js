import { createAction, createSlice, original } from '@reduxjs/toolkit';
import { GUEST } from '../../storage/deviceState';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    restored: false,
    error: null,
    // Whose notebook is open; null on Welcome and for staff.
    owner: null,
    // The profile, while signed in.
    account: null,
    // The stored session's stage and email address, also while not signed in.
    stage: null,
    email: null,
    // Where to take the user next: { screen, params }, or a saved { navigationState }.
    landing: null,
    idVisit: { busy: false, error: null },
  },
  reducers: {
    sessionChanged: (state, { payload }) => ({
      ...original(state),
      restored: true,
      error: null,
      ...payload,
    }),
    sessionUnreadable: (state, { payload }) => {
      state.error = payload;
    },
    landingChanged: (state, { payload }) => {
      state.landing = payload;
    },
    idVisitChanged: (state, { payload }) => {
      state.idVisit = { busy: false, error: null, ...payload };
    },
  },
  selectors: {
    selectSession: state => state,
    selectOwner: state => state.owner,
    selectAccount: state => state.account,
    selectIdVisit: state => state.idVisit,
    /** An account's notebook is open, but it has to sign in again. */
    selectLapsed: ({ owner, account }) =>
      !account && owner !== null && owner !== GUEST,
  },
});

/** Signed in, but the guest notebook has neither joined nor been kept apart. */
export const isJoinOpen = ({ stage }) =>
  stage === 'asking' || stage === 'joining';

/** Carries { owner }. Features that keep files for a notebook remove them on this. */
export const notebookWiped = createAction('session/notebookWiped');

export const {
  sessionChanged,
  sessionUnreadable,
  landingChanged,
  idVisitChanged,
} = sessionSlice.actions;
export const {
  selectSession,
  selectOwner,
  selectAccount,
  selectIdVisit,
  selectLapsed,
} = sessionSlice.selectors;
