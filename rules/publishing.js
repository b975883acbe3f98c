// What staff send to publish a dispensing, for their form and the server.
import * as z from 'zod';
import { memberNo } from './account.js';
import { asDispensed, overlaps } from './dispensing/courses.js';
import { isSameDrug, isSameStrength } from './dispensing/drugs.js';
import * as field from './fields.js';
import { LIMITS } from './limits.js';
import { AS_NEEDED, isStandardSlot } from './slots.js';

// A custom time exists only in the notebook that made it.
const line = field.entry.refine(
  ({ plan }) =>
    !plan || plan.slots.every(id => id === AS_NEEDED || isStandardSlot(id)),
  {
    path: ['plan', 'slots'],
    error: 'Choose from Morning, Noon, Evening, Bedtime and As needed.',
  },
);

const isListedTwice = (one, other) =>
  isSameDrug(one, other) &&
  isSameStrength(one, other) &&
  overlaps(asDispensed(one), asDispensed(other)) &&
  one.plan?.slots.some(slot => other.plan?.slots.includes(slot));

const doubledIn = lines =>
  lines.find((one, n) =>
    lines.slice(0, n).some(other => isListedTwice(one, other)),
  );

export const findPatientSchema = z.object({ memberNo });

export const publishSchema = z.object({
  key: field.id,
  memberNo,
  dispensedOn: field.date,
  prescriberName: field.text(LIMITS.name).default(''),
  lines: z
    .array(line)
    .min(1, 'Add at least one medicine.')
    .max(
      LIMITS.runningMedicines,
      `A dispensing can have up to ${LIMITS.runningMedicines} medicines.`,
    )
    .refine(lines => !doubledIn(lines), {
      when: ({ issues }) => issues.length === 0,
      error: ({ input }) =>
        `${doubledIn(input).name} is listed twice for the same days and time. Remove one, or change its start date.`,
    }),
});
