import { database, photoParts, posts } from '../config/database.js';
import { isShown } from './views.js';

// A Firestore document holds 1 MiB.
const PART_BYTES = 700000;

const partsOf = (postId, sizeBytes) =>
  Array.from({ length: Math.ceil(sizeBytes / PART_BYTES) }, (_, at) =>
    photoParts.doc(`${postId}_${at}`),
  );

/** Adds the photo to its post's batch or transaction, and gives what the post stores of it. */
export function addPhoto(writes, postId, { bytes, width, height }) {
  partsOf(postId, bytes.length).forEach((part, at) =>
    writes.set(part, { bytes: bytes.subarray(at * PART_BYTES, (at + 1) * PART_BYTES) }),
  );
  return { sizeBytes: bytes.length, width, height };
}

export function dropPhoto(writes, { id, photo }) {
  for (const part of partsOf(id, photo?.sizeBytes ?? 0)) writes.delete(part);
}

export async function findPhoto(postId) {
  const post = await posts.doc(postId).get();
  if (!isShown(post) || !post.get('photo')) return null;
  const parts = await database.getAll(...partsOf(postId, post.get('photo').sizeBytes));
  return Buffer.concat(parts.map((part) => part.get('bytes')));
}
