import { newTwinOf } from '../doubling';

const course = (id, startDate, endDate, fields) => ({
  id,
  name: '見本錠',
  strength: '',
  startDate: `2027-02-${startDate}`,
  endDate: endDate && `2027-02-${endDate}`,
  ...fields,
});

const twinId = (medicine, before, other) =>
  newTwinOf(medicine, before, {
    medicines: [before, other].filter(Boolean),
    today: '2027-02-10',
  })?.id;

test('a course lengthened into its refill has a twin, and one that ends the day before has none', () => {
  const before = course('first', '01', '14');
  const refill = course('refill', '16', '28');
  expect(twinId(course('first', '01', '15'), before, refill)).toBeUndefined();
  expect(twinId(course('first', '01', '16'), before, refill)).toBe('refill');
  expect(twinId(course('first', '01', null), before, refill)).toBe('refill');
});

test('a typed name is the twin of the one that a statement printed', () => {
  const printed = course('qr', '01', null, { name: '見本OD錠5mg「メーカー」' });
  expect(twinId(course(undefined, '10', null), null, printed)).toBe('qr');
});

test('two courses that already ran together are not asked about again', () => {
  const before = course('first', '01', '20');
  const other = course('other', '01', null);
  expect(twinId(course('first', '01', '25'), before, other)).toBeUndefined();
});

test.each([
  ['is finished', course('other', '01', '09')],
  ['is hidden', course('other', '01', null, { hiddenOn: '2027-02-05' })],
  ['was stopped before it began', course('other', '20', '14')],
  ['is another drug', course('other', '01', null, { name: 'Aspirin' })],
])('a course that %s is no twin', (_, other) => {
  expect(twinId(course('new', '01', null), null, other)).toBeUndefined();
});
