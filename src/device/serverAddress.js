import Config from 'react-native-config';

const configured = Config.SERVER_URL || (__DEV__ && 'http://localhost:3000');

/** Null when a release build has no HTTPS server; the notebook still works then. */
export const serverAddress =
  __DEV__ || /^https:\/\//i.test(configured)
    ? configured.replace(/\/+$/, '')
    : null;
