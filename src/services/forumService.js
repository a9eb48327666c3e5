import { UPLOAD_SECONDS } from '../../backend/shared/forumLimits.js';
import { eraseSession, openSession } from './forumSession.js';

const CALL_SECONDS = 45;

export const phoneAuth = {
  start: (sdk, app, session) =>
    sdk.initializeAuth(app, { persistence: sdk.getReactNativePersistence(session) }),
  signIn: (sdk, auth) => sdk.signInAnonymously(auth),
};

let appCount = 0;

/** Rejections carry Firebase's `code`, or `forum/no-session` if the stored account did not open. */
export function createForumService({ apiKey, projectId, functionsUrl }, device, way = phoneAuth) {
  let connection;

  async function open() {
    const [sdk, session] = await Promise.all([import('./firebaseSdk.js'), openSession(device)]);
    appCount += 1;
    const app = sdk.initializeApp(
      { apiKey, projectId },
      { name: `forum-${appCount}`, automaticDataCollectionEnabled: false },
    );
    const auth = way.start(sdk, app, session);
    return { sdk, app, auth, session, functions: sdk.getFunctions(app, functionsUrl) };
  }

  async function connect() {
    connection ??= open().catch((error) => {
      connection = undefined;
      throw error;
    });
    const opened = await connection;
    await opened.auth.authStateReady();
    return opened;
  }

  async function disconnect() {
    const closing = connection;
    connection = undefined;
    const opened = await closing?.catch(() => {});
    opened?.session.close();
    await opened?.sdk.deleteApp(opened.app);
  }

  async function call(name, request, seconds = CALL_SECONDS) {
    const { sdk, auth, functions } = await connect();
    if (!auth.currentUser) {
      // The next call starts again from the stored session.
      await disconnect();
      throw Object.assign(new Error('No forum account is open.'), { code: 'forum/no-session' });
    }
    // If the SDK's own refresh fails, it sends the call unsigned.
    await auth.currentUser.getIdToken();
    return (await sdk.httpsCallable(functions, name, { timeout: seconds * 1000 })(request)).data;
  }

  return {
    /** Gives the member. Calling it again after a failure goes on with the same account. */
    async signIn(displayName) {
      const { sdk, auth } = await connect();
      const { user } = await way.signIn(sdk, auth, displayName);
      await sdk.updateProfile(user, { displayName });
      // Only a new token carries the name.
      await user.getIdToken(true);
      return call('joinForum');
    },
    /** Needs no connection, and does not load Firebase. */
    async signOut() {
      await disconnect();
      await eraseSession(device);
    },
    getMember: () => call('getMember'),
    listTopics: (request) => call('listTopics', request),
    getTopic: (request) => call('getTopic', request),
    createTopic: (request) => call('createTopic', request, UPLOAD_SECONDS),
    createPost: (request) => call('createPost', request),
    reportPost: (request) => call('reportPost', request),
    locatePhoto: (photoUrl) => `${functionsUrl}/${photoUrl}`,
  };
}
