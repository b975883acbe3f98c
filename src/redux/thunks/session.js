// Who is signed in. The stored session is the truth: each change is written
// first, and then `enter` brings the notebook, the client and the store into line.
import { jwtDecode } from 'jwt-decode';
import { shallowEqual } from 'react-redux';
import { Refusal } from '../../../rules/refusal';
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
  isJoinOpen,
  notebookWiped,
  selectAccount,
  selectLapsed,
  selectOwner,
  selectSession,
  sessionChanged,
  sessionUnreadable,
} from '../slices/sessionSlice';

const inTurn = work => (dispatch, getState) =>
  inSessionTurn(() => work(dispatch, getState));

// A locked iPhone cannot be read, which gives undefined. That is no sign-out.
const readSessionIfAble = () =>
  readSession().catch(error => {
    if (error instanceof Refusal) {
      throw error;
    }
  });

const ownerFor = account => {
  if (!account) {
    return readOwner();
  }
  return account.role === 'patient' ? writeOwner(account.id) : null;
};

const enter = (session, landing) => async (dispatch, getState) => {
  const { token, profile, stage = null } = session ?? {};
  const account = stage === 'signedIn' ? profile : null;
  const owner = await ownerFor(account);
  const shown = selectAccount(getState());
  setToken(account && token);
  dispatch(
    sessionChanged({
      owner,
      account: shallowEqual(account, shown) ? shown : account,
      stage,
      email: profile?.email ?? null,
      ...(landing && { landing }),
    }),
  );
};

const change = (session, landing) => async dispatch => {
  await writeSession(session);
  // In a browser, a patient's session may lie behind the staff's that has ended.
  await dispatch(enter(session ?? (await readSession()), landing));
};

const finishSignIn = session => {
  const { role, memberNo } = session.profile;
  return change(
    { ...session, stage: 'signedIn' },
    role === 'patient' && !memberNo && { screen: 'LinkMember' },
  );
};

const wipe = owner => async (dispatch, getState) => {
  const session = await readSession();
  const landing = selectOwner(getState()) === owner && {
    screen: 'Welcome',
    params: { deleted: true },
  };
  if ((await readOwner()) === owner) {
    await writeOwner(null);
  }
  await dispatch(
    session?.profile.id === owner ? change(null, landing) : enter(session),
  );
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
    try {
      const session = await readSessionIfAble();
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

const closeNotebook = state => selectOwner(state) && writeOwner(null);

/** Takes up the { token, profile } that the server gave. */
export const beginSession = session =>
  inTurn(async (dispatch, getState) => {
    const { id, role } = session.profile;
    // Going on would stop the open notebook's reminders without a word.
    if (selectLapsed(getState()) && selectOwner(getState()) !== id) {
      throw new Refusal(
        'That is not the account whose record is open on this device. To change accounts, sign out under Me first.',
      );
    }
    await writeEndedToken(id, null);
    if (role === 'staff') {
      await closeNotebook(getState());
    }
    await dispatch(
      role === 'patient' && (await canJoin(id))
        ? change({ ...session, stage: 'asking' })
        : finishSignIn(session),
    );
  });

const answerToJoining = work =>
  inTurn(async dispatch => {
    const session = await readSession();
    if (session && isJoinOpen(session)) {
      await work(session, dispatch);
      await dispatch(finishSignIn(session));
    }
  });

export const joinGuestNotebook = onProgress =>
  answerToJoining(async (session, dispatch) => {
    // A damaged page has to show itself while the other answer is still open.
    await openNotebook(GUEST).eachPage(() => {});
    await dispatch(change({ ...session, stage: 'joining' }));
    await moveGuestNotebook(session.profile.id, paced(onProgress));
  });

export const keepGuestNotebookApart = () =>
  answerToJoining(session => keepApart(session.profile.id));

/** Stores what `update` makes of the session, if there is one. Undefined leaves it alone. */
export const updateSession = update =>
  inTurn(async dispatch => {
    const session = await readSession();
    const updated = session && update(session);
    if (updated) {
      await dispatch(change(updated));
    }
  });

export const updateProfile = ({ profile }) =>
  updateSession(session =>
    session.profile.id === profile.id ? { ...session, profile } : undefined,
  );

/** Closes the notebook, which stays on the device. Resolves to the session that ended. */
export const endSession = () =>
  inTurn(async (dispatch, getState) => {
    const session = await readSessionIfAble();
    await clearExports();
    if (session?.profile.role === 'patient') {
      await writeEndedToken(session.profile.id, session.token);
    }
    await closeNotebook(getState());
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
      const screen = 'SignIn';
      await dispatch(
        session.profile.role === 'patient'
          ? change({ ...session, stage: 'lapsed' }, { screen })
          : change(null, { screen, params: { staffLapsed: true } }),
      );
    }
  });

export const answerRefusedToken = ({ token, deleted }) =>
  deleted ? wipeAccount(jwtDecode(token).sub) : lapse(token);
