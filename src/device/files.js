import {
  errorCodes,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { shareAsync } from 'expo-sharing';
import BlobUtil from 'react-native-blob-util';
import { Refusal } from '../../rules/refusal';

const { fs } = BlobUtil;

const exportFolder = () => `${fs.dirs.CacheDir}/exports`;

/** Removes the copy that the last export left for the share sheet. */
export const clearExports = async () => {
  if (await fs.exists(exportFolder())) {
    await fs.unlink(exportFolder());
  }
};

/** Hands a text file to the share sheet. */
export const exportFile = async ({ name, mimeType, text }) => {
  // The receiving app may read the file after the sheet closes, so it stays until the next export.
  await clearExports();
  const path = `${exportFolder()}/${name}`;
  await fs.writeFile(path, text, 'utf8');
  await shareAsync(`file://${path}`, { mimeType });
};

const readPicked = async (uri, checkSize) => {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Refusal('That file could not be opened.');
  }
  const path = decodeURIComponent(copy.localUri.replace(/^file:\/\//, ''));
  try {
    // Some Android providers give the picker no size.
    checkSize(Number((await fs.stat(path)).size));
    // iOS gives nothing for a file that is not UTF-8, such as a photo.
    return (await fs.readFile(path, 'utf8')) ?? '';
  } finally {
    await fs.unlink(path);
  }
};

/** Resolves to a chosen file's text, or to null if the user backs out. `checkSize(bytes)` may refuse it unread. */
export const chooseFile = async checkSize => {
  try {
    const [{ uri, size }] = await pick();
    checkSize(size);
    return await readPicked(uri, checkSize);
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
};
