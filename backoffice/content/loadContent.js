import fs from 'node:fs';
import path from 'node:path';
import { readJson } from './files.js';
import { PROJECT_DIR, TOPICS } from './project.js';
import { readYaml } from './readYaml.js';
import { courseSchema, lessonSchema, promptsSchema } from './schemas.js';
import { findStructureFaults } from './structure.js';

const SCHEMAS = { lesson: lessonSchema, course: courseSchema, prompts: promptsSchema };
const RESERVED_IDS = ['first-aid', 'prompts', 'interface', ...TOPICS.map((t) => `course-${t}`)];

export const localeFile = (appDir, language) =>
  path.join(appDir, 'src/i18n/locales', `${language}.json`);

function loadUnit(kind, id, file, faults) {
  const { data, faultAt, faults: readFaults } = readYaml(file, SCHEMAS[kind]);
  const unit = { id, kind, title: data?.title ?? id, file, data, faultAt };
  const found = data ? findStructureFaults(unit) : readFaults;
  faults.push(...found);
  return found.length === 0 ? unit : null;
}

function loadCourse(contentDir, topic, takenIds, faults) {
  const directory = path.join(contentDir, 'courses', topic);
  if (!fs.existsSync(directory)) return null;
  const course = loadUnit('course', `course-${topic}`, path.join(directory, 'course.yaml'), faults);
  if (!course) return null;
  if (course.data.topic !== topic) {
    faults.push(course.faultAt(['topic'], `The topic must be "${topic}", as the folder is named.`));
  }

  const lessons = [];
  course.data.modules.forEach(({ id: moduleId, lessons: ids }, moduleIndex) => {
    ids.forEach((id, index) => {
      const at = ['modules', moduleIndex, 'lessons', index];
      const file = path.join(directory, 'lessons', `${id}.yaml`);
      if (takenIds.has(id)) {
        faults.push(course.faultAt(at, `The lesson id "${id}" is already taken.`));
      } else if (!fs.existsSync(file)) {
        faults.push(course.faultAt(at, `There is no file lessons/${id}.yaml.`));
      } else {
        takenIds.add(id);
        const lesson = loadUnit('lesson', id, file, faults);
        if (lesson) lessons.push({ ...lesson, topic, moduleId });
      }
    });
  });
  return { ...course, topic, lessons };
}

/**
 * Reads the courses and the built-in texts. A unit is what is translated as one file:
 * `{ id, kind, title, file, data, faultAt }`, with `topic` and `lessons` on a course and `topic`
 * and `moduleId` on its lessons. A unit with faults is left out, and `faults` says why.
 */
export function loadContent(contentDir) {
  const faults = [];
  const takenIds = new Set(RESERVED_IDS);
  const courses = TOPICS.flatMap((topic) => loadCourse(contentDir, topic, takenIds, faults) ?? []);
  const builtin = (kind, id) =>
    loadUnit(kind, id, path.join(contentDir, 'builtin', `${id}.yaml`), faults);
  const firstAid = builtin('lesson', 'first-aid');
  const prompts = builtin('prompts', 'prompts');
  const units = [prompts, firstAid, ...courses.flatMap((course) => [course, ...course.lessons])];
  return { contentDir, courses, firstAid, prompts, units: units.filter(Boolean), faults };
}

/** The app's French interface text, as a unit. */
export function loadInterface(appDir = PROJECT_DIR) {
  const file = localeFile(appDir, 'fr');
  const data = { ...readJson(file) };
  delete data.meta;
  const faultAt = (keys, message) => ({ file, message });
  return { id: 'interface', kind: 'interface', title: 'interface', file, data, faultAt };
}

/** Every unit that can be translated, the interface first. */
export const listUnits = (contentDir, appDir) => [
  loadInterface(appDir),
  ...loadContent(contentDir).units,
];
