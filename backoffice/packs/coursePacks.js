import { loadContent } from '../content/loadContent.js';
import { LANGUAGES } from '../content/project.js';
import { listTexts } from '../content/texts.js';
import { buildLesson } from './buildLesson.js';
import { createEditions } from './edition.js';

async function buildModule(edition, course, { id }) {
  const units = course.lessons.filter((unit) => unit.moduleId === id);
  return {
    id,
    topic: course.topic,
    language: edition.language,
    ...edition.title(course, `module.${id}`),
    lessons: await Promise.all(units.map((unit, index) => buildLesson(edition, unit, index + 1))),
  };
}

function describeLanguages(edition, course, lessons) {
  const spoken = lessons.flatMap((lesson) => [
    lesson.voice.language,
    ...(lesson.quiz.length > 0 ? [lesson.quizVoice.language] : []),
  ]);
  return {
    textLanguage: lessons.some((lesson) => lesson.textLanguage !== 'fr') ? edition.language : 'fr',
    voiceLanguages: LANGUAGES.filter((language) => spoken.includes(language)),
    isDraft:
      lessons.some((lesson) => lesson.isDraft) ||
      course.lessons.some((unit) => edition.text(unit, 'title').isDraft) ||
      listTexts(course).some(({ key }) => edition.text(course, key).isDraft),
  };
}

const outlineLesson = ({ id, title, frenchTitle, isTitleDraft, cards, duration }) => ({
  id,
  title,
  frenchTitle,
  isTitleDraft,
  picture: (cards.find((card) => card.kind === 'step') ?? cards[0]).picture,
  duration,
});

async function buildCourse(edition, course, files) {
  const { topic, data } = course;
  const built = await Promise.all(data.modules.map((item) => buildModule(edition, course, item)));
  const modules = built.filter((item) => item.lessons.length > 0);
  const lessons = modules.flatMap((item) => item.lessons);
  const titles = edition.title(course);
  return {
    entry: { title: titles.title, topic, ...describeLanguages(edition, course, lessons) },
    content: {
      topic,
      ...titles,
      summary: edition.text(course, 'summary').text,
      picture: await edition.picture(course, data.picture, ['picture']),
      calendar: data.calendar.map(({ id, fromDay, toDay, month, lesson }) => ({
        id,
        ...(month ? { month } : { fromDay, toDay }),
        lessonId: lesson,
        line: edition.line(course, `calendar.${id}`),
      })),
      modules: modules.map((item) => ({
        id: item.id,
        ...edition.title(course, `module.${item.id}`),
        file: files.addJson(item),
        lessons: item.lessons.map(outlineLesson),
      })),
    },
  };
}

/** The pack source for courses: one pack for each course in each language. */
export function listCoursePacks({ contentDir, report }) {
  const content = loadContent(contentDir);
  content.faults.forEach((fault) => report(fault));
  const openEdition = createEditions(content, report);
  return content.courses.flatMap((course) =>
    LANGUAGES.map((language) => ({
      id: `${course.topic}-${language}`,
      kind: 'module',
      language,
      build: (files) => buildCourse(openEdition(language, files), course, files),
    })),
  );
}
