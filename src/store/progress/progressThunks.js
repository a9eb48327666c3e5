import { nanoid } from '@reduxjs/toolkit';
import { isRightAnswer, markQuiz } from '../../domain/learn/quiz.js';
import { toDay } from '../../utils/dates.js';
import { selectLearnerId } from '../learners/learnersSlice.js';
import { selectAttempts } from './progressSelectors.js';
import { progressActions } from './progressSlice.js';

/** Dispatches a progress event for the current learner, at the current time. */
export const record =
  (event, payload) =>
  (dispatch, getState, { clock }) => {
    const now = clock.now();
    dispatch(
      event({
        ...payload,
        learnerId: selectLearnerId(getState()),
        now: now.toISOString(),
        today: toDay(now),
      }),
    );
  };

export const describeAnswer = (lesson, question, optionId) => ({
  lessonId: lesson.id,
  questionId: question.id,
  optionId,
  isSafety: Boolean(question.isSafety),
  isRight: isRightAnswer(question, optionId),
});

export const keepPlace = (lessonId, sentenceId) =>
  record(progressActions.placeReached, { lessonId, sentenceId });

export const finishListening = (lessonId) => record(progressActions.lessonListened, { lessonId });

export const markTask = (lessonId, isDone) =>
  record(progressActions.taskMarked, { lessonId, isDone });

/** Scores the attempt if every question is answered, and returns that mark or null. */
const settleQuiz = (lesson) => (dispatch, getState) => {
  const attempt = selectAttempts(getState())[lesson.id];
  const mark = attempt ? markQuiz(lesson.quiz, attempt.answers) : null;
  if (mark)
    dispatch(record(progressActions.quizFinished, { lessonId: lesson.id, score: mark.score }));
  return mark;
};

/** Returns the attempt that was left half-way, or a new one. */
export const openQuiz = (lesson) => (dispatch, getState) => {
  // An update may have taken away the only questions that were left.
  dispatch(settleQuiz(lesson));
  dispatch(record(progressActions.quizStarted, { lessonId: lesson.id, seed: nanoid() }));
  return selectAttempts(getState())[lesson.id];
};

/** Only a question's first answer counts. Returns the mark after the last question, else null. */
export const answerQuestion = (lesson, question, optionId) => (dispatch) => {
  dispatch(record(progressActions.quizAnswered, describeAnswer(lesson, question, optionId)));
  return dispatch(settleQuiz(lesson));
};
