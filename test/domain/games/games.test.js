/** @jest-environment node */
import fc from 'fast-check';
import { applyMove, GAMES, resumeSave } from '../../../src/domain/games/games.js';
import { mapValues } from '../../../src/utils/lists.js';
import { listMoves, playAtRandom, withWeather } from '../../support/gameMoves.js';
import { SCENARIOS } from '../../support/gameScenarios.js';

const renamed = (items) => items.map((item) => ({ ...item, id: `new-${item.id}` }));

const changeFarm = (scenario) => ({
  ...withWeather(scenario, 'good'),
  weathers: scenario.weathers.slice(0, 1),
  crops: renamed(scenario.crops).map((crop) => ({
    ...crop,
    costsPerHa: mapValues(crop.costsPerHa, (cost) => 20 * cost),
  })),
});

const UPDATED = {
  simulation: { ...changeFarm(SCENARIOS.simulation), seasons: 3, startingCash: 5000000 },
  cooperative: {
    ...changeFarm(SCENARIOS.cooperative),
    seasons: SCENARIOS.cooperative.seasons.slice(2),
  },
  accounting: {
    ...SCENARIOS.accounting,
    exercises: SCENARIOS.accounting.exercises.slice(1).map(({ transactions, ...exercise }) => ({
      ...exercise,
      transactions: [...renamed(transactions.slice(0, 2)), ...transactions.slice(4)],
    })),
  },
};

const listPaths = (value) =>
  Object.entries(value && typeof value === 'object' ? value : {}).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map((path) => [key, ...path]),
  ]);

describe.each(Object.keys(GAMES))('%s', (game) => {
  const scenario = SCENARIOS[game];
  const reopen = (state, rules = scenario) =>
    resumeSave({ game, stateJson: JSON.stringify(state) }, rules);
  const anyState = fc.tuple(fc.string(), fc.nat()).map(([seed, at]) => {
    const states = playAtRandom(game, scenario, seed);
    return states[at % states.length];
  });

  test('any state comes back from its save as it was, with a whole score', () => {
    fc.assert(
      fc.property(anyState, (state) => {
        expect(reopen(state)).toStrictEqual(state);
        expect(String(GAMES[game].score(state))).toMatch(/^\d+$/);
      }),
    );
  });

  test('a move made twice counts once', () => {
    fc.assert(
      fc.property(anyState, (state) => {
        for (const move of listMoves(game, scenario, state)) {
          const once = applyMove(game, scenario, state, move);
          expect(once).not.toBe(state);
          expect(applyMove(game, scenario, once, move)).toBe(once);
        }
      }),
    );
  });

  test('any save plays on after an update that removes, renames and reprices', () => {
    fc.assert(
      fc.property(anyState, (state) => {
        const last = playAtRandom(game, UPDATED[game], 'later', reopen(state, UPDATED[game])).at(
          -1,
        );
        expect(GAMES[game].isState(last)).toBe(true);
        expect(GAMES[game].isScoreEarned(last)).toBe(true);
        expect(last.history?.length ?? 0).toBeGreaterThanOrEqual(state.history?.length ?? 0);
      }),
    );
  });

  test.each(['', '{"seed":', 'null', '7', '[]', '{}', undefined])(
    'the save %p is damaged',
    (stateJson) => {
      expect(resumeSave({ game, stateJson }, scenario)).toBeNull();
    },
  );

  test('a save with any one value spoiled is damaged', () => {
    const state = playAtRandom(game, scenario, 'seed').findLast(({ attempt }) => attempt !== null);
    for (const path of listPaths(state)) {
      const copy = JSON.parse(JSON.stringify(state));
      path.slice(0, -1).reduce((node, key) => node[key], copy)[path.at(-1)] = [[]];
      expect([path, reopen(copy)]).toEqual([path, null]);
    }
  });
});
