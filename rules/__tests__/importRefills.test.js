import fc from 'fast-check';
import { NOT_STARTED } from '../dispensing/regimen';
import { changeText, stopMedicine } from '../medicineChanges';
import { hidingRecord } from '../records';
import { remainingStock } from '../stock';
import { aNotebook, day, dispensed } from './support/importing';

const taking = lines => {
  const notebook = aNotebook();
  notebook.add(1, dispensed('first', 1, lines));
  return notebook;
};

const from = n => ({ from: { 'second-1': day(n) } });

describe('a 28-day refill that arrives on day 25', () => {
  test('starts when the running course ends, so no day has it twice', () => {
    const notebook = taking();
    notebook.add(25, dispensed('second', 25));
    expect(notebook.amounts(1, 57)).toBe(`${'1'.repeat(56)}0`);
  });

  test.each([
    ['dose', { plan: { dose: 2 } }],
    ['strength', { strength: '10 mg' }],
    ['time of day', { plan: { slots: ['evening'] } }],
    ['wording, which cannot be read,', { plan: null, usageText: 'As told' }],
  ])('asks from when if its %s differs', (_, line) => {
    const { unanswered } = taking().plan(25, dispensed('second', 25, [line]));
    expect(unanswered[0].question.offered).toEqual([day(25), day(29)]);
  });

  test('takes over from the chosen day, for all of its days', () => {
    const notebook = taking();
    notebook.add(
      25,
      dispensed('second', 25, [{ plan: { dose: 2 } }]),
      from(27),
    );
    expect(notebook.amounts(25, 55)).toBe(`11${'2'.repeat(28)}0`);
  });

  test('adds stock to an ongoing course', () => {
    const notebook = taking([{ days: null }]);
    notebook.add(25, dispensed('second', 25));
    const [medicine, ...others] = notebook.medicines();
    expect(others).toEqual([]);
    expect(remainingStock(medicine, {}, day(25)).amount).toBe(56);
  });
});

test('a changed dose cannot start on a day whose dose is already taken', () => {
  const notebook = taking();
  notebook.take(25);
  const changed = dispensed('second', 25, [{ plan: { dose: 2 } }]);
  const [{ question }] = notebook.plan(25, changed, from(25)).unanswered;
  expect(question.offered).toEqual([day(26), day(29)]);
});

test('a changed dose that is not started leaves the running course alone', () => {
  const notebook = taking();
  notebook.add(25, dispensed('second', 25, [{ plan: { dose: 2 } }]), {
    from: { 'second-1': NOT_STARTED },
  });
  expect(notebook.amounts(25, 30)).toBe('111100');
});

test('a refill is known by another maker, form or spelling, and after a rename', () => {
  const notebook = taking([{ name: 'ミホンジピン錠', strength: '５ mg' }]);
  notebook.save([changeText(notebook.medicines()[0], { name: 'White one' })]);
  const line = { name: 'ﾐﾎﾝｼﾞﾋﾟﾝOD錠5mg「見本」', strength: '' };
  notebook.add(25, dispensed('second', 25, [line], 'qr'));
  expect(notebook.amounts(25, 30)).toBe('111111');
});

test.each([
  ['見本配合錠LD', '見本配合錠HD', 'change'],
  ['見本錠50', '見本錠100', 'change'],
  ['Vitamin B6 5 mg', 'Vitamin B12 5 mg', 'new'],
  ['見本錠60mg', '見本テープ60mg', 'new'],
])('while %s runs, %s is placed as %s', (running, name, kind) => {
  const notebook = taking([{ name: running, strength: '' }]);
  const { previews } = notebook.plan(
    25,
    dispensed('second', 25, [{ name, strength: '' }]),
  );
  expect(previews[0].placements).toMatchObject([{ kind }]);
});

