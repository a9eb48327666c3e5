import { isFileRef } from '../../domain/packs/packs.js';
import { sumBy } from '../../utils/lists.js';
import { PACKS_FOLDER } from '../persistence/storedFolders.js';

export const packPath = (name) => `${PACKS_FOLDER}/${name}`;
export const partName = (name) => `${name}.part`;

export class DamagedFileError extends Error {}

export async function readManifest(files, entry) {
  const manifest = JSON.parse(await files.readText(packPath(entry.manifest.name)));
  if (!manifest.files.every(isFileRef)) throw new DamagedFileError(entry.manifest.name);
  return manifest;
}

/** The pack's files as far as they are known: only its manifest, until that has arrived. */
async function listKnownFiles(files, entry, present) {
  const listed = present.has(entry.manifest.name) ? (await readManifest(files, entry)).files : [];
  return [entry.manifest, ...listed];
}

export async function countReceivedBytes(files, entry) {
  const present = new Set(await files.list(PACKS_FOLDER));
  const known = await listKnownFiles(files, entry, present);
  const sizes = await Promise.all(
    known.map(({ name, size }) => {
      if (present.has(name)) return size;
      return present.has(partName(name)) ? files.size(packPath(partName(name))) : 0;
    }),
  );
  return sumBy(sizes, (size) => size);
}

/** Deletes what none of the packs lists. Deletes nothing if a manifest cannot be read. */
export async function removeUnusedFiles(files, entries) {
  const present = new Set(await files.list(PACKS_FOLDER));
  const known = await Promise.all(entries.map((entry) => listKnownFiles(files, entry, present)));
  const used = new Set(known.flat().flatMap(({ name }) => [name, partName(name)]));
  for (const name of present) if (!used.has(name)) await files.remove(packPath(name));
}
