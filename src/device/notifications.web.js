// A browser has no alarms of its own, so reminders wait in the open page.
const pending = new Map();
const shown = new Map();
const popups = new Map();
const watchers = new Set();
let alerts = [];
let handle;
let timer;

// Timers stand still while a computer sleeps, so the clock is read this often.
const LONGEST_WAIT = 15000;

// Safari on an iPhone has no Notification API.
const permission = () => window.Notification?.permission;

const publish = () => {
  alerts = [...shown.values()].sort((a, b) => b.at - a.at);
  watchers.forEach(watcher => watcher());
};

/** What the page itself shows, in the shape that useSyncExternalStore takes. */
export const pageAlerts = {
  read: () => alerts,
  watch: watcher => {
    watchers.add(watcher);
    return () => watchers.delete(watcher);
  },
  close: reminder => dismiss([reminder.id]),
  press: (action, reminder) => {
    pageAlerts.close(reminder);
    return handle(action, reminder);
  },
};

const popUp = ({ id, title, body, kind }) => {
  if (permission() !== 'granted') {
    return;
  }
  try {
    const popup = new Notification(title, {
      body,
      tag: id,
      requireInteraction: kind !== 'news',
    });
    popup.onclick = () => {
      window.focus();
      pageAlerts.press('tap', shown.get(id));
    };
    popups.set(id, popup);
  } catch {
    // Chrome on Android refuses pages this call. The alert in the page remains.
  }
};

const ringDue = async () => {
  const due = [...pending.values()].filter(({ at }) => at <= Date.now());
  for (const reminder of due) {
    pending.delete(reminder.id);
    shown.set(reminder.id, reminder);
  }
  waitForNext();
  // The handler first drops what another tab has marked or sleep has made stale.
  await Promise.all(due.map(reminder => handle('delivered', reminder)));
  for (const { id } of due.filter(reminder => shown.has(reminder.id))) {
    popUp(shown.get(id));
    publish();
  }
};

const waitForNext = () => {
  clearTimeout(timer);
  if (pending.size > 0) {
    const waits = [...pending.values()].map(({ at }) => at - Date.now());
    timer = setTimeout(ringDue, Math.min(LONGEST_WAIT, ...waits));
  }
};

export const alarmClock = () => ({ capacity: 120, followsWallClock: false });

export const prepareReminders = async () => {};

export const listPending = async () => [...pending.values()];

export const listShown = async () => [...shown.values()];

export const schedule = async reminder => {
  pending.set(reminder.id, reminder);
  waitForNext();
};

export const cancel = async ids => ids.forEach(id => pending.delete(id));

export const dismiss = async ids => {
  for (const id of ids) {
    shown.delete(id);
    popups.get(id)?.close();
    popups.delete(id);
    publish();
  }
};

export const reword = async reminder => {
  shown.set(reminder.id, reminder);
  popUp(reminder);
  publish();
};

export const announce = news =>
  reword({ ...news, kind: 'news', at: Date.now() });

export const askPermission = async () =>
  window.Notification?.requestPermission();

export const readObstacles = async () =>
  ({ default: ['browserUnasked'], denied: ['browser'] })[permission()] ?? [];

// A page can ask, but cannot open the browser's settings.
export const openSettings = askPermission;

export const readBatterySavers = async () => [];

export const handleInForeground = handler => {
  handle = handler;
  return () => clearTimeout(timer);
};
