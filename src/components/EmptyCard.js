import { StyleSheet } from 'react-native';
import { Button } from './Button';
import { RoundIcon } from './Icon';
import { Card } from './layout';
import { Heading, Text } from './Text';

/** `action` holds Button props for what to do next. */
export const EmptyCard = ({ icon, title, children, action }) => (
  <Card style={styles.card}>
    <RoundIcon name={icon} size={72} />
    <Heading center>{title}</Heading>
    {children && (
      <Text center tone="muted">
        {children}
      </Text>
    )}
    {action && <Button {...action} style={styles.action} />}
  </Card>
);

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: 28 },
  action: { alignSelf: 'stretch', marginTop: 4 },
});
