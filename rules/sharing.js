// Share codes, for the patient's screen, the pharmacist's form and the server.
import * as z from 'zod';
import { MINUTE } from './dates.js';
import { withoutSeparators } from './ean13.js';

export const CODE_DIGITS = 6;

/** A code waits this long to be opened, and then lasts for the viewing time. */
export const WAITING_TIME = 10 * MINUTE;
export const VIEWING_TIME = 30 * MINUTE;

const NOT_A_CODE = 'A share code has six digits.';

export const shareCode = z
  .string(NOT_A_CODE)
  .overwrite(withoutSeparators)
  .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), NOT_A_CODE);

export const openRecordSchema = z.object({ code: shareCode });
