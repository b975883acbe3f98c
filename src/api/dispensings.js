import { server, withToken } from './client';

export const fetchDispensings = (owner, cursor) =>
  server.get('/dispensings', { owner, params: { after: cursor } });

/** Each name's { effects, precautions } or null. It goes without a token, so it names nobody. */
export const matchProducts = async names =>
  (await server.post('/products/match', { names }, withToken(null))).matches;
