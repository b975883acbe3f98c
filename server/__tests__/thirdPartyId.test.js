import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE } from '../../rules/dates.js';
import { SAMPLE_PATIENT } from '../local/samples.js';
import {
  caller,
  makePatient,
  standInFor,
  startStandIn,
} from './support/index.js';
import { confirmedFlow, visitIdService } from './support/thirdPartyId.js';

const standIn = await startStandIn({ idProvider: true });
after(standIn.close);

const anyone = caller(standIn);
const start = async (returnTo, call = anyone) =>
  (await call('POST', '/api/id/sign-in/start', { returnTo })).body;
const finish = async flow =>
  (await anyone('POST', '/api/id/sign-in/finish', flow)).body;
const signInAs = async name =>
  finish(await confirmedFlow(anyone, 'sign-in', name));
const linkAs = async ({ call }, name) =>
  (
    await call(
      'POST',
      '/api/id/link/finish',
      await confirmedFlow(call, 'link', name),
    )
  ).body;

test('a new ID gets an account, and finds it again', async () => {
  const first = await signInAs('newcomer');
  assert.equal(first.profile.idLinked, true);
  assert.deepEqual((await signInAs('newcomer')).profile, first.profile);
  assert.equal(
    (await signInAs(SAMPLE_PATIENT.idName)).profile.email,
    SAMPLE_PATIENT.email,
  );
});

test('an ID reaches a password account by linking, never by email', async () => {
  const patient = await makePatient(standIn);
  assert.notEqual((await signInAs(patient.email)).profile.id, patient.id);
  assert.equal((await linkAs(patient, 'mine')).profile.idLinked, true);
  assert.equal((await signInAs('mine')).profile.id, patient.id);
});

test('an ID has one account, and an account has one ID', async () => {
  const patient = await makePatient(standIn);
  assert.equal(
    (await linkAs(patient, SAMPLE_PATIENT.idName)).error,
    'id_taken',
  );
  await linkAs(patient, 'first');
  assert.equal((await linkAs(patient, 'second')).error, 'already_linked');
});

test('the return link leads to the app that began, and holds only a code', async () => {
  const places = {
    app: 'app.medicinehistory.tracker://signed-in',
    web: `${standIn.url}/signed-in`,
  };
  for (const [returnTo, place] of Object.entries(places)) {
    const link = await visitIdService((await start(returnTo)).url, {
      name: 'someone',
    });
    assert.equal(link.href.replace(/\?code=[\w-]{43}$/, ''), place);
    const cancelled = await visitIdService((await start(returnTo)).url, {
      cancel: 'yes',
    });
    assert.equal(cancelled.href, `${place}?error=cancelled`);
  }
  assert.equal((await start('elsewhere')).error, 'invalid');
});

test('a code works once, for two minutes, with its own secret', async () => {
  const flow = await confirmedFlow(anyone, 'sign-in', 'someone');
  const late = await confirmedFlow(anyone, 'sign-in', 'someone');
  assert.equal(
    (await finish({ ...flow, secret: late.secret })).error,
    'id_flow_expired',
  );
  assert.ok((await finish(flow)).token);
  assert.equal((await finish(flow)).error, 'id_flow_expired');
  standIn.clock.advance(2 * MINUTE);
  assert.equal((await finish(late)).error, 'id_flow_expired');
});

test('a flow begun to link cannot sign in, nor the reverse', async () => {
  const { call } = await makePatient(standIn);
  assert.equal(
    (await finish(await confirmedFlow(call, 'link', 'crossed'))).error,
    'id_flow_expired',
  );
  const { body } = await call(
    'POST',
    '/api/id/link/finish',
    await confirmedFlow(call, 'sign-in', 'crossed'),
  );
  assert.equal(body.error, 'id_flow_expired');
});

test('a callback that the ID service does not confirm gives no code', async () => {
  const state = new URL((await start('web')).url).searchParams.get('state');
  const { headers } = await anyone(
    'GET',
    `/api/id/callback?code=made-up&state=${state}&iss=${standIn.url}/sample-id`,
  );
  assert.equal(
    headers.get('Location'),
    `${standIn.url}/signed-in?error=failed`,
  );
});

test('a missing or silent ID service is reported, and tried again', async t => {
  assert.equal(
    (await start('web', caller(await standInFor(t)))).error,
    'id_not_set_up',
  );
  const fresh = await standInFor(t, { idProvider: true });
  fresh.loseNextReply(/well-known/);
  assert.equal((await start('web', caller(fresh))).error, 'id_unavailable');
  assert.ok((await start('web', caller(fresh))).url);
});
