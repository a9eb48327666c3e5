import { hasEveryTerm, indexWords, queryTerms } from '../../../backend/shared/topicSearch.js';
import { indexById } from '../../utils/lists.js';
import { byCreation, mergeById } from './cache.js';

export const newestFirst = (a, b) => byCreation(b, a);

const fitsFilters = (topic, { category, filter }) =>
  !topic.isGone &&
  (!category || topic.category === category) &&
  (filter !== 'unanswered' || !topic.isAnswered) &&
  (filter !== 'mine' || Boolean(topic.isMine));

/** The server's search and filters, on what the phone holds. */
export function searchCache({ topics, threads }, search) {
  const terms = queryTerms(search.query);
  const wordsOf = ({ id, title }) => indexWords({ title, body: threads[id]?.posts[0]?.body });
  return Object.values(topics).filter(
    (topic) => fitsFilters(topic, search) && (!terms.length || hasEveryTerm(wordsOf(topic), terms)),
  );
}

/** The server's pages, with what the phone has learnt or sent since it asked for them. */
function updatePages(cache, search, pages) {
  const fetched = pages
    .flatMap((page) => page.topics)
    .map((topic) => cache.topics[topic.id] ?? topic);
  const isJustSent = ({ isMine, seen, createdAt }) =>
    isMine && seen > pages[0].askedAt && createdAt > (pages[0].topics[0]?.createdAt ?? '');
  const topics = indexById(Object.values(cache.topics).filter(isJustSent));
  return mergeById(fetched, searchCache({ ...cache, topics }, search));
}

/** The topics to show: the server's, or the cache's until a page has come. */
export function listTopics(forum, search, pages = []) {
  return (pages.length ? updatePages(forum, search, pages) : searchCache(forum, search))
    .filter((topic) => fitsFilters(topic, search) && !forum.reportedIds.includes(topic.id))
    .sort(newestFirst);
}
