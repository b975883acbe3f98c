import { View } from 'react-native';
import Bar from 'react-native-progress/Bar';
import { palette } from '../styles/theme';
import { Column } from './layout';
import { Text } from './Text';

/** `share` runs from 0 to 1. */
export const ProgressBar = ({ label, share }) => (
  <Column gap={6}>
    <Text bold>{label}</Text>
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(share * 100)}
    >
      <Bar
        progress={share}
        animated={false}
        width={null}
        height={8}
        borderWidth={0}
        color={palette.accent}
        unfilledColor={palette.track}
      />
    </View>
  </Column>
);
