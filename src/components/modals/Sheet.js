import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  COLUMN_WIDTH,
  ORIENTATIONS,
  palette,
  radius,
} from '../../styles/theme';
import { IconButton } from '../Button';
import { Column, Row } from '../layout';
import { Heading } from '../Text';

// The library's own background is announced as a slider.
const Paper = ({ style }) => <View style={[style, styles.paper]} />;

/**
 * A sheet from the bottom, open for as long as it is rendered. The Modal gives
 * it Android's back button, Escape and a focus trap. iOS shows one Modal at a
 * time and toasts lie under it, so open no second sheet and show errors inside.
 */
export const Sheet = ({ title, bare = false, onClose, children }) => {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <GestureHandlerRootView style={styles.column}>
          <Pressable
            accessible={false}
            focusable={false}
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          <BottomSheet
            // A new question slides in afresh, so that a double tap cannot answer it.
            key={title}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enableContentPanningGesture={false}
            // Leaves no spare room under the sheet, which a browser scrolls into on focus.
            overDragResistanceFactor={0}
            handleComponent={null}
            backgroundComponent={Paper}
            topInset={insets.top + 24}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <Column
                style={[styles.content, { paddingBottom: insets.bottom + 20 }]}
              >
                {!bare && (
                  <Row>
                    <Heading kind="title" style={styles.title}>
                      {title}
                    </Heading>
                    <IconButton icon="close" label="Close" onPress={onClose} />
                  </Row>
                )}
                {children}
              </Column>
            </BottomSheetScrollView>
          </BottomSheet>
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
  },
  paper: {
    backgroundColor: palette.paper,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  content: { paddingHorizontal: 16, paddingTop: 12 },
  title: { flex: 1 },
});
