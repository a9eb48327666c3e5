// What the player knows and may choose before sowing. A plan is { crop, areaHa, inputs }.
import { sumBy } from '../../utils/lists.js';
import { addPercent, COST_LINES, drawSky, findById, harvestKg, roll } from './season.js';

export const cashOf = (state) => state.history.at(-1)?.balance ?? state.startingCash;

export function readOutlook(scenario, { seed, history }) {
  const season = history.length;
  const news = scenario.news[Math.floor(roll(seed, season, 'news') * scenario.news.length)];
  return { forecast: drawSky(scenario, seed, season).forecast, news };
}

export const announcedPrice = (crop, news) =>
  addPercent(crop.pricePerKg, news.crop === crop.id ? news.pricePercent : 0);

/** How last season's crop changes this one's costs, in percent. */
export function rotationPercent({ crops, rotation }, state, crop) {
  const previous = findById(crops, state.history.at(-1)?.cropId);
  if (previous === crop) return rotation.sameCropCostPercent;
  return previous?.isLegume && !crop.isLegume ? rotation.afterLegumeCostPercent : 0;
}

export const plainCost = ({ crop, areaHa, inputs }) =>
  sumBy(COST_LINES, (line) => crop.costsPerHa[line]) * areaHa * inputs.costFactor;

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