test('a refill of an alternate-day course keeps its rhythm and its number of doses', () => {
  const everyOther = n => [
    {
      days: 5,
      plan: { repeat: { kind: 'cycle', on: 1, off: 1, anchor: day(n) } },
    },
  ];
  const notebook = taking(everyOther(1));
  notebook.add(4, dispensed('second', 4, everyOther(4)));
  expect(notebook.amounts(1, 13)).toBe('1010101010100');
});

test('two strengths taken together refill together, and dropping one asks', () => {
  const both = [{ strength: '1 mg' }, { strength: '0.5 mg' }];
  const notebook = taking(both);
  const onlyOne = dispensed('second', 25, both.slice(1));
  expect(notebook.plan(25, onlyOne).unanswered).toHaveLength(1);
  notebook.add(25, dispensed('second', 25, both));
  expect(notebook.amounts(1, 57)).toBe(`${'2'.repeat(56)}0`);
});

test('the steps of a taper move together', () => {
  const notebook = taking();
  const steps = [
    { days: 2, plan: { dose: 3 } },
    { days: 2, plan: { dose: 2 }, startDate: day(27) },
  ];
  notebook.add(25, dispensed('second', 25, steps), from(26));
  expect(notebook.amounts(25, 30)).toBe('133220');
});

test('a hidden course is not silently refilled, nor left to double when shown again', () => {
  const notebook = taking([{ days: null }]);
  notebook.save([hidingRecord('first-1', day(10))]);
  expect(notebook.plan(25, dispensed('second', 25)).unanswered).toHaveLength(1);
  notebook.add(25, dispensed('second', 25), from(25));
  notebook.save([hidingRecord('first-1', null)]);
  expect(notebook.amounts(24, 27)).toBe('1111');
});

test('a new course waits for tomorrow when the one stopped today was taken today', () => {
  const notebook = taking();
  notebook.take(10);
  notebook.save([stopMedicine(notebook.medicines()[0], day(10))]);
  notebook.add(10, dispensed('second', 10, [{ days: 3 }]));
  expect(notebook.amounts(10, 14)).toBe('11110');
});

test('an older statement, scanned later, gives way to the newer course', () => {
  const notebook = aNotebook();
  notebook.add(25, dispensed('second', 25, [{ days: 5 }]));
  notebook.add(26, dispensed('first', 1, [{ plan: { dose: 2 } }], 'qr'));
  expect(notebook.amounts(23, 31)).toBe('221111100');
});

test('no run of imports, answers and withdrawals puts a drug twice in one day', () => {
  const step = fc.record({
    wait: fc.nat(4),
    age: fc.constantFrom(0, 0, 0, 1, 3, 9),
    days: fc.constantFrom(1, 3, 7, null),
    dose: fc.constantFrom(1, 1, 2),
    slot: fc.constantFrom('morning', 'morning', 'evening'),
    source: fc.constantFrom('qr', 'pharmacy'),
    replace: fc.boolean(),
    offer: fc.nat(1),
    takes: fc.boolean(),
    withdraws: fc.option(fc.nat(5), { freq: 2 }),
  });
  const run = steps => {
    const notebook = aNotebook();
    const published = [];
    let today = 10;
    steps.forEach(({ days, dose, slot, source, replace, ...also }, n) => {
      today += also.wait;
      const lines = [{ days, plan: { dose, slots: [slot] } }];
      const dispensing = dispensed(`d${n}`, today - also.age, lines, source);
      const offered = notebook.plan(today, dispensing, { replace })
        .unanswered[0]?.question.offered;
      const answer = { [`d${n}-1`]: offered?.at(-also.offer) };
      notebook.add(today, dispensing, { replace, from: answer });
      published.push(source === 'pharmacy' && dispensing);
      if (also.takes) {
        notebook.take(today);
      }
      if (published[also.withdraws]) {
        notebook.withdraw(today, published[also.withdraws]);
      }
    });
    for (let n = 1; n < today + 30; n++) {
      expect(notebook.doses(n).length).toBeLessThan(2);
    }
  };
  fc.assert(fc.property(fc.array(step, { minLength: 2, maxLength: 6 }), run), {
    seed: 20270225,
    numRuns: 500,
  });
});
