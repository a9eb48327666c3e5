export const forumRoutes = [
  {
    area: 'Forum',
    slices: ['forum'],
    titles: {
      Forum: 'home.forum',
      ForumTopic: 'forum.topic.title',
      ForumCompose: 'forum.compose.title',
      ForumAccount: 'forum.account.title',
    },
  },
];
