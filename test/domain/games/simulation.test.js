/** @jest-environment node */
import fc from 'fast-check';
import { applyMove } from '../../../src/domain/games/games.js';
import { drawSky, findById } from '../../../src/domain/games/season.js';
import { judgeFarm, simulation } from '../../../src/domain/games/simulation.js';
import { cashOf, listBalances, listPlans } from '../../../src/domain/games/simulationPlan.js';
import { playAtRandom, withWeather } from '../../support/gameMoves.js';
import { SCENARIOS } from '../../support/gameScenarios.js';

const shipped = SCENARIOS.simulation;
const MAIZE = { type: 'sow', cropId: 'maize', areaHa: 1, inputsId: 'full' };

const calm = (weather, changes) => ({
  ...withWeather(shipped, weather),
  news: [{ crop: 'maize', pricePercent: 0 }],
  ...changes,
});
const play = (scenario, ...moves) =>
  moves.reduce(
    (state, move) => applyMove('simulation', scenario, state, move),
    simulation.start(scenario, 'seed'),
  );
const season = (changes) => [{ ...MAIZE, ...changes }, { type: 'harvest' }, { type: 'next' }];
const finish = (seed, first) => playAtRandom('simulation', shipped, seed, first).at(-1);

test('a season follows the yield and revenue formulas', () => {
  const state = play(calm('drought'), ...season({ areaHa: 0.5, inputsId: 'medium' }));
  // 1,400 kg × 0.55 × 0.75, sold at 170 F × 1.15. The cost is 298,500 F × 0.5 × 0.8.
  expect(state.history[0]).toMatchObject({
    yieldKg: 578,
    pricePerKg: 196,
    revenue: 113288,
    cost: 119400,
    balance: 253888,
  });
});

test('the cash shown with the weather does not give the harvest away', () => {
  expect(cashOf(play(calm('normal'), MAIZE))).toBe(1500);
});

test.each([
  ['a field that costs more than the cash', { areaHa: 1.5 }],
  ['more tomato than its limit', { cropId: 'tomato', areaHa: 0.5, inputsId: 'low' }],
  ['an area that is not on offer', { areaHa: -1 }],
  ['an unknown crop', { cropId: 'yam' }],
])('%s is refused', (_, changes) => {
  expect(play(shipped, { ...MAIZE, ...changes })).toEqual(play(shipped));
});

test('repeating a crop costs more, and following a legume costs less', () => {
  const secondCost = (cropId) => play(calm('normal'), ...season({ cropId }), MAIZE).history[1].cost;
  expect([secondCost('maize'), secondCost('cowpea')]).toEqual([343275, 268650]);
});

test('the reason names what weighed most', () => {
  const reason = (scenario, ...moves) => play(scenario, ...moves).history.at(-1).reason;
  const withPrice = (pricePercent) => calm('normal', { news: [{ crop: 'maize', pricePercent }] });
  const { reasons, weathers, crops } = shipped;
  const glut = { chance: 100, pricePerKg: 70, reason: 'Trop de maïs.' };

  expect(reason(calm('normal'), MAIZE)).toBe(reasons.asPlanned);
  expect(reason(calm('normal'), { ...MAIZE, inputsId: 'low' })).toBe(reasons.fewInputs);
  expect(reason(calm('normal'), ...season(), MAIZE)).toBe(reasons.sameCrop);
  expect(reason(calm('normal'), ...season({ cropId: 'soybean' }), MAIZE)).toBe(reasons.afterLegume);
  expect(reason(withPrice(15), MAIZE)).toBe(reasons.highPrice);
  expect(reason(withPrice(-15), MAIZE)).toBe(reasons.lowPrice);
  expect(reason(calm('storm'), MAIZE)).toBe(findById(weathers, 'storm').lossReason);
  expect(reason(calm('drought'), { ...MAIZE, inputsId: 'low' })).toBe(
    findById(weathers, 'drought').lossReason,
  );
  expect(reason(calm('good'), MAIZE)).toBe(findById(weathers, 'good').gainReason);
  expect(reason(calm('good', { crops: [{ ...crops[0], glut }] }), MAIZE)).toBe(glut.reason);
});

test('the game ends early, with no star, when the money runs out', () => {
  const scenario = calm('flood', { livingCost: 200000 });
  const state = play(scenario, ...season({ areaHa: 0.25 }), ...season({ areaHa: 0.25 }));
  expect(state.phase).toBe('over');
  expect(simulation.score(state)).toBe(0);
  expect(judgeFarm(scenario, state)).toMatchObject({
    rank: shipped.ruin,
    stars: 0,
    habits: [
      { id: 'inputs', count: 2, message: shipped.habits.inputs.praise },
      { id: 'rotation', count: 1, message: shipped.habits.rotation.advice },
      { id: 'forecast', count: 0, message: shipped.habits.forecast.advice },
    ],
  });
});

test('the final balance sets the stars', () => {
  const stars = (startingCash) => {
    const scenario = calm('normal', { seasons: 1, startingCash });
    return judgeFarm(scenario, play(scenario, ...season())).stars;
  };
  expect([762499, 762500, 2000000].map(stars)).toEqual([1, 2, 3]);
});

test('every game ends, never spends more than its cash, and adds up in whole francs', () => {
  fc.assert(
    fc.property(fc.string(), (seed) => {
      const state = finish(seed);
      expect(state.phase).toBe('over');
      expect(state.history.length === 8 || listPlans(shipped, state).length === 0).toBe(true);
      state.history.forEach(({ cost, yieldKg, pricePerKg, livingCost, balance }, at) => {
        const before = listBalances(state)[at];
        expect(cost).toBeLessThanOrEqual(before);
        expect(balance).toBe(Math.round(before - cost + yieldKg * pricePerKg - livingCost));
      });
    }),
  );
});

test('no choice changes the weather of a seed', () => {
  fc.assert(
    fc.property(fc.string(), (seed) => {
      const [a, b] = ['one player', 'another']
        .map((player) =>
          finish(player, simulation.start(shipped, seed)).history.map(({ weather }) => weather.id),
        )
        .sort((first, second) => first.length - second.length);
      expect(b.slice(0, a.length)).toEqual(a);
    }),
    { numRuns: 30 },
  );
});

test('each weather comes as often as its forecast says', () => {
  const skies = Array.from({ length: 20000 }, (_, at) => drawSky(shipped, at >> 3, at % 8));
  for (const { id, chance, weatherChances } of shipped.forecasts) {
    for (const weather of shipped.weathers) {
      const count = skies.filter((sky) => sky.forecast.id === id && sky.weather === weather).length;
      const expected = (chance * (weatherChances[weather.id] ?? 0)) / 10000;
      expect(Math.abs(count / skies.length - expected)).toBeLessThan(0.01);
    }
  }
});
