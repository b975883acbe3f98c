import { expect, test } from './support/fixtures.js';
import { look } from './support/look.js';
import {
  addMedicine,
  answer,
  beginAsGuest,
  button,
  chooseBackup,
  download,
  fillIn,
  openTab,
  shown,
} from './support/patient.js';

test('a backup carries the record to another device, and a wrong file changes nothing', async ({
  page,
  anotherPage,
}) => {
  await beginAsGuest(page, '2027-02-01 07:00');
  await addMedicine(page, { Name: 'Aspirin', slots: ['Morning'] });
  await openTab(page, 'Today');
  await button(page, 'Take all, Morning').click();
  await openTab(page, 'Me');
  await button(page, 'Allergies').click();
  await fillIn(page, { Allergies: 'Penicillin: rash' });
  await look(page, 'allergies');
  await button(page, 'Save').click();
  await expect(shown(page, 'a backup file is your only copy')).toBeVisible();
  await look(page, 'me-guest');
  const backup = await download(page, 'Export backup');
  const history = await download(page, 'Export dose history');

  const next = await anotherPage();
  await beginAsGuest(next, '2027-02-01 09:00');
  await openTab(next, 'Me');
  await chooseBackup(next, history);
  await expect(next.getByRole('alert')).toHaveText(
    /This file is not a Medicine History backup. Nothing was changed./,
  );
  await look(next, 'restore-refused');
  await chooseBackup(next, backup);
  await expect(
    shown(next, /^1 medicine, 1 marked dose and 0 notes$/),
  ).toBeVisible();
  await look(next, 'restore-preview');
  await answer(next, 'Restore');

  await expect(shown(next, 'Penicillin: rash')).toBeVisible();
  await openTab(next, 'Today');
  await expect(button(next, 'Aspirin, 1 tablet, Morning, taken')).toBeVisible();
});
