// Schedules in plain words.
import { shortDate } from './dates.js';
import { nearestDay } from './medicines.js';
import { amountIn, versionOn } from './schedule.js';
import { AS_NEEDED, isStandardSlot } from './slots.js';
import { withThousands } from './text.js';
import { formatAmount } from './units.js';

export const NEEDS_CONFIRMING = 'Schedule needs confirming';
export const NEEDS_NO_SCHEDULE = 'No schedule needed';

export const WEEKDAYS = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

export const countOf = (count, noun) =>
  `${withThousands(count)} ${noun}${count === 1 ? '' : 's'}`;

export const listOf = words =>
  words.length > 1
    ? `${words.slice(0, -1).join(', ')} and ${words.at(-1)}`
    : words.join('');

export const slotLabel = (id, slots) =>
  id.startsWith(AS_NEEDED)
    ? 'As needed'
    : (slots.find(slot => slot.id === id)?.label ?? 'Custom time');

const slotPhrase = (id, slots) => {
  const custom = !isStandardSlot(id) && slots.find(slot => slot.id === id);
  return custom ? `at ${custom.time}` : slotLabel(id, slots).toLowerCase();
};

const repeatPhrase = repeat => {
  if (repeat.kind === 'weekdays') {
    return `on ${listOf(repeat.weekdays.map(day => `${WEEKDAYS[day]}s`))}`;
  }
  if (repeat.kind === 'cycle') {
    return repeat.on === 1
      ? `every ${repeat.off + 1} days`
      : `${repeat.on} days on and ${repeat.off} off`;
  }
  return '';
};

/** Compares slot ids by the order of the day, with "as needed" last. */
export const bySlotOrder = slots => {
  const places = new Map(slots.map((slot, place) => [slot.id, place]));
  const placeOf = id => places.get(id) ?? slots.length;
  return (one, other) => placeOf(one) - placeOf(other);
};

/** "1 tablet, morning and evening" or "2 tablets morning and 1 tablet evening, on Mondays". */
export const describePlan = (plan, slots) => {
  const times = [...plan.slots].sort(bySlotOrder(slots)).map(id => ({
    when: slotPhrase(id, slots),
    amount: formatAmount(amountIn(plan, id), plan.unit),
  }));
  const doses = times.every(({ amount }) => amount === times[0].amount)
    ? `${times[0].amount}, ${listOf(times.map(({ when }) => when))}`
    : listOf(times.map(({ amount, when }) => `${amount} ${when}`));
  return [doses, repeatPhrase(plan.repeat)].filter(Boolean).join(', ');
};

/** "until 12 Jan", "from 9 Jan, ongoing", "ended 2 Jan" or "stopped 3 Jan". */
export const describeCourse = ({ startDate, endDate, stoppedOn }, today) => {
  if (endDate !== null && endDate < today) {
    return stoppedOn
      ? `stopped ${shortDate(stoppedOn, today)}`
      : `ended ${shortDate(endDate, today)}`;
  }
  const end = endDate ? `until ${shortDate(endDate, today)}` : 'ongoing';
  return startDate > today
    ? `from ${shortDate(startDate, today)}, ${end}`
    : end;
};

/** A medicine's dosage on the day of its course that is nearest to today. */
export const describeDosage = (medicine, slots, today) => {
  const version = versionOn(medicine, nearestDay(medicine, today));
  if (version) {
    return describePlan(version.plan, slots);
  }
  return medicine.isSupply ? NEEDS_NO_SCHEDULE : NEEDS_CONFIRMING;
};

export const capitalised = words => words[0].toUpperCase() + words.slice(1);
