// The staff queue. Results go to the screen that asked and nowhere else, so
// nothing of a patient's outlasts that screen.
import { getQueue, getRequest, putStatus } from '../../api/prescriptions';

export const QUEUE_REFRESH_MS = 5000;

export const readQueue = limit => () => getQueue(limit);

/** Resolves to the request, after moving a new one to received; or to null if it is gone. */
export const openRequest = id => async () => {
  const { request = null } = await getRequest(id);
  return request?.status === 'sent'
    ? (await putStatus(id, { status: 'received' })).request
    : request;
};

export const moveRequest = (id, change) => () => putStatus(id, change);
