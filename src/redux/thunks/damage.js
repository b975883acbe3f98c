import { findDamage, moveDamageAside } from '../../storage/damage';
import { selectAccount, selectOwner } from '../slices/sessionSlice';
import { loadNotebook } from './notebook';
import { checkReminders } from './reminders';
import { inSyncTurn, syncNow } from './sync';

export const readDamage = () => (dispatch, getState) =>
  findDamage(selectOwner(getState()));

export const setDamageAside = () => async (dispatch, getState) => {
  const owner = selectOwner(getState());
  await dispatch(inSyncTurn(() => moveDamageAside(owner)));
  await dispatch(loadNotebook());
  await dispatch(checkReminders());
  if (selectAccount(getState())) {
    // Me shows a failure, and syncing is tried again by itself.
    dispatch(syncNow()).catch(() => {});
  }
};
