export const forumRoutes = [];
