import { StyleSheet, TextInput } from 'react-native';
import { palette, radius, TOUCH_TARGET, type } from '../styles/theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Row } from './layout';

export const SearchBox = ({ label, value, onChange, onFocus }) => (
  <Row gap={4} style={styles.box}>
    <Icon name="magnify" tone="muted" />
    <TextInput
      role="searchbox"
      aria-label={label}
      placeholder={label}
      placeholderTextColor={palette.muted}
      autoCorrect={false}
      enterKeyHint="search"
      value={value}
      onChangeText={onChange}
      onFocus={onFocus}
      style={styles.words}
    />
    {value !== '' && (
      <IconButton
        icon="close"
        label="Clear search"
        tone="muted"
        onPress={() => onChange('')}
      />
    )}
  </Row>
);

const styles = StyleSheet.create({
  box: {
    paddingLeft: 12,
    borderRadius: radius.card,
    backgroundColor: palette.paper,
  },
  words: {
    ...type.body,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 6,
    borderRadius: radius.card,
    color: palette.ink,
    outlineColor: palette.accent,
  },
});
