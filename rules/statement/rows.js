// From a code's bytes to a statement's rows of fields.
import Encoding from 'encoding-japanese';
import { Refusal } from '../refusal.js';

export const NOT_A_STATEMENT = "This code isn't a dispensing statement.";

export class UnreadableCode extends Refusal {
  constructor() {
    super(
      "This phone can't read the text in this code. Enter the medicines manually.",
    );
  }
}

const HEADER = /^\s*JAHISTC0[1-8] *(,|\r|\n|$)/;
const END_OF_FILE = '\x1a';

// What a phone leaves behind when it decodes Shift_JIS as something else.
const GARBLED = /[\ufffd\x80-\x9f]/;

const isUtf8 = bytes => {
  // A part may end inside a character, so its last few bytes prove nothing.
  const whole = bytes.slice(0, bytes.findLastIndex(byte => byte < 0x80) + 1);
  return Encoding.detect(whole, 'UTF8') === 'UTF8';
};

const decoded = bytes =>
  Encoding.convert(bytes, {
    from: isUtf8(bytes) ? 'UTF8' : 'SJIS',
    to: 'UNICODE',
    type: 'string',
  });

/** The text of consecutive parts, each { bytes, value }. iOS gives no bytes. */
export const textOf = parts => {
  if (parts.every(part => part.bytes)) {
    return decoded(parts.flatMap(part => part.bytes));
  }
  if (parts.some(({ value }) => !value || GARBLED.test(value))) {
    throw new UnreadableCode();
  }
  return parts.map(part => part.value).join('');
};

export const hasHeader = text => HEADER.test(text);

/** Fields are split before they are normalised, which would turn "，" into a comma. */
export const rowsOf = text =>
  text
    .replaceAll(END_OF_FILE, '')
    .split(/[\r\n]+/)
    .map(line => line.split(',').map(cell => cell.normalize('NFKC').trim()));
