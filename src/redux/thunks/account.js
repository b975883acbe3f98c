import { jwtDecode } from 'jwt-decode';
import { isRenewalDue } from '../../../rules/account';
import {
  deleteProfile,
  getProfile,
  postMember,
  postRenewal,
  postSignIn,
  postSignOut,
  postSignUp,
} from '../../api/account';
import {
  inSessionTurn,
  readEndedTokens,
  readSession,
} from '../../storage/session';
import {
  beginSession,
  endSession,
  updateProfile,
  updateSession,
  wipeAccount,
} from './session';

export const signUp = credentials => async dispatch =>
  dispatch(beginSession(await postSignUp(credentials)));

export const signIn = credentials => async dispatch =>
  dispatch(beginSession(await postSignIn(credentials)));

export const linkMember = member => async dispatch =>
  dispatch(updateProfile(await postMember(member)));

/** Works offline too: `checkEndedTokens` tells the server later. */
export const signOut = () => async dispatch => {
  const session = await dispatch(endSession());
  if (session) {
    await postSignOut(session.token).catch(() => {});
  }
};

export const deleteAccount = id => async dispatch => {
  try {
    await deleteProfile(id);
  } catch (error) {
    // It is gone already if an earlier reply was lost.
    if (error.code !== 'account_deleted') {
      throw error;
    }
  }
  await dispatch(wipeAccount(id));
};

const isSame = (one, other) => JSON.stringify(one) === JSON.stringify(other);

/**
 * Fetches the profile, with a new token if one is due. A lapsed token is sent
 * too, since the answer shows whether its account has been deleted.
 */
export const refreshAccount = () => async dispatch => {
  const session = await inSessionTurn(readSession);
  if (session) {
    const isDue = isRenewalDue(jwtDecode(session.token), Date.now());
    const news = await (isDue ? postRenewal : getProfile)(session.token);
    const stage = session.stage === 'lapsed' ? 'signedIn' : session.stage;
    const fresh = { ...session, ...news, stage };
    // Whatever was stored while the server was answering is newer than its answer.
    await dispatch(
      updateSession(stored =>
        isSame(stored, session) && !isSame(stored, fresh) ? fresh : undefined,
      ),
    );
  }
};

/** Signs out again for each account that left: a deleted one gets the answer that wipes it. */
export const checkEndedTokens = () => async () => {
  const [session, tokens] = await inSessionTurn(() =>
    Promise.all([readSession(), readEndedTokens()]),
  );
  await Promise.all(
    Object.entries(tokens)
      .filter(([id]) => id !== session?.profile.id)
      .map(([, token]) => postSignOut(token)),
  );
};
