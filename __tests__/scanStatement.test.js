import { render, screen, userEvent } from '@testing-library/react-native';
import { phoneCamera } from 'react-native-vision-camera';
import { App } from '../App';
import {
  cutInside,
  NUMBERED_PARTS,
  SAMPLE,
  SAMPLE_ROWS,
  shiftJis,
  statementOf,
} from '../rules/__tests__/support/statements';
import { GUEST } from '../src/storage/deviceState';
import { openNotebook } from '../src/storage/notebook';
import { setClock } from './support/phone';

jest.useFakeTimers();

const press = async name =>
  userEvent.press(await screen.findByRole('button', { name }));

const onAndroid = bytes =>
  phoneCamera.show([{ type: 'qr', rawBytes: [...bytes] }]);
const onIos = value => phoneCamera.show([{ type: 'qr', value }]);

const saveWholeSample = async () => {
  await press('Save');
  await screen.findByRole('button', {
    name: 'ミホンジピン錠5mg, 2 tablets, Evening, unmarked',
  });
  const [{ source, lines }] = await openNotebook(GUEST).readDispensings();
  expect([source, lines.length]).toEqual(['qr', 3]);
};

beforeEach(async () => {
  setClock('2027-02-10 10:00');
  render(<App />);
  for (const name of ['Use on this device', 'Add medicine', 'Scan QR']) {
    await press(name);
  }
  await screen.findByRole('switch', { name: 'Torch' });
});

test('Android reads numbered parts from their Shift_JIS bytes, in any order', async () => {
  await onAndroid(shiftJis(NUMBERED_PARTS[1]));
  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  await onAndroid(shiftJis(NUMBERED_PARTS[0]));
  await saveWholeSample();
});

test('Android joins unnumbered parts that are cut inside a character', async () => {
  const [first, second] = cutInside(SAMPLE, '軟膏');
  await onAndroid(first);
  expect(screen.getByText('1 of 2 or more')).toBeOnTheScreen();
  await onAndroid(second);
  await press('No, that is all');
  await saveWholeSample();
});

test('on iOS a first part that looks whole cannot be saved until the user says whether more are printed', async () => {
  await onIos(statementOf(SAMPLE_ROWS.slice(0, 2)));
  await screen.findByText('Are more codes printed?');
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();

  await press('Yes, scan the next');
  await screen.findByRole('switch', { name: 'Torch' });
  await onIos(SAMPLE_ROWS.slice(2).join('\r\n'));
  await press('No, that is all');
  await saveWholeSample();
});

test('on iOS a part with no text saves nothing, and offers manual entry', async () => {
  await onIos(NUMBERED_PARTS[0]);
  await onIos(undefined);
  expect(screen.getByText(/can't read the text/)).toBeOnTheScreen();
  await press('Enter manually');
  expect(await screen.findByLabelText('Dose per intake')).toBeOnTheScreen();
  expect(await openNotebook(GUEST).readAllMedicines()).toEqual([]);
});
