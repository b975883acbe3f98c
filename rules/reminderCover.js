// Fits the coming slots into the requests that a phone will hold.
import { addDays, DAY, HOUR, localTime } from './dates.js';
import { LIMITS } from './limits.js';
import { slotInstant } from './slots.js';

const WEEK_DAYS = 7;
export const WIDEST_ZONE_GAP = 26 * HOUR;

// Two notices a day apart, as one is easily slept through or skipped by a flight.
const ENDING_AFTER = [0, DAY];

/** The requests that 14 days can take at worst: one for each weekday and time. */
export const LEAST_ROOM = WEEK_DAYS * LIMITS.timesADay + ENDING_AFTER.length;

const keyOf = (date, slot) => `${date}/${slot.id}`;

/** [first, second] for each weekday and time whose next two matches are both due. */
const weeklyPairs = (slots, { now, zone }) => {
  // A time that a clock change skips would make the repeat an hour late for good.
  const usual = slots.filter(
    ({ at, slot }) => localTime(at, zone) === slot.time,
  );
  const byKey = new Map(usual.map(one => [keyOf(one.date, one.slot), one]));
  return usual.flatMap(first => {
    const { date, slot } = first;
    const second = byKey.get(keyOf(addDays(date, WEEK_DAYS), slot));
    return second && slotInstant(addDays(date, -WEEK_DAYS), slot, zone) <= now
      ? [[first, second]]
      : [];
  });
};

/** As few pairs as make 14 days fit, and the latest, so that the next alarms stay dated. */
const pairsToFit = (ahead, room, view) => {
  const promised = ahead.filter(
    ({ date, slot }) =>
      slotInstant(addDays(date, -LIMITS.daysAhead), slot, view.zone) <=
      view.now,
  );
  const excess = promised.length - room;
  return excess > 0 ? weeklyPairs(promised, view).slice(-excess) : [];
};

/**
 * Covers `ahead` with at most `room` requests. Gives `alarms`, some of them
 * weekly; the last slot covered; and the instants of the ending notices, if
 * doses go on after it.
 */
export const cover = ({ ahead, unsearchedFrom }, room, view) => {
  const fitsWhole = ahead.length <= room && !unsearchedFrom;
  const forAlarms = fitsWhole ? room : room - ENDING_AFTER.length;
  const pairs = view.followsWallClock ? pairsToFit(ahead, forAlarms, view) : [];
  const secondOf = new Map(pairs);
  const seconds = new Set(secondOf.values());
  const set = ahead.filter(one => !seconds.has(one)).slice(0, forAlarms);
  const covered = new Set([...set, ...set.map(one => secondOf.get(one))]);
  const gap = ahead.findIndex(one => !covered.has(one));
  const endsAt = ahead[gap]?.at ?? unsearchedFrom;
  return {
    alarms: set,
    isWeekly: one => secondOf.has(one),
    last: gap < 0 ? ahead.at(-1) : ahead[gap - 1],
    endings: endsAt ? ENDING_AFTER.map(wait => endsAt + wait) : [],
  };
};

/** A reminder as it last rang. A repeat carries the date of its first ring only. */
export const lastRingOf = (reminder, now) => {
  if (reminder.kind !== 'repeat') {
    return reminder;
  }
  // After a flight east it rings before its instant.
  const since = now + WIDEST_ZONE_GAP - reminder.at;
  const days = WEEK_DAYS * Math.floor(since / (WEEK_DAYS * DAY));
  return {
    ...reminder,
    date: addDays(reminder.date, days),
    at: reminder.at + days * DAY,
  };
};
