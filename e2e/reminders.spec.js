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
  radio,
  reopenAt,
  shown,
  textbox,
  toggle,
  tokyo,
} from './support/patient.js';

const LONG_NAME =
  'ロキソプロフェンナトリウム水和物徐放性口腔内崩壊錠「見本製薬」';

const alert = (page, name) => page.getByRole('alert', { name, exact: true });

const add = (page, Name, ...slots) =>
  addMedicine(page, { Name, 'Dose per intake': '1', slots });

const waitUntil = async (page, at) =>
  page.clock.fastForward(tokyo(at) - (await page.evaluate(() => Date.now())));

const openReminders = async page => {
  await openTab(page, 'Today');
  await button(page, 'Reminders').click();
};

const setTime = (page, time) =>
  page.getByLabel('Time', { exact: true }).fill(time);

/** Gives a way to read the real Notifications that the page has made. */
const watchPopups = async (page, context) => {
  await context.grantPermissions(['notifications']);
  await page.addInitScript(() => {
    window.popups = [];
    window.Notification = class extends Notification {
      constructor(...args) {
        window.popups.push(super(...args));
      }
    };
  });
  return () => page.evaluate(() => window.popups.map(({ title }) => title));
};

test('Acceptance check 6: Reminder', async ({ page, context }) => {
  const popups = await watchPopups(page, context);
  await beginAsGuest(page, '2027-02-10 07:00');
  await add(page, 'Aspirin', 'Morning');
  await openReminders(page);
  await expect(shown(page, 'Today at 08:00')).toBeVisible();
  await expect(shown(page, /only while this page is open/)).toBeVisible();
  await context.setOffline(true);

  await waitUntil(page, '2027-02-10 07:59');
  expect(await popups()).toEqual([]);
  await waitUntil(page, '2027-02-10 08:00');
  const reminder = alert(page, 'Morning, 08:00');
  await expect(reminder).toContainText('1 medicine for Wed 10 Feb');
  await expect(reminder).not.toContainText('Aspirin');

  await button(reminder, 'Snooze').click();
  await expect(shown(page, 'Morning, snoozed')).toBeVisible();
  await waitUntil(page, '2027-02-10 08:11');
  await button(alert(page, 'Snoozed: Morning, 08:00'), 'Taken').click();
  await expect(shown(page, 'Tomorrow at 08:00')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Aspirin, 1 tablet, Morning, taken')).toBeVisible();
  expect(await popups()).toEqual(['Morning, 08:00', 'Snoozed: Morning, 08:00']);
});

test('a reminder names its medicines when asked to, and opens its own day', async ({
  page,
}) => {
  await beginAsGuest(page, '2027-02-10 17:00');
  await add(page, LONG_NAME, 'Evening');
  await add(page, '<b>Aspirin</b>', 'Evening');
  await openReminders(page);
  await toggle(page, 'Show medicine names').click();
  await expect(toggle(page, 'Show medicine names')).toBeChecked();
  await button(page, 'Back').click();

  await waitUntil(page, '2027-02-10 18:00');
  const reminder = alert(page, 'Evening, 18:00');
  await expect(reminder).toContainText('<b>Aspirin</b>: 1 tablet');
  await look(page, 'reminder-ringing');

  await openMedicine(page, LONG_NAME);
  await waitUntil(page, '2027-02-11 09:00');
  await button(reminder, 'Open').click();
  await expect(heading(page, 'Yesterday')).toBeVisible();
  await expect(reminder).toBeHidden();
});

test('times, switches and choices change the next alarm, and are kept', async ({
  page,
}) => {
  await beginAsGuest(page, '2027-02-10 07:00');
  await add(page, 'Aspirin', 'Morning', 'Evening');
  await openReminders(page);
  await expect(shown(page, /Alarms are set until 9 Apr\./)).toBeVisible();

  await button(page, 'Change Morning, 08:00').click();
  await setTime(page, '12:00');
  await answer(page, 'Save');
  await expect(page.getByRole('alert')).toContainText(
    '"Noon" is already at 12:00',
  );
  await setTime(page, '09:15');
  await answer(page, 'Save');
  await expect(shown(page, 'Today at 09:15')).toBeVisible();
  await look(page, 'reminders');

  await toggle(page, 'Morning').click();
  await radio(page, '15 min').click();
  await toggle(page, 'Follow-up').click();
  await expect(toggle(page, 'Follow-up')).toBeChecked();
  await look(page, 'reminders-choices');

  await reopenAt(page, '2027-02-10 07:30');
  await openReminders(page);
  await expect(shown(page, 'Today at 18:00')).toBeVisible();
  await expect(radio(page, '15 min')).toBeChecked();

  await button(page, 'Back').click();
  await openMedicine(page, 'Aspirin');
  await toggle(page, 'Remind me').click();
  await button(page, 'Back').click();
  await openReminders(page);
  await expect(shown(page, /None is set/)).toBeVisible();
  await button(page, 'Send a test reminder').click();
  await button(alert(page, 'Test reminder'), 'Dismiss').click();
  await look(page, 'reminders-none');
});

test('a custom time can be added, and removed only while no medicine uses it', async ({
  page,
}) => {
  await beginAsGuest(page, '2027-02-10 07:00');
  await openReminders(page);
  for (const [label, time] of [
    ['Tea', '15:00'],
    ['Spare', '16:00'],
  ]) {
    await button(page, 'Add a custom time').click();
    await setTime(page, time);
    await textbox(page, 'What to call it').fill(label);
    await answer(page, 'Add time');
  }
  await button(page, 'Back').click();
  await add(page, 'Aspirin', 'Tea');
  await openReminders(page);

  await button(page, 'Change Spare, 16:00').click();
  await answer(page, 'Remove this time');
  await expect(toggle(page, 'Spare')).toBeHidden();
  await button(page, 'Change Tea, 15:00').click();
  await answer(page, 'Remove this time');
  await expect(page.getByRole('alert')).toContainText('still used for Aspirin');
  await look(page, 'reminders-custom-time');
});
