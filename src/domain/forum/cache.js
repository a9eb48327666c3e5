export const CACHED_TOPICS = 300;
export const CACHED_THREADS = 50;
export const CACHED_CHARACTERS = 400000;

// What a post's author, date and ids weigh beside its text.
const POST_CHARACTERS = 200;

const latestFirst = (table) => Object.values(table).sort((a, b) => b.seen - a.seen);

export const byCreation = (a, b) => (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1);

/** The ids to drop, least lately seen first. The thread being read and threads' topics stay. */
export function findOverflow({ topics, threads }) {
  let characters = 0;
  const threadIds = latestFirst(threads)
    .filter(({ posts }, rank) => {
      for (const { body } of posts) characters += body.length + POST_CHARACTERS;
      return rank > 0 && (rank >= CACHED_THREADS || characters > CACHED_CHARACTERS);
    })
    .map(({ id }) => id);
  const threadCount = Object.keys(threads).length - threadIds.length;
  const topicIds = latestFirst(topics)
    .filter(({ id }) => !threads[id] || threadIds.includes(id))
    .slice(CACHED_TOPICS - threadCount)
    .map(({ id }) => id);
  return { threadIds, topicIds };
}

/**
 * Cached records that a first page shows to be gone: known before it was asked for, within the
 * span that it covers, and not in it. `order` is the page's.
 */
export function findMissing(known, { page, cursor }, order) {
  const isCovered = (record) => !cursor || (page.length > 0 && order(record, page.at(-1)) < 0);
  return known.filter((record) => isCovered(record) && !page.some(({ id }) => id === record.id));
}

export const mergeById = (older, newer) => [
  ...new Map([...older, ...newer].map((record) => [record.id, record])).values(),
];
