// The fields of signing up, signing in and member linking, for forms and server.
import * as z from 'zod';
import { withoutSeparators } from './ean13.js';
import * as field from './fields.js';
import { LIMITS } from './limits.js';
import { characterCount } from './text.js';
import { NOT_A_DATE, readTypedDate } from './typedDate.js';

export const SHORTEST_PASSWORD = 8;

const EMAIL = 'Enter an email address, such as name@example.com.';
const PASSWORD = 'Enter your password.';
const MEMBER_NO = 'Enter the member number: up to 32 letters and digits.';

export const email = z
  .string(EMAIL)
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .max(254, EMAIL)
  .pipe(z.email(EMAIL));

const password = z
  .string(PASSWORD)
  .max(LIMITS.name, `A password can have up to ${LIMITS.name} characters.`);

/** One spelling, however the number on the card is spaced or typed. */
export const memberNo = z
  .string(MEMBER_NO)
  .overwrite(withoutSeparators)
  .toUpperCase()
  .regex(/^[A-Z0-9]{1,32}$/, MEMBER_NO);

export const signUpSchema = z.object({
  email,
  password: password.refine(
    value => characterCount(value) >= SHORTEST_PASSWORD,
    `Use at least ${SHORTEST_PASSWORD} characters.`,
  ),
});

export const signInSchema = z.object({
  email,
  password: password.min(1, PASSWORD),
});

const birthDate = z
  .string(NOT_A_DATE)
  .transform(readTypedDate)
  .pipe(z.string(NOT_A_DATE))
  .pipe(field.date);

export const memberLinkSchema = z.object({ memberNo, birthDate });

/**
 * A token is renewed once a tenth of its life has passed. A clock that is far
 * behind cannot tell, so it renews too.
 */
export const isRenewalDue = ({ iat, exp }, now) =>
  Math.abs(now / 1000 - iat) > (exp - iat) / 10;
