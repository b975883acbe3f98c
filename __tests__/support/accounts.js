// What the account and sync tests look at: the device's copy, the cloud's and the wire.
import { phoneStorage } from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { keychain } from 'react-native-encrypted-storage';
import { pullAll } from '../../server/__tests__/support/records';
import { server } from '../../src/api/client';
import { selectSession } from '../../src/redux/slices/sessionSlice';
import { openNotebook } from '../../src/storage/notebook';

const byId = records => records.sort((a, b) => (a.id < b.id ? -1 : 1));

export const recordsIn = async notebook => {
  const all = [];
  await notebook.eachPage(records => all.push(...records));
  return byId(all);
};

export const onDevice = owner => recordsIn(openNotebook(owner));

/** The cloud's records, as a device that has synced would hold them. */
export const inCloud = async patient =>
  byId((await pullAll(patient)).map(record => ({ ...record, unsent: false })));

export const sessionOf = store => selectSession(store.getState());

export const everythingStored = () =>
  JSON.stringify([...phoneStorage.values, ...keychain.values]);

export const bringToFront = () =>
  AppState.addEventListener.mock.calls.forEach(([, listener]) =>
    listener('active'),
  );

/** Passes each of the app's calls through `carry(config, send)`. */
export const onTheWire = carry => {
  const { adapter } = server.defaults;
  server.defaults.adapter = config => carry(config, () => adapter(config));
};
