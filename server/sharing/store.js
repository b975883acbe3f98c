import { randomInt, randomUUID } from 'node:crypto';
import { DAY } from '../../rules/dates.js';
import {
  CODE_DIGITS,
  VIEWING_TIME,
  WAITING_TIME,
} from '../../rules/sharing.js';
import { HttpError } from '../http/errors.js';

// A full day beyond the last moment at which the code could have worked.
const RESERVED_FOR = WAITING_TIME + VIEWING_TIME + DAY;
const MOST_DRAWS = 100;

const randomCode = () =>
  String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');

/** The finders give only a share that is neither expired nor revoked. */
export const shareStore = ({ db, now }, drawCode = randomCode) => {
  const finder = column => {
    const select = db.prepare(
      `SELECT shares.id, user_id AS userId, code, zone, expires_at - :now AS remainingMs,
         opened_by_store_id AS storeId, pharmacies.name AS storeName
       FROM shares LEFT JOIN pharmacies ON pharmacies.id = opened_by_store_id
       WHERE shares.${column} = :value AND expires_at > :now AND NOT revoked`,
    );
    return value => select.get({ value, now: now() });
  };
  const byUser = finder('user_id');
  const freeOldCodes = db.prepare('DELETE FROM used_codes WHERE free_at <= ?');
  const reserve = db.prepare('INSERT OR IGNORE INTO used_codes VALUES (?, ?)');
  const selectUsed = db.prepare('SELECT 1 FROM used_codes WHERE code = ?');
  const replace = db.prepare(
    'REPLACE INTO shares (id, user_id, code, zone, expires_at) VALUES (?, ?, ?, ?, ?)',
  );
  const markOpened = db.prepare(
    'UPDATE shares SET opened_by_store_id = ?, opened_at = ?, expires_at = ? WHERE id = ?',
  );
  const revoke = db.prepare('UPDATE shares SET revoked = 1 WHERE user_id = ?');

  const reserveCode = () => {
    freeOldCodes.run(now());
    for (let draw = 0; draw < MOST_DRAWS; draw++) {
      const code = drawCode();
      if (reserve.run(code, now() + RESERVED_FOR).changes) {
        return code;
      }
    }
    throw new HttpError(503, 'busy', 'No code is free. Try again shortly.');
  };

  return {
    byUser,
    byId: finder('id'),
    byCode: finder('code'),
    wasUsed: code => selectUsed.get(code) !== undefined,
    revoke: userId => revoke.run(userId),

    /** Ends the patient's earlier code, if there is one. */
    create: db.transaction((userId, zone) => {
      const code = reserveCode();
      replace.run(randomUUID(), userId, code, zone, now() + WAITING_TIME);
      return byUser(userId);
    }),

    markOpened: (id, storeId) =>
      markOpened.run(storeId, now(), now() + VIEWING_TIME, id),
  };
};
