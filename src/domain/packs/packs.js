import { sumBy } from '../../utils/lists.js';

/** The newest pack format that this release can read. */
export const PACK_FORMAT = 1;

/** Left free by every download, so that packs never starve the farm records. */
export const RESERVED_BYTES = 50e6;

const FILE_NAME = /^[0-9a-f]{64}\.(json|webp|ogg|m4a|pdf|mp4)$/;

/** A name from the network becomes a path on the phone, so nothing else may pass. */
export const isFileRef = (file) =>
  FILE_NAME.test(file?.name) &&
  /^[0-9a-f]{32}$/.test(file.md5) &&
  Number.isInteger(file.size) &&
  file.size > 0;

export const isPackEntry = (entry) =>
  /^[a-z][\w-]*$/.test(entry?.id ?? '') &&
  typeof entry.title === 'string' &&
  [entry.version, entry.format, entry.sizeBytes].every(Number.isInteger) &&
  isFileRef(entry.manifest) &&
  entry.manifest.name === `${entry.checksum}.json`;

const isUpdate = (listed, installed) =>
  Boolean(listed) && listed.checksum !== installed.checksum && listed.version >= installed.version;

/** One pack as the user sees it, from what the server lists, the phone holds and the queue has. */
export function describePack({ listed, installed, transfer }) {
  let status = 'not_downloaded';
  if (transfer) status = transfer.state === 'failed' ? 'failed' : 'downloading';
  else if (installed) status = isUpdate(listed, installed) ? 'update_available' : 'ready';
  return {
    ...(transfer?.entry ?? (status === 'ready' ? installed : listed)),
    status,
    isInstalled: Boolean(installed),
    content: installed?.content,
    localPath: installed?.localPath,
    transferState: transfer?.state,
    failure: transfer?.failure,
    isTooNew: status !== 'ready' && !transfer && listed.format > PACK_FORMAT,
  };
}

/** Null if the bytes still to fetch fit. Otherwise the space needed, and how much is lacking. */
export function findShortfall(remainingBytes, freeBytes) {
  const neededBytes = sumBy(remainingBytes, (bytes) => bytes) + RESERVED_BYTES;
  return neededBytes <= freeBytes ? null : { neededBytes, lackingBytes: neededBytes - freeBytes };
}
