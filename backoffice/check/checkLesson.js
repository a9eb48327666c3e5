import { CARD_KINDS } from '../content/schemas.js';
import { listPictureUses } from './checkPictures.js';
import { checkCount } from './standards.js';

/** Words as they are heard: "l'eau" is one, and a lone colon is none. */
const countWords = (text) => text.split(/\s+/).filter((word) => /[\p{L}\d]/u.test(word)).length;

/** What every lesson needs, first aid included. */
export function checkSources(lesson) {
  const { references, review } = lesson.data;
  const faults = checkCount(lesson, ['references'], 'References', references.length, { min: 1 });
  if (review.status === 'approved' && review.toConfirm.length > 0) {
    faults.push(
      lesson.faultAt(['review', 'status'], 'An approved lesson has nothing left to confirm.'),
    );
  }
  return faults;
}

function checkCardOrder({ data, faultAt }) {
  const kinds = data.cards.map((card) => card.kind);
  const runs = kinds.filter((kind, index) => kind !== kinds[index - 1]);
  if (runs.join() === CARD_KINDS.join()) return [];
  return [
    faultAt(['cards'], `Cards must run ${CARD_KINDS.join(', ')}. These run ${runs.join(', ')}.`),
  ];
}

/** The shape of a course's lesson. */
export function checkLesson(lesson, standards) {
  const { cards, fields } = lesson.data;
  const sentences = cards.flatMap((card) => Object.values(card.sentences));
  const words = countWords(sentences.map((sentence) => sentence.text).join(' '));
  const refs = listPictureUses(lesson).map((use) => use.ref);
  const own = new Set(refs.filter((ref) => ref.startsWith(`${lesson.id}/`)));
  const { ownPictures } = standards.courses[lesson.topic];
  const minFields = lesson.topic === 'rice' ? 1 : 0;
  return [
    ...checkCount(lesson, ['cards'], 'Cards', cards.length, standards.cards),
    ...checkCount(lesson, ['cards'], 'Words', words, standards.words),
    ...checkCount(lesson, ['pictures'], 'Own pictures', own.size, { min: ownPictures }),
    ...checkCount(lesson, ['fields'], 'Kinds of rice field', fields.length, { min: minFields }),
    ...checkCardOrder(lesson),
  ];
}
