import { MAX_BACKUP_BYTES, nameBackup } from '../../domain/backup/backupFile.js';
import { BACKUP_SLICES } from '../../domain/backup/contents.js';
import {
  localDataErased,
  openSlices,
  retrySaving,
  saveChange,
  slicesReplaced,
} from '../persistence/persistenceThunks.js';
import { PACKS_FOLDER, PERSONAL_FOLDER } from '../persistence/storedFolders.js';
import { STORED_SLICES } from '../persistence/storedSlices.js';
import { sumBy } from '../../utils/lists.js';
import { betweenCopies, discardRescue, writeCopy } from './automaticCopy.js';
import { composeBackup, parseBackup } from './backupText.js';

/** Gives the file's name, or null if the user chose no folder. */
export const exportBackup =
  () =>
  async (dispatch, getState, { backupFiles, clock }) => {
    const name = nameBackup(clock.now());
    const isSaved = await backupFiles.saveToFolder(name, await dispatch(composeBackup()));
    return isSaved ? name : null;
  };

export const shareBackup =
  () =>
  async (dispatch, getState, { backupFiles, sharing, clock }) => {
    const uri = await backupFiles.stage(nameBackup(clock.now()), await dispatch(composeBackup()));
    await sharing.share(uri, 'application/json');
  };

/** Gives a checked backup, { problem }, or null if the user chose no file. It changes nothing. */
export const pickBackup =
  () =>
  async (dispatch, getState, { backupFiles }) => {
    try {
      const file = await backupFiles.pick(MAX_BACKUP_BYTES);
      if (!file) return null;
      return file.isTooLarge ? { problem: 'tooLarge' } : parseBackup(file.text);
    } catch {
      return { problem: 'unreadable' };
    }
  };

/** A backup with a `path` is the automatic copy, which gives way to one of the new database's own. */
export const restoreBackup =
  ({ slices, path }) =>
  async (dispatch) => {
    await dispatch(openSlices(BACKUP_SLICES));
    await dispatch(saveChange(slicesReplaced(slices)));
    if (!path) return;
    // The data is back either way; on a failure the copy merely stays on offer.
    await dispatch(writeCopy())
      .then(() => dispatch(discardRescue(path)))
      .catch(() => {});
  };

/** The files go first: a kill half-way must not leave a copy of data that looks erased. */
export const eraseLocalData =
  () =>
  (dispatch, getState, { files, backupFiles }) =>
    dispatch(
      betweenCopies(async () => {
        await dispatch(openSlices(Object.keys(STORED_SLICES)));
        await files.removeFolder(PERSONAL_FOLDER);
        await backupFiles.clearStaged();
        await dispatch(saveChange(localDataErased()));
        // A save resolves before the rows that it replaced are removed; the next one waits for them.
        await dispatch(retrySaving());
      }),
    );

/** In bytes. The database is counted at a byte a character, as nearly all of it is ASCII. */
export const measureStorage =
  () =>
  async (dispatch, getState, { files, storage }) => {
    const [packs, personal, free, rows] = await Promise.all([
      files.folderSize(PACKS_FOLDER),
      files.folderSize(PERSONAL_FOLDER),
      files.freeBytes(),
      storage.getAllKeys().then(storage.multiGet),
    ]);
    return { packs, personal: personal + sumBy(rows, ([, text]) => text?.length ?? 0), free };
  };
