export const listSentences = (lesson) => lesson.cards.flatMap((card) => card.sentences);

// A translated pack carries its French, for a reader who has since chosen another language.

export const isForeign = (packLanguage, language) => ![language, 'fr'].includes(packLanguage);

const lineInFrench = ({ french, isDraft, ...line }) => ({ ...line, text: french ?? line.text });

const titleInFrench = ({ frenchTitle, isTitleDraft, ...item }) => ({
  ...item,
  title: frenchTitle ?? item.title,
});

export const courseInFrench = (course) => ({
  ...titleInFrench(course),
  calendar: course.calendar.map((entry) => ({ ...entry, line: lineInFrench(entry.line) })),
  modules: course.modules.map((module) => ({
    ...titleInFrench(module),
    lessons: module.lessons.map(titleInFrench),
  })),
});

export const lessonInFrench = (lesson) => ({
  ...titleInFrench(lesson),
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
