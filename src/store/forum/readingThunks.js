import { byCreation, findMissing } from '../../domain/forum/cache.js';
import { troubleOf } from '../../domain/forum/sending.js';
import { newestFirst, searchCache } from '../../domain/forum/topicList.js';
import { changeWithPhotos } from './forumPhotos.js';
import {
  selectForum,
  selectMember,
  threadReceived,
  topicFoundGone,
  topicsReceived,
} from './forumSlice.js';

const idsOf = (records) => records.map(({ id }) => id);

/** An answer that comes after sign-out is dropped. */
const cache = (action) => (dispatch, getState) =>
  selectMember(getState()) && dispatch(changeWithPhotos(action));

/** `search` is { category, filter, query }. Gives a page, and caches its topics. */
export const fetchTopics =
  (search, after) =>
  async (dispatch, getState, { forum }) => {
    const before = selectForum(getState());
    const { topics, cursor } = await forum.listTopics({ ...search, cursor: after });
    // A topic can be missing from a search, or from Unanswered, without having been hidden.
    const showsHiding = !after && !search.query && search.filter !== 'unanswered';
    const known = showsHiding ? searchCache(before, search) : [];
    const missingIds = idsOf(findMissing(known, { page: topics, cursor }, newestFirst));
    await dispatch(cache(topicsReceived({ topics, missingIds })));
    return { topics, cursor, askedAt: before.visits };
  };

/** A first page starts the cached thread again, but for the member's own posts beyond it. */
export const fetchThread =
  (topicId, after) =>
  async (dispatch, getState, { forum }) => {
    const known = after ? [] : (selectForum(getState()).threads[topicId]?.posts ?? []);
    try {
      const { topic, posts, cursor } = await forum.getTopic({ topicId, cursor: after });
      const staleIds = idsOf([
        ...known.filter(({ isMine }) => !isMine),
        ...findMissing(known, { page: posts, cursor }, byCreation),
      ]);
      await dispatch(cache(threadReceived({ topic, posts, cursor, staleIds })));
    } catch (error) {
      if (troubleOf(error) !== 'gone') throw error;
      dispatch(topicFoundGone(topicId));
    }
  };
