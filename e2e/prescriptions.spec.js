import {
  makePatient,
  makeStaff,
  OTHER_STORE,
} from '../server/__tests__/support/index.js';
import {
  move,
  queueOf,
  rowCounts,
  stopAccepting,
} from '../server/__tests__/support/prescriptions.js';
import { signIn } from './support/account.js';
import { expect } from './support/fixtures.js';
import { look } from './support/look.js';
import {
  answer,
  beginAsGuest,
  button,
  heading,
  openTab,
  radio,
  shown,
  textbox,
} from './support/patient.js';
import {
  card,
  CENTRAL,
  chooseFromLibrary,
  choosePharmacy,
  openPrescriptions,
  paper,
  sendOnePhoto,
  sendPaper,
  storedBy,
  test,
} from './support/prescriptions.js';

const LONG_NAME = '見本調剤薬局 大阪リバーサイド総合医療センター前店';

test('Acceptance check 7: Offline send', async ({
  page,
  context,
  camera,
  standIn,
  patient,
  counter,
}) => {
  await camera.show(paper(690).png().toBuffer());
  await expect(heading(counter, 'No prescriptions waiting')).toBeVisible();
  await openPrescriptions(page, patient);
  await look(page, 'prescriptions-empty');
  await context.setOffline(true);

  await button(page, 'New').click();
  await chooseFromLibrary(page, await paper(3000).png().toBuffer());
  await button(page, 'Use the camera').click();
  await look(page, 'prescription-camera');
  await button(page, 'Take photo').click();
  await choosePharmacy(page, CENTRAL);
  await look(page, 'prescription-form');
  await radio(page, 'At a time I choose').click();
  await textbox(page, 'Pickup date').fill('2099-02-03');
  await textbox(page, 'Pickup time').fill('15:30');
  await textbox(page, 'Note').fill('<b>ジェネリック</b>\nplease');
  await button(page, 'Send').click();

  await expect(card(page, CENTRAL, 'queued')).toBeVisible();
  await expect(shown(page, "You're offline")).toBeVisible();
  await look(page, 'prescriptions-queued');
  expect(rowCounts(standIn)).toEqual([0, 0, 0]);

  await context.setOffline(false);
  await expect(card(page, CENTRAL, 'sent').getByRole('img')).toHaveJSProperty(
    'naturalWidth',
    192,
  );
  expect(await queueOf(await makeStaff(standIn, OTHER_STORE))).toEqual([]);

  await card(counter, patient.profile.name, 'sent').click();
  await expect(shown(counter, /^3 Feb 2099, 15:30$/)).toBeVisible();
  await expect(shown(counter, '<b>ジェネリック</b> please')).toBeVisible();
  const photos = counter.getByRole('img', { name: /^Photo/ });
  await expect(photos).toHaveCount(2);
  await expect(photos.first()).toHaveJSProperty('naturalHeight', 2000);
  await expect(photos.last()).toHaveJSProperty('naturalWidth', 1280);
  expect(await storedBy(counter)).not.toMatch(/Sample Member|please|\/9j\//);
});

test('Acceptance check 8: Pharmacist ready', async ({
  page,
  patient,
  counter,
}) => {
  await sendPaper(patient, { note: 'Generics are fine' });
  await signIn(page, patient);

  await card(counter, patient.profile.name, 'sent').click();
  await button(counter, 'Enlarge photo 1').click();
  await look(counter, 'queue-photo');
  await answer(counter, 'Close');
  await look(counter, 'queue-item');
  await button(counter, 'Ready').dblclick({ delay: 200 });

  const push = page.getByRole('alert', { name: 'Your prescription is ready' });
  await button(push, 'Open').click();
  await expect(card(page, CENTRAL, 'ready')).toBeVisible();

  await button(counter, 'Picked up').click();
  await expect(card(page, CENTRAL, 'picked up')).toBeVisible();
  await button(counter, 'Publish dispensing').click();
  await expect(heading(counter, 'Publish dispensing')).toBeVisible();
  await expect(shown(counter, patient.profile.name).first()).toBeVisible();
});

test('Acceptance check 9: Cancel window', async ({
  page,
  patient,
  counter,
}) => {
  const cancel = button(page, 'Cancel prescription');
  await sendPaper(patient);
  await sendPaper(patient);
  await openPrescriptions(page, patient);
  await card(page, CENTRAL, 'sent').last().click();
  await cancel.click();
  await answer(page, 'Yes, cancel');
  await expect(card(page, CENTRAL, 'cancelled')).toBeVisible();

  await card(page, CENTRAL, 'sent').click();
  await expect(cancel).toBeVisible();
  await look(page, 'prescription-sent');
  const waiting = card(counter, patient.profile.name, 'sent');
  await expect(waiting).toHaveCount(1);
  await waiting.click();

  await expect(shown(page, /^Received$/)).toBeVisible();
  await expect(cancel).toBeHidden();
  await button(counter, 'Preparing').click();
  await expect(shown(page, /^Preparing$/)).toBeVisible();
});

test('staff who open a request that was just cancelled are told, and see no photo', async ({
  patient,
  counter,
}) => {
  const id = await sendPaper(patient);
  await counter.route('**/status', async route => {
    await move(patient, id, 'cancelled');
    await route.continue();
  });
  await card(counter, patient.profile.name, 'sent').click();

  await expect(counter.getByRole('alert')).toContainText(
    'The patient cancelled this',
  );
  await expect(button(counter, /Ready|Enlarge/)).toHaveCount(0);
});

test('a rejection needs a reason, and reaches a patient who was away', async ({
  page,
  standIn,
  patient,
  counter,
}) => {
  await sendPaper(await makePatient(standIn));
  await sendPaper(patient);
  await expect(card(counter, '.*', 'sent')).toHaveCount(2);
  standIn.setOffline(true);
  await expect(counter.getByRole('alert')).toContainText("You're offline");
  await look(counter, 'queue-offline');
  standIn.setOffline(false);

  await card(counter, patient.profile.name, 'sent').click();
  await button(counter, 'Reject').click();
  await answer(counter, 'Reject prescription');
  await expect(counter.getByRole('alert')).toContainText('Enter the reason');
  await look(counter, 'queue-reject');
  await textbox(counter, 'Reason').fill('The photo is blurred');
  await answer(counter, 'Reject prescription');
  await expect(shown(counter, /^Rejected$/)).toBeVisible();

  await signIn(page, patient);
  const push = page.getByRole('alert', {
    name: 'Your prescription was rejected',
  });
  await expect(push).not.toContainText('blurred');
  await button(push, 'Open').click();
  await expect(card(page, CENTRAL, 'rejected')).toContainText(
    'The photo is blurred',
  );
});

test('a queued send survives a restart, and comes back as a draft if the pharmacy has stopped accepting', async ({
  page,
  standIn,
  patient,
}) => {
  standIn.db
    .prepare('UPDATE pharmacies SET name = ? WHERE id = ?')
    .run(LONG_NAME, OTHER_STORE);
  await openPrescriptions(page, patient);
  standIn.setOffline(true);
  await sendOnePhoto(page);
  await expect(card(page, CENTRAL, 'queued')).toBeVisible();
  await page.goto('about:blank');
  stopAccepting(standIn);
  standIn.setOffline(false);
  await page.goto('/');
  await openTab(page, 'Prescriptions');

  const push = page.getByRole('alert', {
    name: 'Your prescription was not sent',
  });
  await expect(push).toBeVisible();
  await card(page, CENTRAL, 'draft').click();
  await expect(shown(page, 'does not take prescriptions')).toBeVisible();
  await look(page, 'prescription-draft');
  await button(page, 'Edit and send').click();
  await expect(textbox(page, 'Note')).toHaveValue('Generics are fine');
  await button(page, 'Change pharmacy').click();
  await expect(button(page, new RegExp(`^${CENTRAL}`))).toBeDisabled();
  await look(page, 'pharmacies');
  await page.getByRole('searchbox').fill('ＯＳＡＫＡ');
  await expect(button(page, /Sample (Street|Quay|Square|Hill)/)).toHaveText([
    /Every day 9:00–21:00/,
  ]);
  await button(page, /Sample Quay/).click();
  await button(page, 'Send').click();

  await expect(card(page, LONG_NAME, 'sent')).toBeVisible();
  await expect(push).toBeHidden();
  await look(page, 'prescriptions');
  expect(rowCounts(standIn)).toEqual([1, 1, 1]);
});

test('the form names what is wrong, and a denied camera leads to the library', async ({
  page,
  context,
  patient,
}) => {
  const photo = await paper(300).png().toBuffer();
  await context.clearPermissions();
  await openPrescriptions(page, patient);
  await button(page, 'New').click();
  await radio(page, 'At a time I choose').click();
  await textbox(page, 'Pickup date').fill('2020-01-01');
  await textbox(page, 'Note').fill('x'.repeat(201));
  await button(page, 'Send').click();
  await expect(page.getByRole('alert')).toHaveText([
    /Add 1 to 3 photos/,
    /Choose a pharmacy/,
    /That time has passed/,
    /The limit is 200/,
  ]);
  await look(page, 'prescription-form-errors');
  await textbox(page, 'Pickup date').fill('2099-01-01');
  await expect(shown(page, 'That time has passed')).toBeHidden();

  await chooseFromLibrary(page, Buffer.from('not a picture'));
  await expect(shown(page, 'could not be read as a photo')).toBeVisible();
  await button(page, 'Use the camera').click();
  await expect(shown(page, 'The camera is not allowed')).toBeVisible();
  await chooseFromLibrary(page, photo, photo, photo, photo);
  await expect(shown(page, 'the rest were left out')).toBeVisible();
  await expect(button(page, /^Remove photo/)).toHaveCount(3);

  await button(page, 'Back').click();
  await answer(page, 'Keep editing');
  await button(page, 'Remove photo 2').click();
  await expect(button(page, /^Remove photo/)).toHaveCount(2);
});

test('deleting the account leaves no photo in the browser', async ({
  page,
  context,
  patient,
}) => {
  await sendPaper(patient);
  await openPrescriptions(page, patient);
  await context.setOffline(true);
  await sendOnePhoto(page);
  await expect(card(page, CENTRAL, 'queued')).toBeVisible();
  expect(await storedBy(page)).toContain('image/jpeg');

  await patient.call('DELETE', '/api/me');
  await context.setOffline(false);
  await expect(button(page, 'Use on this device')).toBeVisible();
  await expect.poll(() => storedBy(page)).not.toMatch(/image\/jpeg|Generics/);
});

test('without an account, the tab offers signing in', async ({ page }) => {
  await beginAsGuest(page);
  await openTab(page, 'Prescriptions');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(button(page, 'New')).toBeHidden();
  await look(page, 'prescriptions-locked');
});
