// Which of the browser decoder's readings of a barcode to believe. A box that is
// held still is misread alike in every frame, so agreeing frames prove too little.

// Misreadings whose check digit is valid rest on very few scan lines.
const FIRM_LINES = 10;
const FIRM_LINES_IN_ALL_LOOKS = 15;

// Beside a reading with this many times its lines, a reading is noise.
const OUTWEIGHED = 5;

// Enlarging moves every bar's edges within the pixels, so each look errs differently.
const ENLARGEMENTS = [1.5, 2];

const isValid = reading => reading.isValid;
const isFirm = reading => reading.lineCount >= FIRM_LINES;

/** One reading for each number, with all of its lines and how many looks saw it. */
const pooled = looks => {
  const all = looks.flat();
  return [...new Map(all.map(one => [one.text, one])).values()].map(reading => {
    const isSame = ({ text }) => text === reading.text;
    return {
      ...reading,
      lineCount: all
        .filter(isSame)
        .reduce((sum, one) => sum + one.lineCount, 0),
      looks: looks.filter(look => look.some(isSame)).length,
    };
  });
};

/** `read(scale)` gives zxing's readings of one frame, those with a wrong check digit included. */
export const trustedReadings = async read => {
  const looks = [await read(1)];
  const atFirstSight = pooled(looks).filter(isValid);
  if (atFirstSight.length > 0 && atFirstSight.every(isFirm)) {
    return atFirstSight;
  }

  for (const scale of ENLARGEMENTS) {
    looks.push(await read(scale));
  }
  const valid = pooled(looks).filter(isValid);
  if (valid.length === 0) {
    // A wrong check digit that is firm in every look is what is printed there.
    return pooled(looks.map(look => look.filter(isFirm))).filter(
      reading => reading.looks === looks.length,
    );
  }
  const mostLines = Math.max(...valid.map(reading => reading.lineCount));
  const agreed = valid.filter(
    reading => reading.looks > 1 && reading.lineCount * OUTWEIGHED >= mostLines,
  );
  return agreed.some(one => one.lineCount >= FIRM_LINES_IN_ALL_LOOKS)
    ? agreed
    : [];
};
