import fc from 'fast-check';
import { percentPassed } from '../../../src/domain/learn/courses.js';
import {
  learnerChosen,
  learnerRemoved,
  learnerSaved,
} from '../../../src/store/learners/learnersSlice.js';
import { selectCourses } from '../../../src/store/lessons/courseSelectors.js';
import { packActions } from '../../../src/store/packs/packsSlice.js';
import { retrySaving } from '../../../src/store/persistence/persistenceThunks.js';
import {
  selectDueReviews,
  selectNextStep,
  selectProgress,
} from '../../../src/store/progress/progressSelectors.js';
import {
  answerQuestion,
  finishListening,
  keepPlace,
  openQuiz,
} from '../../../src/store/progress/progressThunks.js';
import { answerReview, openReviewRound } from '../../../src/store/progress/reviewThunks.js';
import { addDays, fromDay, toDay } from '../../../src/utils/dates.js';
import { sampleLesson } from '../../support/sampleLessons.js';
import { createTestPhone } from '../../support/testPhone.js';

const [A, B, C, D, E] = [...'abcde'].map((id) => sampleLesson(id));

async function setUp() {
  const phone = createTestPhone();
  const app = {
    store: await phone.launch(),
    do: (action) => app.store.dispatch(action),
    progress: (lesson) => selectProgress(app.store.getState())[lesson.id],
    due: () =>
      selectDueReviews(app.store.getState(), toDay(phone.now)).map(({ questionId }) => questionId),
    wait: (days) => (phone.now = fromDay(addDays(toDay(phone.now), days))),
    async install(lessons) {
      await phone.services.files.writeText(
        'packs/module.json',
        JSON.stringify({ language: 'fr', lessons }),
      );
      const content = {
        topic: 'rice',
        modules: [{ file: 'module.json', lessons: lessons.map(({ id }) => ({ id })) }],
      };
      app.do(
        packActions.packInstalled({
          id: 'rice-fr',
          kind: 'module',
          topic: 'rice',
          language: 'fr',
          content,
        }),
      );
    },
    async kill() {
      await app.do(retrySaving());
      app.store = await phone.launch();
    },
    takeQuiz(lesson, rightCount) {
      app.do(openQuiz(lesson));
      return lesson.quiz
        .map((question, at) =>
          app.do(answerQuestion(lesson, question, at < rightCount ? 'b' : 'a')),
        )
        .at(-1);
    },
  };
  await app.install([A, B, C, D]);
  return app;
}

describe('a quiz', () => {
  test('is failed at 6 of 10 and passed at 7, and stays passed after a retake at 3', async () => {
    const app = await setUp();
    app.takeQuiz(A, 6);
    expect(app.progress(A)).toMatchObject({ completed: false, bestQuizScore: 60 });
    app.takeQuiz(A, 7);
    expect(app.takeQuiz(A, 3).score).toBe(30);
    await app.kill();
    expect(app.progress(A)).toMatchObject({ completed: true, bestQuizScore: 70 });
  });

  test('keeps the best of any retakes, and passes exactly from 70%', () =>
    fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 1, max: 25 }),
        fc.array(fc.nat(25), { minLength: 1, maxLength: 4 }),
        async (size, tries) => {
          const app = await setUp();
          const lesson = sampleLesson('a', { questionCount: size });
          const scores = tries.map((right) => app.takeQuiz(lesson, right).score);
          expect(app.progress(A)).toMatchObject({
            bestQuizScore: Math.max(...scores),
            completed: 10 * Math.max(...tries) >= 7 * size,
          });
        },
      ),
      { numRuns: 40 },
    ));

  test('counts the first right answer once, however often it is tapped', async () => {
    const app = await setUp();
    app.do(openQuiz(A));
    for (let tap = 0; tap < 10; tap += 1)
      expect(app.do(answerQuestion(A, A.quiz[0], 'b'))).toBeNull();
    expect(app.takeQuiz(A, 0).score).toBe(10);
  });

  test('left half-way has no score, and resumes after a kill with the same shuffle', async () => {
    const app = await setUp();
    const { seed } = app.do(openQuiz(A));
    app.do(answerQuestion(A, A.quiz[0], 'c'));
    await app.kill();
    expect(app.progress(A)).toBeUndefined();
    expect(app.do(openQuiz(A))).toEqual({ seed, answers: { q1: 'c' } });
  });
});

