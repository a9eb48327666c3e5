import { groupBy, inNameOrder, newestFirst } from './ordering.js';
import { tagKey } from './text.js';

const STATUS_AFTER = { sale: 'sold', death: 'dead' };

export const isExit = (event) => event?.type in STATUS_AFTER;

export const statusAfter = (exit) => STATUS_AFTER[exit?.type] ?? 'active';

export function isTagTaken(flock, { id, tag }) {
  const key = tagKey(tag);
  return Object.values(flock).some(
    (other) => other.status === 'active' && other.id !== id && tagKey(other.tag) === key,
  );
}

/** Whether an event going from `before` to `after` brings back a sheep whose tag another now wears. */
export const isNewTagNeeded = (flock, { before, after }) =>
  isExit(before) && !isExit(after) && isTagTaken(flock, flock[before.sheepId]);

/** A sheep that has left takes only notes, but what it already has can be corrected. */
export const isEventAllowed = (sheep, type, before) =>
  sheep.status === 'active' || type === 'other' || type === before?.type || isExit(before);

export const listFlock = (animals) =>
  inNameOrder(animals, ({ status, tag }) => `${status === 'active' ? 'a' : 'z'} ${tag}`);

/** The ewes other than the sheep itself and its descendants. */
export function listPossibleMothers(flock, sheepId) {
  const animals = Object.values(flock);
  const lambsOf = groupBy(animals, ({ motherId }) => motherId);
  const line = new Set([sheepId]);
  line.forEach((id) => lambsOf.get(id)?.forEach((lamb) => line.add(lamb.id)));
  return animals.filter(({ id, sex }) => sex === 'F' && !line.has(id));
}

/** Oldest first. */
export const listWeighings = (events) =>
  newestFirst(events.filter(({ type }) => type === 'weighing')).reverse();
