/* global btoa */
import { asFormPart } from '../device/photoFiles';
import { server } from './client';

// Three photos over a weak mobile signal.
const PHOTO_TIMEOUT = 180000;

/** `photos` are URIs. Sending the same request again is harmless. */
export const putRequest = async (owner, request) => {
  const { id, pharmacyId, pickupAt, note, photos } = request;
  const form = new FormData();
  form.append('pharmacyId', pharmacyId);
  form.append('note', note);
  if (pickupAt !== null) {
    form.append('pickupAt', String(pickupAt));
  }
  for (const uri of photos) {
    form.append('images', await asFormPart(uri));
  }
  return server.put(`/prescriptions/${id}`, form, {
    owner,
    timeout: PHOTO_TIMEOUT,
  });
};

export const getRequests = (owner, limit) =>
  server.get('/prescriptions', { owner, params: { limit } });

export const getQueue = limit => server.get('/queue', { params: { limit } });

// Takes the error with this code for an answer, and resolves to its body.
const expecting = code => error => {
  if (error.code !== code) {
    throw error;
  }
  return error.body;
};

/** The reply has no `request` if there is none. */
export const getRequest = (id, owner) =>
  server.get(`/prescriptions/${id}`, { owner }).catch(expecting('not_found'));

/** Gives { request } as it now stands, with a `message` if someone else moved it first. */
export const putStatus = (id, change, owner) =>
  server
    .put(`/prescriptions/${id}/status`, change, { owner })
    .catch(expecting('wrong_status'));

const BYTES_AT_ONCE = 8192;

/** An image as a data URI, so that it is held in memory and no cache writes it to disk. */
export const getImage = async path => {
  const bytes = new Uint8Array(
    await server.get(path, {
      responseType: 'arraybuffer',
      timeout: PHOTO_TIMEOUT,
    }),
  );
  let text = '';
  for (let at = 0; at < bytes.length; at += BYTES_AT_ONCE) {
    text += String.fromCharCode.apply(
      null,
      bytes.subarray(at, at + BYTES_AT_ONCE),
    );
  }
  return `data:image/jpeg;base64,${btoa(text)}`;
};

/** The server holds the call for up to `wait` seconds while there is no event. */
export const getEvents = (owner, { cursor, wait, signal }) =>
  server.get('/events', {
    owner,
    signal,
    params: { cursor, wait },
    timeout: server.defaults.timeout + wait * 1000,
  });
