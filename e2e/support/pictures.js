// Pictures of codes, as PNG buffers, to hold before the camera.
import JsBarcode from 'jsbarcode';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import sharp from 'sharp';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';
import { checkDigit } from '../../rules/ean13.js';

prepareZXingModule({
  overrides: {
    wasmBinary: readFileSync(
      createRequire(import.meta.url).resolve(
        'zxing-wasm/writer/zxing_writer.wasm',
      ),
    ),
  },
});

const written = async (content, format) => {
  const { image, error } = await writeBarcode(content, { format, scale: 4 });
  if (error) {
    throw new Error(error);
  }
  return Buffer.from(await image.arrayBuffer());
};

/** `content` is text, or a Uint8Array of the exact bytes. */
export const qrPicture = content => written(content, 'QRCode');

export const ean8Picture = digits => written(digits, 'EAN8');

const barsOf = twelveDigits => {
  const drawn = {};
  JsBarcode(drawn, twelveDigits, { format: 'EAN13', flat: true });
  return drawn.encodings.map(part => part.data).join('');
};

// No encoder prints a wrong check digit, so its bars are taken from the 12th place of another code.
const misprinted = digits => {
  const bars =
    barsOf(digits.slice(0, 12)).slice(0, 85) +
    barsOf(digits.slice(1)).slice(78, 85) +
    '101';
  const pixels = [...bars].map(bar => (bar === '1' ? 0 : 255));
  return sharp(Buffer.from(pixels), {
    raw: { width: pixels.length, height: 1, channels: 1 },
  })
    .resize(pixels.length * 4, 220, { kernel: 'nearest', fit: 'fill' })
    .png()
    .toBuffer();
};

/** Any 13 digits, whether or not the check digit is right. */
export const ean13Picture = digits =>
  digits[12] === checkDigit(digits)
    ? written(digits, 'EAN13')
    : misprinted(digits);
