import { randomUUID } from 'node:crypto';
import { digestOf } from '../secrets.js';

const PROFILE = `
  SELECT users.id, role, email, members.name, member_no AS memberNo,
    birth_date AS birthDate, store_id AS storeId, pharmacies.name AS storeName,
    auth_subject IS NOT NULL AS idLinked, created_at AS createdAt
  FROM users
  LEFT JOIN members USING (member_no)
  LEFT JOIN pharmacies ON pharmacies.id = store_id`;

/** Accounts. Finding, creating or changing one gives its profile. */
export const userStore = ({ db, now }) => {
  const finder = column => {
    const select = db.prepare(`${PROFILE} WHERE users.${column} = ?`);
    return value => {
      const row = select.get(value);
      return row && { ...row, idLinked: row.idLinked === 1 };
    };
  };
  const byId = finder('id');
  const setter = column => {
    const update = db.prepare(`UPDATE users SET ${column} = ? WHERE id = ?`);
    return (id, value) => {
      update.run(value, id);
      return byId(id);
    };
  };
  const insert = db.prepare(
    `INSERT INTO users (id, role, email, password_hash, auth_subject, store_id, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
  );
  const selectHash = db
    .prepare('SELECT password_hash FROM users WHERE email = ?')
    .pluck();
  const setPasswordHash = setter('password_hash');
  const endSessions = db.prepare('DELETE FROM sessions WHERE user_id = ?');
  const remove = db.prepare('DELETE FROM users WHERE id = ?');
  const insertDeleted = db.prepare(
    'INSERT OR IGNORE INTO deleted_accounts VALUES (?)',
  );
  const selectDeleted = db.prepare(
    'SELECT 1 FROM deleted_accounts WHERE digest = ?',
  );

  return {
    byId,
    byEmail: finder('email'),
    byAuthSubject: finder('auth_subject'),
    byMemberNo: finder('member_no'),
    passwordHashOf: email => selectHash.get(email),
    setAuthSubject: setter('auth_subject'),
    setMemberNo: setter('member_no'),
    setStore: setter('store_id'),

    /** An account with a store is a staff account. */
    create: ({ email, passwordHash, authSubject, storeId }) => {
      const id = randomUUID();
      const role = storeId ? 'staff' : 'patient';
      insert.run(id, role, email, passwordHash, authSubject, storeId, now());
      return byId(id);
    },

    /** Also signs the account out everywhere. With null, no password works. */
    replacePassword: db.transaction((id, passwordHash) => {
      setPasswordHash(id, passwordHash);
      endSessions.run(id);
    }),

    /** Every table that holds a patient's data cascades from this row. */
    erase: id => {
      db.transaction(() => {
        remove.run(id);
        insertDeleted.run(digestOf(id));
      })();
      // Earlier copies of the erased pages are still in the write-ahead log.
      db.pragma('wal_checkpoint(TRUNCATE)');
    },

    wasErased: id => selectDeleted.get(digestOf(id)) !== undefined,
  };
};
