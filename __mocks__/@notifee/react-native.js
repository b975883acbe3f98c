// Notifee 9.1.8 and the phone beneath it, with the traps that docs/reminders.md
// lists for each platform. Payloads go through Notifee's own validators.
import { EventType } from '@notifee/react-native/dist/types/Notification';
import { AndroidImportance } from '@notifee/react-native/dist/types/NotificationAndroid';
import {
  AlarmType,
  RepeatFrequency,
} from '@notifee/react-native/dist/types/Trigger';
import validateChannel from '@notifee/react-native/dist/validators/validateAndroidChannel';
import validateAndroid from '@notifee/react-native/dist/validators/validateAndroidNotification';
import validateCategory from '@notifee/react-native/dist/validators/validateIOSCategory';
import validateIos from '@notifee/react-native/dist/validators/validateIOSNotification';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import { getCalendars } from 'expo-localization';
import moment from 'moment-timezone';
import { Platform } from 'react-native';

export * from '@notifee/react-native/dist/types/Notification';
export * from '@notifee/react-native/dist/types/NotificationAndroid';
export * from '@notifee/react-native/dist/types/NotificationIOS';
export * from '@notifee/react-native/dist/types/Trigger';

const MINUTE = 60000;
const PERIODS = {
  [RepeatFrequency.DAILY]: 24 * 60 * MINUTE,
  [RepeatFrequency.WEEKLY]: 7 * 24 * 60 * MINUTE,
};
// Doze holds back every other kind of alarm, and WorkManager, for an hour here.
const MINUTES_LATE = {
  [AlarmType.SET_ALARM_CLOCK]: 0,
  [AlarmType.SET_AND_ALLOW_WHILE_IDLE]: 9,
};

const isIos = () => Platform.OS === 'ios';
const zone = () => moment.tz.zone(getCalendars()[0].timeZone);

let onBackground;
const onForeground = new Set();

const emit = (type, detail) =>
  onForeground.size > 0
    ? Promise.all([...onForeground].map(observe => observe({ type, detail })))
    : onBackground?.({ type, detail });

/** iOS matches the wall clock. A repeat ignores its start date and never ends. */
const nextMatch = ({ wallClock, trigger }) => {
  const instantOf = wall => wall + zone().parse(wall) * MINUTE;
  const period = PERIODS[trigger.repeatFrequency];
  const now = Date.now();
  const turns = period && Math.floor((now - wallClock) / period);
  const matches = period
    ? [-1, 0, 1, 2].map(n => wallClock + (turns + n) * period)
    : [wallClock];
  return matches.map(instantOf).find(at => at > now) ?? Infinity;
};

const androidTime = ({ timestamp, alarmManager }) =>
  alarmManager?.type >= AlarmType.SET_EXACT && !phone.exactAlarms
    ? Infinity
    : timestamp + (MINUTES_LATE[alarmManager?.type] ?? 60) * MINUTE;

const validated = notification => ({
  ...validateNotification(notification),
  android: validateAndroid(notification.android),
  ios: validateIos(notification.ios),
});

const shownAt = new WeakMap();

const show = notification => {
  const { id, android, ios } = notification;
  const channel = phone.channels.get(android.channelId);
  if (phone.allowed && (isIos() || channel?.importance > 0)) {
    const sounds = isIos()
      ? ios.sound && phone.sound
      : channel.sound &&
        channel.importance >= AndroidImportance.DEFAULT &&
        !(android.onlyAlertOnce && phone.displayed.has(id));
    phone.displayed.set(id, notification);
    shownAt.set(notification, isIos() ? Date.now() : String(Date.now()));
    if (sounds) {
      phone.rung.push({ ...notification, rangAt: Date.now() });
    }
  }
};

