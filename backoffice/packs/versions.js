import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { readJson, toJsonText, writeWhole } from '../content/files.js';

export const LOCK_NAME = 'versions.lock.json';

const lockFile = (contentDir) => path.join(contentDir, LOCK_NAME);

/** `{ [packId]: { version, sources } }`, where `sources` is the hash that the version stands for. */
export const readLock = (contentDir) => readJson(lockFile(contentDir)) ?? {};

export function nextVersion(locked, sources) {
  return locked?.sources === sources ? locked.version : (locked?.version ?? 0) + 1;
}

/** A withdrawn pack keeps its row, so that its version still rises if it comes back. */
export function updateLock(contentDir, versions) {
  const lock = readLock(contentDir);
  const updated = { ...lock, ...versions };
  if (!isDeepStrictEqual(lock, updated)) writeWhole(lockFile(contentDir), toJsonText(updated));
}

export function checkLock(contentDir, versions) {
  const lock = readLock(contentDir);
  const changed = Object.keys(versions).filter((id) => !isDeepStrictEqual(lock[id], versions[id]));
  if (changed.length === 0) return [];
  const message = `The versions of ${changed.join(', ')} are stale. Run "npm run packs".`;
  return [{ file: lockFile(contentDir), message }];
}
