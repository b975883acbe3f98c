import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  SAMPLE_PASSWORD,
  SAMPLE_PATIENT,
  SAMPLE_STAFF,
} from '../local/samples.js';
import { productionSettings } from '../settings.js';
import { caller } from './support/index.js';
import {
  admin,
  assertRefused,
  fileOf,
  newFolder,
  run,
  serverFor,
  signIn,
  signUp,
  TOKEN_SECRET,
} from './support/processes.js';
import { aNote, pullAll, sync } from './support/records.js';
import { confirmedFlow } from './support/thirdPartyId.js';

const TRY_OUT = 'scripts/try-out.js';

test('the production server refuses to start without sound settings', async () => {
  assertRefused(
    await run('server/main.js', [], { TOKEN_SECRET: '' }),
    /^TOKEN_SECRET must/,
  );
  const refuses = (env, cause) =>
    assert.throws(() => productionSettings({ TOKEN_SECRET, ...env }), cause);
  refuses({ TOKEN_SECRET: 'short' }, /at least 32/);
  refuses({ PORT: 'eighty' }, /PORT must be a whole number/);
  refuses({ TRUSTED_PROXIES: 'all' }, /TRUSTED_PROXIES must list/);
  refuses({ OIDC_ISSUER: 'http://id.example.com' }, /must be an https/);
  refuses(
    { OIDC_ISSUER: 'https://id.example.com' },
    /needs OIDC_CLIENT_ID, OIDC_CLIENT_SECRET, PUBLIC_URL/,
  );
});

test('the production server has no samples, and its data never gets any', async t => {
  const DATA_DIR = newFolder();
  const server = await serverFor(t, { DATA_DIR });
  for (const { email } of [SAMPLE_PATIENT, ...SAMPLE_STAFF]) {
    assert.equal((await signIn(server, email, SAMPLE_PASSWORD)).status, 400);
  }
  assert.equal(
    (await caller(server)('GET', '/api/products/4901234567894')).status,
    404,
  );
  assert.equal((await caller(server)('POST', '/sample-id/token')).status, 404);
  await signUp(server, 'real@example.com');
  assert.deepEqual(await server.stop(), [0, null]);
  assertRefused(await run(TRY_OUT, [], { DATA_DIR }), /holds real data/);
});

test('trying out keeps its data across restarts, and production refuses that data', async t => {
  const env = { DATA_DIR: newFolder(), TOKEN_SECRET: '' };
  const first = await serverFor(t, env, TRY_OUT);
  const patient = await signIn(first, SAMPLE_PATIENT.email, SAMPLE_PASSWORD);
  await sync(patient, [aNote('Kept', 1)]);
  await first.stop();
  const call = caller(await serverFor(t, env, TRY_OUT), patient.token);
  assert.deepEqual(await pullAll({ call }), [aNote('Kept', 1)]);
  const flow = await confirmedFlow(call, 'sign-in', SAMPLE_PATIENT.idName);
  assert.deepEqual(
    (await call('POST', '/api/id/sign-in/finish', flow)).body.profile,
    patient.profile,
  );
  assertRefused(
    await run('server/main.js', [], { ...env, TOKEN_SECRET }),
    /sample accounts/,
  );
});

test('the operator adds, moves, disables and resets staff', async t => {
  const DATA_DIR = newFolder();
  const command = (...args) => admin(DATA_DIR, ...args);
  const email = 'staff@example.com';
  const server = await serverFor(t, { DATA_DIR });
  const signInAfter = async (...args) =>
    signIn(
      server,
      email,
      (await command(...args)).output.match(/Password: (.+)/)[1],
    );

  assertRefused(
    await command('add-staff', email, 'a'),
    /No pharmacy has the id "a"/,
  );
  await command(
    'import-pharmacies',
    fileOf(
      'id,name,city,address,hours,acceptsPrescriptions\na,A,,,,yes\nb,B,,,,no',
    ),
  );
  const staff = await signInAfter('add-staff', email, 'a');
  assert.deepEqual(
    [staff.profile.role, staff.profile.storeName],
    ['staff', 'A'],
  );
  await command('move-staff', email, 'b');
  assert.equal((await staff.call('GET', '/api/me')).body.profile.storeId, 'b');
  await command('disable-staff', email);
  assert.equal((await staff.call('GET', '/api/me')).status, 401);
  assert.equal(
    (await command('list-staff')).output,
    `b  ${email}  (disabled)\n`,
  );
  assert.equal((await signInAfter('reset-password', email)).status, 200);
});

test('an imported member can be linked, unlinked and linked by another', async t => {
  const DATA_DIR = newFolder();
  const file = fileOf(
    Buffer.concat([
      Buffer.from('memberNo,birthDate,name\n7,1952/4/12,'),
      Buffer.from('8ca9967b', 'hex'),
    ]),
  );
  assertRefused(
    await admin(DATA_DIR, 'import-members', file),
    /not UTF-8.*--encoding shift_jis/,
  );
  await admin(DATA_DIR, 'import-members', file, '--encoding', 'shift_jis');
  const withBom = fileOf('\ufeffmemberNo,birthDate,name\n7,1952-04-12,見本');
  assert.match(
    (await admin(DATA_DIR, 'import-members', withBom)).output,
    /0 added, 0 changed, 1 unchanged/,
  );

  const server = await serverFor(t, { DATA_DIR });
  const link = async email => {
    const { call } = await signUp(server, email);
    return (
      await call('POST', '/api/me/member', {
        memberNo: '7',
        birthDate: '1952-04-12',
      })
    ).status;
  };
  assert.deepEqual(
    [await link('a@example.com'), await link('b@example.com')],
    [200, 400],
  );
  await admin(DATA_DIR, 'unlink-member', '7');
  assert.equal(await link('c@example.com'), 200);
});
