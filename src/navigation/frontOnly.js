import { useIsFocused } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';

const FrontOnly = ({ children }) => (
  <View style={[styles.screen, !useIsFocused() && styles.behind]}>
    {children}
  </View>
);

/** A screen layout that keeps a browser's Tab key out of the screens behind. */
export const frontOnly =
  Platform.OS === 'web'
    ? ({ children }) => <FrontOnly>{children}</FrontOnly>
    : undefined;

const styles = StyleSheet.create({
  screen: { flex: 1 },
  behind: { visibility: 'hidden' },
});
