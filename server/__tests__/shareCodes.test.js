import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '../../rules/dates.js';
import { shareStore } from '../sharing/store.js';
import {
  makePatient,
  makeStaff,
  OTHER_STORE,
  standInFor,
} from './support/index.js';
import { NOW } from './support/records.js';
import {
  enterCode,
  newCode,
  readShared,
  shareWith,
  ZONE,
} from './support/sharing.js';

const begin = async t => {
  const standIn = await standInFor(t, { now: NOW });
  return {
    standIn,
    clock: standIn.clock,
    patient: await makePatient(standIn, { idLinked: true }),
    staff: await makeStaff(standIn),
  };
};

const statusOf = async ({ call }) =>
  (await call('GET', '/api/share')).body.share;

const outcomeOf = async (staff, code) =>
  (await enterCode(staff, code)).body.error ?? 'opened';

const otherThan = code => (code === '000000' ? '000001' : '000000');

test('an account without the third-party ID gets no code', async t => {
  const patient = await makePatient(await standInFor(t));
  const { status, body } = await patient.call('POST', '/api/share', {
    zone: ZONE,
  });
  assert.deepEqual([status, body.error], [403, 'id_not_linked']);
  assert.equal(await statusOf(patient), null);
});

test('an unknown time zone is refused by name', async t => {
  const { patient } = await begin(t);
  for (const zone of [undefined, 'Mars/Olympus', 'constructor']) {
    const { status, body } = await patient.call('POST', '/api/share', { zone });
    assert.deepEqual([status, body.field], [400, 'zone']);
  }
});

test('a code that nobody opens expires after exactly 10 minutes', async t => {
  const { clock, patient, staff } = await begin(t);
  const code = await newCode(patient);
  assert.match(code, /^\d{6}$/);
  clock.advance(10 * MINUTE - 1);
  assert.deepEqual(await statusOf(patient), {
    code,
    remainingMs: 1,
    openedBy: null,
  });
  clock.advance(1);
  assert.equal(await statusOf(patient), null);
  assert.equal((await enterCode(staff, code)).body.message, 'Code expired');
});

test('the first opening gives 30 minutes, and opening again adds none', async t => {
  const { clock, patient, staff } = await begin(t);
  const code = await newCode(patient);
  clock.advance(9 * MINUTE);
  const { id } = (await enterCode(staff, code)).body;
  clock.advance(30 * MINUTE - 1);
  assert.deepEqual((await enterCode(staff, code)).body, { id });
  assert.equal((await readShared(staff, id)).body.remainingMs, 1);
  clock.advance(1);
  assert.equal((await readShared(staff, id)).body.error, 'share_ended');
  assert.equal(await outcomeOf(staff, code), 'code_expired');
});

test('an opened code serves one store, and the patient sees which', async t => {
  const { standIn, patient, staff } = await begin(t);
  const elsewhere = await makeStaff(standIn, OTHER_STORE);
  const code = await newCode(patient);
  const { id } = (await enterCode(staff, code)).body;
  assert.equal(await outcomeOf(elsewhere, code), 'code_taken');
  assert.equal(await outcomeOf(await makeStaff(standIn), code), 'opened');
  assert.equal((await statusOf(patient)).openedBy, 'Sample Pharmacy Central');

  standIn.app.locals.context.users.setStore(staff.id, OTHER_STORE);
  assert.equal((await readShared(staff, id)).status, 404);
});

test('of two stores that enter a code at once, one opens it', async t => {
  const { standIn, patient, staff } = await begin(t);
  const stores = [staff, await makeStaff(standIn, OTHER_STORE)];
  const code = await newCode(patient);
  const outcomes = await Promise.all(stores.map(one => outcomeOf(one, code)));
  assert.deepEqual(outcomes.sort(), ['code_taken', 'opened']);
});

test('a record cannot be read by its id before the code is entered', async t => {
  const { standIn, patient, staff } = await begin(t);
  await newCode(patient);
  const id = standIn.db.prepare('SELECT id FROM shares').pluck().get();
  assert.equal((await readShared(staff, id)).status, 404);
});

const ENDINGS = {
  'stopping sharing': ({ call }) => call('DELETE', '/api/share'),
  'making a new code': patient => newCode(patient),
  'deleting the account': ({ call }) => call('DELETE', '/api/me'),
};

