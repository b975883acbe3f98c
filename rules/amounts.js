import { Refusal } from './refusal.js';

// Amounts are added up as whole ten-thousandths, so that 1 - 3 × 0.1 is 0.7.
const PARTS_IN_ONE = 10000;

export const toParts = amount => Math.round(amount * PARTS_IN_ONE);

export const fromParts = parts => parts / PARTS_IN_ONE;

export const isExact = amount => fromParts(toParts(amount)) === amount;

/** Reads a number as people type it: 0.5, .5, 0,5, 1/2, 1 1/2, 1½ or full width. */
export const parseAmount = typed => {
  const text = typed
    // Without the space, normalising turns 1½ into 11/2.
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .replace(/[。､、]/g, mark => (mark === '。' ? '.' : ','))
    .normalize('NFKC')
    .trim();
  const fraction = text.match(/^(?:(\d+)\s+)?(\d+)\s*[/⁄]\s*(\d+)$/);
  if (fraction) {
    const [whole, above, below] = fraction.slice(1).map(n => Number(n ?? 0));
    if (above >= below) {
      throw new Refusal(`"${text}" is unclear. Write it like 1.5 or 1 1/2.`);
    }
    return (whole * below + above) / below;
  }
  if (/^[1-9]\d{0,2},\d{3}$/.test(text)) {
    throw new Refusal(
      `"${text}" could mean ${text.replace(',', '')} or ${Number(text.replace(',', '.'))}. Type it without the comma.`,
    );
  }
  if (!/^(\d+[.,]?\d*|[.,]\d+)$/.test(text)) {
    throw new Refusal('Enter just one number, such as 1, 0.5 or 30.');
  }
  return Number(text.replace(',', '.'));
};
