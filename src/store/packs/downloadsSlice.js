import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { packActions } from './packsSlice.js';

/** The side of downloads that changes too often to store. The files on disk are its record. */
export const downloadsSlice = createSlice({
  name: 'downloads',
  initialState: { listStatus: 'idle', receivedBytes: {} },
  reducers: {
    listStatusChanged(state, { payload }) {
      state.listStatus = payload;
    },
    bytesReceived(state, { payload: { id, bytes } }) {
      state.receivedBytes[id] = bytes;
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(
      isAnyOf(packActions.packInstalled, packActions.packDeleted, packActions.transferCancelled),
      (state, { payload }) => {
        delete state.receivedBytes[payload.id ?? payload];
      },
    ),
});

export const { listStatusChanged, bytesReceived } = downloadsSlice.actions;
