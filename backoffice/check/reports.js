import { scoreGuessing } from './checkQuiz.js';

/** A row for each course, for `console.table`. */
export function tabulateCourses({ courses }, index) {
  return Object.fromEntries(
    courses.map((course) => {
      const sizes = index.packs.filter((p) => p.topic === course.topic).map((p) => p.sizeBytes);
      const guesses = scoreGuessing(course).map((s) => [`${s.habit} %`, Math.round(s.percent)]);
      const row = {
        lessons: course.lessons.length,
        questions: course.lessons.flatMap((lesson) => lesson.data.quiz).length,
        MB: Math.round(Math.max(...sizes) / 1e4) / 100,
        ...Object.fromEntries(guesses),
      };
      return [course.topic, row];
    }),
  );
}

export const tabulateCoverage = (coverage) =>
  Object.fromEntries(coverage.map(({ language, part, ...row }) => [`${language} ${part}`, row]));

/** What an agronomist has still to confirm, as Markdown. */
export function describeToConfirm({ units }) {
  const sections = units
    .filter(({ kind, data }) => kind === 'lesson' && data.review.status !== 'approved')
    .map(({ id, title, data: { review } }) => {
      const points = review.toConfirm.length > 0 ? review.toConfirm : ['The lesson as a whole.'];
      return [`## ${title} (${id})\n`, ...points.map((point) => `- ${point}`)].join('\n');
    });
  return sections.join('\n\n') || 'Every lesson is approved.';
}
