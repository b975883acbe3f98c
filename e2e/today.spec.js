import { expect, test } from './support/fixtures.js';
import { look } from './support/look.js';
import {
  addMedicine,
  answer,
  beginAsGuest,
  button,
  fillIn,
  heading,
  openTab,
  reopenAt,
  shown,
  textbox,
} from './support/patient.js';

const dose = (page, slot, status) =>
  button(page, `Aspirin, 1 tablet, ${slot}, ${status}`);

test.beforeEach(async ({ page }) => {
  await beginAsGuest(page, '2027-02-01 07:00');
  await addMedicine(page, {
    Name: 'Aspirin',
    slots: ['Morning', 'Bedtime', 'As needed'],
  });
  await openTab(page, 'Today');
});

test("a dose on tomorrow's page asks first", async ({ page }) => {
  await button(page, 'Next day').click();
  await dose(page, 'Morning', 'unmarked').click();
  await expect(shown(page, 'It is for Tuesday 2 February')).toBeVisible();
  await answer(page, 'Cancel');

  await dose(page, 'Morning', 'unmarked').click();
  await answer(page, 'Mark taken');
  await expect(dose(page, 'Morning', 'taken')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(dose(page, 'Morning', 'unmarked')).toBeVisible();
});

test("a dose's Undo does not follow the patient to another screen", async ({
  page,
}) => {
  // Sooner than the toast would go by itself.
  const isGone = () =>
    expect(button(page, 'Undo')).toBeHidden({ timeout: 3000 });
  await dose(page, 'Morning', 'unmarked').click();
  await expect(button(page, 'Undo')).toBeVisible();
  await openTab(page, 'Me');
  await isGone();

  await openTab(page, 'Today');
  await dose(page, 'Morning', 'taken').click();
  await expect(button(page, 'Undo')).toBeVisible();
  await button(page, 'Reminders').click();
  await isGone();
});

test('a toast never passes over the tabs, where it would take their taps', async ({
  page,
}) => {
  await page.reload();
  const tab = await page.getByRole('tab', { name: 'Today' }).boundingBox();
  const lowest = await dose(page, 'Morning', 'unmarked').evaluate(async row => {
    const bottoms = [];
    row.click();
    while (bottoms.length < 30) {
      await new Promise(window.requestAnimationFrame);
      const undo = [...document.querySelectorAll('button')].find(
        one => one.textContent === 'Undo',
      );
      if (undo) {
        bottoms.push(undo.getBoundingClientRect().bottom);
      }
    }
    return Math.max(...bottoms);
  });
  expect(lowest).toBeLessThanOrEqual(tab.y);
});

test('a note stays on its own day when the date changes at once', async ({
  page,
}) => {
  const note = textbox(page, 'Condition note');
  await note.pressSequentially('Dizzy after lunch');
  await button(page, 'Previous day').click();
  await expect(note).toHaveValue('');

  await page.reload();
  await expect(note).toHaveValue('Dizzy after lunch');
});

test("past midnight Today moves on, and shows last night's bedtime first", async ({
  page,
}) => {
  await reopenAt(page, '2027-02-01 23:50');
  await expect(shown(page, 'Overdue')).toHaveCount(2);
  await page.clock.fastForward('20:00');
  await expect(shown(page, 'Tuesday 2 Feb 2027')).toBeVisible();
  await look(page, 'today-night');

  await dose(page, 'Bedtime', 'unmarked').click();
  await expect(shown(page, "It is not last night's")).toBeVisible();
  await answer(page, 'Cancel');
  await dose(page, 'Last night', 'unmarked').click();
  await expect(button(page, 'Monday 1 February, 1 of 2 taken')).toBeVisible();
  await expect(button(page, 'Tuesday 2 February, 0 of 2 taken')).toBeVisible();
});

test('the time taken can be corrected, but not into the future', async ({
  page,
}) => {
  await reopenAt(page, '2027-02-01 11:00');
  await dose(page, 'Morning', 'unmarked').click();
  await button(page, /^Change time 11:0/).click();
  await fillIn(page, { 'Time taken': '20:15' });
  await answer(page, 'Save');
  await expect(shown(page, 'That time has not come yet.')).toBeVisible();
  await look(page, 'time-taken');

  await fillIn(page, { 'Time taken': '08:15' });
  await answer(page, 'Save');
  await expect(button(page, 'Change time 08:15, Aspirin')).toBeVisible();
});

test('as-needed intakes are counted over the last 24 hours', async ({
  page,
}) => {
  for (const [at, count] of [
    ['2027-02-01 09:00', '1 time'],
    ['2027-02-01 21:00', '2 times'],
  ]) {
    await reopenAt(page, at);
    await button(page, 'Take 1 tablet now, Aspirin').click();
    await expect(shown(page, `${count} in the last 24 hours`)).toBeVisible();
  }
  await reopenAt(page, '2027-02-02 10:00');
  await expect(
    shown(page, /Last taken 1 Feb at 21:0\d\s1 time in/),
  ).toBeVisible();
  await textbox(page, 'Condition note').scrollIntoViewIfNeeded();
  await look(page, 'today-as-needed');
});

test('the calendar reaches any day back, and 14 days ahead', async ({
  page,
}) => {
  await reopenAt(page, '2027-03-05 09:00');
  await button(page, 'Calendar').click();
  await expect(button(page, '19 March 2027')).toBeEnabled();
  await expect(button(page, '20 March 2027')).toBeDisabled();
  await look(page, 'calendar');
  await answer(page, 'Previous month');
  await answer(page, '3 February 2027');
  await dose(page, 'Morning', 'unmarked').click();
  await expect(
    button(page, 'Wednesday 3 February, 1 of 2 taken'),
  ).toBeVisible();

  await button(page, 'Back to today').click();
  await expect(heading(page, 'Today')).toBeVisible();
  await expect(dose(page, 'Morning', 'unmarked')).toBeVisible();
});
