import { server } from './client';

// These are asked again every few seconds, and a failure has to show at once.
const POLLED = { timeout: 10000, 'axios-retry': { retries: 0 } };

export const postShare = (owner, zone) =>
  server.post('/share', { zone }, { owner });

export const getShare = owner => server.get('/share', { ...POLLED, owner });

export const deleteShare = () => server.delete('/share');

export const postShareCode = code => server.post('/shared-records', { code });

export const getSharedRecord = id =>
  server.get(`/shared-records/${id}`, POLLED);
