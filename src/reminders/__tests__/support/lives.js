// Random patients: a phone, a regimen, and what they do over the weeks.
import fc from 'fast-check';

const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const oneIn = n => between(1, n).map(drawn => drawn === 1);
const weighted = (...choices) =>
  fc.oneof(...choices.map(([weight, arbitrary]) => ({ weight, arbitrary })));

// Santiago changes its clocks at midnight, and Lord Howe by half an hour.
const zone = fc.constantFrom(
  'Asia/Tokyo',
  'Europe/Berlin',
  'Europe/London',
  'America/Los_Angeles',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
  'Pacific/Honolulu',
);

// The small hours are where midnight and clock changes bite.
const minutes = weighted(
  [3, between(0, 287).map(n => n * 5)],
  [1, between(0, 12).map(n => n * 15)],
);

// Stands for any one of a list: the medicines, the slots or the notifications.
const which = between(0, 839);

const plan = fc.record({
  slots: weighted(
    [3, fc.array(which, { minLength: 1, maxLength: 4 })],
    [1, fc.constant([0, 1, 2, 3, 4, 5, 6, 7])],
  ),
  repeat: weighted(
    [4, fc.constant({})],
    [
      1,
      fc.record({
        weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
      }),
    ],
    [1, fc.record({ on: between(1, 21), off: between(1, 7) })],
  ),
  inDays: weighted([3, fc.constant(0)], [1, between(1, 20)]),
});

const course = fc.record({
  plan,
  days: fc.option(between(1, 70), { freq: 3 }),
});

const act = (name, fields) => fc.record({ name: fc.constant(name), ...fields });

const step = fc.record({
  wait: weighted(
    [20, between(1, 40)],
    [20, between(41, 1440)],
    [4, between(1440, 5 * 1440)],
    [1, between(13 * 1440, 40 * 1440)],
  ),
  staysOpen: oneIn(4),
  act: weighted(
    [
      10,
      act('answer', {
        button: fc.constantFrom('Taken', 'Skip', 'Snooze'),
        after: weighted([3, between(0, 40)], [1, between(41, 600)]),
        which,
      }),
    ],
    [6, act('mark', { inDays: between(-1, 1), slot: which, all: oneIn(2) })],
    [2, act('open')],
    [1, act('add', { course })],
    [2, act('replan', { which, plan })],
    [1, act('end', { which, deletes: oneIn(2) })],
    [1, act('switchMedicine', { which })],
    [1, act('switchSlot', { which })],
    [2, act('moveSlot', { which, minutes })],
    [1, act('forceStop')],
    [1, act('switchOff', { minutes: between(2, 600) })],
    [1, act('correctClock', { minutes: between(-90, 90) })],
    [2, act('travel', { zone })],
  ),
});

export const life = fc.record({
  // iOS has the tighter budget, and no chance to put things right at each delivery.
  phone: weighted(
    [3, fc.constant('ios')],
    [1, fc.constantFrom('android', 'android, inexact')],
  ),
  zone,
  // Each start has clock changes within 60 days.
  start: fc
    .tuple(fc.constantFrom('2027-02-20', '2027-09-01'), between(0, 30 * 1440))
    .map(([date, later]) => Date.parse(date) + later * 60000),
  customTimes: weighted(
    [1, fc.array(minutes, { maxLength: 3 })],
    [1, fc.array(minutes, { minLength: 4, maxLength: 4 })],
  ),
  preferences: fc.record({
    snoozeMin: fc.constantFrom(5, 10, 15),
    followUp: oneIn(3),
    showNames: oneIn(3),
  }),
  courses: fc.array(course, { minLength: 1, maxLength: 4 }),
  steps: fc.array(step, { minLength: 60, maxLength: 60 }),
});
