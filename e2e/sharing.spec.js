import { datesBetween, MINUTE } from '../rules/dates.js';
import { newMedicine } from '../rules/medicineChanges.js';
import { allergiesRecord, hidingRecord, noteRecord } from '../rules/records.js';
import { aLine } from '../server/__tests__/support/dispensings.js';
import { makePatient, makeStaff } from '../server/__tests__/support/index.js';
import { aMark, stamped, sync } from '../server/__tests__/support/records.js';
import { newCode } from '../server/__tests__/support/sharing.js';
import { confirmId, signIn } from './support/account.js';
import { expect, test } from './support/camera.js';
import { look } from './support/look.js';
import {
  beginAsGuest,
  button,
  heading,
  openMedicine,
  openTab,
  shown,
  textbox,
  tokyo,
} from './support/patient.js';
import { qrPicture } from './support/pictures.js';

const NOW = tokyo('2027-02-10 10:00');
const LINKED = { idLinked: true, memberLinked: true };
const LONG_NAME =
  '見本アムロジピンベシル酸塩口腔内崩壊錠５ｍｇ「サンプル製薬」';

const course = (id, line, origin) =>
  newMedicine(aLine({ startDate: '2027-02-07', ...line }), {
    id,
    now: 1,
    ...origin,
  });

// Aspirin stands at 4 taken, 1 skipped and 3 unmarked, two of those today.
const NOTEBOOK = [
  ...course('aspirin', {
    name: 'Aspirin',
    plan: { slots: ['morning', 'evening'] },
  }),
  ...datesBetween('2027-02-07', '2027-02-09').map(date => aMark({ date })),
  aMark({ date: '2027-02-08', slot: 'evening', status: 'skipped' }),
  aMark({ date: '2027-02-09', slot: 'evening' }),
  ...course('hidden', { name: LONG_NAME }, { source: 'pharmacy' }),
  hidingRecord('hidden', '2027-02-07'),
  noteRecord('2027-02-08', 'Dizzy <b>after</b> lunch'),
  allergiesRecord('Penicillin: rash'),
].map(record => stamped(record, 1));

const openShare = async page => {
  await openTab(page, 'Me');
  await button(page, 'Share with pharmacist').click();
};

const digits = page => page.getByRole('img', { name: /^Share code/ });

const enter = async (counter, code) => {
  await textbox(counter, 'Share code').fill(code);
  await button(counter, 'Open record').click();
};

const atCounter = async (counter, standIn) => {
  await counter.clock.install({ time: NOW });
  await signIn(counter, await makeStaff(standIn));
  await openTab(counter, 'Shared record');
  return counter;
};

test.beforeEach(({ standIn }) => standIn.clock.set(NOW.getTime()));

test('Acceptance check 10: Share expiry', async ({
  page,
  anotherPage,
  standIn,
}) => {
  await page.clock.install({ time: tokyo('2027-02-10 15:00') });
  await signIn(page, await makePatient(standIn, LINKED));
  await openShare(page);
  const code = await digits(page).textContent();
  expect(code).toMatch(/^\d{6}$/);
  // The phone's clock is five hours fast.
  await expect(page.getByRole('timer')).toHaveText(/^Expires in 9:5\d$/);
  await look(page, 'share-code');

  standIn.clock.advance(11 * MINUTE);
  const counter = await atCounter(await anotherPage(), standIn);
  await enter(counter, code);
  await expect(counter.getByRole('alert')).toContainText('Code expired');
  await look(counter, 'open-record-expired');

  await expect(heading(page, 'Code expired')).toBeVisible();
  await button(page, 'Show a new code').click();
  await enter(counter, await digits(page).textContent());
  await expect(heading(counter, 'Allergies')).toBeVisible();
});

test('Acceptance check 11: Share without ID link', async ({
  page,
  anotherPage,
  standIn,
}) => {
  await page.clock.install({ time: NOW });
  const patient = await makePatient(standIn);
  await signIn(page, patient);
  await openShare(page);
  await expect(
    heading(page, 'Sharing needs your third-party ID'),
  ).toBeVisible();
  await expect(digits(page)).toHaveCount(0);
  await look(page, 'share-needs-id');

  await button(page, /^Link.*ID/).click();
  await confirmId(page, 'sample-sharer');
  const counter = await atCounter(await anotherPage(), standIn);
  await enter(counter, await digits(page).textContent());
  await expect(shown(counter, patient.email)).toBeVisible();
  await expect(shown(counter, 'Not entered')).toBeVisible();
  await look(counter, 'shared-record-empty');
});

test('sharing is locked without an account', async ({ page }) => {
  await beginAsGuest(page);
  await openShare(page);
  await expect(heading(page, 'Sign in to share your record')).toBeVisible();
  await button(page, 'Sign in').click();
  await expect(textbox(page, 'Email')).toBeVisible();
});

