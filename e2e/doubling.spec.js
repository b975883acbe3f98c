// The ways by which a medicine comes back to Today.
import { localDate } from '../rules/dates.js';
import {
  aLine,
  publish,
  withdraw,
} from '../server/__tests__/support/dispensings.js';
import { signIn } from './support/account.js';
import {
  COLD_AND_FLU,
  PAIN_RELIEF,
  save,
  typeBarcode,
} from './support/barcode.js';
import { expect } from './support/fixtures.js';
import { look } from './support/look.js';
import {
  addMedicine,
  answer,
  beginAsGuest,
  button,
  checkbox,
  chooseBackup,
  download,
  fillIn,
  heading,
  openMedicine,
  openTab,
  shown,
  startAdding,
} from './support/patient.js';
import { test } from './support/prescriptions.js';

const publishAspirin = (staff, patient) => {
  const today = localDate(Date.now(), 'Asia/Tokyo');
  return publish(staff, patient, {
    dispensedOn: today,
    lines: [aLine({ name: 'Aspirin', startDate: today })],
  });
};

test('lengthening a course into the next one asks first', async ({ page }) => {
  await beginAsGuest(page, '2027-02-10 07:00');
  await addMedicine(page, { Name: 'Aspirin', Days: '3', slots: ['Morning'] });
  await openMedicine(page, 'Aspirin');
  await button(page, 'Take again').click();
  await save(page);

  await button(page, /until 12 Feb$/).click();
  await button(page, 'Edit').click();
  await fillIn(page, { Days: '4' });
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('from 13 Feb');
  await look(page, 'doubling-course');
  await answer(page, 'Save anyway');
  await expect(shown(page, 'From 10 Feb 2027, until 13 Feb')).toBeVisible();
});

test('retyping a medicine that was taken and deleted today asks first', async ({
  page,
}) => {
  await beginAsGuest(page, '2027-02-10 09:00');
  await addMedicine(page, { Name: 'Aspirin', slots: ['Morning'] });
  await openTab(page, 'Today');
  await button(page, 'Take all, Morning').click();
  await openMedicine(page, 'Aspirin');
  await button(page, 'Delete').click();
  await answer(page, 'Delete');

  await startAdding(page);
  await fillIn(page, { Name: 'aspirin' });
  await checkbox(page, 'Evening').click();
  await button(page, 'Save').click();
  await expect(heading(page, 'You took Aspirin today')).toBeVisible();
  await look(page, 'doubling-taken');
  await answer(page, 'Cancel');
  await fillIn(page, { 'Start date': '2027-02-11' });
  await save(page);
});

test('showing a hidden medicine that was typed in meanwhile asks first', async ({
  page,
  patient,
  staff,
}) => {
  await publishAspirin(staff, patient);
  await signIn(page, patient);
  await openMedicine(page, 'Aspirin');
  await button(page, 'Hide').click();
  await answer(page, 'Hide');
  await button(page, 'Back').click();
  await addMedicine(page, { Name: 'Aspirin', slots: ['Morning'] });

  await openTab(page, 'Hidden');
  await openMedicine(page, 'Aspirin');
  await button(page, 'Show again').click();
  await expect(heading(page, 'You already take Aspirin')).toBeVisible();
  await answer(page, 'Cancel');
  await page.reload();
  await expect(button(page, /^Aspirin, 1 tablet, Morning/)).toHaveCount(1);
});

test('what the pharmacy withdrew cannot be taken again', async ({
  page,
  patient,
  staff,
}) => {
  const dispensing = await publishAspirin(staff, patient);
  await signIn(page, patient);
  await expect(button(page, /^Aspirin, 1 tablet, Morning/)).toBeVisible();
  await withdraw(staff, dispensing);
  await page.reload();
  await button(page, 'Got it').click();

  await openTab(page, 'Medicines');
  await openTab(page, 'Finished');
  await openMedicine(page, 'Aspirin');
  await expect(shown(page, 'The pharmacy withdrew this')).toBeVisible();
  await expect(button(page, 'Take again')).toBeHidden();
  await look(page, 'detail-withdrawn');
});

test('taking a box again names a shared ingredient, and then lists the new course', async ({
  page,
}) => {
  const addBox = async code => {
    await startAdding(page, 'Scan barcode');
    await typeBarcode(page, code);
    await save(page);
  };
  await beginAsGuest(page, '2027-02-10 07:00');
  await addBox(PAIN_RELIEF);
  await openMedicine(page, 'Sample Pain Relief Tablets');
  await button(page, 'Stop').click();
  await answer(page, 'Stop');
  await button(page, 'Back').click();
  await addBox(COLD_AND_FLU);

  await openTab(page, 'Finished');
  await openMedicine(page, 'Sample Pain Relief Tablets');
  await button(page, 'Take again').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('has Acetaminophen');
  await answer(page, 'Save anyway');
  await expect(button(page, /^Sample Pain Relief.*ongoing$/)).toBeVisible();
});

test('a backup names a medicine that was typed in again, before it is restored', async ({
  page,
  anotherPage,
}) => {
  const newPhone = await anotherPage();
  for (const phone of [page, newPhone]) {
    await beginAsGuest(phone);
    await addMedicine(phone, { Name: 'Aspirin', slots: ['Morning'] });
    await openTab(phone, 'Me');
  }
  await chooseBackup(newPhone, await download(page, 'Export backup'));
  await expect(newPhone.getByRole('alert')).toContainText(
    'Will be listed twice: Aspirin',
  );
  await look(newPhone, 'restore-doubled');
});
