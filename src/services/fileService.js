import { Directory, File, Paths } from 'expo-file-system';
import { getFreeDiskStorageAsync } from 'expo-file-system/legacy';

// Paths are relative to the documents folder, whose address changes when iOS updates the app.
const fileAt = (path) => new File(Paths.document, path);
const folderAt = (path) => new Directory(Paths.document, path);

export function prepareFile(path) {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}

export const fileService = {
  uri: async (path) => fileAt(path).uri,
  /** Zero for a file that does not exist. */
  size: async (path) => fileAt(path).size ?? 0,
  md5: async (path) => fileAt(path).md5,
  readText: (path) => fileAt(path).text(),
  readBase64: (path) => fileAt(path).base64(),
  writeText: async (path, text) => prepareFile(path).write(text),
  /** The target must not exist: replacing a file is not atomic. */
  move: async (from, to) => fileAt(from).move(prepareFile(to)),
  /** Moves in a file that another library left in the cache. */
  keep: async (uri, path) => new File(uri).move(prepareFile(path)),
  remove: async (path) => deleteIfPresent(fileAt(path)),
  removeFolder: async (path) => deleteIfPresent(folderAt(path)),
  async list(path) {
    const folder = folderAt(path);
    return folder.exists ? folder.list().map(({ name }) => name) : [];
  },
  async folderSize(path) {
    const folder = folderAt(path);
    return folder.exists ? folder.size : 0;
  },
  // Paths.availableDiskSpace counts space that Android keeps for itself.
  freeBytes: () => getFreeDiskStorageAsync(),
};
