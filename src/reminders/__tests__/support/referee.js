// Holds what rang against what the reference says should ring, and throws at
// the first missed, doubled or wrong alarm, or silent end.
import assert from 'node:assert/strict';
import { dateOf, DAY, MINUTE, skippedBy, wallClock } from './reference';

const FOLLOW_UP = 30 * MINUTE;
const LOOK_BACK = FOLLOW_UP + 60 * MINUTE;

const keyOf = ({ kind, day, slot, time }) =>
  [kind, dateOf(day), slot, kind !== 'snooze' && time].join(' ');

/** `world` is { zone, isAndroid, lateBy }. `tally` counts rings and excused ones by name. */
export const newReferee = (reference, world, tally) => {
  const count = name => (tally[name] = (tally[name] ?? 0) + 1);
  const wallNow = () => wallClock(Date.now(), world.zone);
  const rung = new Map();
  let owed = [];
  let snoozes = [];
  let opened;
  let warnBy = Infinity;
  let warned = false;
  // Until the app next runs: Android's alarms keep an old zone's times, and no
  // alarm is set for hours that had passed before the clock went back.
  let keepsOldZone = false;
  let passedUntil = 0;
  let plannedIn;

  const owe = (kind, slot, at, excuse) => {
    const ids = reference.toRemind(slot.day, slot.slot);
    const ring = { ...slot, kind, at, ids, excuse };
    const earlier = kind !== 'snooze' && rung.get(keyOf(ring));
    if (ids.length > 0 && (!earlier || earlier === 'repeat')) {
      owed.push({ ...ring, optional: ring.optional || Boolean(earlier) });
    }
  };

  const excuseFor = ({ wall }) =>
    (keepsOldZone && "before Android's first alarm after travel") ||
    (wall <= passedUntil && 'had passed before the clock went back');

  const hasRung = slot => rung.has(keyOf({ ...slot, kind: 'alarm' }));

  // After a flight the two counts differ, and the promise ends with the first.
  const isPastDay14 = ({ at, wall }) =>
    Math.max(at - opened.at, wall - opened.wall) > 14 * DAY;

  const settle = ring => {
    if (ring.kind === 'followUp' || ring.optional) {
      return;
    }
    if (ring.excuse) {
      count(`not rung: ${ring.excuse}`);
    } else {
      assert(isPastDay14(ring), `Missed: ${keyOf(ring)}`);
      warnBy = Math.min(warnBy, ring.at + 2 * DAY);
      count('not rung: past the cover, with a notice');
    }
  };

  const appRan = () => {
    keepsOldZone = false;
    passedUntil = 0;
    plannedIn = world.zone;
  };

  return {
    appRan,

    isWaitingForLateAlarm: () => owed.length > 0,

    appOpened: () => {
      appRan();
      opened = { at: Date.now(), wall: wallNow() };
      warnBy = Infinity;
      warned = false;
    },

    /** Call before the zone or the clock is changed. */
    leaving: ({ travels }) => {
      keepsOldZone ||= travels && world.isAndroid;
      passedUntil = Math.max(passedUntil, wallNow());
    },

    snoozed: ({ day, slot }, at) => {
      snoozes = snoozes.filter(one => one.day !== day || one.slot !== slot);
      if (day >= Math.floor(wallNow() / DAY) - 1) {
        snoozes.push({ day, slot, at });
      }
    },

    /** With `asleep`, the reason why the phone could ring nothing on time meanwhile. */
    timePassed: (from, to, asleep) => {
      const { zone } = world;
      owed.forEach(ring => (ring.excuse ||= asleep));
      for (const slot of reference.slotsBetween(from - LOOK_BACK, to, zone)) {
        // On iOS, a time that a clock change moved stays moved on a journey.
        const moved = !world.isAndroid && plannedIn !== zone;
        const at = slot.at + (moved ? skippedBy(slot.wall, plannedIn) : 0);
        if (at > from && at <= to) {
          owe(
            'alarm',
            { ...slot, shifted: at > slot.at },
            at,
            asleep || excuseFor(slot),
          );
        }
        if (at + FOLLOW_UP > from && at + FOLLOW_UP <= to) {
          owe('followUp', slot, at + FOLLOW_UP, asleep);
        }
      }
      for (const { day, slot, at, optional } of snoozes.filter(
        one => one.at <= to,
      )) {
        const found = reference.slotOn(day, slot, zone);
        if (found.at <= at || hasRung(found)) {
          owe('snooze', { ...found, optional }, at, asleep);
        }
      }
      snoozes = snoozes.filter(({ at }) => at > to);
    },

    /** Call after a change to the notebook, which can overtake a late alarm or a snooze. */
    changed: movedSlot => {
      owed = owed.filter(one => reference.toRemind(one.day, one.slot).length);
      if (movedSlot) {
        [...owed, ...snoozes].forEach(ring => (ring.optional = true));
      }
    },

    /** Gives the { day, slot, ids } that each of one instant's notifications is for. */
    heard: reminders => {
      const now = Date.now();
      const rings = reminders.map(reminder => {
        const { kind, date, slot, time, body } = reminder;
        count(`rung: ${kind}`);
        warned ||= /Open the app/.test(body);
        if (!slot) {
          return null;
        }
        const day = Date.parse(date) / DAY;
        const key = keyOf({ kind, day, slot, time });
        const ring = owed.find(one =>
          kind === 'repeat'
            ? one.kind === 'alarm' && one.slot === slot && one.at === now
            : keyOf(one) === key,
        );
        if (!ring && keepsOldZone) {
          count("excused: Android's first alarm after travel");
          return { day, slot, ids: reference.toRemind(day, slot) };
        }
        if (!ring && kind === 'repeat') {
          const isRelived = wallNow() <= passedUntil;
          assert(
            isRelived || isPastDay14({ at: now, wall: wallNow() }),
            `Not due: ${key}`,
          );
          count(
            `excused: repeat ${isRelived ? 'in hours lived twice' : 'past day 14'}`,
          );
          return null;
        }
        assert(ring, `${rung.has(key) ? 'Doubled' : 'Not due'}: ${key}`);
        if (rung.get(keyOf(ring)) === 'repeat') {
          count('excused: repeat in hours lived twice');
        }
        if (ring.shifted) {
          count("excused: moved by the old zone's clock change");
        }
        if (kind !== 'repeat') {
          assert.equal(parseInt(body, 10), ring.ids.length, `Count: ${key}`);
        }
        owed = owed.filter(one => one !== ring);
        rung.set(keyOf(ring), kind);
        return ring;
      });
      if (world.isAndroid && reminders.length > 0) {
        appRan();
      }
      owed.filter(({ at }) => at + world.lateBy <= now).forEach(settle);
      owed = owed.filter(({ at }) => at + world.lateBy > now);
      assert(warned || now < warnBy, 'Reminders ended silently');
      return rings;
    },
  };
};
