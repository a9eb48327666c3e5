import { expect } from '@playwright/test';
import { aPhoto, grantAdvisor, newMember } from '../../../backend/support/forum.js';
import {
  attachPhoto,
  card,
  choose,
  field,
  refuse,
  reply,
  search,
  signIn,
  tapInDialog,
  uniqueWord,
  writeTopic,
} from '../forum.js';

async function seedThread(title) {
  const asker = await newMember({ name: 'Producteur test' });
  const photo = (await aPhoto()).toString('base64');
  const { id } = await asker.ask({ title, photo, body: 'Les feuilles jaunissent. Que faire ?' });
  const advisor = await newMember({ name: 'Conseiller test', role: 'advisor' });
  await advisor.reply(id, { clientId: 'answer' });
  const body = 'Regardez si les vieilles feuilles jaunissent en premier.';
  await advisor.reply(id, { clientId: 'answer', revision: 1, body });
}

async function tourSignIn(phone, { tap, see }) {
  await see('sign-in', 'forum.account.welcome');
  await tap('forum.account.signIn');
  await phone.setOffline(true);
  await see('sign-in-offline', 'forum.account.offline');
  await phone.setOffline(false);
}

async function tourList(phone, { tap, see, visit }) {
  let answer;
  const answered = new Promise((resolve) => (answer = resolve));
  await phone.context.route('**/listTopics', async (route) =>
    route.fulfill({ json: { result: await answered } }),
  );
  await signIn(phone, 'Ɖeɖe test');
  await phone.page.getByRole('progressbar').locator('svg').waitFor();
  await visit('forum-loading');
  answer({ topics: [], cursor: null });
  await see('empty', 'forum.list.emptyMessage');

  const accept = await refuse(phone, 'listTopics', 'INTERNAL');
  await tap('forum.filter.open');
  await choose(phone, 'forum.category.crops');
  await see('filters', 'forum.filter.apply');
  await tapInDialog(phone, 'forum.filter.apply');
  await see('list-failed', 'forum.trouble.connection');
  await accept();
  await tap('common.retry');
  await see('list', card(phone, 'topic'));
  await search(phone, uniqueWord());
  await see('no-match', 'forum.list.noMatchMessage');
}

async function tourTopic(phone, { tap, see, word }) {
  await search(phone, word);
  await card(phone, 'topic', word).click();
  await see('topic', card(phone, 'post'));
  await phone.button(phone.t('forum.report.action')).last().click();
  await see('report', 'forum.report.message');
  await tapInDialog(phone, 'common.cancel');

  await phone.setOffline(true);
  await phone.page.getByTestId('forum-show-photo').click();
  await see('photo-failed', 'forum.photo.unreachable');
  await field(phone, 'forum.topic.reply').fill('Oui. '.repeat(801));
  await tap('forum.send');
  await see('reply-too-long', phone.page.getByRole('dialog'));
  await tapInDialog(phone, 'common.close');
  await reply(phone, 'Merci pour le conseil.');
  await see('queued', 'forum.sync.waiting');
  const accept = await refuse(phone, 'createPost', 'INTERNAL');
  // Each return of the connection brings the next attempt forward.
  await expect(async () => {
    for (const isOffline of [true, false]) await phone.setOffline(isOffline);
    await expect(phone.button(phone.t('forum.sync.resend'))).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0, 0, 500, 1000, 3000] });
  await see('failed', phone.button(phone.t('common.delete')));
  await accept();
  await phone.page.getByTestId('forum-show-photo').click();
  await see('photo', card(phone, 'post').locator('img'));
  await tap('common.edit');
  await see('edit-reply', phone.page.getByRole('dialog'));
  await tapInDialog(phone, 'common.cancel');
  await phone.button(phone.t('forum.report.action')).first().click();
  await tapInDialog(phone, 'forum.report.action');
  await see('topic-hidden', 'forum.topic.goneMessage');
  await tap('forum.filter.apply');
  await tap('common.delete');
  await see('discard', 'forum.sync.discardTitle');
  await tapInDialog(phone, 'common.delete');
}

async function tourCompose(phone, { tap, see }) {
  await writeTopic(phone, { title: 'Riz', body: '' });
  await see('compose', 'forum.category.label');
  await tap('forum.send');
  await see('compose-errors', phone.page.getByRole('alert'));
  await field(phone, 'forum.compose.titleLabel').fill('Mon riz');
  await field(phone, 'forum.compose.bodyLabel').fill('Voici mon champ.');
  await attachPhoto(phone, await aPhoto());
  await see('compose-photo', 'forum.photo.remove');

  await phone.setOffline(true);
  await phone.open();
  await tap('home.forum');
  await see('draft-offline', 'forum.list.draft');
  await tap('common.continue');
  await tap('forum.send');
  const accept = await refuse(phone, 'createTopic', 'INVALID_ARGUMENT');
  await phone.setOffline(false);
  await see('refused', 'forum.trouble.refused');
  await accept();
}

async function tourAccount(phone, { tap, see }) {
  await tap('forum.account.title');
  await see('account', 'forum.account.code');
  await grantAdvisor(await phone.page.getByTestId('member-code').innerText());
  await phone.back();
  await tap('forum.account.title');
  await see('advisor', phone.text(new RegExp(`^${phone.t('forum.advisor')}$`)));
  await tap('forum.account.signOut');
  await see('sign-out', 'forum.account.signOutMessage');
  await tapInDialog(phone, 'forum.account.signOut');
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
  await phone.back();
}

/** Needs the emulators. It relaunches the app. */
export async function tourForum(phone, visit) {
  const tap = (key) => phone.tap(phone.t(key));
  async function see(name, keyOrLocator) {
    const isKey = typeof keyOrLocator === 'string';
    const sign = (isKey ? phone.text(phone.t(keyOrLocator)) : keyOrLocator).first();
    await expect(sign).toBeVisible();
    await expect(phone.page.getByRole('progressbar')).toHaveCount(0);
    await sign.scrollIntoViewIfNeeded();
    await visit(`forum-${name}`);
  }

  const word = uniqueWord();
  await seedThread(`Mon riz jaunit ${word}`);
  await tap('home.forum');
  for (const tour of [tourSignIn, tourList, tourTopic, tourCompose, tourAccount])
    await tour(phone, { tap, see, visit, word });
  await phone.back();
}
