// Invented products. GS1 keeps the prefix 952 for demonstrations, so no real
// box carries one of those codes.
import { checkDigit } from '../../rules/ean13.js';
import { formatAmount } from '../../rules/units.js';

const DROWSY = 'May cause drowsiness. Do not drive after taking it.';
const STOMACH = 'Do not take on an empty stomach.';
const OUTSIDE = 'For external use only. Stop if a rash appears.';
const ASK = 'Ask a pharmacist if symptoms last more than five days.';

const MEALS = ['after meals', ['morning', 'noon', 'evening']];
const TWICE = ['morning and evening', ['morning', 'evening']];
const MORNING = ['each morning', ['morning']];
const BEDTIME = ['at bedtime', ['bedtime']];
const NEEDED = ['when needed, up to 3 times a day', ['asNeeded']];

// Name, strength, effects, precautions, ingredients, pack, dose, unit, timing.
// prettier-ignore
const DOSED = [
  ['Pain Relief Tablets', '300 mg', 'Relieves headache and fever', 'Do not take with alcohol.', ['Acetaminophen'], 20, 1, 'tablet', NEEDED],
  ['Cold and Flu Capsules', '', 'Relieves fever, sore throat and a runny nose', DROWSY, ['Acetaminophen', 'Chlorpheniramine'], 30, 2, 'capsule', MEALS],
  ['Allergy Tablets', '60 mg', 'Relieves sneezing and a runny nose', ASK, ['Fexofenadine'], 28, 1, 'tablet', TWICE],
  ['Stomach Granules', '', 'Relieves heartburn and indigestion', ASK, ['Sodium bicarbonate'], 24, 1, 'sachet', MEALS],
  ['Sleep Aid Tablets', '25 mg', 'Helps with occasional sleeplessness', DROWSY, ['Diphenhydramine'], 12, 2, 'tablet', BEDTIME],
  ['Cough Syrup', '', 'Calms a dry cough', DROWSY, ['Dextromethorphan'], 120, 10, 'mL', MEALS],
  ['Back Pain Tablets', '200 mg', 'Relieves back and joint pain', STOMACH, ['Ibuprofen'], 24, 1, 'tablet', NEEDED],
  ['Gentle Laxative', '330 mg', 'Relieves constipation', 'Ask a pharmacist first if you have kidney disease.', ['Magnesium oxide'], 90, 3, 'tablet', BEDTIME],
  ['Vitamin C Tablets', '500 mg', 'Supplies vitamin C', ASK, ['Ascorbic acid'], 60, 1, 'tablet', MORNING],
  ['Iron Capsules', '10 mg', 'Supplies iron', STOMACH, ['Ferrous fumarate'], 30, 1, 'capsule', MORNING],
  ['Shoulder Patches', '', 'Relieves stiff shoulders', OUTSIDE, ['Methyl salicylate', 'Menthol'], 14, 1, 'patch', TWICE],
  ['Nasal Spray', '', 'Clears a blocked nose', ASK, ['Naphazoline'], 100, 1, 'spray', NEEDED],
  ['Travel Sickness Tablets', '25 mg', 'Prevents travel sickness', DROWSY, ['Diphenhydramine'], 6, 1, 'tablet', NEEDED],
  ['Digestive Tablets', '', 'Settles the bowels', ASK, ['Bifidobacteria'], 90, 2, 'tablet', MEALS],
  ['Herbal Granules (見本葛根湯)', '', 'Relieves the first signs of a cold', ASK, ['Kudzu root', 'Ephedra', 'Liquorice'], 20, 1, 'sachet', TWICE],
];

const dosed = row => {
  const [name, strength, effects, precautions, ingredients, ...dosage] = row;
  const [packQuantity, dose, unit, [when, slots]] = dosage;
  return {
    name,
    effects,
    usageText: `${formatAmount(dose, unit)} ${when}`,
    precautions,
    ...(strength && { strength }),
    ingredients,
    packQuantity,
    dose,
    unit,
    slots,
  };
};

// These suggest no dose, so the form asks for one.
const UNDOSED = [
  ['Eye Drops', 'Soothes dry eyes', '1 or 2 drops, up to 6 times a day'],
  ['Itch Cream', 'Relieves itching', 'Apply thinly a few times a day'],
  ['Throat Lozenges', 'Soothes a sore throat', 'Dissolve slowly in the mouth'],
  ['Gargle', 'Cleans the mouth and throat', 'Dilute with water and gargle'],
].map(([name, effects, usageText]) => ({ name, effects, usageText }));

export const SAMPLE_PRODUCTS = [
  {
    code: '4901234567894',
    name: 'Sample Cold Tablets',
    effects: 'Relieves cold symptoms',
    usageText: '1 tablet after meals',
  },
  ...[...DOSED.map(dosed), ...UNDOSED].map((product, index) => {
    const digits = String(952000000001 + index);
    const code = digits + checkDigit(digits);
    return { code, ...product, name: `Sample ${product.name}` };
  }),
];
