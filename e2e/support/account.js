import { expect } from '@playwright/test';
import { button, heading, textbox } from './patient.js';

/** Fills in and sends the sign-in or sign-up form that is showing. */
export const sendCredentials = async (page, person, action = 'Sign in') => {
  await textbox(page, 'Email').fill(person.email);
  await textbox(page, 'Password').fill(person.password);
  await button(page, action).click();
};

/** Signs in on a fresh page as someone from makePatient or makeStaff. Ends on Today or the Queue. */
export const signIn = async (page, person) => {
  const { role, memberNo } = person.profile;
  await page.goto('/');
  await button(page, 'Sign in').click();
  await sendCredentials(page, person);
  if (role === 'staff') {
    await expect(page.getByRole('tab', { name: 'Queue' })).toBeVisible();
    return;
  }
  if (!memberNo) {
    await button(page, 'Not now').click();
  }
  await expect(heading(page, 'Today')).toBeVisible();
};

/** Answers the local ID provider's page, once a button has led there. */
export const confirmId = async (page, name) => {
  await textbox(page, 'Sample ID').fill(name);
  await button(page, 'Continue').click();
};
