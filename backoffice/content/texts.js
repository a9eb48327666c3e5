/** `<lessonId>/<name>` for a picture that a lesson names, whether its own or another's. */
export const pictureRef = (lessonId, name) =>
  name && (name.includes('/') ? name : `${lessonId}/${name}`);

export const quizTrackId = (lessonId) => `${lessonId}.quiz`;

const toText = (key, french, at, { track = null, picture, isSafety = false } = {}) => ({
  key,
  french,
  isSafety,
  isSpoken: track !== null,
  picture: picture || null,
  track,
  at,
});

function questionTexts(lesson, question, index) {
  const text = (part, french, at, picture) =>
    toText(`${question.id}.${part}`, french, ['quiz', index, ...at], {
      track: quizTrackId(lesson.id),
      picture: pictureRef(lesson.id, picture ?? question.picture),
      isSafety: question.safety,
    });
  return [
    text('prompt', question.prompt, ['prompt']),
    ...Object.entries(question.options).map(([letter, option]) =>
      text(letter, option.text, ['options', letter], option.picture),
    ),
    text('explanation', question.explanation, ['explanation']),
  ];
}

function lessonTexts(lesson) {
  const onCard = (card) => ({ track: lesson.id, picture: pictureRef(lesson.id, card.picture) });
  // The description of a picture that shows nothing but safety advice is safety advice too.
  const safetyPictures = lesson.cards
    .filter((card) => Object.values(card.sentences).every((sentence) => sentence.safety))
    .map((card) => card.picture);
  return [
    toText('title', lesson.title, ['title'], onCard(lesson.cards[0])),
    ...lesson.cards.flatMap((card, index) =>
      Object.entries(card.sentences).map(([key, { text, safety }]) =>
        toText(key, text, ['cards', index, 'sentences', key], { ...onCard(card), isSafety: safety }),
      ),
    ),
    ...lesson.quiz.flatMap((question, index) => questionTexts(lesson, question, index)),
    ...Object.entries(lesson.pictures).map(([name, alt]) =>
      toText(`alt.${name}`, alt, ['pictures', name], {
        picture: pictureRef(lesson.id, name),
        isSafety: safetyPictures.includes(name),
      }),
    ),
  ];
}

const courseTexts = ({ title, summary, picture, modules, calendar }) => [
  toText('title', title, ['title'], { picture }),
  toText('summary', summary, ['summary'], { picture }),
  ...modules.map((entry, i) => toText(`module.${entry.id}`, entry.title, ['modules', i])),
  ...calendar.map((entry, i) => toText(`calendar.${entry.id}`, entry.text, ['calendar', i])),
];

const promptTexts = (prompts) =>
  Object.entries(prompts).map(([key, french]) => toText(key, french, [key], { track: 'prompts' }));

const interfaceTexts = (node, at = []) =>
  typeof node === 'string'
    ? [toText(at.join('.'), node, at)]
    : Object.entries(node).flatMap(([key, child]) => interfaceTexts(child, [...at, key]));

const LISTERS = {
  lesson: lessonTexts,
  course: courseTexts,
  prompts: promptTexts,
  interface: interfaceTexts,
};

/**
 * A unit's texts in reading order: `{ key, french, isSafety, isSpoken, picture, track, at }`.
 * `track` is the id of the track that speaks the text, and `at` its place for `unit.faultAt`.
 */
export const listTexts = (unit) => LISTERS[unit.kind](unit.data);
