import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';
import { LANGUAGE_NAMES } from '../../../src/constants/languages.js';
import { DOUBLE_TAP_MS } from '../../../src/constants/timing.js';
import { SHOTS_DIR } from './folders.js';

/** The interface text of a key, as the app shows it in a language. */
export function textOf(key, language = 'fr') {
  const texts = JSON.parse(readFileSync(`src/i18n/locales/${language}.json`, 'utf8'));
  return (
    key.split('.').reduce((node, name) => node?.[name], texts) ??
    (language === 'fr' ? key : textOf(key))
  );
}

// expo-audio keeps its element out of the document, so tests note each one as it is made.
function watchAudio() {
  const elements = [];
  window.Audio = new Proxy(window.Audio, {
    construct(Audio, args) {
      const element = new Audio(...args);
      elements.push(new WeakRef(element));
      return element;
    },
  });
  window.listVoices = () =>
    elements.map((ref) => ref.deref()).filter((audio) => audio && !audio.paused);
}

/** Runs in the page. A writing transaction starts only once those before it have ended. */
async function listStoredKeys() {
  if (!(await indexedDB.databases()).some(({ name }) => name === 'nuku-storage')) return '';
  const resultOf = (request) =>
    new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const database = await resultOf(indexedDB.open('nuku-storage'));
  const keys = await resultOf(
    database.transaction('rows', 'readwrite').objectStore('rows').getAllKeys(),
  );
  database.close();
  return keys.join();
}

/** No one kills an app within a blink of their last tap, while it is still being stored. */
async function waitForStorage(page) {
  for (let last, stillCount = 0; stillCount < 4;) {
    await page.waitForTimeout(40);
    const keys = await page.evaluate(listStoredKeys);
    stillCount = keys === last ? stillCount + 1 : 0;
    last = keys;
  }
}

/**
 * One phone with Nuku installed, in a browser context. The app's own files are handed to the page
 * from outside, so it can be killed and reopened in airplane mode, as an installed app can.
 */
export async function createPhone(context, { appUrl, packsUrl }) {
  const crashes = [];
  await context.route(`${appUrl}/**`, (route) =>
    route
      // The server may close an idle connection just as it is used again.
      .fetch({ maxRetries: 2 })
      .then((response) => route.fulfill({ response }))
      .catch(() => {}),
  );
  await context.addInitScript(watchAudio);

  const phone = {
    context,
    crashes,
    page: null,
    language: 'fr',
    /** Controls of dev/controls.js that hold for every launch. */
    settings: {},
    t: (key) => textOf(key, phone.language),

    /** Launches the app, killing it first if it is running. `faults` are those of dev/controls.js. */
    async open(faults = {}) {
      if (phone.page && !phone.page.isClosed()) await waitForStorage(phone.page);
      await phone.page?.close();
      phone.page = await context.newPage();
      phone.page.on('pageerror', (error) => {
        // expo-audio's web player leaves play()'s promise unhandled when a pause overtakes it.
        if (!/play\(\) request was interrupted/.test(error.message)) crashes.push(error);
      });
      await phone.page.addInitScript((controls) => (window.nukuDev = controls), {
        packsUrl,
        ...phone.settings,
        ...faults,
      });
      await phone.page.goto(appUrl);
    },

    /** Goes through first launch, downloading the packs with these ids, and ends on Home. */
    async start({ language = 'fr', packs = [], faults } = {}) {
      await phone.open(faults);
      phone.language = language;
      await phone.tap(LANGUAGE_NAMES[language]);
      for (const id of packs) await phone.download(id);
      await phone.tap(phone.t('common.continue'));
      await expect(phone.button(phone.t('home.learn'))).toBeVisible();
    },

    async download(id) {
      const card = phone.page.getByTestId(`pack-${id}`);
      await expect(async () => {
        // Lists draw only what is near the screen.
        await phone.page
          .getByTestId(/^pack-/)
          .filter({ visible: true })
          .last()
          .scrollIntoViewIfNeeded();
        await expect(card).toBeAttached({ timeout: 500 });
      }).toPass({ timeout: 30000 });
      await card.getByRole('button', { name: phone.t('packs.download') }).click();
      await expect(card.getByText(phone.t('packs.ready'))).toBeVisible({ timeout: 120000 });
    },

    /** For long walks, which would otherwise spend minutes waiting out the double-tap guard. */
    skipDoubleTapWaits: () =>
      context.addInitScript((skipped) => {
        const { setTimeout } = window;
        window.setTimeout = (run, ms, ...args) => setTimeout(run, ms === skipped ? 0 : ms, ...args);
      }, DOUBLE_TAP_MS),

    button: (name) => phone.page.getByRole('button', { name, exact: true }),
    tap: (name) => phone.button(name).click(),
    back: () => phone.tap(phone.t('common.back')),
    /** Text on the screen in front: screens beneath it stay in the page. */
    text: (text) => phone.page.getByText(text).filter({ visible: true }),
    setOffline: (isOffline) => context.setOffline(isOffline),
    setFaults: (faults) =>
      phone.page.evaluate((controls) => void Object.assign(window.nukuDev, controls), faults),
    /** The playback time of each track that is sounding now. */
    voices: () => phone.page.evaluate(() => window.listVoices().map((audio) => audio.currentTime)),
    shoot: (name) => phone.page.screenshot({ path: path.join(SHOTS_DIR, `${name}.png`) }),
  };
  return phone;
}
