import { randomInt, randomUUID } from 'node:crypto';
import { hashPassword } from '../../accounts/passwords.js';
import { SAMPLE_PASSWORD } from '../../local/samples.js';
import { memberStore } from '../../members/store.js';
import { startStandIn } from '../../standIn.js';

export { startStandIn };

export const STORE = 'central';
export const OTHER_STORE = 'riverside';
export const STORE_NOT_ACCEPTING = 'hillside';

/** A stand-in that closes when the node:test test `t` ends. */
export const standInFor = async (t, options) => {
  const standIn = await startStandIn(options);
  t.after(standIn.close);
  return standIn;
};

/**
 * Gives call(method, path, body), which resolves to { status, headers, body }.
 * It sends JSON or FormData; a reply that is not JSON comes as a Buffer.
 */
export const caller =
  ({ url }, token) =>
  async (method, path, body) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const reply = await fetch(url + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    return {
      status: reply.status,
      headers: reply.headers,
      body: reply.headers.get('Content-Type')?.includes('json')
        ? await reply.json()
        : Buffer.from(await reply.arrayBuffer()),
    };
  };

const makeAccount = async (standIn, { member, ...fields }) => {
  const { db, users, sessions, settings } = standIn.app.locals.context;
  const email = `${randomUUID()}@example.com`;
  const password = SAMPLE_PASSWORD;
  const passwordHash = await hashPassword(password, settings.passwordCost);
  const { id } = users.create({ email, passwordHash, ...fields });
  if (member) {
    memberStore(db).save(member);
    users.setMemberNo(id, member.memberNo);
  }
  const { token, profile } = await sessions.issue(users.byId(id));
  return { id, email, password, token, profile, call: caller(standIn, token) };
};

/** A new signed-in patient, as { id, email, password, token, profile, call }. */
export const makePatient = (standIn, { idLinked, memberLinked } = {}) => {
  const memberNo = String(randomInt(2e11, 9e11));
  return makeAccount(standIn, {
    authSubject: idLinked ? `local ${randomUUID()}` : null,
    member: memberLinked && {
      memberNo,
      name: `Sample Member ${memberNo}`,
      birthDate: '1952-04-12',
    },
  });
};

export const makeStaff = (standIn, storeId = STORE) =>
  makeAccount(standIn, { storeId });
