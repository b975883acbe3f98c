export const PrescriptionsScreen = () => null;
