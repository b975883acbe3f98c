// A patient's dealings with the record, through the real store and storage.
import { slotsOn } from '../../rules/dayPlan';
import { defaultChangeDate, editMedicine } from '../../rules/medicineChanges';
import { entryOf, formValues } from '../../rules/medicineForm';
import { remainingStock } from '../../rules/stock';
import { selectToday, selectZone } from '../../src/redux/slices/deviceSlice';
import {
  selectDays,
  selectMedicine,
  selectMedicines,
  selectSlots,
  selectTaken,
} from '../../src/redux/slices/notebookSlice';
import { cycleDose } from '../../src/redux/thunks/doses';
import { addMedicine } from '../../src/redux/thunks/medicines';
import {
  loadDays,
  notebookOf,
  saveRecords,
} from '../../src/redux/thunks/notebook';
import { entryFrom, openApp, setClock } from './phone';

/** Opens the app afresh at a Tokyo time. */
export const openAt = async dateAndTime => {
  setClock(dateAndTime);
  const { dispatch, getState } = await openApp();
  const today = selectToday(getState());
  const medicine = id => selectMedicine(getState(), id);

  const doses = async (date = today) => {
    await dispatch(loadDays(date, date));
    const state = getState();
    return slotsOn(date, {
      medicines: selectMedicines(state),
      slots: selectSlots(state),
      days: selectDays(state),
      now: Date.now(),
      zone: selectZone(state),
    }).flatMap(group => group.doses);
  };

  return {
    dispatch,
    getState,
    medicine,
    doses,
    save: (...records) => dispatch(saveRecords(records)),
    add: typed =>
      dispatch(addMedicine(entryFrom({ startDate: today, ...typed }))),
    /** Changes fields of the edit form, leaving its "from" date at the default. */
    edit: (id, typed) => {
      const day = selectDays(getState())[today];
      const from = defaultChangeDate(medicine(id), today, day);
      const shown = formValues(entryOf(medicine(id), from));
      const change = { from, keepLater: true, now: Date.now() };
      const entry = entryFrom({ ...shown, ...typed });
      return dispatch(saveRecords(editMedicine(medicine(id), entry, change)));
    },
    /** Taps each dose of a slot. */
    tap: async (slot, date) => {
      const inSlot = (await doses(date)).filter(dose => dose.slot === slot);
      await Promise.all(inSlot.map(dose => dispatch(cycleDose(dose))));
    },
    /** A day as lines such as "morning 1 taken". */
    day: async date =>
      (await doses(date)).map(one => `${one.slot} ${one.amount} ${one.status}`),
    stock: id =>
      remainingStock(medicine(id), selectTaken(getState()), today)?.amount,
    everyRecord: async () => {
      const all = [];
      await notebookOf(getState()).eachPage(records => all.push(...records));
      return all.sort((a, b) => (a.id < b.id ? -1 : 1));
    },
  };
};
