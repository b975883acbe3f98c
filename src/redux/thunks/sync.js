import { Mutex } from 'async-mutex';
import { LIMITS } from '../../../rules/limits';
import { batchFrom, isText, versionOf } from '../../../rules/sync';
import { countOf } from '../../../rules/wording';
import { checkSignedIn } from '../../api/client';
import { postSync } from '../../api/sync';
import {
  flagUnsent,
  readDisplaced,
  readJoined,
  readPlace,
  storePulled,
  storeResults,
  writePlace,
} from '../../storage/syncState';
import { explain } from '../../utils/explain';
import { selectOwner } from '../slices/sessionSlice';
import { syncChanged } from '../slices/syncSlice';
import { loadNotebook, notebookOf } from './notebook';

const show = (notebook, news) => (dispatch, getState) =>
  selectOwner(getState()) === notebook.owner && dispatch(syncChanged(news));

/** Shows what storage says about syncing, together with any `news`. */
export const loadSyncStatus = (notebook, news) => async dispatch => {
  const { cursor, remaining, syncedAt } = await readPlace(notebook);
  const unsent = await notebook.readUnsent(LIMITS.syncBatch + 1);
  dispatch(
    show(notebook, {
      syncedAt,
      partial: cursor === null || remaining > 0,
      waiting: unsent.length,
      displaced: await readDisplaced(notebook),
      joined: await readJoined(notebook),
      ...news,
    }),
  );
};

// One request. The cursor is saved last, so a round that is cut short is repeated.
const exchange = async (notebook, batch) => {
  const place = await readPlace(notebook);
  const reply = await postSync(notebook.owner, place.cursor, batch);
  const { cursor, remaining } = reply;
  await storeResults(notebook, batch, reply.results);
  // The notebook may be wiped at any await, and nothing may be written after that.
  checkSignedIn(notebook);
  await storePulled(notebook, reply.records);
  checkSignedIn(notebook);
  const syncedAt = remaining === 0 ? Date.now() : place.syncedAt;
  await writePlace(notebook, { cursor, remaining, syncedAt });
  return reply;
};

/** Resolves to how many records `moved`, and how many the server `refused`. */
const exchangeAll = async (notebook, onProgress) => {
  const refused = new Set();
  const readSendable = async limit =>
    (await notebook.readUnsent(limit + refused.size)).filter(
      record => !refused.has(versionOf(record)),
    );
  let toPull = null;
  let toPush = null;
  let moved = 0;

  for (;;) {
    const unsent = await readSendable(LIMITS.syncBatch);
    if (toPull === 0 && unsent.length === 0) {
      return { moved, refused: refused.size };
    }
    // Text waits for the pull, so that what it would replace is seen first. So
    // does a long upload, or the server would send all of it back.
    const pullsFirst =
      toPull !== 0 &&
      (unsent.length >= LIMITS.syncBatch || unsent.some(isText));
    const batch = pullsFirst ? [] : batchFrom(unsent);
    const { results, records, remaining } = await exchange(notebook, batch);
    batch
      .filter((_, n) => results[n].outcome === 'invalid')
      .forEach(record => refused.add(versionOf(record)));
    toPull = remaining;
    moved += batch.length + records.length;
    if (moved >= LIMITS.syncBatch) {
      toPush =
        toPush === null
          ? (await readSendable(Infinity)).length
          : Math.max(0, toPush - batch.length);
      onProgress(moved / (moved + toPull + toPush));
    }
  }
};

// The server was restored from a backup, so it is offered everything again.
const startOver = async notebook => {
  await notebook.eachPage(records => flagUnsent(notebook, records));
  const place = await readPlace(notebook);
  checkSignedIn(notebook);
  await writePlace(notebook, { ...place, cursor: null });
};

const refusalOf = count =>
  count === 0
    ? null
    : `The server did not accept ${countOf(count, 'change')}. Check for an update to the app.`;

const sync = notebook => async dispatch => {
  const run = () =>
    exchangeAll(notebook, share =>
      dispatch(show(notebook, { share, error: null })),
    );
  let error;
  try {
    checkSignedIn(notebook);
    dispatch(show(notebook, { busy: true }));
    const { moved, refused } = await run().catch(async failure => {
      if (failure.code !== 'cursor_reset') {
        throw failure;
      }
      await startOver(notebook);
      return run();
    });
    error = refusalOf(refused);
    if (moved >= LIMITS.syncBatch) {
      // Loading closes the months just written, which the next launch would have to read.
      checkSignedIn(notebook);
      await dispatch(loadNotebook());
    }
  } catch (failure) {
    error = explain(failure);
    throw failure;
  } finally {
    const ended = { busy: false, share: null, error };
    await dispatch(loadSyncStatus(notebook, ended)).catch(() =>
      dispatch(show(notebook, ended)),
    );
  }
};

const turnsByStore = new WeakMap();

/** Runs `work` after any sync that is under way, and before the next. */
export const inSyncTurn = work => (dispatch, getState) => {
  if (!turnsByStore.has(getState)) {
    turnsByStore.set(getState, new Mutex());
  }
  return turnsByStore.get(getState).runExclusive(() => dispatch(work));
};

/** Sends and fetches every change. Rejects if it cannot. */
export const syncNow = () => (dispatch, getState) =>
  dispatch(inSyncTurn(sync(notebookOf(getState()))));
