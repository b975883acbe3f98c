export const DispensingNotices = () => null;
