const line = (id, text, more) => ({ id, text, cue: [0, 1], ...more });

/** A lesson as packs carry it, whose right answer is always option b. Question q1 is on safety. */
export const sampleLesson = (
  id,
  { sentences = ['Une phrase.'], questionCount = 10, title = id } = {},
) => ({
  id,
  title,
  cards: sentences.map((text, at) => ({
    id: `c${at}`,
    sentences: [line(`s${at}`, text.text ?? text, { french: text.french })],
  })),
  quiz: Array.from({ length: questionCount }, (_, at) => ({
    id: `q${at + 1}`,
    correctIndex: 1,
    cardId: 'c0',
    isSafety: at === 0,
    lines: {
      prompt: line('prompt', '?'),
      options: ['a', 'b', 'c'].map((key) => line(key, key)),
      explanation: line('why', '!'),
    },
  })),
});
