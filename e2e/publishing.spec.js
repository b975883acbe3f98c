import { publish } from '../server/__tests__/support/dispensings.js';
import { makePatient, makeStaff } from '../server/__tests__/support/index.js';
import { signIn } from './support/account.js';
import { expect, test } from './support/fixtures.js';
import { look } from './support/look.js';
import {
  answer,
  button,
  checkbox,
  fillIn,
  heading,
  openMedicine,
  openTab,
  shown,
  textbox,
  tokyo,
} from './support/patient.js';

const NOW = tokyo('2027-02-10 07:00');
const COLD = 'Sample Cold Tablets';
const LONG_NAME = '見本アムロジピンベシル酸塩口腔内崩壊錠「サンプル製薬」';

const begin = async (counter, standIn) => {
  standIn.clock.set(NOW.getTime());
  const patient = await makePatient(standIn, { memberLinked: true });
  const staff = await makeStaff(standIn);
  await counter.clock.install({ time: NOW });
  await signIn(counter, staff);
  return { patient, staff };
};

const find = async (counter, memberNo) => {
  await openTab(counter, 'Publish');
  await textbox(counter, 'Member number').fill(memberNo);
  await button(counter, 'Find patient').click();
};

const addLine = async (counter, slot, fields) => {
  await button(counter, 'Add medicine').click();
  await button(counter, 'More details').click();
  await fillIn(counter, fields);
  await checkbox(counter, slot).click();
  await expect(button(counter, 'Add a custom time')).toHaveCount(0);
  await button(counter, 'Save').click();
};

const draftOneLine = async (counter, standIn) => {
  const { patient, staff } = await begin(counter, standIn);
  await find(counter, patient.profile.memberNo);
  await addLine(counter, 'Morning', { Name: COLD });
  return staff;
};

const changeDose = async (counter, name, dose) => {
  await button(counter, `Edit ${name}`).click();
  await fillIn(counter, { 'Dose per intake': dose });
  await button(counter, 'Save').click();
};

const confirm = async (counter, action) => {
  await button(counter, action).click();
  await answer(counter, action);
};

// In the page, because Chromium itself resends when a connection just drops.
const loseNextReply = counter =>
  counter.route(
    '**/api/dispensings',
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );

const publishedDoses = async ({ call }) =>
  (await call('GET', '/api/dispensings/recent')).body.dispensings.map(
    ({ lines, withdrawnAt }) =>
      withdrawnAt ? 'withdrawn' : lines[0].plan.dose,
  );

