// Runs as a Web Worker, so that reading a frame never holds up typing.
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';
import { trustedReadings } from '../../rules/readings';

const BARCODE_TYPES = { EAN13: 'ean-13', UPCA: 'upc-a', EAN8: 'ean-8' };

// Keeps the cost of enlarging a frame the same for any camera.
const WORKING_SIZE = 1280;

// A pixel is a bar if it is darker than this share of the light within some pixels of it.
const BAR_SHARE = 0.98;
const LIGHT_PIXELS = 16;
const MID_GREY = 128;

// Left to itself, the library fetches its WebAssembly from a hosted service.
prepareZXingModule({
  overrides: { locateFile: () => wasmUrl },
  fireImmediately: true,
}).then(
  () => self.postMessage({ loaded: true }),
  () => self.postMessage({ loaded: false }),
);

const asCode = reading => ({
  type: BARCODE_TYPES[reading.format] ?? 'qr',
  value: reading.text,
  bytes: reading.bytes,
  sequence:
    reading.sequenceSize > 0
      ? {
          index: reading.sequenceIndex,
          total: reading.sequenceSize,
          parity: Number(reading.sequenceId),
        }
      : null,
});

const drawn = (picture, scale, size = picture) => {
  const width = Math.ceil(size.width * scale);
  const height = Math.ceil(size.height * scale);
  const context = new OffscreenCanvas(width, height).getContext('2d', {
    willReadFrequently: true,
  });
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, 0, 0, width, height);
  return { context, pixels: context.getImageData(0, 0, width, height) };
};

// Sharpens, because a webcam blurs a box that is held close. Evens out the light,
// because zxing has one threshold for a whole row and so loses a box before a window.
const cleaned = frame => {
  const longSide = Math.max(frame.width, frame.height);
  const { context, pixels } = drawn(
    frame,
    Math.min(1, WORKING_SIZE / longSide),
  );
  const shrunk = drawn(context.canvas, 1 / LIGHT_PIXELS).context.canvas;
  const light = drawn(shrunk, 1, pixels).pixels.data;
  const soft = pixels.data.slice();
  const row = pixels.width * 4;
  for (let at = row; at < soft.length - row; at++) {
    const around =
      soft[at - 4] + soft[at + 4] + soft[at - row] + soft[at + row];
    const sharp = 3 * soft[at] - around / 2;
    pixels.data[at] = MID_GREY + sharp - BAR_SHARE * light[at];
  }
  context.putImageData(pixels, 0, 0);
  return context.canvas;
};

const barcodesIn = (frame, pixels) => {
  let clean;
  const enlarged = scale => drawn((clean ??= cleaned(frame)), scale).pixels;
  return trustedReadings(scale =>
    readBarcodes(scale === 1 ? pixels : enlarged(scale), {
      formats: Object.keys(BARCODE_TYPES),
      returnErrors: true,
      binarizer: scale === 1 ? 'LocalAverage' : 'FixedThreshold',
      // Its shrinking can turn a misprinted check digit into the valid one.
      tryDownscale: false,
      tryInvert: false,
    }),
  );
};

self.onmessage = async ({ data: { frame, qrOnly }, ports: [reply] }) => {
  try {
    const { pixels } = drawn(frame, 1);
    const readings = [
      ...(await readBarcodes(pixels, {
        formats: ['QRCode'],
        textMode: 'Plain',
      })),
      ...(qrOnly ? [] : await barcodesIn(frame, pixels)),
    ];
    reply.postMessage({ codes: readings.map(asCode) });
  } catch (failure) {
    reply.postMessage({ failure: String(failure) });
  } finally {
    frame.close();
  }
};
