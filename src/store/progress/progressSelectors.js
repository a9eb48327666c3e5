import { createSelector } from '@reduxjs/toolkit';
import { findNextStep } from '../../domain/learn/courses.js';
import { listDueReviews } from '../../domain/learn/review.js';
import { selectLearnerId } from '../learners/learnersSlice.js';
import { selectCourses, selectLessonOutlines } from '../lessons/courseSelectors.js';

const NOTHING = {};
const ofLearner = (table) => (state) => state.progress[table][selectLearnerId(state)] ?? NOTHING;

export const selectProgress = ofLearner('lessons');
export const selectPlace = ofLearner('places');
export const selectAttempts = ofLearner('attempts');

export const selectNextStep = createSelector(
  [selectCourses, selectProgress, selectPlace, selectAttempts],
  (courses, progress, place, attempts) => findNextStep({ courses, progress, place, attempts }),
);

/** Reviews of a deleted course wait until it is downloaded again. */
export const selectDueReviews = createSelector(
  [ofLearner('reviews'), selectLessonOutlines, (state, today) => today],
  (reviews, lessons, today) =>
    listDueReviews(
      Object.values(reviews).filter(({ lessonId }) => lessons[lessonId]),
      today,
    ),
);
