import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { StyleSheet, View } from 'react-native';
import { tones } from '../styles/theme';

export const Icon = ({ name, tone = 'ink', size = 24 }) => (
  <MaterialDesignIcons
    name={name}
    size={size}
    color={tones[tone].color}
    aria-hidden
    accessibilityElementsHidden
    importantForAccessibility="no"
  />
);

export const RoundIcon = ({ name, tone = 'accent', size = 64 }) => (
  <View
    style={[
      styles.round,
      { width: size, height: size, backgroundColor: tones[tone].fill },
    ]}
  >
    <Icon name={name} tone={tone} size={Math.round(size * 0.55)} />
  </View>
);

const styles = StyleSheet.create({
  round: { borderRadius: 999, alignItems: 'center', justifyContent: 'center' },
});
