// Fits the lines of one drug around the courses of it that a notebook has. The
// lines move together, so two strengths or the steps of a taper stay in step.
import { addDays, daysFrom, laterOf } from '../dates.js';
import * as field from '../fields.js';
import { LIMITS } from '../limits.js';
import { timedSlots } from '../schedule.js';
import {
  asDispensed,
  endedBefore,
  endOf,
  movedTo,
  overlaps,
} from './courses.js';
import { isSameDose, lastPlanOf } from './drugs.js';
import { daysInUse, firstFreeDay } from './taken.js';

/** The answer to "from when?" that leaves the running course as it is. */
export const NOT_STARTED = 'notStarted';

const firstOf = dates => [...dates].sort()[0];
const lastOf = dates => dates.reduce(laterOf);

const isAsNeeded = plan => Boolean(plan) && timedSlots(plan).length === 0;

/** For each line, the course that it carries on; null unless the whole regimen is unchanged. */
const continuedBy = (lines, running) => {
  const latestFirst = running
    .filter(medicine => !medicine.hiddenOn)
    .sort((a, b) => (endOf(a) < endOf(b) ? 1 : -1));
  const continued = lines.map(line =>
    latestFirst.find(medicine => isSameDose(line, medicine)),
  );
  if (
    new Set(continued.filter(Boolean)).size < lines.length ||
    lines.some(line => line.startDate !== lines[0].startDate)
  ) {
    return null;
  }
  const since = firstOf(continued.map(medicine => medicine.startDate));
  // An as-needed supply beside a timed course is renewed in its own time.
  const isDropped = medicine =>
    !continued.includes(medicine) &&
    endOf(medicine) >= since &&
    lines.some(
      ({ plan }) => isAsNeeded(plan) === isAsNeeded(lastPlanOf(medicine)),
    );
  return running.some(isDropped) ? null : continued;
};

const carriedOn = (line, medicine, ended, days) =>
  medicine.endDate === null
    ? { kind: 'stock', medicine }
    : {
        kind: 'refill',
        course: movedTo(
          asDispensed(line),
          firstFreeDay(
            addDays(medicine.endDate, 1),
            [medicine, ...ended],
            days,
          ),
          lastPlanOf(medicine)?.repeat,
        ),
      };

const withNoDays = course => ({
  ...course,
  endDate: addDays(course.startDate, -1),
});

/** The course without its days up to and including a date. */
const after = (course, date) =>
  date >= endOf(course)
    ? withNoDays(course)
    : { ...course, startDate: laterOf(course.startDate, addDays(date, 1)) };

const begunOn = (courses, from) => {
  const delay = daysFrom(firstOf(courses.map(one => one.startDate)), from);
  return courses.map(one => movedTo(one, addDays(one.startDate, delay)));
};

const changed = (courses, running, earliest, { today, key, from }) => {
  const lastDay =
    running.every(({ endDate }) => endDate) && lastOf(running.map(endOf));
  const soonest = laterOf(
    earliest,
    lastDay && lastDay < today ? earliest : today,
  );
  const offered = [
    soonest,
    lastDay ? laterOf(soonest, addDays(lastDay, 1)) : soonest,
  ];
  const starts =
    field.date.safeParse(from).success &&
    from >= earliest &&
    from <= lastOf([...offered, addDays(today, LIMITS.days)]);
  const question = {
    key,
    running,
    earliest,
    offered: [...new Set(offered)],
    isAnswered: starts || from === NOT_STARTED,
  };
  return (starts ? begunOn(courses, from) : courses.map(withNoDays)).map(
    course => ({
      kind: 'change',
      course,
      question,
      from: starts ? from : null,
    }),
  );
};

const placeAfter = (lines, earlier, context) => {
  const { days, today, dispensedOn } = context;
  const courses = lines.map(asDispensed);
  const asNew = list => list.map(course => ({ kind: 'new', course }));
  const start = firstOf(lines.map(line => line.startDate));
  const earliest = firstFreeDay(start, earlier, days);
  const lastTaken = addDays(earliest, -1);
  const running = earlier.filter(
    one => !one.deleted && overlaps(one, { startDate: start, endDate: null }),
  );

  if (!running.some(one => courses.some(course => overlaps(one, course)))) {
    const isUntouched =
      start >= today && earlier.every(one => one.dispensedOn !== dispensedOn);
    const free = isUntouched
      ? begunOn(courses, earliest)
      : courses.map(course => after(course, lastTaken));
    return asNew(free.map(course => endedBefore(course, running)));
  }
  const continued = continuedBy(lines, running);
  if (continued) {
    const ended = earlier.filter(one => !running.includes(one));
    return lines.map((line, n) => carriedOn(line, continued[n], ended, days));
  }
  if (courses.every(course => endOf(course) < today)) {
    const lastInUse = lastOf([lastTaken, ...running.map(endOf)]);
    return asNew(courses.map(course => after(course, lastInUse)));
  }
  return changed(courses, running, earliest, context);
};

/**
 * A placement for each line, as { kind, course }: new, refill, stock (with the
 * `medicine` instead of a course) or change (with its `question`). `context` is
 * { days, today, dispensedOn, key, from }; `from` answers the question `key`.
 */
export const placeRegimen = (lines, medicines, context) => {
  const lastDay = lastOf(lines.map(asDispensed).map(endOf));
  const isLater = ({ dispensedOn, startDate }) =>
    dispensedOn ? dispensedOn > context.dispensedOn : startDate > lastDay;
  const later = medicines.filter(one => !one.deleted && isLater(one));
  const earlier = medicines.filter(one => !later.includes(one));
  return placeAfter(lines, earlier, context).map(placement => ({
    ...placement,
    course:
      placement.course &&
      endedBefore(placement.course, daysInUse(later, context.days)),
  }));
};
