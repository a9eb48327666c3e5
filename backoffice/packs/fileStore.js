import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { readJson, sha256, writeWhole } from '../content/files.js';

const isWhole = (file, ref) => fs.statSync(file, { throwIfNoEntry: false })?.size === ref.size;

/**
 * The build cache: files named by their checksum, and notes under a key that covers all their
 * inputs. Each is renamed into place whole, so any number of builds can share the folder.
 */
export function openFileStore(cacheDir) {
  const pathOf = (ref) => path.join(cacheDir, 'files', ref.name);
  const notePath = (key) => path.join(cacheDir, 'notes', `${sha256(key)}.json`);
  const has = (ref) => isWhole(pathOf(ref), ref);
  return {
    has,
    recall: (key) => readJson(notePath(key)),
    remember: (key, value) => writeWhole(notePath(key), JSON.stringify(value)),

    add(bytes, extension) {
      const checksum = sha256(bytes);
      const md5 = createHash('md5').update(bytes).digest('hex');
      const ref = { name: `${checksum}.${extension}`, size: bytes.length, md5, sha256: checksum };
      if (!has(ref)) writeWhole(pathOf(ref), bytes);
      return ref;
    },

    copyTo(directory, ref) {
      const target = path.join(directory, ref.name);
      if (isWhole(target, ref)) return;
      const partial = path.join(directory, `.${randomUUID()}`);
      fs.copyFileSync(pathOf(ref), partial);
      fs.renameSync(partial, target);
    },
  };
}
