export const prescriptionRoutes = {};
