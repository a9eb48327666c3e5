import { posts, topics } from '../config/database.js';
import { POSTS_PER_PAGE, SEARCH_WINDOW, TOPICS_PER_PAGE } from '../config/settings.js';
import { hasEveryTerm, queryTerms } from '../shared/topicSearch.js';
import { readPage } from './paging.js';
import { isShownTo, toRecord, viewPost, viewTopic } from './views.js';

/** Each mix of these filters needs its own index in config/firestore.indexes.json. */
export async function findTopics(uid, { category, filter, query, cursor }) {
  const terms = queryTerms(query);
  const found = await readPage(topics, {
    filters: [
      terms.length > 0 && ['words', 'array-contains-any', terms[0]],
      ['isHidden', '==', false],
      category && ['category', '==', category],
      filter === 'unanswered' && ['answerCount', '==', 0],
      filter === 'mine' && ['authorId', '==', uid],
    ].filter(Boolean),
    direction: 'desc',
    cursor,
    size: TOPICS_PER_PAGE,
    window: terms.length > 1 ? SEARCH_WINDOW : TOPICS_PER_PAGE,
    isWanted: (topic) => isShownTo(uid, topic) && hasEveryTerm(topic.get('words'), terms),
  });
  return {
    topics: found.page.map((topic) => viewTopic(uid, toRecord(topic))),
    cursor: found.cursor,
  };
}

export async function findThread(uid, { topicId, cursor }) {
  const topic = await topics.doc(topicId).get();
  if (!isShownTo(uid, topic)) return null;
  const found = await readPage(posts, {
    filters: [
      ['topicId', '==', topicId],
      ['isHidden', '==', false],
    ],
    direction: 'asc',
    cursor,
    size: POSTS_PER_PAGE,
    isWanted: (post) => isShownTo(uid, post),
  });
  return {
    topic: viewTopic(uid, toRecord(topic)),
    posts: found.page.map((post) => viewPost(uid, toRecord(post))),
    cursor: found.cursor,
  };
}