const phone = {
  /** A fresh install on 'ios' or 'android', with everything allowed unless `settings` differ. */
  reset: (os = 'ios', settings = {}) => {
    Platform.OS = os;
    Object.assign(phone, {
      /** True, false, or null until the user is asked and gives `answer`. */
      allowed: true,
      answer: true,
      sound: true,
      exactAlarms: true,
      vendorSaver: null,
      pending: new Map(),
      displayed: new Map(),
      /** Every notification that made a sound, with its `rangAt`. */
      rung: [],
      /** Every native call, as [name, ...arguments]. */
      calls: [],
      /** Awaited before each native call, to delay it or to fail it. */
      beforeCall: null,
      channels: new Map(),
      categories: [],
      initial: null,
      ...settings,
    });
  },

  nextAlarmAt: () =>
    Math.min(...[...phone.pending.values()].map(({ firesAt }) => firesAt)),

  /** Delivers what is due by the clock, and waits for the app's handlers. */
  deliverDue: async () => {
    const now = Date.now();
    const due = [...phone.pending.values()].filter(one => one.firesAt <= now);
    for (const request of due) {
      const period = PERIODS[request.trigger.repeatFrequency];
      if (period) {
        request.firesAt = isIos() ? nextMatch(request) : now + period;
      } else {
        phone.pending.delete(request.notification.id);
      }
      show(request.notification);
    }
    if (!isIos() || onForeground.size > 0) {
      for (const { notification } of due) {
        await emit(EventType.DELIVERED, { notification });
      }
    }
  },

  /** A notification's buttons, as { id, title }. */
  buttonsOf: ({ android, ios }) =>
    (isIos()
      ? phone.categories.find(({ id }) => id === ios.categoryId)?.actions
      : android.actions?.map(one => ({ ...one, ...one.pressAction }))) ?? [],

  /** Presses a displayed notification's button by its title, or with none taps it. */
  press: async (id, title) => {
    const notification = phone.displayed.get(id);
    const tap = isIos() ? { id: 'default' } : notification.android.pressAction;
    const pressAction = title
      ? phone.buttonsOf(notification).find(button => button.title === title)
      : tap;
    if (!pressAction) {
      throw new Error(`"${notification.title}" has no ${title ?? 'tap'}`);
    }
    const detail = { notification, pressAction };
    phone.displayed.delete(id);
    if (onForeground.size === 0 && (!title || isIos())) {
      phone.initial = detail;
    }
    await emit(title ? EventType.ACTION_PRESS : EventType.PRESS, detail);
  },

  /** Call after the zone or the clock is set. Android's alarms are instants, and stay. */
  clockChanged: () => {
    if (isIos()) {
      phone.pending.forEach(request => (request.firesAt = nextMatch(request)));
    }
  },

  /** Android drops the alarms but still lists them. */
  forceStop: () => {
    if (!isIos()) {
      phone.displayed.clear();
      phone.pending.forEach(request => (request.firesAt = Infinity));
    }
  },

  /** Android arms all that it lists, past ones too. iOS drops what it slept through. */
  boot: () => {
    phone.displayed.clear();
    for (const [id, request] of phone.pending) {
      if (!isIos()) {
        request.firesAt = androidTime(request.trigger);
      } else if ((request.firesAt = nextMatch(request)) === Infinity) {
        phone.pending.delete(id);
      }
    }
    return phone.deliverDue();
  },
};

const settings = () => ({
  authorizationStatus: Number(phone.allowed ?? (isIos() ? -1 : 0)),
  android: { alarm: Number(isIos() || phone.exactAlarms) },
  ios: { sound: Number(!isIos() || phone.sound) },
});

const native = {
  getNotificationSettings: settings,
  requestPermission: () => {
    phone.allowed ??= phone.answer;
    return settings();
  },
  createChannel: channel => {
    // A channel's sound and importance cannot be changed by the app later.
    if (!isIos() && !phone.channels.has(channel.id)) {
      phone.channels.set(channel.id, validateChannel(channel));
    }
  },
  getChannel: id => {
    const channel = phone.channels.get(id);
    return channel ? { ...channel, blocked: channel.importance === 0 } : null;
  },
  setNotificationCategories: categories => {
    phone.categories = categories.map(validateCategory);
  },
  displayNotification: payload => {
    const notification = validated(payload);
    if (isIos()) {
      phone.pending.delete(notification.id);
    }
    show(notification);
    emit(EventType.DELIVERED, { notification });
  },
  createTriggerNotification: (payload, when) => {
    const notification = validated(payload);
    const trigger = validateTrigger(when);
    const { timestamp, repeatFrequency } = trigger;
    const wallClock = timestamp - zone().utcOffset(timestamp) * MINUTE;
    const request = { notification, trigger, wallClock, firesAt: timestamp };
    const others = phone.pending.size - phone.pending.has(notification.id);
    if (isIos() ? !phone.allowed : others >= 500) {
      throw new Error('The phone refused the request');
    }
    if (!isIos()) {
      request.firesAt = androidTime(trigger);
    } else if (PERIODS[repeatFrequency]) {
      request.firesAt = nextMatch(request);
    }
    if (!isIos() || others < 64) {
      phone.pending.set(notification.id, request);
    }
    emit(EventType.TRIGGER_NOTIFICATION_CREATED, { notification });
  },
  getTriggerNotifications: () => [...phone.pending.values()],
  getDisplayedNotifications: () =>
    [...phone.displayed].map(([id, notification]) => ({
      id,
      notification,
      date: shownAt.get(notification),
    })),
  cancelTriggerNotifications: ids =>
    ids.forEach(id => phone.pending.delete(id)),
  cancelDisplayedNotifications: ids =>
    ids.forEach(id => phone.displayed.delete(id)),
  getInitialNotification: () => {
    const { initial } = phone;
    // Android goes on reading the tap from the activity's intent, without its action.
    phone.initial =
      initial && !isIos() ? { notification: initial.notification } : null;
    return initial;
  },
  getPowerManagerInfo: () => ({ activity: phone.vendorSaver }),
  openNotificationSettings: () => {},
  openAlarmPermissionSettings: () => {},
  openBatteryOptimizationSettings: () => {},
  openPowerManagerSettings: () => {},
};

const recorded = ([name, run]) => [
  name,
  async (...args) => {
    phone.calls.push([name, ...args]);
    await phone.beforeCall?.(name, ...args);
    return run(...args);
  },
];

phone.reset();

export const phoneNotifications = phone;

export default {
  ...Object.fromEntries(Object.entries(native).map(recorded)),
  onBackgroundEvent: observer => (onBackground = observer),
  onForegroundEvent: observer => {
    onForeground.add(observer);
    return () => onForeground.delete(observer);
  },
};
