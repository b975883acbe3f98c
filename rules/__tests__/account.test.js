import { isRenewalDue, memberLinkSchema } from '../account.js';
import { DAY } from '../dates.js';

const read = birthDate =>
  memberLinkSchema.safeParse({ memberNo: '1', birthDate });

test.each([
  '1952-04-12',
  ' 19520412 ',
  '1952/4/12',
  '1952.04.12',
  '１９５２ー０４ー１２',
  '1952年4月12日',
  '12 apr 1952',
  'April 12, 1952',
])('a date of birth typed as "%s" is understood', typed => {
  expect(read(typed).data.birthDate).toBe('1952-04-12');
});

test.each(['', '12/04/1952', '52-04-12', '1952-02-30'])(
  'a date of birth typed as "%s" is refused with the reason',
  typed => {
    expect(read(typed).error.issues[0].message).toMatch('full year first');
  },
);

test('a token is renewed after a tenth of its life, or when the clock is far behind', () => {
  const token = { iat: 0, exp: (30 * DAY) / 1000 };
  expect([2, 4, -365].map(days => isRenewalDue(token, days * DAY))).toEqual([
    false,
    true,
    true,
  ]);
});
