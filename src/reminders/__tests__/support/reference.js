// What should ring, worked out without the app's rules or its date library.
// Days are counted from 1970, and a slot's time is minutes after midnight.
export const MINUTE = 60000;
export const DAY = 1440 * MINUTE;

const formats = {};
const offsets = {};

/** How far a zone's clocks are ahead of UTC, by the runtime's own tables. */
const offsetAt = (instant, timeZone) => {
  const read = () => {
    formats[timeZone] ??= new Intl.DateTimeFormat('en', {
      timeZone,
      timeZoneName: 'longOffset',
    });
    const [, sign = '+', hours = 0, minutes = 0] =
      formats[timeZone].format(instant).match(/([+-])(\d\d):(\d\d)/) ?? [];
    return Number(`${sign}1`) * (hours * 60 + Number(minutes)) * MINUTE;
  };
  return (offsets[timeZone + Math.floor(instant / (30 * MINUTE))] ??= read());
};

export const wallClock = (instant, zone) => instant + offsetAt(instant, zone);

// Of a repeated time, the first. A skipped time keeps the offset from before the change.
const instantOf = (wall, zone) => {
  const readings = [-DAY, DAY].map(by => wall - offsetAt(wall + by, zone));
  return readings.find(at => wallClock(at, zone) === wall) ?? readings[0];
};

/** How far a clock change in the zone moves a wall-clock time forward. */
export const skippedBy = (wall, zone) =>
  wallClock(instantOf(wall, zone), zone) - wall;

export const dateOf = day => new Date(day * DAY).toISOString().slice(0, 10);

export const timeOf = minutes =>
  new Date(minutes * MINUTE).toISOString().slice(11, 16);

const isDayOn = ({ weekdays, on, off, from }, day) => {
  if (weekdays) {
    return weekdays.includes((day + 4) % 7);
  }
  return !on || (day - from) % (on + off) < on;
};

export const newReference = () => {
  const slots = {
    morning: { minutes: 480, on: true },
    noon: { minutes: 720, on: true },
    evening: { minutes: 1080, on: true },
    bedtime: { minutes: 1320, on: true },
  };
  // Each is { id, end, remind, plans: [{ from, slots, weekdays, on, off }] }.
  const medicines = [];
  const marks = new Map();

  const dueOn = (day, slot) =>
    medicines.filter(({ end, plans }) => {
      const plan = plans.findLast(({ from }) => from <= day);
      return day <= end && plan?.slots.includes(slot) && isDayOn(plan, day);
    });

  const markKey = (id, day, slot) => `${id}/${dateOf(day)}/${slot}`;

  /** The ids of the medicines that a slot's alarm is for. */
  const toRemind = (day, slot) =>
    (slots[slot].on ? dueOn(day, slot) : [])
      .filter(({ id, remind }) => remind && !marks.has(markKey(id, day, slot)))
      .map(({ id }) => id);

  const slotOn = (day, slot, zone) => {
    const { minutes } = slots[slot];
    const isNextDay = slot === 'bedtime' && minutes < slots.morning.minutes;
    const wall = (day + isNextDay) * DAY + minutes * MINUTE;
    return {
      day,
      slot,
      time: timeOf(minutes) + (isNextDay ? '+1' : ''),
      wall,
      at: instantOf(wall, zone),
    };
  };

  /** Every slot whose time comes after `from` and up to `to`, with doses or without. */
  const slotsBetween = (from, to, zone) => {
    const found = [];
    const [first, last] = [from, to].map(at => wallClock(at, zone) / DAY);
    for (let day = Math.floor(first) - 1; day <= last; day++) {
      found.push(...Object.keys(slots).map(slot => slotOn(day, slot, zone)));
    }
    return found.filter(({ at }) => at > from && at <= to);
  };

  return {
    slots,
    medicines,
    marks,
    markKey,
    dueOn,
    toRemind,
    slotOn,
    slotsBetween,
  };
};
