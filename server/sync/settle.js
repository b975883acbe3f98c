import { DAY } from '../../rules/dates.js';
import { nextStamp, supersedes } from '../../rules/merge.js';
import { digestOf } from '../secrets.js';

// A clock set to the wrong zone is within this; one set to the wrong year is not.
const FURTHEST_AHEAD = DAY;

/**
 * Decides between a pushed record and the row that is held, which is
 * { record, restamped }. Gives the device's `result`, and any `row` to write.
 */
export const settle = (pushed, held, now) => {
  const { record: stored, restamped = null } = held ?? {};
  if (stored && stored.kind !== pushed.kind) {
    const message = 'A record cannot change its kind.';
    return { result: { outcome: 'invalid', message } };
  }
  if (JSON.stringify(pushed) === JSON.stringify(stored)) {
    return { result: { outcome: 'stored' } };
  }
  const lost = { result: { outcome: 'lost', record: stored } };
  if (!supersedes(pushed, stored)) {
    return lost;
  }
  if (pushed.updatedAt <= now + FURTHEST_AHEAD) {
    return {
      result: { outcome: 'stored' },
      row: { record: pushed, restamped },
    };
  }
  const origin = digestOf(JSON.stringify(pushed));
  // Sent again after a lost reply, it must not outrank what has happened since.
  if (origin === restamped) {
    return lost;
  }
  const record = { ...pushed, updatedAt: nextStamp(now, stored) };
  return {
    result: { outcome: 'restamped', record },
    row: { record, restamped: origin },
  };
};
