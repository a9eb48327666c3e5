import { createSlice } from '@reduxjs/toolkit';
import { PASS_MARK } from '../../domain/learn/quiz.js';
import { scheduleReview } from '../../domain/learn/review.js';
import { learnerRemoved } from '../learners/learnersSlice.js';
import { localDataErased } from '../persistence/persistenceThunks.js';

// Each table is keyed by learner id:
//   lessons   { lessonId: { lessonId, completed, bestQuizScore, isListened, isTaskDone, updatedAt } }
//   places    { lessonId, sentenceId }: the lesson in hand
//   attempts  { lessonId: { seed, answers } }: quizzes left half-way
//   reviews   { 'lessonId/questionId': { lessonId, questionId, isSafety, step, isMissed, dueOn } }
// `bestQuizScore`, `sentenceId` and `dueOn` may be null.
const initialState = { lessons: {}, places: {}, attempts: {}, reviews: {} };

function tableOf(state, table, learnerId) {
  state[table][learnerId] ??= {};
  return state[table][learnerId];
}

function touchLesson(state, { learnerId, lessonId, now }) {
  const lessons = tableOf(state, 'lessons', learnerId);
  lessons[lessonId] ??= {
    lessonId,
    completed: false,
    bestQuizScore: null,
    isListened: false,
    isTaskDone: false,
  };
  lessons[lessonId].updatedAt = now;
  return lessons[lessonId];
}

function recordAnswer(state, { payload }) {
  const { learnerId, lessonId, questionId, isSafety } = payload;
  const reviews = tableOf(state, 'reviews', learnerId);
  const key = `${lessonId}/${questionId}`;
  reviews[key] = { ...scheduleReview(reviews[key], payload), lessonId, questionId, isSafety };
}

export const progressSlice = createSlice({
  name: 'progress',
  initialState,
  reducers: {
    placeReached(state, { payload: { learnerId, lessonId, sentenceId } }) {
      state.places[learnerId] = { lessonId, sentenceId };
    },
    lessonListened(state, { payload }) {
      touchLesson(state, payload).isListened = true;
      state.places[payload.learnerId] = { lessonId: payload.lessonId, sentenceId: null };
    },
    taskMarked(state, { payload }) {
      touchLesson(state, payload).isTaskDone = payload.isDone;
    },
    quizStarted(state, { payload: { learnerId, lessonId, seed } }) {
      tableOf(state, 'attempts', learnerId)[lessonId] ??= { seed, answers: {} };
      state.places[learnerId] = { lessonId, sentenceId: null };
    },
    quizAnswered(state, action) {
      const { learnerId, lessonId, questionId, optionId } = action.payload;
      const answers = state.attempts[learnerId]?.[lessonId]?.answers;
      if (!answers || questionId in answers) return;
      answers[questionId] = optionId;
      recordAnswer(state, action);
    },
    quizFinished(state, { payload }) {
      const lesson = touchLesson(state, payload);
      lesson.bestQuizScore = Math.max(lesson.bestQuizScore ?? 0, payload.score);
      lesson.completed = lesson.bestQuizScore >= PASS_MARK;
      delete state.attempts[payload.learnerId][payload.lessonId];
    },
    reviewAnswered: recordAnswer,
    reviewDropped(state, { payload: { learnerId, lessonId, questionId } }) {
      delete state.reviews[learnerId][`${lessonId}/${questionId}`];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(localDataErased, () => initialState)
      .addCase(learnerRemoved, (state, { payload: learnerId }) => {
        for (const table of Object.keys(initialState)) delete state[table][learnerId];
      }),
});

export const progressActions = progressSlice.actions;
