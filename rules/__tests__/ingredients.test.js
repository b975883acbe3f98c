import { checkIngredients } from '../ingredients.js';

const TODAY = '2027-02-01';

const running = (name, ingredients = null) => ({
  name,
  ingredients,
  endDate: null,
});

const isShared = (ingredient, medicine) =>
  checkIngredients([ingredient], [medicine], TODAY).shared.length > 0;

test.each([
  ['Ibuprofen', ' ＩＢＵＰＲＯＦＥＮ ', true],
  ['Ibuprofen 200 mg', 'ibuprofen (per tablet) 150mg', true],
  ['d-Chlorpheniramine maleate 3.5 mg', 'chlorpheniramine', true],
  ['Diphenhydramine HCl', 'Diphenhydramine citrate', true],
  ['Paracetamol', 'アセトアミノフェン', true],
  ['無水カフェイン', 'ｶﾌｪｲﾝ水和物', true],
  ['dl-メチルエフェドリン塩酸塩', '塩酸メチルエフェドリン', true],
  ['Vitamin B1', 'Vitamin B12', false],
  ['Sodium bicarbonate', 'Loxoprofen sodium', false],
  ['Sodium citrate', 'Sodium chloride', false],
])('%s and %s are the same drug: %s', (one, other, expected) => {
  expect(isShared(one, running('Sample', [other]))).toBe(expected);
  expect(isShared(other, running('Sample', [one]))).toBe(expected);
});

test.each([
  ['Acetaminophen', 'アセトアミノフェン錠200mg「見本」', true],
  ['ロキソプロフェンナトリウム水和物', 'ロキソプロフェンNa錠60mg', true],
  ['Ibuprofen', 'IBUPROFEN200mg', true],
  ['Magnesium oxide', 'Magnesium Oxide (330 mg)', true],
  ['Iron', 'Spironolactone', false],
  ['Vitamin B1', 'Vitamin B12 tablets', false],
])('%s is in a medicine known only as %s: %s', (ingredient, name, expected) => {
  expect(isShared(ingredient, running(name))).toBe(expected);
});

test('every running medicine is shared, compared or unchecked, and no other counts', () => {
  const medicines = [
    running('Same', ['Menthol', 'Caffeine']),
    running('Other', ['Menthol']),
    running('Unknown'),
    { ...running('Finished', ['Caffeine']), endDate: '2027-01-31' },
    { ...running('Deleted', ['Caffeine']), deleted: true },
  ];
  expect(checkIngredients(['Caffeine', 'Zinc'], medicines, TODAY)).toEqual({
    shared: [{ name: 'Same', ingredients: ['Caffeine'] }],
    compared: ['Other'],
    unchecked: ['Unknown'],
  });
  for (const unknown of [undefined, null, []]) {
    expect(checkIngredients(unknown, medicines, TODAY).unchecked).toEqual([
      'Same',
      'Other',
      'Unknown',
    ]);
  }
});
