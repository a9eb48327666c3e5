import { database, posts, topics } from '../config/database.js';
import { REPORTS_TO_HIDE } from '../config/settings.js';
import { countReply } from './posting.js';
import { toRecord } from './views.js';

// Keeps a much-reported post's document small. Later reporters' phones still hide it.
const MAX_REPORTERS = 200;

/** Applies `decide`'s changes to a post, and keeps its topic in step. Null if there is no post. */
const changePost = (postId, decide) =>
  database.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(posts.doc(postId));
    if (!snapshot.exists) return null;
    const post = toRecord(snapshot);
    const changes = decide(post);
    const { isHidden, reporterIds } = { ...post, ...changes };
    if (!changes) return { isHidden };

    transaction.update(snapshot.ref, changes);
    const topic = topics.doc(post.topicId);
    if (post.id === post.topicId) transaction.update(topic, { isHidden, reporterIds });
    else if (isHidden !== post.isHidden)
      transaction.update(topic, countReply(post, isHidden ? -1 : 1));
    return { isHidden };
  });

export const addReport = (member, postId) =>
  changePost(postId, ({ isHidden, reporterIds, authorRole, openReports = 0 }) => {
    const isAdvisor = member.role === 'advisor';
    if (isHidden) return null;
    if (reporterIds.includes(member.id) || reporterIds.length >= MAX_REPORTERS) {
      return isAdvisor && openReports > 0 ? { isHidden: true } : null;
    }
    return {
      reporterIds: [...reporterIds, member.id],
      openReports: openReports + 1,
      // Accounts are free to make, so producers alone cannot silence an advisor.
      isHidden: isAdvisor || (authorRole !== 'advisor' && openReports + 1 >= REPORTS_TO_HIDE),
    };
  });

/** A moderator's decision. It closes the reports so far, whose authors cannot report again. */
export const settlePost = (postId, isHidden) =>
  changePost(postId, () => ({ isHidden, openReports: 0 }));
