import fc from 'fast-check';
import moment from 'moment-timezone';
import { instantAt, localDate, localTime } from '../dates.js';
import {
  changePlan,
  deleteMedicine,
  newMedicine,
  stopMedicine,
} from '../medicineChanges.js';
import { medicinesFrom } from '../medicines.js';
import { dosesOn } from '../schedule.js';

// Across a new year and a leap day.
const CALENDAR = Array.from({ length: 100 }, (_, n) =>
  moment.utc('2027-12-10').add(n, 'days'),
);
const dateOf = day => CALENDAR[day].format('YYYY-MM-DD');

const aDay = fc.nat(CALENDAR.length - 1);
const aSpan = fc.integer({ min: 1, max: 21 });
const anAmount = fc.constantFrom(0.5, 1, 2, 3);
const aPlan = fc.record({
  slots: fc.subarray(['morning', 'noon', 'bedtime', 'asNeeded'], {
    minLength: 1,
  }),
  dose: anAmount,
  slotDoses: fc.dictionary(fc.constantFrom('morning', 'noon'), anAmount),
  unit: fc.constant('tablet'),
  repeat: fc.oneof(
    fc.constant({ kind: 'daily' }),
    fc.record({
      kind: fc.constant('weekdays'),
      weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
    }),
    fc.record({
      kind: fc.constant('cycle'),
      on: aSpan,
      off: aSpan,
      anchor: aDay.map(dateOf),
    }),
  ),
});
const aChange = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({ plan: aPlan, from: aDay, keepLater: fc.boolean() }),
  },
  { weight: 1, arbitrary: fc.record({ stopFrom: aDay }) },
);

/** A paper calendar: each change is pencilled over the days that it reaches. */
const onPaper = ({ start, days, plan, changes, deletedFrom }) => {
  const paper = CALENDAR.map((_, day) => ({
    plan,
    inCourse: day >= start && (days === null || day < start + days),
  }));
  const strikeOut = from =>
    paper.slice(from).forEach(square => (square.inCourse = false));
  for (const change of changes) {
    if (!change.plan) {
      strikeOut(change.stopFrom);
      continue;
    }
    const first = Math.max(start, change.from);
    for (let day = first; day < paper.length; day++) {
      if (day > first && paper[day].beginsChange && change.keepLater) {
        break;
      }
      paper[day].plan = change.plan;
      paper[day].beginsChange = day === first;
    }
  }
  strikeOut(deletedFrom ?? paper.length);

  const isOn = ({ kind, weekdays, on, off, anchor }, day) => {
    if (kind !== 'cycle') {
      return kind === 'daily' || weekdays.includes(CALENDAR[day].day());
    }
    const rhythm = [...Array(on).fill(true), ...Array(off).fill(false)];
    return rhythm.at(
      CALENDAR[day].diff(moment.utc(anchor), 'days') % rhythm.length,
    );
  };
  return paper.map((square, day) =>
    square.inCourse && isOn(square.plan.repeat, day)
      ? square.plan.slots
          .filter(slot => slot !== 'asNeeded')
          .map(slot => [slot, square.plan.slotDoses[slot] ?? square.plan.dose])
      : [],
  );
};

const byTheRules = ({ start, days, plan, changes, deletedFrom }) => {
  const records = new Map();
  const save = saved => saved.forEach(record => records.set(record.id, record));
  const medicine = () => medicinesFrom([...records.values()])[0];
  save(
    newMedicine({ startDate: dateOf(start), days, plan }, { id: 'a', now: 0 }),
  );
  for (const { plan: next, from, keepLater, stopFrom } of changes) {
    save(
      next
        ? changePlan(medicine(), next, {
            from: dateOf(from),
            keepLater,
            now: 0,
          })
        : [stopMedicine(medicine(), dateOf(stopFrom))],
    );
  }
  if (deletedFrom !== null) {
    save([deleteMedicine(medicine(), dateOf(deletedFrom))]);
  }
  const medicines = [medicine()];
  return CALENDAR.map((_, day) =>
    dosesOn(dateOf(day), medicines, {}).map(dose => [dose.slot, dose.amount]),
  );
};

test('any course, with any edits, stops and deletion, gives the doses of a paper calendar', () => {
  const aCourse = fc.record({
    start: fc.nat(30),
    days: fc.option(fc.integer({ min: 1, max: 90 }), { freq: 2 }),
    plan: aPlan,
    changes: fc.array(aChange, { maxLength: 6 }),
    deletedFrom: fc.option(aDay, { freq: 2 }),
  });
  fc.assert(
    fc.property(aCourse, course => {
      expect(byTheRules(course)).toEqual(onPaper(course));
    }),
    { seed: 2027, numRuns: 400 },
  );
});

test.each([
  ['a skipped time moves forward', '2027-03-28', '2027-03-28T01:30Z', '03:30'],
  ['a repeated time is the first', '2027-10-31', '2027-10-31T00:30Z', '02:30'],
])('when the clocks change, %s', (_, date, utc, time) => {
  const instant = instantAt(date, '02:30', 'Europe/Berlin');
  expect(instant).toBe(Date.parse(utc));
  expect(localDate(instant, 'Europe/Berlin')).toBe(date);
  expect(localTime(instant, 'Europe/Berlin')).toBe(time);
});
