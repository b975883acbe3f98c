import assert from 'node:assert/strict';
import { Blob } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { STORE } from './index.js';

/** A blank picture, as a sharp pipeline. */
export const aPicture = (width = 60, height = 80) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } });

export const aJpeg = (...size) =>
  aPicture(...size)
    .jpeg()
    .toBuffer();

/** An upload's form. `images` are Buffers. */
export const uploadForm = async ({ images, ...fields } = {}) => {
  const form = new FormData();
  for (const part of Object.entries({ pharmacyId: STORE, ...fields })) {
    form.append(...part);
  }
  for (const image of images ?? [await aJpeg()]) {
    form.append('images', new Blob([image], { type: 'image/jpeg' }), 'a.jpg');
  }
  return form;
};

export const upload = async (patient, { id = randomUUID(), ...parts } = {}) =>
  patient.call('PUT', `/api/prescriptions/${id}`, await uploadForm(parts));

/** Uploads a request that must be accepted, and gives its id. */
export const send = async (patient, parts) => {
  const { status, body } = await upload(patient, parts);
  assert.equal(status, 201, body.message);
  return body.request.id;
};

export const move = (person, id, status, reason) =>
  person.call('PUT', `/api/prescriptions/${id}/status`, { status, reason });

export const queueOf = async staff =>
  (await staff.call('GET', '/api/queue')).body.requests;

/** How many request, image and event rows the database holds. */
export const rowCounts = ({ db }) =>
  ['prescription_requests', 'prescription_images', 'request_events'].map(
    table => db.prepare(`SELECT count(*) FROM ${table}`).pluck().get(),
  );

export const stopAccepting = ({ db }, storeId = STORE) =>
  db
    .prepare('UPDATE pharmacies SET accepts_prescriptions = 0 WHERE id = ?')
    .run(storeId);
