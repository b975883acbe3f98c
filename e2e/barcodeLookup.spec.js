import {
  COLD_AND_FLU,
  COLD_TABLETS,
  drawnBarcode,
  PAIN_RELIEF,
  save,
  scan,
  UNLISTED,
} from './support/barcode.js';
import { expect, test } from './support/camera.js';
import { look } from './support/look.js';
import {
  addMedicine,
  answer,
  beginAsGuest,
  button,
  checkbox,
  fillIn,
  heading,
  openMedicine,
  openTab,
  reopenAt,
  shown,
  textbox,
} from './support/patient.js';
import { ean13Picture } from './support/pictures.js';

const LONG_NAME =
  '見本総合感冒薬ゴールドプレミアムＤＸα微粒（のどの痛み・せき・鼻みず用）';

test.beforeEach(({ page }) => beginAsGuest(page, '2027-02-01 07:00'));

test('a listed box is saved in three taps, and its next pack goes to stock', async ({
  page,
  camera,
}) => {
  await scan(page, camera, ean13Picture(COLD_AND_FLU));
  await expect(shown(page, /^Found$/)).toBeVisible();
  await look(page, 'product-found');
  await save(page);

  await scan(page, camera, ean13Picture(COLD_AND_FLU));
  await expect(shown(page, 'You already take this')).toBeVisible();
  await look(page, 'product-running');
  await button(page, 'Add this pack to stock').click();
  await expect(textbox(page, 'Quantity to add')).toHaveValue('30');
  await answer(page, 'Add to stock');
  await expect(button(page, /^Sample Cold and Flu/)).toHaveCount(1);

  await scan(page, camera, ean13Picture(COLD_AND_FLU));
  await button(page, 'Open medicine').click();
  await expect(heading(page, 'Medicine')).toBeVisible();
  for (const fact of [
    '2 capsules, morning, noon and evening',
    '2 capsules after meals',
    'Relieves fever',
    'May cause drowsiness',
    '60 capsules left',
  ]) {
    await expect(shown(page, fact)).toBeVisible();
  }
  await expect(drawnBarcode(page, COLD_AND_FLU)).toBeVisible();
});

test('a dose is not guessed from the usage text, and unknown ingredients are "not checked"', async ({
  page,
  camera,
}) => {
  await addMedicine(page, { Name: LONG_NAME, slots: ['Morning'] });
  await scan(page, camera, ean13Picture(COLD_TABLETS));
  await expect(textbox(page, 'Dose per intake')).toHaveValue('');
  await expect(checkbox(page, 'As needed')).toBeChecked();
  await expect(shown(page, 'Ingredients not checked')).toBeVisible();
  await look(page, 'product-not-checked');
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter the dose.')).toBeVisible();
  await fillIn(page, { 'Dose per intake': '1' });
  await save(page);
  await expect(shown(page, '1 tablet, as needed')).toBeVisible();
});

test('a shared ingredient is named before saving', async ({ page, camera }) => {
  await scan(page, camera, ean13Picture(PAIN_RELIEF));
  await save(page);
  await scan(page, camera, ean13Picture(COLD_AND_FLU));
  await expect(page.getByRole('alert')).toContainText(
    'Sample Pain Relief Tablets, which you take, also has Acetaminophen.',
  );
  await look(page, 'product-shared');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('Ask your pharmacist');
  await answer(page, 'Cancel');
  await button(page, 'Save').click();
  await answer(page, 'Save anyway');
  await expect(button(page, /^Sample /)).toHaveCount(2);
});

test('an unlisted code is kept with the typed name, which prefills offline next time', async ({
  page,
  context,
  camera,
}) => {
  await scan(page, camera, ean13Picture(UNLISTED));
  await expect(shown(page, 'Not found')).toBeVisible();
  await expect(shown(page, 'does not look like a medicine')).toBeHidden();
  await fillIn(page, { Name: LONG_NAME, 'Dose per intake': '2', Days: '1' });
  await save(page);

  await reopenAt(page, '2027-03-01 07:00');
  await scan(page, camera, ean13Picture('9784000000000'));
  await expect(shown(page, 'does not look like a medicine')).toBeVisible();
  await look(page, 'product-not-found');
  await camera.show(ean13Picture(UNLISTED));
  await context.setOffline(true);
  await button(page, 'Back').click();
  await expect(shown(page, 'Scanned before')).toBeVisible();
  await expect(textbox(page, 'Name')).toHaveValue(LONG_NAME);
  await expect(textbox(page, 'Dose per intake')).toHaveValue('2');
  await look(page, 'product-remembered');
});

test('a box saved offline gets its blanks, and its warning, when the network returns', async ({
  page,
  context,
  camera,
}) => {
  await scan(page, camera, ean13Picture(PAIN_RELIEF));
  await save(page);
  await context.setOffline(true);
  await scan(page, camera, ean13Picture(COLD_AND_FLU));
  await expect(shown(page, 'Could not check')).toBeVisible();
  await look(page, 'product-unchecked');
  await fillIn(page, { Name: 'Flu pills', 'Dose per intake': '1' });
  await save(page);

  await context.setOffline(false);
  await openMedicine(page, 'Flu pills');
  await expect(shown(page, 'May cause drowsiness')).toBeVisible();
  await expect(shown(page, '1 tablet, as needed')).toBeVisible();

  await page.reload();
  await openTab(page, 'Today');
  await expect(shown(page, 'Same ingredient twice: Flu pills')).toBeVisible();
  await button(page, 'I have read this').click();
  await expect(shown(page, 'Same ingredient twice')).toBeHidden();
});

test('a slow or refusing server is "Could not check", and its late answer keeps what was typed', async ({
  page,
  camera,
  standIn,
}) => {
  await scan(page, camera, ean13Picture(COLD_TABLETS));
  await expect(button(page, 'Save')).toBeVisible();
  standIn.setSlow(60000);
  await camera.show(ean13Picture(COLD_AND_FLU));
  await button(page, 'Back').click();
  await expect(shown(page, 'Looking up…')).toBeVisible();
  await expect(shown(page, 'Could not check')).toBeVisible();
  await fillIn(page, { Name: 'Flu pills' });

  standIn.setSlow(0);
  standIn.setRefusing(true);
  const refused = page.waitForResponse(/api\/products/);
  await button(page, 'Check again').click();
  await refused;
  await expect(shown(page, 'Could not check')).toBeVisible();

  standIn.setRefusing(false);
  await page.clock.fastForward('01:00');
  await expect(textbox(page, 'Dose per intake')).toHaveValue('2');
  await expect(textbox(page, 'Unit')).toHaveValue('capsule');
  await expect(textbox(page, 'Name')).toHaveValue('Flu pills');
});
