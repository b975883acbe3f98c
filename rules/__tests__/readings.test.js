import { trustedReadings } from '../readings.js';

/** "A50 x3" is A on 50 scan lines and x on 3. A small letter has a wrong check digit. */
const readingsIn = look =>
  Array.from(look.matchAll(/([a-z])(\d+)/gi), ([, text, lines]) => ({
    text,
    lineCount: Number(lines),
    isValid: text < 'a',
  }));

test.each([
  ['a firm reading needs no second look', 'A50 x3 | B50 | B50', 'A'],
  ['a faint reading gives way to firm ones', 'X3 y67 | A120 | A150', 'A'],
  ['a faint reading that two looks share stands', 'A6 | X3 | A9', 'A'],
  ['one on very few lines does not, though looks agree', '| X6 | X5', ''],
  ['a reading from one look alone does not', 'X2 | Y21 |', ''],
  ['a barcode that reads only when enlarged is read', '| A8 | A9', 'A'],
  [
    'a repeated misreading beside a firm one is dropped',
    'A50 X2 | A70 X3 |',
    'A',
  ],
  ['two faint boxes are both reported', 'A8 B3 | A9 B4 |', 'AB'],
  ['a misprinted check digit is reported', 'm99 | m99 | m99', 'm'],
  ['a blur is not taken for a misprint', 'x60 | y60 | x60', ''],
])('%s', async (_, looks, expected) => {
  const left = looks.split('|');
  const readings = await trustedReadings(async () => readingsIn(left.shift()));
  expect(readings.map(reading => reading.text).join('')).toBe(expected);
});
