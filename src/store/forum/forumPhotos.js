import { nanoid } from '@reduxjs/toolkit';
import { PHOTO_MAX_BYTES } from '../../../backend/shared/forumLimits.js';
import { saveChange } from '../persistence/persistenceThunks.js';
import { PERSONAL_FOLDER } from '../persistence/storedFolders.js';

export const PHOTOS_FOLDER = `${PERSONAL_FOLDER}/forum`;

const TARGET_BYTES = 300000;
const ENCODINGS = [
  { side: 1280, quality: 0.6 },
  { side: 1024, quality: 0.5 },
  { side: 800, quality: 0.4 },
];

async function compress(uri, { files, photos }) {
  for (const encoding of ENCODINGS) {
    const path = `${PHOTOS_FOLDER}/${nanoid()}.jpg`;
    await files.keep(await photos.encode(uri, encoding), path);
    const limit = encoding === ENCODINGS.at(-1) ? PHOTO_MAX_BYTES : TARGET_BYTES;
    if ((await files.size(path)) <= limit) return path;
    await files.remove(path);
  }
  throw new Error('The photo is over 2 MB after compression.');
}

/**
 * Keeps a light copy of a photo, out of the cache that Android may clear, and gives its path. The
 * picker's copy still has its GPS tags; if it cannot be removed now, it goes with the next photo's.
 */
export const keepPhoto = (uri) => (dispatch, getState, services) =>
  compress(uri, services).finally(() => services.photos.clearOriginals().catch(() => {}));

const photoPaths = ({ forum }) =>
  [forum.draft, ...forum.outbox].map((item) => item?.photoPath).filter(Boolean);

/** Makes a change to the draft or the outbox, then removes the photos that it left unused. */
export const changeWithPhotos =
  (action) =>
  async (dispatch, getState, { files }) => {
    const before = photoPaths(getState());
    await dispatch(action);
    const unused = before.filter((path) => !photoPaths(getState()).includes(path));
    await Promise.allSettled(unused.map((path) => files.remove(path)));
  };

export const saveWithPhotos = (action) => changeWithPhotos(saveChange(action));
