export const gameRoutes = [];
