import fs from 'node:fs';
import path from 'node:path';
import { sha256 } from '../content/files.js';

const FILE_NAME = /[0-9a-f]{64}\.\w+/g;

/** Collects one pack's files. Each `add` function gives the name that the file has in the pack. */
export function collectPackFiles(store, encoders) {
  const files = new Map();

  function keep({ ref, source }) {
    if (!files.has(ref.name)) files.set(ref.name, { ref, sources: new Set() });
    files.get(ref.name).sources.add(source);
    return ref.name;
  }

  /**
   * Hashes a text with each file name in it standing for that file's source. The result is the
   * same for Opus and AAC, and on a machine whose encoders give other bytes.
   */
  function hashSources(text) {
    const sourcesOf = (name) => [...files.get(name).sources].map(hashSources).sort().join();
    return sha256(text.replace(FILE_NAME, (name) => (files.has(name) ? sourcesOf(name) : name)));
  }

  return {
    addJson(value) {
      const source = JSON.stringify(value);
      return keep({ ref: store.add(Buffer.from(source), 'json'), source });
    },
    addFile(file) {
      const ref = store.add(fs.readFileSync(file), path.extname(file).slice(1).toLowerCase());
      return keep({ ref, source: ref.sha256 });
    },
    addPicture: async (name) => keep(await encoders.picture(name)),
    addTrack: async (file) => keep(await encoders.track(file)),
    listRefs: () => [...files.keys()].sort().map((name) => files.get(name).ref),
    hashSources,
  };
}
