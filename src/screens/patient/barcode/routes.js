export const barcodeRoutes = {};
