// Each limit is passed, often by far, on the production server with little memory.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { truncateSync } from 'node:fs';
import { request } from 'node:http';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { LIMITS } from '../../rules/limits.js';
import { dispensingRecord, versionRecord } from '../../rules/records.js';
import { aDispensing, aLine } from './support/dispensings.js';
import { STORE } from './support/index.js';
import { aJpeg, queueOf, upload } from './support/prescriptions.js';
import {
  admin,
  assertRefused,
  fileOf,
  newFolder,
  run,
  serverFor,
  signIn,
  signUp,
} from './support/processes.js';
import { aMedicine, aNote, pullAll, stamped, sync } from './support/records.js';

const MB = 2 ** 20;
const CAPPED = {
  NODE_OPTIONS: `--max-old-space-size=96 --import=${import.meta.resolve('./support/memoryCap.js')}`,
};

// As many wrong items as a body of 2 MB can hold.
const CROWD = Array(690000).fill({});

/** Sends `head` and then 512 MB, which is more than the server may hold. Gives the reply's body. */
const flood = async ({ url, token }, route, type, head) => {
  const [method, path] = route.split(' ');
  const sending = request(url + path, {
    method,
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': type },
  });
  Readable.from([head, ...Array(512).fill(Buffer.alloc(MB))]).pipe(sending);
  const [reply] = await once(sending, 'response');
  return json(reply).finally(() => sending.destroy());
};

const addStaff = async (folder, server) => {
  const email = 'staff@example.com';
  const stores = `id,name,city,address,hours,acceptsPrescriptions\n${STORE},A,,,,yes`;
  await admin(folder, 'import-pharmacies', fileOf(stores));
  const { output } = await admin(folder, 'add-staff', email, STORE);
  return signIn(server, email, output.match(/Password: (.+)/)[1]);
};

const refusalsBy = (patient, staff) => {
  const bodyOf = async reply => (await reply).body;
  const push = async record =>
    (await sync(patient, [stamped(record)])).results[0];
  const pushPlan = plan =>
    push(
      versionRecord('a', { from: null, setAt: 1, plan: aLine({ plan }).plan }),
    );
  const send = parts => bodyOf(upload(patient, parts));
  const publish = fields =>
    bodyOf(
      staff.call(
        'POST',
        '/api/dispensings',
        aDispensing(patient, { memberNo: '1', ...fields }),
      ),
    );
  const text = length => '薬'.repeat(length);

  return {
    'a JSON body': [/up to 2 MB/, () => sync(patient, [aNote(text(MB))])],
    'a JSON body of unstated length': [
      /up to 2 MB/,
      () => flood(patient, 'POST /api/sync', 'application/json', '["'),
    ],
    'a sync batch': [/up to 500 records/, () => sync(patient, CROWD)],
    'a name': [/limit is 200/, () => push(aMedicine({ name: text(201) }))],
    'free text': [
      /limit is 2,000/,
      () => push(aMedicine({ notes: text(2001) })),
    ],
    'a condition note': [/limit is 1,000/, () => push(aNote(text(690000)))],
    'a list of ingredients': [
      /^ingredients/,
      () => push(aMedicine({ ingredients: CROWD })),
    ],
    'times of day': [/^plan.slots/, () => pushPlan({ slots: CROWD })],
    'doses by time of day': [
      /^plan.slotDoses/,
      () => pushPlan({ slotDoses: { ...Array(180000).fill(0) } }),
    ],
    'days of the week': [
      /weekdays/,
      () => pushPlan({ repeat: { kind: 'weekdays', weekdays: CROWD } }),
    ],
    "a synced dispensing's lines": [
      /^lines/,
      () =>
        push(
          dispensingRecord('a', {
            source: 'qr',
            pharmacyName: '',
            dispensedOn: '2027-02-10',
            importedAt: 1,
            lines: CROWD,
          }),
        ),
    ],
    'names to match': [
      /up to 200 names/,
      () =>
        bodyOf(patient.call('POST', '/api/products/match', { names: CROWD })),
    ],
    "a request's note": [/limit is 200/, () => send({ note: text(201) })],
    "a request's note of megabytes": [
      /\b200\b/,
      () => send({ note: text(MB) }),
    ],
    'the number of photos': [
      /1 to 3 photos/,
      async () => send({ images: Array(4).fill(await aJpeg()) }),
    ],
    "a photo's edge": [
      /over 2,000 pixels/,
      async () => send({ images: [await aJpeg(2001, 8)] }),
    ],
    "a photo's bytes": [
      /at most 3 MB/,
      () =>
        flood(
          patient,
          `PUT /api/prescriptions/${randomUUID()}`,
          'multipart/form-data; boundary=b',
          '--b\r\nContent-Disposition: form-data; name="images"; filename="a.jpg"\r\n\r\n',
        ),
    ],
    "a published line's text": [
      /limit is 2,000/,
      () => publish({ lines: [aLine({ effects: text(2001) })] }),
    ],
    'published lines': [/up to 50 medicines/, () => publish({ lines: CROWD })],
  };
};

test('the server names each limit that is passed, stores nothing, and stays under its memory cap', async t => {
  const DATA_DIR = newFolder();
  const server = await serverFor(t, { DATA_DIR, ...CAPPED });
  const patient = {
    ...(await signUp(server, 'a@example.com')),
    url: server.url,
  };
  const staff = await addStaff(DATA_DIR, server);
  for (const [limit, [message, pass]] of Object.entries(
    refusalsBy(patient, staff),
  )) {
    await t.test(limit, async () =>
      assert.match((await pass()).message, message),
    );
  }
  assert.deepEqual(await pullAll(patient), []);
  assert.deepEqual(await queueOf(staff), []);
  assert.deepEqual(await server.stop(), [0, null]);
});

test("an operator's CSV of over 200 MB is refused by name", async () => {
  const huge = fileOf('');
  truncateSync(huge, LIMITS.operatorCsvBytes + 1);
  assertRefused(
    await run('server/admin/main.js', ['import-products', huge], CAPPED),
    /up to 200 MB/,
  );
});
