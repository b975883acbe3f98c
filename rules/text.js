/** Code points, counted without making a list of a huge text. */
export const characterCount = text =>
  text.replace(/[\uD800-\uDBFF][\uDC00-\uDFFF]/g, '_').length;

// On a phone, each use of Intl is a slow call into the platform.
export const withThousands = number =>
  number < 1000 ? String(number) : number.toLocaleString('en-US');

const KATAKANA_TO_HIRAGANA = 0x60;

/** Makes names comparable whatever their case, width, spacing or kana. */
export const foldName = name =>
  name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s+/g, '')
    .replace(/[ァ-ヶ]/g, kana =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA),
    );
