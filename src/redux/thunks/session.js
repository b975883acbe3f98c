// Who is signed in. The stored session is the truth: each change is written
// first, and then `enter` brings the notebook, the client and the store into line.
import { jwtDecode } from 'jwt-decode';
import { shallowEqual } from 'react-redux';
import { setToken } from '../../api/client';
import { clearExports } from '../../device/files';
import {
  addDeletedOwner,
  clearDeletedOwners,
  GUEST,
  readDeletedOwners,
  readOwner,
  writeOwner,
} from '../../storage/deviceState';
import {
  canJoin,
  keepApart,
  moveGuestNotebook,
} from '../../storage/guestNotebook';
import { openNotebook } from '../../storage/notebook';
import {
  inSessionTurn,
  readSession,
  writeEndedToken,
  writeSession,
} from '../../storage/session';
import { explain } from '../../utils/explain';
import { paced } from '../../utils/progress';
import {
  notebookWiped,
  selectAccount,
  selectSession,
  sessionChanged,
  sessionUnreadable,
} from '../slices/sessionSlice';

const inTurn = work => (dispatch, getState) =>
  inSessionTurn(() => work(dispatch, getState));

const enter = (session, screen) => async (dispatch, getState) => {
  const { token, profile, stage = null } = session ?? {};
  const account = stage === 'signedIn' ? profile : null;
  const owner = account
    ? await writeOwner(account.role === 'patient' ? account.id : null)
    : await readOwner();
  const shown = selectAccount(getState());
  setToken(account && token);
  dispatch(
    sessionChanged({
      owner,
      account: shallowEqual(account, shown) ? shown : account,
      stage,
      email: profile?.email ?? null,
      ...(screen && { landing: { screen } }),
    }),
  );
};

const change = (session, screen) => async dispatch => {
  await writeSession(session);
  await dispatch(enter(session, screen));
};

const finishSignIn = session => {
  const { role, memberNo } = session.profile;
  return change(
    { ...session, stage: 'signedIn' },
    role === 'patient' && !memberNo && 'LinkMember',
  );
};

const wipe = owner => async dispatch => {
  const session = await readSession();
  const isSignedIn = session?.profile.id === owner;
  if ((await readOwner()) === owner) {
    await writeOwner(null);
  }
  await dispatch(isSignedIn ? change(null) : enter(session));
  await openNotebook(owner).wipe();
  dispatch(notebookWiped({ owner }));
  await writeEndedToken(owner, null);
  await clearExports();
};

// A wipe runs again at the next launch, in case the app was ended during it or
// a write was still on its way.
const finishWipes = () => async dispatch => {
  const owners = await readDeletedOwners();
  for (const owner of owners) {
    await dispatch(wipe(owner));
  }
  if (owners.length > 0) {
    await clearDeletedOwners();
  }
};

export const restoreSession = () =>
  inTurn(async (dispatch, getState) => {
    const { restored } = selectSession(getState());
    // A locked iPhone cannot be read. That is no sign-out: the notebook opens,
    // and the session is read again when the app comes to the front.
    const session = await readSession().catch(() => undefined);
    try {
      if (session !== undefined || !restored) {
        await dispatch(enter(session));
      }
      await dispatch(finishWipes());
    } catch (error) {
      dispatch(sessionUnreadable(explain(error)));
    }
  });

export const continueAsGuest = () =>
  inTurn(async dispatch => {
    await writeOwner(GUEST);
    await dispatch(enter(null));
  });

const retire = session =>
  session?.profile.role === 'patient' &&
  writeEndedToken(session.profile.id, session.token);

/** Takes up the { token, profile } that the server gave. */
export const beginSession = session =>
  inTurn(async dispatch => {
    const { id, role } = session.profile;
    await retire(await readSession());
    await writeEndedToken(id, null);
    await dispatch(
      role === 'patient' && (await canJoin(id))
        ? change({ ...session, stage: 'asking' })
        : finishSignIn(session),
    );
  });

export const joinGuestNotebook = onProgress =>
  inTurn(async dispatch => {
    const session = await readSession();
    await dispatch(change({ ...session, stage: 'joining' }));
    await moveGuestNotebook(session.profile.id, paced(onProgress));
    dispatch(notebookWiped({ owner: GUEST }));
    await dispatch(finishSignIn(session));
  });

export const keepGuestNotebookApart = () =>
  inTurn(async dispatch => {
    const session = await readSession();
    await keepApart(session.profile.id);
    await dispatch(finishSignIn(session));
  });

/** Stores a newer { profile }, or { token, profile }, unless that account has left. */
export const updateSession = news =>
  inTurn(async dispatch => {
    const session = await readSession();
    const updated = { ...session, ...news };
    if (
      session?.profile.id === news.profile.id &&
      JSON.stringify(updated) !== JSON.stringify(session)
    ) {
      await dispatch(change(updated));
    }
  });

/** Closes the notebook, which stays on the device. Resolves to the session that ended. */
export const endSession = () =>
  inTurn(async dispatch => {
    const session = await readSession();
    await clearExports();
    await retire(session);
    await writeOwner(null);
    await dispatch(change(null));
    return session;
  });

export const wipeAccount = owner =>
  inTurn(async dispatch => {
    // A full disk must not stop a wipe.
    await addDeletedOwner(owner).catch(() => {});
    await dispatch(wipe(owner));
  });

const lapse = token =>
  inTurn(async dispatch => {
    const session = await readSession();
    if (session?.token === token && session.stage === 'signedIn') {
      const isPatient = session.profile.role === 'patient';
      await dispatch(
        change(isPatient ? { ...session, stage: 'lapsed' } : null, 'SignIn'),
      );
    }
  });

export const answerRefusedToken = ({ token, deleted }) =>
  deleted ? wipeAccount(jwtDecode(token).sub) : lapse(token);
