import { farmerOn } from '../farmer.js';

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

/** Needs farm records entered since launch. It relaunches the app, and the installed packs are lost. */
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
