import { exclusively } from '../device/keyValue';
import { readAll, remove, write } from './values';

/** Named values under a key prefix, for state that is neither synced nor backed up. */
export const smallValues = prefix => {
  const read = async name =>
    (await readAll([prefix + name]))[0]?.head.value ?? null;

  /** Stores what `change` makes of the value, and returns it. Null removes it. */
  const update = (name, change) =>
    exclusively(async () => {
      const before = await read(name);
      const value = change(before);
      if (value !== before) {
        const key = prefix + name;
        await (value === null
          ? remove([key])
          : write(key, { head: { value } }));
      }
      return value;
    });

  return { read, update };
};
