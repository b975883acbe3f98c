// Reads usage wordings phrase by phrase. One unknown word and nothing is
// understood, because that word may be the one that changes the dose.
import { standardUnit } from '../units.js';

const MEALS = ['morning', 'noon', 'evening'];
const MEAL_SLOTS = { 朝: 'morning', 昼: 'noon', 夕: 'evening', 晩: 'evening' };
const WEEK = '日月火水木金土';
const NUMERALS = '〇一二三四';

const AMOUNT = String.raw`(\d+(?:\.\d+)?) ?(錠|カプセル|cap|cp|[ct]|包|mg|ml|g|単位|滴|枚|個)`;
const DELAY = String.raw`\d+(?:時間|分)`;
const BY_MEAL = `(?:の?食事?の?(?:(?:直|${DELAY})[前後]|[前後](?:${DELAY}(?![\\d毎])|すぐ)?|[間中]))`;
const SYMPTOM =
  '(?:[疼頭腰腹歯胸胃]|生理|関節|咽頭)痛|痛い|痛む|発熱|便秘|下痢|不眠|眠れない|不安|発作|吐き?気|嘔気|悪心|めまい|かゆい|必要';

const amountOf = (number, unit) => ({
  amount: Number(number),
  unit: standardUnit(unit),
});

const weekdaysOf = days =>
  [...days]
    .filter(day => WEEK.includes(day))
    .map(day => ({ weekday: WEEK.indexOf(day) }));

const says =
  (...facts) =>
  () =>
    facts;

// Each phrase, and the facts that it states.
const PHRASES = [
  [
    String.raw`1日\d回まで|\d+時間以上(?:あけ|空け)[てる]`,
    says({ need: true }),
  ],
  [String.raw`(?:${SYMPTOM})(?:時|とき)|検査前|頓[服用]`, says({ need: true })],
  [String.raw`(?:[34]\d(?:\.\d)?|○○)(?:度|°c)以上`, says({ need: true })],
  [String.raw`分(\d)|1日 ?(\d)回`, (a, b) => [{ times: Number(a ?? b) }]],
  ['隔日|1日おき', says({ everyDays: 2 })],
  ['毎日|連日', says({ everyDays: 1 })],
  [String.raw`週に?(\d)回`, count => [{ timesAWeek: Number(count) }]],
  [`(?:毎週)?((?:[${WEEK}][・、,]?)*[${WEEK}])曜日?`, weekdaysOf],
  [`1回量?[ :]?${AMOUNT}`, (...found) => [{ each: amountOf(...found) }]],
  [`1日量?[ :]?${AMOUNT}`, (...found) => [{ daily: amountOf(...found) }]],
  [AMOUNT, (...found) => [{ ofSlot: amountOf(...found) }]],
  [`毎${BY_MEAL}`, says(...MEALS.map(slot => ({ slot })))],
  [`毎?([朝昼夕晩])${BY_MEAL}?`, meal => [{ slot: MEAL_SLOTS[meal] }]],
  ['就寝直?前|就寝時|就?眠前|[寝ね]る前', says({ slot: 'bedtime' })],
  [BY_MEAL, says({ byMeals: true })],
  ['(?:服用|内服|点眼|貼付|皮下注射?)(?:する|して)?|お飲み|経口', says()],
  ['下さい|ください|一包化|別包|粉砕|後発品?(?:に|へ)?変更', says()],
  [String.raw`[\s【】()[\]、,・。:]|[とに]|及び|および`, says()],
].map(([pattern, read]) => [new RegExp(`^(?:${pattern})`), read]);

const factsIn = wording => {
  let rest = wording
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[一二三四](?=[日回])/g, numeral => NUMERALS.indexOf(numeral));
  const facts = [];
  while (rest) {
    const [pattern, read] = PHRASES.find(([one]) => one.test(rest)) ?? [];
    if (!pattern) {
      return null;
    }
    const [phrase, ...found] = rest.match(pattern);
    facts.push(...read(...found));
    rest = rest.slice(phrase.length);
  }
  return facts;
};

const stated = (facts, name) =>
  facts.filter(fact => name in fact).map(fact => fact[name]);

// In "月曜 朝、火曜 夕" or "朝1錠、夕1錠(隔日)", the days may be those of one slot alone.
const hasDaysPerSlot = facts => {
  const isDay = fact => 'weekday' in fact || fact.everyDays > 1;
  const order = facts
    .map(fact => (fact.slot && 's') || (isDay(fact) && 'd') || '')
    .join('');
  return (
    /sd+s|ds+d/.test(order) ||
    (order.includes('d') && stated(facts, 'ofSlot').length > 1)
  );
};

/** One wording's facts with its slots, their amounts and its weekdays gathered into one fact each. */
const gathered = facts => {
  const slots = stated(facts, 'slot');
  const weekdays = stated(facts, 'weekday');
  const pairs = facts.flatMap(({ slot }, n) =>
    slot && facts[n + 1]?.ofSlot ? [[slot, facts[n + 1].ofSlot]] : [],
  );
  const amounts = stated(facts, 'ofSlot').length;
  // "朝夕 2錠" could be 2 each or 2 in all, so every slot needs its own amount.
  const isClear =
    new Set(slots).size === slots.length &&
    !hasDaysPerSlot(facts) &&
    (amounts === 0 || (pairs.length === amounts && amounts === slots.length));
  return (
    isClear && [
      ...facts,
      slots.length > 0 ? { slots } : {},
      amounts > 0 ? { slotAmounts: Object.fromEntries(pairs) } : {},
      weekdays.length > 0 ? { weekdays: [...new Set(weekdays)].sort() } : {},
    ]
  );
};

const FIELDS = [
  'slots',
  'slotAmounts',
  'times',
  'each',
  'daily',
  'everyDays',
  'weekdays',
  'timesAWeek',
  'byMeals',
  'need',
];

const isConsistent = ({ slots, times, everyDays, weekdays, timesAWeek }) =>
  (!slots || times === undefined || times === slots.length) &&
  (timesAWeek === undefined || timesAWeek === weekdays?.length) &&
  !(weekdays && everyDays);

/**
 * What a usage text and its supplements say together, with a key of FIELDS for
 * each thing stated. Null unless every word is understood and they all agree.
 */
export const readUsage = wordings => {
  const read = wordings.map(factsIn).map(facts => facts && gathered(facts));
  if (!read.every(Boolean)) {
    return null;
  }
  const usage = {};
  for (const name of FIELDS) {
    const values = stated(read.flat(), name);
    if (new Set(values.map(value => JSON.stringify(value))).size > 1) {
      return null;
    }
    usage[name] = values[0];
  }
  if (!usage.slots && usage.byMeals && usage.times === MEALS.length) {
    usage.slots = MEALS;
  }
  return isConsistent(usage) ? usage : null;
};
