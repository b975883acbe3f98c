// Runs as a Web Worker, so that reading a frame never holds up typing.
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

const TYPES = { QRCode: 'qr', EAN13: 'ean-13', UPCA: 'upc-a', EAN8: 'ean-8' };

// Left to itself, the library fetches its WebAssembly from a hosted service.
prepareZXingModule({
  overrides: { locateFile: () => wasmUrl },
  fireImmediately: true,
}).then(
  () => self.postMessage({ loaded: true }),
  () => self.postMessage({ loaded: false }),
);

const asCode = result => ({
  type: TYPES[result.format] ?? TYPES[result.symbology],
  value: result.text,
  bytes: result.bytes,
  sequence:
    result.sequenceSize > 0
      ? {
          index: result.sequenceIndex,
          total: result.sequenceSize,
          parity: Number(result.sequenceId),
        }
      : null,
});

const pixelsOf = frame => {
  const { width, height } = frame;
  const canvas = new OffscreenCanvas(width, height).getContext('2d', {
    willReadFrequently: true,
  });
  canvas.drawImage(frame, 0, 0);
  frame.close();
  return canvas.getImageData(0, 0, width, height);
};

self.onmessage = async ({ data: frame, ports: [reply] }) => {
  try {
    const results = await readBarcodes(pixelsOf(frame), {
      formats: Object.keys(TYPES),
      textMode: 'Plain',
    });
    reply.postMessage({ codes: results.map(asCode) });
  } catch (failure) {
    reply.postMessage({ failure: String(failure) });
  }
};
