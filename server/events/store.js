import { DAY } from '../../rules/dates.js';

// Older news would only puzzle someone who signs in on a new phone.
const NEWS_LASTS = 14 * DAY;

export const eventStore = ({ db, now, bus }) => {
  // Ids follow the clock rather than a counter, so that a device's cursor still
  // holds after the database is restored from a backup. A request's event
  // replaces its last one: nobody hears "ready" after picking the medicine up.
  const replace = db.prepare(
    `REPLACE INTO request_events (user_id, id, request_id, status)
     SELECT @userId, max(@now, coalesce(max(id), 0) + 1), @requestId, @status
     FROM request_events WHERE user_id = @userId`,
  );
  const select = db.prepare(
    `SELECT id, request_id AS requestId, status FROM request_events
     WHERE user_id = ? AND id > ? ORDER BY id`,
  );
  const topic = userId => `events ${userId}`;

  return {
    add: (userId, requestId, status) => {
      replace.run({ userId, requestId, status, now: now() });
      // By then the caller's transaction has ended.
      process.nextTick(() => bus.emit(topic(userId)));
    },

    after: (userId, cursor) =>
      select.all(userId, Math.max(cursor, now() - NEWS_LASTS)),

    /** Calls back when the user has a new event. Returns a way to stop. */
    watch: (userId, watcher) => {
      bus.on(topic(userId), watcher);
      return () => bus.off(topic(userId), watcher);
    },
  };
};
