import { farmerOn } from '../farmer.js';
import { textOf } from '../phone.js';

/** Erases the phone's data, then restores it from the backup that it made. */
export async function tourSettings(phone, visit) {
  const farmer = farmerOn(phone);
  const row = (route) => phone.page.getByTestId(`settings-${route}`);

  async function finish(name) {
    await phone.button(phone.t('trouble.goHome')).waitFor();
    await visit(name);
    await phone.tap(phone.t('trouble.goHome'));
  }

  await phone.tap(phone.t('home.settings'));
  await row('About').waitFor();
  await visit('settings');
  await row('Erase').scrollIntoViewIfNeeded();
  await visit('settings-storage');
  await row('About').click();
  await visit('settings-about');
  await phone.back();

  await row('Erase').click();
  await phone.text(phone.t('erase.goes')).waitFor();
  await visit('settings-erase');
  const backup = await farmer.exportBackup();
  await phone.page.getByRole('textbox').fill('EFFACER');
  await visit('settings-erase-typed');
  await phone.tap(phone.t('erase.confirm'));
  await finish('settings-erased');

  await farmer.openSetting('Backup');
  await visit('settings-backup');
  await farmer.pickBackup(backup.slice(0, 80));
  await farmer.dialog().waitFor();
  await visit('settings-backup-refused');
  await farmer.answer('common.close');
  await farmer.pickBackup(backup);
  await farmer.dialog().waitFor();
  await visit('settings-restore');
  await farmer.answer('backup.replace');
  await finish('settings-restored');
}

/** Needs a sheep's sale entered since launch. It relaunches the app, and the installed packs are lost. */
export async function tourRescue(phone, visit) {
  const farmer = farmerOn(phone);
  await farmer.loseDatabase();
  await phone.button(phone.t('rescue.open')).waitFor();
  await visit('rescue-notice');
  await phone.tap(phone.t('rescue.open'));
  await phone.tap(phone.t('rescue.discard'));
  await visit('rescue-discard');
  await farmer.answer('common.cancel');
  await visit('rescue');
  await phone.tap(phone.t('rescue.restore'));
  await farmer.answer('backup.replace');
  await phone.tap(phone.t('trouble.goHome'));
}

/** Needs an automatic copy. It relaunches the app with a row of the farm lost, and mends it. */
export async function tourDamage(phone, visit) {
  const farmer = farmerOn(phone);
  await farmer.loseRow('farm/sheep', { faultyKeys: '/farm/', failedReads: 999 });
  await farmer.openSetting('Erase');
  await phone.text(phone.t('trouble.readMessage')).waitFor();
  await visit('settings-erase-read-failed');
  await phone.back();
  await phone.text(phone.t('settings.storage.failed')).scrollIntoViewIfNeeded();
  await visit('settings-storage-failed');
  await phone.page.getByTestId('settings-Backup').click();
  await phone.tap(phone.t('backup.save'));
  await phone.text(phone.t('backup.failed')).scrollIntoViewIfNeeded();
  await visit('settings-backup-failed');
  await farmer.back(2);
  await phone.tap(phone.t('home.farm'));
  await phone.button(phone.t('common.retry')).waitFor();
  await visit('read-failed');
  await phone.setFaults({ failedReads: 0 });
  await phone.tap(phone.t('common.retry'));
  await phone.button(phone.t('rescue.open')).waitFor();
  await visit('damaged');
  await phone.tap(phone.t('erase.title'));
  await phone.text(phone.t('backup.damaged')).scrollIntoViewIfNeeded();
  await visit('damaged-erase');
  await phone.back();
  await phone.tap(phone.t('rescue.open'));
  await phone.tap(phone.t('rescue.restore'));
  await visit('damaged-restore');
  await farmer.answer('rescue.restore');
  await phone.tap(phone.t('trouble.goHome'));
}

/** It relaunches the app with a row that Home needs lost, and the installed packs go with it. */
export async function tourLaunchTrouble(phone, visit) {
  await farmerOn(phone).loseRow('packs/installed', { failedReads: 999 });
  // The chosen language cannot be read either.
  await phone.button(textOf('common.retry')).waitFor();
  await visit('launch-read-failed');
  await phone.setFaults({ failedReads: 0, isStorageFull: true });
  await phone.tap(textOf('common.retry'));
  await phone.tap(phone.t('trouble.dropDamage'));
  await phone.text(phone.t('common.saveFailed')).scrollIntoViewIfNeeded();
  await visit('launch-damaged');
  await phone.setFaults({ isStorageFull: false });
  await phone.tap(phone.t('trouble.dropDamage'));

  await phone.button(phone.t('home.settings')).waitFor();
  await phone.setFaults({ isStorageFull: true });
  // Settings stores the list of packs that it fetches.
  await phone.tap(phone.t('home.settings'));
  await phone.text(phone.t('trouble.unsaved')).waitFor();
  await visit('unsaved');
}
