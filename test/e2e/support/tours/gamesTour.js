import { expect } from '@playwright/test';
import { EMPTY_FARM } from '../../../../src/domain/farm/tables.js';
import { SCENARIOS } from '../../../support/gameScenarios.js';
import { LEARNING, sampleBackup } from '../../../support/sampleBackup.js';
import { damageFiles } from '../damageFiles.js';
import { farmerOn } from '../farmer.js';
import { createPlayer } from '../gamePlayer.js';

/** Starts the same game at every run, so that the same words and figures are inspected. */
const begin = (button) =>
  button.evaluate((element) => {
    const { random } = Math;
    Math.random = () => 0.5;
    element.click();
    Math.random = random;
  });

async function tourSimulation(phone, player, visit) {
  await visit('slots-empty');
  await begin(player.find('start-1'));
  await player.tap('crop-maize');
  await player.tap('inputs-full');
  await phone.page.getByRole('radiogroup').first().getByRole('radio').last().click();
  await visit('too-dear');
  await phone.page.getByRole('radio').first().click();

  await phone.setFaults({ isStorageFull: true });
  await player.tap('sow');
  await expect(phone.button(phone.t('common.close'))).toBeVisible();
  await visit('not-saved');
  await phone.setFaults({ isStorageFull: false });
  await phone.tap(phone.t('common.close'));
  await player.tap('sow');
  await expect(player.find('weather')).toBeVisible();

  await phone.back();
  await visit('slots');
  await player.tap('restart-1');
  await visit('overwrite');
  await begin(player.find('overwrite'));
  await player.playFarmToEnd(visit);
}

async function tourCooperative(phone, player, visit) {
  await begin(player.find('start-1'));
  for (const { choices } of SCENARIOS.cooperative.seasons)
    await player.playMemberSeason(choices[0].id, visit);
}

async function tourAccounting(phone, player, visit) {
  await begin(player.find('start-1'));
  await player.tap('level-1');
  await player.tap('leave');
  await visit('leave');
  await phone.tap(phone.t('common.discard'));
  for (const [at, exercise] of [...SCENARIOS.accounting.exercises.entries()].reverse()) {
    await expect(player.find('level-1')).toBeVisible();
    await visit('levels');
    await player.tap(`level-${at + 1}`);
    await player.playExercise(exercise, {
      rightCount: exercise.transactions.length + 2,
      onPage: visit,
    });
    await visit('result');
    await player.tap('advance');
  }
}

const TOURS = {
  simulation: tourSimulation,
  cooperative: tourCooperative,
  accounting: tourAccounting,
};

/** Needs empty slots. It downloads the games if the phone lacks them. */
export async function tourGames(phone, visit) {
  const player = createPlayer(phone);
  const seen = new Set();

  await phone.tap(phone.t('home.games'));
  await expect(player.find('game-simulation').or(player.find('pack-games-fr'))).toBeVisible();
  if (await player.find('pack-games-fr').isVisible()) {
    await visit('games-offer');
    await player.find('pack-games-fr').getByRole('button').click();
    await expect(player.find('game-simulation')).toBeVisible();
  }
  await visit('games');

  for (const [game, tour] of Object.entries(TOURS)) {
    async function visitOnce(page) {
      const name = `games-${game}-${page}`;
      if (!seen.has(name)) await visit(name);
      seen.add(name);
    }
    await player.tap(`game-${game}`);
    await expect(player.find('slot-1')).toBeVisible();
    await tour(phone, player, visitOnce);
    await expect(player.find('score')).toBeVisible();
    await visitOnce('score');
    await phone.back();
    await phone.back();
  }
  await phone.back();
}

/** Needs the games pack. It restores a damaged save, then damages the pack. */
export async function tourDamagedGames(phone, visit) {
  await farmerOn(phone).restore(sampleBackup({ farm: EMPTY_FARM, ...LEARNING }));
  await createPlayer(phone).openSlots('simulation');
  await expect(phone.text(phone.t('games.slots.damagedTitle'))).toBeVisible();
  await visit('games-save-damaged');
  await phone.back();
  await phone.back();

  await damageFiles(phone, '.json');
  await phone.tap(phone.t('home.games'));
  await expect(phone.text(phone.t('games.packDamagedTitle'))).toBeVisible();
  await visit('games-damaged');
}
