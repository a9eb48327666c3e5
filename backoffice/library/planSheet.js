import { isUnreviewed, listCards, typeset } from './cards.js';

const TILES_A_PAGE = 6;

function planPage(lesson) {
  const cards = listCards(lesson);
  const ofKind = (...kinds) => cards.filter(({ kind }) => kinds.includes(kind));
  const sentencesOf = (some) => some.flatMap(({ sentences }) => sentences);
  const core = ofKind('step', 'mistake');
  const openers = ofKind('problem', 'why');
  // Opening cards fill the tiles that are left. The rest lead the page, without their picture.
  const unplaced = openers.splice(0, Math.max(0, openers.length + core.length - TILES_A_PAGE));
  const recap = sentencesOf(ofKind('recap'));
  return {
    title: typeset(lesson.title),
    isUnreviewed: isUnreviewed(lesson),
    lead: sentencesOf(unplaced),
    tiles: [...openers, ...core],
    // The box's own title says "three things to remember".
    recap: recap.filter(({ text }) => !/^Retenez trois choses\W*$/.test(text)),
    task: sentencesOf(ofKind('task')),
  };
}

/** All that a module's fact sheet shows: one page for each lesson. */
export function planSheet(course, module) {
  const pages = course.lessons.filter(({ moduleId }) => moduleId === module.id).map(planPage);
  return {
    course: typeset(course.title),
    title: typeset(module.title),
    pages,
    pictures: [...new Set(pages.flatMap(({ tiles }) => tiles.map(({ picture }) => picture)))],
  };
}
