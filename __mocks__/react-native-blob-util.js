// The file system at its strictest: what either platform refuses is refused.
import { isUtf8 } from 'node:buffer';
import { dirname } from 'node:path';
import { Platform } from 'react-native';

/** The phone's files, by path. */
export const phoneFiles = new Map();

/** The paths that iOS was told to leave out of backups. */
export const notBackedUp = new Set();

// Those made by mkdir. Any other folder is there for as long as it holds a file.
const folders = new Set();

const under = path =>
  [...phoneFiles.keys(), ...folders].filter(
    one => one === path || one.startsWith(`${path}/`),
  );

const exists = path => under(path).length > 0;

const present = path => {
  if (!exists(path)) {
    throw new Error(`No such file '${path}'`);
  }
  return path;
};

const absent = path => {
  if (exists(path)) {
    throw new Error(`'${path}' already exists`);
  }
  return path;
};

const contentOf = path => phoneFiles.get(present(path));

export default {
  fs: {
    dirs: { CacheDir: '/cache', DocumentDir: '/documents' },
    exists: async path => exists(path),
    unlink: async path =>
      under(present(path)).forEach(
        one => phoneFiles.delete(one) || folders.delete(one),
      ),
    readFile: async (path, encoding) =>
      Platform.OS === 'ios' && !isUtf8(contentOf(path))
        ? undefined
        : contentOf(path).toString(encoding),
    writeFile: async (path, data, encoding) => {
      phoneFiles.set(path, Buffer.from(data, encoding));
    },
    mkdir: async path => {
      folders.add(absent(path));
    },
    ls: async path => [
      ...new Set(
        under(present(path))
          .filter(one => one !== path)
          .map(one => one.slice(path.length).split('/')[1]),
      ),
    ],
    stat: async path => ({ size: contentOf(path).length }),
    cp: async (from, to) => {
      present(dirname(to));
      phoneFiles.set(absent(to), contentOf(from));
    },
  },
  ios: {
    excludeFromBackupKey: async path => notBackedUp.add(present(path)),
  },
};
