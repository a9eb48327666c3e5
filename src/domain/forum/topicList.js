import { hasEveryTerm, indexWords, queryTerms } from '../../../backend/shared/topicSearch.js';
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

/**
 * The server's topics, brought up to date with what was read or written since they came. Without
 * them (`fetched` is undefined), those of the cache.
 */
export function listTopics({ topics, threads, reportedIds }, search, fetched) {
  const cached = searchCache({ topics, threads }, search);
  const isJustSent = (topic) => topic.isMine && topic.createdAt > (fetched[0]?.createdAt ?? '');
  const listed = fetched
    ? mergeById(
        fetched.map((topic) => topics[topic.id] ?? topic),
        cached.filter(isJustSent),
      )
    : cached;
  return listed
    .filter((topic) => fitsFilters(topic, search) && !reportedIds.includes(topic.id))
    .sort(newestFirst);
}
