import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import {
  COLD_TABLETS,
  drawnBarcode,
  PAIN_RELIEF,
  scan,
  typeBarcode,
} from './support/barcode.js';
import { expect, test } from './support/camera.js';
import { look } from './support/look.js';
import {
  beginAsGuest,
  button,
  heading,
  shown,
  textbox,
} from './support/patient.js';
import { ean13Picture, ean8Picture, qrPicture } from './support/pictures.js';

const MISPRINTED = '4901234567895';

const refusal = (page, text) =>
  page.getByRole('alert').filter({ hasText: text });

test.beforeEach(({ page }) => beginAsGuest(page));

test('Acceptance check 5: Barcode', async ({ page, camera }) => {
  const requests = [];
  page.on('request', request => requests.push(request.url()));
  await scan(page, camera, ean13Picture(MISPRINTED));
  await expect(refusal(page, "check digit doesn't match")).toBeVisible();
  await look(page, 'scan-wrong-digit');

  await typeBarcode(page, MISPRINTED);
  await expect(textbox(page, 'Barcode number')).toHaveAttribute(
    'aria-invalid',
    'true',
  );
  await expect(refusal(page, "check digit doesn't match")).toBeVisible();

  await button(page, 'Back').click();
  await expect(heading(page, /^No .*medicines/)).toBeVisible();
  expect(requests.filter(url => url.includes('/api/'))).toEqual([]);
});

test('a QR code and an EAN-8 are named, and manual entry is offered', async ({
  page,
  camera,
}) => {
  await scan(page, camera, qrPicture(COLD_TABLETS));
  await expect(refusal(page, 'This is a QR code')).toBeVisible();
  await camera.show(ean8Picture('49123456'));
  await expect(refusal(page, 'EAN-8')).toBeVisible();
  await button(page, 'Enter manually').click();
  await expect(heading(page, 'New medicine')).toBeVisible();
});

test('two barcodes accept neither, but a UPC-A beside a QR code is read', async ({
  page,
  camera,
}) => {
  await scan(
    page,
    camera,
    ean13Picture(COLD_TABLETS),
    ean13Picture(PAIN_RELIEF),
  );
  await expect(shown(page, 'Two barcodes are in view')).toBeVisible();
  await look(page, 'scan-two-barcodes');
  await expect(heading(page, 'Scan barcode')).toBeVisible();

  await camera.show(qrPicture('Leaflet'), ean13Picture('0036000291452'));
  await expect(drawnBarcode(page, '0036000291452')).toBeVisible();
});

test('a dim, blurred box is read against a bright background', async ({
  page,
  camera,
}) => {
  const inShadow = sharp(await ean13Picture(COLD_TABLETS))
    .blur(1.5)
    .linear(0.25, 50)
    .toBuffer();
  await scan(page, camera, inShadow);
  await expect(drawnBarcode(page, COLD_TABLETS)).toBeVisible();
});

test('the camera stops behind the form, and reads the drawn barcode back', async ({
  page,
  camera,
}) => {
  const isCameraOn = () =>
    page.evaluate(() => document.querySelector('video').srcObject?.active);
  await scan(page, camera);
  await expect.poll(isCameraOn).toBe(true);
  await typeBarcode(page, PAIN_RELIEF);
  await expect(button(page, 'Save')).toBeVisible();
  await expect.poll(isCameraOn).toBe(false);
  const drawn = await drawnBarcode(page, PAIN_RELIEF).screenshot();

  await button(page, 'Back').click();
  await expect(drawnBarcode(page, PAIN_RELIEF)).toBeHidden();
  await camera.show(drawn);
  await expect(drawnBarcode(page, PAIN_RELIEF)).toBeVisible();
});

test('with the camera denied the number can be typed, and once allowed it scans', async ({
  page,
  context,
  camera,
}) => {
  await context.clearPermissions();
  await scan(page, camera, ean13Picture(PAIN_RELIEF));
  await expect(shown(page, 'The camera is not allowed')).toBeVisible();
  await look(page, 'scan-denied');
  await typeBarcode(page, '４ ９０１２３４-５６７８９４');
  await expect(textbox(page, 'Name')).toHaveValue('Sample Cold Tablets');

  await button(page, 'Back').click();
  await expect(shown(page, 'The camera is not allowed')).toBeVisible();
  await context.grantPermissions(['camera']);
  await button(page, 'Try again to use the camera').click();
  await expect(drawnBarcode(page, PAIN_RELIEF)).toBeVisible();
});

test('a decoder that could not be fetched with the page is fetched again', async ({
  page,
  context,
  camera,
}) => {
  await context.route('**/*.wasm', route => route.abort());
  await page.reload();
  await scan(page, camera, ean13Picture(PAIN_RELIEF));
  await expect(shown(page, 'The camera could not start')).toBeVisible();
  await context.unrouteAll();
  await button(page, 'Try again to use the camera').click();
  await expect(drawnBarcode(page, PAIN_RELIEF)).toBeVisible();
});

test("the manual's barcodes scan as what they are labelled", async ({
  page,
  camera,
}) => {
  const docs = name =>
    readFileSync(new URL(`../docs/${name}`, import.meta.url));
  const pictures = [
    ...String(docs('barcodes.md')).matchAll(/!\[(.+)\]\((.+(\d{13}).svg)\)/g),
  ];
  expect(pictures).toHaveLength(4);
  await scan(page, camera);
  for (const [, label, file, code] of pictures) {
    await camera.show(docs(file));
    await expect(drawnBarcode(page, code)).toBeVisible();
    await expect(shown(page, label)).toBeVisible();
    await camera.show();
    await button(page, 'Back').click();
  }
});
