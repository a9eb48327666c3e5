import {
  COST_LINES,
  CROP_ICONS,
  FORECAST_ICONS,
  WEATHER_FACTOR,
} from '../../src/domain/games/season.js';
import { HABITS } from '../../src/domain/games/simulation.js';
import { TRANSACTION_KINDS } from '../../src/domain/games/statement.js';
import { choice, entries, flag, group, list, name, optionalText, text } from '../content/fields.js';
import {
  alike,
  decimal,
  francs,
  hectares,
  percent,
  picture,
  some,
  whole,
  words,
} from './scenarioFields.js';

const crop = group({
  id: name(),
  name: words(),
  icon: choice(CROP_ICONS),
  hint: words(),
  isLegume: flag(),
  yieldKgPerHa: whole(1, 100_000),
  pricePerKg: whole(1, 100_000),
  costsPerHa: alike(COST_LINES, francs()),
  weatherFactors: entries(decimal(WEATHER_FACTOR.min, WEATHER_FACTOR.max)),
  glut: group({ chance: percent(), pricePerKg: whole(1, 100_000), reason: words() }).default(
    undefined,
  ),
  source: text(),
});

const weather = group({
  id: name(),
  title: words(),
  story: words(),
  picture: picture(),
  priceFactor: decimal(0.5, 2),
  gainReason: words(),
  lossReason: words(),
});

const forecast = group({
  id: name(),
  icon: choice(FORECAST_ICONS),
  text: words(),
  chance: percent(),
  weatherChances: entries(percent()),
});

const memberSeason = group({
  id: name(),
  areaHa: hectares(),
  story: words(),
  question: words(),
  choices: some(
    group({ id: name(), text: words(), hasBonus: flag(), hasSaving: flag(), outcome: words() }),
    2,
    5,
  ),
});

const transaction = group({
  id: name(),
  label: words(),
  amount: francs(1),
  kind: choice(TRANSACTION_KINDS),
  group: optionalText().max(60),
  explanation: words(),
});

const exercise = group({
  id: name(),
  title: words(),
  hint: words(),
  conclusion: words(),
  transactions: some(transaction, 2, 200),
});

const game = (fields) =>
  group({
    source: text(),
    title: words(),
    summary: words(),
    notice: words(),
    picture: picture(),
    ...fields,
  });

/** The schema of each file of content/scenarios/, by its name. */
export const SCENARIO_SCHEMAS = {
  farm: group({
    source: text(),
    references: list(text()),
    riskyBelow: decimal(WEATHER_FACTOR.min, WEATHER_FACTOR.max),
    crops: some(crop, 2, 50),
    weathers: some(weather, 2, 100),
    forecasts: some(forecast, 1, 50),
  }),
  simulation: game({
    seasons: whole(2, 12),
    startingCash: francs(1),
    livingCost: francs(),
    areasHa: some(hectares(), 1, 10),
    maxAreasHa: entries(hectares()),
    rotation: group({
      sameCropCostPercent: percent(),
      afterLegumeCostPercent: percent(-50).max(0),
    }),
    inputLevels: some(
      group({
        id: name(),
        name: words(),
        detail: words(),
        costFactor: decimal(0.1, 2),
        yieldFactor: decimal(0.1, 2),
      }),
      2,
      6,
    ),
    news: some(
      group({ id: name(), crop: name(), pricePercent: percent(-90), text: words() }),
      1,
      100,
    ),
    reasons: alike(
      ['asPlanned', 'fewInputs', 'sameCrop', 'afterLegume', 'highPrice', 'lowPrice'],
      words(),
    ),
    habitKeptPercent: percent(),
    habits: alike(HABITS, alike(['title', 'praise', 'advice'], words())),
    ruin: alike(['title', 'message'], words()),
    ranks: some(group({ fromCash: francs(), title: words(), message: words() }), 2, 6),
  }),
  cooperative: game({
    crops: some(name(), 1, 50),
    terms: group({
      priceBonusPercent: percent(),
      savingPercent: percent(),
      cheaperLines: list(choice(COST_LINES)),
      share: francs(),
      dues: francs(),
      commissionPercent: percent(),
    }),
    aloneStory: words(),
    duties: words(),
    verdicts: alike(['gain', 'mixed', 'loss'], words()),
    advice: words(),
    seasons: some(memberSeason, 1, 12),
  }),
  accounting: game({
    passPercent: percent(1),
    victory: alike(['title', 'message'], words()),
    explanations: alike(['group', 'income', 'expense', 'net'], words()),
    exercises: some(exercise, 3, 50),
  }),
};
