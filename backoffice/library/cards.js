import { pictureRef } from '../content/texts.js';
import { tiePunctuation } from '../packs/typeset.js';

/** French as it is printed: curly apostrophes, and each figure tied to its unit. */
export const typeset = (text) =>
  tiePunctuation(text)
    .replaceAll("'", '’')
    .replace(/ (?=%)|(?<=\d) /g, '\u00a0');

/** A lesson's French cards, as sheets and videos show them. */
export const listCards = (lesson) =>
  lesson.data.cards.map(({ kind, picture, sentences }) => ({
    kind,
    picture: pictureRef(lesson.id, picture),
    sentences: Object.entries(sentences).map(([key, { text, safety }]) => ({
      key,
      text: typeset(text),
      isSafety: Boolean(safety),
    })),
  }));

export const hasSafety = (card) => card.sentences.some(({ isSafety }) => isSafety);

export const isUnreviewed = (lesson) => lesson.data.review.status !== 'approved';
