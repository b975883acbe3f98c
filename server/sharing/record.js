import { ALLERGIES_ID } from '../../rules/records.js';
import { firstSharedDay, sharedRecordFrom } from '../../rules/sharedRecord.js';

/** Gives read(userId, today). Every query is a range of one index, so older history costs nothing. */
export const sharedRecordReader = db => {
  const query = sql => {
    const select = db.prepare(`SELECT body FROM records ${sql}`).pluck();
    return (...values) => select.all(values).map(body => JSON.parse(body));
  };
  const marksAndNotes = query(
    'INDEXED BY records_by_date WHERE user_id = ? AND date BETWEEN ? AND ?',
  );
  const coursesSince = query(
    'INDEXED BY records_by_end_date WHERE user_id = ? AND end_date >= ?',
  );
  const medicineWithParts = query(
    `INDEXED BY records_by_medicine
     WHERE user_id = ? AND medicine_id = ? AND date IS NULL AND kind != 'pack'`,
  );
  // '0' is the character after '/'.
  const slots = query(
    "WHERE user_id = ? AND id > 'slot/' AND id < 'slot0' AND kind = 'slot'",
  );
  const byId = query('WHERE user_id = ? AND id = ?');

  return (userId, today) => {
    const firstDay = firstSharedDay(today);
    const dated = marksAndNotes(userId, firstDay, today);
    // A marked dose counts even where an edit has since moved its course away.
    const medicineIds = new Set(
      [...coursesSince(userId, firstDay), ...dated]
        .map(record => record.medicineId)
        .filter(Boolean),
    );
    return sharedRecordFrom(
      [
        ...dated,
        ...[...medicineIds].flatMap(id => medicineWithParts(userId, id)),
        ...slots(userId),
        ...byId(userId, ALLERGIES_ID),
      ],
      today,
    );
  };
};
