// What each kind of reminder says, and the buttons that it carries.
import { formatDate, HOUR } from './dates.js';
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

const slotTitle = ({ label, time }) => `${label}, ${time}`;

const nameLines = (doses, medicines) => {
  const byId = new Map(medicines.map(medicine => [medicine.id, medicine]));
  const lines = doses
    .map(({ medicineId, amount, unit }) => {
      const medicine = byId.get(medicineId);
      const name = `${medicine.name} ${medicine.strength}`.trim();
      return `${name}: ${formatAmount(amount, unit)}`;
    })
    .sort();
  return lines.length > MOST_NAMES
    ? [...lines.slice(0, MOST_NAMES), `and ${lines.length - MOST_NAMES} more`]
    : lines;
};

export const doseWords = (kind, { date, slot, doses }, view) => ({
  title: LEADS[kind] + slotTitle(slot),
  body: [
    `${countOf(doses.length, 'medicine')} for ${formatDate(date, 'ddd D MMM')}`,
    ...(view.preferences.showNames ? nameLines(doses, view.medicines) : []),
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

export const NEWS = {
  notMarked: {
    title: 'Your answer was not saved',
    body: 'Open the app and mark the dose there.',
  },
  notSnoozed: {
    title: 'Your snooze may not ring',
    body: 'Open the app to check your medicines.',
  },
  tooOld: {
    title: 'That reminder is too old to snooze',
    body: "Open the app to check today's medicines.",
  },
  moved: {
    title: 'Your time zone has changed',
    body: "Reminders now follow local time. Open the app to check today's medicines.",
  },
};

/** How long ago the last dose in `days` was taken, as a sentence; blank if none was. */
export const sinceLastDose = (days, now) => {
  const times = Object.values(days)
    .flatMap(Object.values)
    .filter(({ status }) => status === 'taken')
    .map(({ markedAt }) => markedAt);
  if (times.length === 0) {
    return '';
  }
  const hours = Math.floor((now - Math.max(...times)) / HOUR);
  return `Your last dose was ${hours < 1 ? 'less than an hour' : countOf(hours, 'hour')} ago.`;
};
