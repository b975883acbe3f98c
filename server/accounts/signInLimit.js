import { MINUTE } from '../../rules/dates.js';
import { attemptLimit } from '../http/limits.js';

/** Keyed by email address, whether or not it has an account. */
export const signInLimit = context =>
  attemptLimit(context, {
    name: 'sign-in',
    limit: 10,
    windowMs: 15 * MINUTE,
    message: 'Too many attempts to sign in. Try again in 15 minutes.',
  });
