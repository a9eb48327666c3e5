import { formatFault } from '../content/faults.js';
import { loadContent, loadInterface } from '../content/loadContent.js';
import { checkGames } from '../games/gamePacks.js';
import { preparePacks } from '../packs/buildPacks.js';
import { checkBuiltin } from '../packs/builtin.js';
import { checkLock } from '../packs/versions.js';
import { checkLocales } from '../translations/locales.js';
import { checkCourse } from './checkCourse.js';
import { checkSources } from './checkLesson.js';
import { checkPictures } from './checkPictures.js';
import { checkSizes } from './checkSizes.js';
import { checkTranslations } from './checkTranslations.js';
import { checkWording } from './checkWording.js';
import { readStandards } from './standards.js';

function* checkAgainstStandards(content, index) {
  const { data: standards, faults, faultAt } = readStandards(content.contentDir);
  yield* faults;
  if (!standards) return;
  for (const topic of Object.keys(standards.courses)) {
    if (content.courses.some((course) => course.topic === topic)) continue;
    yield faultAt(['courses', topic], `There is no readable courses/${topic}/course.yaml.`);
  }
  for (const course of content.courses) yield* checkCourse(course, standards);
  for (const unit of content.units) yield* checkWording(unit, standards);
  yield* checkSizes(content, index, standards);
}

function sortOut(faults) {
  const distinct = new Map(faults.map((fault) => [formatFault(fault), fault]));
  return [...distinct.values()].sort(
    (a, b) => a.file.localeCompare(b.file) || (a.line ?? 1) - (b.line ?? 1),
  );
}

/**
 * Checks a content folder and, if `appDir` is given, that app's interface text and generated
 * files. Gives `{ faults, coverage, content, index }`. It needs no voice and no ffmpeg.
 */
export async function checkContent({ contentDir, appDir, cacheDir }) {
  const content = loadContent(contentDir);
  const packs = await preparePacks({ contentDir, cacheDir });
  const translations = checkTranslations(content, appDir && loadInterface(appDir));
  const faults = sortOut([
    ...packs.faults,
    ...checkAgainstStandards(content, packs.index),
    ...content.units.filter((unit) => unit.kind === 'lesson').flatMap(checkSources),
    ...checkPictures(content),
    ...translations.faults,
    ...(await checkBuiltin(content, appDir)),
    ...(appDir ? checkLocales(contentDir, appDir) : []),
    ...checkLock(contentDir, packs.versions),
    ...checkGames(contentDir),
  ]);
  return { faults, coverage: translations.coverage, content, index: packs.index };
}
