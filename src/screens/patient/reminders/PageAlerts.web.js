import { useSyncExternalStore } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { BUTTON_TITLES, BUTTONS } from '../../../../rules/reminderWording';
import { Button, IconButton } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Card, Column, Row } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { pageAlerts } from '../../../device/notifications';
import { palette, TOUCH_TARGET } from '../../../styles/theme';

const TITLES = { ...BUTTON_TITLES, tap: 'Open' };

const PageAlert = ({ reminder }) => (
  <Card role="alert" aria-label={reminder.title} style={styles.alert}>
    <Row gap={6}>
      <Icon name="bell-ring-outline" tone="accent" />
      <Column grow>
        <Text kind="heading">{reminder.title}</Text>
      </Column>
      <IconButton
        icon="close"
        label="Dismiss"
        onPress={() => pageAlerts.close(reminder)}
      />
    </Row>
    <Text>{reminder.body}</Text>
    <Row wrap gap={6}>
      {[...(BUTTONS[reminder.kind] ?? []), 'tap'].map(action => (
        <Button
          key={action}
          kind={action === 'taken' ? 'main' : 'outline'}
          title={TITLES[action]}
          onPress={() => pageAlerts.press(action, reminder)}
          style={styles.button}
        />
      ))}
    </Row>
  </Card>
);

/** Notifications in the page. They sit above the app, so they hide nothing and take no focus. */
export const PageAlerts = () => {
  const alerts = useSyncExternalStore(pageAlerts.watch, pageAlerts.read);
  return (
    alerts.length > 0 && (
      <ScrollView style={styles.tray} contentContainerStyle={styles.alerts}>
        {alerts.map(reminder => (
          <PageAlert key={reminder.id} reminder={reminder} />
        ))}
      </ScrollView>
    )
  );
};

const styles = StyleSheet.create({
  tray: { flexGrow: 0, maxHeight: '50%', backgroundColor: palette.accent },
  alerts: { padding: 8, gap: 8 },
  alert: { padding: 12, gap: 8 },
  button: { flexGrow: 1, minHeight: TOUCH_TARGET, paddingHorizontal: 8 },
});
