// Lives 60 days with the whole app but its screens, over the phone's doubles.
import { phoneNotifications as phone } from '@notifee/react-native';
import { phoneStorage } from '@react-native-async-storage/async-storage';
import { setZone } from 'expo-localization';
import { killApp, openApp, settle } from '../../../../__tests__/support/phone';
import {
  appForegrounded,
  clockTicked,
} from '../../../redux/slices/deviceSlice';
import { changePreferences } from '../../../redux/thunks/reminders';
import { editsOn, pick } from './edits';
import { storedMarks } from './alarms';
import { newReferee } from './referee';
import { DAY, MINUTE, newReference, wallClock } from './reference';

export const simulate = async (life, tally) => {
  const [os, inexact] = life.phone.split(', ');
  const world = {
    zone: life.zone,
    isAndroid: os === 'android',
    lateBy: inexact ? 9 * MINUTE : 0,
  };
  const end = life.start + 60 * DAY;
  const reference = newReference();
  const referee = newReferee(reference, world, tally);
  // What the reference takes each displayed notification to be for.
  const meanings = new Map();
  let store = null;
  let lastUpset = 0;

  const listen = async () => {
    const reminders = phone.rung.splice(0).map(({ data }) => data);
    referee
      .heard(reminders)
      .forEach((ring, n) => meanings.set(reminders[n].id, ring));
    for (const [id, ring] of meanings) {
      if (ring && phone.displayed.has(id)) {
        const open = reference.toRemind(ring.day, ring.slot);
        ring.ids = ring.ids.filter(one => open.includes(one));
      } else {
        meanings.delete(id);
      }
    }
    phone.calls.length = 0;
  };

  const jumpTo = (at, asleep) => {
    referee.timePassed(Date.now(), at, asleep);
    jest.setSystemTime(at);
  };

  const wait = async span => {
    const until = Math.min(Date.now() + span, end);
    while (Date.now() < until) {
      jumpTo(Math.min(phone.nextAlarmAt(), until));
      await phone.deliverDue();
      await listen();
    }
  };

  const close = () => {
    killApp();
    store = null;
  };

  const open = async () => {
    store?.dispatch(clockTicked());
    store?.dispatch(appForegrounded());
    store ??= await openApp();
    await settle();
    referee.appOpened();
    const today = Math.floor(wallClock(Date.now(), world.zone) / DAY);
    return editsOn(today, store, reference);
  };

  // These come days apart, and not while a snooze or a late alarm is under way.
  const upset = change => async act => {
    await wait(30 * MINUTE);
    const isCalm =
      Date.now() > lastUpset + 2 * DAY && !referee.isWaitingForLateAlarm();
    if (isCalm && Date.now() < end) {
      lastUpset = Date.now();
      await change(act);
    }
  };

  const outsideTheApp = {
    open,
    answer: async ({ button, after, which }) => {
      await wait(Math.min(phone.nextAlarmAt() - Date.now(), DAY));
      await wait(after * MINUTE);
      const [id, ring] = pick([...meanings], which) ?? [];
      const buttons = ring ? phone.buttonsOf(phone.displayed.get(id)) : [];
      if (!buttons.some(({ title }) => title === button)) {
        return;
      }
      await phone.press(id, button);
      referee.appRan();
      if (button === 'Snooze') {
        referee.snoozed(ring, Date.now() + life.preferences.snoozeMin * MINUTE);
        return;
      }
      for (const medicineId of ring.ids) {
        const key = reference.markKey(medicineId, ring.day, ring.slot);
        reference.marks.set(key, button === 'Taken' ? 'taken' : 'skipped');
      }
    },
    forceStop: upset(() => {
      close();
      phone.forceStop();
      return open();
    }),
    switchOff: upset(({ minutes }) => {
      close();
      jumpTo(Date.now() + minutes * MINUTE, 'phone off');
      return phone.boot();
    }),
    correctClock: upset(async ({ minutes }) => {
      await open();
      referee.leaving({ travels: false });
      jumpTo(Date.now() + minutes * MINUTE, 'clock put forward by hand');
      phone.clockChanged();
      await phone.deliverDue();
    }),
    travel: upset(({ zone }) => {
      close();
      referee.leaving({ travels: true });
      setZone((world.zone = zone));
      phone.clockChanged();
    }),
  };

  close();
  phoneStorage.reset();
  phone.reset(os, { exactAlarms: !inexact });
  setZone(life.zone);
  jest.setSystemTime(life.start);
  const setUp = await open();
  await store.dispatch(changePreferences(life.preferences));
  for (const [n, minutes] of life.customTimes.entries()) {
    await setUp.setSlot(`custom${n}`, { minutes });
  }
  for (const course of life.courses) {
    await setUp.add({ course });
  }
  await settle();

  for (const { act, staysOpen, ...step } of life.steps) {
    if (!staysOpen) {
      close();
    }
    await wait(step.wait * MINUTE);
    if (Date.now() >= end) {
      break;
    }
    await (outsideTheApp[act.name] ?? (await open())[act.name])(act);
    await settle();
    referee.changed(act.name === 'moveSlot');
    await listen();
  }
  close();
  await wait(Infinity);
  expect(await storedMarks()).toEqual(Object.fromEntries(reference.marks));
};
