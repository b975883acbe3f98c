import { useDispatch, useSelector } from 'react-redux';
import { Notice } from '../../../components/Notice';
import { toastError } from '../../../components/toast';
import { selectReminders } from '../../../redux/slices/remindersSlice';
import { checkReminders, clearObstacle } from '../../../redux/thunks/reminders';

const OFF = 'Notifications are off';
const SETTINGS = 'Open settings';
const ALLOW = 'Allow notifications';
const CANNOT_RING = 'Reminders cannot ring until you allow them.';
const PAGE_ONLY = 'Reminders show only on this page.';

// Each is [title, explanation, button].
const WORDS = {
  unasked: [OFF, CANNOT_RING, ALLOW],
  notifications: [OFF, CANNOT_RING, SETTINGS],
  channel: [
    'Medicine reminders are off',
    "They cannot ring until you turn them on in this phone's settings.",
    SETTINGS,
  ],
  sound: [
    'Reminders are silent',
    "Turn their sound on in this phone's settings.",
    SETTINGS,
  ],
  exactAlarms: [
    'Reminders may ring late',
    'They are set, but ring on the minute only if you allow "Alarms & reminders".',
    'Open alarm settings',
  ],
  browserUnasked: [OFF, PAGE_ONLY, ALLOW],
  browser: [
    OFF,
    `${PAGE_ONLY} You can allow notifications in your browser's site settings.`,
  ],
};

/** A banner for each setting that keeps reminders from ringing, with the way to it. */
export const Obstacles = () => {
  const dispatch = useDispatch();
  return useSelector(selectReminders).obstacles.map(name => {
    const [title, explanation, button] = WORDS[name];
    const onPress = () => dispatch(clearObstacle(name)).catch(toastError);
    return (
      <Notice
        key={name}
        icon="bell-off-outline"
        title={title}
        actions={button && [{ title: button, onPress }]}
      >
        {explanation}
      </Notice>
    );
  });
};

export const ReminderFailure = () => {
  const dispatch = useDispatch();
  const { error } = useSelector(selectReminders);
  const onPress = () => dispatch(checkReminders());
  return (
    error && (
      <Notice
        tone="bad"
        title="Reminders could not be updated"
        actions={[{ title: 'Update reminders', onPress }]}
      >
        {error}
      </Notice>
    )
  );
};
