export const DispensedBy = () => null;
