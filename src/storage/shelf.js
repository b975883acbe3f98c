// One notebook's pages, and the index that keeps launch cheap however long the
// history is. The index holds:
//   open    pages read at launch: recent medicines, and months lately written
//   taken   taken totals of all the other months, for the open medicines
//   unsent  pages that may hold unsent records
// A page is flagged here before it is written, so a crash between the two
// writes loses nothing. The index can always be rebuilt from the pages.
import { addDays, localDate, monthOf } from '../../rules/dates';
import { LIMITS } from '../../rules/limits';
import { GUEST } from './deviceState';
import {
  addTaken,
  emptyPage,
  isWholePage,
  MEDICINE,
  MONTH,
  pageNameOf,
  recordsIn,
} from './pages';
import { DamagedValue, keysUnder, readAll, remove, write } from './values';

/** Medicines that ended within this many days are loaded at launch. */
export const RECENT_DAYS = 40;

// UTC's date is within a day of the phone's, which is near enough for shelving.
const roughlyToday = () => localDate(Date.now(), 'UTC');

// Doses can be marked ahead, so a stopped medicine may have marks after its end.
const SHELVE_AFTER_DAYS = RECENT_DAYS + LIMITS.daysAhead + 2;

/** The page names of those medicines among some records that are long over. */
const longOver = records => {
  const limit = addDays(roughlyToday(), -SHELVE_AFTER_DAYS);
  return records
    .filter(({ deletedOn, endDate }) => (deletedOn ?? endDate ?? limit) < limit)
    .map(pageNameOf);
};

const isMonth = name => name.startsWith(MONTH);
const isMedicine = name => name.startsWith(MEDICINE);
const isWholeIndex = ({ open, unsent, taken }) =>
  Array.isArray(open) && Array.isArray(unsent) && Boolean(taken);

export const openShelf = owner => {
  const root = `notebook/${owner}/`;
  const indexKey = `${root}index`;
  const pageKey = name => `${root}pages/${name}`;

  const pageNames = async (prefix = '') =>
    (await keysUnder(pageKey(prefix)))
      .map(key => key.slice(pageKey('').length))
      .sort();

  const readPages = async names =>
    (await readAll(names.map(pageKey), isWholePage)).map(
      page => page ?? emptyPage(),
    );

  // Nothing of the guest's is ever sent, so listing it would only grow the index.
  const withUnsent = (unsent, names) =>
    owner === GUEST ? [] : [...new Set([...unsent, ...names])];

  const rebuiltIndex = async () => {
    const names = await pageNames();
    return {
      open: names.filter(name => isMonth(name) || isMedicine(name)),
      taken: {},
      unsent: withUnsent([], names),
    };
  };

  const readIndex = async () => {
    try {
      return (
        (await readAll([indexKey], isWholeIndex))[0]?.head ?? rebuiltIndex()
      );
    } catch (error) {
      if (error instanceof DamagedValue) {
        return rebuiltIndex();
      }
      throw error;
    }
  };

  const writeIndex = index => write(indexKey, { head: index });

  /**
   * Flags pages, each { name, before, after }, that are about to be written.
   * Returns true if a shelved medicine came back, as totals are then recounted.
   */
  const flag = async pages => {
    const stored = await readIndex();
    const isInUse = ({ name, after }) =>
      isMonth(name) || (isMedicine(name) && !longOver(recordsIn(after)).length);
    const toOpen = ({ open }) =>
      pages.filter(page => !open.includes(page.name) && isInUse(page));
    const recount = toOpen(stored).some(
      ({ name, before }) => isMedicine(name) && before.lines.length > 0,
    );
    const index = recount ? await rebuiltIndex() : stored;
    const opening = toOpen(index);
    for (const { name, before } of opening) {
      index.open.push(name);
      addTaken(index.taken, before.head.taken, -1);
    }
    const names = pages.map(({ name }) => name);
    const unsent = withUnsent(stored.unsent, names);
    if (recount || opening.length || unsent.length > stored.unsent.length) {
      await writeIndex({ ...index, unsent });
    }
    return recount;
  };

  /** Closes other months than this one, and medicines that are long over. */
  const tidy = async (index, openPages, records) => {
    const over = longOver(records);
    const thisMonth = MONTH + monthOf(roughlyToday());
    const totals = { ...index.taken };
    const open = index.open.filter((name, n) => {
      const stays = isMonth(name) ? name === thisMonth : !over.includes(name);
      if (!stays) {
        addTaken(totals, openPages[n].head.taken);
      }
      return stays;
    });
    if (open.length < index.open.length) {
      const shelved = new Set(await pageNames(MEDICINE));
      open.forEach(name => shelved.delete(name));
      const needed = Object.entries(totals).filter(
        ([key]) => !shelved.has(MEDICINE + key.split('/')[0]),
      );
      await writeIndex({ ...index, open, taken: Object.fromEntries(needed) });
    }
  };

  // The index goes first: if this is cut short, it is rebuilt from what is left.
  const clear = async () => {
    await remove([indexKey]);
    await remove(await keysUnder(root));
  };

  return {
    root,
    localRoot: `${root}local/`,
    indexKey,
    pageKey,
    pageNames,
    readPages,
    writePage: (name, page) => write(pageKey(name), page),
    readIndex,
    writeIndex,
    flag,
    tidy,
    clear,
  };
};
