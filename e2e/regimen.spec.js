// Nine medicines, entered through the screens and lived for 30 days.
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { addDays } from '../rules/dates.js';
import { expect, test } from './support/fixtures.js';
import { look } from './support/look.js';
import {
  addMedicine,
  answer,
  beginAsGuest,
  button,
  checkbox,
  download,
  fillIn,
  openMedicine,
  openTab,
  radio,
  reopenAt,
  shown,
  toggle,
} from './support/patient.js';

const LONG_NAME = 'ランソプラゾールOD錠15mg「見本製薬」口腔内崩壊錠';

const enterRegimen = async page => {
  const add = (Name, slots, quantity, fields) =>
    addMedicine(page, {
      Name,
      slots,
      'Dispensed quantity': quantity,
      ...fields,
    });
  const unfold = () => button(page, 'More schedule options').click();

  await add('Amlodipine', ['Morning'], '32', { Strength: '5 mg' });
  await add('Bisoprolol', ['Morning'], '28', { 'Dose per intake': '1/2' });
  await add(LONG_NAME, ['Bedtime'], '14', { Days: '14' });
  await add('Alendronate', ['Morning'], '12', {
    more: async () => {
      await unfold();
      await radio(page, 'Chosen weekdays').click();
      await checkbox(page, 'Monday').click();
    },
  });
  await add('Metformin', ['Morning', 'Evening'], '180', {
    more: async () => {
      await unfold();
      await toggle(page, 'Different dose at each time').click();
      await fillIn(page, { 'Morning dose': '2' });
    },
  });
  await add('Furosemide', ['Noon'], '30', {
    more: async () => {
      await unfold();
      await radio(page, 'Every few days').click();
    },
  });
  await add('Latanoprost eye drops', [], '2.5', {
    Unit: 'drop',
    'Counted in': 'mL',
    more: async () => {
      await button(page, 'Add a custom time').click();
      await fillIn(page, { Time: '21:00', 'What to call it': 'After bath' });
      await answer(page, 'Add time');
      await expect(checkbox(page, 'After bath')).toBeChecked();
    },
  });
  await add('Paracetamol', ['As needed'], '20', { 'Dose per intake': '2' });
  await add('Prednisolone', ['Morning'], '70', { 'Dose per intake': '3' });

  await openMedicine(page, 'Prednisolone');
  for (const [from, dose] of [
    ['2027-02-11', '2'],
    ['2027-02-21', '1'],
  ]) {
    await button(page, 'Edit').click();
    await fillIn(page, {
      'Change schedule from': from,
      'Dose per intake': dose,
    });
    await button(page, 'Save').click();
  }
  await expect(shown(page, 'From 21 Feb 2027')).toBeVisible();
};

// Day 12 is forgotten, Bisoprolol is skipped on day 5, and every seventh day has a headache.
const liveDay = async (page, day) => {
  await reopenAt(page, `${addDays('2027-01-31', day)} 22:30`);
  const takeAll = button(page, /^Take all/);
  await expect(takeAll.first()).toBeVisible();
  for (let left = await takeAll.count(); left > 0; left--) {
    // By key, as the last toast may be sliding over the button.
    await takeAll.first().press('Enter');
    await expect(takeAll).toHaveCount(left - 1);
  }
  if (day === 5) {
    await button(page, 'Bisoprolol, 0.5 tablet, Morning, taken').click();
    await fillIn(page, {
      'Condition note': 'Pulse 48, so I left out the half tablet',
    });
    await expect(shown(page, /^Saved$/)).toBeVisible();
  }
  if (day % 7 === 0) {
    await button(page, 'Take 2 tablets now, Paracetamol').click();
    await expect(shown(page, '1 time in the last 24 hours')).toBeVisible();
  }
};

// From the story above, as [taken, skipped, unmarked, amount taken, stock].
const EXPECTED = {
  Amlodipine: [29, 0, 1, 29, '3 tablets left'],
  Bisoprolol: [28, 1, 1, 14, '14 tablets left'],
  [LONG_NAME]: [13, 0, 1, 13],
  Alendronate: [5, 0, 0, 5, '7 tablets left'],
  Metformin: [58, 0, 2, 87, '93 tablets left'],
  Furosemide: [15, 0, 0, 15, '15 tablets left'],
  'Latanoprost eye drops': [29, 0, 1, 29, 'cannot be counted'],
  Paracetamol: [4, 0, 0, 8, '12 tablets left'],
  Prednisolone: [29, 0, 1, 58, '12 tablets left'],
};

test('a nine-medicine regimen has the right history and stock after 30 days', async ({
  page,
}) => {
  test.slow();
  await beginAsGuest(page, '2027-02-01 07:00');
  await enterRegimen(page);
  for (let day = 1; day <= 30; day++) {
    if (day !== 12) {
      await liveDay(page, day);
    }
  }
  await page.reload();
  await expect(shown(page, /^Amlodipine: 3 tablets left$/)).toBeVisible();
  await look(page, 'today-full');

  await openTab(page, 'Me');
  const file = await download(page, 'Export dose history');
  const { data } = Papa.parse(readFileSync(file, 'utf8'), { header: true });
  for (const [
    name,
    [taken, skipped, unmarked, amount, stock],
  ] of Object.entries(EXPECTED)) {
    const rows = status =>
      data.filter(row => row.Medicine === name && row.Status === status);
    expect(
      [
        ...['taken', 'skipped', 'unmarked'].map(status => rows(status).length),
        rows('taken').reduce((sum, row) => sum + Number(row.Amount), 0),
      ],
      name,
    ).toEqual([taken, skipped, unmarked, amount]);
    if (stock) {
      await openMedicine(page, name);
      await expect(shown(page, stock)).toBeVisible();
      await button(page, 'Back').click();
    }
  }
  await look(page, 'medicines-full');

  await openMedicine(page, 'Bisoprolol');
  await expect(shown(page, 'Runs out on 31 Mar 2027')).toBeVisible();
  await look(page, 'medicine');
  await button(page, 'Previous month').click();
  await button(page, '5 February 2027, Skipped').click();
  for (const text of ['26 taken', '1 skipped', '1 unmarked', 'Pulse 48']) {
    await expect(shown(page, text)).toBeVisible();
  }
  await shown(page, 'Pulse 48').scrollIntoViewIfNeeded();
  await look(page, 'medicine-history');
});
