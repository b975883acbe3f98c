// Really decodes, resizes and saves the phone's files, so that the server gets real JPEGs.
import { phoneFiles } from 'react-native-blob-util';

// Jest's loader would compile sharp as if for a phone, so Node's own loads it.
const sharp = bytes =>
  process.getBuiltinModule('node:module').createRequire(__filename)('sharp')(
    bytes,
    { autoOrient: true },
  );

export const SaveFormat = { JPEG: 'jpeg' };

let saved = 0;

const render = async pipeline => {
  const { data, info } = await pipeline.toBuffer({ resolveWithObject: true });
  return {
    data,
    width: info.width,
    height: info.height,
    release: () => {},
    saveAsync: async ({ format, compress }) => {
      const path = `/cache/ImageManipulator/${++saved}.jpg`;
      const file = sharp(data).toFormat(format, { quality: compress * 100 });
      phoneFiles.set(path, await file.toBuffer());
      return { uri: `file://${path}` };
    },
  };
};

export const ImageManipulator = {
  manipulate: source => {
    let size;
    const context = {
      release: () => {},
      resize: wanted => {
        size = wanted;
        return context;
      },
      renderAsync: async () =>
        render(
          sharp(
            source.data ?? phoneFiles.get(source.match(/^file:\/\/(.*)/)[1]),
          ).resize(size),
        ),
    };
    return context;
  },
};
