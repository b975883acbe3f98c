import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import {
  FlatList,
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTask } from '../hooks/useTask';
import { palette } from '../styles/theme';
import { IconButton } from './Button';
import { Column, Row } from './layout';
import { Text } from './Text';

/**
 * Every screen's frame: a header, a scrolling body clear of the keyboard and
 * the safe areas, and an optional pinned `footer`. `actions` sit right of the
 * title and `below` under it. With `list` (FlatList props), children go above
 * the list. A screen that is not a tab gets a Back button.
 */
export const Screen = ({
  title,
  actions,
  below,
  footer,
  list,
  onRefresh,
  scrollRef,
  children,
}) => {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const refresh = useTask(onRefresh);
  const bottom = isTab ? 0 : insets.bottom;
  const body = {
    ref: scrollRef,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [
      styles.body,
      !footer && { paddingBottom: bottom + TOAST_ROOM },
    ],
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={refresh.busy}
        onRefresh={refresh.run}
        colors={[palette.accent]}
      />
    ),
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        { paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={[styles.head, { paddingTop: insets.top }]}>
        <Row spread gap={4} style={styles.titleRow}>
          <Row gap={0}>
            {!isTab && (
              <View style={styles.back}>
                <IconButton
                  icon="arrow-left"
                  label="Back"
                  onPress={navigation.goBack}
                />
              </View>
            )}
            <Text kind="title" role="heading" aria-level={1}>
              {title}
            </Text>
          </Row>
          {actions && (
            <Row wrap gap={0}>
              {actions}
            </Row>
          )}
        </Row>
        {below}
      </View>
      {list ? (
        <FlatList
          {...body}
          ListHeaderComponent={children ? <Column>{children}</Column> : null}
          {...list}
        />
      ) : (
        <ScrollView {...body}>{children}</ScrollView>
      )}
      {footer && (
        <Column gap={8} style={[styles.foot, { paddingBottom: bottom + 12 }]}>
          {footer}
        </Column>
      )}
    </KeyboardAvoidingView>
  );
};

// The last row can always be scrolled out from under a toast.
const TOAST_ROOM = 88;

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.ground },
  head: {
    backgroundColor: palette.paper,
    borderBottomWidth: 1,
    borderColor: palette.hairline,
  },
  titleRow: {
    minHeight: 64,
    paddingLeft: 16,
    paddingRight: 12,
    paddingVertical: 8,
  },
  back: { marginLeft: -12 },
  body: { padding: 16, gap: 12 },
  foot: {
    paddingHorizontal: 16,
    paddingTop: 12,
    backgroundColor: palette.paper,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
});
