export const PublishScreen = () => null;
