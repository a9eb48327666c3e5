import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { usage } from '../config/database.js';
import { HOURLY_CALLS } from '../config/settings.js';

const HOUR_MS = 60 * 60 * 1000;

/** Counts the call before reading the count, so calls made at once cannot slip past the limit. */
export async function limitRate(uid, call) {
  const hour = Math.floor(Timestamp.now().toMillis() / HOUR_MS);
  const counter = usage.doc(`${uid}_${hour}`);
  await counter.set(
    { [call]: FieldValue.increment(1), expiresAt: new Date((hour + 2) * HOUR_MS) },
    { merge: true },
  );
  if ((await counter.get()).get(call) > HOURLY_CALLS[call]) {
    throw new HttpsError('resource-exhausted', `At most ${HOURLY_CALLS[call]} calls an hour.`);
  }
}
