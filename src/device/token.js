import EncryptedStorage from 'react-native-encrypted-storage';

/** Null if there is none. Rejects while an iPhone is locked. */
export const readSecret = async name =>
  JSON.parse((await EncryptedStorage.getItem(name)) ?? 'null');

export const writeSecret = (name, value) =>
  EncryptedStorage.setItem(name, JSON.stringify(value));

// The Keychain rejects the removal of what it does not hold.
export const removeSecret = async name =>
  (await EncryptedStorage.getItem(name)) && EncryptedStorage.removeItem(name);

/** Only a browser has other tabs that could change a secret. */
export const watchSecret = () => () => {};
