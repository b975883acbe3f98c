import {
  isEan13,
  notAMedicineHint,
  readScannedCode,
  readTypedCode,
} from '../ean13.js';

const CODE = '4901234567894';

test.each([CODE, '9520000000011', '0036000291452'])(
  'every single-digit error in %s is refused',
  code => {
    expect(readTypedCode(code)).toBe(code);
    for (let place = 0; place < 13; place++) {
      for (const digit of '0123456789'.replace(code[place], '')) {
        const wrong = code.slice(0, place) + digit + code.slice(place + 1);
        expect(isEan13(wrong)).toBe(false);
        expect(() => readTypedCode(wrong)).toThrow('check digit');
      }
    }
  },
);

test.each([
  ' 4 901234 567894 ',
  '49-01234-56789-4',
  '４９０１２３４　５６７８９４',
  '４９ー０１２３４−５６７８９－４',
])('"%s" is read as its digits', typed => {
  expect(readTypedCode(typed)).toBe(CODE);
});

test.each([
  ['', '13 digits'],
  ['49012345678O4', 'no letters'],
  ['49123456', 'EAN-8'],
  ['4901234', 'has 7 digits'],
  ['036000291452', 'put a 0 in front'],
  ['14901234567891', 'has 14 digits'],
])('"%s" is refused with its cause and a way on', (typed, cause) => {
  expect(() => readTypedCode(typed)).toThrow(cause);
  expect(() => readTypedCode(typed)).toThrow('manually');
});

test.each([
  ['upc-a', '036000291452'],
  ['upc-a', '0036000291452'],
  ['ean-13', '0036000291452'],
])('a UPC-A scanned as %s %s becomes its EAN-13', (type, value) => {
  expect(readScannedCode({ type, value })).toBe('0036000291452');
});

test.each([
  ['qr', CODE, 'QR code'],
  ['ean-8', '49123456', 'EAN-8'],
  ['code-128', CODE, 'not a 13-digit product barcode'],
  ['ean-13', null, 'not a 13-digit product barcode'],
])('a scanned %s holding %s is refused', (type, value, cause) => {
  expect(() => readScannedCode({ type, value })).toThrow(cause);
});

test('books, magazines, coupons and shop labels get a hint', () => {
  const hinted = prefixes =>
    prefixes
      .split(' ')
      .filter(prefix => notAMedicineHint(prefix.padEnd(13, '0')))
      .join(' ');
  const others = '977 978 979 491 98 99 02 04 20 25 29';
  expect(hinted(others)).toBe(others);
  expect(hinted('490 498 45 03 30 952 976')).toBe('');
});
