import { Platform } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  daysFrom,
  localDate,
  localTime,
  shortDate,
} from '../../../../rules/dates';
import { slotLabel } from '../../../../rules/wording';
import { Button } from '../../../components/Button';
import { RoundIcon } from '../../../components/Icon';
import { Card, Column, Row } from '../../../components/layout';
import { Loading } from '../../../components/Loading';
import { Text } from '../../../components/Text';
import { toast } from '../../../components/toast';
import { useTask } from '../../../hooks/useTask';
import { selectToday, selectZone } from '../../../redux/slices/deviceSlice';
import { selectSlots } from '../../../redux/slices/notebookSlice';
import { selectReminders } from '../../../redux/slices/remindersSlice';
import {
  sendTestReminder,
  TEST_AFTER_SECONDS,
} from '../../../redux/thunks/reminders';

const Cover = ({ next, until, isWhole }) => {
  const today = useSelector(selectToday);
  const zone = useSelector(selectZone);
  const label = slotLabel(next.slot, useSelector(selectSlots));
  const date = localDate(next.at, zone);
  const day =
    ['Today', 'Tomorrow'][daysFrom(today, date)] ?? shortDate(date, today);
  const lastDay = shortDate(localDate(until, zone), today);
  return (
    <>
      <Row gap={12}>
        <RoundIcon name="alarm" size={52} />
        <Column grow gap={0}>
          <Text kind="title">{`${day} at ${localTime(next.at, zone)}`}</Text>
          <Text tone="muted">
            {next.kind === 'snooze' ? `${label}, snoozed` : label}
          </Text>
        </Column>
      </Row>
      <Text>
        {isWhole
          ? `Alarms are set until ${lastDay}, the last day that needs one.`
          : `Alarms are set until ${lastDay}. Opening the app sets more.`}
      </Text>
    </>
  );
};

export const NextAlarmCard = () => {
  const dispatch = useDispatch();
  const { checked, cover, error } = useSelector(selectReminders);
  const test = useTask(async () => {
    await dispatch(sendTestReminder());
    toast(`A test reminder comes in ${TEST_AFTER_SECONDS} seconds.`);
  });
  if (!checked) {
    return <Loading rows={1} />;
  }
  // After a failure, nobody knows what is set. The banner above says so.
  if (error) {
    return null;
  }

  return (
    <Card title="Next alarm">
      {cover ? (
        <Cover {...cover} />
      ) : (
        <Text>
          None is set. Add a medicine, and keep its reminder and its times on.
        </Text>
      )}
      {Platform.OS === 'web' && (
        <Text bold>
          In a browser, reminders show only while this page is open.
        </Text>
      )}
      <Button
        kind="outline"
        icon="bell-ring-outline"
        title="Send a test reminder"
        busy={test.busy}
        onPress={test.run}
      />
    </Card>
  );
};
