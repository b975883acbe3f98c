import { medicinesFrom } from '../../rules/medicines';
import { GUEST, writeOwner } from './deviceState';
import { openNotebook, watchNotebooks } from './notebook';
import { openShelf } from './shelf';
import { addJoined } from './syncState';
import { keysUnder } from './values';

const KEPT_APART = 'guestKeptApart';

/** Whether there is a guest notebook that this account has not turned down. */
export const canJoin = async owner =>
  (await openShelf(GUEST).pageNames()).length > 0 &&
  !(await openNotebook(owner).local.read(KEPT_APART));

export const keepApart = owner =>
  openNotebook(owner).local.update(KEPT_APART, () => true);

const copyLocalValues = async (guest, notebook) => {
  const prefix = openShelf(GUEST).localRoot;
  for (const key of await keysUnder(prefix)) {
    const name = key.slice(prefix.length);
    const value = await guest.local.read(name);
    await notebook.local.update(name, own => own ?? value);
  }
};

/**
 * Moves the guest notebook into an account's. It stays the one in use until
 * all of it is copied, and a move that is cut short is finished by another.
 */
export const moveGuestNotebook = async (owner, report) => {
  const guest = openNotebook(GUEST);
  const notebook = openNotebook(owner);
  const copy = records => notebook.merge(records, { unsent: true });
  // Taken can be pressed on a notification after its month has been copied.
  const late = [];
  const stopWatching = watchNotebooks(
    news => news.owner === GUEST && late.push(...news.records),
  );
  try {
    const { records: recent } = await guest.load();
    await addJoined(
      notebook,
      medicinesFrom(recent).map(({ id }) => id),
    );
    await guest.eachPage(async (records, share) => {
      await copy(records);
      await report(share);
    });
    await copyLocalValues(guest, notebook);
    await writeOwner(owner);
    await copy(late.splice(0));
    await guest.wipe();
    await copy(late);
  } finally {
    stopWatching();
  }
};
