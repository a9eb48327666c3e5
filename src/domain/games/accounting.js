import { sumBy } from '../../utils/lists.js';
import { createRandom, shuffle } from '../../utils/random.js';
import { findById } from './season.js';
import { isFlag, isText, isWhole, listOf, orNull, shape, tableOf } from '../../utils/shapes.js';
import { buildStatement } from './statement.js';

/** An attempt's questions: each transaction to sort, shuffled, then each line of the statement. */
export const listQuestions = (exercise, seed) => [
  ...shuffle(exercise.transactions, createRandom(seed)).map((transaction) => ({
    ...transaction,
    id: `sort/${transaction.id}`,
    type: 'sort',
    solution: transaction.kind,
  })),
  ...buildStatement(exercise).map((line) => ({ ...line, solution: line.amount })),
];

/** The attempt in hand. `question` is undefined once the last answer's explanation is closed. */
export function readAttempt(scenario, { seed, attemptCount, attempt }) {
  const exercise = findById(scenario.exercises, attempt.exerciseId);
  const questions = listQuestions(exercise, `${seed}/${attemptCount}`);
  const { answers, explainedId } = attempt;
  const open = questions.find(({ id }) => !answers[id]);
  const question = findById(questions, explainedId) ?? open;
  const rightCount = questions.filter(({ id }) => answers[id]?.isRight).length;
  return {
    exercise,
    questions,
    question,
    answer: answers[question?.id],
    isComplete: !open,
    rightCount,
    percent: Math.floor((100 * rightCount) / questions.length),
  };
}

export const bestPercent = ({ results }, exercise) => findById(results, exercise.id)?.bestPercent;

export const isPassed = (scenario, state, exercise) =>
  bestPercent(state, exercise) >= scenario.passPercent;

export const countPassed = (scenario, state) => ({
  passed: scenario.exercises.filter((exercise) => isPassed(scenario, state, exercise)).length,
  total: scenario.exercises.length,
});

function recordResult(scenario, state) {
  const { exercise, isComplete, percent } = readAttempt(scenario, state);
  if (!isComplete || percent <= bestPercent(state, exercise)) return state;
  const others = state.results.filter(({ id }) => id !== exercise.id);
  return { ...state, results: [...others, { id: exercise.id, bestPercent: percent }] };
}

export const accounting = {
  start: (scenario, seed) => ({ seed, attemptCount: 0, attempt: null, results: [] }),
  isState: shape({
    seed: isText,
    attemptCount: isWhole,
    attempt: orNull(
      shape({
        exerciseId: isText,
        answers: tableOf(
          shape({ given: (given) => isText(given) || isWhole(given), isRight: isFlag }),
        ),
        explainedId: orNull(isText),
      }),
    ),
    results: listOf(shape({ id: isText, bestPercent: isWhole })),
  }),
  score: ({ results }) => sumBy(results, (result) => result.bestPercent),
  isScoreEarned: ({ results }) => results.length > 0,

  /** An update may remove the exercise in hand, or its last open questions. */
  resume(scenario, state) {
    if (!state.attempt) return state;
    return findById(scenario.exercises, state.attempt.exerciseId)
      ? recordResult(scenario, state)
      : { ...state, attempt: null };
  },

  moves: {
    begin(scenario, state, { exerciseId }) {
      if (state.attempt && !readAttempt(scenario, state).isComplete) return state;
      if (!findById(scenario.exercises, exerciseId)) return state;
      const attempt = { exerciseId, answers: {}, explainedId: null };
      return { ...state, attemptCount: state.attemptCount + 1, attempt };
    },
    answer(scenario, state, { questionId, given }) {
      if (!state.attempt) return state;
      const { question, answer } = readAttempt(scenario, state);
      if (answer || !question || question.id !== questionId) return state;
      const answers = {
        ...state.attempt.answers,
        [questionId]: { given, isRight: given === question.solution },
      };
      return recordResult(scenario, {
        ...state,
        attempt: { ...state.attempt, answers, explainedId: questionId },
      });
    },
    next: (scenario, state) =>
      state.attempt?.explainedId
        ? { ...state, attempt: { ...state.attempt, explainedId: null } }
        : state,
    leave: (scenario, state) => (state.attempt ? { ...state, attempt: null } : state),
  },
};
