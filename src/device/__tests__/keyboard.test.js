import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
} from 'react-native';

const HEIGHT = 800;
const SYSTEM_BARS = 72;

const keyboard = (event, endCoordinates) =>
  act(async () => DeviceEventEmitter.emit(event, { endCoordinates }));

test('on Android, a screen gets all its height back when the keyboard closes', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  render(<KeyboardAvoidingView behavior="padding" />);
  await act(async () =>
    fireEvent(screen.root, 'layout', {
      persist: () => {},
      nativeEvent: { layout: { y: 0, height: HEIGHT } },
    }),
  );

  await keyboard('keyboardDidShow', { screenY: HEIGHT - 300, height: 252 });
  expect(screen.root).toHaveStyle({ paddingBottom: 300 });

  // Android gives the height between the bars as the closed keyboard's top.
  await keyboard('keyboardDidHide', {
    screenY: HEIGHT - SYSTEM_BARS,
    height: 0,
  });
  expect(screen.root).toHaveStyle({ paddingBottom: 0 });
});
