import { aLine } from '../../server/__tests__/support/dispensings';
import {
  changeText,
  deleteMedicine,
  newMedicine,
  stopMedicine,
} from '../medicineChanges';
import { aNotebook, day, dispensed } from './support/importing';

const TWICE = { slots: ['morning', 'evening'] };

const published = (lines, id = 'published') => dispensed(id, 1, lines);
const scanned = (line = {}) =>
  dispensed(
    'scanned',
    1,
    [{ name: 'Sample Pressure Tablets 5mg', strength: '', ...line }],
    'qr',
  );

const holding = dispensing => {
  const notebook = aNotebook();
  notebook.add(1, dispensing);
  notebook.take(1);
  return notebook;
};

describe('one dispensing that arrives twice', () => {
  test.each([
    [
      'by QR, then from the pharmacy, replaced',
      scanned(),
      published(),
      true,
      'pharmacy',
    ],
    [
      'by QR, then from the pharmacy, kept',
      scanned(),
      published(),
      false,
      'qr',
    ],
    [
      'from the pharmacy, then by QR, replaced',
      published(),
      scanned(),
      true,
      'pharmacy',
    ],
    ['by QR both times, replaced', scanned(), scanned(), true, 'qr'],
  ])(
    '%s, asks and leaves one course with its marks',
    (_, first, second, replace, source) => {
      const notebook = holding(first);
      expect(notebook.add(2, second, { replace }).duplicates).toHaveLength(1);
      expect(notebook.medicines()).toMatchObject([{ source }]);
      expect(notebook.amounts(1, 29)).toBe(`${'1'.repeat(28)}0`);
      expect(notebook.doses(1)).toEqual(['morning 1 taken']);
    },
  );

  test('is known when it was typed in by hand first', () => {
    const notebook = aNotebook();
    notebook.save(
      newMedicine(aLine({ startDate: day(1) }), { id: 'typed', now: 1 }),
    );
    notebook.add(2, published(), { replace: true });
    expect(notebook.medicines()).toMatchObject([
      { id: 'typed', endDate: day(28) },
    ]);
  });

  test('adds its stock once', () => {
    const notebook = aNotebook();
    notebook.add(0, dispensed('ongoing', 0, [{ days: null }]));
    for (const copy of [scanned(), published(), scanned()]) {
      notebook.add(1, copy, { replace: true });
    }
    expect(notebook.medicines()).toMatchObject([{ packs: [{ quantity: 28 }] }]);
  });

  test('adds the lines that the first copy lacked, also when that is kept', () => {
    const notebook = holding(scanned());
    notebook.add(1, published([{}, { name: 'Sample Syrup' }]), {
      replace: false,
    });
    expect(notebook.medicines().map(one => one.source)).toEqual([
      'qr',
      'pharmacy',
    ]);
  });
});

describe('replacing', () => {
  test("keeps the patient's notes and their stop", () => {
    const notebook = holding(scanned());
    const [medicine] = notebook.medicines();
    notebook.save([
      changeText(medicine, { notes: 'Rash' }),
      stopMedicine(medicine, day(2)),
    ]);
    notebook.add(2, published(), { replace: true });
    expect(notebook.medicines()).toMatchObject([
      { notes: 'Rash', endDate: day(1) },
    ]);
  });

  test("keeps a pharmacist's schedule when the statement's cannot be read", () => {
    const notebook = holding(published());
    notebook.add(1, scanned({ plan: null, days: null, usageText: '?' }), {
      replace: true,
    });
    expect(notebook.amounts(27, 29)).toBe('110');
  });

  test('corrects the rest of today, but moves a taken dose only from tomorrow', () => {
    const notebook = holding(scanned({ plan: { ...TWICE, dose: 2 } }));
    notebook.add(1, published([{ plan: TWICE }]), { replace: true });
    expect(notebook.doses(1)).toEqual([
      'morning 2 taken',
      'evening 1 unmarked',
    ]);

    const moved = holding(scanned());
    moved.add(1, published([{ plan: { slots: ['evening'] } }]), {
      replace: true,
    });
    expect([...moved.doses(1), ...moved.doses(2)]).toEqual([
      'morning 1 taken',
      'evening 1 unmarked',
    ]);
  });
});

test('a statement can be scanned again after a delete, without repeating a taken dose', () => {
  const notebook = holding(scanned());
  notebook.save([deleteMedicine(notebook.medicines()[0], day(1))]);
  expect(notebook.add(1, scanned()).duplicates).toEqual([]);
  expect(notebook.amounts(1, 29)).toBe(`${'1'.repeat(28)}0`);
});

describe('a withdrawn dispensing', () => {
  test('loses its coming doses and keeps its marks', () => {
    const mistake = published([{ plan: TWICE }]);
    const notebook = holding(mistake);
    notebook.withdraw(1, mistake);
    expect(notebook.doses(1)).toEqual(['morning 1 taken']);
    expect(notebook.amounts(2, 4)).toBe('000');
    expect(notebook.withdraw(2, mistake).records).toEqual([]);
  });

  test('is carried on by its correction, from the next dose', () => {
    const mistake = published([{ plan: { ...TWICE, dose: 2 } }]);
    const notebook = holding(mistake);
    notebook.withdraw(1, mistake);
    const { duplicates } = notebook.add(
      1,
      published([{ plan: TWICE }], 'right'),
    );
    expect(duplicates).toEqual([]);
    expect(notebook.doses(1)).toEqual([
      'morning 2 taken',
      'evening 1 unmarked',
    ]);
  });

  test('takes back the stock that it added, and leaves that course running', () => {
    const notebook = holding(published([{ days: null }]));
    notebook.add(25, dispensed('refill', 25));
    notebook.withdraw(25, dispensed('refill', 25));
    expect(notebook.medicines()).toMatchObject([{ packs: [], endDate: null }]);
  });

  test('leaves no gap before the refills that waited for it', () => {
    const notebook = holding(published());
    notebook.add(2, dispensed('second', 2, [{ days: 2 }]));
    notebook.add(3, dispensed('third', 3, [{ days: 2 }]));
    notebook.take(3);
    notebook.withdraw(3, published());
    expect(notebook.amounts(1, 35)).toBe('1'.repeat(7).padEnd(35, '0'));
  });

  test('names the course that was stopped for it', () => {
    const notebook = holding(published());
    const mistake = dispensed('mistake', 5, [{ strength: '10 mg' }]);
    notebook.add(5, mistake, { from: { 'mistake-1': day(5) } });
    expect(notebook.withdraw(6, mistake).displaced).toEqual([
      'Sample Pressure Tablets',
    ]);
  });

  test('changes nothing in a notebook that never had it', () => {
    expect(holding(scanned()).withdraw(1, published())).toBeNull();
  });
});
