// A phone shows its own notifications over the open app.
export const PageAlerts = () => null;
