import { randomUUID, subtle } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import { DAY, HOUR } from '../../rules/dates.js';
import { HttpError } from '../http/errors.js';

// Staff share counter PCs, so theirs lasts one shift.
const LIFETIME = { patient: 30 * DAY, staff: 12 * HOUR };

const signedOut = () =>
  new HttpError(401, 'signed_out', 'Please sign in again.');

/** A token works only while its session's row exists, so it can be ended early. */
export const sessionStore = ({ db, now, settings, users }) => {
  const key = subtle.importKey(
    'raw',
    Buffer.from(settings.tokenSecret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );
  const save = db.prepare(
    `INSERT INTO sessions (id, user_id, expires_at) VALUES (?, ?, ?)
     ON CONFLICT DO UPDATE SET expires_at = excluded.expires_at`,
  );
  const select = db.prepare(
    'SELECT 1 FROM sessions WHERE id = ? AND user_id = ?',
  );
  const remove = db.prepare('DELETE FROM sessions WHERE id = ?');
  const prune = db.prepare('DELETE FROM sessions WHERE expires_at <= ?');

  const signedClaims = async token => {
    try {
      const options = { algorithms: ['HS256'], currentDate: new Date(now()) };
      return (await jwtVerify(token, await key, options)).payload;
    } catch (error) {
      // jose checks the signature before the expiry.
      if (error instanceof errors.JWTExpired) {
        return { ...error.payload, expired: true };
      }
      throw signedOut();
    }
  };

  return {
    /** Begins a session, or renews the one named. */
    issue: async (profile, sessionId = randomUUID()) => {
      const expiresAt = now() + LIFETIME[profile.role];
      prune.run(now());
      save.run(sessionId, profile.id, expiresAt);
      const token = await new SignJWT({ role: profile.role, sid: sessionId })
        .setProtectedHeader({ alg: 'HS256' })
        .setSubject(profile.id)
        .setIssuedAt(new Date(now()))
        .setExpirationTime(new Date(expiresAt))
        .sign(await key);
      return { token, profile };
    },

    identify: async token => {
      const { sub, sid, expired } = await signedClaims(token);
      if (!expired && select.get(sid, sub)) {
        return { user: users.byId(sub), sessionId: sid };
      }
      throw users.wasErased(sub)
        ? new HttpError(410, 'account_deleted', 'This account was deleted.')
        : signedOut();
    },

    end: sessionId => remove.run(sessionId),
  };
};
