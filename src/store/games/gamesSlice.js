import { createSlice } from '@reduxjs/toolkit';
import { learnerRemoved } from '../learners/learnersSlice.js';
import { localDataErased } from '../persistence/persistenceThunks.js';

//   saves       { id: { id, learnerId, game, slot, stateJson, score, updatedAt } }
//   bestScores  { learnerId: { game: score } }
const initialState = { saves: {}, bestScores: {} };

export const gamesSlice = createSlice({
  name: 'games',
  initialState,
  reducers: {
    gameSaved(state, { payload: { save, isScoreEarned } }) {
      state.saves[save.id] = save;
      if (!isScoreEarned) return;
      state.bestScores[save.learnerId] ??= {};
      const best = state.bestScores[save.learnerId];
      best[save.game] = Math.max(best[save.game] ?? 0, save.score);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(localDataErased, () => initialState)
      .addCase(learnerRemoved, (state, { payload: learnerId }) => {
        delete state.bestScores[learnerId];
        for (const save of Object.values(state.saves)) {
          if (save.learnerId === learnerId) delete state.saves[save.id];
        }
      }),
});

export const { gameSaved } = gamesSlice.actions;
