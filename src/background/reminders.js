export const registerReminderHandler = () => {};
