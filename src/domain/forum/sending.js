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

const LASTING_TROUBLES = ['gone', 'refused', 'photo'];

/** Firebase reports no signal, a captive portal and a server fault alike, as `connection`. */
export const troubleOf = (error) => TROUBLES[error.code] ?? 'connection';

export function afterFailure(item, trouble) {
  const failures = item.failures + 1;
  const isFinal = failures >= MAX_FAILURES || LASTING_TROUBLES.includes(trouble);
  return { ...item, failures, trouble, syncState: isFinal ? 'failed' : 'queued' };
}
