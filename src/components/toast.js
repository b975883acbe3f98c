import {
  AccessibilityInfo,
  Keyboard,
  Platform,
  StyleSheet,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { COLUMN_WIDTH, palette, radius } from '../styles/theme';
import { explain } from '../utils/explain';
import { Row } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

let isFailure = false;

const show = (message, props) => {
  isFailure = Boolean(props.failed);
  // The library lifts a toast over the keyboard on iOS alone.
  if (Platform.OS === 'android') {
    Keyboard.dismiss();
  }
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({ type: 'line', text1: message, props, visibilityTime: 7000 });
};

export const toastError = error => show(explain(error), { failed: true });

/** Put a name last, as a long one is cut short. `undo`, when given, is an async function offered beside the message. */
export const toast = (message, undo) => show(message, { undo });

/** On another screen, a confirmation or its Undo would seem to be about that one. A failure stays. */
export const hideConfirmation = () => {
  if (!isFailure) {
    Toast.hide();
  }
};

const ToastLine = ({ isVisible, text1, props: { failed, undo } }) =>
  isVisible && (
    <Row
      role={failed ? 'alert' : 'status'}
      style={[styles.line, failed && styles.failed]}
    >
      <Text
        tone="inverse"
        numberOfLines={failed ? undefined : 6}
        style={styles.message}
      >
        {text1}
      </Text>
      <Tappable
        style={styles.button}
        onPress={() => {
          Toast.hide();
          undo?.().catch(toastError);
        }}
      >
        <Text bold tone="inverse" style={undo && styles.undo}>
          {undo ? 'Undo' : 'OK'}
        </Text>
      </Tappable>
    </Row>
  );

const LAYOUTS = { line: ToastLine };

// Sliding in, a toast and its Undo would cross the tabs and take a tap meant for them.
const AT_ONCE = { type: 'timing', duration: 0 };

export const ToastHost = () => (
  <Toast
    config={LAYOUTS}
    type="line"
    position="bottom"
    animationConfig={AT_ONCE}
    bottomOffset={useSafeAreaInsets().bottom + 84}
  />
);

const styles = StyleSheet.create({
  line: {
    width: '92%',
    maxWidth: COLUMN_WIDTH - 32,
    paddingLeft: 16,
    borderRadius: radius.card,
    backgroundColor: palette.ink,
  },
  failed: { backgroundColor: palette.bad },
  message: { flex: 1, marginVertical: 12 },
  button: { paddingHorizontal: 16, alignSelf: 'stretch' },
  undo: { color: palette.accent },
});
