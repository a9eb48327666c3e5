import { findShortfall, isPackEntry, PACK_FORMAT } from '../../domain/packs/packs.js';
import { selectIsOnline } from '../device/deviceSlice.js';
import { settingsChanged } from '../settings/settingsSlice.js';
import { listStatusChanged } from './downloadsSlice.js';
import { packPath } from './packFiles.js';
import {
  selectInstalledPacks,
  selectListStatus,
  selectQueuedTransfers,
  selectRemainingBytes,
  selectTransfers,
} from './packSelectors.js';
import { packActions } from './packsSlice.js';

export const refreshPackList =
  () =>
  async (dispatch, getState, { packs, clock }) => {
    if (selectListStatus(getState()) === 'loading' || !selectIsOnline(getState())) return;
    dispatch(listStatusChanged('loading'));
    try {
      const list = await packs.list();
      dispatch(packActions.packsListed({ ...list, packs: list.packs.filter(isPackEntry) }));
      dispatch(settingsChanged({ lastSyncAt: clock.now().toISOString() }));
      dispatch(listStatusChanged('ready'));
    } catch {
      dispatch(listStatusChanged('failed'));
    }
  };

/**
 * Downloads, resumes, retries or updates a pack. Resolves once it is queued, or with the shortfall
 * if it would not fit. `shouldVerify` also checks the files that the phone holds.
 */
export const downloadPack =
  (id, { shouldVerify = false } = {}) =>
  async (dispatch, getState, { files, downloadQueue }) => {
    const freeBytes = await files.freeBytes();
    const state = getState();
    const queued = selectQueuedTransfers(state).map(({ entry }) => entry);
    const earlier = selectTransfers(state).find((transfer) => transfer.id === id);
    const entry = [...state.packs.listed, earlier?.entry, selectInstalledPacks(state)[id]].find(
      (candidate) => candidate?.id === id && candidate.format <= PACK_FORMAT,
    );
    if (!entry || earlier?.state === 'queued') return null;

    const remaining = [...queued, entry].map((other) => selectRemainingBytes(state, other));
    const shortfall = findShortfall(remaining, freeBytes);
    if (shortfall) return shortfall;
    dispatch(
      packActions.transferQueued({
        entry,
        shouldVerify: shouldVerify || Boolean(earlier?.shouldVerify),
      }),
    );
    downloadQueue.wake();
    return null;
  };

/** Fetches again the damaged files of these packs. Resolves with the shortfall if there is no room. */
export const repairPacks = (ids) => async (dispatch) => {
  const shortfalls = await Promise.all(
    ids.map((id) => dispatch(downloadPack(id, { shouldVerify: true }))),
  );
  return shortfalls.find(Boolean);
};

export const pauseDownload =
  (id) =>
  (dispatch, getState, { downloadQueue }) => {
    dispatch(packActions.transferStopped({ id, state: 'paused' }));
    downloadQueue.interrupt(id);
  };

const forgetFiles =
  (action) =>
  (dispatch, getState, { downloadQueue }) => {
    dispatch(action);
    downloadQueue.freeSpace();
  };

/** Gives up a download. An installed version of the pack stays. */
export const cancelDownload = (id) => forgetFiles(packActions.transferCancelled(id));

export const deletePack = (id) => forgetFiles(packActions.packDeleted(id));

/** For launch: until then an open lesson may still be playing the files that an update replaced. */
export const removeReplacedFiles =
  () =>
  (dispatch, getState, { downloadQueue }) => {
    if (getState().packs.hasReplacedFiles) downloadQueue.freeSpace();
  };

export const resumeDownloads =
  () =>
  async (dispatch, getState, { downloadQueue }) => {
    if (selectIsOnline(getState())) dispatch(packActions.interruptionsEnded());
    else downloadQueue.interrupt();
    await Promise.all(selectTransfers(getState()).map(downloadQueue.measure));
    await downloadQueue.wake();
  };

/** Reads a JSON file of an installed pack. */
export const readPackJson =
  (name) =>
  async (dispatch, getState, { files }) =>
    JSON.parse(await files.readText(packPath(name)));
