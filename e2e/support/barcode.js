// Sample boxes, and what a patient does with them.
import { expect } from '@playwright/test';
import { button, heading, startAdding, textbox } from './patient.js';

export const COLD_TABLETS = '4901234567894';
export const PAIN_RELIEF = '9520000000011';
export const COLD_AND_FLU = '9520000000028';
export const UNLISTED = '9521234567899';

export const drawnBarcode = (page, code) =>
  page.getByRole('img', { name: `Barcode ${code}` });

export const typeBarcode = async (page, typed) => {
  await textbox(page, 'Barcode number').fill(typed);
  await button(page, 'Look up').click();
};

/** From any tab, opens the scanner and shows it pictures. */
export const scan = async (page, camera, ...pictures) => {
  await camera.show(...pictures);
  await startAdding(page, 'Scan barcode');
};

export const save = async page => {
  await button(page, 'Save').click();
  await expect(heading(page, 'Medicines')).toBeVisible();
};
