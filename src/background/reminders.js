import { handleInBackground } from '../device/notifications';
import { answer } from '../reminders/answer';

export const registerReminderHandler = () => handleInBackground(answer);
