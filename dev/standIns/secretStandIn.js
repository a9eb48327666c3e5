const VALUE_BYTES = 2048;

/** expo-secure-store on a Web Storage, with its rule for keys and the size that iOS can refuse. */
export function createSecretStandIn(getStorage) {
  function place(key) {
    if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
    return `keystore/${key}`;
  }
  return {
    get: async (key) => getStorage().getItem(place(key)),
    async set(key, value) {
      if (new Blob([value]).size > VALUE_BYTES) throw new Error('The value is too large.');
      getStorage().setItem(place(key), value);
    },
    remove: async (key) => getStorage().removeItem(place(key)),
  };
}

export const secretStandIn = createSecretStandIn(() => localStorage);
