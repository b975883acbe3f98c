export const accountRoutes = {};
export const signInRoutes = {};
