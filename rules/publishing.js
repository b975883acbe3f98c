// What staff send to publish a dispensing, for their form and the server.
import * as z from 'zod';
import { memberNo } from './account.js';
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
    ),
});
