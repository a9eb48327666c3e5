export const farmRoutes = [];
