export const createDevForumService = () => ({});
