import assert from 'node:assert/strict';
import { test } from 'node:test';
import { datesBetween } from '../../rules/dates.js';
import { newMedicine } from '../../rules/medicineChanges.js';
import * as build from '../../rules/records.js';
import { countByStatus } from '../../rules/schedule.js';
import { makePatient, makeStaff, standInFor } from './support/index.js';
import { aMark, NOW, stamped, sync } from './support/records.js';
import { readShared, shareWith } from './support/sharing.js';

// NOW is 18:00 on 2027-02-10 in Tokyo, so the first shared day is 2027-01-12.
const PLAN = {
  slots: ['evening', 'morning'],
  dose: 1,
  slotDoses: {},
  unit: 'tablet',
  repeat: { kind: 'daily' },
};

const course = (id, startDate, days, fields) =>
  newMedicine(
    { name: id, startDate, days, plan: PLAN, ...fields },
    { id, now: 1 },
  );

const store = async (patient, records) => {
  const { results } = await sync(
    patient,
    records.map(record => stamped(record)),
  );
  assert.deepEqual(
    results.filter(({ outcome }) => outcome !== 'stored'),
    [],
  );
};

const share = async (t, records, { zone, memberLinked = true } = {}) => {
  const standIn = await standInFor(t, { now: NOW });
  const patient = await makePatient(standIn, { idLinked: true, memberLinked });
  const staff = await makeStaff(standIn);
  await store(patient, records);
  const id = await shareWith(patient, staff, zone);
  const read = async () => (await readShared(staff, id)).body;
  return { standIn, patient, read, record: await read() };
};

test('5 taken, 1 skipped and 2 unmarked read 5, 1 and 2 for the pharmacist', async t => {
  const marks = datesBetween('2027-02-07', '2027-02-09')
    .flatMap(date => PLAN.slots.map(slot => ({ date, slot })))
    .map((dose, n) => aMark({ ...dose, status: n ? 'taken' : 'skipped' }));
  const undone = aMark({ status: 'unmarked', markedAt: null });
  const { record } = await share(t, [
    ...course('aspirin', '2027-02-07', 30),
    ...marks,
    undone,
  ]);
  const counts = { taken: 5, skipped: 1, unmarked: 2 };
  assert.deepEqual(record.medicines[0].counts, counts);
  assert.deepEqual(
    countByStatus(record.days.flatMap(day => day.doses)),
    counts,
  );
  assert.deepEqual(
    record.days[0].doses.map(dose => dose.slot),
    ['Morning', 'Evening'],
  );
});

test('the record covers 30 days, newest first, and nothing older or private', async t => {
  const { standIn, read } = await share(t, [
    ...course('lately', '2027-01-06', 7, { notes: 'unshared note' }),
    ...course('unshared-old', '2027-01-05', 7),
    ...course('unshared-deleted', '2026-01-01', null, {
      deleted: true,
      deletedOn: '2027-01-12',
    }),
    build.noteRecord('2027-01-11', 'unshared day'),
    build.noteRecord('2027-01-12', 'Dizzy'),
    build.noteRecord('2027-02-10', 'Better'),
  ]);
  await store(await makePatient(standIn), [
    ...course('lately', '2027-02-01', null, { name: 'unshared neighbour' }),
    build.noteRecord('2027-02-01', 'unshared neighbour'),
    build.allergiesRecord('unshared neighbour'),
  ]);
  const record = await read();
  assert.deepEqual(
    record.days.map(({ date, note, doses }) => [date, note, doses.length]),
    [
      ['2027-02-10', 'Better', 0],
      ['2027-01-12', 'Dizzy', 2],
    ],
  );
  assert.doesNotMatch(JSON.stringify(record), /unshared|deviceId|@/);
});

test('hidden and finished medicines are labelled; a deleted one keeps only its past doses', async t => {
  const { record } = await share(t, [
    ...course('a-finished', '2027-02-01', 2),
    ...course('b-hidden', '2027-02-01', null, { source: 'pharmacy' }),
    build.hidingRecord('b-hidden', '2027-02-02'),
    ...course('c-unread', '2027-02-01', null, { plan: null }),
    ...course('d-deleted', '2027-01-20', null, {
      deleted: true,
      deletedOn: '2027-01-21',
    }),
  ]);
  assert.deepEqual(
    record.medicines.map(one => [one.name, one.standing, one.dosage]),
    [
      ['c-unread', 'active', 'Schedule needs confirming'],
      ['b-hidden', 'hidden', '1 tablet, morning and evening'],
      ['a-finished', 'finished', '1 tablet, morning and evening'],
    ],
  );
  assert.equal(record.days.at(-1).doses[0].name, 'd-deleted');
});

test("a taper shows today's dose and its steps, and past doses as they were taken", async t => {
  const step = (from, dose) =>
    build.versionRecord('aspirin', { from, plan: { ...PLAN, dose }, setAt: 1 });
  const { record } = await share(t, [
    ...course('aspirin', '2027-02-01', 20, { plan: { ...PLAN, dose: 3 } }),
    step('2027-02-08', 2),
    step('2027-02-15', 1),
    step('2027-02-22', 0.5),
    aMark({ date: '2027-02-01', amount: 4 }),
  ]);
  const [{ dosage, changes }] = record.medicines;
  assert.equal(dosage, '2 tablets, morning and evening');
  assert.deepEqual(changes, [
    { from: '2027-02-01', dosage: '3 tablets, morning and evening' },
    { from: '2027-02-08', dosage },
    { from: '2027-02-15', dosage: '1 tablet, morning and evening' },
  ]);
  assert.deepEqual(
    record.days.at(-1).doses.map(dose => dose.amount),
    [4, 3],
  );
});

test('marks show by their slot even when their course was moved out of the 30 days', async t => {
  const { record } = await share(t, [
    ...course('aspirin', '2026-06-01', 7),
    build.slotRecord({ id: 't1', label: 'Tea', time: '15:00', enabled: true }),
    aMark({ slot: 'asNeeded-1' }),
    aMark({ slot: 't1' }),
  ]);
  assert.deepEqual(
    record.days[0].doses.map(({ name, slot }) => `${name}, ${slot}`),
    ['aspirin, Tea', 'aspirin, As needed'],
  );
});

test('allergies that are not entered differ from "None", and a change shows at the next read', async t => {
  const { patient, read, record } = await share(t, []);
  assert.equal(record.allergies, null);
  await store(patient, [build.allergiesRecord('None')]);
  assert.equal((await read()).allergies, 'None');
  await sync(patient, [stamped(build.allergiesRecord(' '), NOW + 1)]);
  assert.equal((await read()).allergies, null);
});

test("today is the patient's, not the server's", async t => {
  const { record } = await share(t, course('aspirin', '2027-02-09', null), {
    zone: 'Pacific/Honolulu',
  });
  assert.equal(record.today, '2027-02-09');
  assert.equal(record.medicines[0].counts.unmarked, 2);
});

test('the record is headed by the member, or by the email when none is linked', async t => {
  const linked = await share(t, []);
  const { name, memberNo, birthDate } = linked.patient.profile;
  assert.deepEqual(linked.record.patient, {
    name,
    memberNo,
    birthDate,
    email: null,
  });
  const { patient, record } = await share(t, [], { memberLinked: false });
  assert.deepEqual(record.patient, {
    name: null,
    memberNo: null,
    birthDate: null,
    email: patient.email,
  });
});
