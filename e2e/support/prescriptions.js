// The `test` of camera.js with a patient and their store, and the steps of sending.
import sharp from 'sharp';
import {
  makePatient,
  makeStaff,
} from '../../server/__tests__/support/index.js';
import { send } from '../../server/__tests__/support/prescriptions.js';
import { signIn } from './account.js';
import { test as base } from './camera.js';
import { button, openTab, textbox } from './patient.js';

export const CENTRAL = 'Sample Pharmacy Central';

export const test = base.extend({
  patient: async ({ standIn }, provide) =>
    provide(await makePatient(standIn, { memberLinked: true })),
  staff: async ({ standIn }, provide) => provide(await makeStaff(standIn)),

  /** The queue of the patient's store, in a browser of its own. */
  counter: async ({ anotherPage, staff }, provide) => {
    const counter = await anotherPage();
    await signIn(counter, staff);
    await provide(counter);
  },
});

const LINES = [
  'Sample Clinic',
  'Sample Patient',
  'Aspirin 100 mg, 28 days',
  '1 tablet after breakfast',
];

export const paper = width =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${(width * 4) / 3}" viewBox="0 0 600 800">
        <rect width="600" height="800" fill="ivory"/>
        <text x="50" y="90" font-size="36">Prescription</text>
        ${LINES.map((line, n) => `<text x="50" y="${150 + 30 * n}" font-size="11">${line}</text>`).join('')}
      </svg>`,
    ),
  );

export const sendPaper = async (patient, fields) =>
  send(patient, { images: [await paper(1500).jpeg().toBuffer()], ...fields });

export const card = (page, title, status) =>
  button(page, new RegExp(`^${title}, ${status}\\.`));

export const openPrescriptions = async (page, patient) => {
  const pharmacies = page.waitForResponse('**/api/pharmacies');
  await signIn(page, patient);
  await (await pharmacies).finished();
  await openTab(page, 'Prescriptions');
};

export const chooseFromLibrary = async (page, ...buffers) => {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from library').click();
  await (
    await chooser
  ).setFiles(
    buffers.map((buffer, n) => ({
      name: `${n}.png`,
      mimeType: 'image/png',
      buffer,
    })),
  );
};

export const choosePharmacy = async (page, name) => {
  await button(page, /^(Choose a|Change) pharmacy$/).click();
  await button(page, new RegExp(`^${name}\\. `)).click();
};

export const sendOnePhoto = async page => {
  await button(page, 'New').click();
  await chooseFromLibrary(page, await paper(600).png().toBuffer());
  await choosePharmacy(page, CENTRAL);
  await textbox(page, 'Note').fill('Generics are fine');
  await button(page, 'Send').click();
};

/** Everything that the page has stored, as text. */
export const storedBy = async page =>
  JSON.stringify(await page.context().storageState({ indexedDB: true }));
