// The fewest changes that take a phone from what it holds to what is planned.
import { HOUR } from './dates.js';
import { lastRingOf } from './reminderCover.js';
import {
  contentOf,
  isCountedIn,
  planReminders,
  slotReminder,
} from './reminderPlan.js';
import { openSlots, slotFor } from './reminderSlots.js';

const isSame = (one, other) =>
  Object.keys(one).every(key => one[key] === other?.[key]);
const byId = reminders => new Map(reminders.map(one => [one.id, one]));

const idsMissingFrom = (kept, reminders) =>
  reminders.map(({ id }) => id).filter(id => !kept.has(id));

/** A reminder whose time has come, as it should read now; or nothing, if it should go. */
const stillStanding = (reminder, open, view) => {
  const { now } = view;
  const ring = lastRingOf(reminder, now);
  // The hour keeps slots that are minutes apart from clearing each other away.
  const isFresh = now - ring.at < HOUR;
  if (!ring.slot) {
    return isFresh && reminder;
  }
  const found = slotFor(ring, open);
  const nextHasBegun = () => open.some(({ at }) => at > found.at && at <= now);
  if (!found || (!isFresh && nextHasBegun())) {
    return false;
  }
  // Its date is known now, and a week on it would be mistaken.
  if (ring.kind === 'repeat') {
    return slotReminder('alarm', found, view);
  }
  const doses = found.doses.filter(dose => isCountedIn(ring, dose.medicineId));
  return (
    doses.length > 0 && {
      ...reminder,
      ...contentOf(ring.kind, { ...found, doses }, view),
    }
  );
};

/** One notification for each slot: the latest, unless the slot is to ring again. */
const toKeepShowing = (shown, ringingLater, open, view) => {
  const latest = new Map();
  for (const reminder of [...shown].sort((a, b) => a.at - b.at)) {
    const found = slotFor(lastRingOf(reminder, view.now), open);
    const standing = stillStanding(reminder, open, view);
    if (standing && !ringingLater.includes(found)) {
      latest.set(found ?? reminder.kind, standing);
    }
  }
  return [...latest.values()];
};

/** The next alarm and the last, or null if there is none. `isWhole` says that no dose lies beyond. */
const coverOf = ({ reminders, last }) => {
  const next = reminders.find(({ slot, kind }) => slot && kind !== 'followUp');
  return next
    ? {
        next,
        until: (last ?? next).at,
        isWhole: reminders.every(({ kind }) => kind !== 'ending'),
      }
    : null;
};

/**
 * Gives the ids to `cancel` and `dismiss`, the reminders to `schedule` and
 * `reword`, all that are then `pending`, and the `cover` that they give.
 * With `view.afresh`, what the phone lists is not trusted to be set.
 */
export const reminderChanges = ({ pending, shown }, log, view) => {
  const { now, zone, capacity } = view;
  const slots = openSlots(view, capacity);
  const { open } = slots;
  // An inexact alarm can be minutes late. Cancelling it meanwhile would lose it.
  const late = pending
    .filter(one => one.at <= now && one.kind !== 'repeat' && one.zone === zone)
    .filter(one => stillStanding(one, open, view));
  const plan = planReminders(slots, log, capacity - late.length, view);
  const wanted = byId([...late, ...plan.reminders]);

  const snoozed = log.snoozes.flatMap(snooze => slotFor(snooze, open) ?? []);
  const showing = toKeepShowing(shown, [...plan.ahead, ...snoozed], open, view);

  const changedFrom = before => one => !isSame(one, before.get(one.id));
  return {
    cancel: idsMissingFrom(wanted, pending),
    schedule: plan.reminders.filter(
      changedFrom(byId(view.afresh ? [] : pending)),
    ),
    dismiss: idsMissingFrom(byId(showing), shown),
    reword: showing.filter(changedFrom(byId(shown))),
    pending: [...wanted.values()],
    cover: coverOf(plan),
  };
};
