import assert from 'node:assert/strict';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { caller } from './support/index.js';
import {
  admin,
  newFolder,
  serverFor,
  signIn,
  signUp,
} from './support/processes.js';
import { aMark, aNote, pullAll, sync } from './support/records.js';

const EMAIL = 'writer@example.com';
const BATCH = 5;

const batch = name =>
  Array.from({ length: BATCH }, (_, n) => aMark({ slot: `${name}-${n}` }, 1));

const idsOf = records => records.map(record => record.id);

const begin = async t => {
  const DATA_DIR = newFolder();
  const server = await serverFor(t, { DATA_DIR });
  const backup = join(newFolder(), 'backup.sqlite');
  return { DATA_DIR, server, backup, patient: await signUp(server, EMAIL) };
};

/** Four writers push until the server goes away. */
const keepWriting = (patient, onAcknowledged) =>
  Promise.allSettled(
    [...'abcd'].map(async writer => {
      for (let n = 0; ; n++) {
        onAcknowledged(idsOf((await sync(patient, batch(writer + n))).results));
      }
    }),
  );

const assertHolds = async (server, ids) => {
  const held = new Set(idsOf(await pullAll(await signIn(server, EMAIL))));
  assert.ok(ids.length > 0);
  assert.deepEqual(
    ids.filter(id => !held.has(id)),
    [],
  );
  assert.equal(held.size % BATCH, 0, 'a batch was half saved');
};

test('a server killed during writes loses nothing that it acknowledged', async t => {
  const { DATA_DIR, server, patient } = await begin(t);
  const acknowledged = [];
  await keepWriting(
    patient,
    ids => acknowledged.push(...ids) > 300 && server.stop('SIGKILL'),
  );
  await assertHolds(await serverFor(t, { DATA_DIR }), acknowledged);
});

test('a backup taken during writes restores on another machine', async t => {
  const { DATA_DIR, server, patient, backup } = await begin(t);
  const before = idsOf((await sync(patient, batch('before'))).results);
  const writing = keepWriting(patient, () => {});
  assert.equal((await admin(DATA_DIR, 'backup', backup)).status, 0);
  await server.stop('SIGKILL');
  await writing;
  const elsewhere = newFolder();
  assert.equal((await admin(elsewhere, 'restore', backup)).status, 0);
  await assertHolds(await serverFor(t, { DATA_DIR: elsewhere }), before);
});

test('after a restore, devices resend what it lacks, and only deleted accounts are wiped', async t => {
  const { DATA_DIR, server, patient, backup } = await begin(t);
  const leaver = await signUp(server, 'leaver@example.com');
  const early = await sync(patient, batch('early'));
  await admin(DATA_DIR, 'backup', backup);
  const late = await sync(patient, batch('late'), early.cursor);
  const newcomer = await signUp(server, 'newcomer@example.com');
  await leaver.call('DELETE', '/api/me');
  assert.match(
    (await admin(DATA_DIR, 'restore', backup)).output,
    /Stop the server/,
  );
  await server.stop();
  await admin(DATA_DIR, 'restore', backup);

  const restored = await serverFor(t, { DATA_DIR });
  const statusOf = async ({ token }) =>
    (await caller(restored, token)('GET', '/api/me')).status;
  assert.deepEqual(
    await Promise.all([patient, newcomer, leaver].map(statusOf)),
    [401, 401, 410],
  );
  assert.equal((await signIn(restored, 'leaver@example.com')).status, 400);

  const back = await signIn(restored, EMAIL);
  // This uses the lost sequence numbers again, and passes the late cursor.
  await sync(back, [...batch('other'), ...batch('more')], early.cursor);
  assert.equal((await sync(back, [], late.cursor)).error, 'cursor_reset');
  const { records } = await sync(back, [...batch('early'), ...batch('late')]);
  assert.deepEqual(
    idsOf(records),
    idsOf(['early', 'other', 'more', 'late'].flatMap(batch)),
  );
});

test('a damaged backup changes nothing, and a sound one replaces a damaged database', async t => {
  const { DATA_DIR, server, patient, backup } = await begin(t);
  await sync(patient, batch('kept'));
  await server.stop();
  await admin(DATA_DIR, 'backup', backup);
  assert.match(
    (await admin(DATA_DIR, 'backup', backup)).output,
    /already exists/,
  );
  for (const content of ['', readFileSync(backup).subarray(0, 20000)]) {
    writeFileSync(`${backup}.bad`, content);
    assert.match(
      (await admin(DATA_DIR, 'restore', `${backup}.bad`)).output,
      /damaged.*Nothing was changed/,
    );
    assert.deepEqual(readdirSync(DATA_DIR), ['server.sqlite']);
  }
  writeFileSync(join(DATA_DIR, 'server.sqlite'), 'damaged'.repeat(1000));
  await admin(DATA_DIR, 'restore', backup);
  await assertHolds(await serverFor(t, { DATA_DIR }), idsOf(batch('kept')));
});

test('deleting an account leaves no trace of it in any file', async t => {
  const { DATA_DIR, patient } = await begin(t);
  const traces = ['Dizzy at noon', EMAIL, patient.profile.id];
  const onDisk = () => {
    const bytes = Buffer.concat(
      readdirSync(DATA_DIR).map(name => readFileSync(join(DATA_DIR, name))),
    );
    return traces.filter(trace => bytes.includes(trace));
  };
  await sync(patient, [aNote(traces[0]), ...batch('marks')]);
  assert.deepEqual(onDisk(), traces);
  await patient.call('DELETE', '/api/me');
  assert.deepEqual(onDisk(), []);
});
