import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import sharp from 'sharp';
import { DAY } from '../../rules/dates.js';
import { PHOTOS } from '../../rules/prescription.js';
import {
  makePatient,
  makeStaff,
  standInFor,
  STORE_NOT_ACCEPTING,
} from './support/index.js';
import {
  aJpeg,
  aPicture,
  move,
  rowCounts,
  send,
  stopAccepting,
  upload,
} from './support/prescriptions.js';

const NOW = Date.UTC(2027, 1, 1);

const setUp = async t => {
  const standIn = await standInFor(t, { now: NOW });
  return { standIn, patient: await makePatient(standIn) };
};

const paddedTo = (bytes, jpeg) => Buffer.concat([jpeg], bytes);

test('an upload is stored as sent, with its images in order', async t => {
  const { patient } = await setUp(t);
  const id = randomUUID();
  const note = `<b>ジェネリック</b>'; --\n${'💊'.repeat(181)}`;
  const widths = [2000, 30, 40];
  const { status, body } = await upload(patient, {
    id,
    note,
    pickupAt: NOW + 1,
    images: await Promise.all(widths.map(width => aJpeg(width))),
  });

  assert.equal(status, 201);
  const { thumbnail, imagePaths, ...request } = body.request;
  assert.deepEqual(request, {
    id,
    pharmacyId: 'central',
    pharmacyName: 'Sample Pharmacy Central',
    pickupAt: NOW + 1,
    note,
    status: 'sent',
    rejectReason: null,
    createdAt: NOW,
  });
  assert.match(thumbnail, /^data:image\/jpeg;base64,\/9j\//);
  assert.equal(imagePaths.length, 3);
  for (const [n, path] of imagePaths.entries()) {
    const image = await patient.call('GET', `/api${path}`);
    assert.equal(image.headers.get('Content-Type'), 'image/jpeg');
    assert.equal(image.headers.get('Cache-Control'), 'no-store');
    assert.equal((await sharp(image.body).metadata()).width, widths[n]);
  }
});

test('an image is stored upright, without its location or anything appended', async t => {
  const { standIn, patient } = await setUp(t);
  const located = await aPicture(60, 80)
    .withExif({
      IFD0: { Artist: 'Sample Patient' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 41/1 0/1' },
    })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  assert.ok(located.includes('Sample Patient'));
  await send(patient, {
    images: [Buffer.concat([located, Buffer.from('Sample Patient')])],
  });

  const stored = standIn.db
    .prepare('SELECT jpeg, thumbnail FROM prescription_images')
    .get();
  for (const image of Object.values(stored)) {
    assert.equal((await sharp(image).metadata()).exif, undefined);
    assert.ok(!image.includes('Sample Patient'));
  }
  assert.equal((await sharp(stored.jpeg).metadata()).width, 80);
});

test('a bad upload is refused with its reason, and nothing is stored', async t => {
  const { standIn, patient } = await setUp(t);
  const good = await aJpeg(600, 800);
  const refusals = [
    [{ images: [] }, 400, /1 to 3 photos/],
    [{ images: [good, good, good, good] }, 400, /1 to 3 photos/],
    [
      { images: [good, await aPicture().png().toBuffer()] },
      400,
      /Photo 2 is not a JPEG/,
    ],
    [{ images: [Buffer.alloc(0)] }, 400, /Photo 1 is not a JPEG/],
    [{ images: [good.subarray(0, 20)] }, 400, /Photo 1 is damaged/],
    [{ images: [good.subarray(0, -900)] }, 400, /Photo 1 is damaged/],
    [{ images: [await aJpeg(10, 2001)] }, 400, /over 2,000 pixels/],
    [{ images: [paddedTo(PHOTOS.bytes + 1, good)] }, 413, /at most 3 MB/],
    [{ note: 'あ'.repeat(201) }, 400, /The limit is 200/],
    [{ note: 'あ'.repeat(99999) }, 400, /The limit is 200/],
    [{ pickupAt: 'noon' }, 400, /pickup time/],
    [{ 'note[0]': 'a' }, 400, /could not be read/],
    [{ id: 'first' }, 400, /UUID/],
    [{ pharmacyId: '' }, 400, /Choose a pharmacy/],
    [{ pharmacyId: 'nowhere' }, 409, /Choose another/],
    [{ pharmacyId: STORE_NOT_ACCEPTING }, 409, /Choose another/],
  ];
  for (const [parts, status, message] of refusals) {
    const reply = await upload(patient, parts);
    assert.match(reply.body.message, message);
    assert.equal(reply.status, status, reply.body.message);
  }
  const json = await patient.call('PUT', `/api/prescriptions/${randomUUID()}`, {
    pharmacyId: 'central',
    images: ['a'],
  });
  assert.equal(json.status, 400);
  assert.deepEqual(rowCounts(standIn), [0, 0, 0]);

  await send(patient, { images: [paddedTo(PHOTOS.bytes, good)] });
});

test('an upload whose reply is lost, and which is sent again, makes one request', async t => {
  const { standIn, patient } = await setUp(t);
  const id = randomUUID();
  standIn.loseNextReply(/^PUT/);
  await assert.rejects(upload(patient, { id }));
  await move(await makeStaff(standIn), id, 'received');
  stopAccepting(standIn);

  const { status, body } = await upload(patient, { id });
  assert.deepEqual([status, body.request.status], [200, 'received']);
  assert.deepEqual(rowCounts(standIn), [1, 1, 1]);
});

test('the same upload three times at once makes one request', async t => {
  const { standIn, patient } = await setUp(t);
  const id = randomUUID();
  const replies = await Promise.all(
    [1, 2, 3].map(() => upload(patient, { id })),
  );
  assert.deepEqual(replies.map(reply => reply.status).sort(), [200, 200, 201]);
  assert.deepEqual(rowCounts(standIn), [1, 1, 1]);
});

test("deleting an account leaves no request, image or event of its own, and all of another's", async t => {
  const { standIn, patient } = await setUp(t);
  const other = await makePatient(standIn);
  const id = await send(patient, { images: [await aJpeg(), await aJpeg()] });
  await move(await makeStaff(standIn), id, 'rejected', 'Out of date');
  await send(other);
  assert.deepEqual(rowCounts(standIn), [2, 3, 2]);

  await patient.call('DELETE', '/api/me');
  assert.deepEqual(rowCounts(standIn), [1, 1, 1]);
  await other.call('DELETE', '/api/me');
  assert.deepEqual(rowCounts(standIn), [0, 0, 0]);
});

test('an account sends at most 20 a day, even all at once, and can still repeat one', async t => {
  const { standIn, patient } = await setUp(t);
  const id = await send(patient);
  const replies = await Promise.all(
    Array.from({ length: 21 }, () => upload(patient)),
  );
  assert.deepEqual(
    replies
      .filter(({ status }) => status !== 201)
      .map(({ body }) => body.error),
    ['too_many_sends', 'too_many_sends'],
  );
  assert.equal((await upload(patient, { id })).status, 200);

  standIn.clock.advance(DAY);
  assert.equal((await upload(patient)).status, 201);
});
