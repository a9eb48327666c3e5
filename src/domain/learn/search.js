import { searchKeys } from '../../../backend/shared/searchKeys.js';

const MAX_RESULTS = 30;
const MAX_QUERY_WORDS = 8;

const fold = (...texts) => ` ${searchKeys(texts.join(' ')).join(' ')}`;

/** Folds each card once, so that a search only compares strings. Drafts are found by their French too. */
export const indexLessons = (lessons) =>
  lessons.flatMap((lesson) => {
    const titleKey = fold(lesson.title, lesson.frenchTitle);
    return lesson.cards.map((card) => {
      const sentences = card.sentences.map((line) => ({ line, key: fold(line.text, line.french) }));
      return {
        result: {
          id: `${lesson.id}/${card.id}`,
          lessonId: lesson.id,
          cardId: card.id,
          title: lesson.title,
          picture: card.picture,
        },
        key: titleKey + sentences.map(({ key }) => key).join(''),
        titleKey,
        sentences,
      };
    });
  });

// Lessons say "séchez les sacs" to someone who searches for "séchage" or "sac".
const stem = (word) => word.replace(/(...)[sx]$/, '$1').replace(/(....)(age|ation|er|ez)$/, '$1');

/** Each word as the spellings that may begin a word of the text. */
const readQuery = (query) =>
  query
    .split(/[\s'’-]+/)
    .map((word) =>
      searchKeys(word)
        .filter((key) => key.length > 1)
        .map((key) => ` ${stem(key)}`),
    )
    .filter((spellings) => spellings.length > 0)
    .slice(0, MAX_QUERY_WORDS);

const isIn = (key) => (spellings) => spellings.some((spelling) => key.includes(spelling));

const countFound = (key, words) => words.filter(isIn(key)).length;

/** The cards that hold every word, best first, each with the sentence that fits best. Null for no words. */
export function searchLessons(index, query) {
  const words = readQuery(query);
  if (words.length === 0) return null;
  return index
    .filter(({ key }) => words.every(isIn(key)))
    .map(({ result, titleKey, sentences }) => {
      const counts = sentences.map(({ key }) => countFound(key, words));
      const best = Math.max(...counts);
      return {
        result,
        line: sentences[counts.indexOf(best)].line,
        rank: 2 * best + countFound(titleKey, words),
      };
    })
    .sort((a, b) => b.rank - a.rank)
    .slice(0, MAX_RESULTS)
    .map(({ result, line }) => ({ ...result, line }));
}
