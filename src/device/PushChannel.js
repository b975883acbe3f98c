// News of a patient's prescriptions, from our own server and with no push
// vendor. The cursor is kept with the notebook, so missed news is caught up on.
import { Mutex } from 'async-mutex';
import { getEvents } from '../api/prescriptions';
import { openNotebook } from '../storage/notebook';

const CURSOR = 'eventCursor';
const WAIT_SECONDS = 25;
const FIRST_RETRY = 1000;
const LONGEST_RETRY = 30000;

const handlers = new Set();

// A new call waits for news that is being delivered, so as not to ask for it again.
const delivering = new Mutex();

const receive = async (owner, { wait, signal }) => {
  const { local } = openNotebook(owner);
  const { events, cursor } = await getEvents(owner, {
    cursor: await delivering.runExclusive(() => local.read(CURSOR)),
    wait,
    signal,
  });
  if (events.length === 0 || signal?.aborted) {
    return;
  }
  await delivering.runExclusive(async () => {
    for (const event of events) {
      await Promise.all([...handlers].map(handle => handle(event)));
    }
    await local.update(CURSOR, stored => Math.max(stored, cursor));
  });
};

export const PushChannel = {
  /** Listens for an account's messages, beginning with any it missed. Returns a way to stop. */
  register: owner => {
    const listening = new AbortController();
    const { signal } = listening;
    let timer;
    const listen = async (retryIn = FIRST_RETRY) => {
      try {
        while (!signal.aborted) {
          await receive(owner, { wait: WAIT_SECONDS, signal });
          retryIn = FIRST_RETRY;
        }
      } catch {
        if (!signal.aborted) {
          timer = setTimeout(
            () => listen(Math.min(retryIn * 2, LONGEST_RETRY)),
            retryIn,
          );
        }
      }
    };
    listen();
    return () => {
      listening.abort();
      clearTimeout(timer);
    };
  },

  /** Calls back with each { id, requestId, status }, once however often it is added. Returns a way to stop. */
  onMessage: handler => {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },

  /** Delivers what was missed, without waiting for more. */
  catchUp: owner => receive(owner, { wait: 0 }),
};
