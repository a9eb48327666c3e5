export const forumRoutes = [
  {
    load: () => import('../../screens/Forum/index.js'),
    slices: ['forum'],
    titles: {
      Forum: 'home.forum',
      ForumTopic: 'forum.topic.title',
      ForumCompose: 'forum.compose.title',
      ForumAccount: 'forum.account.title',
    },
  },
];
