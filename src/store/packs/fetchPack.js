import { sumBy } from '../../utils/lists.js';
import { PACKS_FOLDER } from '../persistence/storedFolders.js';
import { DamagedFileError, packPath, partName, readManifest } from './packFiles.js';

const SILENCE_LIMIT_MS = 20000;

export class SilentServerError extends Error {}

const isWhole = async (files, path, { size, md5 }) =>
  (await files.size(path)) === size && (await files.md5(path)) === md5;

/** One request, ended early if the server goes silent or sends more than the file holds. */
async function receive(downloads, { signal, onProgress, ...request }) {
  const abort = new AbortController();
  let fault;
  let watchdog;
  const stop = (error) => {
    fault ??= error;
    abort.abort();
  };
  const watch = () => {
    clearTimeout(watchdog);
    watchdog = setTimeout(() => stop(new SilentServerError(request.url)), SILENCE_LIMIT_MS);
  };
  const onAbort = () => stop();
  signal.addEventListener('abort', onAbort);
  if (signal.aborted) stop();
  watch();
  try {
    await downloads.append({
      ...request,
      signal: abort.signal,
      onProgress(bytes) {
        watch();
        if (bytes > request.size) stop(new DamagedFileError(request.url));
        else onProgress(bytes);
      },
    });
  } catch (error) {
    throw fault ?? error;
  } finally {
    clearTimeout(watchdog);
    signal.removeEventListener('abort', onAbort);
  }
}

/** A file takes its final name only once it is checked, so a name on disk means a whole file. */
async function fetchFile({ files, downloads }, file, { filesUrl, ...controls }) {
  const path = packPath(partName(file.name));
  const offset = await files.size(path);
  try {
    const request = { url: filesUrl + file.name, path, offset, size: file.size, ...controls };
    if (offset < file.size) await receive(downloads, request);
    if (!(await isWhole(files, path, file))) throw new DamagedFileError(file.name);
  } catch (error) {
    if (error instanceof DamagedFileError) await files.remove(path);
    throw error;
  }
  await files.move(path, packPath(file.name));
}

/**
 * Fetches whatever the phone lacks of a pack and returns its manifest. `shouldVerify` also checks
 * the files already there. `onProgress` gets the bytes of the pack that the phone holds.
 */
export async function fetchPack(services, { entry, shouldVerify }, { onProgress, ...source }) {
  const { files } = services;
  const present = new Set(await files.list(PACKS_FOLDER));

  async function fetchMissing(wanted, heldBefore) {
    for (const file of shouldVerify ? wanted : []) {
      if (await isWhole(files, packPath(file.name), file)) continue;
      await files.remove(packPath(file.name));
      present.delete(file.name);
    }
    let held = heldBefore + sumBy(wanted, ({ name, size }) => (present.has(name) ? size : 0));
    for (const file of wanted) {
      if (present.has(file.name)) continue;
      await fetchFile(services, file, {
        ...source,
        onProgress: (bytes) => onProgress(held + bytes),
      });
      present.add(file.name);
      held += file.size;
    }
  }

  await fetchMissing([entry.manifest], 0);
  const manifest = await readManifest(files, entry);
  await fetchMissing(manifest.files, entry.manifest.size);
  return manifest;
}
