// One value that will never parse must not shut a patient out of all the others.
// It is moved under damaged/, and so is kept as it was.
import { exclusively } from '../device/keyValue';
import { newId } from '../utils/newId';
import { MEDICINE, MONTH, recordsIn, SETTINGS } from './pages';
import { openShelf } from './shelf';
import { PLACE } from './syncState';
import { DamagedValue, keysUnder, move, readAll, remove } from './values';

const thoseDamaged = async (names, read) => {
  const damaged = [];
  for (const name of names) {
    await read(name).catch(error => {
      if (!(error instanceof DamagedValue)) {
        throw error;
      }
      damaged.push(name);
    });
  }
  return damaged;
};

const damagedPages = async shelf =>
  thoseDamaged(await shelf.pageNames(), async name =>
    (await shelf.readPages([name])).map(recordsIn),
  );

/** What a notebook would lack without its damaged pages, as { months, medicines, settings }. */
export const findDamage = async owner => {
  const names = await exclusively(() => damagedPages(openShelf(owner)));
  const under = prefix => names.filter(name => name.startsWith(prefix));
  return {
    months: under(MONTH).map(name => name.slice(MONTH.length)),
    medicines: under(MEDICINE).length,
    settings: names.includes(SETTINGS),
  };
};

export const moveDamageAside = owner =>
  exclusively(async () => {
    const shelf = openShelf(owner);
    const locals = await keysUnder(shelf.localRoot);
    const keys = [
      ...(await damagedPages(shelf)).map(shelf.pageKey),
      ...(await thoseDamaged(locals, key => readAll([key]))),
    ];
    // Without these two, totals are counted afresh and the cloud's copy is fetched again.
    const rebuilt = [shelf.indexKey, shelf.localRoot + PLACE];
    await remove(rebuilt);
    const aside = `${shelf.root}damaged/${newId()}/`;
    for (const key of keys.filter(one => !rebuilt.includes(one))) {
      await move(key, key.replace(shelf.root, aside));
    }
  });
