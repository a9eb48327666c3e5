export const CATEGORIES = ['crops', 'livestock', 'finance', 'other'];
export const FILTERS = ['all', 'unanswered', 'mine'];

/** In characters, once the text is tidied. The Firestore rules repeat the display name's. */
export const LENGTHS = {
  displayName: { min: 2, max: 40 },
  title: { min: 5, max: 120 },
  body: { min: 1, max: 4000 },
  query: { min: 0, max: 100 },
};

export const PHOTO_MAX_BYTES = 2 * 1024 * 1024;

/** Long enough to send a photo on a slow line. */
export const UPLOAD_SECONDS = 180;
