import { StyleSheet } from 'react-native';
import { radius, tones } from '../styles/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';

const ICONS = { bad: 'alert-circle-outline', good: 'check-circle-outline' };

/** A banner; one with the tone "bad" is an alert. `actions` is a list of Button props. */
export const Notice = ({
  tone = 'accent',
  icon,
  title,
  children,
  actions = [],
}) => (
  <Row
    role={tone === 'bad' ? 'alert' : 'status'}
    gap={10}
    style={[
      styles.notice,
      {
        backgroundColor: tones[tone].fill,
        borderColor: `${tones[tone].color}40`,
      },
    ]}
  >
    <Icon name={icon ?? ICONS[tone] ?? 'information-outline'} tone={tone} />
    <Column grow gap={2}>
      {title && (
        <Text bold tone={tone}>
          {title}
        </Text>
      )}
      {children ? <Text>{children}</Text> : null}
      {actions.length > 0 && (
        <Row wrap style={styles.actions}>
          {actions.map(action => (
            <Button key={action.title} kind="outline" {...action} />
          ))}
        </Row>
      )}
    </Column>
  </Row>
);

const styles = StyleSheet.create({
  notice: {
    alignItems: 'flex-start',
    padding: 14,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  actions: { marginTop: 8 },
});
