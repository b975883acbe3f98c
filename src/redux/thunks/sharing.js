// Codes and shared records go to the screen that asked, never into the store or storage.
import {
  deleteShare,
  getShare,
  getSharedRecord,
  postShare,
  postShareCode,
} from '../../api/sharing';
import { selectZone } from '../slices/deviceSlice';
import { selectOwner } from '../slices/sessionSlice';
import { syncNow } from './sync';

// Counted from the reply, so that it is right however wrong this device's clock is.
const withEnd = share =>
  share && { ...share, endsAt: Date.now() + share.remainingMs };

/** Resolves to the patient's live share, which is made if there is none. */
export const startSharing = () => async (dispatch, getState) => {
  const owner = selectOwner(getState());
  await dispatch(syncNow());
  const { share } = await getShare(owner);
  return withEnd(
    share ?? (await postShare(owner, selectZone(getState()))).share,
  );
};

/** Resolves to null once sharing has ended. */
export const loadShare = () => async (dispatch, getState) =>
  withEnd((await getShare(selectOwner(getState()))).share);

export const stopSharing = () => () => deleteShare();

/** Resolves to the id by which the record is loaded. */
export const enterShareCode = code => async () =>
  (await postShareCode(code)).id;

/** Resolves to null once sharing has ended. */
export const loadSharedRecord = id => () =>
  getSharedRecord(id).then(withEnd, failure =>
    failure.code === 'share_ended' ? null : Promise.reject(failure),
  );
