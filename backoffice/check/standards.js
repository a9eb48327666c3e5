import path from 'node:path';
import { choice, group, list, text, wholeNumber } from '../content/fields.js';
import { TOPICS } from '../content/project.js';
import { readYaml } from '../content/readYaml.js';

const count = () => wholeNumber().required();
const range = () => group({ min: count(), max: count() });

const courseStandard = group({
  modules: count(),
  lessons: count(),
  questions: count(),
  pictureQuestions: count(),
  ownPictures: count(),
  calendar: choice(['days', 'months', 'none']),
}).default(undefined);

const schema = group({
  courses: group(Object.fromEntries(TOPICS.map((topic) => [topic, courseStandard]))),
  cards: range(),
  words: range(),
  calendarDays: range(),
  guessingPercent: count(),
  courseMegabytes: count(),
  narrationKilobytesAMinute: count(),
  bannedActives: list(text()),
});

export const readStandards = (contentDir) =>
  readYaml(path.join(contentDir, 'standards.yaml'), schema);

/** A fault, in a list, if `found` is outside `{ min, max }`. */
export function checkCount(unit, at, what, found, { min, max = Infinity }) {
  if (found >= min && found <= max) return [];
  const wanted = max === Infinity ? `at least ${min}` : `${min} to ${max}`;
  return [unit.faultAt(at, `${what}: ${found}. There must be ${wanted}.`)];
}
