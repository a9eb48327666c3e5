import { Directory, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { deleteIfPresent } from './fileService.js';

// At full quality the picker does not re-encode, which spares a small phone's memory.
const OPTIONS = { mediaTypes: ['images'], quality: 1 };

const uriOf = (result) => result?.assets?.[0]?.uri ?? null;

async function takePhoto() {
  if (!(await requestCameraPermissionsAsync()).granted) return { isRefused: true };
  try {
    return { uri: uriOf(await launchCameraAsync(OPTIONS)) };
  } catch (error) {
    // Android 7 to 9 also ask for storage, on opening the camera.
    if (error.code === 'ERR_USER_REJECTED_PERMISSIONS') return { isRefused: true };
    throw error;
  }
}

export const photoService = {
  /** `source` is camera or gallery. Gives { isRefused }, or { uri }, which is null if cancelled. */
  pick: async (source) =>
    source === 'camera' ? takePhoto() : { uri: uriOf(await launchImageLibraryAsync(OPTIONS)) },

  /** The photo taken while Android had killed the app, once, or null. */
  recover: async () => uriOf(await getPendingResultAsync()),

  /** The picker leaves a full-size copy of each photo in the cache, with its GPS tag. */
  clearOriginals: async () => deleteIfPresent(new Directory(Paths.cache, 'ImagePicker')),

  /** A JPEG in the cache, at most `side` pixels long. It is made from pixels, so it has no GPS tag. */
  async encode(uri, { side, quality }) {
    const context = ImageManipulator.manipulate(uri);
    const images = [];
    try {
      // The picker's own sizes can be zero, or ignore rotation.
      images.push(await context.renderAsync());
      const [{ width, height }] = images;
      if (Math.max(width, height) > side) {
        context.resize(width > height ? { width: side } : { height: side });
        images.push(await context.renderAsync());
      }
      return (await images.at(-1).saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
    } finally {
      for (const held of [context, ...images]) held.release();
    }
  },
};
