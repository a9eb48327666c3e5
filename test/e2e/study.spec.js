import { expect, test } from './support/fixtures.js';
import {
  answer,
  confirmAnswer,
  expectVoice,
  openLesson,
  openModule,
  readLessons,
  shown,
  turnToQuiz,
} from './support/learning.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const sentence = (phone) => shown(phone, 'current-sentence');
const lockScreenTitle = (phone) =>
  phone.page.evaluate(() => navigator.mediaSession.metadata?.title);

async function skipToEnd(phone, lesson) {
  await expectVoice(phone);
  await phone.tap('Pause');
  await expect(phone.button('Écouter')).toBeVisible();
  const reached = await sentence(phone).textContent();
  const from = lesson.cards.findIndex((card) =>
    card.sentences.some(({ text }) => reached.includes(text)),
  );
  for (let card = from + 1; card < lesson.cards.length; card += 1)
    await phone.tap('Image suivante');
  await phone.text(lesson.cards.at(-1).sentences.at(-1).text).click();
}

async function expectPrompt(phone) {
  await phone.tap('Écouter l’aide');
  await expectVoice(phone);
}

test('each screen on the way speaks, with no download and no connection', async ({ phone }) => {
  await phone.setOffline(true);
  await phone.open();
  for (const next of ['Français', 'Continuer', 'Apprendre', 'Retour']) {
    await expectPrompt(phone);
    const voice = await phone.page.evaluateHandle(() => window.listVoices()[0]);
    // Slowed to a crawl, the prompt cannot fall silent by reaching its end.
    await voice.evaluate((audio) => (audio.playbackRate = 0.1));
    await phone.tap(next);
    await expect.poll(phone.voices).toEqual([]);
  }
});

test('the Library says how to use it', async ({ phone }) => {
  await phone.start();
  await phone.tap('Bibliothèque');
  await expect(phone.page.getByRole('radio', { name: 'Cacao' })).toBeVisible();
  await expectPrompt(phone);
});

test('first aid whose voice fails keeps its text, and offers no download', async ({ phone }) => {
  await phone.context.route(/\.(ogg|m4a)/, (route) => route.abort());
  await phone.start();
  await phone.tap('Premiers secours');
  await shown(phone, 'first-aid-card').filter({ hasText: 'yeux' }).click();
  await expect(phone.page.getByRole('alert')).toContainText('La voix ne marche pas');
  await expect(phone.page.getByRole('alert').getByRole('button')).toHaveCount(0);
  await expect(sentence(phone)).toContainText('yeux');
});

test('first aid speaks two taps from Home, with no download and no connection', async ({
  phone,
}) => {
  await phone.setOffline(true);
  await phone.start();
  await phone.tap('Premiers secours');
  await shown(phone, 'first-aid-card').filter({ hasText: 'yeux' }).click();
  await expect(sentence(phone)).toContainText('yeux');
  await expect(phone.page.getByRole('img').locator('img')).toHaveJSProperty('naturalWidth', 600);
  await expectVoice(phone);
});

