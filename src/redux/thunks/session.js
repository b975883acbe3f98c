import { GUEST, readOwner, writeOwner } from '../../storage/deviceState';
import { explain } from '../../utils/explain';
import { sessionChanged, sessionUnreadable } from '../slices/sessionSlice';

export const restoreSession = () => async dispatch => {
  try {
    dispatch(sessionChanged({ owner: await readOwner(), account: null }));
  } catch (error) {
    dispatch(sessionUnreadable(explain(error)));
  }
};

export const continueAsGuest = () => async dispatch => {
  await writeOwner(GUEST);
  dispatch(sessionChanged({ owner: GUEST, account: null }));
};
