import assert from 'node:assert/strict';
import { test } from 'node:test';
import { importTable } from '../admin/importTable.js';
import { TABLES } from '../admin/tables.js';
import { openDatabase } from '../database/open.js';

const HEADER = 'code,name,effects,usageText';
const ROW = '9520000000011,見本錠,"Eases ""pain""",1 tablet';
const CLEAN = `${HEADER}\n${ROW}\n`;
const PRODUCT = {
  code: '9520000000011',
  name: '見本錠',
  effects: 'Eases "pain"',
  usageText: '1 tablet',
};

const rowsAfter = (table, text) => {
  const db = openDatabase(':memory:');
  importTable(db, TABLES[table], text);
  return db.prepare(`SELECT * FROM ${table}`).all();
};

const productsAfter = text =>
  rowsAfter('products', text).map(row => JSON.parse(row.body));

const SAVED_AS = {
  commas: CLEAN,
  semicolons: CLEAN.replaceAll(',', ';'),
  tabs: CLEAN.replaceAll(',', '\t'),
  'Windows line ends': CLEAN.replaceAll('\n', '\r\n'),
  'other header spellings': `CODE, Name ,Ｅｆｆｅｃｔｓ,usage_text\n${ROW}`,
  'a title row': `Products, by name\n\n${CLEAN.replaceAll(',', ';')}`,
  'empty rows and columns': `\n${HEADER},,\n,,,,,\n\n${ROW},,\n\n`,
  'a repeated header and row': CLEAN + CLEAN,
  'a code kept as text': CLEAN.replace(PRODUCT.code, `="${PRODUCT.code}"`),
  'a spaced full-width code': CLEAN.replace('952', '９ ５２-'),
};

for (const [form, text] of Object.entries(SAVED_AS)) {
  test(`a file with ${form} gives the same product`, () => {
    assert.deepEqual(productsAfter(text), [PRODUCT]);
  });
}

test('optional columns are read, and left out where they are empty', () => {
  const text = `${HEADER},strength,ingredients,packQuantity,dose,unit,slots
${ROW},,"Caffeine; 1,3-butanediol",1 200,"0,5",錠,Morning / as needed`;
  assert.deepEqual(productsAfter(text), [
    {
      ...PRODUCT,
      ingredients: ['Caffeine', '1,3-butanediol'],
      packQuantity: 1200,
      dose: 0.5,
      unit: 'tablet',
      slots: ['morning', 'asNeeded'],
    },
  ]);
});

test('bad rows are named by line and cause, and nothing is changed', () => {
  const bad = {
    '4.98731E+12,A,,': 'spreadsheet rounded',
    '9520000000012,A,,': 'check digit',
    '36000291452,A,,': 'leading zeros',
    '9520000000028,,,': 'Enter the name',
    '9520000000028,A,,,10': 'needs its unit',
    '9520000000028,A,,,500,mg': 'at most 100',
    '9520000000028,A,,,,,lunch': 'The slots are',
    '9520000000028,A,,,,,,': 'this row has 8',
    '9520000000028,A': 'this row has 2',
    '9520000000011,B,,': 'also on line 3',
    '9520000000028,"A,,': 'quotation mark',
  };
  const text = `Title\n${HEADER},dose,unit,slots\n9520000000011,A,"two\nlines",\n${Object.keys(bad).join('\n')}`;
  const lines = Object.values(bad).map(
    (cause, n) => `Line ${n + 5}: .*${cause}.*\n`,
  );
  const db = openDatabase(':memory:');
  assert.throws(() => importTable(db, TABLES.products, text), {
    message: new RegExp(
      `^${lines.join('')}Found 11 bad rows. Nothing was changed.$`,
    ),
  });
  assert.deepEqual(db.prepare('SELECT * FROM products').all(), []);
});

test('a failed formula or a word for "unknown" is not stored as a value', () => {
  assert.throws(
    () => productsAfter(`${HEADER}\n${PRODUCT.code},#N/A,,`),
    /Line 2: name "#N\/A": .*formula failed/,
  );
  for (const word of ['N/A', '－', '不明']) {
    assert.throws(
      () => productsAfter(`${HEADER},ingredients\n${ROW},${word}`),
      /Name an ingredient, or leave the cell empty/,
    );
  }
});

test('a dry run counts as the import does, and saves nothing', () => {
  const db = openDatabase(':memory:');
  const load = (text, options) =>
    importTable(db, TABLES.products, text, options);
  load(`${CLEAN}9520000000028,Old,,`);
  const next = `${HEADER},price\n${ROW}\n9520000000028,New,,\n9520000000035,Added,,`;
  const summary = { added: 1, changed: 1, unchanged: 1, ignored: ['price'] };
  assert.deepEqual(load(next, { dryRun: true }), summary);
  assert.deepEqual(load(next), summary);
  assert.equal(load(next).unchanged, 3);
});

test('a file without its columns or rows says what is missing', () => {
  assert.throws(
    () => productsAfter('code;name\n1;A'),
    /Missing: effects, usageText/,
  );
  assert.throws(() => productsAfter(`${HEADER},Name`), /two "name" columns/);
  assert.throws(() => productsAfter(HEADER), /no rows/);
});

test('a birth date is read in any unambiguous spelling', () => {
  const load = date =>
    rowsAfter('members', `Member No;Name;Birth date\nab-01;Sample;${date}`);
  const clear =
    '1952-04-12|1952/4/12|19520412|１９５２年４月１２日|12-Apr-1952|April 12, 1952|1952-04-12 00:00:00';
  for (const date of clear.split('|')) {
    assert.deepEqual(load(date), [
      { member_no: 'AB01', name: 'Sample', birth_date: '1952-04-12' },
    ]);
  }
  for (const date of ['04/12/1952', '52-04-12', '1952-02-30', '19096', '']) {
    assert.throws(() => load(date), /Line 2: birthDate .* full year first/);
  }
});

test('whether a pharmacy takes prescriptions is never guessed', () => {
  const load = answer =>
    rowsAfter(
      'pharmacies',
      `id,name,city,address,hours,acceptsPrescriptions\n1,Sample,,,,${answer}`,
    )[0].accepts_prescriptions;
  assert.deepEqual(['TRUE', 'Yes', '0', 'no'].map(load), [1, 1, 0, 0]);
  assert.throws(() => load(''), /Write yes or no/);
});
