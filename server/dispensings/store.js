import { randomBytes } from 'node:crypto';

const RECENT = 50;
const PAGE = 20;

const SELECT = `
  SELECT dispensings.id, digest, seq, body,
    store_id AS pharmacyId, pharmacies.name AS pharmacyName,
    member_no AS memberNo, members.name AS patientName,
    published_at AS publishedAt, withdrawn_at AS withdrawnAt
  FROM dispensings
  JOIN members USING (member_no)
  JOIN pharmacies ON pharmacies.id = store_id`;

const NEWEST = `ORDER BY published_at DESC, dispensings.rowid DESC LIMIT ${RECENT}`;

// Never below the clock, so that numbers used after a backup is restored are
// still past the cursors that phones hold.
const NEXT_SEQ = `(
  SELECT max(:now, coalesce(max(earlier.seq), 0) + 1)
  FROM dispensings AS earlier WHERE earlier.user_id = :userId)`;

const dispensingOf = row => {
  const { lines, ...heading } = JSON.parse(row.body);
  return {
    id: row.id,
    pharmacyId: row.pharmacyId,
    pharmacyName: row.pharmacyName,
    memberNo: row.memberNo,
    patientName: row.patientName,
    ...heading,
    publishedAt: row.publishedAt,
    withdrawnAt: row.withdrawnAt,
    lines: lines.map((line, n) => ({ id: `${row.id}-${n + 1}`, ...line })),
  };
};

export const dispensingStore = ({ db, now }) => {
  const byKey = db.prepare(`${SELECT} WHERE store_id = ? AND key = ?`);
  const byId = db.prepare(`${SELECT} WHERE dispensings.id = ?`);
  const ofStore = db.prepare(`${SELECT} WHERE store_id = ? ${NEWEST}`);
  const ofMember = db.prepare(
    `${SELECT} WHERE store_id = ? AND member_no = ? ${NEWEST}`,
  );
  const changedAfter = db.prepare(
    `${SELECT} WHERE user_id = ? AND member_no = ? AND seq > ?
     ORDER BY seq LIMIT ${PAGE + 1}`,
  );
  const patientOf = db
    .prepare('SELECT user_id FROM dispensings WHERE store_id = ? AND id = ?')
    .pluck();
  const insert = db.prepare(
    `INSERT INTO dispensings (id, user_id, member_no, store_id, key, digest, seq, published_at, body)
     VALUES (:id, :userId, :memberNo, :storeId, :key, :digest, ${NEXT_SEQ}, :now, :body)`,
  );
  const withdraw = db.prepare(
    `UPDATE dispensings SET withdrawn_at = :now, seq = ${NEXT_SEQ}
     WHERE id = :id AND withdrawn_at IS NULL`,
  );
  const standingOfSameDay = db
    .prepare(
      `SELECT id FROM dispensings
       WHERE user_id = :userId AND withdrawn_at IS NULL AND body ->> 'dispensedOn' =
         (SELECT body ->> 'dispensedOn' FROM dispensings WHERE id = :id)
       ORDER BY seq`,
    )
    .pluck();
  const sendAgain = db.prepare(
    `UPDATE dispensings SET seq = ${NEXT_SEQ} WHERE id = :id`,
  );

  return {
    /** What a store has already published under a key, as { digest, dispensing }. */
    sentAs: (storeId, key) => {
      const row = byKey.get(storeId, key);
      return row && { digest: row.digest, dispensing: dispensingOf(row) };
    },

    publish: ({ content, ...columns }) => {
      // Short, because every mark of every line repeats it.
      const id = randomBytes(10).toString('hex');
      insert.run({ ...columns, id, now: now(), body: JSON.stringify(content) });
      return dispensingOf(byId.get(id));
    },

    /** Undefined unless the store published it. */
    withdraw: db.transaction((storeId, id) => {
      const change = { id, userId: patientOf.get(storeId, id), now: now() };
      if (change.userId && withdraw.run(change).changes > 0) {
        // A notebook keeps one course for a dispensing that was published
        // twice, so the copy that stands has to take that course over.
        for (const other of standingOfSameDay.all(change)) {
          sendAgain.run({ ...change, id: other });
        }
      }
      return change.userId && dispensingOf(byId.get(id));
    }).immediate,

    recent: storeId => ofStore.all(storeId).map(dispensingOf),

    recentFor: (storeId, memberNo) =>
      ofMember.all(storeId, memberNo).map(dispensingOf),

    pageAfter: ({ id, memberNo }, cursor) => {
      const rows = changedAfter.all(id, memberNo, cursor);
      const page = rows.slice(0, PAGE);
      return {
        dispensings: page.map(dispensingOf),
        cursor: page.at(-1)?.seq ?? cursor,
        more: rows.length > PAGE,
      };
    },
  };
};
