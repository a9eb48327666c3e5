import { expect } from '@playwright/test';
import { answer, confirmAnswer, readLessons, shown } from '../learning.js';

async function tourLesson(phone, visit, lesson) {
  await shown(phone, `lesson-${lesson.id}`).click();
  await expect(shown(phone, 'current-sentence')).toBeVisible();
  await visit('lesson');
  for (let card = 1; card < lesson.cards.length; card += 1)
    await phone.tap(phone.t('player.nextCard'));
  await phone.page.getByRole('checkbox').click();
  await visit('lesson-task');
  await phone.tap(phone.t('learn.takeQuiz'));

  const pictured = lesson.quiz.find(({ lines }) => lines.options[0].picture);
  const missed = lesson.quiz.find(({ isSafety }) => isSafety);
  for (const question of lesson.quiz) {
    await expect(shown(phone, 'prompt')).toContainText(question.lines.prompt.text);
    if (question === missed) await visit('quiz');
    if (question === pictured) await visit('quiz-pictures');
    await confirmAnswer(phone, question, question !== missed);
    if (question === missed) await visit('quiz-explained');
    await phone.tap(phone.t('quiz.next'));
  }
  await expect(shown(phone, 'mistake')).toBeVisible();
  await visit('quiz-result');
  await phone.back();
  await visit('course-path');
  await phone.back();

  await visit('learn');
  await shown(phone, 'review').click();
  await answer(phone, [missed]);
  await visit('review-result');
  await phone.back();
}

async function tourSearch(phone, visit) {
  await phone.tap(phone.t('search.title'));
  await expect(phone.text(phone.t('search.hintTitle'))).toBeVisible();
  await visit('search');
  await phone.page.getByRole('searchbox').fill('semence');
  await visit('search-results');
  await phone.back();
}

async function tourLearners(phone, visit) {
  await phone.tap(phone.t('learners.title'));
  await phone.tap(phone.t('learners.add'));
  await visit('learner-form');
  await phone.tap(phone.t('common.save'));
  await expect(shown(phone, 'learner-leaf')).toBeVisible();
  await visit('learners');
  await phone.tap(`${phone.t('common.edit')} : ${phone.t('learners.symbols.leaf')}`);
  await phone.tap(phone.t('learners.remove'));
  await visit('learner-delete');
  await phone.tap(phone.t('common.delete'));
  await shown(phone, 'learner-sunny').click();
}

/** Needs the rice pack of the phone's language. */
export async function tourLearn(phone, visit) {
  const lesson = readLessons(`rice-${phone.language}`).find(({ id }) => id === 'rice-fertiliser');
  await visit('home');
  await phone.tap(phone.t('home.learn'));
  await shown(phone, `module-${lesson.moduleId}`).click();
  await tourLesson(phone, visit, lesson);
  await tourSearch(phone, visit);
  await phone.tap(phone.t('learn.getCourses'));
  await expect(phone.text(phone.t('packs.ready')).first()).toBeVisible();
  await visit('pack-list');
  await phone.back();
  await phone.back();

  await phone.tap(phone.t('home.firstAid'));
  await expect(shown(phone, 'first-aid-card').first()).toBeVisible();
  await visit('first-aid');
  await phone.back();
  await tourLearners(phone, visit);
}
