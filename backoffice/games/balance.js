// Plays the simulation with scripted players, to show what its figures teach.
import { isRisky } from '../../src/domain/games/season.js';
import { judgeFarm, simulation } from '../../src/domain/games/simulation.js';
import { growSeason } from '../../src/domain/games/simulationHarvest.js';
import {
  announcedPrice,
  expectedKg,
  listPlans,
  planCost,
  readOutlook,
} from '../../src/domain/games/simulationPlan.js';
import { mapValues, sumBy } from '../../src/utils/lists.js';
import { createRandom } from '../../src/utils/random.js';

const GOOD_PRACTICE = 'good practice';
const MAX_LEAD_PERCENT = 75;

const maxBy = (items, valueOf) =>
  items.reduce((best, item) => (valueOf(item) > valueOf(best) ? item : best));

/** Keeps the plans that meet each wish in turn, passing over a wish that none meets. */
const prefer = (plans, ...wishes) =>
  wishes.reduce((left, wish) => (left.some(wish) ? left.filter(wish) : left), plans);

/** Follows the game's three habits, and uses only what the screen shows before sowing. */
function chooseWell(plans, scenario, state) {
  const { forecast, news } = readOutlook(scenario, state);
  const bestInputs = maxBy(scenario.inputLevels, ({ yieldFactor }) => yieldFactor);
  const sound = prefer(
    plans,
    ({ inputs }) => inputs === bestInputs,
    ({ crop }) => !isRisky(scenario, crop, forecast),
    ({ crop }) => crop.id !== state.history.at(-1)?.cropId,
  );
  return maxBy(
    sound,
    (plan) => expectedKg(plan) * announcedPrice(plan.crop, news) - planCost(scenario, state, plan),
  );
}

const chooseBlindly = (plans, scenario, { seed, history }) =>
  plans[Math.floor(createRandom(`player/${seed}/${history.length}`)() * plans.length)];

/** One player for each crop and input level, who sows as much of it as the cash allows. */
const listFixedPlayers = ({ crops, inputLevels }) =>
  crops.flatMap((crop) =>
    inputLevels.map((inputs) => [
      `always ${crop.id}, ${inputs.id} inputs`,
      (plans) =>
        maxBy(
          prefer(
            plans,
            (plan) => plan.crop === crop,
            (plan) => plan.inputs === inputs,
          ),
          ({ areaHa }) => areaHa,
        ),
    ]),
  );

function playGame(scenario, choose, seed) {
  const state = simulation.start(scenario, seed);
  while (state.history.length < state.seasons) {
    const plans = listPlans(scenario, state);
    if (plans.length === 0) break;
    state.history.push(growSeason(scenario, state, choose(plans, scenario, state)));
  }
  return {
    score: simulation.score(state),
    isRuined: judgeFarm(scenario, state).rank === scenario.ruin,
  };
}

/**
 * Each player's results over the same seeds. `leadPercent` is how often no player with another
 * fixed choice does as well.
 */
export function compareStrategies(scenario, seedCount) {
  const seeds = Array.from({ length: seedCount }, (_, at) => at);
  const fixed = Object.fromEntries(listFixedPlayers(scenario));
  const games = mapValues(
    { [GOOD_PRACTICE]: chooseWell, 'at random': chooseBlindly, ...fixed },
    (choose) => seeds.map((seed) => playGame(scenario, choose, `balance-${seed}`)),
  );
  const percentOf = (isCounted) => (100 * seeds.filter(isCounted).length) / seedCount;
  return mapValues(games, (own, name) => {
    const rivals = Object.keys(fixed).filter((rival) => rival !== name);
    return {
      meanScore: Math.round(sumBy(own, ({ score }) => score) / seedCount),
      ruinPercent: percentOf((seed) => own[seed].isRuined),
      leadPercent: percentOf((seed) =>
        rivals.every((rival) => games[rival][seed].score < own[seed].score),
      ),
    };
  });
}

/** A message for each wrong lesson that the scenario's figures would teach. */
export function* checkBalance(scenario, seedCount = 200) {
  const { [GOOD_PRACTICE]: good, ...others } = compareStrategies(scenario, seedCount);
  if (good.meanScore <= scenario.startingCash) {
    yield `Good practice ends with ${good.meanScore} F on average, which is no more than startingCash.`;
  }
  for (const [name, { meanScore, leadPercent }] of Object.entries(others)) {
    if (meanScore > good.meanScore) {
      yield `Playing "${name}" beats good practice on average: ${meanScore} F to ${good.meanScore} F.`;
    }
    if (leadPercent > MAX_LEAD_PERCENT) {
      yield `Playing "${name}" beats every other fixed choice in ${leadPercent}% of games. The limit is ${MAX_LEAD_PERCENT}%.`;
    }
  }
}
