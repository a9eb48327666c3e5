import { Platform } from 'react-native';
import { createPackService } from '../../src/services/packService.js';
import { readBackendSettings } from '../../src/utils/backendSettings.js';

const SETTINGS = { apiKey: 'key', projectId: 'nuku' };

function listWith(filesUrl) {
  global.fetch = jest.fn(async () => ({ ok: true, json: async () => ({ packs: [], filesUrl }) }));
  return createPackService(readBackendSettings(SETTINGS).functionsUrl).list();
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('a release refuses missing settings and any address that is not HTTPS', () => {
  expect(() => readBackendSettings({})).toThrow('EXPO_PUBLIC_FIREBASE_API_KEY');
  expect(() => readBackendSettings({ ...SETTINGS, functionsUrl: 'http://nuku.test' })).toThrow(
    'HTTPS',
  );
  expect(
    readBackendSettings({ ...SETTINGS, functionsUrl: 'https://nuku.test/api/' }).functionsUrl,
  ).toBe('https://nuku.test/api');
});

test.each([
  ['android', 'opus'],
  ['ios', 'aac'],
])('%s asks for %s', async (platform, format) => {
  jest.replaceProperty(Platform, 'OS', platform);
  expect((await listWith('packFiles/')).filesUrl).toBe(
    'https://europe-west1-nuku.cloudfunctions.net/packFiles/',
  );
  expect(fetch.mock.calls[0][0]).toBe(
    `https://europe-west1-nuku.cloudfunctions.net/listPacks?audio=${format}`,
  );
});

test('files may come from a CDN, but only over HTTPS', async () => {
  expect((await listWith('https://cdn.test/packs')).filesUrl).toBe('https://cdn.test/packs/');
  await expect(listWith('http://cdn.test/packs')).rejects.toThrow('HTTPS');
});

test('a silent server is given up on', async () => {
  jest.useFakeTimers();
  global.fetch = (url, { signal }) =>
    new Promise((resolve, reject) =>
      signal.addEventListener('abort', () => reject(new Error('aborted'))),
    );
  const listing = createPackService('https://nuku.test').list();
  jest.advanceTimersByTime(20000);
  await expect(listing).rejects.toThrow('aborted');
});
