export const OpenRecordScreen = () => null;
