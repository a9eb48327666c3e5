import { expect } from '@playwright/test';
import { aPhoto, newMember } from '../../../backend/support/forum.js';
import {
  attachPhoto,
  card,
  choose,
  field,
  refuse,
  reply,
  search,
  signIn,
  takePicture,
  tapInDialog,
  uniqueWord,
  writeTopic,
} from '../forum.js';

async function seedThread(title) {
  const asker = await newMember({ name: 'Producteur test' });
  const photo = (await aPhoto()).toString('base64');
  const { id } = await asker.ask({ title, photo, body: 'Les feuilles jaunissent. Que faire ?' });
  const advisor = await newMember({ name: 'Conseiller test', role: 'advisor' });
  await advisor.reply(id, { body: 'Regardez si les vieilles feuilles jaunissent en premier.' });
}

/** Needs the emulators. */
export async function tourForum(phone, visit) {
  const word = uniqueWord();
  const title = `Mon riz jaunit ${word}`;
  const tap = (key) => phone.tap(phone.t(key));
  async function see(name, keyOrLocator) {
    const isKey = typeof keyOrLocator === 'string';
    const sign = (isKey ? phone.text(phone.t(keyOrLocator)) : keyOrLocator).first();
    await expect(sign).toBeVisible();
    await expect(phone.page.getByRole('progressbar')).toHaveCount(0);
    await sign.scrollIntoViewIfNeeded();
    await visit(`forum-${name}`);
  }

  await seedThread(title);
  await tap('home.forum');
  await see('sign-in', 'forum.account.welcome');
  await signIn(phone, 'Ɖeɖe test');
  await see('list', card(phone, 'topic'));
  await tap('forum.filter.open');
  await choose(phone, 'forum.category.crops');
  await see('filters', 'forum.filter.apply');
  await tapInDialog(phone, 'forum.filter.apply');
  await search(phone, uniqueWord());
  await see('no-match', 'forum.list.noMatchMessage');

  await search(phone, word);
  await card(phone, 'topic', word).click();
  await see('topic', card(phone, 'post'));
  await phone.page.getByTestId('forum-show-photo').click();
  await see('photo', card(phone, 'post').locator('img'));
  await phone.button(phone.t('forum.report.action')).last().click();
  await see('report', 'forum.report.message');
  await tapInDialog(phone, 'common.cancel');

  await phone.setOffline(true);
  await reply(phone, 'Merci pour le conseil.');
  await see('queued', 'forum.sync.waiting');
  const accept = await refuse(phone, 'createPost', 'INVALID_ARGUMENT');
  await phone.setOffline(false);
  await see('failed', phone.button(phone.t('common.delete')));
  await accept();
  await tap('common.edit');
  await see('edit-reply', phone.page.getByRole('dialog'));
  await tapInDialog(phone, 'common.cancel');
  await phone.button(phone.t('forum.report.action')).first().click();
  await tapInDialog(phone, 'forum.report.action');
  await see('topic-hidden', 'forum.topic.goneMessage');
  await phone.back();
  await search(phone, '');
  await phone.setOffline(true);
  await see('list-offline', 'forum.trouble.offline');
  await tap('common.delete');
  await see('discard', 'forum.sync.discardTitle');
  await tapInDialog(phone, 'common.cancel');

  await writeTopic(phone, { title: 'Riz', body: '' });
  await see('compose', 'forum.category.label');
  await tap('forum.send');
  await see('compose-errors', phone.page.getByRole('alert'));
  await field(phone, 'forum.compose.bodyLabel').fill('Voici mon champ.');
  await attachPhoto(phone, await takePicture());
  await see('compose-photo', 'forum.photo.remove');
  await phone.back();
  await tapInDialog(phone, 'common.discard');
  await phone.setOffline(false);

  await tap('forum.account.title');
  await see('account', 'forum.account.code');
  await tap('forum.account.signOut');
  await see('sign-out', 'forum.account.signOutMessage');
  await tapInDialog(phone, 'forum.account.signOut');
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
  await phone.back();
  await phone.back();
}
