import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { exportScript } from '../support/exportRelease.js';
import { startBundle } from '../support/fakeNativeHost.js';

// Jest loads modules in another order than Metro's inline requires do, so this runs the real bundle.
test('the Android bundle starts, and opens every area without an error', async () => {
  const app = startBundle(exportScript('android'));

  async function waitForText(text) {
    const isShown = () => app.listTexts().includes(text);
    for (let count = 0; count < 600 && !isShown() && !app.errors.length; count += 1)
      await setTimeout(50);
    assert.deepEqual(app.errors, []);
    assert.ok(isShown(), `No "${text}" among: ${app.listTexts().join(' | ')}`);
  }

  async function press(label, nextText) {
    app.press(label);
    await waitForText(nextText);
  }

  await waitForText('Choisissez votre langue');
  await press('Français', 'Choisissez vos cours');
  await press('Continuer', 'Hors ligne');
  for (const [area, text] of [
    ['Apprendre', 'Pas encore de cours'],
    ['Jeux', 'Connexion nécessaire'],
    ['Ma ferme', 'Aucune parcelle'],
    ['Forum', 'Entrez sur le forum'],
    ['Bibliothèque', 'Connexion nécessaire'],
    ['Réglages', 'Kabɩyɛ'],
    ['Premiers secours', 'Touchez une image pour écouter.'],
  ]) {
    await press(area, text);
    await press('Retour', 'Nuku');
  }
});
