import { createForumService, phoneAuth } from '../../src/services/forumService.js';
import { authUrl, functionsUrl, PROJECT_ID } from './emulatorSettings.js';
import { createPersistenceStandIn } from './persistenceStandIn.js';
import { SAMPLE_ADVISOR } from './sampleAdvisor.js';

const createEmulatorAuth = (host) => ({
  start(sdk, app, session) {
    const withPersistence = { getReactNativePersistence: createPersistenceStandIn, ...sdk };
    const auth = phoneAuth.start(withPersistence, app, session);
    sdk.connectAuthEmulator(auth, authUrl(host), { disableWarnings: true });
    return auth;
  },
  // The Auth emulator takes plain JSON as a custom token.
  signIn: (sdk, auth, displayName) =>
    displayName === SAMPLE_ADVISOR.displayName
      ? sdk.signInWithCustomToken(auth, JSON.stringify({ uid: SAMPLE_ADVISOR.uid }))
      : phoneAuth.signIn(sdk, auth),
});

/** The app's own forum service, pointed at the emulators on `host`. */
export const createDevForumService = (host, device) =>
  createForumService(
    { apiKey: 'demo-key', projectId: PROJECT_ID, functionsUrl: functionsUrl(host) },
    device,
    createEmulatorAuth(host),
  );
