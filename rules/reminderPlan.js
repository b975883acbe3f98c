// The planner: a notebook and a clock in, the reminders that should be pending
// out. A reminder is { id, kind, at, title, body, owner, zone, exact }. One for
// a slot adds its date, slot and time, and unless it repeats, its medicineIds.
import { MINUTE } from './dates.js';
import { cover, LEAST_ROOM } from './reminderCover.js';
import { slotFor } from './reminderSlots.js';
import {
  doseWords,
  ENDING_WORDS,
  repeatWords,
  TEST_WORDS,
} from './reminderWording.js';

export const FOLLOW_UP_MINUTES = 30;
const FOLLOW_UPS = 2;

/** Names one ring. A slot that is moved to another time rings anew. */
export const ringKey = ({ kind, date, slot, time }) =>
  `${kind}/${date}/${slot}/${time}`;

// The zone and exactness are part of a reminder so that a change to either sets it again.
const reminder = (kind, name, fields, { owner, zone, exact }) => ({
  id: `${owner}/${kind}/${name}`,
  kind,
  owner,
  zone,
  exact,
  ...fields,
});

/** What a reminder for an open slot says, and the medicines that its buttons mark. */
export const contentOf = (kind, open, view) =>
  kind === 'repeat'
    ? repeatWords(open.slot)
    : {
        ...doseWords(kind, open, view),
        medicineIds: open.doses.map(dose => dose.medicineId),
      };

const slotReminder = (kind, open, view) => {
  const { date, slot, at } = open;
  const when = { at, date, slot: slot.id, time: slot.time };
  const fields = { ...when, ...contentOf(kind, open, view) };
  return reminder(kind, `${date}/${slot.id}`, fields, view);
};

/**
 * `slots` comes from openSlots, and `log` holds { snoozes, rung, testAt }.
 * Gives at most `room` reminders, soonest first, the slots that have yet to
 * ring (`ahead`), and the `last` of them that is covered.
 */
export const planReminders = (slots, log, room, view) => {
  const { open } = slots;
  const { now, preferences } = view;
  const rung = new Set(log.rung.map(({ key }) => key));
  const isToCome =
    kind =>
    ({ date, slot, at }) =>
      at > now &&
      !rung.has(ringKey({ kind, date, slot: slot.id, time: slot.time }));
  const ahead = open.filter(isToCome('alarm'));

  const snoozed = log.snoozes.flatMap(snooze => {
    const found = slotFor(snooze, open);
    return found && !ahead.includes(found) ? [{ ...found, at: snooze.at }] : [];
  });
  const extras = snoozed.map(one => slotReminder('snooze', one, view));
  if (log.testAt) {
    extras.push(reminder('test', 0, { at: log.testAt, ...TEST_WORDS }, view));
  }

  const isSnoozedPast = ({ date, slot, at }) =>
    slotFor({ date, slot: slot.id }, snoozed)?.at >= at;
  const spare = Math.max(room - LEAST_ROOM - extras.length, 0);
  const followUps = (preferences.followUp ? open : [])
    .filter(({ doses, at }) => doses.some(dose => dose.plannedAt <= at))
    .map(one => ({ ...one, at: one.at + FOLLOW_UP_MINUTES * MINUTE }))
    .filter(isToCome('followUp'))
    .filter(one => !isSnoozedPast(one))
    .slice(0, Math.min(FOLLOW_UPS, spare));
  extras.push(...followUps.map(one => slotReminder('followUp', one, view)));

  const { alarms, endings, last } = cover(
    { ...slots, ahead },
    room - extras.length,
    view,
  );
  const reminders = [
    ...extras,
    ...alarms.map(one =>
      slotReminder(one.weekly ? 'repeat' : 'alarm', one, view),
    ),
    ...endings.map((at, n) =>
      reminder('ending', n, { at, ...ENDING_WORDS }, view),
    ),
  ];
  return { reminders: reminders.sort((a, b) => a.at - b.at), ahead, last };
};
