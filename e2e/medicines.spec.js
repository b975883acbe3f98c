import { expect, test } from './support/fixtures.js';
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
  radio,
  reopenAt,
  shown,
  startAdding,
  textbox,
} from './support/patient.js';

const MORNINGS = { Name: 'Aspirin', slots: ['Morning'] };

test.beforeEach(({ page }) => beginAsGuest(page, '2027-02-01 07:00'));

test('mistakes are named beside their fields, and nothing typed is lost', async ({
  page,
}) => {
  await openTab(page, 'Medicines');
  await button(page, 'Add medicine').click();
  await look(page, 'add-sheet');
  await answer(page, 'Enter manually');
  await look(page, 'form');
  await fillIn(page, { Strength: '500 mg', 'Dose per intake': '500' });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    /Enter the name/,
    /has its own field/,
    /Choose at least one time/,
  ]);
  await look(page, 'form-errors');

  await button(page, 'Back').click();
  await answer(page, 'Keep editing');
  await page.reload();
  await startAdding(page);
  await expect(textbox(page, 'Strength')).toHaveValue('500 mg');
  await button(page, 'Start over').click();
  await expect(textbox(page, 'Strength')).toHaveValue('');
});

test("the browser's Back closes a sheet or a screen, and asks before losing input", async ({
  page,
}) => {
  await button(page, 'Add medicine').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();

  await startAdding(page);
  await fillIn(page, { Name: 'Aspirin' });
  await page.goBack();
  await answer(page, 'Keep editing');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.goBack();
  await answer(page, 'Discard');
  await expect(heading(page, 'Medicines')).toBeVisible();
  await page.goBack();
  await expect(heading(page, 'Today')).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('a medicine can be entered by keyboard alone', async ({ page }) => {
  await startAdding(page);
  const tabTo = async control => {
    await expect(async () => {
      await page.keyboard.press('Tab');
      expect(await control.evaluate(one => one.matches(':focus'))).toBe(true);
    }).toPass({ intervals: [0], timeout: 20000 });
  };
  await tabTo(textbox(page, 'Name'));
  await page.keyboard.type('<b>Aspirin</b>');
  await tabTo(checkbox(page, 'Noon'));
  await page.keyboard.press('Space');
  await tabTo(button(page, 'Save'));
  await page.keyboard.press('Enter');

  await expect(button(page, /^<b>Aspirin<\/b>\. 1 tablet, noon/)).toBeVisible();
});

test('an edit keeps the rhythm of days on and off', async ({ page }) => {
  await addMedicine(page, {
    ...MORNINGS,
    more: async () => {
      await button(page, 'More schedule options').click();
      await radio(page, 'Days on, days off').click();
      await fillIn(page, { 'Days on': '2', 'Days off': '1' });
      await look(page, 'form-cycle');
    },
  });
  await reopenAt(page, '2027-02-02 07:00');
  await openMedicine(page, 'Aspirin');
  await button(page, 'Edit').click();
  await checkbox(page, 'Evening').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'applies from 2 Feb')).toBeVisible();

  await page.reload();
  for (const day of [
    'Monday 1 February, 0 of 1 taken',
    'Tuesday 2 February, 0 of 2 taken',
    'Wednesday 3 February',
    'Thursday 4 February, 0 of 2 taken',
  ]) {
    await expect(button(page, day)).toBeVisible();
  }
});

test('an edit asks whether a later change still stands', async ({ page }) => {
  await addMedicine(page, MORNINGS);
  await openMedicine(page, 'Aspirin');
  const change = async (from, dose) => {
    await button(page, 'Edit').click();
    await fillIn(page, {
      'Change schedule from': from,
      'Dose per intake': dose,
    });
    await button(page, 'Save').click();
  };
  await change('2027-02-20', '0.5');
  await change('2027-02-10', '2');
  await look(page, 'later-changes');
  await answer(page, 'Keep them');
  await expect(shown(page, /^From [12]0 Feb 2027$/)).toHaveCount(2);

  await change('2027-02-05', '3');
  await answer(page, 'Remove them');
  await expect(shown(page, 'From 5 Feb 2027')).toBeVisible();
  await expect(shown(page, /^From [12]0 Feb 2027$/)).toHaveCount(0);
});

test('a running name is found, and not doubled, in any width or kana', async ({
  page,
}) => {
  await addMedicine(page, MORNINGS);
  await addMedicine(page, { Name: 'ロキソニンS', slots: ['As needed'] });
  await page.getByLabel('Search by name').fill('ろきそにんｓ');
  await expect(button(page, /Started 1 Feb/)).toHaveText([/ロキソニンS/]);
  await page.getByLabel('Search by name').fill('warfarin');
  await expect(heading(page, 'No medicine has that name')).toBeVisible();

  await startAdding(page);
  await fillIn(page, { Name: 'ﾛｷｿﾆﾝs' });
  await checkbox(page, 'Noon').click();
  await button(page, 'Save').click();
  await expect(heading(page, 'You already take ロキソニンS')).toBeVisible();
  await answer(page, 'Cancel');
  await expect(textbox(page, 'Name')).toHaveValue('ﾛｷｿﾆﾝs');
});

test('a sheet rests at the bottom, though its field is focused as it slides', async ({
  page,
}) => {
  await addMedicine(page, MORNINGS);
  await openMedicine(page, 'Aspirin');
  await button(page, 'Add stock').press('Enter');
  await textbox(page, 'Quantity to add').evaluate(async field => {
    for (let frame = 0; frame < 60; frame++) {
      field.blur();
      field.focus();
      await new Promise(window.requestAnimationFrame);
    }
  });
  const spaceBelow = async () => {
    const { y, height } = await button(page, 'Add to stock').boundingBox();
    return Math.round(page.viewportSize().height - y - height);
  };
  await expect.poll(spaceBelow).toBe(20);
});

test('a stopped medicine is finished, and can be taken again', async ({
  page,
}) => {
  await addMedicine(page, { ...MORNINGS, 'Dose per intake': '2' });
  await reopenAt(page, '2027-02-05 07:00');
  await openMedicine(page, 'Aspirin');
  await button(page, 'Add stock').click();
  await fillIn(page, { 'Quantity to add': '２８' });
  await look(page, 'add-stock');
  await answer(page, 'Add to stock');
  await expect(shown(page, 'Runs out on 19 Feb 2027')).toBeVisible();
  await button(page, 'Stop').click();
  await look(page, 'stop');
  await answer(page, 'Stop');
  await expect(shown(page, 'No doses from 5 Feb')).toBeVisible();

  await reopenAt(page, '2027-09-01 07:00');
  await openTab(page, 'Medicines');
  await openTab(page, 'Finished');
  await button(page, /^Aspirin.*stopped 5 Feb/).click();
  await button(page, 'Take again').click();
  await button(page, 'Save').click();
  await openTab(page, 'Today');
  await expect(
    button(page, 'Aspirin, 2 tablets, Morning, unmarked'),
  ).toBeVisible();
});
