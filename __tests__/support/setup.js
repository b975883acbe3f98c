// The app's own device files run as on a phone. Only the native libraries
// beneath them are replaced, here and in the top-level __mocks__ folder.
import 'react-native-gesture-handler/jestSetup';
import { phoneNotifications } from '@notifee/react-native';
import { phoneStorage } from '@react-native-async-storage/async-storage';
import { setConnected } from '@react-native-community/netinfo';
import { setZone } from 'expo-localization';
import { keychain } from 'react-native-encrypted-storage';
// eslint-disable-next-line @react-native/no-deep-imports -- it has no top-level export
import PhoneFormData from 'react-native/Libraries/Network/FormData';

jest.mock('expo-localization', () => {
  let timeZone;
  return {
    getCalendars: () => [{ timeZone }],
    setZone: zone => (timeZone = zone),
  };
});
jest.mock('expo-crypto', () => ({ randomUUID: require('crypto').randomUUID }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-reanimated', () =>
  require('react-native-reanimated/mock'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  ...require('@gorhom/bottom-sheet/mock'),
  __esModule: true,
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The phone's FormData takes a file as { uri, name, type }. Axios reads this as it loads.
global.FormData = PhoneFormData;

beforeEach(() => {
  phoneStorage.reset();
  keychain.values.clear();
  keychain.locked = false;
  phoneNotifications.reset();
  setZone('Asia/Tokyo');
  setConnected(true);
});
