import { fileURLToPath } from 'node:url';
import {
  NUMBERED_PARTS,
  shiftJis,
  statementOf,
} from '../rules/__tests__/support/statements.js';
import {
  aLine,
  publish,
  withdraw,
} from '../server/__tests__/support/dispensings.js';
import { makePatient, makeStaff } from '../server/__tests__/support/index.js';
import { signIn } from './support/account.js';
import { expect, test } from './support/camera.js';
import { look } from './support/look.js';
import {
  answer,
  beginAsGuest,
  button,
  heading,
  openMedicine,
  openTab,
  radio,
  reopenAt,
  shown,
  startAdding,
  textbox,
  tokyo,
} from './support/patient.js';
import { qrPicture } from './support/pictures.js';

const SCANNED = 'ミホンジピン錠5mg';
const PUBLISHED =
  'ミホンジピンベシル酸塩・ミホンスタチン配合口腔内崩壊錠「見本製薬」';

const part = n => qrPicture(shiftJis(NUMBERED_PARTS[n]));
const line = (page, name) => page.getByRole('group', { name });
const morning = (page, ending) =>
  page.getByRole('button', {
    name: new RegExp(`, ${ending.replace(', ', ', Morning, ')}$`),
  });

const check = async page => {
  await openTab(page, 'Medicines');
  await button(page, 'Check for new medicines').click();
};

test('Acceptance check 4: QR import', async ({ page, context, camera }) => {
  await beginAsGuest(page, '2027-02-10 07:00');
  await camera.show(qrPicture('https://example.com/'));
  await startAdding(page, 'Scan QR');
  await expect(page.getByRole('alert')).toContainText(
    "This code isn't a dispensing statement.",
  );
  await look(page, 'statement-wrong-code');

  await context.setOffline(true);
  await camera.show(part(0));
  await expect(page.getByRole('progressbar', { name: '1 of 2' })).toBeVisible();
  await look(page, 'statement-progress');
  await camera.show(part(1));
  for (const fact of ['見本 太郎', '見本薬局 中央店', '10 Feb 2027']) {
    await expect(shown(page, fact)).toBeVisible();
  }
  await expect(line(page, SCANNED)).toContainText(
    '2 tablets, morning and evening',
  );
  await expect(line(page, 'ミホンフェン錠')).toContainText(
    '1 tablet, as needed',
  );
  await expect(line(page, 'ミホン軟膏')).toContainText(
    'Schedule needs confirming',
  );
  await look(page, 'statement-preview');
  await button(page, 'Save').click();

  await expect(button(page, 'Sign in to import')).toBeVisible();
  await openMedicine(page, SCANNED);
  await expect(shown(page, /^QR$/)).toBeVisible();
  await expect(shown(page, '見本薬局 中央店')).toBeVisible();
  await look(page, 'statement-medicine');
});

test('a statement scanned again asks whether to replace, and keeps the marks', async ({
  page,
  camera,
}) => {
  await beginAsGuest(page, '2027-02-10 08:00');
  await camera.show(part(0), part(1));
  await startAdding(page, 'Scan QR');
  await button(page, 'Save').click();
  await openTab(page, 'Today');
  await morning(page, '2 tablets, unmarked').click();

  await startAdding(page, 'Scan QR');
  await button(page, 'Save').click();
  await expect(heading(page, 'Replace this dispensing?')).toBeVisible();
  await look(page, 'statement-replace');
  await answer(page, 'Replace');
  await openTab(page, 'Today');
  await expect(morning(page, '2 tablets, .*')).toHaveAccessibleName(/taken$/);
});

test("the manual's sample statement can be scanned, and gives doses on any later day", async ({
  page,
  camera,
}) => {
  await beginAsGuest(page, '2030-06-01 07:00');
  await camera.show(
    fileURLToPath(
      new URL('../docs/images/sample-statement.png', import.meta.url),
    ),
  );
  await startAdding(page, 'Scan QR');
  await expect(shown(page, 'This is an old statement')).toBeVisible();
  await button(page, 'Save').click();
  await openTab(page, 'Today');
  await expect(morning(page, '1 drop, unmarked')).toBeVisible();
});

test('a published dispensing arrives, a changed refill asks from when, and a withdrawal is told', async ({
  page,
  context,
  standIn,
}) => {
  standIn.clock.set(tokyo('2027-02-10 07:00').getTime());
  await page.clock.install({ time: tokyo('2027-02-10 07:00') });
  const patient = await makePatient(standIn, { memberLinked: true });
  const staff = await makeStaff(standIn);
  await publish(staff, patient, { lines: [aLine({ name: PUBLISHED })] });
  await signIn(page, patient);
  await expect(morning(page, '1 tablet, unmarked')).toBeVisible();

  await openMedicine(page, `${PUBLISHED}.*`);
  await expect(button(page, 'Hide')).toBeVisible();
  await button(page, 'Edit').click();
  await expect(textbox(page, 'Name')).not.toBeEditable();

  const refill = await publish(staff, patient, {
    dispensedOn: '2027-03-06',
    lines: [
      aLine({ name: PUBLISHED, startDate: '2027-03-06', plan: { dose: 2 } }),
    ],
  });
  await reopenAt(page, '2027-03-06 07:00');
  await expect(button(page, 'Review')).toBeVisible();
  await look(page, 'dispensing-waiting');
  await button(page, 'Review').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Choose one.')).toBeVisible();
  await radio(page, 'From another date').click();
  await page.getByLabel('Start date').fill('2027-03-01');
  await expect(shown(page, 'Choose 6 Mar or later')).toBeVisible();
  await look(page, 'dispensing-change');
  await radio(page, 'From today').click();
  await button(page, 'Save').click();
  await morning(page, '2 tablets, unmarked').click();
  await expect(morning(page, '1 tablet, .*')).toHaveCount(0);

  await withdraw(staff, refill);
  await context.setOffline(true);
  await check(page);
  await expect(page.getByRole('alert')).toContainText("You're offline");
  await look(page, 'dispensing-offline');
  await context.setOffline(false);
  await check(page);
  await openTab(page, 'Today');
  await expect(page.getByRole('alert')).toContainText('withdrew a dispensing');
  await expect(morning(page, '2 tablets, taken')).toBeVisible();
  await look(page, 'dispensing-withdrawn');
  await button(page, 'Got it').click();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('without a linked member, import says so and leads to linking', async ({
  page,
  standIn,
}) => {
  await signIn(page, await makePatient(standIn));
  await openTab(page, 'Medicines');
  await look(page, 'dispensing-locked');
  await button(page, 'Link your member number to import').click();
  await expect(textbox(page, 'Member number')).toBeVisible();
});

test('a supply can be corrected without being given a dose', async ({
  page,
  camera,
}) => {
  await beginAsGuest(page, '2027-02-10 07:00');
  const rows = ['201,1,見本注射針,60,本,1,,1', '301,1,,1,調剤,9,1,,1'];
  await camera.show(qrPicture(shiftJis(statementOf(rows))));
  await startAdding(page, 'Scan QR');
  await button(page, 'Save').click();

  await openMedicine(page, '見本注射針');
  await button(page, 'Edit').click();
  await textbox(page, 'Dispensed quantity').fill('50');
  await look(page, 'supply-edit');
  await button(page, 'Save').click();
  await expect(shown(page, '50 本')).toBeVisible();
  await expect(shown(page, 'No schedule needed')).toBeVisible();
});
