export const createForumService = () => ({});
