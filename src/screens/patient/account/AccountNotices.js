export const AccountNotices = () => null;
