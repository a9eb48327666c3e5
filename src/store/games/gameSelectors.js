import { selectLearnerId } from '../learners/learnersSlice.js';

export const selectSave = (state, game, slot) =>
  Object.values(state.games.saves).find(
    (save) => save.learnerId === selectLearnerId(state) && save.game === game && save.slot === slot,
  );

export const selectBestScore = (state, game) =>
  state.games.bestScores[selectLearnerId(state)]?.[game];
