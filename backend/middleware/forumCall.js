import { HttpsError, onCall } from 'firebase-functions/https';
import { FUNCTION_OPTIONS } from '../config/settings.js';
import { limitRate } from './limitRate.js';
import { validate } from './validate.js';

/** A callable whose handler gets a verified caller, within their rate, and valid fields. */
export const forumCall = ({ name, schema, ...options }, handle) =>
  onCall({ ...FUNCTION_OPTIONS, ...options }, async ({ auth, data }) => {
    if (!auth) throw new HttpsError('unauthenticated', 'Sign in first.');
    const fields = validate(schema, data);
    await limitRate(auth.uid, name);
    return handle({ uid: auth.uid, name: auth.token.name }, fields);
  });
