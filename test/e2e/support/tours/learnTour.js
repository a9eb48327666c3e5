import { expect } from '@playwright/test';
import { addDays, toDay } from '../../../../src/utils/dates.js';
import { openBook } from '../../../support/farmBook.js';
import { sampleBackup } from '../../../support/sampleBackup.js';
import { damageFiles } from '../damageFiles.js';
import { farmerOn } from '../farmer.js';
import {
  answer,
  confirmAnswer,
  openLesson,
  readLessons,
  shown,
  switchLanguage,
} from '../learning.js';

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
    await confirmAnswer(
      phone,
      question,
      question !== missed && (question.isSafety || question === pictured),
    );
    if (question === missed) await visit('quiz-explained');
    if (question === pictured) await visit('quiz-right');
    await phone.tap(phone.t('quiz.next'));
  }
  await expect(shown(phone, 'mistake').first()).toBeVisible();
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
  await phone.page.getByRole('searchbox').fill('tracteur volant');
  await expect(phone.text(phone.t('search.noneTitle'))).toBeVisible();
  await visit('search-none');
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

async function tourOtherLanguage(phone, visit) {
  const { language } = phone;
  await switchLanguage(phone, { fr: 'ee', ee: 'kbp', kbp: 'fr' }[language]);
  await phone.tap(phone.t('home.learn'));
  await expect(phone.text(phone.t('learn.otherLanguage'))).toBeVisible();
  await visit('learn-other-language');
  await phone.tap(phone.t('packs.download'));
  await expect(phone.text(phone.t('packs.shared'))).toBeVisible();
  await visit('pack-other-language');
  await phone.back();
  await phone.back();
  await switchLanguage(phone, language);
}

/** Needs the rice pack of the phone's language. */
export async function tourLearn(phone, visit) {
  const lesson = readLessons(`rice-${phone.language}`).find(({ id }) => id === 'rice-fertiliser');
  await visit('home');
  await phone.tap(phone.t('home.learn'));
  await shown(phone, `module-${lesson.moduleId}`).click();
  await tourLesson(phone, visit, lesson);
  await tourSearch(phone, visit);
  await phone.setOffline(true);
  await phone.tap(phone.t('learn.getCourses'));
  await expect(phone.text(phone.t('packs.listOffline'))).toBeVisible();
  await visit('pack-list-offline');
  await phone.setOffline(false);
  await phone.back();
  await phone.back();

  await phone.tap(phone.t('home.firstAid'));
  await expect(shown(phone, 'first-aid-card').first()).toBeVisible();
  await visit('first-aid');
  await shown(phone, 'first-aid-card').nth(1).click();
  await expect(shown(phone, 'current-sentence')).toBeVisible();
  await visit('first-aid-card');
  await phone.back();
  await phone.back();
  await tourLearners(phone, visit);
  await tourOtherLanguage(phone, visit);
}

function backUpFinishedCourse(lessons) {
  const now = new Date();
  const today = toDay(now);
  const book = openBook();
  book.save('plots', 'plot', { name: 'Bas-fond', areaHa: '1' });
  book.save('cycles', 'cycle', {
    parentId: 'plot',
    today,
    crop: 'rice',
    sowingDate: addDays(today, -36),
  });
  const passed = {
    completed: true,
    bestQuizScore: 100,
    isListened: true,
    isTaskDone: true,
    updatedAt: now.toISOString(),
  };
  const first = Object.fromEntries(lessons.map(({ id }) => [id, { lessonId: id, ...passed }]));
  return sampleBackup({
    farm: book.farm,
    progress: { lessons: { first }, places: {}, attempts: {}, reviews: {} },
  });
}

/** Needs the rice pack. It replaces the phone's data with a finished course, and damages the pack. */
export async function tourFinishedCourse(phone, visit) {
  const lessons = readLessons(`rice-${phone.language}`);
  const farmer = farmerOn(phone);
  await farmer.restore(backUpFinishedCourse(lessons));
  await farmer.open();
  await farmer.card('Bas-fond').click();
  await shown(phone, 'farm-cycle').click();
  await expect(shown(phone, 'cycle-advice')).toBeVisible();
  await visit('farm-cycle-advice');
  await farmer.back(3);

  await phone.tap(phone.t('home.learn'));
  await expect(phone.text(phone.t('learn.timely'))).toBeVisible();
  await visit('learn-finished');
  await phone.tap(phone.t('completion.open'));
  await expect(phone.button(phone.t('completion.addName'))).toBeVisible();
  await visit('completion');
  await phone.back();
  await phone.back();

  await damageFiles(phone, lessons[0].audioPath);
  await openLesson(phone, lessons[0]);
  await phone.tap(phone.t('player.play'));
  await expect(phone.text(phone.t('learn.voiceFailed'))).toBeInViewport();
  await visit('lesson-no-voice');
  await phone.back();
  await visit('course-path-passed');
  await damageFiles(phone, '.json');
  await shown(phone, `lesson-${lessons[0].id}`).click();
  await expect(phone.text(phone.t('learn.brokenTitle'))).toBeVisible();
  await visit('lesson-damaged');
}
