import { phoneStorage } from '@react-native-async-storage/async-storage';
import { setConnected } from '@react-native-community/netinfo';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { AppState, Linking, Vibration } from 'react-native';
import { phoneCamera } from 'react-native-vision-camera';
import { App } from '../App';
import { setClock } from './support/phone';
import { startServer } from './support/signedIn';

const PAIN_RELIEF = '9520000000011';
const WAIT = { timeout: 20000 };

const find = (name, role = 'button') => screen.findByRole(role, { name }, WAIT);
const press = async (name, role) => userEvent.press(await find(name, role));
const text = words => screen.findByText(words, {}, WAIT);

// Both phones also report where in the picture a code is.
const reported = (type, value, more) => ({
  type,
  value,
  frame: { x: 10, y: 20, width: 300, height: 90 },
  corners: [],
  ...more,
});
const fromIos = reported;
const fromAndroid = (type, value) =>
  reported(type, value, { rawBytes: [...Buffer.from(value ?? '\x8c')] });

const goToScanner = async () => {
  await press('Add medicine');
  await press('Scan barcode');
  await find('Look up');
};

const openScanner = async () => {
  render(<App />);
  await press('Use on this device');
  await goToScanner();
};

const lookUp = async code => {
  await userEvent.paste(screen.getByLabelText('Barcode number'), code);
  await press('Look up');
};

let standIn;

beforeEach(async () => {
  jest.clearAllMocks();
  setClock('2027-02-01 07:00');
  standIn = await startServer();
});

test.each([
  ['iOS', fromIos('ean-13', '0036000291452')],
  ['Android', fromAndroid('upc-a', '036000291452')],
])(
  'on %s a UPC-A opens as its EAN-13 once frames agree, with one buzz',
  async (_, code) => {
    await openScanner();
    await phoneCamera.show([code], 2);
    expect(Vibration.vibrate).not.toHaveBeenCalled();

    await phoneCamera.show([code], 30);
    expect(await text('Not found')).toBeOnTheScreen();
    expect(screen.getByLabelText('Barcode 0036000291452')).toBeOnTheScreen();
    expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
    expect(phoneCamera.running).toBeUndefined();
  },
);

test('what is not a valid EAN-13 is named without a buzz, and scanning goes on to a save', async () => {
  await openScanner();
  for (const [code, message] of [
    [fromIos('ean-13', '4901234567895'), /check digit/],
    [fromAndroid('qr', null), /QR code/],
    [fromIos('ean-8', '49123456'), /EAN-8/],
  ]) {
    await phoneCamera.show([code]);
    expect(screen.getByText(message)).toBeOnTheScreen();
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
  expect(Vibration.vibrate).not.toHaveBeenCalled();

  await phoneCamera.show([fromAndroid('ean-13', PAIN_RELIEF)]);
  await text('Found');
  await press('Save');
  expect(await text('Added Sample Pain Relief Tablets')).toBeOnTheScreen();
});

test('the camera and its torch go off when the app is left', async () => {
  const setAppState = state =>
    act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, hear]) => hear(state)),
    );
  await openScanner();
  await press('Torch', 'switch');
  expect(phoneCamera.running.torch).toBe('on');

  await setAppState('background');
  expect(phoneCamera.running).toBeUndefined();
  await setAppState('active');
  expect(phoneCamera.running.torch).toBe('off');
});

test('a denied camera links to settings', async () => {
  phoneCamera.allowed = false;
  await openScanner();
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(phoneCamera.running).toBeUndefined();
});

test('a camera that fails can be tried again, and one without a torch offers none', async () => {
  phoneCamera.device.hasTorch = false;
  await openScanner();
  act(() =>
    phoneCamera.running.onError({ code: 'device/camera-already-in-use' }),
  );
  expect(phoneCamera.running).toBeUndefined();
  await press('Try again to use the camera');
  expect(phoneCamera.running).toBeDefined();
  expect(screen.queryByLabelText('Torch')).toBeNull();
});

test('without a camera the number is typed, and a failed read has Retry', async () => {
  phoneCamera.device = undefined;
  await openScanner();
  expect(await text('No camera was found')).toBeOnTheScreen();
  phoneStorage.fail('read', 1, Infinity);
  await lookUp('9521234567899');
  await text(/could not be read/);
  phoneStorage.heal();
  await press('Retry');
  expect(await text('Not found')).toBeOnTheScreen();
});

test('a dose corrected in the master is offered, and never swapped unseen', async () => {
  const dose = () => screen.getByLabelText('Dose per intake');
  await openScanner();
  await lookUp(PAIN_RELIEF);
  await text('Found');
  await press('Back');

  standIn.db.exec("UPDATE products SET body = json_set(body, '$.dose', 0.5)");
  await press('Look up');
  const offer = await find('Use its details');
  expect(dose()).toHaveDisplayValue('1');
  await userEvent.press(offer);
  expect(dose()).toHaveDisplayValue('0.5');
});

test('a name typed offline survives a restart, and the master fills in the rest', async () => {
  setConnected(false);
  await openScanner();
  await lookUp(PAIN_RELIEF);
  await text('Could not check');
  await userEvent.paste(screen.getByLabelText('Name'), 'Headache pills');

  screen.unmount();
  setConnected(true);
  render(<App />);
  await goToScanner();
  await lookUp(PAIN_RELIEF);
  await text(/what you typed last time/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Headache pills');
  await press('More details');
  expect(await screen.findByDisplayValue(/with alcohol/)).toBeOnTheScreen();
});
