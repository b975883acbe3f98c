export const Barcode = () => null;
