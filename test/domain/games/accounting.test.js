/** @jest-environment node */
import fc from 'fast-check';
import {
  accounting,
  isPassed,
  listQuestions,
  readAttempt,
} from '../../../src/domain/games/accounting.js';
import { applyMove } from '../../../src/domain/games/games.js';
import { buildStatement, TRANSACTION_KINDS } from '../../../src/domain/games/statement.js';
import { sumBy } from '../../../src/utils/lists.js';
import { SCENARIOS } from '../../support/gameScenarios.js';

const scenario = SCENARIOS.accounting;
const [first] = scenario.exercises;
const play = (state, move) => applyMove('accounting', scenario, state, move);
const begin = (state = accounting.start(scenario, 'seed')) =>
  play(state, { type: 'begin', exerciseId: first.id });

function answerTo(state, isRight) {
  const { question } = readAttempt(scenario, state);
  return { type: 'answer', questionId: question.id, given: isRight ? question.solution : 1 };
}

const answerAll = (state, marks) =>
  [...marks].reduce(
    (now, mark) => play(play(now, answerTo(now, mark === '+')), { type: 'next' }),
    state,
  );

test('ten taps on the first right answer and nine misses score 10%', () => {
  const tapped = Array(10).fill(answerTo(begin(), true)).reduce(play, begin());
  expect(
    readAttempt(scenario, answerAll(play(tapped, { type: 'next' }), '---------')).percent,
  ).toBe(10);
});

test('a wrong answer cannot be put right afterwards', () => {
  const missed = play(begin(), answerTo(begin(), false));
  for (const state of [missed, play(missed, { type: 'next' })])
    expect(play(state, answerTo(begin(), true))).toBe(state);
});

test('6 of 10 fails, and 7 of 10 stays passed after a retake of 3', () => {
  const failed = answerAll(begin(), '++++++----');
  expect(isPassed(scenario, failed, first)).toBe(false);
  const retaken = answerAll(begin(answerAll(begin(failed), '+++++++---')), '+++-------');
  expect(readAttempt(scenario, retaken).percent).toBe(30);
  expect(isPassed(scenario, retaken, first)).toBe(true);
  expect(accounting.score(retaken)).toBe(70);
});

test('an unfinished attempt earns nothing', () => {
  expect(accounting.isScoreEarned(answerAll(begin(), '+++++++++'))).toBe(false);
});

test('the exercises grow longer, and leave loans and family money out of the net', () => {
  expect(scenario.exercises.map((exercise) => listQuestions(exercise, '').length)).toEqual([
    10, 14, 16, 18,
  ]);
  expect(scenario.exercises.map((exercise) => buildStatement(exercise).at(-1).amount)).toEqual([
    70000, -10000, 90000, 212000,
  ]);
});

test('the net is income less expenses, however the lines are grouped', () => {
  const transaction = fc.record({
    kind: fc.constantFrom(...TRANSACTION_KINDS),
    amount: fc.integer({ min: 1, max: 1e7 }),
    group: fc.constantFrom(undefined, '', 'a', 'b'),
  });
  const signs = { income: 1, expense: -1, neither: 0 };
  fc.assert(
    fc.property(fc.array(transaction), (transactions) => {
      const lines = buildStatement({ transactions });
      expect(lines.at(-1).amount).toBe(
        sumBy(transactions, ({ kind, amount }) => signs[kind] * amount),
      );
      expect(new Set(lines.map(({ id }) => id)).size).toBe(lines.length);
    }),
  );
});
