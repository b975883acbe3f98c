import { expect, test } from './support/fixtures.js';
import { look } from './support/look.js';
import {
  addMedicine,
  answer,
  beginAsGuest,
  button,
  heading,
  openMedicine,
  openTab,
  reopenAt,
  shown,
  textbox,
} from './support/patient.js';

const ASPIRIN = { Name: 'Aspirin', Days: '7', slots: ['Morning', 'Evening'] };
const EMPTY = 'No medicines scheduled. Add one.';

const aspirin = (page, slot, status) =>
  button(page, `Aspirin, 1 tablet, ${slot}, ${status}`);

test.beforeEach(({ page }) => beginAsGuest(page, '2027-02-01 07:00'));

test('Acceptance check 1: Manual entry', async ({ page, context }) => {
  await context.setOffline(true);
  await expect(heading(page, EMPTY)).toBeVisible();
  await look(page, 'today-empty');
  await addMedicine(page, {
    ...ASPIRIN,
    more: () =>
      expect(
        shown(page, '1 tablet, morning and evening, until 7 Feb'),
      ).toBeVisible(),
  });
  await context.setOffline(false);
  await page.reload();

  for (let day = 1; day <= 7; day++) {
    await expect(shown(page, `day ${day} Feb 2027`)).toBeVisible();
    await expect(aspirin(page, 'Morning', 'unmarked')).toBeVisible();
    await expect(aspirin(page, 'Evening', 'unmarked')).toBeVisible();
    await button(page, 'Next day').click();
  }
  await expect(heading(page, EMPTY)).toBeVisible();
  await openTab(page, 'Medicines');
  await expect(button(page, /Started 1 Feb/)).toHaveCount(1);
});

test('Acceptance check 2: Dose marking', async ({ page }) => {
  await addMedicine(page, ASPIRIN);
  await openTab(page, 'Today');
  let status = 'unmarked';
  for (const next of ['taken', 'skipped', 'unmarked']) {
    await aspirin(page, 'Morning', status).click();
    await expect(aspirin(page, 'Morning', next)).toBeVisible();
    await page.reload();
    await expect(aspirin(page, 'Morning', next)).toBeVisible();
    await expect(aspirin(page, 'Evening', 'unmarked')).toBeVisible();
    status = next;
  }
});

test('Acceptance check 3: Condition note', async ({ page }) => {
  await addMedicine(page, ASPIRIN);
  await openTab(page, 'Today');
  const note = textbox(page, 'Condition note');
  await note.fill('😷'.repeat(1000));
  await expect(shown(page, /^Saved$/)).toBeVisible();

  await note.fill('x'.repeat(1001));
  const message = shown(
    page,
    'Not saved. Too long: 1,001 characters. The limit is 1,000.',
  );
  await expect(message).toBeVisible();
  await look(page, 'note-too-long');
  await page.reload();
  await expect(note).toHaveValue('x'.repeat(1001));
  await expect(message).toBeVisible();

  await openMedicine(page, 'Aspirin');
  await expect(shown(page, '😷'.repeat(1000))).toBeVisible();
});

test('Acceptance check 12: Delete', async ({ page }) => {
  await addMedicine(page, ASPIRIN);
  await openTab(page, 'Today');
  await aspirin(page, 'Morning', 'unmarked').click();
  await expect(aspirin(page, 'Morning', 'taken')).toBeVisible();

  await reopenAt(page, '2027-02-02 07:00');
  await openMedicine(page, 'Aspirin');
  await button(page, 'Delete').click();
  await look(page, 'delete-question');
  await answer(page, 'Delete');
  await expect(heading(page, 'No active medicines')).toBeVisible();
  await look(page, 'medicines-empty');

  await page.reload();
  await expect(heading(page, EMPTY)).toBeVisible();
  await button(page, 'Wednesday 3 February').click();
  await expect(heading(page, 'Tomorrow')).toBeVisible();
  await expect(heading(page, EMPTY)).toBeVisible();
  await button(page, 'Monday 1 February, 1 of 2 taken').click();
  await expect(aspirin(page, 'Morning', 'taken')).toBeVisible();
});
