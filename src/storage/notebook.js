// The only way in or out of a notebook, for screens and background handlers
// alike. Calls run one at a time, and each reads storage afresh.
import { datesBetween, monthOf } from '../../rules/dates';
import { nextStamp, supersedes } from '../../rules/merge';
import { recordSchema } from '../../rules/recordSchema';
import { exclusively } from '../device/keyValue';
import { readDeviceId } from './deviceState';
import {
  addTaken,
  changePage,
  DISPENSINGS,
  groupIn,
  MEDICINE,
  MONTH,
  pageNameOf,
  recordsIn,
  SETTINGS,
} from './pages';
import { openShelf } from './shelf';
import { smallValues } from './smallValues';

const watchers = new Set();

/**
 * Calls back with { owner, records, takenChange, recounted } after records are
 * written. Returns a way to stop.
 */
export const watchNotebooks = watcher => {
  watchers.add(watcher);
  return () => watchers.delete(watcher);
};

const byPage = refs => {
  const pages = new Map();
  for (const ref of refs) {
    const name = pageNameOf(ref);
    if (!pages.has(name)) {
      pages.set(name, []);
    }
    pages.get(name).push(ref);
  }
  return pages;
};

export const openNotebook = owner => {
  const shelf = openShelf(owner);

  /** Reads the named pages and those that hold some dates, in one call. */
  const readTogether = async (names, dates) => {
    const pageOfDate = date => MONTH + monthOf(date);
    const all = [...new Set([...names, ...dates.map(pageOfDate)])];
    const pages = await shelf.readPages(all);
    const days = {};
    for (const date of dates) {
      days[date] = groupIn(pages[all.indexOf(pageOfDate(date))], date);
    }
    return { pages: pages.slice(0, names.length), days };
  };

  /** Marks and notes as { date: { id: record } }, for every date in the range. */
  const readDays = (from, to) =>
    exclusively(
      async () => (await readTogether([], datesBetween(from, to))).days,
    );

  /** Settings and recent medicines as `records`, their `taken` totals, and the `days` of any range. */
  const load = (from, to) =>
    exclusively(async () => {
      const index = await shelf.readIndex();
      const {
        pages: [settings, ...open],
        days,
      } = await readTogether(
        [SETTINGS, ...index.open],
        from ? datesBetween(from, to) : [],
      );
      const taken = { ...index.taken };
      open.forEach(page => addTaken(taken, page.head.taken));
      const medicines = open.filter((_, n) =>
        index.open[n].startsWith(MEDICINE),
      );
      const records = [].concat(...[settings, ...medicines].map(recordsIn));
      // Tidying only speeds up the next launch, so a full disk must not stop this one.
      await shelf.tidy(index, open, records).catch(() => {});
      return { records, taken, days };
    });

  const readUnder = prefix =>
    exclusively(async () =>
      (await shelf.readPages(await shelf.pageNames(prefix))).flatMap(recordsIn),
    );

  const readPage = async name => recordsIn((await shelf.readPages([name]))[0]);

  /** The stored record that `ref`, made by a builder in rules/records.js, would replace. */
  const find = async ref =>
    (await readPage(pageNameOf(ref))).find(({ id }) => id === ref.id);

  /** Awaits `visit(records, share)` for each page, medicines before months. `share` runs up to 1. */
  const eachPage = async visit => {
    const names = await exclusively(() => shelf.pageNames());
    for (const [n, name] of names.entries()) {
      await visit(await readPage(name), (n + 1) / names.length);
    }
  };

  /** Stores `change(stored, ref)` exactly as given for each ref; undefined leaves it alone. */
  const rewrite = (refs, change) =>
    exclusively(async () => {
      const refsByPage = byPage(refs);
      const stored = await shelf.readPages([...refsByPage.keys()]);
      const pages = [...refsByPage]
        .map(([name, onPage], n) => ({
          name,
          before: stored[n],
          ...changePage(stored[n], onPage, change),
        }))
        .filter(page => page.changed.length > 0);
      const recounted = pages.length > 0 && (await shelf.flag(pages));
      const news = { owner, records: [], takenChange: {}, recounted };
      try {
        for (const page of pages) {
          await shelf.writePage(page.name, page.after);
          page.changed.forEach(record => news.records.push(record));
          addTaken(news.takenChange, page.takenChange);
        }
      } finally {
        if (news.records.length > 0 || recounted) {
          watchers.forEach(watcher => watcher(news));
        }
      }
      return news.records;
    });

  /**
   * As `rewrite`, for this device's own changes: each is checked, stamped and
   * flagged unsent. With `at` 0, a change outranks only what it replaces here.
   */
  const update = async (refs, change, at = Date.now()) => {
    const deviceId = await readDeviceId();
    return rewrite(refs, (stored, ref) => {
      const draft = !stored?.deleted && change(stored, ref);
      const stamp = { updatedAt: nextStamp(at, stored), deviceId };
      return (
        draft && { ...recordSchema.parse({ ...draft, ...stamp }), unsent: true }
      );
    });
  };

  const save = (drafts, at) => update(drafts, (stored, draft) => draft, at);

  /** Keeps the newer of each stamped record and its stored twin. Returns those that won. */
  const merge = (records, { unsent }) =>
    rewrite(records, (stored, record) =>
      supersedes(record, stored) ? { ...record, unsent } : undefined,
    );

  /** Up to `limit` unsent records. Pages found to have none lose their flag. */
  const readUnsent = limit =>
    exclusively(async () => {
      const index = await shelf.readIndex();
      const sent = new Set();
      let records = [];
      for (const name of index.unsent) {
        if (records.length >= limit) {
          break;
        }
        const waiting = (await readPage(name)).filter(record => record.unsent);
        records = records.concat(waiting);
        if (waiting.length === 0) {
          sent.add(name);
        }
      }
      if (sent.size > 0) {
        const unsent = index.unsent.filter(name => !sent.has(name));
        await shelf.writeIndex({ ...index, unsent });
      }
      return records.slice(0, limit);
    });

  return {
    owner,
    load,
    readDays,
    readAllMedicines: () => readUnder(MEDICINE),
    readDispensings: (year = '') => readUnder(DISPENSINGS + year),
    readMonths: async () =>
      (await shelf.pageNames(MONTH)).map(name => name.slice(MONTH.length)),
    find,
    eachPage,
    save,
    update,
    merge,
    rewrite,
    readUnsent,
    /** Values that stay on this device, and go when the notebook is wiped. */
    local: smallValues(shelf.localRoot),
    wipe: () => exclusively(shelf.clear),
  };
};
