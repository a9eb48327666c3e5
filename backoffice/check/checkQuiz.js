import { checkCount } from './standards.js';

const NEGATIVE =
  /(?<!\p{L})(?:(?:ne\s|n['’]).*(?<!\p{L})(?:pas|jamais|aucune?|rien)|sauf|fausse|est faux)(?!\p{L})/iu;
const POSITION =
  /(?:première|deuxième|troisième|dernière|toutes [cl]es|aucune de(?:s| ces)) (?:réponse|option|image)|(?:réponse|option) [abc123](?=\s*[.,:;?!]|$)|ci-dess(?:us|ous)/iu;

/** A situation may be told in the negative. Only the sentence that asks may not. */
const askingPart = (prompt) => prompt.split(/(?<=[.!])\s+/).at(-1);

const optionsOf = (question) => Object.values(question.options);
const isPictureQuestion = (question) => optionsOf(question).some((option) => option.picture);
const countDistinct = (question, field) =>
  new Set(optionsOf(question).flatMap((option) => option[field] || [])).size;

function* checkQuestion(question, faultAt) {
  if (Object.keys(question.options).join() !== 'a,b,c') {
    yield faultAt(['options'], 'A question has three options: a, b and c.');
  } else if (!isPictureQuestion(question)) {
    if (countDistinct(question, 'text') < 3)
      yield faultAt(['options'], 'Two options are the same.');
  } else if (countDistinct(question, 'picture') < 3) {
    yield faultAt(['options'], 'Each option of a picture question needs a picture of its own.');
  } else if (countDistinct(question, 'text') > 1) {
    yield faultAt(['options'], 'Picture options need the same label, so that none gives a hint.');
  }
  if (NEGATIVE.test(askingPart(question.prompt))) {
    yield faultAt(['prompt'], 'This question is negative. Ask what to do, or what is true.');
  }
  const texts = [question.prompt, question.explanation, ...optionsOf(question).map((o) => o.text)];
  if (texts.some((text) => POSITION.test(text))) {
    yield faultAt([], 'Options are shuffled, so no text may name one by its position.');
  }
}

export function checkQuiz(lesson, standards) {
  const { quiz } = lesson.data;
  const { questions, pictureQuestions } = standards.courses[lesson.topic];
  const atLeast = (what, found, min) => checkCount(lesson, ['quiz'], what, found.length, { min });
  const situations = quiz.filter((question) => question.kind === 'situation');
  return [
    ...atLeast('Questions', quiz, questions),
    ...atLeast('Situation questions', situations, Math.ceil(quiz.length / 2)),
    ...atLeast('Picture questions', quiz.filter(isPictureQuestion), pictureQuestions),
    ...quiz.flatMap((question, index) => [
      ...checkQuestion(question, (at, message) => lesson.faultAt(['quiz', index, ...at], message)),
    ]),
  ];
}

/** How much a guesser likes an option. */
const HABITS = {
  longest: (option) => option.text.length,
  shortest: (option) => -option.text.length,
  first: (option, index) => -index,
};

/** The percentage that each blind habit scores over a course. A tie is settled by chance. */
export function scoreGuessing(course) {
  const questions = course.lessons.flatMap((lesson) => lesson.data.quiz);
  return Object.entries(HABITS).map(([habit, liking]) => {
    const points = questions.reduce((sum, question) => {
      const likings = optionsOf(question).map(liking);
      const picks = Object.keys(question.options).filter(
        (_, i) => likings[i] === Math.max(...likings),
      );
      return sum + (picks.includes(question.answer) ? 1 / picks.length : 0);
    }, 0);
    return { habit, percent: (100 * points) / (questions.length || 1) };
  });
}
