export const sharedRecordRoutes = {};
