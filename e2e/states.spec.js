// Screens before they have anything to show: new, waiting, empty and unreadable.
import { makePatient, makeStaff } from '../server/__tests__/support/index.js';
import { signIn } from './support/account.js';
import { PAIN_RELIEF, typeBarcode } from './support/barcode.js';
import { expect, test } from './support/fixtures.js';
import { look } from './support/look.js';
import {
  addMedicine,
  answer,
  beginAsGuest,
  button,
  openTab,
  shown,
  startAdding,
} from './support/patient.js';

/** Keeps the server's answers to an address back, and resolves to a way to let them through. */
const holdBack = async (page, address) => {
  let release;
  const released = new Promise(resolve => (release = resolve));
  await page.route(address, route => released.then(() => route.continue()));
  return release;
};

const skeleton = page => page.getByRole('progressbar', { name: 'Loading' });

/** Replaces a stored value, and resolves to what it was. */
const swapStored = (page, key, value) =>
  page.evaluate(
    async swap => {
      const done = request =>
        new Promise(resolve => {
          request.onsuccess = () => resolve(request.result);
        });
      const store = (await done(indexedDB.open('keyval-store')))
        .transaction('keyval', 'readwrite')
        .objectStore('keyval');
      const before = await done(store.get(swap.key));
      await done(store.put(swap.value, swap.key));
      return before;
    },
    { key, value },
  );

test('Welcome offers both ways in, and sign-in leads back to it', async ({
  page,
}) => {
  await page.goto('/');
  await button(page, 'Sign in').click();
  await expect(button(page, 'Create an account')).toBeVisible();
  await look(page, 'sign-in');
  await button(page, 'Back').click();
  await expect(button(page, 'Use on this device')).toBeVisible();
  await look(page, 'welcome');
});

test('a record that cannot be read is not shown as empty, and has two ways on', async ({
  page,
}) => {
  const february = 'notebook/guest/pages/month/2027-02';
  await beginAsGuest(page, '2027-02-10 07:00');
  await addMedicine(page, { Name: 'Aspirin', slots: ['Morning'] });
  await openTab(page, 'Today');
  await button(page, 'Take all, Morning').click();
  const taken = button(page, 'Aspirin, 1 tablet, Morning, taken');
  await expect(taken).toBeVisible();

  const whole = await swapStored(page, february, '{"form');
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('is damaged');
  await look(page, 'unreadable');

  expect(await swapStored(page, february, whole)).toBe('{"form');
  await button(page, 'Retry').click();
  await expect(taken).toBeVisible();

  await swapStored(page, february, '{"form');
  await page.reload();
  await button(page, 'Go on without it').click();
  await expect(
    shown(page, 'the marks and notes of February 2027'),
  ).toBeVisible();
  await look(page, 'unreadable-question');
  await answer(page, 'Set aside');
  await button(page, 'Take all, Morning').click();
  await expect(taken).toBeVisible();
});

test("a patient's screens say that they are waiting for the server", async ({
  page,
  standIn,
}) => {
  const releaseList = await holdBack(page, '**/api/prescriptions?*');
  await signIn(page, await makePatient(standIn, { idLinked: true }));
  await openTab(page, 'Prescriptions');
  await expect(skeleton(page)).toBeVisible();
  await look(page, 'prescriptions-loading');
  releaseList();
  await expect(shown(page, 'No prescriptions sent yet')).toBeVisible();

  await holdBack(page, '**/api/{share,products/*}');
  await openTab(page, 'Me');
  await button(page, /^Share with pharmacist/).click();
  await expect(skeleton(page)).toBeVisible();
  await look(page, 'share-loading');
  await button(page, 'Back').click();

  await startAdding(page, 'Scan barcode');
  await typeBarcode(page, PAIN_RELIEF);
  await expect(shown(page, 'Looking up…')).toBeVisible();
  await look(page, 'product-loading');
});

test('the queue is not called empty until the server has answered', async ({
  page,
  standIn,
}) => {
  const empty = shown(page, 'No prescriptions waiting');
  const release = await holdBack(page, '**/api/queue?*');
  await signIn(page, await makeStaff(standIn));
  await expect(skeleton(page)).toBeVisible();
  await look(page, 'queue-loading');
  await expect(empty).toBeHidden();

  release();
  await expect(empty).toBeVisible();
  await look(page, 'queue-empty');
});
