import { readFileSync } from 'node:fs';
import { startBackup } from '../rules/backup.js';
import { addDays, datesBetween, DAY, localDate } from '../rules/dates.js';
import { newMedicine } from '../rules/medicineChanges.js';
import { allergiesRecord } from '../rules/records.js';
import { aLine, publish } from '../server/__tests__/support/dispensings.js';
import { makePatient, makeStaff } from '../server/__tests__/support/index.js';
import { move, send } from '../server/__tests__/support/prescriptions.js';
import { aMark, stamped, sync } from '../server/__tests__/support/records.js';
import { shareWith } from '../server/__tests__/support/sharing.js';
import { confirmId, sendCredentials, signIn } from './support/account.js';
import { expect, test } from './support/fixtures.js';
import { look } from './support/look.js';
import {
  answer,
  beginAsGuest,
  button,
  chooseBackup,
  download,
  fillIn,
  heading,
  openTab,
  shown,
} from './support/patient.js';

const NEWCOMER = { email: 'newcomer@example.com', password: 'a long password' };

const aspirin = (page, status) =>
  button(page, `Aspirin, 1 tablet, Morning, ${status}`);

/** Aspirin each morning, taken on this many days up to yesterday. */
const history = days => {
  const today = localDate(Date.now(), 'Asia/Tokyo');
  const startDate = addDays(today, -days);
  const entry = aLine({
    name: 'Aspirin',
    startDate,
    days: null,
    quantity: null,
  });
  return [
    ...newMedicine(entry, { id: 'aspirin', now: 1 }),
    ...datesBetween(startDate, addDays(today, -1)).map(date => aMark({ date })),
  ].map(record => stamped(record, 1));
};

const patientOnAspirin = async standIn => {
  const patient = await makePatient(standIn, {
    memberLinked: true,
    idLinked: true,
  });
  await sync(patient, history(1));
  return patient;
};

const confirm = async (page, action, yes = action) => {
  await openTab(page, 'Me');
  await button(page, action).click();
  await answer(page, yes);
};

const storedIn = async page =>
  JSON.stringify(await page.context().storageState({ indexedDB: true }));

const everyRow = ({ db }) =>
  JSON.stringify(
    db
      .prepare("SELECT name FROM sqlite_schema WHERE type = 'table'")
      .pluck()
      .all()
      .map(table => db.prepare(`SELECT * FROM ${table}`).all()),
  );

