import { expect, test } from './support/fixtures.js';
import { findAccessFaults, findDisplayFaults } from './support/inspectScreen.js';
import { expectVoice, readLessons, shown } from './support/learning.js';

// Runs in the page: 400 questions would take minutes of round trips otherwise.
async function answerRightly(optionIds) {
  async function tap(selector) {
    const find = () =>
      [...document.querySelectorAll(`${selector}:not([aria-disabled=true])`)].find((element) =>
        element.checkVisibility(),
      );
    while (!find()) await new Promise(requestAnimationFrame);
    find().click();
  }
  for (const id of optionIds) {
    for (const selector of [
      `[data-testid="option-${id}"]`,
      '[aria-label=Valider]',
      '[aria-label=Suivant]',
    ])
      await tap(selector);
  }
}

for (const topic of ['rice', 'cocoa', 'market_gardening']) {
  test(`every ${topic} lesson shows, speaks and can be passed offline, which earns the card`, async ({
    phone,
  }) => {
    test.slow();
    const lessons = readLessons(`${topic}-fr`);
    await phone.skipDoubleTapWaits();
    await phone.start({ packs: [`${topic}-fr`] });
    await phone.setOffline(true);
    await shown(phone, 'continue').click();

    for (const lesson of lessons) {
      await expect(phone.text(lesson.cards[0].sentences[0].text)).toBeVisible();
      await expectVoice(phone);
      await phone.tap('Pause');
      for (const { picture } of lesson.cards) {
        await expect(
          phone.page.getByRole('img', { name: picture.alt }).locator('img').last(),
        ).toHaveJSProperty('naturalWidth', 720);
        await phone.tap('Image suivante');
      }
      await expectVoice(phone);
      await phone.page.evaluate(
        answerRightly,
        lesson.quiz.map(({ lines, correctIndex }) => lines.options[correctIndex].id),
      );
      await expect(phone.text('Votre meilleur résultat : 100 %')).toBeVisible();
      const isLast = lesson === lessons.at(-1);
      await expect(phone.button('Voir ma carte de réussite')).toHaveCount(Number(isLast));
      if (!isLast) await phone.tap('Continuer');
    }

    await phone.tap('Voir ma carte de réussite');
    await phone.tap('Mettre mon nom');
    await phone.page.getByRole('textbox').fill('  Essai ');
    await phone.tap('Enregistrer');
    await expect(phone.page.getByRole('heading', { name: 'Essai' })).toBeVisible();
    await expect(phone.text('Ce n’est pas un diplôme officiel.')).toBeVisible();
    expect([
      ...(await findDisplayFaults(phone.page)),
      ...(await findAccessFaults(phone.page)),
    ]).toEqual([]);
    await phone.shoot(`completion-${topic}`);
  });
}
