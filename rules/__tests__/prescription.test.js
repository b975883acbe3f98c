import fc from 'fast-check';
import { instantAt } from '../dates';
import {
  pharmacySearch,
  requestFormSchema,
  requestFormValues,
  sizeToSend,
} from '../prescription';
import { canMove, STATUSES, stepsTo } from '../requestStatus';

const ZONE = 'Asia/Tokyo';
const NOW = instantAt('2027-02-01', '23:10', ZONE);

const from = (to, party) =>
  STATUSES.filter(status => canMove(status, to, party));

test('only the patient cancels, and only before "received"', () => {
  expect(from('cancelled', 'patient')).toEqual(['queued', 'sent']);
  expect(from('cancelled', 'staff')).toEqual([]);
});

test('Ready on a received request passes through preparing', () => {
  expect(from('ready', 'staff')).toEqual(['received', 'preparing']);
  expect(from('ready', 'patient')).toEqual([]);
  expect(stepsTo('received', 'ready', 'staff')).toEqual(['preparing', 'ready']);
});

test('a picture is sent within 2,000 px, in its own shape, and never enlarged', () => {
  const length = fc.integer({ min: 1, max: 20000 });
  fc.assert(
    fc.property(length, length, (width, height) => {
      const sent = sizeToSend({ width, height });
      const longEdge = Math.max(width, height);
      expect(Math.max(sent.width, sent.height)).toBe(Math.min(longEdge, 2000));
      expect(Math.min(sent.width, sent.height)).toBeGreaterThan(0);
      expect(Math.abs(sent.width * height - sent.height * width)).toBeLessThan(
        longEdge,
      );
    }),
    { seed: 1 },
  );
});

test("a draft's values pass through the form unchanged", () => {
  const draft = {
    photos: ['file:///one.jpg'],
    pharmacyId: 'central',
    pharmacyName: 'Sample Pharmacy Central',
    pickupAt: instantAt('2027-02-02', '08:30', ZONE),
    note: 'Generics are fine',
  };
  expect(
    requestFormSchema(NOW, ZONE).parse(requestFormValues(draft, NOW, ZONE)),
  ).toEqual(draft);
});

test('the pickup time first offered is a whole hour, at least an hour away', () => {
  expect(requestFormValues(undefined, NOW, ZONE).pickup).toEqual({
    when: 'soon',
    date: '2027-02-02',
    time: '01:00',
  });
});

test.each([
  ['', ['a', 'b']],
  ['ＴＯＫＹＯ', ['a']],
  [' tokyo,  central ', ['a']],
  ['さくら　大阪', ['b']],
  ['ｻｸﾗ', ['b']],
  ['central 大阪', []],
  ['.*', []],
])('searching pharmacies for "%s" finds %j', (typed, ids) => {
  const find = pharmacySearch([
    { id: 'a', name: 'Sample Central', city: 'Tokyo' },
    { id: 'b', name: '見本サクラ薬局', city: '大阪市' },
  ]);
  expect(find(typed).map(({ id }) => id)).toEqual(ids);
});
