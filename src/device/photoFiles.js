// Photos that wait to be sent. They are stored by name, never by path, because
// iOS moves the app's folders at each update.
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

const { fs } = BlobUtil;

// What the manipulator, and on Android the picker and the camera, leave in the cache.
const LOOSE = /^(ImageManipulator$|rn_image_picker_lib_temp_|mrousavy)/;

const pathOf = uri => decodeURIComponent(uri.slice('file://'.length));

const folderOf = owner => `${fs.dirs.DocumentDir}/prescriptions/${owner}`;

const removeFrom = async (folder, shouldGo) => {
  const names = (await fs.exists(folder)) ? await fs.ls(folder) : [];
  await Promise.all(
    names.filter(shouldGo).map(name => fs.unlink(`${folder}/${name}`)),
  );
};

export const bytesOf = async uri => (await fs.stat(pathOf(uri))).size;

/** Removes the camera's or picker's copy, which may hold a location. */
export const discardOriginal = async uri => {
  const path = pathOf(uri);
  // Some Android galleries hand over the user's own file instead of a copy.
  if (Platform.OS === 'ios' || path.startsWith(`${fs.dirs.CacheDir}/`)) {
    await fs.unlink(path);
  }
};

/** Removes the working copies made while a form was open. */
export const clearLoosePhotos = () =>
  removeFrom(fs.dirs.CacheDir, name => LOOSE.test(name));

/** Copies a photo out of the cache, which the system may empty at any time. */
export const keepPhoto = async (owner, name, uri) => {
  const folder = folderOf(owner);
  if (!(await fs.exists(folder))) {
    await fs.mkdir(folder);
  }
  if (Platform.OS === 'ios') {
    await BlobUtil.ios.excludeFromBackupKey(folder);
  }
  await fs.cp(pathOf(uri), `${folder}/${name}`);
};

/** A kept photo's URI, or null if it is gone. */
export const keptPhoto = async (owner, name) => {
  const path = `${folderOf(owner)}/${name}`;
  return (await fs.exists(path)) ? `file://${path}` : null;
};

export const removePhotos = (owner, shouldGo) =>
  removeFrom(folderOf(owner), shouldGo);

export const wipePhotos = async owner => {
  await removePhotos(owner, () => true);
  await clearLoosePhotos();
};

/** What FormData takes for a photo. */
export const asFormPart = async uri => ({
  uri,
  name: 'photo.jpg',
  type: 'image/jpeg',
});
