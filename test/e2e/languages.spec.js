import { LANGUAGE_NAMES } from '../../src/constants/languages.js';
import { expect, test } from './support/fixtures.js';
import {
  answer,
  expectVoice,
  openLesson,
  openModule,
  readLessons,
  shown,
  switchLanguage,
  turnToQuiz,
} from './support/learning.js';

async function switchTo(phone, language) {
  await phone.open();
  await switchLanguage(phone, language);
}

test('in airplane mode a rice lesson shows in Ewé, labelled, over its French and its French voice', async ({
  phone,
}) => {
  const [lesson] = readLessons('rice-ee');
  const [first, second] = lesson.cards[0].sentences;
  expect(first.text).toMatch(/[ɖɛƒɣŋɔʋ]/);
  await phone.start({ language: 'ee', packs: ['rice-ee'] });
  await phone.setOffline(true);
  await phone.open();
  await expect(phone.text(phone.t('common.offline'))).toBeVisible();
  await openLesson(phone, lesson);

  await expect(shown(phone, 'current-sentence')).toHaveText(first.text + first.french);
  for (const label of [lesson.frenchTitle, phone.t('common.draft'), phone.t('packs.voice.fr')])
    await expect(phone.text(label)).toBeVisible();
  await phone.tap(phone.t('player.play'));
  await expect(shown(phone, 'current-sentence')).toContainText(second.text);
  expect(await expectVoice(phone)).toBeGreaterThan(second.cue[0] - 0.2);
});

test('first aid stays in French, labelled, until a speaker approves it', async ({ phone }) => {
  await phone.start({ language: 'ee' });
  await phone.tap(phone.t('home.firstAid'));
  await expect(phone.text(phone.t('common.inFrench'))).toBeVisible();
  await expect(shown(phone, 'first-aid-card').filter({ hasText: 'yeux' })).toBeVisible();
});

test('in Kabyè, rice falls back to labelled French and market gardening is drafted', async ({
  phone,
}) => {
  await phone.open();
  await phone.tap(LANGUAGE_NAMES.kbp);
  phone.language = 'kbp';
  await expect(shown(phone, 'pack-rice-kbp')).toContainText(phone.t('common.inFrench'));
  await expect(shown(phone, 'pack-rice-kbp')).toContainText(phone.t('packs.voice.fr'));
  await expect(shown(phone, 'pack-market_gardening-kbp')).not.toContainText(
    phone.t('common.inFrench'),
  );
  await phone.start({ language: 'kbp', packs: ['rice-kbp', 'market_gardening-kbp'] });

  await openLesson(phone, readLessons('rice-kbp')[0]);
  await expect(shown(phone, 'current-sentence')).toHaveText(
    readLessons('rice-fr')[0].cards[0].sentences[0].text,
  );
  await expect(phone.text(phone.t('common.inFrench'))).toBeVisible();

  await phone.open();
  await openLesson(phone, readLessons('market_gardening-kbp')[0]);
  await expect(shown(phone, 'current-sentence')).toContainText(/[ɩʋɛɔ]/);
  await expect(phone.text(phone.t('common.draft'))).toBeVisible();
});

test('a change of language keeps progress, and its pack fetches only text', async ({
  phone,
  packServer,
}) => {
  const [[inEwe], [inFrench]] = ['ee', 'fr'].map((language) =>
    readLessons(`market_gardening-${language}`),
  );
  await phone.start({ language: 'ee', packs: ['market_gardening-ee'] });
  await openLesson(phone, inEwe);
  await turnToQuiz(phone, inEwe);
  await answer(phone, inEwe.quiz);

  await switchTo(phone, 'fr');
  await openModule(phone, inFrench.moduleId);
  const step = () => shown(phone, `lesson-${inFrench.id}`);
  await expect(step()).toContainText('Réussie 100 %');
  await expect(step()).not.toContainText(inEwe.title);
  await step().click();
  await expect(shown(phone, 'current-sentence')).toHaveText(inFrench.cards[0].sentences[0].text);

  await switchTo(phone, 'kbp');
  packServer.requests = [];
  await phone.tap(phone.t('home.learn'));
  await phone.tap(phone.t('packs.download'));
  await phone.download('market_gardening-kbp');
  expect(packServer.requests.filter((path) => /\.(ogg|webp)$/.test(path))).toEqual([]);
  await phone.back();
  await shown(phone, `module-${inFrench.moduleId}`).click();
  await expect(step()).toContainText(readLessons('market_gardening-kbp')[0].title);
  await expect(step()).toContainText('100 %');
});
