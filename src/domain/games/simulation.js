import { isFlag, isNumber, isText, isWhole, listOf, oneOf, shape } from '../../utils/shapes.js';
import { isWeatherNote, movePhase } from './season.js';
import { growSeason } from './simulationHarvest.js';
import { cashOf, listPlans } from './simulationPlan.js';

export const HABITS = ['inputs', 'rotation', 'forecast'];

const hasStateShape = shape({
  seed: isText,
  phase: oneOf(['plan', 'weather', 'harvest', 'over']),
  seasons: isWhole,
  startingCash: isWhole,
  history: listOf(
    shape({
      cropId: isText,
      cropName: isText,
      areaHa: isNumber,
      weather: isWeatherNote,
      baseKg: isWhole,
      weatherFactor: isNumber,
      inputFactor: isNumber,
      yieldKg: isWhole,
      pricePerKg: isWhole,
      revenue: isWhole,
      cost: isWhole,
      livingCost: isWhole,
      balance: isWhole,
      reason: isText,
      habits: shape(Object.fromEntries(HABITS.map((habit) => [habit, isFlag]))),
    }),
  ),
});

const start = ({ seasons, startingCash }, seed) => ({
  seed,
  phase: 'plan',
  seasons,
  startingCash,
  history: [],
});

export const hasNextSeason = (scenario, state) =>
  state.history.length < state.seasons && listPlans(scenario, state).length > 0;

/** The rank that the final balance earns, and how often the player kept each good habit. */
export function judgeFarm(scenario, state) {
  const { history } = state;
  const isRuined = history.length < state.seasons || cashOf(state) <= 0;
  const reached = isRuined
    ? []
    : scenario.ranks.filter(({ fromCash }) => cashOf(state) >= fromCash);
  return {
    rank: reached.at(-1) ?? scenario.ruin,
    stars: Math.max(0, reached.length - 1),
    maxStars: scenario.ranks.length - 1,
    habits: HABITS.map((id) => {
      const count = history.filter(({ habits }) => habits[id]).length;
      const isKept = 100 * count >= scenario.habitKeptPercent * history.length;
      const { title, praise, advice } = scenario.habits[id];
      return { id, title, count, isKept, message: isKept ? praise : advice };
    }),
  };
}

export const nextRank = (scenario, state) =>
  scenario.ranks.find(({ fromCash }) => fromCash > Math.max(0, cashOf(state)));

export const simulation = {
  start,
  isState: (state) => hasStateShape(state) && (state.phase === 'plan' || state.history.length > 0),
  score: (state) => Math.max(0, cashOf(state)),
  isScoreEarned: (state) => state.phase === 'over',

  /** An update may raise every cost above the cash in hand. The game must still lead somewhere. */
  resume(scenario, state) {
    if (state.phase !== 'plan' || hasNextSeason(scenario, state)) return state;
    return state.history.length ? { ...state, phase: 'harvest' } : start(scenario, state.seed);
  },

  moves: {
    sow(scenario, state, { cropId, areaHa, inputsId }) {
      if (state.phase !== 'plan') return state;
      const plan = listPlans(scenario, state).find(
        (each) => each.crop.id === cropId && each.areaHa === areaHa && each.inputs.id === inputsId,
      );
      if (!plan) return state;
      return {
        ...state,
        phase: 'weather',
        history: [...state.history, growSeason(scenario, state, plan)],
      };
    },
    harvest: (scenario, state) => movePhase(state, 'weather', 'harvest'),
    next: (scenario, state) =>
      movePhase(state, 'harvest', hasNextSeason(scenario, state) ? 'plan' : 'over'),
  },
};
