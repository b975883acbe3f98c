export const StaffAccountScreen = () => null;
