import multer from 'multer';
import sharp from 'sharp';
import { LIMITS } from '../../rules/limits.js';
import {
  PHOTO_COUNT,
  PHOTO_TOO_LARGE,
  PHOTOS,
} from '../../rules/prescription.js';
import { withThousands } from '../../rules/text.js';
import { HttpError } from '../http/errors.js';

const THUMBNAIL_EDGE = 192;

// Each picture is read once, and must not linger in memory after that.
sharp.cache(false);

const invalid = message =>
  new HttpError(400, 'invalid', message, { field: 'images' });

const readParts = multer({
  limits: {
    files: PHOTOS.most,
    fileSize: PHOTOS.bytes,
    fields: 8,
    fieldSize: 64 * 1024,
    fieldNestingDepth: 0,
  },
}).array('images');

const refusalOf = ({ code, field }) => {
  if (code === 'LIMIT_FILE_SIZE') {
    return new HttpError(413, 'too_large', PHOTO_TOO_LARGE);
  }
  if (code === 'LIMIT_FIELD_VALUE') {
    const message = `Too long. The limit is ${LIMITS.requestNote} characters.`;
    return new HttpError(400, 'invalid', message, { field });
  }
  return code === 'LIMIT_FILE_COUNT'
    ? invalid(PHOTO_COUNT)
    : new HttpError(400, 'invalid', 'The upload could not be read.');
};

/** Middleware that reads a multipart form into `req.body` and `req.files`, in memory. */
export const multipart = (req, res, next) =>
  readParts(req, res, error => next(error && refusalOf(error)));

/**
 * Checks an uploaded picture and gives { jpeg, thumbnail }. Both are drawn
 * afresh from the pixels, so no location or other metadata comes with them.
 */
export const cleanImage = async ({ buffer }, index) => {
  const refuse = problem => {
    throw invalid(`Photo ${index + 1} ${problem}.`);
  };
  const damaged = () => refuse('is damaged. Take it again');
  // Looked at first, so that none of sharp's other decoders sees an upload.
  if (buffer.toString('hex', 0, 3) !== 'ffd8ff') {
    refuse('is not a JPEG');
  }
  const image = sharp(buffer, { autoOrient: true });
  const { width, height } = await image.metadata().catch(damaged);
  if (Math.max(width, height) > PHOTOS.longEdge) {
    refuse(`is over ${withThousands(PHOTOS.longEdge)} pixels on its long edge`);
  }
  const [jpeg, thumbnail] = await Promise.all([
    image.clone().jpeg({ quality: 85 }).toBuffer(),
    image
      .clone()
      .resize(THUMBNAIL_EDGE, THUMBNAIL_EDGE)
      .jpeg({ quality: 70 })
      .toBuffer(),
  ]).catch(damaged);
  return { jpeg, thumbnail };
};
