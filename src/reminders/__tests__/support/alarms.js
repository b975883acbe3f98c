// A phone whose clock the test moves, and what a person would see on it.
import { phoneNotifications as phone } from '@notifee/react-native';
import { setZone } from 'expo-localization';
import {
  entryFrom,
  openApp,
  setClock,
  settle,
} from '../../../../__tests__/support/phone';
import { instantAt, localDate, localTime } from '../../../../rules/dates';
import { registerReminderHandler } from '../../../background/reminders';
import { currentZone } from '../../../device/clock';
import { clockTicked } from '../../../redux/slices/deviceSlice';
import { selectSlots } from '../../../redux/slices/notebookSlice';
import { cycleDose } from '../../../redux/thunks/doses';
import { addCustomSlot, addMedicine } from '../../../redux/thunks/medicines';
import { changeSlot } from '../../../redux/thunks/reminders';
import { GUEST } from '../../../storage/deviceState';
import { openNotebook } from '../../../storage/notebook';

export { phone };

jest.useFakeTimers();
registerReminderHandler();

let store;

export const reopen = async () => (store = await openApp());

export const select = (selector, ...args) =>
  selector(store.getState(), ...args);

/** Installs and opens the app. `settings` are those of the Notifee double, and `zone`. */
export const begin = (os, at, { zone, ...settings } = {}) => {
  phone.reset(os, settings);
  setClock(at, zone);
  return reopen();
};

/** Dispatches in the open app, and lets all that follows finish. */
export const inApp = async action => {
  store.dispatch(clockTicked());
  const result = await store.dispatch(action);
  await settle();
  return result;
};

/** Resolves to the id of a medicine that starts today. */
export const add = typed => {
  const startDate = localDate(Date.now(), currentZone());
  return inApp(addMedicine(entryFrom({ startDate, ...typed })));
};

export const tapDose = (medicineId, date, slot = 'morning') =>
  inApp(cycleDose({ medicineId, date, slot, amount: 1, unit: 'tablet' }));

export const slotNamed = id => select(selectSlots).find(slot => slot.id === id);

export const moveSlot = (id, time) =>
  inApp(changeSlot({ ...slotNamed(id), time }));

/** Resolves to the ids of `count` slots, the standard ones first. */
export const timesADay = async count => {
  const ids = ['morning', 'noon', 'evening', 'bedtime'];
  for (const time of ['10:00', '14:00', '16:00', '20:00']) {
    ids.push(await inApp(addCustomSlot({ time, label: '' })));
  }
  return ids.slice(0, count);
};

/** Lets time run to a wall-clock time, such as '2027-02-10 08:00', ringing on the way. */
export const waitUntil = async dateAndTime => {
  const until = instantAt(...dateAndTime.split(' '), currentZone());
  while (Date.now() < until) {
    jest.setSystemTime(Math.min(phone.nextAlarmAt(), until));
    await phone.deliverDue();
  }
};

export const travelTo = zone => {
  setZone(zone);
  phone.clockChanged();
};

const onTheWall = at =>
  `${localDate(at, currentZone()).slice(5)} ${localTime(at, currentZone())}`;

/** When the phone has sounded, as '02-10 08:00' in its present zone. */
export const ringTimes = () =>
  phone.rung.map(({ rangAt }) => onTheWall(rangAt));

/** Each displayed notification as 'title: body'. */
export const displayed = () =>
  [...phone.displayed.values()].map(
    ({ title, body }) => `${title}: ${body.replaceAll('<br>', '\n')}`,
  );

/** Presses a button of the newest notification, or with none taps it. */
export const press = async button => {
  await phone.press([...phone.displayed.keys()].at(-1), button);
  await settle();
};

export const storedRecords = async (owner = GUEST) => {
  const records = [];
  await openNotebook(owner).eachPage(page => records.push(...page));
  return records;
};

/** The status of each marked dose, by its id. */
export const storedMarks = async owner =>
  Object.fromEntries(
    (await storedRecords(owner))
      .filter(({ kind, status }) => kind === 'mark' && status !== 'unmarked')
      .map(({ id, status }) => [id, status]),
  );