test("a pharmacist scans the patient's QR and reads the record until sharing stops", async ({
  page,
  anotherPage,
  standIn,
  camera,
}) => {
  const patient = await makePatient(standIn, LINKED);
  await sync(patient, NOTEBOOK);
  await page.clock.install({ time: NOW });
  await signIn(page, patient);
  await button(page, 'Aspirin, 1 tablet, Morning, unmarked').click();
  await openMedicine(page, 'Aspirin');
  for (const count of ['5 taken', '1 skipped', '2 unmarked']) {
    await expect(shown(page, count)).toBeVisible();
  }
  await button(page, 'Back').click();
  await openShare(page);

  const counter = await atCounter(await anotherPage(), standIn);
  await camera.show(qrPicture('JAHISTC08,1'));
  await button(counter, 'Scan QR').click();
  await expect(shown(counter, 'That is not a share code')).toBeVisible();
  await look(counter, 'open-record-scanning');
  await camera.show(page.getByRole('img', { name: 'QR code' }).screenshot());

  await expect(heading(counter, patient.profile.name)).toBeVisible();
  await expect(counter.getByRole('group', { name: LONG_NAME })).toContainText(
    'Hidden by the patient',
  );
  await look(counter, 'shared-record');
  await button(counter, 'Tuesday 9 February').click();
  for (const text of [
    'Penicillin: rash',
    'Dizzy <b>after</b> lunch',
    '5 taken, 1 skipped, 2 unmarked',
    'Evening, 1 tablet, at 18:00',
  ]) {
    await expect(shown(counter, text)).toBeVisible();
  }
  await look(counter, 'shared-record-days');
  const stored = await counter.context().storageState({ indexedDB: true });
  expect(JSON.stringify(stored)).not.toMatch(/Aspirin|Penicillin|Member/);

  await expect(shown(page, 'Opened by Sample Pharmacy Central')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/^Sharing ends in 29:5\d$/);
  await button(page, 'Stop sharing').click();
  await expect(heading(page, 'Sharing stopped')).toBeVisible();
  await expect(heading(counter, 'This record is closed')).toBeVisible();
  expect(await counter.content()).not.toMatch(/Aspirin|Penicillin/);
});

test('offline, the patient gets no code, and is never told that sharing stopped', async ({
  page,
  context,
  standIn,
}) => {
  await page.clock.install({ time: NOW });
  await signIn(page, await makePatient(standIn, LINKED));
  await context.setOffline(true);
  await openShare(page);
  await expect(page.getByRole('alert')).toContainText("You're offline");
  await context.setOffline(false);
  await button(page, 'Retry').click();
  const code = await digits(page).textContent();

  await context.setOffline(true);
  await button(page, 'Stop sharing').click();
  await expect(shown(page, 'Sharing has not stopped')).toBeVisible();
  await expect(shown(page, 'cannot check whether a pharmacy')).toBeVisible();
  await look(page, 'share-offline');

  await context.setOffline(false);
  await button(page, 'Back').click();
  await openShare(page);
  await expect(digits(page)).toHaveText(code);
});

test('with the network down, a record is hidden, and still closes on time', async ({
  page,
  standIn,
}) => {
  const patient = await makePatient(standIn, LINKED);
  const name = heading(page, patient.profile.name);
  await atCounter(page, standIn);
  const code = await newCode(patient);
  await textbox(page, 'Share code').click();
  await page.keyboard.type(`${code.slice(0, 3)} ${code.slice(3)}9\n`);
  await expect(name).toBeVisible();

  standIn.setOffline(true);
  await expect(page.getByRole('alert')).toContainText("You're offline");
  await expect(name).toHaveCount(0);
  await look(page, 'shared-record-offline');
  standIn.setOffline(false);
  await expect(name).toBeVisible();

  standIn.setSlow(60 * MINUTE);
  await page.clock.fastForward(30 * MINUTE);
  await expect(heading(page, 'This record is closed')).toBeVisible();
  await look(page, 'shared-record-closed');
});

test('after five wrong codes, staff are shown the limit', async ({
  page,
  standIn,
}) => {
  await atCounter(page, standIn);
  await enter(page, '123');
  await expect(shown(page, 'A share code has six digits.')).toBeVisible();
  for (let attempt = 1; attempt <= 5; attempt++) {
    await enter(page, `０００００${attempt}`);
    await expect(shown(page, 'Wrong code.')).toBeVisible();
  }
  await textbox(page, 'Share code').click();
  await page.keyboard.type('000006\n');
  await expect(textbox(page, 'Share code')).toHaveValue('000006');
  await expect(shown(page, 'the limit is 5 a minute')).toBeVisible();
});
