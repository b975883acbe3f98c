/** The phone's files, by path. */
export const phoneFiles = new Map();

/** The paths that iOS was told to leave out of backups. */
export const notBackedUp = new Set();

const under = path =>
  [...phoneFiles.keys()].filter(
    one => one === path || one.startsWith(`${path}/`),
  );

const contentOf = path => {
  if (!phoneFiles.has(path)) {
    throw Object.assign(new Error(`No such file '${path}'`), {
      code: 'ENOENT',
    });
  }
  return phoneFiles.get(path);
};

export default {
  fs: {
    dirs: { CacheDir: '/cache', DocumentDir: '/documents' },
    exists: async path => under(path).length > 0,
    unlink: async path => under(path).forEach(one => phoneFiles.delete(one)),
    readFile: async (path, encoding) => contentOf(path).toString(encoding),
    writeFile: async (path, data, encoding) => {
      phoneFiles.set(path, Buffer.from(data, encoding));
    },
    // A folder is there for as long as it holds a file.
    mkdir: async () => {},
    ls: async path => [
      ...new Set(under(path).map(one => one.slice(path.length).split('/')[1])),
    ],
    stat: async path => ({ size: contentOf(path).length }),
    cp: async (from, to) => {
      phoneFiles.set(to, contentOf(from));
    },
  },
  ios: { excludeFromBackupKey: async path => notBackedUp.add(path) },
};
