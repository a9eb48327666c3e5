import { createSlice } from '@reduxjs/toolkit';

export const SILENCE = { owner: null, lineId: null, isPlaying: false, hasFailed: false };

/** What the one narrator is saying. `owner` names the lesson, question or prompt that asked. */
export const playbackSlice = createSlice({
  name: 'playback',
  initialState: SILENCE,
  reducers: {
    playbackChanged(state, { payload }) {
      Object.assign(state, payload);
    },
  },
});

export const { playbackChanged } = playbackSlice.actions;

export const selectPlayback = (state, owner) =>
  state.playback.owner === owner ? state.playback : SILENCE;
