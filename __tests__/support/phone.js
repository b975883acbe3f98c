import { setImmediate } from 'node:timers/promises';
import { setZone } from 'expo-localization';
import { instantAt } from '../../rules/dates';
import { formValues, readMedicineForm } from '../../rules/medicineForm';
import { prepareStore } from '../../src/redux/launch';
import { selectOwner } from '../../src/redux/slices/sessionSlice';
import { continueAsGuest } from '../../src/redux/thunks/session';

/** Sets the phone's clock, such as '2027-02-01 07:00', and its zone. Needs fake timers. */
export const setClock = (dateAndTime, zone = 'Asia/Tokyo') => {
  setZone(zone);
  jest.setSystemTime(instantAt(...dateAndTime.split(' '), zone));
};

/** Lets all pending work that needs no time finish. */
export const settle = () => jest.advanceTimersByTimeAsync(0);

let stopApp = () => {};

export const killApp = () => stopApp();

// Work that is under way, such as planning reminders, must not run into the next test.
afterEach(() => {
  killApp();
  return setImmediate();
});

/** Starts the app afresh over the same storage, without screens. Resolves to its store. */
export const openApp = async () => {
  killApp();
  const { store, launch } = prepareStore();
  stopApp = launch();
  await settle();
  if (!selectOwner(store.getState())) {
    await store.dispatch(continueAsGuest());
    await settle();
  }
  return store;
};

/** The entry that the form gives for these typed values. */
export const entryFrom = typed => {
  const values = {
    ...formValues(typed),
    name: 'Aspirin',
    slots: ['morning'],
    ...typed,
  };
  const { entry, errors } = readMedicineForm(values);
  expect(errors).toEqual({});
  return entry;
};
