export const PharmacyImport = () => null;
