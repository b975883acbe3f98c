import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import pino from 'pino';
import { caller, makePatient, standInFor } from './support/index.js';
import { newFolder, signIn } from './support/processes.js';
import { aNote, sync } from './support/records.js';

test("a screen's address gives the app; a missing file or route gives 404", async t => {
  const webRoot = newFolder();
  writeFileSync(join(webRoot, 'index.html'), 'the app');
  const call = caller(await standInFor(t, { settings: { webRoot } }));
  for (const path of ['/', '/signed-in?code=a.b']) {
    const { body, headers } = await call('GET', path);
    assert.equal(String(body), 'the app');
    assert.match(headers.get('Content-Security-Policy'), /default-src 'self'/);
    assert.doesNotMatch(
      headers.get('Content-Security-Policy'),
      /https:|upgrade/,
    );
  }
  for (const path of ['/assets/gone.js', '/api/nothing']) {
    assert.equal((await call('GET', path)).body.error, 'no_route');
  }
});

test('the log names routes and failures, but nothing of a patient', async t => {
  let written = '';
  const log = pino({}, { write: line => (written += line) });
  const standIn = await standInFor(t, { log });
  const patient = await makePatient(standIn);
  await signIn(standIn, patient.email, patient.password);
  await patient.call('GET', '/api/products/4901234567894?note=Dizzy');
  await patient.call('GET', '/api/Dizzy');
  standIn.db.exec(`CREATE TRIGGER fail BEFORE INSERT ON records
                   BEGIN SELECT raise(ABORT, 'Dizzy'); END`);
  const reply = await sync(patient, [aNote('Dizzy')]);
  assert.equal(reply.error, 'server_error');
  assert.match(written, /products\/:code[^]*SQLITE_CONSTRAINT_TRIGGER/);
  const { id, email, password, token } = patient;
  for (const secret of ['Dizzy', '4901234567894', id, email, password, token]) {
    assert.ok(!(written + reply.message).includes(secret), secret);
  }
});

test('the stand-in can be offline, refusing or slow', async t => {
  const standIn = await standInFor(t);
  const health = options => fetch(`${standIn.url}/api/health`, options);
  standIn.setOffline(true);
  await assert.rejects(health());
  standIn.setOffline(false);
  standIn.setRefusing(true);
  assert.equal((await health()).status, 503);
  standIn.setRefusing(false);
  standIn.setSlow(60000);
  await assert.rejects(health({ signal: AbortSignal.timeout(50) }), {
    name: 'TimeoutError',
  });
  standIn.setSlow(0);
  assert.equal((await health()).status, 200);
});
