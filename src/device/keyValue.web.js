import { delMany, getMany } from 'idb-keyval';

export { keys as allKeys, set as writeValue } from 'idb-keyval';

export const readValues = async keys =>
  (await getMany(keys)).map(value => value ?? null);

export const removeValues = keys => delMany(keys);

// The lock holds across tabs, so two of them cannot write over each other.
export const exclusively = work => navigator.locks.request('notebook', work);
