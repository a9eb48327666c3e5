// What a member is told of a stored record. No account id ever leaves the server.

export const toRecord = (snapshot) => ({ id: snapshot.id, ...snapshot.data() });

export const isShown = (snapshot) => snapshot.exists && !snapshot.get('isHidden');

export const isShownTo = (uid, snapshot) =>
  isShown(snapshot) && !snapshot.get('reporterIds').includes(uid);

const viewAuthorship = (uid, record) => ({
  id: record.id,
  authorName: record.authorName,
  authorRole: record.authorRole,
  createdAt: record.createdAt.toDate().toISOString(),
  ...(record.authorId === uid && {
    isMine: true,
    clientId: record.clientId,
    revision: record.revision,
  }),
});

export const viewTopic = (uid, topic) => ({
  ...viewAuthorship(uid, topic),
  category: topic.category,
  title: topic.title,
  replyCount: topic.replyCount,
  isAnswered: topic.answerCount > 0,
});

export const viewPost = (uid, post) => ({
  ...viewAuthorship(uid, post),
  topicId: post.topicId,
  body: post.body,
  ...(post.isEdited && { isEdited: true }),
  ...(post.photo && { photo: post.photo, photoUrl: `forumPhoto/${post.id}` }),
});
