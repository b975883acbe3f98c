// A stored value is JSON Lines: a head that carries the format version, then
// any lines that are parsed only when wanted. Nothing that fails to read is ever
// taken for empty: the caller gets an error, and so never writes over it.
import { DAMAGED } from '../../rules/damage';
import { Refusal } from '../../rules/refusal';
import {
  allKeys,
  readValues,
  removeValues,
  writeValue,
} from '../device/keyValue';

const FORMAT = 1;

// Android writes a value of over 2 MB without complaint, then cannot read it.
const MAX_VALUE_BYTES = 2000000;

export class DamagedValue extends Refusal {}

const orRefuse = (promise, message) =>
  promise.catch(cause => {
    throw new Refusal(message, { cause });
  });

const reading = promise =>
  orRefuse(promise, 'Your record could not be read. Nothing was changed.');

const writing = promise =>
  orRefuse(
    promise,
    'That could not be saved. Check that this device has free space, then try again.',
  );

export const parseLine = line => {
  try {
    return JSON.parse(line);
  } catch {
    throw new DamagedValue(DAMAGED);
  }
};

const parse = (text, isWhole) => {
  const lines = text.split('\n');
  const head = parseLine(lines.shift());
  if (head?.format > FORMAT) {
    throw new Refusal(
      'Your record was saved by a newer version of the app. Update the app to open it.',
    );
  }
  if (head?.format !== FORMAT || !isWhole(head, lines)) {
    throw new DamagedValue(DAMAGED);
  }
  return { head, lines };
};

/** The { head, lines } under each key, or null where none was ever written. */
export const readAll = async (keys, isWhole = () => true) =>
  (await reading(readValues(keys))).map(text =>
    text === null ? null : parse(text, isWhole),
  );

const isTooLarge = text =>
  text.length * 3 > MAX_VALUE_BYTES &&
  new TextEncoder().encode(text).length > MAX_VALUE_BYTES;

export const write = async (key, { head, lines = [] }) => {
  const text = [JSON.stringify({ format: FORMAT, ...head }), ...lines].join(
    '\n',
  );
  if (isTooLarge(text)) {
    throw new Refusal('That could not be saved: one month holds at most 2 MB.');
  }
  await writing(writeValue(key, text));
};

export const keysUnder = async prefix =>
  (await reading(allKeys())).filter(key => key.startsWith(prefix));

export const remove = keys => writing(removeValues(keys));

/** Gives a value another key, without parsing it. */
export const move = async (from, to) => {
  const [text] = await reading(readValues([from]));
  await writing(writeValue(to, text));
  await remove([from]);
};
