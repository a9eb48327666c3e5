import { sumBy } from '../../utils/lists.js';
import {
  addPercent,
  COST_LINES,
  drawSky,
  findById,
  harvestKg,
  isWeatherNote,
  movePhase,
  noteWeather,
  toWhole,
} from './season.js';
import {
  isFlag,
  isNumber,
  isText,
  isWhole,
  listOf,
  oneOf,
  orNull,
  shape,
} from '../../utils/shapes.js';

export const OUTGOING_LINES = [...COST_LINES, 'share', 'dues', 'commission'];
const LINES = ['sales', ...OUTGOING_LINES];

const byLine = (lines, valueOf) => Object.fromEntries(lines.map((line) => [line, valueOf(line)]));

export const netOf = (account) => account.sales - sumBy(OUTGOING_LINES, (line) => account[line]);

/** Both accounts, added up over the seasons that have been played both ways. */
export function totalAccounts({ history }) {
  const seasons = history.filter(({ member }) => member);
  return {
    alone: byLine(LINES, (line) => sumBy(seasons, ({ alone }) => alone[line])),
    member: byLine(LINES, (line) => sumBy(seasons, ({ member }) => member.account[line])),
  };
}

export const gainOf = ({ alone, member }) => netOf(member) - netOf(alone);

/** A star for each season in which the player kept all the benefits of membership. */
export function judgeMembership({ verdicts }, state) {
  const stars = state.history.filter(({ member }) => member?.isWise).length;
  const praise = stars === state.seasons ? verdicts.gain : verdicts.mixed;
  return { stars, verdict: gainOf(totalAccounts(state)) < 0 ? verdicts.loss : praise };
}

function growAlone(scenario, state, crop) {
  const season = state.history.length;
  const { areaHa } = seasonAt(scenario, season);
  const { weather } = drawSky(scenario, state.seed, season);
  const weatherFactor = crop.weatherFactors[weather.id];
  const yieldKg = harvestKg(crop, areaHa, weatherFactor, 1);
  const pricePerKg = toWhole(crop.pricePerKg * weather.priceFactor);
  const costs = byLine(OUTGOING_LINES, (line) => toWhole((crop.costsPerHa[line] ?? 0) * areaHa));
  return {
    cropName: crop.name,
    areaHa,
    weather: noteWeather(weather),
    weatherFactor,
    yieldKg,
    pricePerKg,
    alone: { sales: yieldKg * pricePerKg, ...costs },
    member: null,
  };
}

/** Starts from the lone farmer's account, so the field, weather and harvest cannot differ. */
function accountAsMember(terms, alone, { hasBonus, hasSaving }, isFirstSeason) {
  const sales = addPercent(alone.sales, hasBonus ? terms.priceBonusPercent : 0);
  return {
    ...alone,
    ...byLine(hasSaving ? terms.cheaperLines : [], (line) =>
      addPercent(alone[line], -terms.savingPercent),
    ),
    sales,
    share: isFirstSeason ? terms.share : 0,
    dues: terms.dues,
    commission: hasBonus ? toWhole((sales * terms.commissionPercent) / 100) : 0,
  };
}

/** A game keeps its length, so after an update that removes seasons the stories come round again. */
export const seasonAt = ({ seasons }, index) => seasons[index % seasons.length];

const isAccount = shape(byLine(LINES, () => isWhole));

const hasStateShape = shape({
  seed: isText,
  phase: oneOf(['plan', 'weather', 'alone', 'member', 'compare', 'over']),
  seasons: isWhole,
  history: listOf(
    shape({
      cropName: isText,
      areaHa: isNumber,
      weather: isWeatherNote,
      weatherFactor: isNumber,
      yieldKg: isWhole,
      pricePerKg: isWhole,
      alone: isAccount,
      member: orNull(shape({ account: isAccount, isWise: isFlag, outcome: isText })),
    }),
  ),
});

function isState(state) {
  if (!hasStateShape(state)) return false;
  const last = state.history.at(-1);
  if (['compare', 'over'].includes(state.phase)) return Boolean(last?.member);
  return state.phase === 'plan' || Boolean(last);
}

export const cooperative = {
  start: ({ seasons }, seed) => ({ seed, phase: 'plan', seasons: seasons.length, history: [] }),
  isState,
  score: (state) => Math.max(0, netOf(totalAccounts(state).member)),
  isScoreEarned: (state) => state.phase === 'over',
  resume: (scenario, state) => state,

  moves: {
    sow(scenario, state, { cropId }) {
      const crop = findById(scenario.crops, cropId);
      if (state.phase !== 'plan' || !crop) return state;
      return {
        ...state,
        phase: 'weather',
        history: [...state.history, growAlone(scenario, state, crop)],
      };
    },
    harvest: (scenario, state) => movePhase(state, 'weather', 'alone'),
    join: (scenario, state) => movePhase(state, 'alone', 'member'),
    decide(scenario, state, { choiceId }) {
      if (state.phase !== 'member') return state;
      const earlier = state.history.slice(0, -1);
      const last = state.history.at(-1);
      const choice = findById(seasonAt(scenario, earlier.length).choices, choiceId);
      if (!choice) return state;
      const member = {
        account: accountAsMember(scenario.terms, last.alone, choice, earlier.length === 0),
        isWise: choice.hasBonus && choice.hasSaving,
        outcome: choice.outcome,
      };
      return { ...state, phase: 'compare', history: [...earlier, { ...last, member }] };
    },
    next: (scenario, state) =>
      movePhase(state, 'compare', state.history.length < state.seasons ? 'plan' : 'over'),
  },
};