test.describe('offline with the rice course', () => {
  let first;
  let second;

  test.beforeEach(async ({ phone }) => {
    [first, second] = readLessons('rice-fr');
    await phone.skipDoubleTapWaits();
    await phone.start({ packs: ['rice-fr'] });
    await phone.setOffline(true);
  });

  test('the big button leads from Home to a passed quiz and the next lesson, with no typing', async ({
    phone,
  }) => {
    await shown(phone, 'continue').click();
    await skipToEnd(phone, first);
    await phone.page.getByRole('checkbox', { name: 'J’ai fait ce travail' }).click();
    await phone.tap('Faire le quiz');
    await answer(phone, first.quiz, 9);
    await expect(phone.button('Arrêter l’aide')).toBeVisible();
    await expectVoice(phone);

    await shown(phone, 'mistake').click();
    const taught = first.cards.find(({ id }) => id === first.quiz[9].cardId);
    await expect(phone.text(taught.sentences[0].text)).toBeVisible();
    await phone.back();
    await phone.tap('Continuer');
    await expect(sentence(phone)).toContainText(second.cards[0].sentences[0].text);

    await phone.back();
    await phone.tap('Apprendre');
    await shown(phone, 'course-rice').click();
    await expect(shown(phone, `lesson-${first.id}`)).toContainText(
      /Écoutée.*Réussie 90\s%.*Travail fait/,
    );
  });

  test('after a kill, one tap reopens the same sentence, then the same question', async ({
    phone,
  }) => {
    const line = first.cards[1].sentences[1];
    await openLesson(phone, first);
    await phone.tap('Image suivante');
    await phone.text(line.text).click();
    await phone.tap('Pause');
    await phone.back();
    await phone.open();
    await shown(phone, 'continue').click();
    await expect(sentence(phone)).toContainText(line.text);
    expect(await expectVoice(phone)).toBeGreaterThan(line.cue[0] - 0.1);

    await skipToEnd(phone, first);
    await phone.tap('Faire le quiz');
    await answer(phone, first.quiz.slice(0, 8));
    await phone.open();
    await phone.tap('Apprendre');
    await expect(shown(phone, `module-${first.moduleId}`)).toContainText(/\D0\s%/);
    await shown(phone, 'continue').click();
    await answer(phone, first.quiz.slice(8), 0);
    await expect(phone.text(/^80\s%$/)).toBeVisible();
  });

  test('the voice slows, speeds up, goes back a sentence and follows the position bar', async ({
    phone,
  }) => {
    const rates = () =>
      phone.page.evaluate(() => window.listVoices().map((audio) => audio.playbackRate));
    await shown(phone, 'continue').click();
    for (const rate of [0.8, 1.3, 1]) {
      await shown(phone, 'speed').click();
      await expect.poll(rates).toEqual([rate]);
    }
    await phone.tap('Pause');

    const sentences = first.cards.flatMap((card) => card.sentences);
    const bar = phone.page.getByRole('slider');
    await bar.click();
    await expect(bar).toHaveAttribute('aria-valuenow', /^[12]\d$/);
    const position = Number(await bar.getAttribute('aria-valuenow'));
    await expect(sentence(phone)).toContainText(sentences[position].text);
    await phone.tap('Revenir d’une phrase');
    await expect(sentence(phone)).toContainText(sentences[position - 1].text);
  });

  test('a whole module plays on from lesson to lesson, under lock-screen controls', async ({
    phone,
  }) => {
    await openModule(phone, first.moduleId);
    await phone.tap('Écouter tout le module');
    await expect.poll(() => lockScreenTitle(phone)).toBe(first.title);
    await skipToEnd(phone, first);
    await expect.poll(() => lockScreenTitle(phone)).toBe(second.title);
    await expect(phone.text(second.cards[0].sentences[0].text)).toBeVisible();
    await expectVoice(phone);
  });

  test('questions return after 2, 7 and 30 days in rounds of five, the missed one first', async ({
    phone,
  }) => {
    const missed = first.quiz.findLast(({ isSafety }) => !isSafety);
    await openLesson(phone, first);
    await turnToQuiz(phone, first);
    for (const question of first.quiz) await answer(phone, [question], Number(question !== missed));

    async function openLearnOnDay(day) {
      await phone.context.clock.setSystemTime(Date.now() + day * DAY_MS);
      await phone.open();
      await phone.tap('Apprendre');
      await expect(shown(phone, 'continue')).toBeVisible();
    }

    async function reviewRound(isRight) {
      for (let turn = 1; turn <= 5; turn += 1) {
        await expect(phone.text(`${turn} / 5`)).toBeVisible();
        const asked = await shown(phone, 'prompt').textContent();
        const question = first.quiz.find(({ lines }) => lines.prompt.text === asked);
        await confirmAnswer(phone, question, isRight || question.isSafety);
        await phone.tap('Suivant');
      }
      await phone.tap('Continuer');
    }

    for (const day of [2, 9, 39]) {
      await openLearnOnDay(day - 2);
      await expect(shown(phone, 'review')).toBeHidden();
      await openLearnOnDay(day);
      await shown(phone, 'review').filter({ hasText: '10 questions' }).click();
      if (day === 2) await expect(shown(phone, 'prompt')).toContainText(missed.prompt);
      await reviewRound(true);
      await reviewRound(day !== 39);
    }
    await shown(phone, `module-${first.moduleId}`).click();
    await expect(shown(phone, `lesson-${first.id}`)).toContainText('Réussie 90 %');
  });

  test('two learners keep their own places', async ({ phone }) => {
    await openLesson(phone, second);
    await phone.tap('Image suivante');
    for (let screen = 0; screen < 3; screen += 1) await phone.back();

    await phone.tap('Qui apprend ?');
    await phone.tap('Ajouter une personne');
    await phone.page.getByRole('radio', { name: 'Poisson' }).click();
    await phone.tap('Enregistrer');
    await shown(phone, 'learner-fish').click();
    await expect(shown(phone, 'continue')).toHaveAccessibleName(`Commencer : ${first.title}`);

    await phone.open();
    await phone.tap('Qui apprend ?');
    await shown(phone, 'learner-sunny').click();
    await expect(shown(phone, 'continue')).toHaveAccessibleName(`Continuer : ${second.title}`);
  });

  test('a search without accents opens a lesson at its card', async ({ phone }) => {
    await phone.tap('Apprendre');
    await phone.tap('Chercher');
    await phone.page.getByRole('searchbox').fill('ETUVAGE');
    const { cards } = readLessons('rice-fr').find(({ id }) => id === 'rice-selling');
    const { sentences } = cards.find(
      (card) => card.kind === 'step' && card.sentences.some(({ text }) => /étuv/i.test(text)),
    );
    const found = sentences.find(({ text }) => /étuv/i.test(text));
    await shown(phone, 'search-result').filter({ hasText: found.text }).click();
    await expect(sentence(phone)).toContainText(sentences[0].text);
  });
});