test('progress follows lessons through an update and a new download', async () => {
  const app = await setUp();
  const percent = () =>
    percentPassed(
      selectCourses(app.store.getState())[0].lessons,
      selectProgress(app.store.getState()),
    );
  app.takeQuiz(A, 8);
  app.takeQuiz(B, 9);
  expect(percent()).toBe(50);

  async function installUpdate() {
    await app.install([sampleLesson('a', { sentences: ['Autrement dit.'] }), C, D, B, E]);
    expect([percent(), app.progress(A), app.progress(B)]).toMatchObject([
      40,
      { completed: true, bestQuizScore: 80 },
      { completed: true, bestQuizScore: 90 },
    ]);
  }
  await installUpdate();
  app.do(packActions.packDeleted('rice-fr'));
  await app.kill();
  await installUpdate();
});

test('the next step goes from a lesson to its quiz, then on, then back to what was skipped', async () => {
  const app = await setUp();
  const expectStep = (id, isQuiz) =>
    expect(selectNextStep(app.store.getState())).toMatchObject({ lesson: { id }, isQuiz });
  expectStep('a', false);
  app.do(keepPlace('c', 's0'));
  expectStep('c', false);
  app.do(finishListening('c'));
  expectStep('c', true);
  app.takeQuiz(C, 2);
  expectStep('c', true);
  app.takeQuiz(C, 10);
  expectStep('d', false);
  app.takeQuiz(D, 10);
  expectStep('a', false);
  for (const lesson of [A, B]) app.takeQuiz(lesson, 10);
  expect(selectNextStep(app.store.getState())).toBeNull();
});

test('after a whole module is heard, the next step is its first quiz', async () => {
  const app = await setUp();
  for (const { id } of [A, B, C, D]) app.do(finishListening(id));
  app.takeQuiz(A, 10);
  expect(selectNextStep(app.store.getState())).toMatchObject({ lesson: { id: 'b' }, isQuiz: true });
});

describe('review', () => {
  test('brings a question back after 2, 7 and 30 days, then lets it go', async () => {
    const app = await setUp();
    app.takeQuiz(A, 10);
    for (const gap of [2, 7, 30]) {
      app.wait(gap - 1);
      app.takeQuiz(A, 10);
      expect(app.due()).toEqual([]);
      app.wait(1);
      expect(app.due()).toHaveLength(10);
      for (const question of A.quiz) app.do(answerReview(A, question, 'b'));
    }
    app.wait(365);
    expect(app.due()).toEqual([]);
  });

  test('asks five at a time, missed ones first, and never lowers the best score', async () => {
    const app = await setUp();
    app.takeQuiz(A, 8);
    app.wait(2);
    const { items } = await app.do(openReviewRound());
    expect(items.map(({ question }) => question.id)).toEqual(['q9', 'q10', 'q1', 'q2', 'q3']);
    for (const { question } of items) app.do(answerReview(A, question, 'a'));
    expect(app.progress(A)).toMatchObject({ completed: true, bestQuizScore: 80 });
  });

  test('keeps a missed safety question due until it is answered', async () => {
    const app = await setUp();
    app.takeQuiz(A, 0);
    app.do(answerReview(A, A.quiz[0], 'c'));
    expect(app.due()).toEqual(['q1']);
    app.do(answerReview(A, A.quiz[0], 'b'));
    expect(app.due()).toEqual([]);
  });

  test('forgets questions that an update removed', async () => {
    const app = await setUp();
    app.takeQuiz(A, 10);
    await app.install([sampleLesson('a', { questionCount: 2 })]);
    app.wait(2);
    expect((await app.do(openReviewRound())).items).toHaveLength(2);
    expect(app.due()).toEqual(['q1', 'q2']);
  });
});

test('each learner has their own progress, which goes with them', async () => {
  const app = await setUp();
  app.takeQuiz(A, 7);
  app.do(learnerSaved({ id: 'second', name: '', symbol: 'star' }));
  expect(app.progress(A)).toBeUndefined();
  app.takeQuiz(A, 10);
  app.do(learnerChosen('first'));
  app.do(learnerRemoved('second'));
  expect(app.progress(A).bestQuizScore).toBe(70);
  expect(JSON.stringify(app.store.getState().progress)).not.toContain('second');
});
