import { nanoid } from '@reduxjs/toolkit';
import { BACKUP_SLICES, hasContents } from '../../domain/backup/contents.js';
import { saveChange, selectIsOpen } from '../persistence/persistenceThunks.js';
import { PERSONAL_FOLDER } from '../persistence/storedFolders.js';
import { settingsChanged } from '../settings/settingsSlice.js';

// Android deletes AsyncStorage's database when it once fails to open, so a backup is kept in the
// app's private files, as <serial>.<database id>.json. The id is stored in the database: a copy
// under any other id comes from a database that has vanished, and only the user removes it.

const FOLDER = `${PERSONAL_FOLDER}/copies`;
const UNFINISHED = `${FOLDER}/copy.part`;
export const QUIET_MS = 20000;

// Loaded on first use, to keep the farm's rules out of start-up.
const loadBackupText = () => import('./backupText.js');

const keepers = new WeakMap();

function keeperOf(persistence) {
  if (!keepers.has(persistence)) keepers.set(persistence, { turn: Promise.resolve() });
  return keepers.get(persistence);
}

/** Runs `task` while no copy is being written, so that erasing cannot leave one behind. */
export const betweenCopies =
  (task) =>
  (dispatch, getState, { persistence }) => {
    const keeper = keeperOf(persistence);
    const result = keeper.turn.then(task);
    keeper.turn = result.catch(() => {});
    return result;
  };

/** Newest first. */
async function listCopies(files, state) {
  return (await files.list(FOLDER))
    .map((name) => /^(\d+)\.(.+)\.json$/.exec(name))
    .filter(Boolean)
    .map(([name, serial, databaseId]) => ({
      path: `${FOLDER}/${name}`,
      serial: Number(serial),
      isOwn: databaseId === state.settings.databaseId,
    }))
    .sort((a, b) => b.serial - a.serial);
}

export const writeCopy =
  () =>
  (dispatch, getState, { files }) =>
    dispatch(
      betweenCopies(async () => {
        const { composeBackup } = await loadBackupText();
        const text = await dispatch(composeBackup());
        const isWorthKeeping = hasContents(getState());
        const older = await listCopies(files, getState());
        if (isWorthKeeping) {
          const databaseId = getState().settings.databaseId ?? nanoid();
          await dispatch(saveChange(settingsChanged({ databaseId })));
          await files.writeText(UNFINISHED, text);
          await files.move(
            UNFINISHED,
            `${FOLDER}/${(older[0]?.serial ?? 0) + 1}.${databaseId}.json`,
          );
        }
        for (const { path, isOwn } of older) if (isOwn) await files.remove(path);
      }),
    );

/** The path of the copy that a vanished database left, if there is one. */
export const findRescue =
  () =>
  async (dispatch, getState, { files }) =>
    (await listCopies(files, getState())).find(({ isOwn }) => !isOwn)?.path;

/** That copy's path, with its checked contents or its `problem`. */
export const readRescue =
  () =>
  async (dispatch, getState, { files }) => {
    const [path, { parseBackup }] = await Promise.all([dispatch(findRescue()), loadBackupText()]);
    return { path, ...parseBackup(await files.readText(path)) };
  };

export const discardRescue =
  (path) =>
  (dispatch, getState, { files }) =>
    files.remove(path);

/**
 * From the first call on, writes a copy once changes have paused, or at once when the app is left,
 * since Android then stops timers. `subscribe` and `onLeaving` each take a listener.
 */
export const keepCopies =
  ({ subscribe, onLeaving }) =>
  (dispatch, getState, { backupFiles, persistence }) => {
    const keeper = keeperOf(persistence);
    if (!backupFiles.shouldKeepCopy || keeper.isWatching) return;
    keeper.isWatching = true;
    let seen = getState();
    let isStale = false;
    let timer;

    function copyIfStale() {
      clearTimeout(timer);
      if (!isStale) return;
      isStale = false;
      // The older copy stays, and leaving the app tries again.
      dispatch(writeCopy()).catch(() => (isStale = true));
    }

    onLeaving(copyIfStale);
    subscribe(() => {
      const before = seen;
      seen = getState();
      if (!BACKUP_SLICES.some((name) => selectIsOpen(before, name) && before[name] !== seen[name]))
        return;
      isStale = true;
      clearTimeout(timer);
      timer = setTimeout(copyIfStale, QUIET_MS);
    });
  };
