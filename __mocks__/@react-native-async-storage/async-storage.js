// AsyncStorage at its worst: Android's size limits, batches that are not
// atomic, and failures on demand.
const MB = 1024 * 1024;
const DATABASE_BYTES = 100 * MB;

const values = new Map();
const calls = {};
const failing = {};
let used;
let readable;

export const phoneStorage = {
  values,
  /** Counts of `read` calls, of keys given to `write`, and of `bytes` moved either way. */
  calls,
  /** Fails the nth 'read' or 'write' from now, and `times - 1` more after it. */
  fail: (kind, nth = 1, times = 1) => {
    failing[kind] = { from: calls[kind] + nth, times };
  },
  heal: () => Object.assign(failing, { read: null, write: null }),
  reset: ({ readableValueBytes = 2 * MB } = {}) => {
    readable = readableValueBytes;
    values.clear();
    used = 0;
    Object.assign(calls, { read: 0, write: 0, bytes: 0 });
    phoneStorage.heal();
  },
};

const step = async kind => {
  const call = ++calls[kind];
  const plan = failing[kind];
  if (plan && call >= plan.from && call < plan.from + plan.times) {
    throw new Error(`Injected ${kind} failure`);
  }
};

const sizeOf = value => Buffer.byteLength(value ?? '');

const valueOf = key => {
  const size = sizeOf(values.get(key));
  if (size > readable) {
    throw new Error('Row too big to fit into CursorWindow');
  }
  calls.bytes += size;
  return values.get(key) ?? null;
};

export default {
  multiGet: async keys => {
    await step('read');
    return keys.map(key => [key, valueOf(key)]);
  },
  getAllKeys: async () => {
    await step('read');
    return [...values.keys()];
  },
  setItem: async (key, value) => {
    await step('write');
    const growth = sizeOf(value) - sizeOf(values.get(key));
    if (used + growth > DATABASE_BYTES) {
      throw new Error('database or disk is full');
    }
    used += growth;
    calls.bytes += sizeOf(value);
    values.set(key, value);
  },
  multiRemove: async keys => {
    for (const key of keys) {
      await step('write');
      used -= sizeOf(values.get(key));
      values.delete(key);
    }
  },
};
