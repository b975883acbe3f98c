// Each drug of a statement as an entry for the notebook.
import { fromParts, toParts } from '../amounts.js';
import { daysFrom } from '../dates.js';
import { courseOf } from '../dispensing/courses.js';
import { isSameDrug } from '../dispensing/drugs.js';
import * as field from '../fields.js';
import { AS_NEEDED } from '../slots.js';
import { formatAmount, standardUnit } from '../units.js';
import { planOf, repeatOf } from './plan.js';
import { readUsage } from './usage.js';

// What the amount in record 201 stands for, by the form in record 301.
const MEANINGS = {
  1: 'dayTotal',
  2: 'everything',
  3: 'oneDose',
  4: 'everything',
  5: 'everything',
  6: 'dayTotal',
  7: 'dayTotal',
  9: 'everything',
  10: 'everything',
};
const SUPPLY_FORMS = [9, 10];

const COUNT_UNITS = { dayTotal: /^日分?$/, oneDose: /^回分?$/ };
const AMOUNT_LABELS = { dayTotal: 'Total for a day', oneDose: 'One dose' };

const NOT_EVERY_DAY =
  /週に?\d|週一|毎週|隔[日週]|曜|日おき|日[毎ご目]|休薬|月に?\d回|透析日|[偶奇]数|週間?に/;

const NAMES_A_DOSE = /[\d半](?:錠|カプセル|包|単位)(?!まで)|[増減]量/;

// Taken daily by mistake these do grave harm, and their day may be only on the bag.
const USUALLY_WEEKLY =
  /メトトレキサート|リウマトレックス|メトレート|ザファテック|マリゼブ|ドロン酸|ボナロン|フォサマック|アクトネル|ベネット|ボノテオ|リカルボン|ボンビバ/;

const numberOf = text => (/^\d+(\.\d+)?$/.test(text) ? Number(text) : NaN);

const orNull = (rule, value) => rule.safeParse(value).data ?? null;

/** Undefined when the form and the count contradict each other, or the amount is no number. */
const meaningOf = ({ form, count, countUnit }, amount) => {
  const meaning = MEANINGS[form];
  const agrees = COUNT_UNITS[meaning]?.test(countUnit) ?? numberOf(count) === 1;
  return agrees && orNull(field.quantity, amount) ? meaning : undefined;
};

/** The calendar span of a count of dosing days. */
const spanOf = (count, repeat, startDate) => {
  if (!repeat || !orNull(field.days, count)) {
    return null;
  }
  const { endDate } = courseOf(repeat, startDate, count);
  return orNull(field.days, daysFrom(startDate, endDate) + 1);
};

/** Null when something hints at days off that the usage does not spell out. */
const rhythmOf = (usage, name, texts, startDate) => {
  const repeat = repeatOf(usage ?? {}, startDate);
  const isDoubtful =
    USUALLY_WEEKLY.test(name) || texts.some(text => NOT_EVERY_DAY.test(text));
  return repeat.kind === 'daily' && isDoubtful ? null : repeat;
};

const paragraph = texts => texts.filter(Boolean).join('\n');

const lineOf = (drug, group, visit) => {
  const { text, count, countUnit, form } = group.usage;
  const startDate = visit.dispensedOn;
  const amount = numberOf(drug.amount);
  const unit = standardUnit(drug.unit);
  const meaning = meaningOf(group.usage, amount);
  const wordings = [text, ...group.supplements, ...drug.supplements];
  const cautions = [...drug.cautions, ...group.cautions];

  const usage = readUsage(wordings);
  const texts = [...wordings, ...cautions];
  const repeat = rhythmOf(usage, drug.name, texts, startDate);
  const isCourse = meaning === 'dayTotal';
  const days = isCourse ? spanOf(numberOf(count), repeat, startDate) : null;
  const isClear =
    usage &&
    repeat &&
    meaning &&
    (days || !isCourse) &&
    !cautions.some(caution => NAMES_A_DOSE.test(caution));
  const quantity = meaning
    ? orNull(field.quantity, fromParts(toParts(amount) * numberOf(count)))
    : null;

  return {
    name: drug.name,
    strength: '',
    usageText: paragraph([
      ...wordings,
      meaning !== 'everything' &&
        `${AMOUNT_LABELS[meaning] ?? 'Amount'}: ${formatAmount(drug.amount, unit)}`,
      (isCourse ? !days : !meaning) && `${count}${countUnit}`,
    ]),
    effects: '',
    precautions: paragraph([...cautions, ...visit.cautions]),
    notes: '',
    quantity,
    quantityUnit: quantity ? unit : '',
    startDate,
    days,
    plan: isClear ? planOf(usage, { amount, unit }, meaning, startDate) : null,
    // "Other" is also given to medicines, which come with a usage.
    isSupply: SUPPLY_FORMS.includes(form) && (form === 9 || !text),
  };
};

export const linesOf = visit =>
  visit.groups.flatMap(group =>
    group.drugs.map(drug => lineOf(drug, group, visit)),
  );

const areSideBySide = (one, other) =>
  one.plan &&
  other.plan &&
  !one.plan.slots.some(slot => other.plan.slots.includes(slot)) &&
  (one.days === other.days ||
    [one, other].some(({ plan }) => plan.slots.includes(AS_NEEDED)));

/** Two lines of one drug may be taken together or one after the other, and a statement does not say which. */
export const withoutDoubtfulPairs = lines =>
  lines.map(line => {
    const clashes = other =>
      other !== line && isSameDrug(line, other) && !areSideBySide(line, other);
    return lines.some(clashes) ? { ...line, plan: null } : line;
  });
