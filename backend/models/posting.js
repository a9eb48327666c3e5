import { createHash } from 'node:crypto';
import { FieldValue, GrpcStatus, Timestamp } from 'firebase-admin/firestore';
import { database, posts, topics } from '../config/database.js';
import { indexWords } from '../shared/topicSearch.js';
import { addPhoto } from './photos.js';
import { isShown, toRecord, viewPost, viewTopic } from './views.js';

export const ID_PATTERN = /^[0-9a-f]{24}$/;

const deriveId = (...parts) =>
  createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 24);

const stamp = (member, clientId) => ({
  clientId,
  authorId: member.id,
  authorName: member.displayName,
  authorRole: member.role,
  createdAt: Timestamp.now(),
  isHidden: false,
  reporterIds: [],
});

/** A topic's counts when a reply appears (1) or goes (-1). The asker's own reply is no answer. */
export const countReply = (reply, step) => ({
  replyCount: FieldValue.increment(step),
  answerCount: FieldValue.increment(reply.isAnswer ? step : 0),
});

/** A retry's batch fails whole on its `create`, so it changes nothing and gets the same answer. */
async function commitOnce(batch, uid, { topicId, postId }) {
  await batch.commit().catch((error) => {
    if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
  });
  const [topic, post] = await database.getAll(topics.doc(topicId), posts.doc(postId));
  return isShown(post)
    ? { topic: viewTopic(uid, toRecord(topic)), post: viewPost(uid, toRecord(post)) }
    : { topic: null, post: null };
}

/** A topic and its first post share one id. */
export function addTopic(member, { clientId, category, title, body, photo }) {
  const id = deriveId('topic', member.id, clientId);
  const origin = stamp(member, clientId);
  const batch = database.batch();
  batch.create(topics.doc(id), {
    ...origin,
    category,
    title,
    words: indexWords({ title, body }),
    replyCount: 0,
    answerCount: 0,
  });
  batch.create(posts.doc(id), {
    ...origin,
    topicId: id,
    body,
    ...(photo && { photo: addPhoto(batch, id, photo) }),
  });
  return commitOnce(batch, member.id, { topicId: id, postId: id });
}

export async function addReply(member, { clientId, topicId, body }) {
  const topic = await topics.doc(topicId).get();
  if (!isShown(topic)) return null;
  const postId = deriveId('reply', member.id, clientId, topicId);
  const isAnswer = topic.get('authorId') !== member.id;
  const reply = { ...stamp(member, clientId), topicId, body, isAnswer };
  const batch = database
    .batch()
    .create(posts.doc(postId), reply)
    .update(topic.ref, countReply(reply, 1));
  return commitOnce(batch, member.id, { topicId, postId });
}
