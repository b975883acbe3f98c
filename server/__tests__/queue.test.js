import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../../rules/dates.js';
import {
  makePatient,
  makeStaff,
  OTHER_STORE,
  standInFor,
} from './support/index.js';
import { move, queueOf, send } from './support/prescriptions.js';

const setUp = async t => {
  const standIn = await standInFor(t, { now: Date.UTC(2027, 1, 1) });
  const patient = await makePatient(standIn, { memberLinked: true });
  const staff = await makeStaff(standIn);
  return { standIn, patient, staff, id: await send(patient) };
};

const idsOf = requests => requests.map(request => request.id);

const eventsOf = async (patient, query = '') =>
  (await patient.call('GET', `/api/events?${query}`)).body;

const statusesOf = ({ events }) => events.map(event => event.status);

/** Starts a long poll, and gives { reply } once the server is holding it. */
const startWaiting = async ({ app }, patient) => {
  const { cursor } = await eventsOf(patient);
  const reply = eventsOf(patient, `cursor=${cursor}&wait=30`);
  await new Promise(held => app.locals.context.bus.once('newListener', held));
  return { reply };
};

test("the queue holds the store's open requests, newest first", async t => {
  const { standIn, patient, staff, id } = await setUp(t);
  const elsewhere = await send(patient, { pharmacyId: OTHER_STORE });
  await move(patient, await send(patient), 'cancelled');
  const unlinked = await send(await makePatient(standIn));

  assert.deepEqual(
    (await queueOf(staff)).map(one => [one.id, one.patientName, one.memberNo]),
    [
      [unlinked, null, null],
      [id, patient.profile.name, patient.profile.memberNo],
    ],
  );
  const otherStaff = await makeStaff(standIn, OTHER_STORE);
  assert.deepEqual(idsOf(await queueOf(otherStaff)), [elsewhere]);
});

test("a patient's list holds their own requests, and says when there are more", async t => {
  const { standIn, patient, id } = await setUp(t);
  await send(await makePatient(standIn));
  const second = await send(patient);
  const list = async limit => {
    const { body } = await patient.call(
      'GET',
      `/api/prescriptions?limit=${limit}`,
    );
    return body.error ?? [idsOf(body.requests), body.more];
  };
  assert.deepEqual(await list(1), [[second], true]);
  assert.deepEqual(await list(2), [[second, id], false]);
  assert.equal(await list('all'), 'invalid');
});

test('staff move a request forward, never back, and a repeat is harmless', async t => {
  const { staff, id } = await setUp(t);
  for (const [to, answer, after] of [
    ['ready', 409, 'sent'],
    ['received', 200, 'received'],
    ['picked_up', 409, 'received'],
    ['ready', 200, 'ready'],
    ['ready', 200, 'ready'],
    ['preparing', 409, 'ready'],
    ['picked_up', 200, 'picked_up'],
    ['rejected', 409, 'picked_up'],
  ]) {
    const { status, body } = await move(staff, id, to, 'A reason');
    assert.deepEqual(
      [to, status, body.request.status, body.request.rejectReason],
      [to, answer, after, null],
    );
  }
  assert.deepEqual(await queueOf(staff), []);
  assert.equal((await move(staff, id, 'constructor')).status, 400);
});

test('rejecting needs a reason, and the patient reads the first one given', async t => {
  const { patient, staff, id } = await setUp(t);
  for (const reason of [undefined, ' 　', 'x'.repeat(201)]) {
    const { status, body } = await move(staff, id, 'rejected', reason);
    assert.deepEqual([status, body.field], [400, 'reason']);
  }
  assert.equal((await move(staff, id, 'rejected', ' Blurred ')).status, 200);
  assert.equal((await move(staff, id, 'rejected', 'Expired')).status, 409);

  const { body } = await patient.call('GET', `/api/prescriptions/${id}`);
  assert.equal(body.request.rejectReason, 'Blurred');
});

test('when the patient cancels as staff open the request, one wins and the other sees the current status', async t => {
  const { patient, staff } = await setUp(t);
  const rivals = [
    [patient, 'cancelled'],
    [staff, 'received'],
  ];
  for (let round = 0; round < 10; round++) {
    const id = await send(patient);
    const replies = await Promise.all(
      rivals.reverse().map(([person, status]) => move(person, id, status)),
    );
    assert.deepEqual(replies.map(reply => reply.status).sort(), [200, 409]);
    const [, won] = rivals[replies.findIndex(reply => reply.status === 200)];
    assert.deepEqual(
      replies.map(reply => reply.body.request.status),
      [won, won],
    );
  }
});

test('cancelling takes the images back from the store', async t => {
  const { patient, staff, id } = await setUp(t);
  await move(patient, id, 'cancelled');
  const fetchImage = async (person, position) =>
    (await person.call('GET', `/api/prescriptions/${id}/images/${position}`))
      .status;
  assert.equal(await fetchImage(staff, 1), 404);
  assert.equal(await fetchImage(patient, 1), 200);
  assert.equal(await fetchImage(patient, 'second'), 404);
});

test('a waiting patient hears of a change at once, and nobody else does', async t => {
  const { standIn, patient, staff, id } = await setUp(t);
  await move(staff, id, 'received');
  const { reply } = await startWaiting(standIn, patient);
  await move(staff, id, 'ready');

  const { events, cursor } = await reply;
  assert.deepEqual(events, [{ id: cursor, requestId: id, status: 'ready' }]);
  assert.deepEqual(statusesOf(await eventsOf(await makePatient(standIn))), []);

  await move(staff, id, 'ready');
  assert.deepEqual(await eventsOf(patient, `cursor=${cursor}&wait=0.05`), {
    events: [],
    cursor,
  });
  assert.deepEqual(standIn.app.locals.context.bus.eventNames(), []);
});

test('someone who signs out while waiting hears nothing', async t => {
  const { standIn, patient, staff, id } = await setUp(t);
  const { reply } = await startWaiting(standIn, patient);
  await patient.call('POST', '/api/auth/sign-out');
  await move(staff, id, 'received');
  assert.equal((await reply).error, 'signed_out');
});

test("catching up gives each request's latest change, for two weeks", async t => {
  const { standIn, patient, staff, id } = await setUp(t);
  const second = await send(patient);
  const { cursor } = await eventsOf(patient);
  await move(staff, second, 'rejected', 'Blurred');
  for (const status of ['received', 'ready', 'picked_up']) {
    await move(staff, id, status);
  }
  const missed = async () =>
    statusesOf(await eventsOf(patient, `cursor=${cursor}`));

  standIn.clock.advance(13 * DAY);
  assert.deepEqual(await missed(), ['rejected', 'picked_up']);
  standIn.clock.advance(2 * DAY);
  assert.deepEqual(await missed(), []);
});

test('a cursor still works after the server has lost the events before it', async t => {
  const { standIn, patient, staff, id } = await setUp(t);
  await move(staff, id, 'received');
  const { cursor } = await eventsOf(patient);
  standIn.db.exec('DELETE FROM request_events');
  standIn.clock.advance(1000);
  await move(staff, id, 'ready');
  assert.deepEqual(statusesOf(await eventsOf(patient, `cursor=${cursor}`)), [
    'ready',
  ]);
});
