// The planner: a notebook and a clock in, the reminders that should be pending
// out. Their kinds are alarm, repeat, snooze, followUp, ending and test. Apart
// from the instant `at`, a reminder's fields are strings.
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

// Moving the morning can move a bedtime by a day while its time stays the same.
const timeOf = slot => (slot.afterMidnight ? `${slot.time}+1` : slot.time);

/** Names one ring. A slot that is moved to another time rings anew. */
export const ringKey = ({ kind, date, slot, time }) =>
  `${kind}/${date}/${slot}/${time}`;

export const isCountedIn = ({ medicineIds }, id) =>
  medicineIds.split(',').includes(id);

/** What a reminder for an open slot says, and the medicines that its buttons mark. */
export const contentOf = (kind, open, view) => {
  if (kind === 'repeat') {
    return { ...repeatWords(open.slot), medicineIds: '' };
  }
  const { title, body } = doseWords(kind, open, view);
  const medicineIds = open.doses.map(dose => dose.medicineId).join();
  return { title, body, medicineIds };
};

// The zone and timing are part of a reminder so that a change to either sets it again.
const reminder = (kind, name, when, content, { owner, zone, timing }) => ({
  id: `${owner}/${kind}/${name}`,
  kind,
  at: when.at,
  date: when.date ?? '',
  slot: when.slot?.id ?? '',
  time: when.slot ? timeOf(when.slot) : '',
  title: content.title,
  body: content.body,
  medicineIds: content.medicineIds ?? '',
  owner,
  zone,
  timing,
});

export const slotReminder = (kind, open, view) =>
  reminder(
    kind,
    `${open.date}/${open.slot.id}`,
    open,
    contentOf(kind, open, view),
    view,
  );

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
      !rung.has(ringKey({ kind, date, slot: slot.id, time: timeOf(slot) }));
  const ahead = open.filter(isToCome('alarm'));

  const snoozed = log.snoozes.flatMap(snooze => {
    const found = slotFor(snooze, open);
    return found && !ahead.includes(found) ? [{ ...found, at: snooze.at }] : [];
  });
  const extras = snoozed.map(one => slotReminder('snooze', one, view));
  if (log.testAt) {
    extras.push(reminder('test', 0, { at: log.testAt }, TEST_WORDS, view));
  }

  const isSnoozedPast = ({ date, slot, at }) =>
    slotFor({ date, slot: slot.id }, snoozed)?.at >= at;
  const spare = Math.max(room - LEAST_ROOM - extras.length, 0);
  const followUps = (preferences.followUp ? open : [])
    .filter(({ at }) => at <= (ahead[FOLLOW_UPS - 1]?.at ?? Infinity))
    .filter(({ doses, at }) => doses.some(dose => dose.plannedAt <= at))
    .map(one => ({ ...one, at: one.at + FOLLOW_UP_MINUTES * MINUTE }))
    .filter(isToCome('followUp'))
    .filter(one => !isSnoozedPast(one))
    .slice(0, Math.min(FOLLOW_UPS, spare));
  extras.push(...followUps.map(one => slotReminder('followUp', one, view)));

  const { alarms, isWeekly, endings, last } = cover(
    { ...slots, ahead },
    room - extras.length,
    view,
  );
  const reminders = [
    ...extras,
    ...alarms.map(one =>
      slotReminder(isWeekly(one) ? 'repeat' : 'alarm', one, view),
    ),
    ...endings.map((at, n) =>
      reminder('ending', n, { at }, ENDING_WORDS, view),
    ),
  ];
  return { reminders: reminders.sort((a, b) => a.at - b.at), ahead, last };
};
