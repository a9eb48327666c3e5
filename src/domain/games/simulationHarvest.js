import { drawSky, harvestKg, isRisky, noteWeather, roll, toWhole } from './season.js';
import {
  announcedPrice,
  cashOf,
  expectedKg,
  plainCost,
  planCost,
  readOutlook,
} from './simulationPlan.js';

/** Each thing that moved the season's result, with the francs that it added or took. */
function listCauses(scenario, plan, { weather, news, bestInputs, isGlut, figures }) {
  const { reasons } = scenario;
  const { crop } = plan;
  const price = announcedPrice(crop, news);
  const fairRevenue = figures.yieldKg * toWhole(price * weather.priceFactor);
  const margin = (inputs) =>
    expectedKg({ ...plan, inputs }) * figures.weatherFactor * figures.pricePerKg -
    plainCost({ ...plan, inputs });
  const cause = (francs, loss, gain) => ({ francs, reason: francs < 0 ? loss : gain });
  return [
    cause(fairRevenue - expectedKg(plan) * price, weather.lossReason, weather.gainReason),
    cause(isGlut ? figures.revenue - fairRevenue : 0, crop.glut?.reason),
    cause(margin(plan.inputs) - margin(bestInputs), reasons.fewInputs),
    cause(toWhole(plainCost(plan)) - figures.cost, reasons.sameCrop, reasons.afterLegume),
    cause(figures.yieldKg * (price - crop.pricePerKg), reasons.lowPrice, reasons.highPrice),
  ].filter(({ francs, reason }) => Math.abs(francs) > 1 && reason);
}

/** Names the cause that weighed most. A loss is never put down to something that helped. */
function explain(scenario, plan, season) {
  const isLoss = season.figures.revenue < season.figures.cost;
  const [main] = listCauses(scenario, plan, season)
    .filter(({ francs }) => !isLoss || francs < 0)
    .sort((a, b) => Math.abs(b.francs) - Math.abs(a.francs));
  return main?.reason ?? scenario.reasons.asPlanned;
}

/** Plays one season. The record holds all that is shown of it, whatever later scenarios say. */
export function growSeason(scenario, state, plan) {
  const { crop, areaHa, inputs } = plan;
  const season = state.history.length;
  const { weather } = drawSky(scenario, state.seed, season);
  const { forecast, news } = readOutlook(scenario, state);
  const bestInputs = scenario.inputLevels.reduce((a, b) => (b.yieldFactor > a.yieldFactor ? b : a));
  const isGlut = 100 * roll(state.seed, season, `glut/${crop.id}`) < (crop.glut?.chance ?? 0);

  const weatherFactor = crop.weatherFactors[weather.id];
  const yieldKg = harvestKg(crop, areaHa, weatherFactor, inputs.yieldFactor);
  const pricePerKg = isGlut
    ? crop.glut.pricePerKg
    : toWhole(announcedPrice(crop, news) * weather.priceFactor);
  const figures = {
    baseKg: harvestKg(crop, areaHa, 1, 1),
    weatherFactor,
    inputFactor: inputs.yieldFactor,
    yieldKg,
    pricePerKg,
    revenue: yieldKg * pricePerKg,
    cost: planCost(scenario, state, plan),
    livingCost: scenario.livingCost,
  };

  return {
    cropId: crop.id,
    cropName: crop.name,
    areaHa,
    weather: noteWeather(weather),
    ...figures,
    balance: cashOf(state) + figures.revenue - figures.cost - figures.livingCost,
    reason: explain(scenario, plan, { weather, news, bestInputs, isGlut, figures }),
    habits: {
      inputs: inputs === bestInputs,
      rotation: state.history.at(-1)?.cropId !== crop.id,
      forecast: !isRisky(scenario, crop, forecast),
    },
  };
}
