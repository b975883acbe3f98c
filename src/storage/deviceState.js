import { newId } from '../utils/newId';
import { smallValues } from './smallValues';

/** The owner of the notebook that is used without an account. */
export const GUEST = 'guest';

/** What belongs to the device, whoever is signed in. */
export const deviceState = smallValues('device/');

export const readDeviceId = () => deviceState.update('id', id => id ?? newId());

/** Whose notebook is in use: GUEST, an account's id, or null for nobody's. */
export const readOwner = () => deviceState.read('owner');

export const writeOwner = owner => deviceState.update('owner', () => owner);

/** Deleted accounts whose notebooks may not be wholly gone yet. */
export const readDeletedOwners = async () =>
  (await deviceState.read('deletedOwners')) ?? [];

export const addDeletedOwner = owner =>
  deviceState.update('deletedOwners', owners => [...(owners ?? []), owner]);

export const clearDeletedOwners = () =>
  deviceState.update('deletedOwners', () => null);
