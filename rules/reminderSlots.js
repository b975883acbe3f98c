// The slots that reminders are for. `view` is { medicines, slots, days, now, zone }.
import { addDays, localDate } from './dates.js';
import { LIMITS } from './limits.js';
import { versionsAfter } from './medicineChanges.js';
import { isRunning } from './medicines.js';
import { slotRecord } from './records.js';
import { Refusal } from './refusal.js';
import { dosesOn, versionOn } from './schedule.js';
import { slotInstant } from './slots.js';
import { listOf } from './wording.js';

// A flight can put the date back by up to two days, with marks already made ahead.
const DAYS_BACK = 2;
const DAYS_AHEAD = LIMITS.daysAhead + 2;

/** The first and last date whose marks bear on reminders. */
export const markedDates = today => [
  addDays(today, -DAYS_BACK),
  addDays(today, DAYS_AHEAD),
];

const openOn = (date, { medicines, slots, days, zone }) => {
  const unmarked = dosesOn(date, medicines, days[date] ?? {}).filter(
    dose => dose.status === 'unmarked',
  );
  return slots.flatMap(slot => {
    const doses = unmarked.filter(dose => dose.slot === slot.id);
    return doses.length > 0
      ? [{ date, slot, doses, at: slotInstant(date, slot, zone) }]
      : [];
  });
};

const usesFrom = (date, slots) => medicine =>
  isRunning(medicine, date) &&
  [versionOn(medicine, date), ...versionsAfter(medicine, date)].some(version =>
    slots.some(({ id }) => version?.plan.slots.includes(id)),
  );

/** The medicines that are taken in a slot, today or later. */
export const medicinesIn = (slot, medicines, today) =>
  medicines.filter(usesFrom(today, [slot]));

export const removedSlot = (slot, medicines, today) => {
  const names = medicinesIn(slot, medicines, today).map(({ name }) => name);
  if (names.length > 0) {
    throw new Refusal(
      `This time is still used for ${listOf(names)}. Change that under Medicines first.`,
    );
  }
  return slotRecord({ ...slot, deleted: true });
};

/**
 * Slots with a dose to remind of, as { date, slot, doses, at } and earliest
 * first: the recent ones, 14 days, and on until more than `most` lie ahead
 * or a year is up. If a course goes on from there, `unsearchedFrom` is that instant.
 */
export const openSlots = (view, most) => {
  const { now, zone } = view;
  const today = localDate(now, zone);
  const [first, atLeastUntil] = markedDates(today);
  const horizon = addDays(today, LIMITS.days);
  const reminding = {
    ...view,
    medicines: view.medicines.filter(
      medicine => medicine.remind && isRunning(medicine, first),
    ),
    slots: view.slots.filter(slot => slot.enabled),
  };

  const open = [];
  let ahead = 0;
  let date = first;
  const wantsMore = () =>
    date < horizon && (date <= atLeastUntil || ahead <= most);
  const goesOn = () =>
    reminding.medicines.some(usesFrom(date, reminding.slots));
  for (; wantsMore() && goesOn(); date = addDays(date, 1)) {
    for (const found of openOn(date, reminding)) {
      open.push(found);
      ahead += found.at > now;
    }
  }
  return {
    open: open.sort((a, b) => a.at - b.at),
    unsearchedFrom: goesOn()
      ? slotInstant(date, reminding.slots[0], zone)
      : undefined,
  };
};

/** The open slot that a reminder or a snooze, each with a `date` and a `slot` id, is for. */
export const slotFor = ({ date, slot }, open) =>
  open.find(one => one.date === date && one.slot.id === slot);
