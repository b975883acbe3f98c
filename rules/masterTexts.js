/** A line or medicine with its blanks filled from the product master's `texts`, if any. */
export const filledFromMaster = (line, texts) => ({
  ...line,
  effects: line.effects || (texts?.effects ?? ''),
  precautions: line.precautions || (texts?.precautions ?? ''),
});
