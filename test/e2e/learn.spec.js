import { expect, test } from './support/fixtures.js';

test('first launch', async ({ phone }) => {
  await phone.open();
  await expect(phone.button('Français')).toBeVisible();
  await phone.shoot('language');
  await phone.tap('Français');
  await phone.download('rice-fr');
  await phone.shoot('packs');
  await phone.tap('Continuer');
  await phone.setOffline(true);
  await expect(phone.text('Hors ligne')).toBeVisible();
  await phone.open();
  await expect(phone.text('Hors ligne')).toBeVisible();
  await phone.shoot('home');
  await phone.setOffline(false);
  await expect(phone.text('Hors ligne')).toBeHidden();
});
