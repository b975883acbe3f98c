import { LIMITS } from '../../rules/limits.js';
import { recordSchema } from '../../rules/recordSchema.js';
import { cursorStore } from './cursors.js';
import { settle } from './settle.js';

const ONGOING = '9999-12-31';

const columnsOf = record => ({
  id: record.id,
  kind: record.kind,
  date: record.date,
  medicineId: record.kind === 'medicine' ? record.id : record.medicineId,
  endDate: record.kind === 'course' ? (record.endDate ?? ONGOING) : null,
  body: JSON.stringify(record),
});

const invalid = ({ issues: [{ path, message }] }) => ({
  outcome: 'invalid',
  message: path.length ? `${path.join('.')}: ${message}` : message,
});

/** Gives sync(userId, { cursor, records }), which pushes and then pulls a page. */
export const notebookSync = ({ db, now }) => {
  const cursors = cursorStore(db);
  const selectHead = db
    .prepare('SELECT coalesce(max(seq), 0) FROM records WHERE user_id = ?')
    .pluck();
  const selectOne = db.prepare(
    'SELECT body, restamped FROM records WHERE user_id = ? AND id = ?',
  );
  const selectAfter = db.prepare(
    `SELECT seq, body FROM records WHERE user_id = ? AND seq > ?
     ORDER BY seq LIMIT ${LIMITS.syncBatch}`,
  );
  const save = db.prepare(
    `INSERT INTO records (user_id, id, seq, kind, date, medicine_id, end_date, restamped, body)
     VALUES (:userId, :id, :seq, :kind, :date, :medicineId, :endDate, :restamped, :body)
     ON CONFLICT (user_id, id) DO UPDATE
     SET seq = :seq, end_date = :endDate, restamped = :restamped, body = :body`,
  );

  const push = (userId, records, headBefore) => {
    let head = headBefore;
    const pushOne = sent => {
      const { data, error } = recordSchema.safeParse(sent);
      if (error) {
        return invalid(error);
      }
      const found = selectOne.get(userId, data.id);
      const held = found && {
        record: JSON.parse(found.body),
        restamped: found.restamped,
      };
      const { result, row } = settle(data, held, now());
      if (row) {
        head += 1;
        save.run({
          ...columnsOf(row.record),
          userId,
          seq: head,
          restamped: row.restamped,
        });
      }
      return result;
    };
    const results = records.map(sent => ({
      id: sent?.id,
      updatedAt: sent?.updatedAt,
      ...pushOne(sent),
    }));
    if (head > headBefore) {
      cursors.advance(userId, head);
    }
    return { results, head };
  };

  const pageAfter = (userId, seq) => {
    const page = { records: [], seq };
    let bytes = 0;
    for (const row of selectAfter.iterate(userId, seq)) {
      bytes += Buffer.byteLength(row.body) + 1;
      if (bytes >= LIMITS.jsonBodyBytes) {
        break;
      }
      page.records.push(JSON.parse(row.body));
      page.seq = row.seq;
    }
    return page;
  };

  const sync = db.transaction((userId, { cursor, records }) => {
    const seen = cursors.seqOf(userId, cursor);
    const headBefore = selectHead.get(userId);
    const { results, head } = push(userId, records, headBefore);
    // A device that was up to date needs none of its own records back.
    const page = pageAfter(userId, seen >= headBefore ? head : seen);
    return {
      results,
      records: page.records,
      cursor: cursors.cursorAt(userId, page.seq),
      remaining: head - page.seq,
    };
  });

  // Only a push takes the write lock, so pulls go on during an operator's import.
  return (userId, request) =>
    (request.records.length ? sync.immediate : sync)(userId, request);
};
