import { phoneNotifications } from '@notifee/react-native';
import { phoneFiles } from 'react-native-blob-util';

// Jest's loader would compile the server's helpers as if for a phone, so Node's own loads them.
export const {
  aJpeg,
  aPicture,
  move,
  queueOf,
  rowCounts,
  send,
  stopAccepting,
} = process.getBuiltinModule('node:module').createRequire(__filename)(
  '../../server/__tests__/support/prescriptions.js',
);

export const filesOnPhone = () => [...phoneFiles.keys()];

export const notificationsRung = () =>
  phoneNotifications.rung.map(({ title }) => title);

beforeEach(() => {
  phoneFiles.clear();
  phoneNotifications.reset('ios', { allowed: true });
});
