import { listTexts } from './texts.js';

/** The items whose key an earlier item already has. */
export function findRepeats(items, keyOf) {
  const seen = new Set();
  return items.filter((item) => seen.size === seen.add(keyOf(item)).size);
}

function* lessonFaults({ id, data, faultAt }) {
  if (data.id !== id) yield faultAt(['id'], `The id must be "${id}", as the file is named.`);
  for (const card of findRepeats(data.cards, (item) => item.id)) {
    yield faultAt(['cards', data.cards.indexOf(card)], `The card id "${card.id}" is used twice.`);
  }
  for (const [index, card] of data.cards.entries()) {
    const keys = Object.keys(card.sentences);
    if (keys.length === 0) yield faultAt(['cards', index], 'This card has no sentences.');
    for (const key of keys.filter((item) => !/^s\d+$/.test(item))) {
      yield faultAt(['cards', index, 'sentences', key], 'A sentence id is s and a number: s12.');
    }
  }
  for (const [index, { answer, options, card }] of data.quiz.entries()) {
    if (!Object.hasOwn(options, answer)) {
      yield faultAt(['quiz', index, 'answer'], `The answer "${answer}" is not one of the options.`);
    }
    if (!data.cards.some((item) => item.id === card)) {
      yield faultAt(['quiz', index, 'card'], `This lesson has no card "${card}".`);
    }
  }
}

/** Faults that leave a well-formed unit unusable: repeated ids and pointers to nothing. */
export function findStructureFaults(unit) {
  const repeats = findRepeats(listTexts(unit), (text) => text.key).map(({ key, at }) =>
    unit.faultAt(at, `The id "${key}" is used twice.`),
  );
  return unit.kind === 'lesson' ? [...repeats, ...lessonFaults(unit)] : repeats;
}
