export const publishRoutes = {};
