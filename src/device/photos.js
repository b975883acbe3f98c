import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibrary } from 'react-native-image-picker';
import { sizeToSend } from '../../rules/prescription';
import { Refusal } from '../../rules/refusal';
import { bytesOf } from './photoFiles';

/** The URIs of the photos that the user picks. Older pickers may give more than `most`. */
export const choosePhotos = async most => {
  const { assets = [], errorCode } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: most,
  });
  if (errorCode) {
    throw new Refusal('The photo library could not be opened.');
  }
  return assets.map(asset => asset.uri);
};

/** Redraws a picture at the size to send, which drops its metadata. Gives { uri, bytes }. */
export const toJpeg = async (source, quality) => {
  // A photo takes some 50 MB of native memory: too much to leave for the collector.
  const held = [];
  const hold = native => {
    held.push(native);
    return native;
  };
  const open = image => hold(ImageManipulator.manipulate(image));
  try {
    const whole = hold(await open(source).renderAsync());
    const fitted = hold(
      await open(whole).resize(sizeToSend(whole)).renderAsync(),
    );
    const { uri } = await fitted.saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
    });
    return { uri, bytes: await bytesOf(uri) };
  } finally {
    held.forEach(native => native.release());
  }
};
