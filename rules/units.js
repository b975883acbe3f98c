import { foldName } from './text.js';

// Each unit with its plural, then other ways to write it.
const SPELLINGS = {
  tablet: ['tablets', 'tab', 'tabs', '錠', 't'],
  capsule: ['capsules', 'cap', 'caps', 'カプセル', 'c', 'cp'],
  sachet: ['sachets', '包'],
  drop: ['drops', '滴'],
  mL: ['mL'],
  puff: ['puffs'],
  patch: ['patches'],
  unit: ['units', '単位'],
  spray: ['sprays'],
  dose: ['doses'],
  g: ['g'],
  mg: ['mg'],
};

export const COMMON_UNITS = Object.keys(SPELLINGS).slice(0, 8);

const UNIT_BY_SPELLING = new Map(
  Object.entries(SPELLINGS).flatMap(([unit, others]) =>
    [unit, ...others].map(spelling => [foldName(spelling), unit]),
  ),
);

/** One spelling for each unit, so that stock and doses can be compared. */
export const standardUnit = typed =>
  UNIT_BY_SPELLING.get(foldName(typed).replace(/\.$/, '')) ??
  typed.normalize('NFKC').trim();

export const formatAmount = (amount, unit) => {
  const isPlural =
    (amount > 1 || amount === 0) && Object.hasOwn(SPELLINGS, unit);
  return `${amount} ${isPlural ? SPELLINGS[unit][0] : unit}`;
};
