export const listSentences = (lesson) => lesson.cards.flatMap((card) => card.sentences);

const lineInFrench = ({ french, ...line }) => ({
  ...line,
  text: french ?? line.text,
  isDraft: false,
});

/** The French that a translated lesson carries, for a reader who has since chosen another language. */
export const lessonInFrench = ({ frenchTitle, ...lesson }) => ({
  ...lesson,
  title: frenchTitle ?? lesson.title,
  textLanguage: 'fr',
  isDraft: false,
  cards: lesson.cards.map((card) => ({ ...card, sentences: card.sentences.map(lineInFrench) })),
  quiz: lesson.quiz.map(({ lines, ...question }) => ({
    ...question,
    lines: {
      prompt: lineInFrench(lines.prompt),
      options: lines.options.map(lineInFrench),
      explanation: lineInFrench(lines.explanation),
    },
  })),
});
