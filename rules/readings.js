// Which of the browser decoder's readings of a barcode to believe. A box that is
// held still is misread alike in every frame, so agreeing frames prove too little.

// Misreadings of a photograph that have a valid check digit rest on very few scan lines.
const FIRM_LINES = 10;

// Enlarging moves every bar's edges within the pixels, so a second look errs differently.
const SECOND_LOOK = 1.5;

// Shrinking sharpens a blurred barcode, but can also turn a misprinted digit
// into a valid one, so it comes last.
const SCALES = [1, 1 / 3];

const isValid = reading => reading.isValid;
const isFirm = reading => reading.lineCount >= FIRM_LINES;
const isIn = readings => one => readings.some(({ text }) => text === one.text);

const trustedAt = async (scale, read) => {
  const first = await read(scale);
  const valid = first.filter(isValid);
  if (first.length === 0 || (valid.length > 0 && valid.every(isFirm))) {
    return valid;
  }

  const second = await read(scale * SECOND_LOOK);
  const firm = [...valid, ...second.filter(isValid)].filter(isFirm);
  if (firm.length > 0) {
    // A faint reading that both looks share may be a second box.
    return [...firm, ...valid.filter(isIn(second))];
  }
  if (valid.length > 0 || second.some(isValid)) {
    return valid;
  }
  // The same wrong check digit, firmly and twice, is what is printed there.
  return first.filter(isFirm).filter(isIn(second.filter(isFirm)));
};

/** `read(scale)` gives zxing's readings of one frame, those with a wrong check digit included. */
export const trustedReadings = async read => {
  for (const scale of SCALES) {
    const readings = await trustedAt(scale, read);
    if (readings.length > 0) {
      return [...new Map(readings.map(one => [one.text, one])).values()];
    }
  }
  return [];
};
