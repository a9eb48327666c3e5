import { accounting } from './accounting.js';
import { cooperative } from './cooperative.js';
import { simulation } from './simulation.js';

export const GAMES = { simulation, cooperative, accounting };
export const SLOTS = [1, 2, 3];

/** A save's game state, or null if it is damaged. */
export function readSave({ game, stateJson }) {
  let state;
  try {
    state = JSON.parse(stateJson);
  } catch {
    return null;
  }
  return GAMES[game].isState(state) ? state : null;
}

/** The state after a move. A move that is not allowed now, such as a second tap, changes nothing. */
export const applyMove = (game, scenario, state, move) =>
  GAMES[game].moves[move.type](scenario, state, move);
