import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import { MINUTE } from '../../rules/dates.js';
import { digestOf } from '../secrets.js';
import { HttpError } from './errors.js';

/** Middleware that limits the requests a minute from one network address. */
export const addressLimit = limit =>
  rateLimit({
    limit,
    windowMs: MINUTE,
    legacyHeaders: false,
    validate: false,
    // The library's own works the address out twice.
    keyGenerator: req => ipKeyGenerator(req.ip),
    handler: (req, res, next) => {
      const message = 'Too many requests. Wait a minute, then try again.';
      next(
        new HttpError(429, 'too_many_requests', message, { retryAfter: 60 }),
      );
    },
  });

/**
 * Limits wrong guesses for a key, such as a user's id or an email address.
 * They are counted in the database, so a restart forgives none.
 */
export const attemptLimit = (
  { db, now },
  { name, limit, windowMs, message },
) => {
  const digest = key => digestOf(`${name} ${key}`);
  const blockedUntil = db
    .prepare(
      `SELECT expires_at FROM failed_attempts WHERE digest = ? AND expires_at > ?
       ORDER BY expires_at DESC LIMIT 1 OFFSET ?`,
    )
    .pluck();
  const insert = db.prepare(
    `INSERT INTO failed_attempts (digest, user_id, expires_at)
     VALUES (?, (SELECT id FROM users WHERE id = ?), ?)`,
  );
  const prune = db.prepare('DELETE FROM failed_attempts WHERE expires_at <= ?');
  const remove = db.prepare('DELETE FROM failed_attempts WHERE digest = ?');

  return {
    check: key => {
      const until = blockedUntil.get(digest(key), now(), limit - 1);
      if (until) {
        const retryAfter = Math.ceil((until - now()) / 1000);
        throw new HttpError(429, 'too_many_attempts', message, { retryAfter });
      }
    },
    fail: db.transaction(key => {
      prune.run(now());
      insert.run(digest(key), key, now() + windowMs);
    }),
    forgive: key => remove.run(digest(key)),
  };
};
