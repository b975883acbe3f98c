// What a device remembers between plans:
//   snoozes  { date, slot, at } for each snooze that has yet to ring
//   testAt   when the test reminder rings
//   set      { key, at } for each alarm and follow-up that was left pending
//   rung     the same for those that lately rang, so that none rings twice
//            when a flight west brings its time round again
//   movedAt  when a change of time zone was noticed
import { DAY, HOUR, localDate, localTime } from './dates.js';
import { LIMITS } from './limits.js';
import { WIDEST_ZONE_GAP } from './reminderCover.js';
import { ringKey } from './reminderPlan.js';

const REMEMBERED_FOR = 2 * DAY;

// A clock put back further than this was wrong, so what rang by it rings again.
const CLOCK_SLIP = 2 * HOUR;

export const emptyLog = ({ owner, zone }) => ({
  owner,
  zone,
  snoozes: [],
  testAt: null,
  set: [],
  rung: [],
  movedAt: null,
});

/** Where alarms are instants, the app runs at each delivery, so the next few are enough. */
export const ringsOf = (reminders, { followsWallClock }) =>
  (followsWallClock ? reminders : reminders.slice(0, LIMITS.timesADay))
    .filter(({ kind }) => kind === 'alarm' || kind === 'followUp')
    .map(reminder => ({ key: ringKey(reminder), at: reminder.at }));

/** The log once a reminder is snoozed until the instant `at`. */
export const withSnooze = (log, reminder, { at, now }) => {
  const { date, slot } = reminder;
  // A repeat stays pending, so only its snooze shows that it rang.
  const hasRung = reminder.kind === 'repeat' && reminder.at <= now;
  const key = ringKey({ ...reminder, kind: 'alarm' });
  return {
    ...log,
    snoozes: log.snoozes
      .filter(other => other.date !== date || other.slot !== slot)
      .concat({ date, slot, at }),
    rung: hasRung ? [...log.rung, { key, at: now }] : log.rung,
  };
};

/** Whether the wall clock reads differently from the zone of the last plan. */
export const hasMoved = (log, { now, zone }) =>
  [localDate, localTime].some(read => read(now, zone) !== read(now, log.zone));

const newlyRung = (log, { pending, shown }, view) => {
  const { now, followsWallClock } = view;
  const waiting = new Set(pending.map(ringKey));
  const gone = log.set.filter(({ key }) => !waiting.has(key));
  if (hasMoved(log, view)) {
    // Where alarms are instants, these rang by the old zone's clock, and so do not count.
    return gone.filter(
      ({ at }) => followsWallClock && at <= now + WIDEST_ZONE_GAP,
    );
  }
  // One that vanished early without showing was lost, not rung.
  const heard = shown
    .filter(({ at, shownAt = at }) => Math.min(at, shownAt) <= now + CLOCK_SLIP)
    .map(ringKey);
  return gone.filter(({ key, at }) => at <= now || heard.includes(key));
};

/** The log brought up to now, given what the phone holds as { pending, shown }. */
export const updatedLog = (log, phone, view) => {
  const { now, zone } = view;
  const isRecent = at => at > now - REMEMBERED_FOR && at <= now + CLOCK_SLIP;
  const movedAt = hasMoved(log, view) ? now : log.movedAt;
  return {
    ...log,
    zone,
    snoozes: log.snoozes.filter(({ at }) => at > now),
    testAt: log.testAt > now ? log.testAt : null,
    rung: newlyRung(log, phone, view)
      .map(({ key, at }) => ({ key, at: Math.min(at, now) }))
      .concat(log.rung)
      .filter(({ at }) => isRecent(at)),
    movedAt: isRecent(movedAt) ? movedAt : null,
  };
};