for (const [ending, end] of Object.entries(ENDINGS)) {
  test(`${ending} closes the record, and its code reads as expired`, async t => {
    const { patient, staff } = await begin(t);
    const code = await newCode(patient);
    const { id } = (await enterCode(staff, code)).body;
    await end(patient);
    assert.equal((await readShared(staff, id)).body.error, 'share_ended');
    assert.equal(await outcomeOf(staff, code), 'code_expired');
  });
}

test("a patient neither sees nor stops another's code", async t => {
  const { standIn, patient } = await begin(t);
  const other = await makePatient(standIn, { idLinked: true });
  const code = await newCode(patient);
  assert.equal(await statusOf(other), null);
  await other.call('DELETE', '/api/share');
  assert.equal((await statusOf(patient)).code, code);
});

test('deleting the account leaves no share row', async t => {
  const { standIn, patient, staff } = await begin(t);
  const rows = () =>
    ['shares', 'failed_attempts'].map(table =>
      standIn.db.prepare(`SELECT count(*) FROM ${table}`).pluck().get(),
    );
  await shareWith(patient, staff);
  assert.deepEqual(rows(), [1, 1]);
  await patient.call('DELETE', '/api/me');
  assert.deepEqual(rows(), [0, 0]);
});

test('a code is not given out again within 24 hours of its end', async t => {
  const { standIn, clock, patient } = await begin(t);
  const other = await makePatient(standIn, { idLinked: true });
  const shares = shareStore(standIn.app.locals.context, () => '123456');
  const { id } = shares.create(patient.id, ZONE);
  clock.advance(10 * MINUTE - 1);
  shares.markOpened(id, OTHER_STORE);
  clock.advance(30 * MINUTE + DAY);
  assert.throws(() => shares.create(other.id, ZONE), /No code is free/);
  clock.advance(1);
  shares.create(other.id, ZONE);
  assert.equal(shares.byCode('123456').userId, other.id);
  assert.equal(shares.byCode('123456').storeId, null);
});

test('a patient can make 50 codes a day, and the last one stands', async t => {
  const { patient } = await begin(t);
  const codes = new Set();
  for (let n = 0; n < 50; n++) {
    codes.add(await newCode(patient));
  }
  const { body } = await patient.call('POST', '/api/share', { zone: ZONE });
  assert.match(body.message, /up to 50 codes a day/);
  assert.equal((await statusOf(patient)).code, [...codes][49]);
});

test('a code may be typed spaced or full width, and a malformed one costs no attempt', async t => {
  const { patient, staff } = await begin(t);
  const code = await newCode(patient);
  for (const typed of ['', '12345', '1234567', '12345a', 123456, null]) {
    const { body } = await enterCode(staff, typed);
    assert.equal(body.message, 'A share code has six digits.');
  }
  const wide = code.replace(/\d/g, digit => '０１２３４５６７８９'[digit]);
  for (const typed of [wide, ` ${code.slice(0, 3)}-${code.slice(3)}\n`]) {
    assert.equal(await outcomeOf(staff, typed), 'opened');
  }
});

test('staff get 5 wrong codes a minute, and a right one earns none back', async t => {
  const { standIn, clock, patient, staff } = await begin(t);
  const code = await newCode(patient);
  const guess = count =>
    Promise.all(
      Array.from({ length: count }, () => outcomeOf(staff, otherThan(code))),
    );
  assert.deepEqual(await guess(4), Array(4).fill('wrong_code'));
  assert.equal(await outcomeOf(staff, code), 'opened');
  assert.deepEqual((await guess(2)).sort(), [
    'too_many_attempts',
    'wrong_code',
  ]);

  const { status, body } = await enterCode(staff, code);
  assert.deepEqual([status, body.retryAfter], [429, 60]);
  assert.match(body.message, /5 a minute/);
  assert.equal(await outcomeOf(await makeStaff(standIn), code), 'opened');
  clock.advance(MINUTE);
  assert.equal(await outcomeOf(staff, code), 'opened');
});

test('staff get 100 wrong codes a day', async t => {
  const { clock, patient, staff } = await begin(t);
  for (let n = 0; n < 100; n++) {
    assert.equal(await outcomeOf(staff, '000000'), 'wrong_code');
    clock.advance(MINUTE);
  }
  clock.set(NOW + 10 * HOUR);
  const { body } = await enterCode(staff, await newCode(patient));
  assert.match(body.message, /100 a day/);
  assert.equal(body.retryAfter, 14 * 3600);
});
