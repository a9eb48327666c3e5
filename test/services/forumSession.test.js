import { createStorageStandIn } from '../../dev/standIns/storageStandIn.js';
import { eraseSession, openSession } from '../../src/services/forumSession.js';
import { secretService } from '../../src/services/secretService.js';
import { createMemoryTable } from '../support/testPhone.js';

const mockKeystore = new Map();
jest.mock('expo-secure-store', () => {
  const { createSecretStandIn } = require('../../dev/standIns/secretStandIn.js');
  const { get, set, remove } = createSecretStandIn(() => ({
    getItem: (key) => mockKeystore.get(key) ?? null,
    setItem: (key, value) => mockKeystore.set(key, value),
    removeItem: (key) => mockKeystore.delete(key),
  }));
  return { getItemAsync: get, setItemAsync: set, deleteItemAsync: remove };
});

const KEY = 'firebase:authUser:key:[DEFAULT]';
const USER = { uid: 'u1', displayName: 'Nom', stsTokenManager: { refreshToken: 'secret' } };
let table, device, session;
const reopen = async () => JSON.parse(await (await openSession(device)).getItem(KEY));

beforeEach(async () => {
  mockKeystore.clear();
  table = createMemoryTable();
  device = { secrets: secretService, storage: createStorageStandIn(table, {}) };
  session = await openSession(device);
  await session.setItem(KEY, JSON.stringify(USER));
});

test('the user comes back whole, and no token is in AsyncStorage', async () => {
  expect(await reopen()).toEqual(USER);
  expect([...table.rows.values()].join()).not.toContain('secret');
});

test('neither Firebase’s storage probe nor its own removal wipes the account', async () => {
  await session.setItem('__sak', '1');
  await session.removeItem('__sak');
  await session.removeItem(KEY);
  expect(await session.getItem(KEY)).toBeNull();
  expect(await reopen()).toEqual(USER);
});

test('halves of two accounts are not joined', async () => {
  const earlier = [...table.rows];
  await session.setItem(KEY, JSON.stringify({ ...USER, uid: 'u2' }));
  await table.set(earlier);
  expect(await reopen()).toBeNull();
});

test('a token refresh that ends after sign-out stores nothing', async () => {
  session.close();
  await eraseSession(device);
  await session.setItem(KEY, JSON.stringify({ ...USER, displayName: 'Tard' }));
  expect([mockKeystore.size, table.rows.size]).toEqual([0, 0]);
});
