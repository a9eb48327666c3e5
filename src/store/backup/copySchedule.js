import { shallowEqual } from 'react-redux';
import { BACKUP_SLICES } from '../../domain/backup/contents.js';
import { selectIsOpen } from '../persistence/persistenceThunks.js';

export const QUIET_MS = 20000;

const scheduled = new WeakSet();

/**
 * For the rest of the store's life, calls `copy` once changes have paused, or at once when the app
 * is left, since Android then stops timers. `onLeaving` takes a listener.
 */
export function scheduleCopies(store, { copy, onLeaving }) {
  if (scheduled.has(store)) return;
  scheduled.add(store);
  let seen = store.getState();
  let isStale = false;
  let timer;

  function copyIfStale() {
    clearTimeout(timer);
    if (!isStale) return;
    isStale = false;
    // The older copy stays, and leaving the app tries again.
    copy().catch(() => (isStale = true));
  }

  onLeaving(copyIfStale);
  store.subscribe(() => {
    const before = seen;
    seen = store.getState();
    // redux-persist gives every slice a new object whenever it flushes one.
    const hasChanged = (name) =>
      selectIsOpen(before, name) && !shallowEqual(before[name], seen[name]);
    if (!BACKUP_SLICES.some(hasChanged)) return;
    isStale = true;
    clearTimeout(timer);
    timer = setTimeout(copyIfStale, QUIET_MS);
  });
}
