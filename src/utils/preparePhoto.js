import { PHOTO_TOO_LARGE, PHOTOS } from '../../rules/prescription';
import { Refusal } from '../../rules/refusal';
import { toJpeg } from '../device/photos';

const QUALITIES = [0.8, 0.5];

/** The URI of a JPEG of this picture that is within the limits for sending. */
export const preparePhoto = async original => {
  for (const quality of QUALITIES) {
    const { uri, bytes } = await toJpeg(original, quality).catch(cause => {
      throw new Refusal('That could not be read as a photo. Try another.', {
        cause,
      });
    });
    if (bytes <= PHOTOS.bytes) {
      return uri;
    }
  }
  throw new Refusal(PHOTO_TOO_LARGE);
};
