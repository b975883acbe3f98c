import { slotsFrom } from '../slots';
import { readStatement } from '../statement/statement';
import { describePlan } from '../wording';
import { statementOf } from './support/statements';

const linesIn = rows => readStatement(statementOf(rows)).dispensings[0].lines;

const lineOf = (amount, usage, ...more) =>
  linesIn([`201,1,見本錠,${amount},1,,1`, `301,1,${usage}`, ...more])[0];

const inWords = ({ plan }) => plan && describePlan(plan, slotsFrom());

const byMouth = (amount, wording, ...more) =>
  inWords(lineOf(amount, `${wording},7,日分,1,1,,1`, ...more));

test("an amount by mouth is a day's total, shared between the day's doses", () => {
  const line = lineOf('4,錠', '分２ 朝夕食後,5,日分,1');
  expect(inWords(line)).toBe('2 tablets, morning and evening');
  expect(line).toMatchObject({ days: 5, quantity: 20, quantityUnit: 'tablet' });
});

test('an as-needed amount is one dose, and its count is the number of doses', () => {
  const line = lineOf('2,錠', '頭痛時 １日３回まで,10,回分,3');
  expect(inWords(line)).toBe('2 tablets, as needed');
  expect(line).toMatchObject({ days: null, quantity: 20 });
});

test("an injection's or ointment's amount is never taken for a dose", () => {
  const pen = lineOf('2,筒', '朝８単位 夕４単位,1,調剤,4');
  expect(inWords(pen)).toBe('8 units morning and 4 units evening');
  expect(pen).toMatchObject({ quantity: 2, quantityUnit: '筒' });
  expect(lineOf('10,g', '1日2回 朝夕,1,調剤,5').plan).toBeNull();
});

test('needles and containers are listed, and need no schedule', () => {
  expect(lineOf('60,本', ',1,調剤,9').isSupply).toBe(true);
  expect(lineOf('1,個', ',1,調剤,10').isSupply).toBe(true);
});

// prettier-ignore
test.each([
  ['3,錠', '一日三回 食後', '1 tablet, morning, noon and evening'],
  ['7.5,ｇ', '分３ 毎食前', '2.5 g, morning, noon and evening'],
  ['0.5,錠', '１日１回ねる前', '0.5 tablet, bedtime'],
  ['2,Ｃ', '(昼･夕)食直後に服用して下さい', '1 capsule, noon and evening'],
  ['2,包', '朝食後３０分及び就寝時', '1 sachet, morning and bedtime'],
  ['3,錠', '朝夕食後 1回1.5錠', '1.5 tablets, morning and evening'],
  ['3,錠', '分2 朝食後2錠 夕食後1錠', '2 tablets morning and 1 tablet evening'],
  ['1,錠', '週3回 月・水・金曜日 朝', '1 tablet, morning, on Mondays, Wednesdays and Fridays'],
])('%s with %s is %s', (amount, wording, schedule) => {
  expect(byMouth(amount, wording)).toBe(schedule);
});

test.each([
  ['no times', '2,錠', '分2'],
  ['no wording', '2,錠', ''],
  ['times that disagree', '6,錠', '分3 朝夕食後'],
  ['a dose that disagrees with the total', '2,錠', '朝夕食後 1回2錠'],
  ['a dose in another unit', '2,g', '朝夕食後 1回1包'],
  ['tablets that do not share evenly', '3,錠', '分2 朝夕食後'],
  ['a share with no exact decimal', '2,g', '分3 毎食後'],
  ['one amount after two slots', '2,錠', '朝夕 2錠'],
  ['a fraction', '2,錠', '朝1/2錠'],
  ['a range', '2,錠', '朝食後 1回1～2錠'],
  ['two doses in one slot', '2,錠', '朝食前と朝食後'],
  ['a clock time', '4,錠', '毎食後、15時'],
  ['an interval', '3,錠', '1日3回 8時間毎'],
  ['an as-needed wording on a daily form', '1,錠', '不眠時 就寝前'],
  ['a week with no day named', '1,錠', '週1回 朝食後'],
  ['a day for each slot', '2,錠', '月曜日朝 火曜日夕'],
  ['days that may be one slot’s', '2,錠', '朝1錠、夕1錠(隔日)'],
  ['an amount that is no number', '適量,錠', '朝食後'],
  ['a dose past the limit', '750,mL', '毎食後'],
])('the schedule needs confirming with %s', (_, amount, wording) => {
  expect(byMouth(amount, wording)).toBeNull();
});

