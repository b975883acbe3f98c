import { StyleSheet } from 'react-native';
import { radius, tones } from '../styles/theme';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

export const Badge = ({ text, icon, tone = 'accent' }) => (
  <Row gap={4} style={[styles.badge, { backgroundColor: tones[tone].fill }]}>
    {icon && <Icon name={icon} tone={tone} size={16} />}
    <Text kind="detail" tone={tone} bold>
      {text}
    </Text>
  </Row>
);

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: radius.badge,
  },
});
