import { PERSONAL_FOLDER } from '../persistence/storedFolders.js';

// Android deletes AsyncStorage's database when it once fails to open, so a backup is kept in the
// app's private files, as <serial>.<database id>.json. The id is stored in the database: a copy
// under any other id comes from a database that has vanished, and only the user removes it.

const FOLDER = `${PERSONAL_FOLDER}/copies`;

export const UNFINISHED_COPY = `${FOLDER}/copy.part`;

export const copyPath = (serial, databaseId) => `${FOLDER}/${serial}.${databaseId}.json`;

/** Newest first. */
export const listCopies =
  () =>
  async (dispatch, getState, { files }) =>
    (await files.list(FOLDER))
      .map((name) => /^(\d+)\.(.+)\.json$/.exec(name))
      .filter(Boolean)
      .map(([, serial, databaseId]) => ({
        path: copyPath(serial, databaseId),
        serial: Number(serial),
        isOwn: databaseId === getState().settings.databaseId,
      }))
      .sort((a, b) => b.serial - a.serial);

/** The path of the copy that a vanished database left, if there is one. */
export const findRescue = () => async (dispatch) =>
  (await dispatch(listCopies())).find(({ isOwn }) => !isOwn)?.path;
