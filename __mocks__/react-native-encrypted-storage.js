// The iPhone's Keychain: it outlives an uninstall, fails while the phone is
// locked, and rejects the removal of a missing key.
const values = new Map();

export const keychain = { values, locked: false };

const whenUnlocked =
  work =>
  async (...args) => {
    if (keychain.locked) {
      throw Object.assign(new Error('Locked'), { code: '-25308' });
    }
    return work(...args);
  };

export default {
  getItem: whenUnlocked(key => values.get(key)),
  setItem: whenUnlocked((key, value) => values.set(key, value)),
  removeItem: whenUnlocked(key => {
    if (!values.delete(key)) {
      throw Object.assign(new Error('Not found'), { code: '-25300' });
    }
  }),
};
