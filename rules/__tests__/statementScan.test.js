import fc from 'fast-check';
import { toParts } from '../amounts';
import * as field from '../fields';
import { Refusal } from '../refusal';
import { amountIn } from '../schedule';
import { addCode } from '../statement/scan';
import { readStatement, statementIn } from '../statement/statement';
import {
  cutInside,
  NUMBERED_PARTS,
  SAMPLE,
  SAMPLE_ROWS,
  shiftJis,
  statementOf,
  visitRows,
} from './support/statements';

const NOT_A_STATEMENT = "This code isn't a dispensing statement.";
const ANOTHER = 'This code belongs to another statement.';

const WHOLE = readStatement(SAMPLE);

const ofBytes = (bytes, sequence = null) => ({ value: null, bytes, sequence });
const ofText = value => ({ value, bytes: null, sequence: null });
const printed = text => ofBytes(shiftJis(text));

const scanning =
  seesSequence =>
  (...codes) =>
    statementIn(
      codes.reduce((scan, code) => addCode(scan, code, { seesSequence }), null),
    );
const inBrowser = scanning(true);
const onPhone = scanning(false);

const appended = (parts, parityError = 0) => {
  const bytes = parts.flatMap(part => [...part]);
  // eslint-disable-next-line no-bitwise
  const parity = bytes.reduce((sum, byte) => sum ^ byte, parityError);
  return parts.map((part, index) =>
    ofBytes(part, { index, total: parts.length, parity }),
  );
};

test('a statement gives its patient, pharmacy, date and drugs', () => {
  expect(WHOLE).toMatchObject({
    patient: { name: '見本 太郎', birthDate: '1952-04-12' },
    dispensings: [
      {
        source: 'qr',
        pharmacyName: '見本薬局 中央店',
        prescriberName: '見本クリニック',
        dispensedOn: '2027-02-10',
        lines: [
          { name: 'ミホンジピン錠5mg' },
          { name: 'ミホンフェン錠60mg' },
          { name: 'ミホン軟膏0.1%' },
        ],
      },
    ],
  });
});

test.each([
  ['in Shift_JIS', printed(SAMPLE)],
  ['in UTF-8', ofBytes(Buffer.from(SAMPLE))],
  ['with a byte order mark', ofBytes(Buffer.from(`\ufeff${SAMPLE}`))],
  ['with an end-of-file byte', printed(`${SAMPLE}\x1a`)],
  [
    'with bare line feeds and no last one',
    printed(SAMPLE.trim().replaceAll('\r', '')),
  ],
  ['with stray spaces', printed(SAMPLE.replaceAll(',', ' , '))],
  ['with an era date', printed(statementOf(SAMPLE_ROWS, 'R090210'))],
  ['with unknown records', printed(statementOf(['777,x', ...SAMPLE_ROWS]))],
])('a statement reads the same %s', (_, code) => {
  expect(inBrowser(code)).toEqual(WHOLE);
});

test('each dispensing date opens a dispensing, and the oldest comes first', () => {
  const rows = [
    ...SAMPLE_ROWS,
    ...visitRows('20270105'),
    ...SAMPLE_ROWS.slice(0, 2),
  ];
  const { dispensings } = readStatement(statementOf(rows));
  expect(dispensings.map(one => [one.dispensedOn, one.lines.length])).toEqual([
    ['2027-01-05', 1],
    ['2027-02-10', 3],
  ]);
});

test.each([
  ['a link', 'https://example.com/a,b', NOT_A_STATEMENT],
  ['a prescription', SAMPLE.replace('JAHISTC08', 'JAHIS10'), NOT_A_STATEMENT],
  ['part 3 of 2', `${SAMPLE}911,1,2,3`, NOT_A_STATEMENT],
  ['two part numbers', `${SAMPLE}911,1,2,1\r\n911,1,2,2`, NOT_A_STATEMENT],
  ['17 parts', `${SAMPLE}911,1,17,1`, 'up to 16 codes'],
  ['over 64 KB', SAMPLE.padEnd(70000), 'up to 64 KB'],
  ['30 February', statementOf(SAMPLE_ROWS, '20270230'), "date can't be read"],
  ['a drug with no usage', statementOf(SAMPLE_ROWS.slice(0, 3)), 'is missing'],
  ['a drug with no name', SAMPLE.replace('ﾐﾎﾝ軟膏0.1%', ''), "medicine's name"],
])('%s is refused with the reason', (_, text, reason) => {
  expect(() => inBrowser(printed(text))).toThrow(reason);
});

