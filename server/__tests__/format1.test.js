// The first release's database, and what its devices held, must work in every later version.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { SignJWT } from 'jose';
import sharp from 'sharp';
import { HOUR } from '../../rules/dates.js';
import { aLine } from './support/dispensings.js';
import { caller, standInFor } from './support/index.js';
import { admin, newFolder, signIn, TOKEN_SECRET } from './support/processes.js';
import { aNote, NOW, pullAll, sync } from './support/records.js';
import { enterCode, readShared } from './support/sharing.js';

const fixture = name =>
  readFileSync(new URL(`fixtures/${name}`, import.meta.url), 'utf8');

const DUMP = fixture('format-1.sql');
const HELD = JSON.parse(fixture('format-1-devices.json'));

const tokenOf = claims =>
  new SignJWT(claims)
    .setProtectedHeader({ alg: 'HS256' })
    .sign(Buffer.from(TOKEN_SECRET));

const frozenFile = () => {
  const file = join(newFolder(), 'server.sqlite');
  new Database(file).exec(DUMP).close();
  return file;
};

const open = async (t, file = frozenFile()) => {
  const settings = { tokenSecret: TOKEN_SECRET };
  const standIn = await standInFor(t, {
    file,
    now: NOW,
    idProvider: true,
    settings,
  });
  const call = caller(standIn, await tokenOf(HELD.session));
  const get = async path => (await call('GET', `/api${path}`)).body;
  return { standIn, patient: { call }, get };
};

const schemaOf = ({ db }) =>
  db
    .prepare('SELECT sql FROM sqlite_schema WHERE sql NOT NULL ORDER BY name')
    .pluck()
    .all()
    .map(sql => sql.replace(/--.*|\s/g, ''));

test('the format 1 database has a row in every table', () => {
  assert.deepEqual(
    new Set(DUMP.match(/(?<=^INSERT INTO )\w+/gm)),
    new Set(DUMP.match(/(?<=^CREATE TABLE )\w+/gm)),
  );
});

test('opening it gives the tables of a new database, so no applied migration was edited', async t => {
  const { standIn } = await open(t);
  assert.deepEqual(schemaOf(standIn), schemaOf(await standInFor(t)));
  assert.deepEqual(standIn.db.pragma('foreign_key_check'), []);
});

test('its sessions, passwords, ID links, lock-outs and deletions still hold', async t => {
  const { standIn, get } = await open(t);
  const { profile } = await get('/me');
  assert.deepEqual(
    [profile.name, profile.memberNo, profile.idLinked],
    ['Sample Patient', '10000001', true],
  );
  const byPassword = await signIn(standIn, profile.email, 'sample-password');
  const byId = await caller(standIn)(
    'POST',
    '/api/id/sign-in/finish',
    HELD.idFlow,
  );
  assert.deepEqual([byPassword.profile, byId.body.profile], [profile, profile]);
  assert.equal((await signIn(standIn, 'locked@example.com')).status, 429);
  const deleted = await tokenOf({ sub: HELD.deletedId, sid: 'ended' });
  assert.equal((await caller(standIn, deleted)('GET', '/api/me')).status, 410);
});

test('its products and pharmacies are served', async t => {
  const { get } = await open(t);
  const { name } = await get('/products/4901234567894');
  assert.equal(name, 'Sample Cold Tablets');
  assert.deepEqual(
    (await get('/pharmacies')).pharmacies.map(one => [
      one.id,
      one.acceptsPrescriptions,
    ]),
    [
      ['hillside', false],
      ['central', true],
    ],
  );
});

test('its records of every kind are still valid, and a device syncs on from its cursor', async t => {
  const { patient } = await open(t);
  const records = await pullAll(patient);
  assert.equal(records.length, 20);
  assert.equal(new Set(records.map(record => record.kind)).size, 13);
  const reply = await sync(patient, [...records, aNote('New')], HELD.cursor);
  assert.ok(reply.results.every(({ outcome }) => outcome === 'stored'));
  assert.deepEqual((await sync(patient, [], HELD.cursor)).records, [
    aNote('New'),
  ]);
});

test('its prescription keeps its details, image and event', async t => {
  const { get } = await open(t);
  const [request] = (await get('/prescriptions')).requests;
  assert.deepEqual(
    [request.status, request.rejectReason, request.note, request.pickupAt],
    ['rejected', 'Out of date', 'Generics are fine', NOW + HOUR],
  );
  const image = await sharp(await get(request.imagePaths[0])).metadata();
  assert.deepEqual([image.format, image.width], ['jpeg', 8]);
  assert.equal((await get('/events')).events[0].requestId, request.id);
});

test('its dispensings are pulled, the withdrawn one as withdrawn', async t => {
  const { get } = await open(t);
  const { dispensings } = await get('/dispensings');
  const [standing, withdrawn] = dispensings.sort(
    (a, b) => a.withdrawnAt - b.withdrawnAt,
  );
  assert.deepEqual(standing.lines, [{ ...aLine(), id: `${standing.id}-1` }]);
  assert.deepEqual([standing.withdrawnAt, withdrawn.withdrawnAt], [null, NOW]);
});

test('its live share code opens the record, and its old one reads as expired', async t => {
  const { standIn } = await open(t);
  const staff = await signIn(standIn, 'central@example.com', 'sample-password');
  const { id } = (await enterCode(staff, HELD.shareCode)).body;
  const { allergies, medicines } = (await readShared(staff, id)).body;
  assert.equal(allergies, 'Penicillin');
  assert.deepEqual(medicines[0].counts, { taken: 3, skipped: 1, unmarked: 15 });
  const { body } = await enterCode(staff, HELD.oldShareCode);
  assert.equal(body.error, 'code_expired');
});

test('restored as a backup, it keeps its records but revives no share code', async t => {
  const folder = newFolder();
  await admin(folder, 'restore', frozenFile());
  const { standIn } = await open(t, join(folder, 'server.sqlite'));
  const [patient, staff] = await Promise.all(
    ['patient', 'central'].map(name =>
      signIn(standIn, `${name}@example.com`, 'sample-password'),
    ),
  );
  assert.equal((await pullAll(patient)).length, 20);
  const { body } = await enterCode(staff, HELD.shareCode);
  assert.equal(body.error, 'code_expired');
});
