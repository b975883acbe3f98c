// The record or the session changes while a screen is open.
import { DAY, HOUR } from '../rules/dates.js';
import { sendCredentials } from './support/account.js';
import { expect } from './support/fixtures.js';
import { look } from './support/look.js';
import {
  addMedicine,
  answer,
  beginAsGuest,
  button,
  checkbox,
  fillIn,
  openMedicine,
  openTab,
  shown,
  textbox,
} from './support/patient.js';
import {
  card,
  CENTRAL,
  openPrescriptions,
  sendOnePhoto,
  test,
} from './support/prescriptions.js';

/** Adds a morning medicine, and gives a second window on the same record. */
const besideAnotherWindow = async page => {
  await beginAsGuest(page, '2027-02-10 07:00');
  await addMedicine(page, { Name: 'Aspirin', slots: ['Morning'] });
  const other = await page.context().newPage();
  await other.goto('/');
  return other;
};

const startEditing = async page => {
  await openMedicine(page, 'Aspirin');
  await button(page, 'Edit').click();
};

test('a mark and a note made in one window show in the other', async ({
  page,
}) => {
  const other = await besideAnotherWindow(page);
  await openTab(page, 'Today');
  await button(other, 'Aspirin, 1 tablet, Morning, unmarked').click();
  await textbox(other, 'Condition note').fill('Dizzy');
  await expect(button(page, 'Aspirin, 1 tablet, Morning, taken')).toBeVisible();
  await expect(textbox(page, 'Condition note')).toHaveValue('Dizzy');
});

test('a dose taken while it is being moved to the evening is not due again tonight', async ({
  page,
}) => {
  const other = await besideAnotherWindow(page);
  await startEditing(page);
  await checkbox(page, 'Morning').click();
  await checkbox(page, 'Evening').click();
  await button(other, 'Aspirin, 1 tablet, Morning, unmarked').click();
  await expect(shown(other, 'Taken: Aspirin')).toBeVisible();

  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('now starts on 11 Feb');
  await look(page, 'edit-date-moved');
  await button(page, 'Save').click();
  await expect(shown(page, 'applies from 11 Feb')).toBeVisible();
  await expect(button(other, /^Aspirin, 1 tablet/)).toHaveCount(1);
  await button(other, 'Next day').click();
  await expect(button(other, /^Aspirin, 1 tablet, Evening/)).toBeVisible();
});

test('an open form keeps what was changed elsewhere, and closes when the medicine is deleted', async ({
  page,
}) => {
  const other = await besideAnotherWindow(page);
  await startEditing(page);
  await fillIn(page, { 'Dispensed quantity': '30' });
  await startEditing(other);
  await fillIn(other, { Strength: '81 mg' });
  await button(other, 'Save').click();
  await expect(shown(other, '81 mg')).toBeVisible();
  await button(page, 'Save').click();
  await expect(shown(page, '30 tablets left')).toBeVisible();
  await expect(shown(page, '81 mg')).toBeVisible();

  await button(page, 'Edit').click();
  await button(other, 'Delete').click();
  await answer(other, 'Delete');
  await expect(shown(page, 'This medicine was deleted')).toBeVisible();
  await expect(button(page, 'Save')).toBeHidden();
  await look(page, 'detail-deleted');
});

test('a queued prescription is pointed out at sign-out, and when the sign-in expires', async ({
  page,
  context,
  patient,
  standIn,
}) => {
  await openPrescriptions(page, patient);
  await context.setOffline(true);
  await sendOnePhoto(page);
  await openTab(page, 'Me');
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('is still queued');
  await look(page, 'sign-out-queued');
  await answer(page, 'Cancel');

  standIn.clock.advance(31 * DAY);
  await context.setOffline(false);
  await button(page, 'Not now').click();
  await openTab(page, 'Prescriptions');
  await expect(page.getByRole('alert')).toContainText('is still queued');
  await look(page, 'prescriptions-lapsed');
  await button(page, 'Sign in').click();
  await sendCredentials(page, patient);
  await expect(card(page, CENTRAL, 'sent')).toBeVisible();
});

test('staff whose sign-in has ended are told that their work was not saved', async ({
  counter,
  standIn,
}) => {
  standIn.clock.advance(13 * HOUR);
  await expect(counter.getByRole('alert')).toContainText('was not saved');
  await expect(textbox(counter, 'Password')).toBeVisible();
  await look(counter, 'staff-lapsed');
});
