import NetInfo from '@react-native-community/netinfo';

// By default NetInfo probes a Google host. Our own requests show soon enough
// whether the server can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back with true or false, now and on each change. Returns a way to stop. */
export const watchConnection = onChange =>
  NetInfo.addEventListener(state => onChange(state.isConnected !== false));
