import { MAX_BACKUP_BYTES, nameBackup } from '../../domain/backup/backupFile.js';
import { BACKUP_SLICES } from '../../domain/backup/contents.js';
import { pickKeys, sumBy } from '../../utils/lists.js';
import {
  localDataErased,
  openSlices,
  retrySaving,
  saveChange,
  slicesReplaced,
} from '../persistence/persistenceThunks.js';
import { PACKS_FOLDER, PERSONAL_FOLDER } from '../persistence/storedFolders.js';
import { betweenCopies, discardRescue, writeCopy } from './automaticCopy.js';
import { composeBackup, openForReplacing, parseBackup } from './backupText.js';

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

/** One write saves `action` and gives each damaged slice its state in `slices`, or an empty one. */
const saveOverDamage =
  (action, damaged, slices = {}) =>
  async (dispatch) => {
    await dispatch(saveChange(action, pickKeys(slices, damaged)));
    // They are stored either way, and a screen that cannot read one offers Retry.
    await dispatch(openSlices(damaged)).catch(() => {});
  };

/**
 * A backup with a `path` is the automatic copy, which gives way to a new one. The database's own
 * copy replaces only what is damaged, since the rest is at least as recent on the phone.
 */
export const restoreBackup =
  ({ slices, path, isOwn }) =>
  async (dispatch) => {
    const damaged = await dispatch(openForReplacing());
    const sound = isOwn ? [] : BACKUP_SLICES.filter((name) => !damaged.includes(name));
    await dispatch(saveOverDamage(slicesReplaced(pickKeys(slices, sound)), damaged, slices));
    if (!path) return;
    // The data is back either way; on a failure the copy merely stays on offer.
    await dispatch(writeCopy())
      .then(() => dispatch(discardRescue(path)))
      .catch(() => {});
  };

/** The files go first: a kill half-way must not leave a copy of data that looks erased. */
export const eraseLocalData =
  () =>
  (dispatch, getState, { files, backupFiles, photos }) =>
    dispatch(
      betweenCopies(async () => {
        const damaged = await dispatch(openForReplacing());
        await files.removeFolder(PERSONAL_FOLDER);
        await backupFiles.clearStaged();
        await photos.clearOriginals();
        await dispatch(saveOverDamage(localDataErased(), damaged));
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
