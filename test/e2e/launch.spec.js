import { farmerOn } from './support/farmer.js';
import { expect, test } from './support/fixtures.js';
import { findAccessFaults, findDisplayFaults } from './support/inspectScreen.js';
import { createSampleFarm } from '../../dev/sampleFarm.js';
import { sampleBackup } from '../support/sampleBackup.js';

test('damage found at launch can be dropped, and the farm records are still there', async ({
  phone,
}) => {
  await phone.start({ language: 'ee' });
  const farmer = farmerOn(phone);
  await farmer.restore(sampleBackup({ farm: createSampleFarm(100) }));
  await farmer.loseRow('packs/installed');

  await phone.setFaults({ isStorageFull: true });
  await phone.tap(phone.t('trouble.dropDamage'));
  await expect(phone.text(phone.t('common.saveFailed'))).toBeVisible();
  expect([
    ...(await findDisplayFaults(phone.page)),
    ...(await findAccessFaults(phone.page)),
  ]).toEqual([]);
  await phone.shoot('ee-360/damaged-at-launch');

  await phone.setFaults({ isStorageFull: false });
  await phone.tap(phone.t('trouble.dropDamage'));
  await phone.tap(phone.t('home.farm'));
  await expect(phone.text('Champ 1')).toBeVisible();
});
