import { formatFrancs } from '../../src/utils/formatNumbers.js';
import { SCENARIOS } from '../support/gameScenarios.js';
import { expect, test } from './support/fixtures.js';
import { createPlayer } from './support/gamePlayer.js';

async function startOffline(phone, game, slot = 1) {
  const player = createPlayer(phone);
  await phone.start({ packs: ['games-fr'] });
  await phone.setOffline(true);
  await player.openSlots(game);
  await expect(phone.text('sont des exemples')).toBeVisible();
  await phone.tap(`Nouvelle partie : Partie ${slot}`);
  await expect(player.find('turn')).toBeVisible();
  return player;
}

/** Rewrites one of the stand-ins' tables. `change` runs in the page, with a cursor on each row. */
const damageTable = (phone, name, change) =>
  phone.page.evaluate(`new Promise((resolve) => {
    indexedDB.open('${name}').onsuccess = ({ target }) => {
      const rows = target.result.transaction('rows', 'readwrite').objectStore('rows');
      rows.transaction.oncomplete = () => resolve();
      rows.openCursor().onsuccess = ({ target: { result: cursor } }) => {
        if (cursor) (${change})(cursor);
        cursor?.continue();
      };
    };
  })`);

test('without its pack, Games offers the download', async ({ phone }) => {
  await phone.start();
  await phone.tap('Jeux');
  await phone.setOffline(true);
  await phone.tap('Télécharger : Les jeux');
  await expect(phone.text('Connexion nécessaire')).toBeVisible();
  await phone.setOffline(false);
  for (const { title } of Object.values(SCENARIOS)) await expect(phone.button(title)).toBeVisible();
});

test('in Ewé the scenarios are in French, and say so', async ({ phone }) => {
  await phone.start({ language: 'ee', packs: ['games-fr'] });
  await createPlayer(phone).openSlots('simulation');
  await expect(phone.text(SCENARIOS.simulation.notice)).toBeVisible();
  await expect(phone.text(phone.t('common.inFrench'))).toBeVisible();
});

test('the simulation is played to its score offline, and its figures add up', async ({ phone }) => {
  await phone.skipDoubleTapWaits();
  const player = await startOffline(phone, 'simulation');
  let cash;
  await player.playFarmToEnd(async (page) => {
    if (page === 'sowing') cash = await player.read('left');
    if (page === 'weather') {
      await expect(phone.page.locator('img').filter({ visible: true })).toHaveJSProperty(
        'naturalWidth',
        720,
      );
    }
    if (page !== 'harvest') return;
    const revenue = (await player.read('yield')) * (await player.read('price'));
    cash += revenue - SCENARIOS.simulation.livingCost;
    expect([await player.read('revenue'), await player.read('balance')]).toEqual([revenue, cash]);
    await expect(player.find('reason')).toHaveText(/^.{20,}\.$/);
  });
  const score = formatFrancs(Math.max(0, cash));
  await expect(player.find('score')).toContainText(score);
  await phone.tap('Terminer');
  await expect(phone.text(`Record : ${score}`)).toBeVisible();
  await expect(player.find('slot-1')).toContainText('Terminée');
});

test('slot 2 keeps its season, balance and weather through a kill', async ({ phone }) => {
  const player = await startOffline(phone, 'simulation', 2);
  async function killAndContinue() {
    await phone.open();
    await player.openSlots('simulation');
    await expect(player.find('slot-1')).toContainText('Libre');
    await phone.tap('Continuer : Partie 2');
  }

  await player.playFarmSeason();
  const cash = await player.read('turn');
  expect(cash).not.toBe(SCENARIOS.simulation.startingCash);
  await killAndContinue();
  await expect(player.find('turn')).toContainText('Saison 2 sur 8');
  expect(await player.read('turn')).toBe(cash);

  await player.tap('crop-rice');
  await player.tap('inputs-low');
  await phone.tap('Semer');
  const weather = await player.find('weather').innerText();
  await killAndContinue();
  await expect(player.find('weather')).toHaveText(weather);
});

test('sowing needs the cash and a working disk, and overwriting a slot asks first', async ({
  phone,
}) => {
  const player = await startOffline(phone, 'simulation');
  await player.tap('crop-maize');
  await player.tap('inputs-full');
  await phone.page.getByRole('radio', { name: '2 ha' }).click();
  await expect(player.find('left')).toContainText('Il manque297 000 F');
  await expect(phone.button('Semer')).toBeDisabled();
  await phone.page.getByRole('radio', { name: '1 ha' }).click();

  await phone.setFaults({ isStorageFull: true });
  await phone.tap('Semer');
  await expect(phone.text('Ce tour n’est pas joué')).toBeVisible();
  await expect(player.find('weather')).toBeHidden();
  await phone.setFaults({ isStorageFull: false });
  await phone.tap('Fermer');
  await phone.tap('Semer');
  await expect(player.find('weather')).toBeVisible();

  await phone.back();
  await phone.tap('Rejouer : Partie 1');
  await phone.tap('Annuler');
  await expect(player.find('slot-1')).toContainText('1 500 F');
  await phone.tap('Rejouer : Partie 1');
  await phone.tap('Effacer et rejouer');
  await expect(player.find('turn')).toContainText('300 000 F');
});

