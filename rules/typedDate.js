import moment from 'moment-timezone';

const NAMED_MONTHS = ['D MMM YYYY', 'D MMMM YYYY', 'MMM D YYYY', 'MMMM D YYYY'];

export const NOT_A_DATE =
  'Write a real date with its full year first, such as 1950-03-28.';

/** Takes any spelling in which the day and the month cannot be confused; otherwise gives null. */
export const readTypedDate = text => {
  const words = text
    .normalize('NFKC')
    .trim()
    .replace(/[T ]0?0:00(:00(\.0+)?)?Z?$/, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3')
    .replace(/[-‐–−ー/.,・。年月日\s]+/g, ' ')
    .replace(/\b0(?=\d\b)/g, '')
    .trim();
  const date = moment.utc(words, ['YYYY M D', ...NAMED_MONTHS], true);
  return date.isValid() ? date.format('YYYY-MM-DD') : null;
};
