import { createSelector } from '@reduxjs/toolkit';
import { describePack } from '../../domain/packs/packs.js';
import { indexById, sumBy } from '../../utils/lists.js';

export const selectInstalledPacks = (state) => state.packs.installed;
export const selectTransfers = (state) => state.packs.transfers;
export const selectListStatus = (state) => state.downloads.listStatus;
export const selectReceivedBytes = (state, id) => state.downloads.receivedBytes[id] ?? 0;

export const selectQueuedTransfers = (state) =>
  selectTransfers(state).filter((transfer) => transfer.state === 'queued');

export const selectRemainingBytes = (state, entry) =>
  Math.max(0, entry.sizeBytes - selectReceivedBytes(state, entry.id));

/** Every pack that is listed, installed or on its way. `content` is the installed manifest's. */
export const selectPacks = createSelector(
  [(state) => state.packs.listed, selectInstalledPacks, selectTransfers],
  (list, installed, queue) => {
    const [listed, transfers] = [list, queue].map(indexById);
    return Object.keys({ ...listed, ...installed, ...transfers }).map((id) =>
      describePack({ listed: listed[id], installed: installed[id], transfer: transfers[id] }),
    );
  },
);

export const selectPack = (state, id) => selectPacks(state).find((pack) => pack.id === id);

/** How far the downloads of courses and games have come together, or null if there are none. */
export function selectTransferPercent(state) {
  const transfers = selectTransfers(state).filter(({ entry }) => entry.kind !== 'media');
  if (transfers.length === 0) return null;
  const received = sumBy(transfers, ({ id }) => selectReceivedBytes(state, id));
  return Math.floor((100 * received) / sumBy(transfers, ({ entry }) => entry.sizeBytes));
}
