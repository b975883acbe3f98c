// Collects the codes of one statement. A scan is { kind, key, total, parts }:
//   numbered  by record 911; every part has the header
//   appended  by QR structured append, which only a browser reports
//   ordered   on a phone, codes with no 911; taken in printed order, total unknown
import { LIMITS } from '../limits.js';
import { Refusal } from '../refusal.js';
import { hasHeader, NOT_A_STATEMENT, rowsOf, textOf } from './rows.js';

const ANOTHER = 'This code belongs to another statement.';

const whole = text => (/^\d{1,4}$/.test(text) ? Number(text) : NaN);

const numberedPlace = text => {
  const splits = rowsOf(text).filter(([record]) => record === '911');
  if (splits.length === 0) {
    return null;
  }
  if (new Set(splits.map(String)).size > 1) {
    throw new Refusal(NOT_A_STATEMENT);
  }
  const [, key, total, part] = splits[0];
  return { kind: 'numbered', key, total: whole(total), index: whole(part) - 1 };
};

const placeOf = (part, sequence, scan, seesSequence) => {
  if (sequence) {
    const { index, total, parity } = sequence;
    return { kind: 'appended', key: parity, total, index };
  }
  const text = textOf([part]);
  if (hasHeader(text)) {
    const total = seesSequence ? 1 : null;
    return numberedPlace(text) ?? { kind: 'ordered', total, index: 0 };
  }
  if (scan?.kind !== 'ordered' || !/[,\n]/.test(text) || /^JAHIS/.test(text)) {
    throw new Refusal(NOT_A_STATEMENT);
  }
  return { kind: 'ordered', total: null, index: scan.parts.length };
};

const contentOf = part => String(part.bytes ?? part.value);

const checkSize = (parts, total) => {
  if ((total ?? parts.length) > LIMITS.statementParts) {
    throw new Refusal(
      `A statement can have up to ${LIMITS.statementParts} codes.`,
    );
  }
  const sizes = parts.map(({ bytes, value }) => (bytes ?? value).length);
  if (sizes.reduce((sum, size) => sum + size) > LIMITS.statementBytes) {
    throw new Refusal(
      `A statement can hold up to ${LIMITS.statementBytes / 1024} KB.`,
    );
  }
};

/**
 * The scan (null at first) with one more of the scanner's codes. A repeat gives
 * the same scan back, and a code that does not belong is refused.
 */
export const addCode = (scan, code, { seesSequence }) => {
  const part = { bytes: code.bytes && [...code.bytes], value: code.value };
  const held = scan?.parts ?? [];
  const isRepeat = one =>
    contentOf(one) === contentOf(part) &&
    (!code.sequence || code.sequence.index === one.index);
  if (held.some(isRepeat)) {
    return scan;
  }
  const { index, ...place } = placeOf(part, code.sequence, scan, seesSequence);
  if (place.total !== null && !(index >= 0 && index < place.total)) {
    throw new Refusal(NOT_A_STATEMENT);
  }
  const differs = name => scan && scan[name] !== place[name];
  if (
    ['kind', 'key', 'total'].some(differs) ||
    held.some(one => one.index === index)
  ) {
    throw new Refusal(ANOTHER);
  }
  const parts = [...held, { ...part, index }].sort((a, b) => a.index - b.index);
  checkSize(parts, place.total);
  return { ...place, parts };
};

export const hasPartsMissing = ({ total, parts }) =>
  total !== null && parts.length < total;

export const joinedText = ({ kind, key, parts }) => {
  if (kind === 'numbered') {
    return parts.map(part => textOf([part])).join('\n');
  }
  if (kind === 'appended') {
    const bytes = parts.flatMap(part => part.bytes);
    // eslint-disable-next-line no-bitwise
    if (bytes.reduce((parity, byte) => parity ^ byte, 0) !== key) {
      throw new Refusal(NOT_A_STATEMENT);
    }
  }
  return textOf(parts);
};
