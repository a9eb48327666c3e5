/** @jest-environment node */
import fc from 'fast-check';
import { cooperative, judgeMembership, netOf } from '../../../src/domain/games/cooperative.js';
import { applyMove } from '../../../src/domain/games/games.js';
import { playAtRandom, withWeather } from '../../support/gameMoves.js';
import { SCENARIOS } from '../../support/gameScenarios.js';

const scenario = withWeather(SCENARIOS.cooperative, 'normal');

const play = (choiceIds, rules = scenario) =>
  choiceIds
    .flatMap((choiceId) =>
      ['sow', 'harvest', 'join', 'decide', 'next'].map((type) => ({
        type,
        cropId: 'rice',
        choiceId,
      })),
    )
    .reduce(
      (state, move) => applyMove('cooperative', rules, state, move),
      cooperative.start(rules, 'seed'),
    );

test('a hectare of rice nets 192,500 F alone and 240,975 F as a new member', () => {
  const [{ alone, member }] = play(['attend']).history;
  expect([netOf(alone), netOf(member.account)]).toEqual([192500, 240975]);
  expect(member.account).toMatchObject({
    sales: 673750,
    seed: 19800,
    fertiliser: 108000,
    share: 5000,
    dues: 6000,
    commission: 13475,
  });
});

test('the share is paid once, and a member who sells outside gets no bonus and pays no commission', () => {
  const { history } = play(['skip', 'dry', 'trader']);
  expect(history.map(({ member }) => member.account.share)).toEqual([5000, 0, 0]);
  expect(history[0].member.account.seed).toBe(history[0].alone.seed);
  expect(history[2].member.account).toMatchObject({
    sales: history[2].alone.sales,
    commission: 0,
    dues: 6000,
  });
});

test('the verdict follows the choices and the money', () => {
  const wise = ['attend', 'dry', 'wait'];
  const dear = { ...scenario, terms: { ...scenario.terms, dues: 500000 } };
  const { gain, mixed, loss } = scenario.verdicts;
  expect(judgeMembership(scenario, play(wise))).toEqual({ stars: 3, verdict: gain });
  expect(judgeMembership(scenario, play(['skip', 'dry', 'trader']))).toEqual({
    stars: 1,
    verdict: mixed,
  });
  expect(judgeMembership(dear, play(wise, dear)).verdict).toBe(loss);
});

test('a member who keeps the rules is ahead with any crop and weather', () => {
  fc.assert(
    fc.property(fc.string(), (seed) => {
      const { history } = playAtRandom('cooperative', SCENARIOS.cooperative, seed).at(-1);
      expect(history).toHaveLength(3);
      for (const { alone, member } of history.filter((season) => season.member.isWise)) {
        expect(netOf(member.account)).toBeGreaterThan(netOf(alone));
      }
    }),
    { numRuns: 500 },
  );
});
