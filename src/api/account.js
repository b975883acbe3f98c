import { inSessionTurn, readSession } from '../storage/session';
import { server, setToken, withToken } from './client';

export const postSignUp = credentials =>
  server.post('/auth/sign-up', credentials);

export const postSignIn = credentials =>
  server.post('/auth/sign-in', credentials);

export const postRenewal = token =>
  server.post('/auth/renew', {}, withToken(token));

export const postSignOut = token =>
  server.post('/auth/sign-out', {}, withToken(token));

export const getProfile = token => server.get('/me', withToken(token));

export const postMember = member => server.post('/me/member', member);

export const deleteProfile = owner => server.delete('/me', { owner });

/** `purpose` is 'sign-in' or 'link'. */
export const postIdStart = (purpose, returnTo) =>
  server.post(`/id/${purpose}/start`, { returnTo });

export const postIdFinish = (purpose, proof) =>
  server.post(`/id/${purpose}/finish`, proof);

/**
 * Signs in the calls of a task that runs without the store. Resolves to the
 * profile, or to null if nobody is signed in or the phone is locked.
 */
export const resumeAccount = () =>
  inSessionTurn(async () => {
    const session = await readSession().catch(() => null);
    if (session?.stage !== 'signedIn') {
      return null;
    }
    setToken(session.token);
    return session.profile;
  });
