// Runs as a Web Worker, so that reading a frame never holds up typing.
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';
import { trustedReadings } from '../../rules/readings';

const BARCODE_TYPES = { EAN13: 'ean-13', UPCA: 'upc-a', EAN8: 'ean-8' };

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

const pixelsOf = (frame, scale) => {
  const width = Math.ceil(frame.width * scale);
  const height = Math.ceil(frame.height * scale);
  const canvas = new OffscreenCanvas(width, height).getContext('2d', {
    willReadFrequently: true,
  });
  canvas.imageSmoothingQuality = 'high';
  canvas.drawImage(frame, 0, 0, width, height);
  return canvas.getImageData(0, 0, width, height);
};

const codesIn = async frame => {
  const pixels = pixelsOf(frame, 1);
  const qrCodes = await readBarcodes(pixels, {
    formats: ['QRCode'],
    textMode: 'Plain',
  });
  const barcodes = await trustedReadings(scale =>
    readBarcodes(scale === 1 ? pixels : pixelsOf(frame, scale), {
      formats: Object.keys(BARCODE_TYPES),
      returnErrors: true,
      tryDownscale: false,
      tryInvert: false,
    }),
  );
  return [...qrCodes, ...barcodes].map(asCode);
};

self.onmessage = async ({ data: frame, ports: [reply] }) => {
  try {
    reply.postMessage({ codes: await codesIn(frame) });
  } catch (failure) {
    reply.postMessage({ failure: String(failure) });
  } finally {
    frame.close();
  }
};
