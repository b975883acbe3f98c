// What happens when a notification is delivered, tapped or answered, whether or
// not the app is open.
import { addDays, localDate, MINUTE } from '../../rules/dates';
import { medicinesFrom } from '../../rules/medicines';
import { markRecord } from '../../rules/records';
import { lastRingOf } from '../../rules/reminderCover';
import { withSnooze } from '../../rules/reminderLog';
import { isCountedIn } from '../../rules/reminderPlan';
import { NEWS } from '../../rules/reminderWording';
import { dosesOn } from '../../rules/schedule';
import { currentZone } from '../device/clock';
import { announce } from '../device/notifications';
import { readOwner } from '../storage/deviceState';
import { openNotebook } from '../storage/notebook';
import { reconcile, reconcileWith } from './reconcile';
import { openOnTap } from './taps';

const today = () => localDate(Date.now(), currentZone());

const tell = (name, { date = '', slot = '' } = {}) =>
  announce({ ...NEWS[name], id: name, opens: 'Today', date, slot });

/** Marks only the medicines that the notification counted, and none that is marked already. */
const writeMarks = async (reminder, status) => {
  const { owner, date, slot } = reminder;
  if (owner !== (await readOwner())) {
    return;
  }
  const notebook = openNotebook(owner);
  const counted = medicinesFrom((await notebook.load()).records).filter(
    ({ id }) => isCountedIn(reminder, id),
  );
  const marks = dosesOn(date, counted, {})
    .filter(dose => dose.slot === slot)
    .map(dose => markRecord({ ...dose, status, markedAt: Date.now() }));
  await notebook.update(
    marks,
    (stored, mark) => (stored?.status ?? 'unmarked') === 'unmarked' && mark,
  );
};

const markAs = status => async reminder => {
  await writeMarks(reminder, status).catch(() => tell('notMarked', reminder));
  await reconcile();
};

const snooze = async reminder => {
  const { owner, date } = reminder;
  // Ringing for a dose of days ago could lead to taking it on top of today's.
  if (date < addDays(today(), -1)) {
    await Promise.all([tell('tooOld'), reconcile()]);
    return;
  }
  const { error } = await reconcileWith((log, { now, preferences }) => {
    // iOS drops milliseconds, and would ring just before the snooze was due.
    const at = now - (now % 1000) + preferences.snoozeMin * MINUTE;
    return log.owner === owner ? withSnooze(log, reminder, { at, now }) : log;
  });
  if (error) {
    await tell('notSnoozed', reminder);
  }
};

const tap = ({ owner, kind, opens = 'Today', date, slot }) => {
  // A repeat speaks of today, so it never opens an earlier day.
  const hasSlot = kind === 'repeat' ? date === today() : slot;
  openOnTap({ owner, screen: opens, params: hasSlot ? { date, slot } : {} });
};

const PRESSES = {
  tap,
  snooze,
  taken: markAs('taken'),
  skip: markAs('skipped'),
};

// One press can arrive by either handler, and again as the one that opened the app.
const answered = new Set();

/** `action` is "delivered", "tap" or a button's id. Resolves once all is written. */
export const answer = async (action, reminder) => {
  if (action === 'delivered') {
    if (reminder.kind !== 'news' && (await reconcile()).justMoved) {
      await tell('moved');
    }
    return;
  }
  const press = JSON.stringify([action, reminder]);
  if (!answered.has(press)) {
    answered.add(press);
    await PRESSES[action](lastRingOf(reminder, Date.now()));
  }
};
