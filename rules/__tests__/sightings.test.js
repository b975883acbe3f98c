import { watchBarcodes, watchQrCodes } from '../sightings.js';

const FRAME_MS = 100;

const codeNamed = letter => ({
  type: letter === 'Q' ? 'qr' : 'ean-13',
  value: letter,
});

/** Plays frames such as "A AB . Q", where a dot is a frame that the phone does not report. */
const play = script => {
  const watch = watchBarcodes();
  return script
    .split(' ')
    .flatMap((frame, n) =>
      frame === '.' ? [] : watch([...frame].map(codeNamed), n * FRAME_MS),
    );
};

const times = (count, frames) => Array(count).fill(frames).join(' ');

test.each([
  ['two frames are too few', 'A A', ''],
  ['a code held in view is accepted once', times(100, 'A'), 'A'],
  ['frames that read nothing do not disagree', 'A . . A . A', 'A'],
  ['one code printed twice is still one frame', 'AA AA', ''],
  ['a misreading among right ones is dropped', `A X ${times(12, 'A')}`, 'A'],
  ['two codes in one frame accept neither', times(30, 'AB'), ''],
  ['two codes reported in turns accept neither', times(9, 'B A A A A A'), ''],
  ['covering one of two accepts the other', `AB AB ${times(12, 'B')}`, 'B'],
  ['a QR code beside the barcode is ignored', times(3, 'QA Q Q Q'), 'A'],
  ['a QR code alone is passed on', 'Q Q Q', 'Q'],
  [
    'a code that left and came back is new',
    `A A A ${times(25, '.')} A A A`,
    'AA',
  ],
])('%s', (_, script, expected) => {
  const accepted = play(script).flatMap(frame => frame.accepted);
  expect(accepted.map(code => code.value).join('')).toBe(expected);
});

test('two boxes make the view crowded, but one misreading does not', () => {
  const isCrowded = script => play(script).some(frame => frame.crowded);
  expect([isCrowded('A B A B'), isCrowded('A A X A A')]).toEqual([true, false]);
});

test('a box still in view when the camera starts again is not scanned again', () => {
  const watch = watchBarcodes();
  const acceptedFrom = start =>
    [1, 2, 3].flatMap(n => watch([codeNamed('A')], start + n, start).accepted);
  expect(acceptedFrom(0)).toHaveLength(1);
  expect(acceptedFrom(60000)).toEqual([]);
});

test('QR codes side by side are each accepted once, told apart by their bytes', () => {
  const [one, two] = [1, 2].map(byte => ({
    type: 'qr',
    value: null,
    bytes: Uint8Array.of(byte),
  }));
  const watch = watchQrCodes();
  expect(watch([one, codeNamed('A'), one]).accepted).toEqual([one]);
  expect(watch([one, two]).accepted).toEqual([two]);
  expect(watch([two, one]).accepted).toEqual([]);
});
