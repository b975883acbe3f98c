// Finds an ingredient that would be taken twice. It compares names, so it can
// warn, but can never say that two medicines are safe together.
import { isRunning } from './medicines.js';
import { foldName } from './text.js';
import { listOf } from './wording.js';

const AMOUNT = /\(.*?\)|\d[\d.,]* ?(mg|mcg|μg|g|ml|iu|%)(?![a-z])/g;

// The same drug is sold as different salts, hydrates and mirror forms.
const FORM = new RegExp(
  [
    '^(d|l|dl)-',
    '\\b(anhydrous|(mono|di)?hydrate)\\b',
    ' (hcl|hydrochloride|hydrobromide|maleate|fumarate|phosphate|citrate|sul(f|ph)ate|tartrate|sodium|potassium)\\b',
    foldName(
      '無水|水和物|(塩|臭化水素|マレイン|フマル|リン|クエン|硫|酒石)酸塩|^(塩|マレイン)酸|ナトリウム',
    ),
  ].join('|'),
  'g',
);

const foldWords = text => text.split(/\s+/).map(foldName).join(' ').trim();

const SYNONYMS = [
  ['acetaminophen', 'paracetamol', 'アセトアミノフェン'],
  ['aspirin', 'acetylsalicylic acid', 'アスピリン', 'アセチルサリチル酸'],
  ['chlorpheniramine', 'chlorphenamine', 'クロルフェニラミン'],
].map(names => names.map(foldWords));

const drugIn = ingredient => {
  const name = foldWords(foldWords(ingredient).replace(AMOUNT, ''));
  return foldWords(name.replace(FORM, '')) || name;
};

const spellingsOf = drug =>
  SYNONYMS.find(names => names.includes(drug)) ?? [drug].filter(Boolean);

// Whole words only: there is no iron in spironolactone. Japanese has no spaces to go by.
const asWords = text =>
  ` ${text.replace(/[a-z]{2,}|[a-z]\d*/g, ' $& ')} `.replace(/ +/g, ' ');

/** A test of whether the medicine has a drug in it. */
const drugFinder = ({ name, ingredients }) => {
  if (ingredients?.length) {
    const drugs = ingredients.map(drugIn);
    return drug => drugs.includes(drug);
  }
  // A pharmacy's lines have no list of ingredients, but generics are named after theirs.
  const words = asWords(foldWords(name));
  return drug => words.includes(/[a-z]/.test(drug) ? asWords(drug) : drug);
};

/**
 * Holds ingredients against the running medicines. `shared` lists each
 * `{ name, ingredients }` in common; the other medicines' names are under
 * `compared`, or under `unchecked` where either side's ingredients are unknown.
 */
export const checkIngredients = (ingredients, medicines, today) => {
  const check = { shared: [], compared: [], unchecked: [] };
  const listed = ingredients ?? [];
  const spellings = listed.map(drugIn).map(spellingsOf);
  for (const medicine of medicines) {
    if (!isRunning(medicine, today) || medicine.isSupply) {
      continue;
    }
    const { name } = medicine;
    const has = drugFinder(medicine);
    const inCommon = listed.filter((_, place) => spellings[place].some(has));
    if (inCommon.length > 0) {
      check.shared.push({ name, ingredients: inCommon });
    } else if (listed.length > 0 && medicine.ingredients?.length) {
      check.compared.push(name);
    } else {
      check.unchecked.push(name);
    }
  }
  return check;
};

export const SAME_INGREDIENT = 'Same ingredient twice';

export const describeShared = shared =>
  [
    ...new Set(
      shared.map(
        ({ name, ingredients }) =>
          `${name}, which you take, also has ${listOf(ingredients)}.`,
      ),
    ),
    'Taking both could be too much. Ask your pharmacist first.',
  ].join(' ');
