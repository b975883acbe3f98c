// A stored session is { token, profile, stage }, and its stage is one of:
//   asking    signed in, and yet to say whether the guest notebook joins
//   joining   said yes, and the guest notebook is being moved
//   signedIn
//   lapsed    the server turned the token down; the notebook stays open
import { Mutex } from 'async-mutex';
import { jwtDecode } from 'jwt-decode';
import {
  readSecret,
  removeSecret,
  watchSecret,
  writeSecret,
} from '../device/token';
import { readDeviceId } from './deviceState';

// The Keychain outlives an uninstall and the device id does not, so it marks
// the secrets of this install.
const read = async name => {
  const secret = await readSecret(name);
  if (secret && secret.install !== (await readDeviceId())) {
    await removeSecret(name);
    return null;
  }
  return secret?.value ?? null;
};

const write = async (name, value, options) =>
  value === null
    ? removeSecret(name)
    : writeSecret(name, { install: await readDeviceId(), value }, options);

const turns = new Mutex();

/** Runs one change of session at a time. Everything below is called inside it. */
export const inSessionTurn = work => turns.runExclusive(work);

export const readSession = () => read('session');

/** Null removes it. Staff share counter PCs, so theirs ends with the tab. */
export const writeSession = session =>
  write('session', session, {
    thisTabOnly: session && jwtDecode(session.token).role === 'staff',
  });

export const watchSession = onChange => watchSecret('session', onChange);

/**
 * The last token of each account that signed out here, by account id. The
 * server's answer to one shows whether that account has since been deleted.
 */
export const readEndedTokens = async () => (await read('endedTokens')) ?? {};

/** Null removes it. */
export const writeEndedToken = async (accountId, token) => {
  const tokens = Object.entries({
    ...(await readEndedTokens()),
    [accountId]: token,
  }).filter(([, kept]) => kept);
  await write('endedTokens', tokens.length ? Object.fromEntries(tokens) : null);
};

/** A visit to the ID service, which the app may not live through. */
export const writeIdVisit = visit =>
  write('idVisit', visit, { thisTabOnly: true });

/** Gives the visit once, however many ways its return link arrives. */
export const takeIdVisit = async () => {
  const visit = await read('idVisit');
  await writeIdVisit(null);
  return visit;
};
