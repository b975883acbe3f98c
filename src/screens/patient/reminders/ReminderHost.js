export const ReminderHost = () => null;
