import { createSelector } from '@reduxjs/toolkit';
import { listCourses } from '../../domain/learn/courses.js';
import { indexById } from '../../utils/lists.js';
import { selectInstalledPacks } from '../packs/packSelectors.js';
import { selectLanguage } from '../settings/settingsSlice.js';

export const selectCourses = createSelector(
  [selectInstalledPacks, selectLanguage],
  (installed, language) => listCourses(Object.values(installed), language),
);

/** Each downloaded lesson's title, picture, topic and module file, by id. */
export const selectLessonOutlines = createSelector([selectCourses], (courses) =>
  indexById(courses.flatMap(({ lessons }) => lessons)),
);

export const selectCourse = (state, topic) =>
  selectCourses(state).find((course) => course.topic === topic);

export const selectCourseOfLesson = (state, lessonId) =>
  selectCourse(state, selectLessonOutlines(state)[lessonId]?.topic);
