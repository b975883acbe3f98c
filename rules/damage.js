import { formatDate } from './dates.js';
import { countOf, listOf } from './wording.js';

export const DAMAGED =
  'Part of your record on this device is damaged. It has been left as it is.';

/** What going on without the damaged part means, for the question that asks first. */
export const describeDamage = ({ months, medicines, settings }) => {
  const named = months.map(month => formatDate(`${month}-01`, 'MMMM YYYY'));
  const missing = [
    medicines > 0 && `${countOf(medicines, 'medicine')}, which will not ring`,
    settings && 'your allergies and reminder times',
    months.length > 0 &&
      `the marks and notes of ${listOf(named)}, so doses that you took then will show as unmarked`,
  ].filter(Boolean);
  return missing.length === 0
    ? 'Your medicines, doses and notes are all there. An unsent prescription or a draft may be missing.'
    : `This will be missing: ${missing.join('; ')}. The rest stays. Your account's cloud copy or a backup brings back what it holds. If you are unsure what to take, ask your pharmacist.`;
};
