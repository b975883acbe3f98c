import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/Icon';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { hideConfirmation } from '../components/toast';
import { palette, SOFT_SHADOW } from '../styles/theme';

export const TabBar = ({ state, descriptors, navigation, insets }) => (
  <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
    {state.routes.map((route, place) => {
      const { title, icon } = descriptors[route.key].options;
      const active = place === state.index;
      const tone = active ? 'accent' : 'muted';
      return (
        <Tappable
          key={route.key}
          role="tab"
          label={title}
          aria-selected={active}
          onPress={() => {
            hideConfirmation();
            navigation.navigate(route.name);
          }}
          style={styles.tab}
        >
          {active && <View style={styles.marker} />}
          <Icon name={icon} tone={tone} size={26} />
          <Text kind="fixed" tone={tone} bold>
            {title}
          </Text>
        </Tappable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: palette.paper,
    boxShadow: SOFT_SHADOW,
  },
  tab: {
    flexGrow: 1,
    minWidth: 72,
    alignItems: 'center',
    gap: 2,
    minHeight: 66,
  },
  marker: {
    position: 'absolute',
    top: 0,
    width: 56,
    height: 4,
    borderBottomLeftRadius: 4,
    borderBottomRightRadius: 4,
    backgroundColor: palette.accent,
  },
});
