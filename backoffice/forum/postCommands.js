import { posts, topics } from '../../backend/config/database.js';
import { settlePost } from '../../backend/models/moderation.js';
import { ID_PATTERN } from '../../backend/models/posting.js';
import { toRecord } from '../../backend/models/views.js';
import { listAtMost, printable } from './listing.js';

async function describePost(snapshot) {
  const post = toRecord(snapshot);
  const title = (await topics.doc(post.topicId).get()).get('title');
  const place = post.id === post.topicId ? 'opens' : 'replies to';
  return [
    `${post.id}  ${post.isHidden ? 'hidden' : 'shown'}  open reports: ${post.openReports ?? 0}`,
    `  ${printable(post.authorName)} (${post.authorRole}) ${place} "${printable(title)}"`,
    `  ${printable(post.body)}${post.photo ? ' [photo]' : ''}`,
  ].join('\n');
}

const settle =
  (isHidden) =>
  async ({ target }) => {
    const id = target.toLowerCase();
    if (!ID_PATTERN.test(id) || !(await settlePost(id, isHidden))) {
      throw new Error(`No post has the id "${printable(target)}".`);
    }
    return describePost(await posts.doc(id).get());
  };

export const postCommands = {
  reports: ({ limit }) =>
    listAtMost(
      limit,
      posts.where('openReports', '>', 0).orderBy('openReports', 'desc'),
      describePost,
    ),
  hidden: ({ limit }) => listAtMost(limit, posts.where('isHidden', '==', true), describePost),
  hide: settle(true),
  restore: settle(false),
};
