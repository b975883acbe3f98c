import { useNavigation } from '@react-navigation/native';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/Button';
import { Column } from '../../components/layout';
import { Text } from '../../components/Text';
import { palette, radius } from '../../styles/theme';
import { NotebookDrawing } from './NotebookDrawing';

/** Welcome and sign-in: an orange head with a drawing, and the form below. `compact` adds Back. */
export const EntryFrame = ({ title, compact = false, children }) => {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grow}
      >
        <View
          style={[
            styles.head,
            !compact && styles.grow,
            { paddingTop: insets.top + 16 },
          ]}
        >
          <NotebookDrawing height={compact ? 110 : 210} />
          {compact && (
            <View style={[styles.back, { top: insets.top + 8 }]}>
              <IconButton
                icon="arrow-left"
                label="Back"
                onPress={navigation.goBack}
              />
            </View>
          )}
        </View>
        <Column style={[styles.form, { paddingBottom: insets.bottom + 24 }]}>
          <Text kind="display" role="heading" aria-level={1}>
            {title}
          </Text>
          {children}
        </Column>
      </ScrollView>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.paper },
  grow: { flexGrow: 1 },
  head: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 16,
    backgroundColor: palette.accent,
    borderBottomLeftRadius: radius.head,
    borderBottomRightRadius: radius.head,
  },
  back: { position: 'absolute', left: 4 },
  form: { padding: 24 },
});