test("a published dispensing reaches the patient's app, where a line can be hidden, until it is withdrawn", async ({
  page,
  anotherPage,
  standIn,
}) => {
  const counter = await anotherPage();
  const { patient } = await begin(counter, standIn);
  const { name, memberNo } = patient.profile;
  await find(counter, memberNo.slice(0, -1));
  await expect(shown(counter, 'No app account is linked')).toBeVisible();
  await look(counter, 'publish-empty');
  await find(counter, memberNo.replace(/\d{4}/g, '$& '));
  await expect(heading(counter, name)).toBeVisible();
  await addLine(counter, 'Morning', { Name: COLD, Days: '5' });
  await addLine(counter, 'Evening', {
    Name: LONG_NAME,
    'Dispensed quantity': '28',
    Effects: 'Lowers blood pressure',
    Precautions: 'Avoid grapefruit',
  });
  await changeDose(counter, COLD, '２');
  await expect(heading(counter, name)).toBeVisible();
  await look(counter, 'publish-draft');
  const stored = await counter.context().storageState({ indexedDB: true });
  expect(JSON.stringify(stored)).not.toMatch(new RegExp(`${COLD}|${memberNo}`));
  await button(counter, 'Publish').click();
  await expect(heading(counter, `Publish to ${name}?`)).toBeVisible();
  await answer(counter, 'Publish');
  await expect(button(counter, 'Withdraw')).toBeVisible();
  await look(counter, 'publish-recent');

  await page.clock.install({ time: NOW });
  await signIn(page, patient);
  const evening = button(page, `${LONG_NAME}, 1 tablet, Evening, unmarked`);
  await button(page, `${COLD}, 2 tablets, Morning, unmarked`).click();
  await expect(evening).toBeVisible();
  await openMedicine(page, COLD);
  await expect(shown(page, 'Relieves cold symptoms')).toBeVisible();
  await button(page, 'Back').click();
  await openMedicine(page, LONG_NAME);
  await expect(shown(page, 'Lowers blood pressure')).toBeVisible();
  await expect(shown(page, 'Avoid grapefruit')).toBeVisible();
  await button(page, 'Edit').click();
  await expect(textbox(page, 'Name')).not.toBeEditable();
  await button(page, 'Back').click();
  await confirm(page, 'Hide');
  await expect(button(page, 'Show again')).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Today');
  const taken = button(page, `${COLD}, 2 tablets, Morning, taken`);
  await expect(taken).toBeVisible();
  await expect(evening).toHaveCount(0);

  await confirm(counter, 'Withdraw');
  await expect(shown(counter, /^Withdrawn$/)).toBeVisible();
  await page.reload();
  await expect(
    shown(page, 'Sample Pharmacy Central withdrew a dispensing'),
  ).toBeVisible();
  await expect(taken).toBeVisible();
  await button(page, 'Next day').click();
  await expect(heading(page, 'No medicines scheduled. Add one.')).toBeVisible();
});

test('a publish whose reply is lost keeps its lines, and sent again makes one dispensing', async ({
  page,
  standIn,
}) => {
  const staff = await draftOneLine(page, standIn);
  await addLine(page, 'Morning', { Name: COLD.toUpperCase() });
  await button(page, 'Publish').click();
  await expect(shown(page, 'is listed twice')).toBeVisible();
  await button(page, `Remove ${COLD.toUpperCase()}`).click();
  await answer(page, 'Remove');

  await loseNextReply(page);
  await confirm(page, 'Publish');
  await expect(shown(page, "You're offline")).toBeVisible();
  await look(page, 'publish-offline');
  await button(page, 'Back').click();
  await answer(page, 'Keep editing');
  await confirm(page, 'Publish');
  await expect(heading(page, 'Recent dispensings')).toBeVisible();
  expect(await publishedDoses(staff)).toEqual([1]);
});

test('a dose corrected after a lost reply is published only once the first is withdrawn', async ({
  page,
  standIn,
}) => {
  const staff = await draftOneLine(page, standIn);
  await loseNextReply(page);
  await confirm(page, 'Publish');
  await changeDose(page, COLD, '0.5');
  await confirm(page, 'Publish');
  await expect(shown(page, 'Withdraw it, then publish')).toBeVisible();
  expect(await publishedDoses(staff)).toEqual([1]);

  await confirm(page, 'Withdraw');
  await expect(shown(page, /^Withdrawn$/)).toBeVisible();
  await confirm(page, 'Publish');
  await expect(heading(page, 'Recent dispensings')).toBeVisible();
  expect(await publishedDoses(staff)).toEqual([0.5, 'withdrawn']);
});

test('offline, the list offers Retry, and a withdrawal says that it failed', async ({
  page,
  standIn,
}) => {
  const { patient, staff } = await begin(page, standIn);
  await publish(staff, patient);
  standIn.setOffline(true);
  await openTab(page, 'Publish');
  await expect(shown(page, "You're offline")).toBeVisible();
  standIn.setOffline(false);
  await button(page, 'Retry').click();
  await button(page, 'Withdraw').click();
  standIn.setOffline(true);
  await answer(page, 'Withdraw');
  await expect(shown(page, "Not withdrawn. You're offline")).toBeVisible();
  await expect(button(page, 'Withdraw')).toBeEnabled();
});
