// A date is a 'YYYY-MM-DD' string with no zone, so dates compare as text.
// A time is 'HH:mm' on the wall clock. An instant is milliseconds since 1970.
import moment from 'moment-timezone';

export const MINUTE = 60 * 1000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const DATE = 'YYYY-MM-DD';

export const addDays = (date, days) =>
  new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);

export const daysFrom = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY;

/** Sunday is 0. */
export const weekdayOf = date => new Date(date).getUTCDay();

export const laterOf = (one, other) => (one > other ? one : other);

/** Both ends are included. */
export const datesBetween = (from, to) =>
  Array.from({ length: daysFrom(from, to) + 1 }, (_, n) => addDays(from, n));

export const monthOf = date => date.slice(0, 7);

export const lastDayOf = month => moment.utc(month).endOf('month').format(DATE);

const wallClock = (instant, zone) =>
  new Date(
    instant - moment.tz.zone(zone).utcOffset(instant) * MINUTE,
  ).toISOString();

export const localDate = (instant, zone) =>
  wallClock(instant, zone).slice(0, 10);

export const localTime = (instant, zone) =>
  wallClock(instant, zone).slice(11, 16);

/** A time that a clock change skips moves forward; a repeated one is the first. */
export const instantAt = (date, time, zone) => {
  const asIfUtc = Date.parse(`${date}T${time}:00Z`);
  return asIfUtc + moment.tz.zone(zone).parse(asIfUtc) * MINUTE;
};

/** The named zone, or one with the same offset when a phone reports a name such as "GMT+09:00". */
export const knownZone = (name, instant, minutesBehindUtc) =>
  moment.tz.zone(name)?.name ??
  moment.tz
    .names()
    .find(zone => moment.tz.zone(zone).utcOffset(instant) === minutesBehindUtc);

export const formatDate = (date, pattern = 'D MMM YYYY') =>
  moment.utc(Date.parse(date)).format(pattern);

/** Leaves the year out when it is this year. */
export const shortDate = (date, today) =>
  formatDate(
    date,
    date.slice(0, 4) === today.slice(0, 4) ? 'D MMM' : undefined,
  );
