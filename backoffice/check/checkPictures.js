import path from 'node:path';
import { listFiles } from '../content/files.js';
import { pictureRef } from '../content/texts.js';

const SHARED_FOLDERS = ['parts', 'games'];

/** Each place where a unit shows a picture: `[{ ref, at }]`. */
export function listPictureUses({ id, kind, data }) {
  const usesOf = ({ picture }, ...at) =>
    picture ? [{ ref: pictureRef(id, picture), at: [...at, 'picture'] }] : [];
  if (kind === 'course') return usesOf(data);
  if (kind !== 'lesson') return [];
  return [
    ...data.cards.flatMap((card, index) => usesOf(card, 'cards', index)),
    ...data.quiz.flatMap((question, index) => [
      ...usesOf(question, 'quiz', index),
      ...Object.entries(question.options).flatMap(([letter, option]) =>
        usesOf(option, 'quiz', index, 'options', letter),
      ),
    ]),
  ];
}

function* checkUnused({ contentDir, units }) {
  const used = new Set(units.flatMap(listPictureUses).map((use) => use.ref));
  for (const { id, data, faultAt } of units.filter((unit) => unit.kind === 'lesson')) {
    for (const name of Object.keys(data.pictures).filter((n) => !used.has(pictureRef(id, n)))) {
      yield faultAt(['pictures', name], `Nothing shows the picture "${name}".`);
    }
  }
  const directory = path.join(contentDir, 'pictures');
  for (const name of listFiles(directory, '.svg')) {
    if (SHARED_FOLDERS.includes(path.dirname(name)) || used.has(name.replace(/\.svg$/, '')))
      continue;
    yield { file: path.join(directory, name), message: 'No lesson shows this picture.' };
  }
}

/** Borrowed and unused pictures. Missing and broken ones are found by drawing them for the packs. */
export function* checkPictures(content) {
  const topics = new Map(content.units.map((unit) => [unit.id, unit.topic]));
  for (const unit of content.units) {
    for (const { ref, at } of listPictureUses(unit)) {
      const owner = path.dirname(ref);
      if (topics.has(owner) && topics.get(owner) !== unit.topic) {
        yield unit.faultAt(at, `The picture "${ref}" is not from this course.`);
      }
    }
  }
  // The pictures of a lesson that could not be read would all look unused.
  if (content.faults.length === 0) yield* checkUnused(content);
}
