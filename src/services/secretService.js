import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

export const secretService = {
  /** Null for no value, or one whose key Android has lost for good. Any other fault rejects. */
  get: (key) => getItemAsync(key),
  // By default iOS backs the value up, and withholds it while a lesson plays on a locked phone.
  set: (key, value) =>
    setItemAsync(key, value, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
  remove: (key) => deleteItemAsync(key),
};
