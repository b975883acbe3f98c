import { useDispatch, useSelector } from 'react-redux';
import { FOLLOW_UP_MINUTES } from '../../../../rules/reminderPlan';
import { Choices } from '../../../components/form/Choices';
import { Toggle } from '../../../components/form/Toggle';
import { Card } from '../../../components/layout';
import { Screen } from '../../../components/Screen';
import { toastError } from '../../../components/toast';
import { selectPreferences } from '../../../redux/slices/notebookSlice';
import { changePreferences } from '../../../redux/thunks/reminders';
import { BatteryCard } from './BatteryCard';
import { NextAlarmCard } from './NextAlarmCard';
import { Obstacles, ReminderFailure } from './Obstacles';
import { TimesCard } from './TimesCard';

const SNOOZES = [5, 10, 15].map(value => ({ value, label: `${value} min` }));

export const RemindersScreen = () => {
  const dispatch = useDispatch();
  const preferences = useSelector(selectPreferences);
  const bind = name => ({
    value: preferences[name],
    onChange: value =>
      dispatch(changePreferences({ [name]: value })).catch(toastError),
  });

  return (
    <Screen title="Reminders">
      <ReminderFailure />
      <Obstacles />
      <NextAlarmCard />
      <TimesCard />
      <Card title="When a reminder rings">
        <Choices
          label="Snooze length"
          options={SNOOZES}
          {...bind('snoozeMin')}
        />
        <Toggle
          label="Follow-up"
          detail={`Ring again if a dose is still unmarked after ${FOLLOW_UP_MINUTES} minutes.`}
          {...bind('followUp')}
        />
        <Toggle
          label="Show medicine names"
          detail="Anyone who sees your lock screen could read the names and amounts."
          {...bind('showNames')}
        />
      </Card>
      <BatteryCard />
    </Screen>
  );
};
