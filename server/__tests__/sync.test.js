import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addDays, DAY, HOUR } from '../../rules/dates.js';
import { LIMITS } from '../../rules/limits.js';
import { nextStamp } from '../../rules/merge.js';
import { allergiesRecord } from '../../rules/records.js';
import { makePatient, startStandIn } from './support/index.js';
import {
  aMark,
  aMedicine,
  aNote,
  NOW,
  pullAll,
  pullPages,
  stamped,
  sync,
} from './support/records.js';

const standIn = await startStandIn({ now: NOW });
after(standIn.close);

const outcomes = async (patient, records) =>
  (await sync(patient, records)).results.map(result => result.outcome);

const marks = (count, slot) =>
  Array.from({ length: count }, (_, n) =>
    aMark({ date: addDays('2025-01-01', n), slot }),
  );

test('a second device gets the same records, and then only what changed', async () => {
  const patient = await makePatient(standIn);
  const pushed = await sync(patient, [
    aMedicine(),
    { ...aMark(), unsent: true },
  ]);
  assert.deepEqual(pushed.results[0], {
    id: 'aspirin',
    updatedAt: NOW,
    outcome: 'stored',
  });
  assert.deepEqual(pushed.records, []);
  const { records, cursor } = await sync(patient);
  assert.deepEqual(records, [aMedicine(), aMark()]);
  await sync(patient, [aNote('Dizzy')], pushed.cursor);
  assert.deepEqual((await sync(patient, [], cursor)).records, [aNote('Dizzy')]);
  assert.deepEqual(await pullAll(await makePatient(standIn)), []);
});

test('the later write wins, the device breaks a tie, and the loser is given the winner', async () => {
  const patient = await makePatient(standIn);
  const winner = aNote('b', NOW, 'b');
  const { results } = await sync(patient, [
    aNote('a', NOW, 'a'),
    winner,
    aNote('c', NOW - 1, 'c'),
  ]);
  assert.deepEqual(results[2], {
    id: winner.id,
    updatedAt: NOW - 1,
    outcome: 'lost',
    record: winner,
  });
  assert.deepEqual(await pullAll(patient), [winner]);
});

test('a correction beats the mark of a phone whose clock is an hour fast', async () => {
  const patient = await makePatient(standIn);
  const mark = aMark({}, NOW + HOUR, 'fast');
  const correction = aMark(
    { status: 'skipped' },
    nextStamp(NOW, mark),
    'exact',
  );
  assert.deepEqual(await outcomes(patient, [mark, correction, mark]), [
    'stored',
    'stored',
    'lost',
  ]);
  assert.deepEqual(await pullAll(patient), [correction]);
});

test('a deleted medicine stays deleted after a later offline edit', async () => {
  const patient = await makePatient(standIn);
  const deleted = aMedicine(
    { deleted: true, deletedOn: '2027-02-03' },
    NOW - 7 * DAY,
  );
  await sync(patient, [deleted]);
  await sync(patient, [aMedicine({ notes: 'With food' })]);
  assert.deepEqual(await pullAll(patient), [deleted]);
});

test('a far-future stamp cannot freeze a record, even when it is sent again', async () => {
  const patient = await makePatient(standIn);
  const future = aMark({}, NOW + 3650 * DAY, 'wrong-year');
  const [result] = (await sync(patient, [future])).results;
  assert.deepEqual(
    [result.outcome, result.record],
    ['restamped', { ...future, updatedAt: NOW }],
  );
  const correction = aMark({ status: 'skipped' }, NOW + 1);
  assert.deepEqual(await outcomes(patient, [correction, future]), [
    'stored',
    'lost',
  ]);
  assert.deepEqual(await pullAll(patient), [correction]);
});

test('a push whose reply was lost is acknowledged when sent again', async () => {
  const patient = await makePatient(standIn);
  standIn.loseNextReply(/sync/);
  await assert.rejects(sync(patient, [aMark()]));
  const { cursor, records } = await sync(patient);
  assert.deepEqual(records, [aMark()]);
  assert.deepEqual(await outcomes(patient, [aMark()]), ['stored']);
  assert.deepEqual((await sync(patient, [], cursor)).records, []);
});

test('invalid records, and a change of kind, do not block the rest', async () => {
  const patient = await makePatient(standIn);
  const allergies = stamped(allergiesRecord('Penicillin'));
  const bad = [
    null,
    'text',
    aNote('x'.repeat(1001)),
    { ...aMark(), id: 'other' },
    { ...aMedicine({}, NOW + 1), id: allergies.id },
  ];
  assert.deepEqual(await outcomes(patient, [allergies, ...bad, aMark()]), [
    'stored',
    ...bad.map(() => 'invalid'),
    'stored',
  ]);
  assert.deepEqual(await pullAll(patient), [allergies, aMark()]);
});

test('pages hold 500 records and count down what remains', async () => {
  const patient = await makePatient(standIn);
  for (const slot of ['morning', 'noon', 'evening']) {
    await sync(patient, marks(400, slot));
  }
  const pages = await pullPages(patient);
  assert.deepEqual(
    pages.map(page => page.records.length),
    [500, 500, 200],
  );
  assert.deepEqual(
    pages.map(page => page.remaining),
    [700, 200, 0],
  );
});

test('pages of long records stay within 2 MB', async () => {
  const patient = await makePatient(standIn);
  const long = '薬'.repeat(LIMITS.freeText);
  const medicine = aMedicine({ notes: long, effects: long, precautions: long });
  for (const batch of 'ab') {
    await sync(
      patient,
      Array.from({ length: 100 }, (_, n) => ({ ...medicine, id: batch + n })),
    );
  }
  const pages = await pullPages(patient);
  assert.equal(pages.flatMap(page => page.records).length, 200);
  for (const { records } of pages) {
    assert.ok(
      Buffer.byteLength(JSON.stringify(records)) <= LIMITS.jsonBodyBytes,
    );
  }
});

test('a batch of 501 is refused whole', async () => {
  const patient = await makePatient(standIn);
  assert.match(
    (await sync(patient, marks(501, 'noon'))).message,
    /up to 500 records/,
  );
  assert.equal((await sync(patient, null)).error, 'invalid');
  assert.deepEqual(await pullAll(patient), []);
});
