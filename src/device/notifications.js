// The only import of Notifee, which is no longer maintained. A reminder, as
// rules/reminderPlan.js makes it, travels whole in its notification's data,
// where only strings are safe.
import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  IOSNotificationSetting,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { BUTTON_TITLES, BUTTONS } from '../../rules/reminderWording';

const LOUD = { sound: 'default', importance: AndroidImportance.HIGH };
const REMINDERS = { ...LOUD, id: 'reminders', name: 'Medicine reminders' };
const UPDATES = { ...LOUD, id: 'updates', name: 'Prescriptions and notices' };
const TAP = 'default';

const isIos = () => Platform.OS === 'ios';

/** How many requests may be pending, and whether they move with the time zone. */
export const alarmClock = () => ({
  capacity: isIos() ? 64 : 120,
  followsWallClock: isIos(),
});

// Android reads a title and a body as HTML.
const asText = words =>
  isIos()
    ? words
    : words
        .replace(/[&<>]/g, sign => `&#${sign.charCodeAt(0)};`)
        .replace(/\n/g, '<br>');

const buttonsOf = kind =>
  (BUTTONS[kind] ?? []).map(id => ({ id, title: BUTTON_TITLES[id] }));

const payloadOf = ({ shownAt, ...reminder }, { quiet = false } = {}) => {
  const { id, kind, at } = reminder;
  const isNews = kind === 'news';
  const body = asText(reminder.body);
  const interruptionLevel = isNews ? 'active' : 'timeSensitive';
  return {
    id,
    title: asText(reminder.title),
    body,
    data: { ...reminder, at: String(at) },
    android: {
      ...LOUD,
      channelId: (isNews ? UPDATES : REMINDERS).id,
      category: isNews ? AndroidCategory.STATUS : AndroidCategory.ALARM,
      smallIcon: 'ic_notification',
      style: { type: AndroidStyle.BIGTEXT, text: body },
      timestamp: at,
      showTimestamp: true,
      onlyAlertOnce: quiet,
      pressAction: { id: TAP },
      actions: buttonsOf(kind).map(({ title, ...pressAction }) => ({
        title,
        pressAction,
      })),
    },
    ios: {
      categoryId: kind,
      foregroundPresentationOptions: { banner: !quiet, sound: !quiet },
      ...(quiet
        ? { interruptionLevel: 'passive' }
        : { interruptionLevel, sound: LOUD.sound }),
    },
  };
};

// Android also lists the summary that it makes for a group, which has no data.
const remindersIn = entries =>
  entries
    .filter(({ notification }) => notification?.data?.kind)
    .map(({ notification: { data }, date }) => ({
      ...data,
      at: Number(data.at),
      ...(date && { shownAt: Number(date) }),
    }));

/** Registers Android's channel and iOS's buttons. Both outlast the app's process. */
export const prepareReminders = async () => {
  await notifee.createChannel(REMINDERS);
  await notifee.setNotificationCategories(
    Object.keys(BUTTONS).map(id => ({ id, actions: buttonsOf(id) })),
  );
};

export const listPending = async () =>
  remindersIn(await notifee.getTriggerNotifications());

/** Each also has its `shownAt`, which abroad on iOS can be before its `at`. */
export const listShown = async () =>
  remindersIn(await notifee.getDisplayedNotifications());

/** Replaces a pending reminder that has the same id. */
export const schedule = async reminder =>
  notifee.createTriggerNotification(payloadOf(reminder), {
    type: TriggerType.TIMESTAMP,
    timestamp: reminder.at,
    repeatFrequency:
      reminder.kind === 'repeat'
        ? RepeatFrequency.WEEKLY
        : RepeatFrequency.NONE,
    // Asked for an exact alarm that is not allowed, Notifee silently sets none.
    alarmManager: {
      type:
        reminder.timing === 'exact'
          ? AlarmType.SET_ALARM_CLOCK
          : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    },
  });

export const cancel = async ids =>
  ids.length && notifee.cancelTriggerNotifications(ids);

export const dismiss = async ids =>
  ids.length && notifee.cancelDisplayedNotifications(ids);

/** Changes the words of a reminder that is showing, without a sound. */
export const reword = async reminder =>
  notifee.displayNotification(payloadOf(reminder, { quiet: true }));

/** Shows { id, title, body, opens } now. A tap opens the tab that `opens` names. */
export const announce = async news => {
  await notifee.createChannel(UPDATES);
  await notifee.displayNotification(
    payloadOf({ ...news, kind: 'news', at: Date.now() }),
  );
};

/** Shows the system's question, unless the user has settled it. */
export const askPermission = () => notifee.requestPermission();

/** The settings that keep reminders from ringing on time, worst first. */
export const readObstacles = async () => {
  const [{ authorizationStatus, android, ios }, channel] = await Promise.all([
    notifee.getNotificationSettings(),
    notifee.getChannel(REMINDERS.id),
  ]);
  // Each of these hides the ones after it.
  const silencers = {
    unasked: authorizationStatus === AuthorizationStatus.NOT_DETERMINED,
    notifications: authorizationStatus === AuthorizationStatus.DENIED,
    channel: channel?.blocked,
    sound:
      ios.sound === IOSNotificationSetting.DISABLED ||
      channel?.importance < AndroidImportance.DEFAULT,
  };
  return [
    Object.keys(silencers).find(name => silencers[name]),
    android.alarm === AndroidNotificationSetting.DISABLED && 'exactAlarms',
  ].filter(Boolean);
};

// Notifee's own call does nothing on iOS.
const openNotificationSettings = channelId =>
  isIos()
    ? Linking.openSettings()
    : notifee.openNotificationSettings(channelId);

const SETTINGS = {
  unasked: askPermission,
  notifications: () => openNotificationSettings(),
  channel: () => openNotificationSettings(REMINDERS.id),
  sound: () => openNotificationSettings(REMINDERS.id),
  exactAlarms: () => notifee.openAlarmPermissionSettings(),
  battery: () => notifee.openBatteryOptimizationSettings(),
  vendorSaver: () => notifee.openPowerManagerSettings(),
};

/** Takes the user to where an obstacle or a battery saver is changed. */
export const openSettings = name => SETTINGS[name]();

export const readBatterySavers = async () => {
  if (isIos()) {
    return [];
  }
  const { activity } = await notifee.getPowerManagerInfo();
  return activity ? ['battery', 'vendorSaver'] : ['battery'];
};

// Other events have no action and are dropped. Creating a trigger raises one,
// so answering it would loop.
const passTo =
  handle =>
  async ({ type, detail }) => {
    const action =
      type === EventType.DELIVERED ? 'delivered' : detail.pressAction?.id;
    const [reminder] = action ? remindersIn([detail]) : [];
    if (reminder) {
      await handle(action === TAP ? 'tap' : action, reminder);
    }
  };

/** Calls `handle(action, reminder)` with "delivered", "tap" or a button's id. */
export const handleInBackground = handle =>
  notifee.onBackgroundEvent(passTo(handle));

/** The same while the app is open, from the press that opened it on. Returns a way to stop. */
export const handleInForeground = handle => {
  const pass = passTo(handle);
  notifee.getInitialNotification().then(detail => detail && pass({ detail }));
  return notifee.onForegroundEvent(pass);
};
