import { createHash } from 'node:crypto';
import { FieldValue, GrpcStatus, Timestamp } from 'firebase-admin/firestore';
import { database, posts, topics } from '../config/database.js';
import { indexWords } from '../shared/topicSearch.js';
import { addPhoto, dropPhoto } from './photos.js';
import { isShown, toRecord, viewPost, viewTopic } from './views.js';

export const ID_PATTERN = /^[0-9a-f]{24}$/;

const deriveId = (...parts) =>
  createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 24);

const stamp = (member, clientId, revision = 0) => ({
  clientId,
  revision,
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

/** Only a later revision replaces a post, so a first text that arrives late undoes nothing. */
const correct = (postId, revision, rewrite) =>
  database.runTransaction(async (transaction) => {
    const post = await transaction.get(posts.doc(postId));
    if (isShown(post) && revision > (post.get('revision') ?? 0)) {
      rewrite(transaction, { revision, isEdited: true }, toRecord(post));
    }
  });

/** A retry's batch fails whole on its `create`, so it adds nothing and counts nothing twice. */
async function commitOnce(batch, uid, { topicId, postId, revision, rewrite }) {
  await batch.commit().catch(async (error) => {
    if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
    if (revision > 0) await correct(postId, revision, rewrite);
  });
  const [topic, post] = await database.getAll(topics.doc(topicId), posts.doc(postId));
  return isShown(post)
    ? { topic: viewTopic(uid, toRecord(topic)), post: viewPost(uid, toRecord(post)) }
    : { topic: null, post: null };
}

/** A topic and its first post share one id. */
export function addTopic(member, { clientId, revision, category, title, body, photo }) {
  const id = deriveId('topic', member.id, clientId);
  const origin = stamp(member, clientId, revision);
  const heading = { category, title, words: indexWords({ title, body }) };
  const addContent = (writes) => ({ body, photo: photo ? addPhoto(writes, id, photo) : null });

  function rewrite(transaction, marks, stored) {
    dropPhoto(transaction, stored);
    transaction.update(topics.doc(id), { ...marks, ...heading });
    transaction.update(posts.doc(id), { ...marks, ...addContent(transaction) });
  }

  const batch = database.batch();
  batch.create(topics.doc(id), { ...origin, ...heading, replyCount: 0, answerCount: 0 });
  batch.create(posts.doc(id), { ...origin, topicId: id, ...addContent(batch) });
  return commitOnce(batch, member.id, { topicId: id, postId: id, revision, rewrite });
}

export async function addReply(member, { clientId, revision, topicId, body }) {
  const topic = await topics.doc(topicId).get();
  if (!isShown(topic)) return null;
  const postId = deriveId('reply', member.id, clientId, topicId);
  const isAnswer = topic.get('authorId') !== member.id;
  const reply = { ...stamp(member, clientId, revision), topicId, body, isAnswer };
  const rewrite = (transaction, marks) => transaction.update(posts.doc(postId), { ...marks, body });
  const batch = database
    .batch()
    .create(posts.doc(postId), reply)
    .update(topic.ref, countReply(reply, 1));
  return commitOnce(batch, member.id, { topicId, postId, revision, rewrite });
}
