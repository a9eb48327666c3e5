const MAX_FAILURES = 3;

/** The wait after a first and a second failure. */
export const RETRY_DELAYS_MS = [5000, 30000];

const TROUBLES = {
  'functions/not-found': 'gone',
  'functions/invalid-argument': 'refused',
  'functions/resource-exhausted': 'busy',
  'auth/too-many-requests': 'busy',
  'forum/no-session': 'session',
  'forum/no-photo': 'photo',
};

export const isEditNeeded = (trouble) => trouble === 'refused' || trouble === 'photo';

/** Whether sending the post again, unchanged, would fail again. */
export const isLasting = (trouble) => trouble === 'gone' || isEditNeeded(trouble);

/** Firebase reports no signal, a captive portal and a server fault alike, as `connection`. */
export const troubleOf = (error) => TROUBLES[error.code] ?? 'connection';

export function afterFailure(item, trouble) {
  const failures = item.failures + 1;
  const isFinal = failures >= MAX_FAILURES || isLasting(trouble);
  return { ...item, failures, trouble, syncState: isFinal ? 'failed' : 'queued' };
}

/** A correction keeps its post's clientId, and takes the next revision. The first text has none. */
const revisionOf = (post) => post.revision ?? 0;

/** Whether `post` is this item of the outbox as last corrected, rather than an earlier text of it. */
export const isUpToDate = (post, item) =>
  post.clientId === item.clientId && revisionOf(post) >= revisionOf(item);

/** The cache counts too: a list may show that a post had arrived while it is being corrected. */
export function nextRevision({ outbox, topics, threads }, clientId) {
  const posts = Object.values(threads).flatMap((thread) => thread.posts);
  const texts = [...outbox, ...Object.values(topics), ...posts].filter(
    (post) => post.clientId === clientId,
  );
  return Math.max(0, ...texts.map(revisionOf)) + 1;
}
