import { Refusal } from '../../rules/refusal';

/** A sentence to show the user for any error. */
export const explain = error =>
  error instanceof Refusal
    ? error.message
    : 'Something went wrong. Please try again.';
