import { createSlice } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { isOnline: true, hasUnsavedChanges: false },
  reducers: {
    connectionChanged(state, { payload }) {
      state.isOnline = payload;
    },
    writeFinished(state, { payload }) {
      state.hasUnsavedChanges = !payload.isSaved;
    },
  },
});

export const { connectionChanged, writeFinished } = deviceSlice.actions;

export const selectIsOnline = (state) => state.device.isOnline;
export const selectHasUnsavedChanges = (state) => state.device.hasUnsavedChanges;
