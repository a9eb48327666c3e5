import { FIRST_AID_ID } from '../../domain/learn/courses.js';
import { indexLessons } from '../../domain/learn/search.js';
import { selectCourses } from './courseSelectors.js';
import { readModuleOf } from './lessonThunks.js';

/** Reads a module at a time, so that typing is never held up for long. */
export const buildSearchIndex = () => async (dispatch, getState) => {
  const modules = selectCourses(getState()).flatMap((course) => course.modules);
  const index = [];
  for (const lessonId of [FIRST_AID_ID, ...modules.map(({ lessons }) => lessons[0].id)]) {
    index.push(...indexLessons(await dispatch(readModuleOf(lessonId))));
  }
  return index;
};
