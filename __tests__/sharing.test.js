import { act, render, screen, userEvent } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import { phoneCamera } from 'react-native-vision-camera';
import { App } from '../App';
import { MINUTE } from '../rules/dates';
import { allergiesRecord } from '../rules/records';
import { stamped, sync } from '../server/__tests__/support/records';
import {
  enterCode,
  newCode,
  readShared,
} from '../server/__tests__/support/sharing';
import { saveRecords } from '../src/redux/thunks/notebook';
import { startSharing } from '../src/redux/thunks/sharing';
import { everythingStored, onTheWire } from './support/accounts';
import {
  eventually,
  makePatient,
  makeStaff,
  openSignedIn,
  rememberSignIn,
  startServer,
} from './support/signedIn';

let patient;
let staff;

beforeEach(async () => {
  // Replies from a real server cannot be wrapped in act().
  global.IS_REACT_ACT_ENVIRONMENT = false;
  const standIn = await startServer({ now: Date.now() });
  patient = await makePatient(standIn, { idLinked: true, memberLinked: true });
  staff = await makeStaff(standIn);
});

const onceThere = query =>
  eventually(async () => {
    await act(async () => {});
    return query();
  });

const see = text => onceThere(() => screen.getByText(text));

const tap = async label =>
  userEvent.press(await onceThere(() => screen.getByLabelText(label)));

test('a code is made only once the latest changes are in the cloud', async () => {
  const { dispatch } = await openSignedIn(patient);
  let syncWorks = false;
  onTheWire((config, send) =>
    config.url === '/sync' && !syncWorks ? Promise.reject({ config }) : send(),
  );
  await dispatch(saveRecords([allergiesRecord('Penicillin')]));
  await expect(dispatch(startSharing())).rejects.toThrow("You're offline");
  expect((await patient.call('GET', '/api/share')).body.share).toBeNull();

  syncWorks = true;
  const { code } = await dispatch(startSharing());
  const { id } = (await enterCode(staff, code)).body;
  expect((await readShared(staff, id)).body.allergies).toBe('Penicillin');
});

test('a phone that slept past the expiry drops the code without hearing from the server', async () => {
  await rememberSignIn(patient);
  render(<App />);
  await tap('Me');
  await tap('Share with pharmacist');
  await see(/^Expires in/);
  const { code } = (await patient.call('GET', '/api/share')).body.share;
  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(code);

  onTheWire(() => new Promise(() => {}));
  await eventually(async () => {
    jest.setSystemTime(Date.now() + 11 * MINUTE);
    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(screen.getByText('Code expired')).toBeOnTheScreen();
  });
  expect(screen.getByLabelText('Stop sharing')).toBeOnTheScreen();
});

test("a staff phone's camera opens the record, and nothing of it is stored", async () => {
  await sync(patient, [stamped(allergiesRecord('Penicillin'), 1)]);
  const value = await newCode(patient);
  await rememberSignIn(staff);
  render(<App />);
  await tap('Shared record');
  await tap('Scan QR');
  await onceThere(() => expect(phoneCamera.running).toBeDefined());
  await phoneCamera.show([{ type: 'qr', value }]);

  expect(await see('Penicillin')).toBeOnTheScreen();
  expect(phoneCamera.running).toBeUndefined();
  expect(everythingStored()).not.toMatch(/Penicillin|Sample Member/);
});
