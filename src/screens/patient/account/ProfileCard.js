export const ProfileCard = () => null;
