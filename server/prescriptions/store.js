import { DAY } from '../../rules/dates.js';
import { isClosed, stepsTo } from '../../rules/requestStatus.js';
import { eventStore } from '../events/store.js';

const COLUMNS = `
  requests.id, pharmacy_id AS pharmacyId, pharmacies.name AS pharmacyName,
  image_count AS imageCount, pickup_at AS pickupAt, note, status,
  reject_reason AS rejectReason, requests.created_at AS createdAt`;

const TABLES = `
  prescription_requests AS requests
  JOIN pharmacies ON pharmacies.id = pharmacy_id`;

// Every read goes through one of these, so each role reaches only its own
// requests. The parameters come from the caller's profile.
const VIEWS = {
  patient: `
    SELECT ${COLUMNS}, thumbnail FROM ${TABLES}
    JOIN prescription_images ON request_id = requests.id AND position = 1
    WHERE user_id = @id`,
  staff: `
    SELECT ${COLUMNS}, members.name AS patientName, member_no AS memberNo,
      birth_date AS birthDate
    FROM ${TABLES}
    JOIN users ON users.id = user_id
    LEFT JOIN members USING (member_no)
    WHERE pharmacy_id = @storeId`,
};

const requestOf = ({ imageCount, thumbnail, ...row }) => ({
  ...row,
  imagePaths: Array.from(
    { length: imageCount },
    (_, n) => `/prescriptions/${row.id}/images/${n + 1}`,
  ),
  ...(thumbnail && {
    thumbnail: `data:image/jpeg;base64,${thumbnail.toString('base64')}`,
  }),
});

/** Prescription requests. `user` is always the caller's profile. */
export const requestStore = context => {
  const { db, now } = context;
  const events = eventStore(context);
  const selectOne = {
    patient: db.prepare(`${VIEWS.patient} AND requests.id = ?`),
    staff: db.prepare(`${VIEWS.staff} AND requests.id = ?`),
  };
  const selectImage = db
    .prepare(
      'SELECT jpeg FROM prescription_images WHERE request_id = ? AND position = ?',
    )
    .pluck();
  const selectNthLatest = db
    .prepare(
      `SELECT created_at FROM prescription_requests WHERE user_id = ?
       ORDER BY seq DESC LIMIT 1 OFFSET ? - 1`,
    )
    .pluck();
  const insert = db.prepare(
    `INSERT INTO prescription_requests
       (id, user_id, pharmacy_id, image_count, pickup_at, note, status, created_at)
     VALUES (@id, @userId, @pharmacyId, @count, @pickupAt, @note, 'sent', @now)
     ON CONFLICT (id) DO NOTHING`,
  );
  const insertImage = db.prepare(
    `INSERT INTO prescription_images (request_id, position, thumbnail, jpeg)
     VALUES (?, ?, @thumbnail, @jpeg)`,
  );
  const update = db
    .prepare(
      `UPDATE prescription_requests SET status = ?, reject_reason = ?, closed_at = ?
     WHERE id = ? RETURNING user_id`,
    )
    .pluck();

  const find = (user, id) => {
    const row = selectOne[user.role].get(id, user);
    return row && requestOf(row);
  };

  const newestOf = view => {
    const select = db.prepare(`${view} ORDER BY seq DESC LIMIT ?`);
    return (user, limit) => {
      const rows = select.all(limit + 1, user);
      return {
        requests: rows.slice(0, limit).map(requestOf),
        more: rows.length > limit,
      };
    };
  };

  return {
    find,
    sentBy: newestOf(VIEWS.patient),
    queueOf: newestOf(`${VIEWS.staff} AND closed_at IS NULL`),

    hasSentInADay: (user, count) =>
      selectNthLatest.get(user.id, count) > now() - DAY,

    /** Cancelling takes the pictures back from the store. */
    imageOf: (user, id, position) => {
      const request = find(user, id);
      const isTakenBack =
        user.role === 'staff' && request?.status === 'cancelled';
      return request && !isTakenBack
        ? selectImage.get(id, position)
        : undefined;
    },

    /** Gives false, and changes nothing, if the id is already in use. */
    add: db.transaction((user, fields, images) => {
      const { changes } = insert.run({
        ...fields,
        userId: user.id,
        count: images.length,
        now: now(),
      });
      if (changes > 0) {
        images.forEach((image, n) => insertImage.run(fields.id, n + 1, image));
        events.add(user.id, fields.id, 'sent');
      }
      return changes > 0;
    }),

    /** Moves a request if its status allows that, and gives it as it then stands. */
    move: db.transaction((user, id, status, reason) => {
      const request = find(user, id);
      const steps = request ? stepsTo(request.status, status, user.role) : [];
      for (const step of steps) {
        const sender = update.get(
          step,
          reason,
          isClosed(step) ? now() : null,
          id,
        );
        events.add(sender, id, step);
      }
      return find(user, id);
    }).immediate,
  };
};
