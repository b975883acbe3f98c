import ReaderWorker from './codeReaderWorker.web?worker';

const startReader = () => {
  const worker = new ReaderWorker();
  const loaded = new Promise(resolve => {
    worker.onmessage = ({ data }) => resolve(data.loaded);
    worker.onerror = () => resolve(false);
  });
  return { worker, loaded };
};

// Started with the page, so that scanning works after the network has gone.
let reader = startReader();

const loadedWorker = async () => {
  if (!(await reader.loaded)) {
    reader.worker.terminate();
    reader = startReader();
  }
  if (!(await reader.loaded)) {
    throw new Error('The code reader could not be loaded');
  }
  return reader.worker;
};

/** The codes in the frame that a <video> is showing. */
export const readCodes = async (video, qrOnly) => {
  const worker = await loadedWorker();
  const frame = await createImageBitmap(video);
  const { port1, port2 } = new MessageChannel();
  worker.postMessage({ frame, qrOnly }, [frame, port2]);
  const { data } = await new Promise(resolve => (port1.onmessage = resolve));
  port1.close();
  if (data.failure) {
    throw new Error(data.failure);
  }
  return data.codes;
};
