const PAINT_EVERY_MS = 150;

/** Wraps a progress callback so that awaiting it lets the screen paint now and then. */
export const paced = onProgress => {
  let painted = -Infinity;
  return async share => {
    if (performance.now() - painted >= PAINT_EVERY_MS) {
      onProgress(share);
      await new Promise(resolve => setTimeout(resolve, 0));
      painted = performance.now();
    }
  };
};
