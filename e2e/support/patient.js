// What a patient does, by the names on screen.
import { expect } from '@playwright/test';

const byRole = role => (within, name) =>
  within.getByRole(role, { name, exact: true });

export const button = byRole('button');
export const textbox = byRole('textbox');
export const checkbox = byRole('checkbox');
export const radio = byRole('radio');
export const toggle = byRole('switch');
export const heading = byRole('heading');

/** Text on the screen in front; screens behind it stay in the page, hidden. */
export const shown = (page, text) =>
  page.getByText(text).filter({ visible: true });

export const openTab = (page, name) => byRole('tab')(page, name).click();

/** Presses a button of the sheet that is open. */
export const answer = (page, name) =>
  button(page.getByRole('dialog'), name).click();

/** An instant from the wall clock in Tokyo, such as '2027-02-01 07:00'. */
export const tokyo = dateAndTime =>
  new Date(`${dateAndTime.replace(' ', 'T')}:00+09:00`);

/** Opens the app for the first time, without an account; at a Tokyo time if one is given. */
export const beginAsGuest = async (page, at) => {
  if (at) {
    await page.clock.install({ time: tokyo(at) });
  }
  await page.goto('/');
  await button(page, 'Use on this device').click();
  await expect(heading(page, 'Today')).toBeVisible();
};

/** Closes the app and opens it again at a later time. */
export const reopenAt = async (page, at) => {
  await page.clock.setSystemTime(tokyo(at));
  await page.reload();
  await expect(heading(page, 'Today')).toBeVisible();
};

/** `way` is "Scan QR", "Scan barcode" or "Enter manually". */
export const startAdding = async (page, way = 'Enter manually') => {
  await openTab(page, 'Medicines');
  await button(page, 'Add medicine').click();
  await answer(page, way);
};

export const fillIn = async (page, fields) => {
  for (const [label, value] of Object.entries(fields)) {
    await textbox(page, label).fill(value);
  }
};

/** Other keys are the labels of fields to fill. `more` runs before Save. Ends on Medicines. */
export const addMedicine = async (page, { slots, more, ...fields }) => {
  await startAdding(page);
  await fillIn(page, fields);
  for (const slot of slots) {
    await checkbox(page, slot).click();
  }
  await more?.();
  await button(page, 'Save').click();
  await expect(heading(page, 'Medicines')).toBeVisible();
};

export const openMedicine = async (page, name) => {
  await openTab(page, 'Medicines');
  await button(page, new RegExp(`^${name}\\. `)).click();
};

/** Presses a button that saves a file, and resolves to the file's path. */
export const download = async (page, name) => {
  const saving = page.waitForEvent('download');
  await button(page, name).click();
  return (await saving).path();
};

/** On Me, picks a path or { name, mimeType, buffer } as the backup to restore. */
export const chooseBackup = async (page, file) => {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Restore from backup').click();
  await (await choosing).setFiles(file);
};
