import { nanoid } from '@reduxjs/toolkit';
import { applyMove, GAMES, resumeSave } from '../../domain/games/games.js';
import { selectLearnerId } from '../learners/learnersSlice.js';
import { readPackJson } from '../packs/packThunks.js';
import { saveChange } from '../persistence/persistenceThunks.js';
import { selectSave } from './gameSelectors.js';
import { gameSaved } from './gamesSlice.js';

/** Reads the scenario files of the games pack, which are named by game. */
export const readScenarios = (fileNames) => async (dispatch) => {
  const read = async ([game, name]) => [game, await dispatch(readPackJson(name))];
  return Object.fromEntries(await Promise.all(Object.entries(fileNames).map(read)));
};

const saveGame =
  (game, slot, state) =>
  (dispatch, getState, { clock }) => {
    const save = {
      id: selectSave(getState(), game, slot)?.id ?? nanoid(),
      learnerId: selectLearnerId(getState()),
      game,
      slot,
      stateJson: JSON.stringify(state),
      score: GAMES[game].score(state),
      updatedAt: clock.now().toISOString(),
    };
    return dispatch(
      saveChange(gameSaved({ save, isScoreEarned: GAMES[game].isScoreEarned(state) })),
    );
  };

/** Puts a new game in the slot, over whatever was there. Its seed fixes all its weather. */
export const startGame = ({ game, slot, scenario }, seed = nanoid()) =>
  saveGame(game, slot, GAMES[game].start(scenario, seed));

/** Resolves with the game's new state once that is stored. If it cannot be, the move is undone. */
export const playMove =
  ({ game, slot, scenario }, move) =>
  async (dispatch, getState) => {
    const state = resumeSave(selectSave(getState(), game, slot), scenario);
    const next = applyMove(game, scenario, state, move);
    if (next !== state) await dispatch(saveGame(game, slot, next));
    return next;
  };