test('six months of guest history join a new account, and a second browser shows the same record', async ({
  page,
  anotherPage,
}) => {
  const backup = startBackup(1);
  backup.add(history(183));
  await beginAsGuest(page);
  await openTab(page, 'Me');
  await chooseBackup(page, {
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(backup.text()),
  });
  await answer(page, 'Restore');
  await button(page, 'OK').click();
  const asGuest = await download(page, 'Export dose history');

  await button(page, 'Sign in').click();
  await button(page, 'Create an account').click();
  await sendCredentials(page, { email: 'x', password: 'x' }, 'Create account');
  await expect(page.getByRole('alert')).toHaveText([
    /Enter an email address/,
    /Use at least 8 characters/,
  ]);
  await look(page, 'sign-up');
  await sendCredentials(page, NEWCOMER, 'Create account');
  await expect(button(page, 'Keep it separate')).toBeVisible();
  await look(page, 'join');
  await button(page, 'Add to my account').click();

  await fillIn(page, {
    'Member number': '1000 0002',
    'Date of birth': '1960-08-24',
  });
  await button(page, 'Link').click();
  await expect(page.getByRole('alert')).toHaveText(/We couldn't link/);
  await look(page, 'link-member');
  await fillIn(page, { 'Date of birth': '１９６０年８月２３日' });
  await button(page, 'Link').click();
  await button(page, 'OK').click();
  await openTab(page, 'Me');
  await expect(heading(page, 'Sample Member Two')).toBeVisible();
  await expect(shown(page, /Last synced today at/)).toBeVisible();
  await expect(shown(page, 'Nothing waiting to be sent')).toBeVisible();
  expect(await storedIn(page)).not.toContain('notebook/guest');

  const second = await anotherPage();
  await signIn(second, { ...NEWCOMER, profile: { memberNo: '10000002' } });
  await expect(aspirin(second, 'unmarked')).toBeVisible();
  await openTab(second, 'Me');
  const elsewhere = readFileSync(
    await download(second, 'Export dose history'),
    'utf8',
  );
  expect(elsewhere.match(/,taken,/g)).toHaveLength(183);
  expect(elsewhere).toBe(readFileSync(asGuest, 'utf8'));
});

test('a linked third-party ID signs in to the same account, and cannot join a second', async ({
  page,
  anotherPage,
  standIn,
}) => {
  const patient = await makePatient(standIn, { memberLinked: true });
  standIn.db
    .prepare('UPDATE members SET name = ? WHERE member_no = ?')
    .run('見本勅使河原 太郎左衛門之助アレクサンダー', patient.profile.memberNo);
  const addresses = [];
  page.on('request', request => addresses.push(request.url()));
  await signIn(page, patient);
  await openTab(page, 'Me');
  await look(page, 'me-signed-in');
  await button(page, 'Link third-party ID').click();
  await confirmId(page, 'my-id');
  await expect(shown(page, /^Linked$/)).toBeVisible();
  await expect(page).toHaveURL('/');

  await confirm(page, 'Sign out');
  await button(page, 'Sign in').click();
  await button(page, 'Use a third-party ID').click();
  await button(page, 'Cancel').click();
  await button(page, 'Use a third-party ID').click();
  await confirmId(page, 'my-id');
  await openTab(page, 'Me');
  await expect(shown(page, patient.email)).toBeVisible();
  expect(addresses.filter(url => /eyJ[\w-]+\.eyJ/.test(url))).toEqual([]);

  const other = await anotherPage();
  await signIn(other, await makePatient(standIn));
  await openTab(other, 'Me');
  await button(other, 'Link third-party ID').click();
  await confirmId(other, 'my-id');
  await expect(other.getByRole('alert')).toHaveText(
    /belongs to another account/,
  );
});

test('changes made offline wait, and allergy text that lost is offered back', async ({
  page,
  context,
  standIn,
}) => {
  const patient = await patientOnAspirin(standIn);
  await signIn(page, patient);
  await expect(aspirin(page, 'unmarked')).toBeVisible();
  await context.setOffline(true);
  await openTab(page, 'Me');
  await button(page, 'Allergies').click();
  await fillIn(page, { Allergies: 'Penicillin: rash' });
  await button(page, 'Save').click();
  await expect(shown(page, '1 change waiting to be sent')).toBeVisible();
  await shown(page, "You're offline").scrollIntoViewIfNeeded();
  await look(page, 'me-offline');

  await sync(patient, [stamped(allergiesRecord('Peanuts'), Date.now() + 1000)]);
  await context.setOffline(false);
  await expect(shown(page, 'Nothing waiting to be sent')).toBeVisible();
  await page.reload();
  await expect(shown(page, /Penicillin: rash/)).toBeVisible();
  await look(page, 'today-displaced');
  await button(page, 'Add it back').click();
  await openTab(page, 'Me');
  await expect(shown(page, /^Peanuts\sPenicillin: rash$/)).toBeVisible();
});

test('an expired token returns to sign-in, and the notebook stays usable meanwhile', async ({
  page,
  standIn,
}) => {
  const patient = await patientOnAspirin(standIn);
  await signIn(page, patient);
  await expect(aspirin(page, 'unmarked')).toBeVisible();
  standIn.clock.advance(31 * DAY);
  await page.reload();
  await button(page, 'Not now').click();
  await aspirin(page, 'unmarked').click();
  await expect(aspirin(page, 'taken')).toBeVisible();
  await page.reload();

  await button(page, 'Sign in').click();
  await sendCredentials(page, { ...patient, password: 'wrong' });
  await expect(page.getByRole('alert')).toHaveText(/password is wrong/);
  await look(page, 'sign-in-again');
  await sendCredentials(page, patient);
  await expect(aspirin(page, 'taken')).toBeVisible();
  const marks = standIn.db.prepare(
    "SELECT 1 FROM records WHERE kind = 'mark' AND user_id = ?",
  );
  await expect.poll(() => marks.all(patient.id)).toHaveLength(2);
});

test('deleting the account leaves no row on the server and nothing in either browser', async ({
  page,
  anotherPage,
  standIn,
}) => {
  const patient = await patientOnAspirin(standIn);
  const staff = await makeStaff(standIn);
  const request = await send(patient);
  await move(staff, request, 'rejected', 'The photo is blurred');
  const dispensing = await publish(staff, patient);
  await shareWith(patient, staff);
  const second = await anotherPage();
  for (const device of [page, second]) {
    await signIn(device, patient);
    await expect(aspirin(device, 'unmarked')).toBeVisible();
  }
  const traces = [patient.id, patient.email, 'Aspirin', request, dispensing.id];
  const tracesIn = text => traces.filter(trace => text.includes(trace));
  expect(tracesIn(everyRow(standIn))).toEqual(traces);
  expect(tracesIn(await storedIn(second))).toContain('Aspirin');

  await openTab(page, 'Me');
  await button(page, 'Delete account').click();
  await look(page, 'delete-account');
  await answer(page, 'Delete');
  await expect(shown(page, 'Your account was deleted')).toBeVisible();
  expect(tracesIn(everyRow(standIn))).toEqual([]);

  await second.reload();
  for (const device of [page, second]) {
    await expect(button(device, 'Use on this device')).toBeVisible();
    await device.reload();
    await expect.poll(async () => tracesIn(await storedIn(device))).toEqual([]);
  }
});

test("a staff sign-in stays in its own tab, beside a patient's in the others", async ({
  page,
  context,
  standIn,
}) => {
  const staff = await makeStaff(standIn);
  await signIn(page, staff);
  expect(await storedIn(page)).not.toContain(staff.email);

  const [first, second] = [await context.newPage(), await context.newPage()];
  await signIn(first, await patientOnAspirin(standIn));
  await second.goto('/');
  await expect(aspirin(second, 'unmarked')).toBeVisible();
  await page.reload();
  await openTab(page, 'Account');
  await expect(heading(page, 'Sample Pharmacy Central')).toBeVisible();

  await confirm(first, 'Sign out');
  await expect(button(second, 'Use on this device')).toBeVisible();
  await look(page, 'staff-account');
  await button(page, 'Sign out').click();
  await expect(button(page, 'Use on this device')).toBeVisible();
  expect(await page.evaluate(() => sessionStorage.length)).toBe(0);
});
