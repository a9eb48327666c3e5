import { MIME_TYPES } from '../../domain/library/shelves.js';
import { packPath } from '../packs/packFiles.js';

export const readDocument =
  (file) =>
  (dispatch, getState, { files }) =>
    files.readBase64(packPath(file));

/** Hands a downloaded item to another app, to be shown, printed or sent on. */
export const shareItem =
  ({ type, file }) =>
  async (dispatch, getState, { files, sharing }) =>
    sharing.share(await files.uri(packPath(file)), MIME_TYPES[type]);
