import { selectHasDamage } from '../persistence/damage.js';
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
        databaseId,
        isOwn: databaseId === getState().settings.databaseId,
      }))
      .sort((a, b) => b.serial - a.serial);

/** The copy to offer, if any: a vanished database's, or this one's own once damage has been found. */
export const findRescue = () => async (dispatch, getState) =>
  (await dispatch(listCopies())).find(({ isOwn }) => !isOwn || selectHasDamage(getState()));
