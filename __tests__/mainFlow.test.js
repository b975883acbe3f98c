import { phoneStorage } from '@react-native-async-storage/async-storage';
import { render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../App';
import { setClock } from './support/phone';

jest.useFakeTimers();

const find = (name, role = 'button') => screen.findByRole(role, { name });
const press = async (name, role) => userEvent.press(await find(name, role));
const type = async (label, text) =>
  userEvent.paste(await screen.findByLabelText(label), text);
const morning = status => `Aspirin, 0.5 tablet, Morning, ${status}`;

const restart = () => {
  screen.unmount();
  render(<App />);
};

beforeEach(async () => {
  setClock('2027-02-01 07:00');
  render(<App />);
  await press('Use on this device');
  await press('Add medicine');
  await press('Enter manually');
  await type('Name', 'Aspirin');
  await type('Dose per intake', '1/2');
  await press('Morning', 'checkbox');
  await press('Save');
  await find(morning('unmarked'));
});

test('on the phone, a medicine, its mark and a note survive a restart', async () => {
  await press(morning('unmarked'));
  await type('Condition note', 'A little dizzy');
  await screen.findByText('Saved');

  restart();
  expect(await find(morning('taken'))).toBeOnTheScreen();
  expect(screen.getByLabelText('Condition note')).toHaveDisplayValue(
    'A little dizzy',
  );
});

test('a mark that cannot be written is reported, and the dose stays unmarked', async () => {
  phoneStorage.fail('write', 1, Infinity);
  await press(morning('unmarked'));

  expect(await screen.findByText(/That could not be saved/)).toBeOnTheScreen();
  expect(await find(morning('unmarked'))).toBeOnTheScreen();
});

test('a read that fails shows an error with Retry, and afterwards everything is there', async () => {
  phoneStorage.fail('read', 2, Infinity);
  restart();
  expect(await screen.findByText(/could not be read/)).toBeOnTheScreen();

  phoneStorage.heal();
  await press('Retry');
  expect(await find(morning('unmarked'))).toBeOnTheScreen();
});
