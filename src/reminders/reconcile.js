// The one place that sets and cancels alarms. Runs take turns, and each starts
// from storage and from what the phone lists, so a missed or broken run is
// made good by the next.
import { Mutex } from 'async-mutex';
import { Refusal } from '../../rules/refusal';
import { reminderChanges } from '../../rules/reminderChanges';
import {
  emptyLog,
  hasMoved,
  ringsOf,
  updatedLog,
} from '../../rules/reminderLog';
import * as notifications from '../device/notifications';
import { readOwner } from '../storage/deviceState';
import { readReminderLog, writeReminderLog } from '../storage/reminderLog';
import { explain } from '../utils/explain';
import { readView } from './readView';

const turns = new Mutex();
const watchers = new Set();
let waitingRun = null;
let justLaunched = false;

/** Calls back after each run with its `owner` and what remindersSlice holds. Returns a way to stop. */
export const watchReminders = watcher => {
  watchers.add(watcher);
  return () => watchers.delete(watcher);
};

/** The owner's reminders as { pending, shown }. Anyone else's are taken off the phone. */
const clearOthers = async (owner, changedHands) => {
  const [pending, shown] = await Promise.all([
    notifications.listPending(),
    notifications.listShown(),
  ]);
  const isOwn = reminder => reminder.owner === owner;
  const othersIn = reminders =>
    reminders
      .filter(one => (one.kind === 'news' ? changedHands : !isOwn(one)))
      .map(({ id }) => id);
  await notifications.cancel(othersIn(pending));
  await notifications.dismiss(othersIn(shown));
  return { pending: pending.filter(isOwn), shown: shown.filter(isOwn) };
};

/** Resolves to the reminders that the phone refused. One refusal does not stop the rest. */
const apply = async changes => {
  // Cancelling comes first, as iOS silently drops requests past its limit.
  await notifications.cancel(changes.cancel);
  const refused = [];
  for (const reminder of changes.schedule) {
    await notifications.schedule(reminder).catch(() => refused.push(reminder));
  }
  await notifications.dismiss(changes.dismiss);
  await Promise.all(changes.reword.map(notifications.reword));
  return refused;
};

/** Fills in `status` as it goes, so that a failure keeps what was learnt before it. */
const bringIntoLine = async (status, amend) => {
  const owner = await readOwner();
  status.owner = owner;
  const stored = await readReminderLog();
  const changedHands = !owner || (stored !== null && stored.owner !== owner);
  const phone = await clearOthers(owner, changedHands);
  if (!owner) {
    return stored && writeReminderLog(null);
  }

  if (justLaunched) {
    await notifications.prepareReminders();
  }
  status.obstacles = await notifications.readObstacles();
  const clock = notifications.alarmClock();
  const view = {
    ...(await readView(owner)),
    ...clock,
    timing: status.obstacles.includes('exactAlarms') ? 'inexact' : 'exact',
    // After a force-stop, Android still lists alarms that it has dropped.
    afresh: justLaunched && !clock.followsWallClock,
  };
  const before = stored?.owner === owner ? stored : emptyLog(view);
  const log = amend(updatedLog(before, phone, view), view);
  const changes = reminderChanges(phone, log, view);
  const refused = await apply(changes);

  status.cover = changes.cover;
  status.movedAt = log.movedAt;
  status.justMoved = hasMoved(before, view);
  const set = ringsOf(
    changes.pending.filter(one => !refused.includes(one)),
    view,
  );
  if (JSON.stringify({ ...log, set }) !== JSON.stringify(stored)) {
    await writeReminderLog({ ...log, set });
  }
  // iOS refuses all until they are allowed, and Notifee any whose time came during the run.
  const isAllowed = !['unasked', 'notifications'].includes(status.obstacles[0]);
  if (isAllowed && refused.some(({ at }) => at > Date.now())) {
    throw new Refusal('This device would not set some of them.');
  }
  justLaunched = false;
};

const run = async (amend = log => log) => {
  const status = { error: null };
  await bringIntoLine(status, amend).catch(error => {
    status.error = explain(error);
  });
  watchers.forEach(watcher => watcher(status));
  return status;
};

/** Never rejects: a failure is the status's `error`. Calls that wait together share a run. */
export const reconcile = () =>
  (waitingRun ??= turns.runExclusive(() => {
    waitingRun = null;
    return run();
  }));

/** A run that first changes the log by `amend(log, view)`, as a snooze does. */
export const reconcileWith = amend => turns.runExclusive(() => run(amend));

export const reconcileAtLaunch = () =>
  turns.runExclusive(() => {
    justLaunched = true;
    return run();
  });
