/** A `demo-` project exists only in the emulators, and reaches nothing of Google's. */
export const PROJECT_ID = 'demo-nuku';

export const EMULATOR_PORTS = { auth: 9099, firestore: 8080, functions: 5001 };

export const authUrl = (host) => `http://${host}:${EMULATOR_PORTS.auth}`;

export const functionsUrl = (host) =>
  `http://${host}:${EMULATOR_PORTS.functions}/${PROJECT_ID}/europe-west1`;

/** Points firebase-admin at the emulators, and stops it looking for a cloud metadata server. */
export const EMULATOR_ENV = {
  GCLOUD_PROJECT: PROJECT_ID,
  GOOGLE_CLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `127.0.0.1:${EMULATOR_PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${EMULATOR_PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
};
