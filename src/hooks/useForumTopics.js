import { useCallback, useEffect, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { listTopics } from '../domain/forum/topicList.js';
import { selectForum } from '../store/forum/forumSlice.js';
import { fetchThread, fetchTopics } from '../store/forum/readingThunks.js';
import { sendQueued } from '../store/forum/sender.js';
import { useForumPages } from './useForumPages.js';

export function useTopicList({ category, filter, query }) {
  const dispatch = useDispatch();
  const forum = useSelector(selectForum);
  const search = useMemo(() => ({ category, filter, query }), [category, filter, query]);
  const { pages, ...request } = useForumPages(
    useCallback((cursor) => dispatch(fetchTopics(search, cursor)), [dispatch, search]),
  );

  useEffect(() => {
    dispatch(sendQueued());
  }, [dispatch]);

  const topics = useMemo(() => listTopics(forum, search, pages), [forum, pages, search]);
  return { ...request, topics, cursor: pages.at(-1)?.cursor };
}

export function useThread(topicId) {
  const dispatch = useDispatch();
  const { topics, threads, outbox, reportedIds } = useSelector(selectForum);
  const request = useForumPages(
    useCallback((cursor) => dispatch(fetchThread(topicId, cursor)), [dispatch, topicId]),
  );
  const { posts = [], cursor } = threads[topicId] ?? {};
  return {
    ...request,
    cursor,
    topic: topics[topicId],
    isGone: Boolean(topics[topicId]?.isGone) || reportedIds.includes(topicId),
    posts: posts.filter(({ id }) => !reportedIds.includes(id)),
    unsent: outbox.filter((item) => item.topicId === topicId),
  };
}
