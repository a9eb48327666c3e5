import { createRandom, shuffle } from '../../utils/random.js';

export const PASS_MARK = 70;

// An attempt is { seed, answers: { questionId: optionId } }. Ids, unlike positions, outlive a pack
// update or a change of language.

export const rightOption = (question) => question.lines.options[question.correctIndex];

export const isRightAnswer = (question, optionId) => rightOption(question).id === optionId;

export const arrangeOptions = (question, seed) =>
  shuffle(question.lines.options, createRandom(`${seed}/${question.id}`));

export const listOpenQuestions = (questions, answers) =>
  questions.filter(({ id }) => !(id in answers));

/** Null until every question is answered. Rounds down, so that rounding never passes anyone. */
export function markQuiz(questions, answers) {
  if (listOpenQuestions(questions, answers).length > 0) return null;
  const missedIds = questions
    .filter((question) => !isRightAnswer(question, answers[question.id]))
    .map(({ id }) => id);
  const score = Math.floor((100 * (questions.length - missedIds.length)) / questions.length);
  return { score, missedIds };
}
