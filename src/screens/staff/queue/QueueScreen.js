export const QueueScreen = () => null;
