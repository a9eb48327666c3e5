// What the player knows and may choose before sowing. A plan is { crop, areaHa, inputs }.
import { addPercent, costPerHa, drawSky, findById, harvestKg, roll } from './season.js';

export const listBalances = (state) => [
  state.startingCash,
  ...state.history.map(({ balance }) => balance),
];

/** While the weather is shown, the field has been paid for and nothing is sold yet. */
export function cashOf(state) {
  const balances = listBalances(state);
  return state.phase === 'weather' ? balances.at(-2) - state.history.at(-1).cost : balances.at(-1);
}

export function readOutlook(scenario, { seed, history }) {
  const season = history.length;
  const news = scenario.news[Math.floor(roll(seed, season, 'news') * scenario.news.length)];
  return { forecast: drawSky(scenario, seed, season).forecast, news };
}

export const newsPercent = (crop, news) => (news.crop === crop.id ? news.pricePercent : 0);

export const announcedPrice = (crop, news) => addPercent(crop.pricePerKg, newsPercent(crop, news));

/** How last season's crop changes this one's costs, in percent. */
export function rotationPercent({ crops, rotation }, state, crop) {
  const previous = findById(crops, state.history.at(-1)?.cropId);
  if (previous === crop) return rotation.sameCropCostPercent;
  return previous?.isLegume && !crop.isLegume ? rotation.afterLegumeCostPercent : 0;
}

export const plainCost = ({ crop, areaHa, inputs }) => costPerHa(crop) * areaHa * inputs.costFactor;

export const planCost = (scenario, state, plan) =>
  addPercent(plainCost(plan), rotationPercent(scenario, state, plan.crop));

export const expectedKg = ({ crop, areaHa, inputs }) =>
  harvestKg(crop, areaHa, 1, inputs.yieldFactor);

export const listAreas = ({ areasHa, maxAreasHa }, crop) =>
  areasHa.filter((areaHa) => areaHa <= (maxAreasHa[crop.id] ?? Infinity));

/** Every plan within the cash in hand. */
export const listPlans = (scenario, state) =>
  scenario.crops
    .flatMap((crop) =>
      listAreas(scenario, crop).flatMap((areaHa) =>
        scenario.inputLevels.map((inputs) => ({ crop, areaHa, inputs })),
      ),
    )
    .filter((plan) => planCost(scenario, state, plan) <= cashOf(state));

export const sowing = ({ crop, areaHa, inputs }) => ({
  type: 'sow',
  cropId: crop.id,
  areaHa,
  inputsId: inputs.id,
});
