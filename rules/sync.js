// A device's side of a sync: what to send, and what to do with the reply.
// A decision is { record, displaced }: the record to store, if any, and a
// note or allergy record whose text would otherwise be gone.
import { localDate, localTime, shortDate } from './dates.js';
import { LIMITS } from './limits.js';
import { isRunning, runningNamed } from './medicines.js';
import { supersedes } from './merge.js';
import { countOf } from './wording.js';

// Leaves room for the cursor and the brackets.
const BATCH_BYTES = LIMITS.jsonBodyBytes - 1024;

// The most that UTF-8 takes for one unit of a string's length.
const BYTES_A_UNIT = 3;

/** Names one version of one record. */
export const versionOf = ({ id, updatedAt, deviceId }) =>
  `${id} ${updatedAt} ${deviceId}`;

export const isText = ({ kind }) => kind === 'note' || kind === 'allergies';

/** The first records that are sure to fit in one request. */
export const batchFrom = records => {
  let bytes = 0;
  return records.slice(0, LIMITS.syncBatch).filter(record => {
    bytes += (JSON.stringify(record).length + 1) * BYTES_A_UNIT;
    return bytes <= BATCH_BYTES;
  });
};

const textLostBy = (loser, winner) =>
  isText(loser) && !winner.text.includes(loser.text.trim()) ? loser : undefined;

/** Decides on the server's result for a record that was sent. */
export const afterPush = (stored, sent, { outcome, record }) => {
  const wasEdited = !stored || versionOf(stored) !== versionOf(sent);
  if (wasEdited || outcome === 'invalid') {
    return {};
  }
  const held = outcome === 'stored' ? stored : record;
  return {
    record: { ...held, unsent: false },
    displaced: textLostBy(stored, held),
  };
};

/** Decides on a pulled record. Where two devices wrote unaware of each other, either may be displaced. */
export const afterPull = (stored, pulled) => {
  if (supersedes(pulled, stored)) {
    return {
      record: { ...pulled, unsent: false },
      displaced: stored?.unsent ? textLostBy(stored, pulled) : undefined,
    };
  }
  return stored.unsent && stored.deviceId !== pulled.deviceId
    ? { displaced: textLostBy(pulled, stored) }
    : {};
};

const endsBefore = (one, other) =>
  one.endDate !== null && one.endDate < other.startDate;

/** Medicines that the guest notebook brought, by `joinedIds`, and that the account has for the same days. */
export const doubledNames = (medicines, joinedIds, today) => {
  const own = medicines.filter(({ id }) => !joinedIds.includes(id));
  const isDoubled = one =>
    runningNamed(own, one.name, today).some(
      twin => !endsBefore(one, twin) && !endsBefore(twin, one),
    );
  return medicines
    .filter(one => joinedIds.includes(one.id) && isRunning(one, today))
    .filter(isDoubled)
    .map(({ name }) => name);
};

export const describeLastSync = (syncedAt, { today, zone }) => {
  if (syncedAt === null) {
    return 'Not synced yet';
  }
  const date = localDate(syncedAt, zone);
  const day = date === today ? 'today' : `on ${shortDate(date, today)}`;
  return `Last synced ${day} at ${localTime(syncedAt, zone)}`;
};

export const describeWaiting = count => {
  if (count > LIMITS.syncBatch) {
    return `Over ${LIMITS.syncBatch} changes waiting to be sent`;
  }
  return `${count === 0 ? 'Nothing' : countOf(count, 'change')} waiting to be sent`;
};
