import { REGION } from '../../backend/shared/region.js';

/** Checks the settings that a release was built with. `functionsUrl` never ends in a slash. */
export function readBackendSettings({ apiKey, projectId, functionsUrl }) {
  if (!apiKey || !projectId) {
    throw new Error('Set EXPO_PUBLIC_FIREBASE_API_KEY and EXPO_PUBLIC_FIREBASE_PROJECT_ID.');
  }
  const url = new URL(functionsUrl || `https://${REGION}-${projectId}.cloudfunctions.net`);
  if (url.protocol !== 'https:') {
    throw new Error(`EXPO_PUBLIC_FUNCTIONS_URL must be an HTTPS address, not ${functionsUrl}.`);
  }
  return { apiKey, projectId, functionsUrl: url.href.replace(/\/$/, '') };
}
