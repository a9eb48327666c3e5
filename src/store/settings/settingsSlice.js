import { createSlice } from '@reduxjs/toolkit';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    language: 'fr',
    hasFinishedWelcome: false,
    speechRate: 1,
    forumUserId: null,
    hasForumQueue: false,
    databaseId: null,
    lastSyncAt: null,
  },
  reducers: {
    settingsChanged(state, { payload }) {
      Object.assign(state, payload);
    },
  },
});

export const { settingsChanged } = settingsSlice.actions;

export const selectLanguage = (state) => state.settings.language;
export const selectHasFinishedWelcome = (state) => state.settings.hasFinishedWelcome;
export const selectSpeechRate = (state) => state.settings.speechRate;
