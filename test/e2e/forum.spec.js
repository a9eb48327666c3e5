import { execFileSync } from 'node:child_process';
import sharp from 'sharp';
import { newMember, times } from '../backend/support/forum.js';
import { expect, test } from './support/fixtures.js';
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
} from './support/forum.js';

async function enter(phone, name = 'Producteur test') {
  await phone.start();
  await phone.tap('Forum');
  await signIn(phone, name);
}

async function openTopic(phone, word) {
  await search(phone, word);
  await card(phone, 'topic', word).click();
  await expect(card(phone, 'post').first()).toBeVisible();
}

/** A neighbour's topic, open on a signed-in phone. */
async function openNeighboursTopic(phone, prepare) {
  const word = uniqueWord();
  const neighbour = await newMember();
  const { id } = await neighbour.ask({ title: `Semis ${word}` });
  await prepare?.(neighbour, id);
  await enter(phone);
  await openTopic(phone, word);
  return { word, neighbour, id };
}

function watchRequests(phone, pattern) {
  const urls = [];
  phone.context.on('request', (request) => pattern.test(request.url()) && urls.push(request.url()));
  return urls;
}

test('a producer asks with a photo, an advisor answers, and an offline reply is sent', async ({
  phone,
  newPhone,
}) => {
  const word = uniqueWord();
  const advisor = await newPhone();
  await enter(advisor, 'Agent test');
  await advisor.tap('Mon compte');
  const code = await advisor.page.getByTestId('member-code').innerText();
  execFileSync('node', ['backoffice/commands/forum.js', 'grant', code]);
  await advisor.back();

  await enter(phone);
  await writeTopic(phone, { title: `Mɔlu jauni ${word}`, body: 'Que faire ?' });
  const picture = await takePicture();
  expect(picture.length).toBeGreaterThan(2 * 1024 * 1024);
  expect((await sharp(picture).metadata()).exif).toBeDefined();
  await attachPhoto(phone, picture);
  await phone.tap('Envoyer');
  await expect(card(phone, 'topic', word)).toContainText('Envoyé');

  const photoUrls = watchRequests(advisor, /forumPhoto/);
  await openTopic(advisor, word);
  expect(photoUrls).toEqual([]);
  await advisor.text('Voir la photo').click();
  await expect(card(advisor, 'post').locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  const served = Buffer.from(await (await fetch(photoUrls[0])).arrayBuffer());
  expect(served.length).toBeLessThanOrEqual(300000);
  expect((await sharp(served).metadata()).exif).toBeUndefined();
  await reply(advisor, 'Vérifiez l’eau.');
  await expect(card(advisor, 'post', 'Vérifiez')).toContainText('Envoyé');

  await openTopic(phone, word);
  await expect(card(phone, 'post', 'Vérifiez')).toContainText('Conseiller');
  await expect(card(phone, 'post', 'Que faire')).not.toContainText('Conseiller');
  await phone.setOffline(true);
  await reply(phone, 'Je vends des téléphones.');
  await expect(card(phone, 'unsent', 'Je vends')).toContainText('En attente');
  await phone.setOffline(false);
  await expect(card(phone, 'post', 'Je vends')).toContainText('Envoyé');
  await expect(card(phone, 'unsent')).toHaveCount(0);

  await advisor.tap('Actualiser');
  await card(advisor, 'post', 'Je vends').getByRole('button', { name: 'Signaler' }).click();
  await expect(advisor.text('masqué pour tout le monde')).toBeVisible();
  const reported = advisor.page.waitForResponse(/reportPost/);
  await tapInDialog(advisor, 'forum.report.action');
  await expect(card(advisor, 'post')).toHaveCount(2);
  await reported;
  await phone.tap('Actualiser');
  await expect(card(phone, 'post')).toHaveText([/Que faire/, /Vérifiez/]);
});

test('retry: lost answers and quick reconnections leave one reply and one topic', async ({
  phone,
}) => {
  const { word, neighbour, id } = await openNeighboursTopic(phone);
  await phone.setOffline(true);
  await reply(phone, 'Une seule fois.');
  await phone.back();
  await writeTopic(phone, { title: `Unique ${word}`, body: 'Un seul sujet.' });
  await phone.tap('Envoyer');
  await expect(card(phone, 'unsent')).toHaveText([/En attente/, /En attente/]);

  // Lists would tell the phone that its posts had arrived, and spare it the retries.
  await phone.context.route(/listTopics/, (route) => route.abort());
  const saved = [];
  await phone.context.route(/create(Post|Topic)/, async (route) => {
    const response = await route.fetch();
    const name = route.request().url().split('/').pop();
    const isFirst = !saved.includes(name);
    saved.push(name);
    await (isFirst ? route.abort() : route.fulfill({ response }));
  });
  await phone.setOffline(false);
  await expect.poll(() => saved).toContain('createPost');
  for (const isOffline of [true, false, true, false]) await phone.setOffline(isOffline);

  await expect(card(phone, 'topic', `Unique ${word}`)).toContainText('Envoyé', { timeout: 60000 });
  await expect(card(phone, 'unsent')).toHaveCount(0);
  expect(saved.join()).toMatch(/^(createPost,){2,}createTopic(,createTopic)+$/);
  expect(await neighbour.titles({ query: word })).toEqual([`Unique ${word}`, `Semis ${word}`]);
  expect((await neighbour.read(id)).topic.replyCount).toBe(1);
  await search(phone, word);
  await card(phone, 'topic', `Semis ${word}`).click();
  await expect(card(phone, 'post', 'Une seule fois.')).toContainText('Envoyé');
});

test('offline after a kill, topics are readable, and the queue and a report go out from Home', async ({
  phone,
}) => {
  const { word, neighbour, id } = await openNeighboursTopic(phone, (author, topicId) =>
    author.reply(topicId, { body: 'Arnaque' }),
  );
  await phone.setOffline(true);
  await card(phone, 'post', 'Arnaque').getByRole('button', { name: 'Signaler' }).click();
  await tapInDialog(phone, 'forum.report.action');
  await reply(phone, 'Premier');
  await reply(phone, 'Second');

  await phone.open();
  await phone.tap('Forum');
  await expect(phone.text('Connexion nécessaire')).toBeVisible();
  await openTopic(phone, word);
  await expect(card(phone, 'post')).toHaveText([/Que faire/]);
  await expect(card(phone, 'unsent')).toHaveText([/Premier/, /Second/]);

  await phone.open();
  const reported = phone.page.waitForResponse(/reportPost/, { timeout: 60000 });
  await phone.setOffline(false);
  expect((await reported).ok()).toBe(true);
  const { posts } = await neighbour.read(id);
  expect(posts.map(({ body }) => body)).toEqual(['Que faire ?', 'Arnaque', 'Premier', 'Second']);
});

test('a reply fails after three lost answers, and its correction replaces it', async ({
  phone,
}) => {
  await phone.context.clock.install();
  const { neighbour, id } = await openNeighboursTopic(phone);
  await phone.context.route(/createPost/, (route) => route.fetch().then(() => route.abort()));
  const readBodies = async () => (await neighbour.read(id)).posts.map(({ body }) => body);
  const attempts = watchRequests(phone, /createPost/);
  await reply(phone, 'Avec une fote');
  await expect(async () => {
    await phone.page.clock.fastForward(10000);
    await expect(card(phone, 'unsent')).toContainText('Non envoyé', { timeout: 300 });
  }).toPass({ intervals: [0] });
  expect(attempts).toHaveLength(3);
  await expect.poll(readBodies).toEqual(['Que faire ?', 'Avec une fote']);

  await phone.context.route(/createPost/, (route) => route.continue());
  await phone.tap('Modifier');
  await phone.page.getByRole('dialog').getByRole('textbox').fill('Sans faute');
  await tapInDialog(phone, 'common.cancel');
  await expect(phone.text('Quitter sans enregistrer')).toBeVisible();
  await tapInDialog(phone, 'common.cancel');
  await tapInDialog(phone, 'forum.send');
  await expect(card(phone, 'post')).toHaveText([/Que faire/, /Envoyé.*Modifié.*Sans faute/]);
  expect(await readBodies()).toEqual(['Que faire ?', 'Sans faute']);
});

test('a topic outlasts a kill while the camera is open, and a refused one can be corrected', async ({
  phone,
}) => {
  const word = uniqueWord();
  await enter(phone);
  await writeTopic(phone, { title: `Brouillon ${word}`, body: '' });
  // What an open keyboard leaves of the screen.
  await phone.page.setViewportSize({ width: 360, height: 360 });
  await phone.tap('Envoyer');
  await expect(phone.page.getByRole('alert')).toBeInViewport();
  await field(phone, 'forum.compose.bodyLabel').fill('Un long texte.');
  const camera = phone.page.waitForEvent('filechooser');
  await phone.tap('Prendre une photo');
  await camera;

  await phone.open();
  await phone.tap('Forum');
  await phone.tap('Continuer');
  await expect(field(phone, 'forum.compose.bodyLabel')).toHaveValue('Un long texte.');
  const accept = await refuse(phone, 'createTopic', 'INVALID_ARGUMENT');
  await phone.button('Envoyer').dblclick();
  await expect(card(phone, 'unsent')).toHaveText([/Non envoyé/]);
  await expect(phone.button('Renvoyer')).toHaveCount(0);
  await accept();
  // The topic must show once sent, whatever the list was narrowed to.
  await search(phone, uniqueWord());
  await phone.tap('Modifier');
  await field(phone, 'forum.compose.titleLabel').fill(`Corrigé ${word}`);
  await phone.tap('Envoyer');
  await expect(card(phone, 'topic', word)).toHaveText([/Corrigé/]);
  await expect(phone.text('Vous avez commencé un sujet.')).toHaveCount(0);
});

test('long topics and lists come a page at a time, and filters narrow the list', async ({
  phone,
}) => {
  const { word, neighbour } = await openNeighboursTopic(phone, async (author, topicId) => {
    for (let at = 1; at <= 34; at += 1) await author.reply(topicId, { body: `Avis ${at}.` });
  });
  await phone.tap('Envoyer');
  await expect(field(phone, 'forum.topic.reply')).toBeFocused();
  await reply(phone, 'Mon avis.');
  await expect(card(phone, 'post', 'Mon avis.')).toBeInViewport();
  await expect(card(phone, 'post', 'Avis 34.')).toHaveCount(0);
  await phone.tap('Voir la suite');
  await expect(card(phone, 'post', 'Avis 34.')).toHaveCount(1);
  await phone.back();

  const other = uniqueWord();
  await neighbour.ask({ title: `Ancien ${other}` });
  await times(20, () => neighbour.ask({ title: `Récent ${other}`, category: 'finance' }));
  await search(phone, other);
  await expect(card(phone, 'topic', 'Récent').first()).toBeVisible();
  const secondPage = phone.page.waitForResponse(
    (response) =>
      /listTopics/.test(response.url()) && Boolean(response.request().postDataJSON()?.data.cursor),
  );
  await phone.button('Voir la suite').press('Enter');
  expect((await (await secondPage).json()).result.topics).toMatchObject([
    { title: `Ancien ${other}` },
  ]);
  await expect(phone.button('Voir la suite')).toHaveCount(0);

  async function filterBy(key) {
    await phone.tap('Filtrer');
    await choose(phone, key);
    await phone.tap('Voir les sujets');
  }
  await filterBy('forum.category.crops');
  await expect(card(phone, 'topic')).toHaveText([/Ancien/]);
  await search(phone, word);
  await expect(card(phone, 'topic')).toHaveText([/35 réponses/]);
  await filterBy('forum.filter.unanswered');
  await expect(phone.text('Aucun sujet')).toBeVisible();
});

test('sign-in says why it failed, launch loads no Firebase, and sign-out forgets the account', async ({
  phone,
}) => {
  await phone.start();
  await phone.tap('Forum');
  await phone.tap('Se connecter');
  await expect(phone.text('Écrivez un nom de 2 à 40 caractères.')).toBeVisible();
  await phone.context.route(/accounts:signUp/, (route) => route.abort(), { times: 1 });
  await field(phone, 'forum.account.name').fill('Producteur test');
  await phone.tap('Se connecter');
  await expect(phone.text('Connexion nécessaire')).toBeVisible();
  await signIn(phone, 'Producteur test');
  await expect(phone.page.getByRole('progressbar')).toHaveCount(0);

  const requests = watchRequests(phone, /firebaseSdk|:9099\/|:5001\//);
  await phone.open();
  await phone.page.waitForLoadState('networkidle');
  expect(requests).toEqual([]);
  await phone.tap('Forum');
  await expect.poll(() => requests.join()).toMatch(/firebaseSdk.*listTopics/);

  const readKeystore = () => phone.page.evaluate(() => JSON.stringify(localStorage));
  expect(await readKeystore()).toContain('refreshToken');
  await phone.tap('Mon compte');
  await phone.tap('Se déconnecter');
  await expect(phone.text('vous ne pourrez pas le retrouver')).toBeVisible();
  await tapInDialog(phone, 'forum.account.signOut');
  await expect(phone.button('Se connecter')).toBeVisible();
  expect(await readKeystore()).not.toContain('refreshToken');
});
