import { Platform } from 'react-native';
import { downloadService } from '../../src/services/downloadService.js';
import { fileService as files } from '../../src/services/fileService.js';
import { disk, folders, server } from '../support/fakeExpoFileSystem.js';
import { someBytes } from '../support/fakePackServer.js';

jest.mock('expo-file-system', () => require('../support/fakeExpoFileSystem.js'));
jest.mock('expo-file-system/legacy', () => ({ getFreeDiskStorageAsync: async () => 123 }));

const BODY = someBytes('body', 1e6);

beforeEach(() => {
  disk.clear();
  folders.clear();
  Object.assign(server, {
    body: BODY,
    budget: Infinity,
    sentBytes: 0,
    requests: [],
    ignoresRange: false,
    isSilent: false,
  });
});
afterEach(() => jest.restoreAllMocks());

test('what does not exist is empty, and removing it is no error', async () => {
  await files.remove('packs/a');
  await files.removeFolder('packs');
  expect([
    await files.size('packs/a'),
    await files.list('packs'),
    await files.folderSize('packs'),
  ]).toEqual([0, [], 0]);
});

test('a file is written, moved, read and removed by its path in the documents folder', async () => {
  await files.writeText('a/one', 'abc');
  await files.move('a/one', 'b/two');
  expect(
    await Promise.all(['uri', 'readText', 'readBase64', 'md5'].map((call) => files[call]('b/two'))),
  ).toEqual(['file:///documents/b/two', 'abc', 'YWJj', '900150983cd24fb0d6963f7d28e17f72']);

  disk.set('file:///cache/photo', Buffer.from('jpeg'));
  await files.keep('file:///cache/photo', 'b/photo');
  expect([await files.list('b'), await files.folderSize('b'), await files.freeBytes()]).toEqual([
    ['two', 'photo'],
    7,
    123,
  ]);
  await files.removeFolder('b');
  expect(disk.size).toBe(0);
});

describe.each([
  ['android', 1000000],
  ['ios', 1137856],
])('a download on %s', (platform, bytesWithOneCut) => {
  const append = async (signal = new AbortController().signal) =>
    downloadService.append({
      url: 'https://packs.test/a',
      path: 'packs/a',
      offset: await files.size('packs/a'),
      size: BODY.length,
      onProgress() {},
      signal,
    });
  const isWhole = () => BODY.equals(disk.get('file:///documents/packs/a'));

  beforeEach(async () => {
    jest.replaceProperty(Platform, 'OS', platform);
    server.budget = 400000;
    await expect(append()).rejects.toThrow('Unable to download');
    server.budget = Infinity;
  });

  test('goes on after a cut, asking for uncompressed bytes', async () => {
    await append();
    expect([isWhole(), server.sentBytes]).toEqual([true, bytesWithOneCut]);
    for (const { headers } of server.requests) expect(headers['Accept-Encoding']).toBe('identity');
  });

  test('takes an answer that ignores Range as the whole file', async () => {
    server.ignoresRange = true;
    await append();
    expect(isWhole()).toBe(true);
  });

  test('ends when it is stopped, though the server is silent', async () => {
    server.isSilent = true;
    const abort = new AbortController();
    setTimeout(() => abort.abort());
    await expect(append(abort.signal)).rejects.toThrow('stopped');
  });
});
