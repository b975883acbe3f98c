import { StyleSheet } from 'react-native';
import { palette } from '../styles/theme';
import { Row } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** `tabs` is a list of { value, label }. */
export const FilterTabs = ({ tabs, value, onChange }) => (
  <Row role="tablist" wrap gap={0} style={styles.tabs}>
    {tabs.map(tab => (
      <Tappable
        key={tab.value}
        role="tab"
        aria-selected={tab.value === value}
        onPress={() => onChange(tab.value)}
        style={[styles.tab, tab.value === value && styles.chosen]}
      >
        <Text bold tone={tab.value === value ? 'accent' : 'muted'}>
          {tab.label}
        </Text>
      </Tappable>
    ))}
  </Row>
);

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: 16 },
  tab: {
    paddingHorizontal: 14,
    borderBottomWidth: 3,
    borderColor: palette.paper,
  },
  chosen: { borderColor: palette.accent },
});
