// Finishing a flow takes both the secret, which only the app that began it
// holds, and the code, which only the browser that signed in is given. So
// neither a stolen return link nor a sign-in link sent to a victim is of use.
import { MINUTE } from '../../rules/dates.js';
import { digestOf, randomSecret } from '../secrets.js';

const TIME_TO_SIGN_IN = 30 * MINUTE;
const TIME_TO_FINISH = 2 * MINUTE;

export const flowStore = ({ db, now }) => {
  const prune = db.prepare('DELETE FROM id_flows WHERE expires_at <= ?');
  const insert = db.prepare(
    `INSERT INTO id_flows (state, verifier, nonce, secret_digest, return_url, user_id, expires_at)
     VALUES (:state, :verifier, :nonce, :secretDigest, :returnUrl, :userId, :expiresAt)`,
  );
  const select = db.prepare(
    `SELECT state, verifier, nonce, return_url AS returnUrl FROM id_flows
     WHERE state = ? AND code_digest IS NULL AND expires_at > ?`,
  );
  const update = db.prepare(
    'UPDATE id_flows SET code_digest = ?, auth_subject = ?, expires_at = ? WHERE state = ?',
  );
  const take = db
    .prepare(
      `DELETE FROM id_flows
       WHERE code_digest = ? AND secret_digest = ? AND user_id IS ? AND expires_at > ?
       RETURNING auth_subject`,
    )
    .pluck();

  return {
    /** Gives the app's secret. */
    begin: db.transaction(flow => {
      const secret = randomSecret();
      prune.run(now());
      insert.run({
        ...flow,
        secretDigest: digestOf(secret),
        expiresAt: now() + TIME_TO_SIGN_IN,
      });
      return secret;
    }),

    waiting: state => select.get(state, now()),

    /** Gives the one-time code. */
    confirm: (state, authSubject) => {
      const code = randomSecret();
      update.run(digestOf(code), authSubject, now() + TIME_TO_FINISH, state);
      return code;
    },

    /** Gives the ID that signed in, once. */
    finish: ({ code, secret }, userId) =>
      take.get(digestOf(code), digestOf(secret), userId, now()),
  };
};
