// The one rule for retail barcodes, shared by the scanner, typing and the server.
import { Refusal } from './refusal.js';
import { countOf } from './wording.js';

// Books, magazines, coupons and numbers that a shop prints for itself.
const NOT_A_MEDICINE = /^(97[789]|491|9[89]|0[24]|2)/;

const MANUALLY = 'or enter the medicine manually.';

const QR_NOT_BARCODE = `This is a QR code, not a product barcode. Scan the striped barcode on the box, ${MANUALLY}`;

/** The 13th digit, given the first 12. */
export const checkDigit = digits => {
  let sum = 0;
  for (let place = 0; place < 12; place++) {
    sum += Number(digits[place]) * (place % 2 ? 3 : 1);
  }
  return String((10 - (sum % 10)) % 10);
};

export const isEan13 = code =>
  /^\d{13}$/.test(code) && code[12] === checkDigit(code);

/** Drops the spaces and dashes of a printed number, and narrows full-width characters. */
export const withoutSeparators = typed =>
  typed.normalize('NFKC').replace(/[\s\-\u2010-\u2015\u2212ー]/g, '');

/**
 * A typed number as its 13 digits, or a Refusal that says what is wrong.
 * Twelve digits are not padded: one time in ten, a dropped digit would pass.
 */
export const readTypedCode = typed => {
  const code = withoutSeparators(typed);
  if (!/^\d+$/.test(code)) {
    throw new Refusal(
      `A barcode number has 13 digits and no letters. Type the digits under the bars, ${MANUALLY}`,
    );
  }
  if (code.length === 8) {
    throw new Refusal(
      `This is a short 8-digit barcode (EAN-8). Look for a 13-digit one on the box, ${MANUALLY}`,
    );
  }
  if (code.length !== 13) {
    const advice =
      code.length === 12
        ? 'If the box shows only 12, put a 0 in front'
        : 'Check the number';
    throw new Refusal(
      `This number has ${countOf(code.length, 'digit')}; a barcode number has 13. ${advice}, ${MANUALLY}`,
    );
  }
  if (!isEan13(code)) {
    throw new Refusal(
      `This barcode number isn't valid: its check digit doesn't match. Try again, ${MANUALLY}`,
    );
  }
  return code;
};

// A UPC-A is an EAN-13 with its leading 0 left out.
const scannedDigits = ({ type, value }) =>
  type === 'upc-a' && value?.length === 12 ? `0${value}` : value;

export const isProductBarcode = scanned =>
  scanned.type !== 'qr' && isEan13(scannedDigits(scanned));

/** As readTypedCode, for a scanner's report: `type` is 'ean-13', 'upc-a', 'ean-8', 'qr' or another. */
export const readScannedCode = ({ type, value }) => {
  if (type === 'qr') {
    throw new Refusal(QR_NOT_BARCODE);
  }
  if (!['ean-13', 'upc-a', 'ean-8'].includes(type) || !value) {
    throw new Refusal(
      `This is not a 13-digit product barcode. Look for one on the box, ${MANUALLY}`,
    );
  }
  return readTypedCode(scannedDigits({ type, value }));
};

/** For a valid code that the product master lacks: a hint, or null. */
export const notAMedicineHint = code =>
  NOT_A_MEDICINE.test(code)
    ? "This number does not look like a medicine. It is the kind used for books, magazines, coupons or a shop's own labels."
    : null;
