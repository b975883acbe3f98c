// A view of the open notebook. It changes only after storage has.
import { createSelector, createSlice, original } from '@reduxjs/toolkit';
import { byDay } from '../../../rules/history';
import { medicinesFrom } from '../../../rules/medicines';
import {
  ALLERGIES_ID,
  DEFAULT_PREFERENCES,
  PREFERENCES_ID,
} from '../../../rules/records';
import { slotsFrom } from '../../../rules/slots';

// Immer walks whatever is not frozen, which would cost more than the read did.
const { freeze } = Object;

const withRecords = (byId, records) => {
  const merged = { ...byId };
  records.forEach(record => (merged[record.id] = record));
  return records.length ? freeze(merged) : byId;
};

const withDays = (days, records) => {
  const merged = { ...days };
  // A day that was never loaded stays so: one record is not the whole day.
  const shown = records.filter(({ date }) => days[date]);
  for (const [date, day] of Object.entries(byDay(shown))) {
    merged[date] = { ...days[date], ...day };
  }
  return shown.length ? freeze(merged) : days;
};

export const notebookSlice = createSlice({
  name: 'notebook',
  initialState: {
    loaded: false,
    error: null,
    // Everything but marks and notes, by id.
    records: {},
    hasAllMedicines: false,
    // Marks and notes by date, then id. A date that is missing is not loaded.
    days: {},
    taken: {},
  },
  reducers: {
    notebookLoaded: (state, { payload: { records, taken, days } }) => {
      state.loaded = true;
      state.error = null;
      state.records = withRecords(original(state).records, records);
      state.taken = freeze(taken);
      state.days = freeze(days);
    },
    notebookUnreadable: (state, { payload }) => {
      state.error = payload;
    },
    allMedicinesLoaded: (state, { payload }) => {
      state.hasAllMedicines = true;
      state.records = withRecords(original(state).records, payload);
    },
    daysLoaded: (state, { payload }) => {
      state.days = freeze({ ...original(state).days, ...payload });
    },
    recordsStored: (state, { payload: { records, takenChange } }) => {
      const before = original(state);
      const undated = records.filter(({ date }) => !date);
      state.records = withRecords(before.records, undated);
      state.days = withDays(before.days, records);
      for (const [key, parts] of Object.entries(takenChange)) {
        state.taken[key] = (before.taken[key] ?? 0) + parts;
      }
    },
  },
  selectors: {
    selectNotebookLoaded: state => state.loaded,
    selectNotebookError: state => state.error,
    selectHasAllMedicines: state => state.hasAllMedicines,
    selectDays: state => state.days,
    selectTaken: state => state.taken,
    selectAllergies: state => state.records[ALLERGIES_ID]?.text ?? '',
    selectPreferences: state =>
      state.records[PREFERENCES_ID] ?? DEFAULT_PREFERENCES,
  },
});

export const {
  notebookLoaded,
  notebookUnreadable,
  allMedicinesLoaded,
  daysLoaded,
  recordsStored,
} = notebookSlice.actions;

export const {
  selectNotebookLoaded,
  selectNotebookError,
  selectHasAllMedicines,
  selectDays,
  selectTaken,
  selectAllergies,
  selectPreferences,
} = notebookSlice.selectors;

export const selectRecords = createSelector(
  state => state.notebook.records,
  Object.values,
);

/** Recent medicines, or all once they are loaded; deleted and hidden ones too. */
export const selectMedicines = createSelector(selectRecords, medicinesFrom);

export const selectMedicine = (state, id) =>
  selectMedicines(state).find(medicine => medicine.id === id);

export const selectSlots = createSelector(selectRecords, records =>
  slotsFrom(records.filter(({ kind }) => kind === 'slot')),
);
