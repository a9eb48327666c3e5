import { secretService } from '../../src/services/secretService.js';

const mockKeychain = { items: new Map(), isLocked: false };

// As on iOS, where an item keeps the access level that it was added with.
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  async setItemAsync(key, value, { keychainAccessible = 'whenUnlocked' } = {}) {
    mockKeychain.items.set(key, { keychainAccessible, ...mockKeychain.items.get(key), value });
  },
  async getItemAsync(key) {
    const { keychainAccessible, value } = mockKeychain.items.get(key);
    if (mockKeychain.isLocked && keychainAccessible.startsWith('whenUnlocked')) {
      throw new Error('User interaction is not allowed.');
    }
    return value;
  },
}));

test('a secret can be read on a locked iPhone, and cannot move to another', async () => {
  await secretService.set('tokens', 'secret');
  mockKeychain.isLocked = true;
  expect(await secretService.get('tokens')).toBe('secret');
  expect(mockKeychain.items.get('tokens').keychainAccessible).toMatch(/ThisDeviceOnly$/);
});
