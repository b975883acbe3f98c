// What a notebook keeps about syncing, and how a reply is written into it.
import { afterPull, afterPush, versionOf } from '../../rules/sync';

export const PLACE = 'sync';
const DISPLACED = 'displacedText';
const JOINED = 'joinedMedicines';

/** { cursor, remaining, syncedAt }. `syncedAt` is when the device last had everything. */
export const readPlace = async notebook =>
  (await notebook.local.read(PLACE)) ?? {
    cursor: null,
    remaining: 0,
    syncedAt: null,
  };

export const writePlace = (notebook, place) =>
  notebook.local.update(PLACE, () => place);

/** Ids of the medicines that came with the guest notebook. */
export const readJoined = async notebook =>
  (await notebook.local.read(JOINED)) ?? [];

export const addJoined = (notebook, ids) =>
  notebook.local.update(JOINED, kept => [
    ...new Set([...(kept ?? []), ...ids]),
  ]);

export const forgetJoined = notebook =>
  notebook.local.update(JOINED, () => null);

/** Note and allergy records whose text lost to another device's, until the user has seen them. */
export const readDisplaced = async notebook =>
  (await notebook.local.read(DISPLACED)) ?? [];

const without = (records, others) => {
  const versions = new Set(others.map(versionOf));
  return (records ?? []).filter(record => !versions.has(versionOf(record)));
};

export const forgetDisplaced = (notebook, record) =>
  notebook.local.update(DISPLACED, kept => without(kept, [record]));

// A record that displaces text waits for another pass, so that the text is
// safely stored before it is written over.
const carryOut = async (notebook, refs, decide, kept = []) => {
  const safe = new Set(kept.map(versionOf));
  const waiting = new Map();
  await notebook.rewrite(refs, (stored, ref) => {
    const { record, displaced } = decide(stored, ref);
    if (displaced && !safe.has(versionOf(displaced))) {
      waiting.set(ref, displaced);
      return undefined;
    }
    return record;
  });
  if (waiting.size > 0) {
    const displaced = [...waiting.values()];
    await notebook.local.update(DISPLACED, before => [
      ...without(before, displaced),
      ...displaced,
    ]);
    await carryOut(notebook, [...waiting.keys()], decide, displaced);
  }
};

export const storeResults = (notebook, sent, results) => {
  const resultOf = new Map(sent.map((record, n) => [record, results[n]]));
  return carryOut(notebook, sent, (stored, record) =>
    afterPush(stored, record, resultOf.get(record)),
  );
};

export const storePulled = (notebook, records) =>
  carryOut(notebook, records, afterPull);

export const flagUnsent = (notebook, records) =>
  notebook.rewrite(records, stored => stored && { ...stored, unsent: true });
