const TOKENS_KEY = 'nuku.forum.tokens';
const PROFILE_KEY = 'nuku/forum/profile';

const isUserKey = (key) => key.startsWith('firebase:authUser:');

export async function eraseSession({ secrets, storage }) {
  await storage.removeItem(PROFILE_KEY);
  await secrets.remove(TOKENS_KEY);
}

/**
 * The storage that Firebase Auth is given: tokens in the keystore, the rest in AsyncStorage.
 * An anonymous account that is dropped is gone for good, and Firebase drops it when a read gives
 * null or its server answers with an error. So both halves are read here first, where a fault
 * rejects, and only `eraseSession` removes them.
 */
export async function openSession({ secrets, storage }) {
  const halves = await Promise.all([secrets.get(TOKENS_KEY), storage.getItem(PROFILE_KEY)]);
  const [tokens, profile] = halves.map((half) => JSON.parse(half));
  // The iOS keychain keeps tokens after the app is removed.
  let user =
    tokens && tokens.uid === profile?.uid ? JSON.stringify({ ...profile, ...tokens }) : null;
  let isClosed = false;

  return {
    getItem: async (key) => (isUserKey(key) ? user : null),
    async setItem(key, value) {
      if (!isUserKey(key) || isClosed || value === user) return;
      const { stsTokenManager, ...rest } = JSON.parse(value);
      await secrets.set(TOKENS_KEY, JSON.stringify({ uid: rest.uid, stsTokenManager }));
      if (!isClosed) await storage.setItem(PROFILE_KEY, JSON.stringify(rest));
      user = value;
    },
    async removeItem(key) {
      if (isUserKey(key)) user = null;
    },
    /** Stops a token refresh that ends after sign-out from storing the session again. */
    close() {
      isClosed = true;
    },
  };
}
