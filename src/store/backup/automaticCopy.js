import { nanoid } from '@reduxjs/toolkit';
import { hasContents } from '../../domain/backup/contents.js';
import { saveChange } from '../persistence/persistenceThunks.js';
import { settingsChanged } from '../settings/settingsSlice.js';
import { composeBackup, openForReplacing, parseBackup } from './backupText.js';
import { copyPath, findRescue, listCopies, UNFINISHED_COPY } from './copyFiles.js';

const turns = new WeakMap();

/** Runs `task` while no copy is being written, so that erasing cannot leave one behind. */
export const betweenCopies =
  (task) =>
  (dispatch, getState, { files }) => {
    const turn = Promise.resolve(turns.get(files)).then(task, task);
    turns.set(files, turn);
    return turn;
  };

export const writeCopy =
  () =>
  (dispatch, getState, { files }) =>
    dispatch(
      betweenCopies(async () => {
        const text = await dispatch(composeBackup());
        const isWorthKeeping = hasContents(getState());
        const older = await dispatch(listCopies());
        if (isWorthKeeping) {
          const databaseId = getState().settings.databaseId ?? nanoid();
          await dispatch(saveChange(settingsChanged({ databaseId })));
          await files.writeText(UNFINISHED_COPY, text);
          await files.move(UNFINISHED_COPY, copyPath((older[0]?.serial ?? 0) + 1, databaseId));
        }
        for (const { path, isOwn } of older) if (isOwn) await files.remove(path);
      }),
    );

/** The copy on offer, with its checked contents or its `problem`. */
export const readRescue =
  () =>
  async (dispatch, getState, { files }) => {
    await dispatch(openForReplacing());
    const { path, isOwn } = await dispatch(findRescue());
    return { path, isOwn, ...parseBackup(await files.readText(path)) };
  };

/** A kill may have left older copies of the same database. They go first, so as never to be offered. */
export const discardRescue =
  (path) =>
  async (dispatch, getState, { files }) => {
    const copies = await dispatch(listCopies());
    const rescue = copies.find((copy) => copy.path === path);
    const spent = copies.filter(
      ({ databaseId, serial }) => databaseId === rescue?.databaseId && serial <= rescue.serial,
    );
    for (const copy of spent.reverse()) await files.remove(copy.path);
  };
