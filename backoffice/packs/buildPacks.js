import fs from 'node:fs';
import path from 'node:path';
import { formatFault, throwIfFaults } from '../content/faults.js';
import { listFiles, toJsonText, writeWhole } from '../content/files.js';
import { CACHE_DIR, CONTENT_DIR, PROJECT_DIR } from '../content/project.js';
import { openFileStore } from './fileStore.js';
import { LOCK_NAME, nextVersion, readLock, updateLock } from './versions.js';

export const INDEX_NAMES = { opus: 'index.json', aac: 'index.aac.json' };

const MAX_WARNINGS = 10;
const CODE_DIRS = ['backoffice', 'src/domain', 'src/utils', 'assets/fonts'].map((name) =>
  path.join(PROJECT_DIR, name),
);

/** A text that changes whenever the content, the code that builds it or a dependency does. */
function describeInputs(contentDir) {
  const files = [contentDir, ...CODE_DIRS].flatMap((directory) =>
    listFiles(directory)
      .filter((name) => name !== LOCK_NAME)
      .map((name) => `${directory}/${name}`),
  );
  return [...files, path.join(PROJECT_DIR, 'package.json')]
    .map((file) => {
      const stats = fs.statSync(file, { throwIfNoEntry: false });
      return `${file} ${stats?.size} ${stats?.mtimeMs} ${stats?.ctimeMs}`;
    })
    .join('\n');
}

function isReusable(build, contentDir, store) {
  const lock = readLock(contentDir);
  const hasSameVersions = Object.entries(build.versions).every(
    ([id, { version, sources }]) => nextVersion(lock[id], sources) === version,
  );
  return hasSameVersions && build.refs.every(store.has);
}

/** Builds every pack into the cache and nowhere else: `{ index, refs, versions, faults, store }`. */
export async function preparePacks({ contentDir, audioFormat = 'opus', cacheDir = CACHE_DIR }) {
  if (!Object.hasOwn(INDEX_NAMES, audioFormat)) throw new Error(`No audio format ${audioFormat}.`);
  const store = openFileStore(cacheDir);
  const key = audioFormat + describeInputs(path.resolve(contentDir));
  const known = store.recall(key);
  if (known && isReusable(known, contentDir, store)) return { ...known, store };

  // Loading the parsers and encoders takes longer than the whole of an unchanged build.
  const { assemblePacks } = await import('./assemblePacks.js');
  const build = await assemblePacks({ contentDir: path.resolve(contentDir), audioFormat, store });
  store.remember(key, build);
  return { ...build, store };
}

/**
 * Writes the index and every pack's files, flat, into `outDir`, and gives the index. A strict
 * build refuses any fault and records new versions in the lock. Any other passes each fault to
 * `warn`, builds what it can and writes nothing in `contentDir`.
 */
export async function buildPacks({
  contentDir = CONTENT_DIR,
  outDir,
  audioFormat = 'opus',
  isStrict = false,
  warn = console.warn,
  cacheDir,
}) {
  const build = await preparePacks({ contentDir, audioFormat, cacheDir });
  if (isStrict) {
    throwIfFaults(build.faults);
    updateLock(contentDir, build.versions);
  }
  const warnings = [...new Set(build.faults.map(formatFault))];
  warnings.slice(0, MAX_WARNINGS).forEach((message) => warn(message));
  if (warnings.length > MAX_WARNINGS) {
    warn(`${warnings.length - MAX_WARNINGS} more faults. "npm run content:check" lists them.`);
  }

  fs.mkdirSync(outDir, { recursive: true });
  build.refs.forEach((ref) => build.store.copyTo(outDir, ref));
  // The index goes last, so that a server never lists a file that is not there yet.
  writeWhole(path.join(outDir, INDEX_NAMES[audioFormat]), toJsonText(build.index));
  return build.index;
}
