/** An error whose message is written for the user, who can act on it. */
export class Refusal extends Error {
  name = 'Refusal';
}
