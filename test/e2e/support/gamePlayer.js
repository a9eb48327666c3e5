import { expect } from '@playwright/test';
import { buildStatement } from '../../../src/domain/games/statement.js';

/** Plays the games on a phone, in any language. `onPage` is called with each page's name. */
export function createPlayer(phone) {
  const find = (testId) => phone.page.getByTestId(testId).filter({ visible: true });
  const openCrops = () => find(/^crop-/).and(phone.page.locator(':enabled'));

  async function tap(testId) {
    // click() waits too, but its slowing retries would double the pause after each move.
    await phone.page.waitForFunction(
      (control) => !control.disabled || !control.isConnected,
      await find(testId).elementHandle(),
    );
    await find(testId).click();
  }

  async function pass(locator, name, onPage) {
    await expect(locator).toBeVisible();
    await onPage?.(name);
    await tap('advance');
    await expect(locator).toBeHidden();
  }

  async function chooseCrop(onPage) {
    await expect(openCrops().first()).toBeVisible();
    await onPage?.('crops');
    await openCrops().first().click();
  }

  const player = {
    find,
    tap,

    /** The last whole number that an element shows. */
    async read(testId) {
      const numbers = (await find(testId).innerText()).match(/\u2212?\d[\d\u202f]*/g);
      return Number(numbers.at(-1).replace('\u2212', '-').replaceAll('\u202f', ''));
    },

    /** From Home, opens a game's slots. */
    async openSlots(game) {
      await phone.tap(phone.t('home.games'));
      await tap(`game-${game}`);
    },

    /** Sows the smallest and cheapest field of the first crop on offer. */
    async playFarmSeason(onPage) {
      await chooseCrop(onPage);
      await onPage?.('options');
      await tap('inputs-low');
      await onPage?.('sowing');
      await tap('sow');
      await pass(find('weather'), 'weather', onPage);
      await pass(find('balance'), 'harvest', onPage);
    },

    async playFarmToEnd(onPage) {
      do {
        await player.playFarmSeason(onPage);
        await expect(find('score').or(openCrops().first())).toBeVisible();
      } while (!(await find('score').isVisible()));
    },

    async playMemberSeason(choiceId, onPage) {
      await chooseCrop(onPage);
      await pass(find('weather'), 'weather', onPage);
      await pass(find('net-alone'), 'alone', onPage);
      await tap(`choice-${choiceId}`);
      await pass(find(`choice-${choiceId}`), 'member', onPage);
      await onPage?.('compare');
      await tap('advance');
    },

    async readTransaction({ transactions }) {
      const shown = await find('transaction').innerText();
      return transactions.find(({ label }) => label === shown);
    },

    async sort(exercise, isRight) {
      const { kind } = await player.readTransaction(exercise);
      const wrong = kind === 'income' ? 'expense' : 'income';
      await tap(`kind-${isRight ? kind : wrong}`);
    },

    async addUp({ type, amount }, isRight) {
      if (type === 'net')
        await phone.page
          .getByRole('radio')
          .nth(amount < 0 ? 1 : 0)
          .click();
      await phone.page.getByRole('textbox').fill(String(Math.abs(amount) + (isRight ? 0 : 500)));
      await tap('check');
    },

    /** Answers the questions from number `from`, counting from 0. Those before `rightCount` are right. */
    async playExercise(exercise, { rightCount = Infinity, from = 0, onPage } = {}) {
      const lines = [...exercise.transactions.map(() => null), ...buildStatement(exercise)];
      for (const [at, line] of [...lines.entries()].slice(from)) {
        const isRight = at < rightCount;
        const name = line?.type ?? 'sort';
        await expect(find(line ? 'check' : 'kind-income')).toBeVisible();
        await onPage?.(name);
        await (line ? player.addUp(line, isRight) : player.sort(exercise, isRight));
        await pass(find('feedback'), `${name}-${isRight ? 'right' : 'wrong'}`, onPage);
      }
    },
  };
  return player;
}
