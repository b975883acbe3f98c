import assert from 'node:assert/strict';
import { test } from 'node:test';
import { datesBetween, MINUTE } from '../../rules/dates.js';
import {
  aDispensing,
  aLine,
  publish,
  withdraw,
} from './support/dispensings.js';
import {
  makePatient,
  makeStaff,
  OTHER_STORE,
  standInFor,
} from './support/index.js';
import { NOW } from './support/records.js';

const atTheCounter = async t => {
  const standIn = await standInFor(t, { now: NOW });
  const patient = await makePatient(standIn, { memberLinked: true });
  return { standIn, patient, staff: await makeStaff(standIn) };
};

const find = (staff, memberNo) =>
  staff.call('POST', '/api/dispensings/find-patient', { memberNo });

const send = (staff, body) => staff.call('POST', '/api/dispensings', body);

const pull = async (patient, after = 0) =>
  (await patient.call('GET', `/api/dispensings?after=${after}`)).body;

const recent = async staff =>
  (await staff.call('GET', '/api/dispensings/recent')).body.dispensings;

test('staff find a linked patient by the whole number, however it is spaced', async t => {
  const { staff } = await atTheCounter(t);
  assert.deepEqual((await find(staff, '１０００-0001 ')).body.patient, {
    memberNo: '10000001',
    name: 'Sample Patient',
    birthDate: '1952-04-12',
  });
  const partial = await find(staff, '1000000');
  const unlinked = await find(staff, '10000002');
  assert.equal(partial.status, 404);
  assert.deepEqual(unlinked.body, partial.body);
});

test('ten unknown numbers, looked up or published to, block a staff account for ten minutes', async t => {
  const { standIn, staff, patient } = await atTheCounter(t);
  for (let n = 0; n < 5; n++) {
    await find(staff, `9${n}`);
    await send(staff, aDispensing(patient, { memberNo: `8${n}` }));
  }
  assert.equal((await find(staff, '10000001')).status, 429);
  standIn.clock.advance(10 * MINUTE);
  assert.equal((await find(staff, '10000001')).status, 200);
});

test('a publish whose reply is lost and is sent again makes one dispensing', async t => {
  const { standIn, staff, patient } = await atTheCounter(t);
  const body = aDispensing(patient);
  standIn.loseNextReply(/POST/);
  await assert.rejects(send(staff, body));
  const again = await send(staff, body);
  assert.equal(again.status, 200);
  assert.deepEqual((await pull(patient)).dispensings, [again.body.dispensing]);
});

test('changed lines under a used key are refused, not taken for published', async t => {
  const { staff, patient } = await atTheCounter(t);
  const body = aDispensing(patient);
  const first = await send(staff, body);
  const lines = [aLine({ plan: { dose: 2 } })];
  const changed = await send(staff, { ...body, lines });
  assert.equal(changed.body.error, 'already_published');
  assert.deepEqual(await recent(staff), [first.body.dispensing]);
});

test('blank effects and precautions fill from the product of that exact name', async t => {
  const { staff, patient } = await atTheCounter(t);
  const name = 'Sample Pain Relief Tablets';
  const { lines } = await publish(staff, patient, {
    lines: [
      aLine({ name }),
      aLine({ name, strength: '', effects: 'For the knee' }),
      aLine({ name: 'Sample Pain' }),
    ],
  });
  assert.deepEqual(
    lines.map(({ effects, precautions }) => [effects, precautions]),
    [
      ['Relieves headache and fever', 'Do not take with alcohol.'],
      ['For the knee', 'Do not take with alcohol.'],
      ['', ''],
    ],
  );
});

test('a line that a notebook could not follow is refused, and names its field', async t => {
  const { staff, patient } = await atTheCounter(t);
  const faults = {
    lines: [],
    'lines.0.plan.dose': [aLine({ plan: { dose: 500 } })],
    'lines.0.plan.slots': [aLine({ plan: { slots: ['tea-time'] } })],
    'lines.1.days': [aLine(), aLine({ days: 366 })],
  };
  for (const [field, lines] of Object.entries(faults)) {
    const { status, body } = await send(staff, aDispensing(patient, { lines }));
    assert.deepEqual([status, body.field], [400, field]);
  }
  assert.deepEqual(await recent(staff), []);
});

test('a medicine entered twice is refused, but the steps of a taper are not', async t => {
  const { staff, patient } = await atTheCounter(t);
  const sending = second =>
    send(staff, aDispensing(patient, { lines: [aLine(), aLine(second)] }));
  assert.match((await sending({ days: 7 })).body.message, /listed twice/);
  assert.equal((await sending({ startDate: '2027-03-10' })).status, 201);
});

test('a pull pages through everything once, and brings a withdrawal once', async t => {
  const { staff, patient } = await atTheCounter(t);
  const published = [];
  for (const dispensedOn of datesBetween('2027-01-01', '2027-01-21')) {
    published.push(await publish(staff, patient, { dispensedOn }));
  }
  const first = await pull(patient);
  const second = await pull(patient, first.cursor);
  assert.deepEqual([first.more, second.more], [true, false]);
  assert.deepEqual([...first.dispensings, ...second.dispensings], published);

  await withdraw(staff, published[0]);
  const third = await pull(patient, second.cursor);
  assert.deepEqual(third.dispensings, [{ ...published[0], withdrawnAt: NOW }]);
  assert.equal((await withdraw(staff, published[0])).status, 200);
  assert.deepEqual((await pull(patient, third.cursor)).dispensings, []);
});

test('a cursor from before a restored backup misses nothing published afterwards', async t => {
  const { standIn, staff, patient } = await atTheCounter(t);
  await publish(staff, patient);
  const { cursor } = await pull(patient);
  standIn.db.exec('DELETE FROM dispensings');
  standIn.clock.advance(MINUTE);
  const later = await publish(staff, patient);
  assert.deepEqual((await pull(patient, cursor)).dispensings, [later]);
});

test('only its patient and its store see a dispensing, newest first', async t => {
  const { standIn, staff, patient } = await atTheCounter(t);
  const { memberNo } = patient.profile;
  const older = await publish(staff, patient);
  const newer = await publish(staff, patient);
  assert.deepEqual(await recent(staff), [newer, older]);
  assert.deepEqual((await find(staff, memberNo)).body.dispensings, [
    newer,
    older,
  ]);

  const elsewhere = await makeStaff(standIn, OTHER_STORE);
  const stranger = await makePatient(standIn, { memberLinked: true });
  assert.deepEqual(await recent(elsewhere), []);
  assert.deepEqual((await find(elsewhere, memberNo)).body.dispensings, []);
  assert.deepEqual((await pull(stranger)).dispensings, []);
});

test("an account that is unlinked no longer gets that member's dispensings", async t => {
  const { standIn, staff, patient } = await atTheCounter(t);
  const { users } = standIn.app.locals.context;
  await publish(staff, patient);
  users.setMemberNo(patient.id, null);
  assert.equal((await pull(patient)).error, 'member_not_linked');
  users.setMemberNo(patient.id, '10000002');
  assert.deepEqual((await pull(patient)).dispensings, []);
});

test("deleting an account deletes the patient's dispensings", async t => {
  const { staff, patient } = await atTheCounter(t);
  await publish(staff, patient);
  await patient.call('DELETE', '/api/me');
  assert.deepEqual(await recent(staff), []);
});