test('a double tap on Sow or Harvest skips no page', async ({ phone }) => {
  const player = await startOffline(phone, 'simulation');
  await player.tap('crop-maize');
  await player.tap('inputs-low');
  for (const [control, shown] of [
    ['sow', 'weather'],
    ['advance', 'balance'],
  ]) {
    // The second tap comes from within the page, the moment that the next button is there.
    await player.find(control).evaluate(async (button, testId) => {
      const find = (id) => document.querySelector(`[data-testid="${id}"]`);
      button.click();
      while (!find(testId)) await new Promise((resolve) => setTimeout(resolve));
      find('advance').click();
    }, shown);
    await expect(player.find('advance')).toBeEnabled();
    await player.find('advance').click({ trial: true });
    await expect(player.find(shown)).toBeVisible();
  }
});

test('the cooperative game compares each season alone and as a member, offline', async ({
  phone,
}) => {
  await phone.skipDoubleTapWaits();
  const player = await startOffline(phone, 'cooperative');
  let alone;
  let total = 0;
  for (const choice of ['attend', 'dry', 'wait']) {
    await player.playMemberSeason(choice, async (page) => {
      if (page === 'alone') alone = await player.read('net-alone');
      if (page !== 'compare') return;
      const member = await player.read('net-member');
      expect(await player.read('net-alone')).toBe(alone);
      expect(member).toBeGreaterThan(alone);
      expect(await player.read('line-net')).toBe(member);
      expect(await player.read('line-dues')).toBe(-6000);
      await expect(player.find('line-share')).toHaveCount(choice === 'attend' ? 1 : 0);
      total += member;
    });
  }
  await expect(player.find('score')).toContainText(formatFrancs(total));
  await expect(phone.page.getByRole('img', { name: 'Étoiles : 3 sur 3' })).toBeVisible();
});

test('the accounting game is played to its end offline, with every answer explained', async ({
  phone,
}) => {
  await phone.skipDoubleTapWaits();
  const player = await startOffline(phone, 'accounting');
  const { exercises, explanations, victory } = SCENARIOS.accounting;
  for (const [at, exercise] of exercises.entries()) {
    await player.tap(`level-${at + 1}`);
    await player.playExercise(exercise, {
      async onPage(page) {
        const [type, mark] = page.split('-');
        if (page === 'income') {
          await phone.page.getByRole('textbox').fill('1500,5');
          await phone.tap('Valider');
          await expect(phone.text('Écrivez un nombre entier')).toBeVisible();
        }
        if (!mark) return;
        const explanation =
          explanations[type] ?? (await player.readTransaction(exercise)).explanation;
        await expect(player.find('feedback')).toContainText(`Bonne réponse !${explanation}`);
      },
    });
    await expect(player.find('percent')).toContainText('100 %');
    await phone.tap('Voir les niveaux');
  }
  await expect(phone.text(victory.title)).toBeVisible();
  await expect(player.find('score')).toContainText('400 points');
});

test('in accounting, ten quick taps count once and a worse retake keeps the best', async ({
  phone,
}) => {
  const player = await startOffline(phone, 'accounting');
  const [exercise] = SCENARIOS.accounting.exercises;
  await player.tap('level-1');
  const { kind } = await player.readTransaction(exercise);
  await player.find(`kind-${kind}`).click({ clickCount: 10, delay: 15 });
  await phone.tap('Continuer');
  await player.playExercise(exercise, { from: 1, rightCount: 0 });
  await expect(player.find('percent')).toContainText('À refaire10 %');

  for (const [rightCount, result] of [
    [7, 'Réussi70 %'],
    [3, 'À refaire30 %'],
  ]) {
    await phone.tap('Refaire');
    await player.playExercise(exercise, { rightCount });
    await expect(player.find('percent')).toContainText(result);
  }
  await phone.tap('Voir les niveaux');
  await expect(player.find('level-1')).toContainText('Réussi');
  await expect(player.find('level-1')).toContainText('Meilleur résultat : 70 %');
  await phone.back();
  await expect(phone.text('Record : 70 points')).toBeVisible();
});

test('a damaged save says so, and its slot can be used again', async ({ phone }) => {
  const player = await startOffline(phone, 'simulation');
  await damageTable(phone, 'nuku-storage', (row) =>
    row.update(row.value.replace('history', 'h1story')),
  );
  await phone.open();
  await player.openSlots('simulation');
  await expect(player.find('slot-1')).toContainText('Cette partie est abîmée');
  await phone.tap('Rejouer : Partie 1');
  await phone.tap('Effacer et rejouer');
  await expect(player.find('turn')).toContainText('Saison 1 sur 8');
});

test('a lost scenario file gives a message, and Repair fetches it again', async ({
  phone,
  packServer,
}) => {
  await phone.start({ packs: ['games-fr'] });
  const name = packServer.requests
    .findLast((path) => path.endsWith('.json'))
    .split('/')
    .at(-1);
  await damageTable(phone, 'nuku-files', `(row) => row.key.includes('${name}') && row.delete()`);
  await phone.open();
  await phone.tap('Jeux');
  await expect(phone.text('Les jeux ne s’ouvrent pas')).toBeVisible();
  await phone.tap('Réparer');
  await expect(phone.button(SCENARIOS.simulation.title)).toBeVisible();
});
