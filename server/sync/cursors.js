// Restoring a backup takes sequence numbers back, and later writes use them
// again, so a number alone cannot show that a device has seen a lost history.
// A cursor therefore also names the run of the server that last wrote to the
// notebook and how far it had got. Runs are never repeated, so a database that
// has not got that far in that run must have been restored.
import { HttpError } from '../http/errors.js';
import { randomSecret } from '../secrets.js';

export const CURSOR = /^\d{1,15}\.\d{1,15}\.[\w-]{0,20}$/;

export const cursorStore = db => {
  const thisRun = randomSecret(9);
  const latest = db.prepare(
    'SELECT run, head FROM sync_runs WHERE user_id = ? ORDER BY head DESC LIMIT 1',
  );
  const headOfRun = db
    .prepare('SELECT head FROM sync_runs WHERE user_id = ? AND run = ?')
    .pluck();
  const save = db.prepare(
    `INSERT INTO sync_runs (user_id, run, head) VALUES (?, ?, ?)
     ON CONFLICT DO UPDATE SET head = excluded.head`,
  );

  return {
    advance: (userId, head) => save.run(userId, thisRun, head),

    cursorAt: (userId, seq) => {
      const { run = '', head = 0 } = latest.get(userId) ?? {};
      return [seq, head, run].join('.');
    },

    seqOf: (userId, cursor) => {
      const [seq, head, run] = (cursor ?? '0.0.').split('.');
      if (Number(head) > (headOfRun.get(userId, run) ?? 0)) {
        const message =
          'The cloud record was restored from a backup, so this device has to sync everything again.';
        throw new HttpError(409, 'cursor_reset', message);
      }
      return Number(seq);
    },
  };
};
