import { expect } from '@playwright/test';
import { damageFiles } from '../damageFiles.js';
import {
  ageWebView,
  cardButton,
  drawnPage,
  expectVideoPast,
  openItem,
  SHEET,
  VIDEO,
} from '../library.js';

export async function tourLibrary(phone, visit) {
  const tap = (key) => phone.tap(phone.t(key));
  const showKept = () => phone.page.getByRole('radio', { name: phone.t('library.kept') }).click();

  await tap('home.library');
  await expect(cardButton(phone, VIDEO, 'packs.download')).toBeVisible();
  await visit('library-list');
  await showKept();
  await visit('library-nothing-kept');
  await tap('library.browse');

  await phone.download(VIDEO);
  await visit('library-downloaded');
  await openItem(phone, VIDEO);
  await expectVideoPast(phone, 0.3);
  await tap('packs.pause');
  await visit('library-video');
  await phone.back();

  await phone.download(SHEET);
  await damageFiles(phone, '.pdf');
  await openItem(phone, SHEET);
  await expect(phone.button(phone.t('library.openElsewhere'))).toBeVisible();
  await visit('library-damaged');
  await phone.setOffline(true);
  await tap('packs.repair');
  await expect(phone.text(phone.t('packs.waiting'))).toBeVisible();
  await visit('library-repair-waiting');
  await phone.setOffline(false);
  await expect(drawnPage(phone)).toBeVisible();
  await expect(phone.button(phone.t('library.nextPage'))).toBeEnabled();
  await visit('library-document');
  await tap('library.zoomIn');
  await expect(phone.button(phone.t('library.zoomOut'))).toBeEnabled();
  await visit('library-document-zoomed');
  await phone.back();

  await phone.setOffline(true);
  await expect(phone.text(phone.t('packs.listOffline'))).toBeVisible();
  await visit('library-offline');
  await phone.setOffline(false);

  await showKept();
  await ageWebView(phone);
  await openItem(phone, SHEET);
  await expect(phone.text(phone.t('library.trouble.viewerTitle'))).toBeVisible();
  await visit('library-no-viewer');
  await phone.back();

  await cardButton(phone, SHEET, 'common.delete').click();
  await visit('library-delete');
  await tap('common.delete');
  await phone.back();
}
