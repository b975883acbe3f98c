import { phoneFiles } from 'react-native-blob-util';

let offered = null;

/** Sets the text or bytes of the file that the user will pick; null backs out. */
export const offerFile = text => {
  offered = text === null ? null : Buffer.from(text);
};

export const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' };

export const pick = async () => {
  if (!offered) {
    throw Object.assign(new Error('Cancelled'), {
      code: errorCodes.OPERATION_CANCELED,
    });
  }
  // The worst case: a provider that does not know the size.
  return [{ uri: 'content://documents/1', size: null }];
};

export const keepLocalCopy = async ({ files: [{ fileName }] }) => {
  const path = `/cache/picked files/${fileName}`;
  phoneFiles.set(path, offered);
  return [{ status: 'success', localUri: encodeURI(`file://${path}`) }];
};
