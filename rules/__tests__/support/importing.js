import { addDays, datesBetween } from '../../dates';
import { planImport } from '../../dispensing/importing';
import { planWithdrawal } from '../../dispensing/withdrawal';
import { byDay } from '../../history';
import { medicinesFrom } from '../../medicines';
import { markRecord } from '../../records';
import { recordSchema } from '../../recordSchema';
import { dosesOn } from '../../schedule';
import { aLine } from '../../../server/__tests__/support/dispensings';

/** Day 1 is 1 February 2027. */
export const day = n => addDays('2027-01-31', n);

/** Each of `lines` changes the usual one: 5 mg, 1 tablet each morning for 28 days. */
export const dispensed = (id, n, lines = [{}], source = 'pharmacy') => ({
  id,
  source,
  pharmacyId: null,
  pharmacyName: 'Sample Pharmacy',
  prescriberName: '',
  dispensedOn: day(n),
  lines: lines.map((line, place) => ({
    ...aLine({ startDate: day(n), ...line }),
    ...(line.plan === null && { plan: null }),
    id: `${id}-${place + 1}`,
  })),
});

/** A notebook in memory. Its methods take the number of the day on which they happen. */
export const aNotebook = () => {
  const byId = new Map();
  const save = drafts =>
    drafts
      .filter(draft => !byId.get(draft.id)?.deleted)
      .map(draft =>
        recordSchema.parse({ ...draft, updatedAt: 1, deviceId: 'a' }),
      )
      .forEach(record => byId.set(record.id, record));
  const records = () => [...byId.values()];
  const medicines = () => medicinesFrom(records());
  const viewOn = n => ({
    records: records(),
    dispensings: records().filter(({ kind }) => kind === 'dispensing'),
    days: byDay(records()),
    taken: {},
    today: day(n),
    now: 1,
  });
  const dosesOf = date =>
    dosesOn(date, medicines(), byDay(records())[date] ?? {});
  const plan = (n, dispensing, answers) =>
    planImport([dispensing], viewOn(n), answers);

  return {
    save,
    medicines,
    plan,
    doses: n =>
      dosesOf(day(n)).map(dose => `${dose.slot} ${dose.amount} ${dose.status}`),
    /** One digit for each day: the tablets that are due on it. */
    amounts: (from, to) =>
      datesBetween(day(from), day(to))
        .map(date => dosesOf(date).reduce((sum, dose) => sum + dose.amount, 0))
        .join(''),
    take: (n, slot = 'morning') =>
      save(
        dosesOf(day(n))
          .filter(dose => dose.slot === slot)
          .map(dose => markRecord({ ...dose, status: 'taken', markedAt: 1 })),
      ),
    add: (...how) => {
      const planned = plan(...how);
      expect(planned.unanswered).toEqual([]);
      save(planned.writes.flatMap(write => write.records));
      return planned;
    },
    withdraw: (n, dispensing) => {
      const planned = planWithdrawal(dispensing, viewOn(n));
      save(planned?.records ?? []);
      return planned;
    },
  };
};
