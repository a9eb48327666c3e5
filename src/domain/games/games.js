import { accounting } from './accounting.js';
import { cooperative } from './cooperative.js';
import { simulation } from './simulation.js';

export const GAMES = { simulation, cooperative, accounting };
export const GAMES_PACK_ID = 'games-fr';
export const SLOTS = [1, 2, 3];

/** A save's game state under today's scenario, or null if the save is damaged. */
export function resumeSave({ game, stateJson }, scenario) {
  let state;
  try {
    state = JSON.parse(stateJson);
  } catch {
    return null;
  }
  return GAMES[game].isState(state) ? GAMES[game].resume(scenario, state) : null;
}

/** The state after a move. A move that is not allowed now, such as a second tap, changes nothing. */
export const applyMove = (game, scenario, state, move) =>
  GAMES[game].moves[move.type](scenario, state, move);
