export const statementRoutes = {};
