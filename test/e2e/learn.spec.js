import { formatMegabytes } from '../../src/utils/formatNumbers.js';
import { damageFiles } from './support/damageFiles.js';
import { expect, test } from './support/fixtures.js';
import {
  answer,
  expectVoice,
  openLesson,
  optionButton,
  readLessons,
  readPackEntry,
  shown,
  turnToQuiz,
} from './support/learning.js';

const firstLesson = () => readLessons('rice-fr')[0];

async function startQuiz(phone) {
  const lesson = firstLesson();
  await phone.start({ packs: ['rice-fr'] });
  await phone.setOffline(true);
  await openLesson(phone, lesson);
  await turnToQuiz(phone, lesson);
  return lesson;
}

test('tapping a sentence plays from there, and the card turns by itself', async ({ phone }) => {
  const lesson = firstLesson();
  const last = lesson.cards[0].sentences.at(-1);
  await phone.start({ packs: ['rice-fr'] });
  await openLesson(phone, lesson);
  await phone.text(last.text).click();
  expect(await expectVoice(phone)).toBeGreaterThan(last.cue[0] - 0.1);
  await expect(phone.page.getByRole('img', { name: lesson.cards[1].picture.alt })).toBeVisible();
  await expect(phone.text(lesson.cards[1].sentences[0].text)).toBeVisible();
});

test('6 of 10 is not passed, 7 of 10 is, and a worse retake changes nothing', async ({ phone }) => {
  await phone.skipDoubleTapWaits();
  const lesson = await startQuiz(phone);
  const step = () => shown(phone, `lesson-${lesson.id}`);
  await answer(phone, lesson.quiz, 6);
  await expect(phone.text('Pas encore réussi')).toBeVisible();
  await phone.back();
  await expect(step()).toContainText('60 %');
  await expect(step()).not.toContainText('Réussie');

  await step().click();
  await turnToQuiz(phone, lesson);
  await answer(phone, lesson.quiz, 7);
  await expect(phone.text('Bravo, c’est réussi !')).toBeVisible();
  await phone.tap('Refaire le quiz');
  await answer(phone, lesson.quiz, 3);
  await expect(phone.text('Votre meilleur résultat : 70 %')).toBeVisible();

  await phone.open();
  await phone.tap('Apprendre');
  await expect(shown(phone, `module-${lesson.moduleId}`)).toContainText('25 %');
  await shown(phone, `module-${lesson.moduleId}`).click();
  await expect(step()).toContainText('Réussie 70 %');
});

test('ten quick taps on the first right answer, then nine misses, score 10%', async ({ phone }) => {
  const { quiz } = await startQuiz(phone);
  await optionButton(phone, quiz[0].lines.options[quiz[0].correctIndex]).click({ clickCount: 10 });
  await phone.button('Valider').click({ clickCount: 10 });
  // On a slow machine the last taps come late enough to count as Next.
  if (await phone.button('Suivant').isVisible()) await phone.tap('Suivant');
  await answer(phone, quiz.slice(1), 0);
  await expect(phone.text(/^10\s%$/)).toBeVisible();
});

test('a question is spoken with its options in the order shown, then its reason', async ({
  phone,
}) => {
  const [{ lines, correctIndex }] = (await startQuiz(phone)).quiz;
  const expectSpoken = async ({ cue: [start, end] }) =>
    expect
      .poll(async () => (await phone.voices()).map((time) => time > start && time < end), {
        intervals: [50],
      })
      .toEqual([true]);

  await expectSpoken(lines.prompt);
  for (const button of await phone.page.getByRole('radio').all()) {
    const name = await button.getAttribute('data-testid');
    await Promise.all([
      expectSpoken(lines.options.find(({ id }) => `option-${id}` === name)),
      expect.poll(() => button.getByTestId('spoken-option').count(), { intervals: [50] }).toBe(1),
    ]);
  }
  await expect.poll(phone.voices).toEqual([]);

  await optionButton(phone, lines.options[correctIndex]).click();
  await expectSpoken(lines.options[correctIndex]);
  await phone.tap('Écouter encore');
  await expectSpoken(lines.prompt);
  await phone.tap('Valider');
  await expect(phone.text(lines.explanation.text)).toBeVisible();
  await expectSpoken(lines.explanation);
});

test('a voice that is still loading stops on going back, and on going to the quiz', async ({
  phone,
}) => {
  const lesson = firstLesson();
  await phone.start({ packs: ['rice-fr'], faults: { fileDelayMs: 500 } });
  await openLesson(phone, lesson);
  await phone.tap('Écouter');
  await phone.back();
  await phone.page.waitForTimeout(1200);
  expect(await phone.voices()).toEqual([]);

  await shown(phone, `lesson-${lesson.id}`).click();
  for (let card = 1; card < lesson.cards.length; card += 1) await phone.tap('Image suivante');
  await phone.tap('Écouter');
  await phone.tap('Image suivante');
  await phone.page.waitForTimeout(1200);
  // The lesson was minutes into its track, and the quiz starts its own from the beginning.
  expect(await expectVoice(phone)).toBeLessThan(lesson.quiz[0].lines.explanation.cue[0]);
});

test('stored data that fails to open, or opens slowly, is never overwritten', async ({ phone }) => {
  const { quiz } = await startQuiz(phone);
  await answer(phone, quiz.slice(0, 1));
  await phone.open({ failedReads: 1 });
  await expect(phone.text('Vos données ne s’ouvrent pas')).toBeVisible();
  await phone.tap('Réessayer');
  await expect(shown(phone, 'continue')).toContainText('Faire le quiz');

  await phone.open({ readDelayMs: 5500 });
  await shown(phone, 'continue').click();
  await expect(phone.text('2 / 10')).toBeVisible();

  await phone.setFaults({ isStorageFull: true });
  await answer(phone, quiz.slice(1, 2));
  await expect(phone.text('ne sont pas enregistrés')).toBeVisible();
  await phone.setFaults({ isStorageFull: false });
  await phone.tap('Réessayer');
  await expect(phone.text('ne sont pas enregistrés')).toBeHidden();
});

test('a damaged lesson, then its damaged voice, are repaired where they stand', async ({
  phone,
}) => {
  const [lesson] = readLessons('market_gardening-fr');
  await phone.start({ packs: ['market_gardening-fr'] });
  await damageFiles(phone, '.json');
  await phone.setOffline(true);
  await openLesson(phone, lesson);
  await phone.tap('Réparer');
  await expect(phone.text('reprendra quand le réseau reviendra')).toBeVisible();
  await phone.setOffline(false);
  await expect(phone.text(lesson.cards[0].sentences[0].text)).toBeVisible();

  await damageFiles(phone, lesson.audioPath);
  await phone.open();
  await shown(phone, 'continue').click();
  await expect(phone.text('La voix ne marche pas')).toBeVisible();
  await phone.tap('Réparer');
  await expectVoice(phone);
});

test('a pack that does not fit shows the space needed and never starts', async ({
  phone,
  packServer,
}) => {
  const { sizeBytes } = readPackEntry('rice-fr');
  await phone.open({ diskBytes: sizeBytes - 1e6 });
  await phone.tap('Français');
  await phone.tap('Télécharger : Le riz');
  await expect(phone.page.getByRole('alert')).toContainText(
    `Il faut ${formatMegabytes(sizeBytes + 50e6)} de place libre. Libérez encore ${formatMegabytes(51e6)}`,
  );
  await expect(shown(phone, 'pack-rice-fr').getByRole('progressbar')).toBeHidden();
  expect(packServer.requests).toEqual(['/listPacks']);
});
