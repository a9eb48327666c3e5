import { randomBytes } from 'node:crypto';
import { expect } from '@playwright/test';
import sharp from 'sharp';

// Steps on the forum, in any language. Tests share the emulators, so each finds its own topics.

export const uniqueWord = () => `x${randomBytes(4).toString('hex')}`;

export const field = (phone, key) =>
  phone.page.getByRole('textbox', { name: phone.t(key), exact: true });

export const choose = (phone, key) =>
  phone.page.getByRole('radio', { name: phone.t(key), exact: true }).click();

export const tapInDialog = (phone, key) =>
  phone.page
    .getByRole('dialog')
    .getByRole('button', { name: phone.t(key), exact: true })
    .click();

/** `kind` is topic, post or unsent. */
export const card = (phone, kind, hasText) =>
  phone.page.getByTestId(`forum-${kind}`).filter({ hasText, visible: true });

export const search = (phone, text) => phone.page.getByRole('searchbox').fill(text);

export async function signIn(phone, name) {
  await field(phone, 'forum.account.name').fill(name);
  await phone.tap(phone.t('forum.account.signIn'));
  await expect(phone.page.getByRole('searchbox')).toBeVisible({ timeout: 60000 });
}

export async function writeTopic(phone, { title, body }) {
  const names = ['forum.compose.title', 'forum.list.addFirst'];
  const [add, addFirst] = names.map((key) => phone.button(phone.t(key)));
  await add.or(addFirst).click();
  await choose(phone, 'forum.category.crops');
  await field(phone, 'forum.compose.titleLabel').fill(title);
  await field(phone, 'forum.compose.bodyLabel').fill(body);
}

export async function reply(phone, text) {
  await field(phone, 'forum.topic.reply').fill(text);
  await phone.tap(phone.t('forum.send'));
  await expect(field(phone, 'forum.topic.reply')).toHaveValue('');
}

/** A grainy picture of several megabytes with a GPS tag, as a camera makes. */
export const takePicture = () =>
  sharp({
    create: {
      width: 600,
      height: 450,
      channels: 3,
      noise: { type: 'gaussian', mean: 120, sigma: 40 },
    },
  })
    .resize(2400)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '6/1 8/1 0/1' } })
    .jpeg({ quality: 100 })
    .toBuffer();

export async function attachPhoto(phone, buffer) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap(phone.t('forum.photo.gallery'));
  await (await chooser).setFiles({ name: 'champ.jpg', mimeType: 'image/jpeg', buffer });
  await expect(phone.button(phone.t('forum.photo.remove'))).toBeVisible();
}

/** Makes a function answer with one of Firebase's error statuses. Gives the way to undo that. */
export async function refuse(phone, name, status) {
  await phone.context.route(`**/${name}`, (route) =>
    route.fulfill({
      status: 400,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { error: { status, message: status } },
    }),
  );
  return () => phone.context.unroute(`**/${name}`);
}
