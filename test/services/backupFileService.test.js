import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import { backupFileService } from '../../src/services/backupFileService.js';

const mockDisk = { files: new Map(), folders: new Set(), room: Infinity };

// Follows expo-file-system 57 on Android, where only its folder can create a content:// file.
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get exists() {
      return mockDisk.files.has(this.uri) || mockDisk.folders.has(this.uri);
    }
    delete() {
      if (!this.exists) throw new Error('Nothing to delete');
      mockDisk.folders.delete(this.uri);
      for (const uri of mockDisk.files.keys())
        if (uri.startsWith(this.uri)) mockDisk.files.delete(uri);
    }
  }
  class FakeFile extends Entry {
    get size() {
      return mockDisk.files.get(this.uri).length;
    }
    write(text) {
      if (!this.exists && !mockDisk.folders.has(this.uri.replace(/\/[^/]*$/, '')))
        throw new Error('Cannot create');
      mockDisk.files.set(this.uri, text.slice(0, mockDisk.room));
    }
    async text() {
      return mockDisk.files.get(this.uri);
    }
  }
  class FakeDirectory extends Entry {
    create() {
      if (this.exists) throw new Error('Already exists');
      mockDisk.folders.add(this.uri);
    }
    createFile(name) {
      const file = new FakeFile(this, name);
      mockDisk.files.set(file.uri, '');
      return file;
    }
  }
  return { File: FakeFile, Directory: FakeDirectory, Paths: { cache: 'file:///cache' } };
});

const listFiles = () => Object.fromEntries(mockDisk.files);
const refuseWith = (code) => () => Promise.reject(Object.assign(new Error(code), { code }));

beforeEach(() => {
  jest.restoreAllMocks();
  Object.assign(mockDisk, { files: new Map(), folders: new Set(), room: Infinity });
  Directory.pickDirectoryAsync = async () => new Directory('content://card');
});

test('saves in the chosen folder', async () => {
  expect(await backupFileService.saveToFolder('a.json', '{"a":1}')).toBe(true);
  expect(listFiles()).toEqual({ 'content://card/a.json': '{"a":1}' });
});

test('a file that does not read back whole is removed and reported', async () => {
  mockDisk.room = 3;
  await expect(backupFileService.saveToFolder('a.json', '{"a":1}')).rejects.toThrow(
    'not written whole',
  );
  expect(listFiles()).toEqual({});
});

test('cancelling the folder picker is not a failure, and its other errors are', async () => {
  Directory.pickDirectoryAsync = refuseWith('ERR_PICKER_CANCELLED');
  expect(await backupFileService.saveToFolder('a.json', '{}')).toBe(false);
  Directory.pickDirectoryAsync = refuseWith('ERR_UNEXPECTED');
  await expect(backupFileService.saveToFolder('a.json', '{}')).rejects.toThrow('ERR_UNEXPECTED');
});

test('only the latest shared file is kept, in the cache', async () => {
  await backupFileService.stage('a.json', '1');
  expect(await backupFileService.stage('b.json', '2')).toBe('file:///cache/backups/b.json');
  expect(Object.values(listFiles())).toEqual(['2']);
  await backupFileService.clearStaged();
  expect(listFiles()).toEqual({});
});

test('picking leaves the user’s file on Android, and removes the temporary copy on iOS', async () => {
  const file = new File('content://card/a');
  mockDisk.files.set(file.uri, '12345');
  File.pickFileAsync = async () => ({ canceled: false, result: file });
  expect(await backupFileService.pick(4)).toEqual({ isTooLarge: true });
  expect(await backupFileService.pick(5)).toEqual({ text: '12345' });
  expect(file.exists).toBe(true);

  jest.replaceProperty(Platform, 'OS', 'ios');
  expect(await backupFileService.pick(5)).toEqual({ text: '12345' });
  expect(file.exists).toBe(false);

  File.pickFileAsync = async () => ({ canceled: true, result: null });
  expect(await backupFileService.pick(5)).toBeNull();
});
