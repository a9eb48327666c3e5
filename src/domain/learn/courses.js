import { pickCoursePack, TOPICS } from '../packs/offer.js';
import { courseInFrench, isForeign } from './lessonText.js';

export const FIRST_AID_ID = 'first-aid';

/** One course a topic: the chosen language's, else French, else whichever is on the phone. */
export const listCourses = (installedPacks, language) =>
  TOPICS.flatMap((topic) => {
    const pack =
      pickCoursePack(installedPacks, topic, language) ??
      installedPacks.find((other) => other.kind === 'module' && other.topic === topic);
    if (!pack) return [];
    const content = isForeign(pack.language, language)
      ? courseInFrench(pack.content)
      : { ...pack.content, isDraft: pack.isDraft };
    const lessons = content.modules.flatMap((module) =>
      module.lessons.map((lesson) => ({ ...lesson, topic, file: module.file })),
    );
    return { ...content, packId: pack.id, language: pack.language, lessons };
  });

export const countPassed = (lessons, progress) =>
  lessons.filter(({ id }) => progress[id]?.completed).length;

/** Rounds down, so that 100% means every lesson. */
export const percentPassed = (lessons, progress) =>
  Math.floor((100 * countPassed(lessons, progress)) / lessons.length);

/** What the learner should do now: { lesson, isQuiz }, or null when everything is passed. */
export function findNextStep({ courses, progress, place, attempts }) {
  const lessons = courses.flatMap((course) => course.lessons);
  const at = lessons.findIndex(({ id }) => id === place?.lessonId);
  const inHand = lessons[at];
  if (inHand && place.sentenceId) return { lesson: inHand, isQuiz: false };
  if (inHand && attempts[inHand.id]) return { lesson: inHand, isQuiz: true };

  // Listening to a whole module leaves several quizzes to take.
  const untested = lessons.find(
    ({ id, file }) => file === inHand?.file && progress[id]?.isListened && !progress[id].completed,
  );
  if (untested) return { lesson: untested, isQuiz: true };

  const open = [...lessons.slice(at + 1), ...lessons.slice(0, at + 1)].filter(
    ({ id }) => !progress[id]?.completed,
  );
  const lesson = open.find(({ topic }) => topic === inHand?.topic) ?? open[0];
  return lesson ? { lesson, isQuiz: Boolean(attempts[lesson.id]) } : null;
}
