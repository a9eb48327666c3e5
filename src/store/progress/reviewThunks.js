import { nanoid } from '@reduxjs/toolkit';
import { ROUND_SIZE } from '../../domain/learn/review.js';
import { toDay } from '../../utils/dates.js';
import { readLesson } from '../lessons/lessonThunks.js';
import { selectDueReviews } from './progressSelectors.js';
import { progressActions } from './progressSlice.js';
import { describeAnswer, record } from './progressThunks.js';

/** Turns { lessonId, questionId } into { lesson, question }, and forgets those that no longer exist. */
export const readQuestions =
  (wanted, limit = Infinity) =>
  async (dispatch) => {
    const lessons = {};
    const items = [];
    for (const { lessonId, questionId } of wanted) {
      if (items.length === limit) break;
      lessons[lessonId] ??= await dispatch(readLesson(lessonId));
      const question = lessons[lessonId].quiz.find(({ id }) => id === questionId);
      if (question) items.push({ lesson: lessons[lessonId], question });
      else dispatch(record(progressActions.reviewDropped, { lessonId, questionId }));
    }
    return items;
  };

export const openReviewRound =
  () =>
  async (dispatch, getState, { clock }) => ({
    seed: nanoid(),
    items: await dispatch(
      readQuestions(selectDueReviews(getState(), toDay(clock.now())), ROUND_SIZE),
    ),
  });

export const answerReview = (lesson, question, optionId) =>
  record(progressActions.reviewAnswered, describeAnswer(lesson, question, optionId));
