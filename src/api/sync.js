import { server } from './client';

// A full batch is up to 2 MB each way, which takes a while on a poor signal.
const TIMEOUT = 60000;

export const postSync = (owner, cursor, records) =>
  server.post('/sync', { cursor, records }, { owner, timeout: TIMEOUT });
