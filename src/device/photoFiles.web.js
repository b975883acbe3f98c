// In a browser a photo is a data URI, kept beside the notebook.
import { allKeys, readValues, removeValues, writeValue } from './keyValue';

const keyOf = (owner, name) => `prescriptions/${owner}/${name}`;

export const discardOriginal = async uri => URL.revokeObjectURL(uri);

export const clearLoosePhotos = async () => {};

export const keepPhoto = (owner, name, uri) =>
  writeValue(keyOf(owner, name), uri);

export const keptPhoto = async (owner, name) =>
  (await readValues([keyOf(owner, name)]))[0];

export const removePhotos = async (owner, shouldGo) => {
  const prefix = keyOf(owner, '');
  await removeValues(
    (await allKeys()).filter(
      key => key.startsWith(prefix) && shouldGo(key.slice(prefix.length)),
    ),
  );
};

export const wipePhotos = owner => removePhotos(owner, () => true);

export const asFormPart = async uri => (await fetch(uri)).blob();
