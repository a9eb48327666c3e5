import fs from 'node:fs';
import { ContentError } from '../content/faults.js';
import { readJson, sha256 } from '../content/files.js';
import { loadContent } from '../content/loadContent.js';
import { planTracks } from '../narration/tracks.js';
import { hashPicture } from '../packs/encoders.js';
import { localizeUnit } from '../translations/localize.js';
import { typeset } from './cards.js';
import { EXTENSIONS, libraryPath } from './catalogue.js';
import { planSheet } from './planSheet.js';
import { planVideo } from './planVideo.js';

/** Raise one after changing how that type is drawn, and its items become stale. */
const DESIGN_VERSIONS = { pdf: 2, video: 1 };

export const madeLockFile = (contentDir) => libraryPath(contentDir, 'made.lock.json');

/** `{ [id]: { sources, sha256, length, labels } }` for each item that has been made. */
export const readMadeLock = (contentDir) => readJson(madeLockFile(contentDir)) ?? {};

const listSheets = (course) =>
  course.data.modules.map((module, index) => ({
    id: `sheet-${module.id}`,
    type: 'pdf',
    theme: course.topic,
    title: typeset(module.title),
    faultAt: (message) => course.faultAt(['modules', index], message),
    prepare: () => ({ plan: planSheet(course, module) }),
  }));

const describeVideo = (contentDir, lesson, faultAt) => ({
  id: `video-${lesson.id}`,
  type: 'video',
  theme: lesson.topic,
  title: typeset(lesson.title),
  faultAt,
  prepare() {
    const tracks = planTracks(contentDir, localizeUnit(contentDir, lesson, 'fr'));
    const { isFresh, built, audioFile } = tracks.find(({ id }) => id === lesson.id);
    if (!isFresh) throw new ContentError(`${lesson.id} needs "npm run narrate" first.`);
    return { plan: planVideo(lesson, built), audioFile };
  },
});

/** `{ items, faults }`: the sheets and videos that come from lessons. `made` is an item's lock row. */
export function listMadeItems(contentDir, catalogue) {
  const { courses, faults } = loadContent(contentDir);
  const lessons = courses.flatMap((course) => course.lessons);
  const videos = catalogue.videos.flatMap((id, index) => {
    const faultAt = (message) => catalogue.faultAt(['videos', index], message);
    const lesson = lessons.find((other) => other.id === id);
    if (lesson && catalogue.videos.indexOf(id) === index) {
      return describeVideo(contentDir, lesson, faultAt);
    }
    faults.push(faultAt(lesson ? `"${id}" is listed twice.` : `No course has a lesson "${id}".`));
    return [];
  });
  const lock = readMadeLock(contentDir);
  const items = [...courses.flatMap(listSheets), ...videos].map((item) => ({
    ...item,
    language: 'fr',
    file: libraryPath(contentDir, 'made', `${item.id}.${EXTENSIONS[item.type]}`),
    made: lock[item.id],
  }));
  return { items, faults };
}

/** An item's `plan`, the hash of its `sources` and whether its file `isFresh`, or else a `fault`. */
export function inspectItem(contentDir, { type, file, made, prepare, faultAt }) {
  try {
    const inputs = prepare();
    const pictures = inputs.plan.pictures.map((ref) => hashPicture(contentDir, ref));
    const sources = sha256(JSON.stringify([DESIGN_VERSIONS[type], inputs.plan, pictures]));
    const isFresh =
      made?.sources === sources &&
      fs.existsSync(file) &&
      made.sha256 === sha256(fs.readFileSync(file));
    return { ...inputs, sources, isFresh };
  } catch (error) {
    return { fault: faultAt(error.message) };
  }
}
