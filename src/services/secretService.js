import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

export const secretService = {
  /** Null for no value. A keystore fault rejects. */
  get: (key) => getItemAsync(key),
  set: (key, value) => setItemAsync(key, value),
  remove: (key) => deleteItemAsync(key),
};
