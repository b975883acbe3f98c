// What each kind of reminder says, and the buttons that it carries.
import { formatDate } from './dates.js';
import { formatAmount } from './units.js';
import { countOf } from './wording.js';

export const BUTTON_TITLES = { taken: 'Taken', skip: 'Skip', snooze: 'Snooze' };

const ALL_BUTTONS = Object.keys(BUTTON_TITLES);

// A repeat outlives the plan that made it, so it must not mark anything.
export const BUTTONS = {
  alarm: ALL_BUTTONS,
  snooze: ALL_BUTTONS,
  followUp: ALL_BUTTONS,
  repeat: ['snooze'],
};

const LEADS = { alarm: '', snooze: 'Snoozed: ', followUp: 'Not marked yet: ' };
const MOST_NAMES = 10;

export const slotTitle = ({ label, time }) => `${label}, ${time}`;

const nameLines = doses => {
  const lines = doses
    .map(({ medicine, amount, unit }) => {
      const name = `${medicine.name} ${medicine.strength}`.trim();
      return `${name}: ${formatAmount(amount, unit)}`;
    })
    .sort();
  return lines.length > MOST_NAMES
    ? [...lines.slice(0, MOST_NAMES), `and ${lines.length - MOST_NAMES} more`]
    : lines;
};

export const doseWords = (kind, { date, slot, doses }, showNames) => ({
  title: LEADS[kind] + slotTitle(slot),
  body: [
    `${countOf(doses.length, 'medicine')} for ${formatDate(date, 'ddd D MMM')}`,
    ...(showNames ? nameLines(doses) : []),
  ].join('\n'),
});

export const repeatWords = slot => ({
  title: "Check today's medicines",
  body: `${slotTitle(slot)}. Open the app to see what is due.`,
});

export const ENDING_WORDS = {
  title: 'Open the app to keep your reminders',
  body: "Your reminders have run out. Open the app to check today's medicines and set the next ones.",
};

export const TEST_WORDS = {
  title: 'Test reminder',
  body: 'Your reminders will look and sound like this.',
};