test.each([
  '朝食後,7,日分',
  '朝食後,7,回分,1',
  '朝食後,0,日分,1',
  '朝食後,400,日分,1',
])(
  'the schedule needs confirming when the form or count of "%s" is off',
  usage => expect(lineOf('1,錠', usage).plan).toBeNull(),
);

test('a supplement sets uneven doses only if they add up', () => {
  const withDoses = doses => byMouth('6,Ｃ', '分3 毎食後', `281,1,${doses},1`);
  const uneven = '3 capsules morning, 2 capsules noon and 1 capsule evening';
  expect(withDoses('朝：３Ｃ、昼：２Ｃ、夕：１Ｃ')).toBe(uneven);
  expect(withDoses('朝3C,昼2C,夕1C')).toBe(uneven);
  expect(withDoses('朝3C 昼2C 夕2C')).toBeNull();
  expect(withDoses('朝4C 夕2C')).toBeNull();
});

test('a supplement that is not understood stops the schedule, and is kept as words', () => {
  const [first, second] = linesIn([
    '201,1,見本錠,1,錠',
    '281,1,血圧が低い日は中止,1',
    '201,1,別見本錠,1,錠',
    '301,1,朝食後,7,日分,1',
    '311,1,一包化,1',
  ]);
  expect(first).toMatchObject({
    plan: null,
    usageText: '朝食後\n一包化\n血圧が低い日は中止\nTotal for a day: 1 tablet',
  });
  expect(inWords(second)).toBe('1 tablet, morning');
});

test('a count of days is of dosing days, so days off lengthen the course', () => {
  const daysOf = wording => lineOf('1,錠', `${wording},7,日分,1`).days;
  expect(daysOf('隔日 朝食後')).toBe(13);
  // 10 February 2027 is a Wednesday.
  expect(daysOf('毎週木曜日 朝食後')).toBe(44);
  expect(daysOf('週1回')).toBeNull();
});

test('cautions become precautions, and stop a schedule only if they speak of days or doses', () => {
  const cautioned = (...rows) => lineOf('1,錠', '朝食後,7,日分,1', ...rows);
  expect(
    cautioned('291,1,かまない,1', '391,1,眠気に注意,1', '401,禁酒,1'),
  ).toMatchObject({
    precautions: 'かまない\n眠気に注意\n禁酒',
    plan: { dose: 1 },
  });
  expect(cautioned('291,1,週１回だけ飲む薬です,1').plan).toBeNull();
  expect(cautioned('391,1,初日は２錠,1').plan).toBeNull();
});

test('a drug that is usually weekly is never scheduled daily', () => {
  const planFor = wording =>
    linesIn(['201,1,ﾒﾄﾄﾚｷｻｰﾄ錠2mg,2,錠', `301,1,${wording},4,日分,1`])[0].plan;
  expect(planFor('分2 朝夕食後')).toBeNull();
  expect(planFor('分2 朝夕食後 日曜日').repeat.weekdays).toEqual([0]);
});

test('two lines of one drug are scheduled only if they cannot be steps of a taper', () => {
  const pair = (name, usage) =>
    linesIn([
      '201,1,見本錠5mg,4,錠',
      '301,1,朝食後,3,日分,1',
      `201,2,${name},2,錠`,
      `301,2,${usage},3,日分,1`,
    ]).map(inWords);
  expect(pair('見本錠5mg', '朝食後')).toEqual([null, null]);
  expect(pair('見本OD錠1mg', '朝食後')).toEqual([null, null]);
  expect(pair('見本錠5mg', '夕食後')).toEqual([
    '4 tablets, morning',
    '2 tablets, evening',
  ]);
  expect(byMouth('2,錠', '朝夕食後', '301,1,朝夕食後,3,日分,1')).toBeNull();
});
