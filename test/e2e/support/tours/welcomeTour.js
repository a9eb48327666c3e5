import { expect } from '@playwright/test';
import { LANGUAGE_NAMES } from '../../../../src/constants/languages.js';
import { cardButton, cardOf } from '../library.js';

const TRACKS = /packFiles\/.*\.ogg$/;
const HEADERS = { 'Access-Control-Allow-Origin': '*' };

async function tourDownload(phone, visit) {
  const id = `rice-${phone.language}`;
  const tap = (key) => cardButton(phone, id, key).click();
  async function visitSaying(key, name) {
    await expect(cardOf(phone, id)).toContainText(phone.t(key), { timeout: 120000 });
    await visit(name);
  }

  await phone.setFaults({ diskBytes: 1e6 });
  await tap('packs.download');
  await visitSaying('packs.noSpaceTitle', 'pack-no-space');
  await phone.setFaults({ diskBytes: undefined });

  await phone.page.route(TRACKS, () => {});
  await tap('packs.download');
  await visitSaying('packs.pause', 'pack-downloading');
  await tap('packs.pause');
  await tap('common.cancel');
  await visit('pack-cancel');
  await phone.tap(phone.t('common.cancel'));

  await phone.page.route(TRACKS, (route) => route.fulfill({ headers: HEADERS, body: '<html>' }));
  await tap('packs.resume');
  await visitSaying('packs.failure.damaged', 'pack-failed');
  await phone.page.unroute(TRACKS);
  await tap('common.retry');
  await visitSaying('packs.ready', 'pack-ready');
  await tap('common.delete');
  await visit('pack-delete');
  await phone.tap(phone.t('common.cancel'));
}

/** Lists an update of the rice course, and the other packs in a format that is too new. */
async function tourUpdates(phone, visit) {
  await phone.page.route(
    /listPacks/,
    async (route) => {
      const response = await route.fetch();
      const json = await response.json();
      const checksum = '0'.repeat(64);
      for (const pack of json.packs) {
        Object.assign(pack, { checksum, format: pack.topic === 'rice' ? 1 : 2 });
        pack.manifest.name = `${checksum}.json`;
      }
      await route.fulfill({ response, json });
    },
    { times: 1 },
  );
  await phone.tap(phone.t('learn.getCourses'));
  await expect(phone.text(phone.t('packs.updateAvailable'))).toBeVisible();
  await visit('pack-updates');
  await phone.back();
}

/** Goes through first launch, and ends on Home with the rice pack of that language. */
export async function tourWelcome(phone, visit, language) {
  await phone.setOffline(true);
  await phone.open();
  await expect(phone.button(LANGUAGE_NAMES[language])).toBeVisible();
  await visit('language-choice');
  await phone.tap(LANGUAGE_NAMES[language]);
  phone.language = language;
  await expect(phone.text(phone.t('packs.listOffline'))).toBeVisible();
  await visit('pack-choice-offline');
  let holdList;
  const heldList = new Promise((resolve) => (holdList = resolve));
  await phone.page.route(/listPacks/, holdList, { times: 1 });
  await phone.setOffline(false);
  const list = await heldList;
  await visit('pack-choice-loading');
  await list.continue();
  await expect(cardOf(phone, `rice-${language}`)).toBeVisible();
  await visit('pack-choice');
  await phone.tap(phone.t('common.continue'));

  await expect(phone.button(phone.t('learn.getCourses'))).toBeVisible();
  await visit('home-empty');
  await phone.tap(phone.t('home.learn'));
  await expect(phone.text(phone.t('learn.emptyTitle'))).toBeVisible();
  await visit('learn-empty');
  await phone.tap(phone.t('learn.getCourses'));
  await tourDownload(phone, visit);
  await phone.tap(phone.t('common.continue'));
  await tourUpdates(phone, visit);
  await phone.back();
}
