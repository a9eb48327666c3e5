import { FieldPath, Timestamp } from 'firebase-admin/firestore';

export const CURSOR_PATTERN = /^\d{1,14}_[0-9a-f]{24}$/;

const toCursor = (snapshot) => `${snapshot.get('createdAt').toMillis()}_${snapshot.id}`;

/**
 * Up to `size` wanted documents in order of creation, from at most `window` + 1 reads.
 * `cursor` is null on the last page.
 */
export async function readPage(
  collection,
  { filters, direction, cursor, size, window = size, isWanted },
) {
  let query = filters
    .reduce((narrowed, filter) => narrowed.where(...filter), collection)
    .orderBy('createdAt', direction)
    .orderBy(FieldPath.documentId(), direction);
  if (cursor) {
    const [time, id] = cursor.split('_');
    query = query.startAfter(Timestamp.fromMillis(Number(time)), id);
  }
  const { docs } = await query.limit(window + 1).get();
  const page = docs.slice(0, window).filter(isWanted).slice(0, size);
  const last = page.length === size ? page.at(-1) : docs.slice(0, window).at(-1);
  return { page, cursor: last === docs.at(-1) ? null : toCursor(last) };
}
