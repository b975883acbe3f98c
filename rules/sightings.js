// Turns a camera's stream of frames into the few codes that can be trusted.
// A watcher takes one frame's codes, the time, and the time when the camera last
// started, and gives `{ accepted, crowded }`.

// A blurred frame can decode to a wrong number whose check digit is valid.
const FRAMES_TO_AGREE = 3;

// Two barcodes in view are often reported in turns, not together.
const RIVAL_MS = 800;

// Phones report no frame that is empty, so only time shows that a code has gone.
const GONE_MS = 2000;

const isQr = code => code.type === 'qr';

const identity = ({ type, value, bytes, sequence }) =>
  [type, sequence?.index, bytes ?? value].join(' ');

/** Accepts each distinct QR code once. One frame is enough: QR codes correct their own errors. */
export const watchQrCodes = () => {
  const seen = new Set();
  const isNew = code => !seen.has(identity(code)) && seen.add(identity(code));
  return codes => ({
    accepted: codes.filter(isQr).filter(isNew),
    crowded: false,
  });
};

/**
 * Accepts a barcode that several frames agree on, and not again until it has
 * left the view. While two are in view it accepts neither. Boxes often carry
 * a QR code too, which counts only when there is no barcode.
 */
export const watchBarcodes = () => {
  let sightings = [];

  const note = (code, now) => {
    const id = identity(code);
    let sighting = sightings.find(earlier => earlier.id === id);
    if (!sighting) {
      sighting = { id, code, seen: 0, agreed: 0, accepted: false };
      sightings.push(sighting);
    }
    sighting.at = now;
    sighting.seen += 1;
    return sighting;
  };

  return (codes, now, since = 0) => {
    // Time with the camera off does not count, or Back would scan the same box again.
    sightings = sightings.filter(
      ({ at }) => now - Math.max(at, since) < GONE_MS,
    );
    const inFrame = codes.map(code => note(code, now));
    const barcodes = sightings.filter(
      ({ code, at }) => !isQr(code) && now - at < RIVAL_MS,
    );
    if (barcodes.length > 1) {
      barcodes.forEach(rival => (rival.agreed = 0));
      // A number seen only once is more likely a misreading than a second box.
      const crowded = barcodes.filter(({ seen }) => seen > 1).length > 1;
      return { accepted: [], crowded };
    }
    const leader = barcodes[0] ?? inFrame[0];
    const isDue =
      inFrame.includes(leader) &&
      !leader.accepted &&
      ++leader.agreed >= FRAMES_TO_AGREE;
    if (isDue) {
      leader.accepted = true;
    }
    return { accepted: isDue ? [leader.code] : [], crowded: false };
  };
};
