export const startReminderListeners = () => {};
