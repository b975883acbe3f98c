import assert from 'node:assert/strict';
import { test } from 'node:test';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { DAY, HOUR, MINUTE } from '../../rules/dates.js';
import { SAMPLE_MEMBERS } from '../local/samples.js';
import { caller, makePatient, makeStaff, standInFor } from './support/index.js';
import { PASSWORD, signIn, signUp } from './support/processes.js';
import { NOW } from './support/records.js';

const me = async ({ call }) => (await call('GET', '/api/me')).status;
const link = ({ call }, member) => call('POST', '/api/me/member', member);
const [TAKEN, FREE, OTHER_FREE] = SAMPLE_MEMBERS;

test('an account is found however its email and password are typed', async t => {
  const standIn = await standInFor(t);
  const { profile } = await signUp(standIn, ' New@Example.com ');
  const again = await signIn(
    standIn,
    'ｎｅｗ＠example.com',
    'ｃｏｒｒｅｃｔ horse',
  );
  assert.deepEqual(again.profile, profile);
  assert.equal(profile.email, 'new@example.com');
  assert.equal((await signUp(standIn, 'NEW@example.com')).error, 'email_taken');
});

test('signing up makes only patients, and names a bad field', async t => {
  const call = caller(await standInFor(t));
  const send = async fields =>
    (
      await call('POST', '/api/auth/sign-up', {
        email: 'new@example.com',
        password: PASSWORD,
        ...fields,
      })
    ).body;
  assert.equal((await send({ email: 'new' })).field, 'email');
  assert.equal((await send({ password: 'short' })).field, 'password');
  const { profile } = await send({ role: 'staff', storeId: 'central' });
  assert.deepEqual([profile.role, profile.storeId], ['patient', null]);
});

test('ten wrong passwords, even at once, pause signing in for 15 minutes', async t => {
  const standIn = await standInFor(t, { now: NOW });
  const { email, password } = await makePatient(standIn);
  for (const address of [email, 'nobody@example.com']) {
    const tries = await Promise.all(
      Array.from({ length: 14 }, () => signIn(standIn, address, 'wrong')),
    );
    assert.equal(
      tries.filter(one => one.error === 'wrong_credentials').length,
      10,
    );
  }
  assert.equal((await signIn(standIn, email, password)).retryAfter, 900);
  standIn.clock.advance(15 * MINUTE);
  assert.equal((await signIn(standIn, email, password)).status, 200);
});

test('a token lasts 30 days, or 12 hours for staff, unless it is renewed', async t => {
  const standIn = await standInFor(t, { now: NOW });
  const patient = await makePatient(standIn);
  const staff = await makeStaff(standIn);
  standIn.clock.advance(12 * HOUR);
  assert.equal(await me(staff), 401);
  standIn.clock.advance(29 * DAY);
  const { body } = await patient.call('POST', '/api/auth/renew');
  standIn.clock.advance(DAY);
  assert.equal(await me(patient), 401);
  assert.equal(await me({ call: caller(standIn, body.token) }), 200);
});

test('signing out ends every token of that device, and no other', async t => {
  const standIn = await standInFor(t, { now: NOW });
  const phone = await makePatient(standIn);
  const tablet = await signIn(standIn, phone.email, phone.password);
  standIn.clock.advance(HOUR);
  const { body } = await phone.call('POST', '/api/auth/renew');
  const renewed = { call: caller(standIn, body.token) };
  await renewed.call('POST', '/api/auth/sign-out');
  assert.deepEqual(
    await Promise.all([phone, renewed, tablet].map(me)),
    [401, 401, 200],
  );
});

test("only a deleted account's genuine token gets 410, even once expired", async t => {
  const standIn = await standInFor(t);
  const patient = await makePatient(standIn);
  const claims = decodeJwt(patient.token);
  const notGenuine = [
    await new SignJWT(claims)
      .setProtectedHeader({ alg: 'HS256' })
      .sign(new Uint8Array(32)),
    new UnsecuredJWT(claims).encode(),
    'nonsense',
  ].map(token => ({ call: caller(standIn, token) }));
  await patient.call('DELETE', '/api/me');
  for (const wait of [0, 400 * DAY]) {
    standIn.clock.advance(wait);
    assert.deepEqual(
      await Promise.all([patient, ...notGenuine].map(me)),
      [410, 401, 401, 401],
    );
  }
  assert.notEqual(
    (await signUp(standIn, patient.email)).profile.id,
    patient.id,
  );
});

test("linking a member adds the member's name, and can be repeated", async t => {
  const patient = await makePatient(await standInFor(t));
  const { body } = await link(patient, { ...FREE, memberNo: '１０００-0002' });
  assert.deepEqual(body.profile, { ...patient.profile, ...FREE });
  assert.equal((await link(patient, FREE)).status, 200);
  assert.equal((await link(patient, OTHER_FREE)).body.error, 'already_linked');
});

test('a wrong date, an unknown number and a taken member read alike', async t => {
  const patient = await makePatient(await standInFor(t));
  const { body } = await link(patient, TAKEN);
  assert.equal(body.error, 'member_not_matched');
  for (const change of [{ birthDate: '1960-08-24' }, { memberNo: '999' }]) {
    assert.deepEqual((await link(patient, { ...FREE, ...change })).body, body);
  }
});

test('five failures a day stop an account, and stop a member number', async t => {
  const standIn = await standInFor(t, { now: NOW });
  const guesser = await makePatient(standIn);
  for (let n = 1; n <= 5; n++) {
    assert.equal(
      (await link(guesser, { ...FREE, memberNo: `${n}` })).status,
      400,
    );
    const throwaway = await makePatient(standIn);
    assert.equal(
      (await link(throwaway, { ...FREE, birthDate: `1960-01-0${n}` })).status,
      400,
    );
    await throwaway.call('DELETE', '/api/me');
  }
  assert.equal((await link(guesser, OTHER_FREE)).status, 429);
  assert.equal((await link(await makePatient(standIn), FREE)).status, 429);
  standIn.clock.advance(DAY);
  assert.equal((await link(guesser, FREE)).status, 200);
});
