import { storageService } from '../../src/services/storageService.js';
import { createGuardedStorage } from '../../src/store/persistence/guardedStorage.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

test('the guarded storage works over AsyncStorage, and leaves other keys alone', async () => {
  await storageService.setItem('firebase:user', 'kept');
  const storage = createGuardedStorage(storageService);
  await storage.getItem('a');
  await storage.setItem('a', { count: 1 });
  await storage.setItem('a', { count: 2 });

  expect(await createGuardedStorage(storageService).getItem('a')).toEqual({ count: 2 });
  expect(await storageService.getItem('firebase:user')).toBe('kept');
  expect(await storageService.getAllKeys()).toHaveLength(3);
});
