import { phoneNotifications } from '@notifee/react-native';
import { setConnected } from '@react-native-community/netinfo';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { notBackedUp, phoneFiles } from 'react-native-blob-util';
import { launchImageLibrary } from 'react-native-image-picker';
import { phoneCamera } from 'react-native-vision-camera';
import { App } from '../App';
import { everythingStored } from './support/accounts';
import {
  aJpeg,
  aPicture,
  filesOnPhone,
  queueOf,
  send,
} from './support/prescriptions';
import {
  eventually,
  makePatient,
  makeStaff,
  rememberSignIn,
  startServer,
} from './support/signedIn';

const find = (name, role = 'button') =>
  eventually(() => {
    const found = screen.queryByRole(role, { name, disabled: false });
    if (!found) {
      throw new Error(`No ${role} named ${name}`);
    }
    return found;
  });

const press = async (name, role) => {
  const target = await find(name, role);
  // A button that has just been enabled takes presses only once its effects have run.
  await act(async () => {});
  await userEvent.press(target);
};

const inLibrary = (path, picture) => {
  phoneFiles.set(path, picture);
  launchImageLibrary.mockResolvedValueOnce({
    assets: [{ uri: `file://${path}` }],
  });
};

// A baseline JPEG gives its height and width just after this marker.
const sizeOf = jpeg => {
  const at = jpeg.indexOf('ffc00011', 'hex');
  return [jpeg.readUInt16BE(at + 7), jpeg.readUInt16BE(at + 5)];
};

let standIn;

const storedImages = () =>
  standIn.db
    .prepare('SELECT jpeg FROM prescription_images ORDER BY position')
    .pluck()
    .all();

const startNew = async () => {
  await rememberSignIn(await makePatient(standIn, { memberLinked: true }));
  render(<App />);
  await press('Prescriptions', 'tab');
  await press('Send a prescription');
  await press('Choose a pharmacy');
  await press(/^Sample Pharmacy Central/);
};

beforeEach(async () => {
  // A real server answers when it likes, so its replies cannot be wrapped in act().
  global.IS_REACT_ACT_ENVIRONMENT = false;
  standIn = await startServer();
});

test('on an iPhone, photos are shrunk, wait offline outside the backup, and leave no file once sent', async () => {
  await startNew();
  act(() => setConnected(false));
  const sideways = aPicture(2400, 1800).withMetadata({ orientation: 6 });
  phoneFiles.set('/cache/photo-1.jpg', await sideways.jpeg().toBuffer());
  await press('Use the camera');
  await press('Take photo');
  await find('Remove photo 1');
  inLibrary('/tmp/picked.png', await aPicture(300, 200).png().toBuffer());
  await press('Choose from library');
  await find('Remove photo 2');
  await userEvent.paste(screen.getByLabelText('Note'), 'ジェネリック希望');
  await press('Send');

  await find(/, queued\./);
  const [folder] = notBackedUp;
  expect(folder).toMatch(/^\/documents\//);
  await eventually(() =>
    expect(filesOnPhone()).toEqual(
      Array(2).fill(expect.stringContaining(folder)),
    ),
  );

  act(() => setConnected(true));
  await find(/, sent\./);
  expect(await queueOf(await makeStaff(standIn))).toMatchObject([
    { note: 'ジェネリック希望', pickupAt: null },
  ]);
  expect(storedImages().map(sizeOf)).toEqual([
    [1500, 2000],
    [300, 200],
  ]);
  expect(filesOnPhone()).toEqual([]);
});

test("on Android, a denied camera leads to the library, and the user's own file is left alone", async () => {
  phoneNotifications.reset('android');
  phoneCamera.allowed = false;
  await startNew();
  await press('Use the camera');
  await screen.findByText('The camera is not allowed');
  inLibrary('/storage/DCIM/mine.jpg', await aJpeg());
  phoneFiles.set('/cache/rn_image_picker_lib_temp_1.jpg', await aJpeg());
  await press('Choose from library');
  await find('Remove photo 1');
  await press('Send');

  await find(/, sent\./);
  await eventually(() =>
    expect(filesOnPhone()).toEqual(['/storage/DCIM/mine.jpg']),
  );
});

test("on a staff phone, a request's image is shown from memory, and nothing of it is stored", async () => {
  const patient = await makePatient(standIn, { memberLinked: true });
  const id = await send(patient, { images: [await aJpeg(1500, 2000)] });
  await rememberSignIn(await makeStaff(standIn));
  render(<App />);
  await press(/, sent\./);
  await find('Enlarge photo 1');

  expect(screen.UNSAFE_getByType(Image).props).toMatchObject({
    cachePolicy: 'none',
    source: {
      uri: `data:image/jpeg;base64,${storedImages()[0].toString('base64')}`,
    },
  });
  expect(filesOnPhone()).toEqual([]);
  expect(everythingStored()).not.toMatch(new RegExp(`${id}|Sample Member`));
});
