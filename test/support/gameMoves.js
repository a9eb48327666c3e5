import { readAttempt } from '../../src/domain/games/accounting.js';
import { seasonAt } from '../../src/domain/games/cooperative.js';
import { applyMove, GAMES } from '../../src/domain/games/games.js';
import { listPlans, sowing } from '../../src/domain/games/simulationPlan.js';
import { createRandom } from '../../src/utils/random.js';

const ONLY_MOVES = { weather: 'harvest', harvest: 'next', alone: 'join', compare: 'next' };

const OFFERS = {
  simulation: (scenario, state) => listPlans(scenario, state).map(sowing),
  cooperative: (scenario, { phase, history }) =>
    phase === 'plan'
      ? scenario.crops.map(({ id }) => ({ type: 'sow', cropId: id }))
      : seasonAt(scenario, history.length - 1).choices.map(({ id }) => ({
          type: 'decide',
          choiceId: id,
        })),
  accounting(scenario, state) {
    if (!state.attempt)
      return scenario.exercises.map(({ id }) => ({ type: 'begin', exerciseId: id }));
    const { question, answer } = readAttempt(scenario, state);
    if (!question || answer) return [{ type: question ? 'next' : 'leave' }];
    return [question.solution, 1].map((given) => ({
      type: 'answer',
      questionId: question.id,
      given,
    }));
  },
};

/** The moves that a game's screen offers in a state. */
export function listMoves(game, scenario, state) {
  if (state.phase === 'over') return [];
  return state.phase in ONLY_MOVES
    ? [{ type: ONLY_MOVES[state.phase] }]
    : OFFERS[game](scenario, state);
}

/** Every state of a game played at random, to its end or for 60 moves. */
export function playAtRandom(game, scenario, seed, first = GAMES[game].start(scenario, seed)) {
  const random = createRandom(`moves/${seed}`);
  const states = [first];
  while (states.length <= 60 && states.at(-1).phase !== 'over') {
    const moves = listMoves(game, scenario, states.at(-1));
    states.push(
      applyMove(game, scenario, states.at(-1), moves[Math.floor(random() * moves.length)]),
    );
  }
  return states;
}

/** The scenario with one weather in every season. */
export const withWeather = (scenario, id) => ({
  ...scenario,
  forecasts: [{ ...scenario.forecasts[0], chance: 100, weatherChances: { [id]: 100 } }],
});
