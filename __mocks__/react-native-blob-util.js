/** The phone's files, by path. */
export const phoneFiles = new Map();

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
  },
};
