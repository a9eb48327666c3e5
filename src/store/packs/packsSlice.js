import { createSlice, original } from '@reduxjs/toolkit';

// `transfers` is the download queue, in order. A transfer's state is queued, paused (by the user),
// interrupted (by the network: it goes on when the connection returns) or failed.
export const packsSlice = createSlice({
  name: 'packs',
  initialState: {
    listed: [],
    filesUrl: null,
    installed: {},
    transfers: [],
    hasReplacedFiles: false,
  },
  reducers: {
    packsListed(state, { payload }) {
      // The list seldom changes, and a new array would have it stored and every card drawn again.
      if (JSON.stringify(original(state).listed) !== JSON.stringify(payload.packs))
        state.listed = payload.packs;
      state.filesUrl = payload.filesUrl;
    },
    transferQueued(state, { payload: { entry, shouldVerify } }) {
      dropTransfer(state, entry.id);
      state.transfers.push({ id: entry.id, entry, shouldVerify, state: 'queued' });
    },
    transferStopped(state, { payload: { id, ...outcome } }) {
      const transfer = state.transfers.find((other) => other.id === id);
      if (transfer) Object.assign(transfer, outcome);
    },
    transferCancelled(state, { payload: id }) {
      dropTransfer(state, id);
    },
    interruptionsEnded(state) {
      for (const transfer of state.transfers) {
        if (transfer.state === 'interrupted') transfer.state = 'queued';
      }
    },
    packInstalled(state, { payload: pack }) {
      dropTransfer(state, pack.id);
      state.hasReplacedFiles ||= pack.id in state.installed;
      state.installed[pack.id] = pack;
    },
    filesTidied(state) {
      state.hasReplacedFiles = false;
    },
    packDeleted(state, { payload: id }) {
      dropTransfer(state, id);
      delete state.installed[id];
    },
  },
});

function dropTransfer(state, id) {
  state.transfers = state.transfers.filter((transfer) => transfer.id !== id);
}

export const packActions = packsSlice.actions;
