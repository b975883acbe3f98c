// Readers that turn a cell's text into a value, or refuse with the cause.
import { parseAmount } from '../../rules/amounts.js';
import { isEan13, withoutSeparators } from '../../rules/ean13.js';
import { Refusal } from '../../rules/refusal.js';
import { AS_NEEDED, slotsFrom } from '../../rules/slots.js';
import { foldName } from '../../rules/text.js';
import { NOT_A_DATE, readTypedDate } from '../../rules/typedDate.js';
import { listOf } from '../../rules/wording.js';
import { foldWord } from './csv.js';

/** A reader whose result must also pass one of the shared field rules. */
export const cell =
  (schema, read = text => text) =>
  text => {
    const { data, error } = schema.safeParse(read(text));
    if (error) {
      throw new Refusal(error.issues[0].message);
    }
    return data;
  };

/** Undoes the ="0123" and '0123 that keep a spreadsheet from seeing a number. */
export const identifier = text => {
  if (/^\d([.,]\d+)?E\+\d+$/i.test(text)) {
    throw new Refusal(
      'A spreadsheet rounded this number, and its digits are lost. Format the column as text and enter it again.',
    );
  }
  return text.replace(/^="(.*)"$|^'/, '$1').replace(/^(\d+)\.0$/, '$1');
};

export const barcode = text => {
  const code = withoutSeparators(identifier(text));
  if (isEan13(code)) {
    return code;
  }
  if (/^\d{13}$/.test(code)) {
    throw new Refusal('The check digit is wrong.');
  }
  const cause = /^\d{11,12}$/.test(code)
    ? ' A spreadsheet may have dropped leading zeros.'
    : '';
  throw new Refusal(`A code has 13 digits.${cause}`);
};

// A comma between digits is part of a name, as in 1,3-butanediol.
const list = text =>
  text
    .split(/[;；|、，\n]|,(?!\d)|(?<!\d),/)
    .map(item => item.trim())
    .filter(Boolean);

// Taken for an ingredient, such a word would make an unknown list look checked.
const NO_INGREDIENT = /^(n\/?a|none|null|unknown|なし|不明|[-‐–—ー?]+)$/;

export const ingredientList = text =>
  list(text).filter(item => !NO_INGREDIENT.test(foldName(item)));

const SLOTS = [...slotsFrom().map(slot => slot.id), AS_NEEDED];
const SLOT_BY_WORD = new Map(SLOTS.map(slot => [foldWord(slot), slot]));

export const slotList = text =>
  list(text.replace(/[/+&]| and /gi, ';')).map(word => {
    const slot = SLOT_BY_WORD.get(foldWord(word));
    if (!slot) {
      throw new Refusal(`The slots are ${listOf(SLOTS)}, with ; between them.`);
    }
    return slot;
  });

export const packSize = text => {
  if (/^[1-9]\d{0,2}\.\d{3}$/.test(text)) {
    throw new Refusal(
      'The point could mark thousands or decimals. Write thousands without it.',
    );
  }
  return parseAmount(text.replace(/(?<=\d)\s(?=\d{3}\b)/g, ''));
};

export const yesOrNo = text => {
  const word = foldWord(text);
  const isYes = ['yes', 'y', 'true', '1', 'はい', '可', '○'].includes(word);
  if (
    !isYes &&
    !['no', 'n', 'false', '0', 'いいえ', '不可', '×'].includes(word)
  ) {
    throw new Refusal('Write yes or no.');
  }
  return isYes;
};

export const calendarDate = text => {
  const date = readTypedDate(text);
  if (!date) {
    throw new Refusal(NOT_A_DATE);
  }
  return date;
};
