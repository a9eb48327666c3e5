// What the simulation and the cooperative game share: one season's sky and harvest.
import { sumBy } from '../../utils/lists.js';
import { createRandom } from '../../utils/random.js';
import { isText, shape } from '../../utils/shapes.js';

export const WEATHER_FACTOR = { min: 0.5, max: 1.2 };
export const COST_LINES = ['seed', 'fertiliser', 'tillage', 'labour', 'other'];
export const CROP_ICONS = ['maize', 'rice', 'pod', 'bean', 'tomato', 'cocoa', 'leaf'];
export const FORECAST_ICONS = ['sunny', 'partly-sunny', 'rainy', 'thunderstorm'];

/** Rounds as on paper: 170 × 1.15 is 195.5, which floating point holds as 195.4999…. */
export const toWhole = (value) => Math.round(value + 1e-6);

export const findById = (items, id) => items.find((item) => item.id === id);

/** Depends on the game's seed and the season alone, so no reload or choice can change it. */
export const roll = (seed, season, subject) => createRandom(`${seed}/${season}/${subject}`)();

function pickByChance(items, chanceOf, rolled) {
  let left = rolled * sumBy(items, chanceOf);
  return items.find((item) => (left -= chanceOf(item)) < 0);
}

/** The forecast that the player sees before choosing, and the weather that then comes. */
export function drawSky({ forecasts, weathers }, seed, season) {
  const forecast = pickByChance(forecasts, ({ chance }) => chance, roll(seed, season, 'forecast'));
  const chanceOf = ({ id }) => forecast.weatherChances[id] ?? 0;
  return { forecast, weather: pickByChance(weathers, chanceOf, roll(seed, season, 'weather')) };
}

export function isRisky({ riskyBelow }, crop, forecast) {
  const chances = Object.entries(forecast.weatherChances);
  return sumBy(chances, ([id, chance]) => crop.weatherFactors[id] * chance) / 100 < riskyBelow;
}

export const costPerHa = (crop) => sumBy(COST_LINES, (line) => crop.costsPerHa[line]);

export const harvestKg = (crop, areaHa, weatherFactor, inputFactor) =>
  toWhole(crop.yieldKgPerHa * areaHa * weatherFactor * inputFactor);

export const addPercent = (amount, percent) => toWhole((amount * (100 + percent)) / 100);

/** A save keeps a weather's words, so it still reads once an update has removed that weather. */
export const noteWeather = ({ id, title, story }) => ({ id, title, story });
export const isWeatherNote = shape({ id: isText, title: isText, story: isText });

export const seasonNumber = ({ history, phase }) => history.length + (phase === 'plan' ? 1 : 0);

export const movePhase = (state, from, to) =>
  state.phase === from ? { ...state, phase: to } : state;
