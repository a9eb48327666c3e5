import { ImageManipulator } from 'expo-image-manipulator';
import * as picker from 'expo-image-picker';
import { photoService } from '../../src/services/photoService.js';
import { disk, folders } from '../support/fakeExpoFileSystem.js';

jest.mock('expo-file-system', () => require('../support/fakeExpoFileSystem.js'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const PICKED = { canceled: false, assets: [{ uri: 'file:///picked.jpg' }] };
const ENCODING = { side: 1280, quality: 0.6 };

/** The manipulator on a picture of this size. Gives the native objects that are not yet released. */
function fakeManipulator(width, height, { isDiskFull } = {}) {
  const held = new Set();
  let scale = 1;
  function hold(object) {
    held.add(object);
    return Object.assign(object, { release: () => held.delete(object) });
  }
  const render = () =>
    hold({
      width: Math.round(width * scale),
      height: Math.round(height * scale),
      async saveAsync({ format, compress }) {
        if (isDiskFull || !held.has(this)) throw new Error('Cannot save');
        return { uri: `${this.width}x${this.height}-${compress}.${format}` };
      },
    });
  ImageManipulator.manipulate.mockImplementation(() =>
    hold({
      resize: (size) => (scale = size.width ? size.width / width : size.height / height),
      renderAsync: async () => render(),
    }),
  );
  return held;
}

beforeEach(() => jest.resetAllMocks());

test('the gallery asks no permission, and a cancel gives no photo', async () => {
  picker.launchImageLibraryAsync
    .mockResolvedValueOnce(PICKED)
    .mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await photoService.pick('gallery')).toEqual({ uri: 'file:///picked.jpg' });
  expect(await photoService.pick('gallery')).toEqual({ uri: null });
  expect(picker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('the camera opens only with permission, and old Android’s second refusal counts too', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await photoService.pick('camera')).toEqual({ isRefused: true });
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();

  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync
    .mockRejectedValueOnce({ code: 'ERR_USER_REJECTED_PERMISSIONS' })
    .mockRejectedValueOnce(new Error('No camera'))
    .mockResolvedValueOnce(PICKED);
  expect(await photoService.pick('camera')).toEqual({ isRefused: true });
  await expect(photoService.pick('camera')).rejects.toThrow('No camera');
  expect(await photoService.pick('camera')).toEqual({ uri: 'file:///picked.jpg' });
});

test.each([
  [PICKED, 'file:///picked.jpg'],
  [null, null],
  [{ code: 'ERR', message: 'Lost' }, null],
])('a pending result %j is recovered as %s', async (result, uri) => {
  picker.getPendingResultAsync.mockResolvedValue(result);
  expect(await photoService.recover()).toBe(uri);
});

test.each([
  [4000, 3000, '1280x960-0.6.jpeg'],
  [3000, 4000, '960x1280-0.6.jpeg'],
  [320, 240, '320x240-0.6.jpeg'],
])('a photo of %i × %i is re-encoded as %s', async (width, height, uri) => {
  const held = fakeManipulator(width, height);
  expect(await photoService.encode('file:///picked.jpg', ENCODING)).toBe(uri);
  expect(held.size).toBe(0);
});

test('the picker’s copies are cleared, and nothing else in the cache', async () => {
  folders.add('file:///cache/ImagePicker');
  disk.set('file:///cache/ImagePicker/a.jpeg', 'GPS').set('file:///cache/viewer.html', 'page');
  await photoService.clearOriginals();
  expect([...disk.keys()]).toEqual(['file:///cache/viewer.html']);
  await expect(photoService.clearOriginals()).resolves.toBeUndefined();
});

test('a failed encoding still frees its memory', async () => {
  const held = fakeManipulator(4000, 3000, { isDiskFull: true });
  await expect(photoService.encode('file:///picked.jpg', ENCODING)).rejects.toThrow('Cannot save');
  expect(held.size).toBe(0);
});
