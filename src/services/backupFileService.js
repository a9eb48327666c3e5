import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { deleteIfPresent } from './fileService.js';

const CANCELLED = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

// In the cache, because iOS copies the documents folder to iCloud.
const stagingFolder = () => new Directory(Paths.cache, 'backups');

const clearStaged = async () => deleteIfPresent(stagingFolder());

export const backupFileService = {
  shouldKeepCopy: Platform.OS === 'android',

  /** Gives false if the user chose no folder, and true once the file has been read back whole. */
  async saveToFolder(name, text) {
    const folder = await Directory.pickDirectoryAsync().catch((error) => {
      if (!CANCELLED.includes(error.code)) throw error;
    });
    if (!folder) return false;
    const file = folder.createFile(name, 'application/json');
    try {
      await file.write(text);
      if ((await file.text()) !== text) throw new Error(`${name} was not written whole.`);
    } catch (error) {
      file.delete();
      throw error;
    }
    return true;
  },

  /** Gives the address of a file to share. It stays until the next one: Bluetooth reads it late. */
  async stage(name, text) {
    await clearStaged();
    stagingFolder().create();
    const file = new File(stagingFolder(), name);
    await file.write(text);
    return file.uri;
  },

  clearStaged,

  /** Gives { text }, { isTooLarge } without reading the file, or null if the user chose none. */
  async pick(maxBytes) {
    // Messaging apps and memory cards give a JSON file all sorts of types.
    const { canceled, result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
    if (canceled) return null;
    try {
      return file.size > maxBytes ? { isTooLarge: true } : { text: await file.text() };
    } finally {
      // iOS hands over a temporary copy; Android, the user's own file.
      if (Platform.OS === 'ios') file.delete();
    }
  },
};