describe('parts numbered by record 911', () => {
  const [first, second] = NUMBERED_PARTS;

  test.each([
    ['a browser', inBrowser, printed],
    ['Android', onPhone, printed],
    ['iOS', onPhone, ofText],
  ])('join in any order, and repeats are ignored, on %s', (_, scan, code) => {
    expect(scan(code(second), code(second))).toBeNull();
    expect(scan(code(second), code(second), code(first))).toEqual(WHOLE);
  });

  test.each([
    ['id', second.replace('00001,2', '00002,2')],
    ['total', second.replace('00001,2', '00001,3')],
    ['content for one part', first.replace('4,錠', '2,錠')],
    ['kind', SAMPLE],
  ])('refuse a part with another %s', (_, other) => {
    expect(() => onPhone(printed(first), printed(other))).toThrow(ANOTHER);
  });
});

describe('parts joined by structured append', () => {
  const halves = cutInside(SAMPLE, '頭痛時');

  test('join as bytes in any order in a browser', () => {
    const [first, second] = appended(halves);
    expect(inBrowser(second)).toBeNull();
    expect(inBrowser(second, first)).toEqual(WHOLE);
  });

  test('are refused when the parity is wrong', () => {
    expect(() => inBrowser(...appended(halves, 1))).toThrow(NOT_A_STATEMENT);
  });

  test('join in printed order on a phone, wherever they are cut', () => {
    const wholes = [
      [shiftJis(SAMPLE), ofBytes],
      [Buffer.from(SAMPLE), ofBytes],
      [SAMPLE, ofText],
    ];
    for (const [whole, code] of wholes) {
      for (let at = 12; at < whole.length; at++) {
        const parts = [whole.slice(0, at), whole.slice(at)];
        expect(onPhone(...parts.map(part => code(part)))).toEqual(WHOLE);
      }
    }
  });

  test('wait on a phone while a drug has no usage', () => {
    expect(onPhone(printed(statementOf(SAMPLE_ROWS.slice(0, 3))))).toBeNull();
  });

  test('are refused on a phone when one is skipped or unreadable', () => {
    const first = ofText(statementOf(SAMPLE_ROWS.slice(0, 2)));
    const third = ofText(SAMPLE_ROWS.slice(4).join('\r\n'));
    const garbled = ofText(Buffer.from(halves[1]).toString('latin1'));
    expect(() => onPhone(third)).toThrow(NOT_A_STATEMENT);
    expect(() => onPhone(first, third)).toThrow('A code was missed');
    expect(() => onPhone(first, ofText(null))).toThrow("can't read the text");
    expect(() => onPhone(first, garbled)).toThrow("can't read the text");
  });
});

describe('fuzzing', () => {
  const RUNS = { seed: 20270210, numRuns: 2000 };

  test('damaged codes give valid entries or a refusal, never a crash', () => {
    const byte = fc.oneof(
      fc.nat(255),
      fc.constantFrom(...shiftJis(',\r\n0139.')),
    );
    const edits = fc.array(
      fc.tuple(fc.nat(), fc.nat(6), fc.array(byte, { maxLength: 4 })),
      { maxLength: 4 },
    );
    const damaged = (text, changes) => {
      const bytes = [...shiftJis(text)];
      changes.forEach(([at, cut, put]) =>
        bytes.splice(at % bytes.length, cut, ...put),
      );
      return ofBytes(bytes);
    };
    const texts = fc.constantFrom([SAMPLE], NUMBERED_PARTS);
    const outcomeOf = (codes, seesSequence) => {
      try {
        const { dispensings = [] } = scanning(seesSequence)(...codes) ?? {};
        dispensings.forEach(one => field.entry.array().parse(one.lines));
        return 'read';
      } catch (error) {
        return error instanceof Refusal ? 'refused' : error;
      }
    };
    fc.assert(
      fc.property(texts, edits, fc.boolean(), (parts, changes, sees) => {
        const codes = parts.map(part => damaged(part, changes));
        expect(['read', 'refused']).toContain(outcomeOf(codes, sees));
      }),
      RUNS,
    );
  });

  test("whatever the wording, a schedule's doses add up to the day's total", () => {
    const words =
      '分2,1日3回,朝,昼,夕,毎食後,食後,就寝前,1錠,2錠,1回,隔日,月曜, '.split(
        ',',
      );
    const wording = fc.array(fc.constantFrom(...words), { maxLength: 5 });
    let scheduled = 0;
    fc.assert(
      fc.property(wording, fc.integer({ min: 1, max: 12 }), (parts, halves) => {
        const rows = [
          `201,1,見本錠,${halves / 2},錠`,
          `301,1,${parts.join('')},7,日分,1`,
        ];
        const [{ plan }] = readStatement(statementOf(rows)).dispensings[0]
          .lines;
        const doses = plan?.slots.map(slot => toParts(amountIn(plan, slot)));
        scheduled += plan ? 1 : 0;
        return !plan || doses.reduce((a, b) => a + b) === toParts(halves / 2);
      }),
      RUNS,
    );
    expect(scheduled).toBeGreaterThan(100);
  });
});
