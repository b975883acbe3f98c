import { addDays, instantAt } from './dates.js';
import { LIMITS } from './limits.js';
import { slotRecord } from './records.js';
import { Refusal } from './refusal.js';

/** The slot with no time: it has no alarms and is never missed. */
export const AS_NEEDED = 'asNeeded';

/** Each intake is a mark in a slot of its own, so a day holds any number. */
export const intakeSlot = randomId => `${AS_NEEDED}-${randomId}`;

export const isIntake = mark => mark.slot.startsWith(AS_NEEDED);

const STANDARD_SLOTS = [
  { id: 'morning', label: 'Morning', time: '08:00' },
  { id: 'noon', label: 'Noon', time: '12:00' },
  { id: 'evening', label: 'Evening', time: '18:00' },
  { id: 'bedtime', label: 'Bedtime', time: '22:00' },
];

export const isStandardSlot = id => STANDARD_SLOTS.some(slot => slot.id === id);

/**
 * A notebook's timed slots in the order of the day, each as
 * { id, label, time, enabled, deleted, afterMidnight }.
 * Deleted custom slots stay in the list, because history names them.
 */
export const slotsFrom = (slotRecords = []) => {
  const slots = new Map(
    STANDARD_SLOTS.map(slot => [
      slot.id,
      { ...slot, enabled: true, deleted: false },
    ]),
  );
  for (const { slot: id, label, time, enabled, deleted } of slotRecords) {
    slots.set(id, { id, label, time, enabled, deleted });
  }
  const morning = slots.get('morning').time;
  return [...slots.values()]
    .map(slot => ({
      ...slot,
      afterMidnight: slot.id === 'bedtime' && slot.time < morning,
    }))
    .sort(
      (a, b) =>
        a.afterMidnight - b.afterMidnight ||
        (a.time > b.time) - (a.time < b.time),
    );
};

/** When a date's slot falls due. A bedtime after midnight belongs to the date before. */
export const slotInstant = (date, slot, zone) =>
  instantAt(slot.afterMidnight ? addDays(date, 1) : date, slot.time, zone);

const checkTimeIsFree = (slots, { id, time }, advice) => {
  const twin = slots.find(
    slot => !slot.deleted && slot.id !== id && slot.time === time,
  );
  if (twin) {
    throw new Refusal(`"${twin.label}" is already at ${time}. ${advice}`);
  }
};

const named = slot => ({ ...slot, label: slot.label.trim() || 'Custom time' });

export const newCustomSlot = (slots, slot) => {
  checkTimeIsFree(slots, slot, 'Use that one.');
  if (slots.filter(({ deleted }) => !deleted).length >= LIMITS.timesADay) {
    throw new Refusal(
      `A day can have up to ${LIMITS.timesADay} reminder times. Remove one under Reminders first.`,
    );
  }
  return slotRecord({ ...named(slot), enabled: true });
};

export const changedSlot = (slots, slot) => {
  checkTimeIsFree(slots, slot, 'Choose another time.');
  return slotRecord(named(slot));
};
