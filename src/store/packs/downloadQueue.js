import { findShortfall } from '../../domain/packs/packs.js';
import { selectIsOnline } from '../device/deviceSlice.js';
import { retrySaving } from '../persistence/persistenceThunks.js';
import { bytesReceived } from './downloadsSlice.js';
import { fetchPack, SilentServerError } from './fetchPack.js';
import { countReceivedBytes, DamagedFileError, packPath, removeUnusedFiles } from './packFiles.js';
import {
  selectInstalledPacks,
  selectQueuedTransfers,
  selectReceivedBytes,
  selectRemainingBytes,
  selectTransfers,
} from './packSelectors.js';
import { packActions } from './packsSlice.js';

// The waits before each try that follows a cut. A try that brings any byte starts the list again.
const RETRY_DELAYS_MS = [200, 1000, 3000];
const PROGRESS_STEPS = 100;

/**
 * Works through the queued transfers one at a time, and owns their retries. Unused files are
 * removed between transfers, never during one, which may be counting on a file that it shares.
 */
export function createDownloadQueue({ dispatch, getState }, services) {
  const { files, display } = services;
  let work = Promise.resolve();
  let active = null;
  let shouldTidy = false;

  async function measure({ id, entry }) {
    const bytes = await countReceivedBytes(files, entry).catch(() => 0);
    dispatch(bytesReceived({ id, bytes }));
    return bytes;
  }

  async function tidy() {
    shouldTidy = false;
    const state = getState();
    const entries = [
      ...Object.values(selectInstalledPacks(state)),
      ...selectTransfers(state).map(({ entry }) => entry),
    ];
    // Until the stored state has let go of a file, a kill would bring back a pack that needs it.
    await dispatch(retrySaving());
    await removeUnusedFiles(files, entries);
    dispatch(packActions.filesTidied());
  }

  async function install(transfer, signal) {
    const { id, entry } = transfer;
    const { content } = await fetchPack(services, transfer, {
      filesUrl: getState().packs.filesUrl,
      signal,
      onProgress(bytes) {
        const change = Math.abs(bytes - selectReceivedBytes(getState(), id));
        if (change >= entry.sizeBytes / PROGRESS_STEPS) dispatch(bytesReceived({ id, bytes }));
      },
    });
    if (signal.aborted) return;
    dispatch(
      packActions.packInstalled({ ...entry, content, localPath: packPath(entry.manifest.name) }),
    );
  }

  /** How a transfer ends after an error, or null if another try may help. */
  async function judge(error, entry) {
    if (error instanceof DamagedFileError) return { state: 'failed', failure: 'damaged' };
    if (findShortfall([selectRemainingBytes(getState(), entry)], await files.freeBytes())) {
      return { state: 'failed', failure: 'space' };
    }
    const isHopeless = error instanceof SilentServerError || !selectIsOnline(getState());
    return isHopeless ? { state: 'interrupted' } : null;
  }

  async function run(transfer, signal) {
    let mostBytes = 0;
    for (let misses = 0; !signal.aborted; misses += 1) {
      try {
        return await install(transfer, signal);
      } catch (error) {
        if (signal.aborted) break;
        const bytes = await measure(transfer);
        if (bytes > mostBytes) [mostBytes, misses] = [bytes, 0];
        const outcome = await judge(error, transfer.entry);
        if (outcome || misses === RETRY_DELAYS_MS.length)
          return outcome ?? { state: 'interrupted' };
        await new Promise((resolve) => setTimeout(resolve, RETRY_DELAYS_MS[misses]));
      }
    }
  }

  async function drain() {
    for (;;) {
      // Files that cannot be removed now cost only space, and go with the next tidying.
      if (shouldTidy) await tidy().catch(() => {});
      const [transfer] = selectQueuedTransfers(getState());
      if (!transfer || !selectIsOnline(getState())) return;
      const abort = new AbortController();
      active = { id: transfer.id, abort };
      // Android stops the timers that retry a download when the screen goes off.
      display.keepOn(true);
      const outcome = await run(transfer, abort.signal).catch(() => ({ state: 'interrupted' }));
      display.keepOn(false);
      active = null;
      if (outcome && !abort.signal.aborted)
        dispatch(packActions.transferStopped({ id: transfer.id, ...outcome }));
    }
  }

  /** Resolves when the queue has nothing left that it can do. */
  const wake = () => (work = work.then(drain));

  return {
    measure,
    wake,
    /** Ends the request in flight, if it is this pack's or no pack is named. */
    interrupt(id = active?.id) {
      if (active?.id === id) active?.abort.abort();
    },
    freeSpace() {
      shouldTidy = true;
      active?.abort.abort();
      return wake();
    },
  };
}
