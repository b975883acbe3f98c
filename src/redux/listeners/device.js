import { AppState } from 'react-native';
import { MINUTE } from '../../../rules/dates';
import { watchConnection } from '../../device/network';
import {
  appBackgrounded,
  appForegrounded,
  clockTicked,
  connectionChanged,
} from '../slices/deviceSlice';

/** Feeds the store with the clock, the connection and the app's comings and goings. */
export const startDeviceListeners = (listen, { dispatch }) => {
  let timer;
  const tickOnTheMinute = () => {
    clearTimeout(timer);
    dispatch(clockTicked());
    timer = setTimeout(tickOnTheMinute, MINUTE - (Date.now() % MINUTE));
  };
  tickOnTheMinute();

  const appState = AppState.addEventListener('change', state => {
    if (state === 'active') {
      tickOnTheMinute();
      dispatch(appForegrounded());
    } else if (state === 'background') {
      dispatch(appBackgrounded());
    }
  });
  const stopWatching = watchConnection(online =>
    dispatch(connectionChanged(online)),
  );

  return () => {
    clearTimeout(timer);
    appState.remove();
    stopWatching();
  };
};
