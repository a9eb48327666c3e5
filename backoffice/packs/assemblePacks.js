import { PACK_FORMAT } from '../../src/domain/packs/packs.js';
import { sumBy } from '../../src/utils/lists.js';
import { listGamePacks } from '../games/gamePacks.js';
import { listMediaPacks } from '../library/mediaPacks.js';
import { listCoursePacks } from './coursePacks.js';
import { createEncoders } from './encoders.js';
import { collectPackFiles } from './packFiles.js';
import { nextVersion, readLock } from './versions.js';

/**
 * A pack source is `({ contentDir, report }) -> [{ id, kind, language, build }]`, and may be async.
 *
 * `report({ file, line, message })` takes a fault. It stops a strict build and is a warning in any
 * other, so leave out what is broken and go on.
 *
 * `build(files) -> { entry, content }` may be async too. `entry` holds the pack's own fields in the
 * index (`title` at least), and `content` goes in its manifest. `files.addJson(value)`,
 * `files.addFile(path)`, `await files.addPicture('folder/name')` and `await files.addTrack(path)`
 * each put a file in the pack and give its name, which `content` or an added JSON must hold.
 * Checksums, sizes and versions are worked out here.
 */
const SOURCES = [listCoursePacks, listGamePacks, listMediaPacks];

async function assemblePack({ id, kind, language, build }, { store, encoders, lock }) {
  const collector = collectPackFiles(store, encoders);
  const { entry, content } = await build(collector);
  const sources = collector.hashSources(
    JSON.stringify([PACK_FORMAT, kind, language, entry, content]),
  );
  const version = nextVersion(lock[id], sources);
  const files = collector.listRefs();
  const header = { id, kind, language, format: PACK_FORMAT, version };
  const manifest = store.add(Buffer.from(JSON.stringify({ ...header, files, content })), 'json');
  const refs = [manifest, ...files];
  const sizeBytes = sumBy(refs, (ref) => ref.size);
  return {
    entry: { ...header, sizeBytes, checksum: manifest.sha256, manifest, ...entry },
    refs,
    locked: { version, sources },
  };
}

/** Builds every pack into the store: `{ index, refs, versions, faults }`. */
export async function assemblePacks({ contentDir, audioFormat, store }) {
  const faults = [];
  const report = (fault) => faults.push(fault);
  const encoders = createEncoders({ contentDir, audioFormat, store });
  const tools = { store, encoders, lock: readLock(contentDir) };
  const plans = await Promise.all(SOURCES.map((source) => source({ contentDir, report })));
  const packs = await Promise.all(plans.flat().map((plan) => assemblePack(plan, tools)));
  const refs = new Map(packs.flatMap((pack) => pack.refs).map((ref) => [ref.name, ref]));
  return {
    index: { packs: packs.map((pack) => pack.entry) },
    refs: [...refs.values()],
    versions: Object.fromEntries(packs.map((pack) => [pack.entry.id, pack.locked])),
    faults,
  };
}
