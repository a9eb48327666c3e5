import { aPhoto, anImage, aTopic, clearDatabase, newMember, times } from './support/forum.js';
import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { Timestamp } from 'firebase-admin/firestore';
import { members, photoParts, usage } from '../../backend/config/database.js';
import { HOURLY_CALLS } from '../../backend/config/settings.js';
import { settlePost } from '../../backend/models/moderation.js';
import { findPhoto } from '../../backend/models/photos.js';
import * as functions from '../../backend/routes/forumRoutes.js';

const TWO_MB = 2 * 1024 * 1024;
const HOUR_MS = 3600000;

const refuses = (promise, field) =>
  assert.rejects(promise, { code: 'invalid-argument', details: { field } });

let member;
beforeEach(async () => {
  await clearDatabase();
  member = await newMember();
});

test('every call needs a signed-in caller', async () => {
  for (const callable of Object.values(functions)) {
    await assert.rejects(callable.run({ data: aTopic() }), { code: 'unauthenticated' });
  }
});

test('an account that has not joined cannot post', async () => {
  const auth = { uid: 'newcomer', token: { name: 'Nouveau', role: 'advisor' } };
  await assert.rejects(functions.createTopic.run({ auth, data: aTopic() }), {
    code: 'failed-precondition',
  });
});

test('lengths are accepted at their edges and refused past them', async () => {
  const { id } = await member.ask();
  const cases = [
    ['title', 5, 120, (title) => member.ask({ title })],
    ['body', 1, 4000, (body) => member.ask({ body })],
    ['body', 1, 4000, (body) => member.reply(id, { body })],
    ['displayName', 2, 40, (name) => newMember({ name })],
    ['query', 0, 100, (query) => member.titles({ query })],
  ];
  for (const [field, min, max, send] of cases) {
    for (const letter of ['ɖ', 'e\u0301', '🌾']) {
      await send(letter.repeat(min));
      await send(` ${letter.repeat(max)}\r\n`);
      await refuses(send(letter.repeat(max + 1)), field);
      if (min) await refuses(send(`  ${letter.repeat(min - 1)}\u200b  `), field);
    }
  }
});

test('a field of the wrong type or shape is refused by name', async () => {
  const { id } = await member.ask();
  for (const wrong of [null, 1234567, ['Une question'], { length: 9 }, true, '']) {
    for (const field of ['title', 'body', 'category', 'clientId']) {
      await refuses(member.ask({ [field]: wrong }), field);
    }
  }
  await refuses(member.ask({ category: 'politics' }), 'category');
  await member.reply(id, { clientId: 'a'.repeat(64) });
  await refuses(member.reply(id, { clientId: 'a'.repeat(65) }), 'clientId');
  await refuses(member.reply('../members/x'), 'topicId');
  await refuses(member.report('a/b'), 'postId');
  await refuses(member.read(id, 'page 2'), 'cursor');
  await refuses(member.titles({ filter: 'hidden' }), 'filter');
  await assert.rejects(member.call('createTopic', null), { code: 'invalid-argument' });
  await assert.rejects(member.reply('0'.repeat(24)), { code: 'not-found' });
});

test('text is tidied, and otherwise kept as typed', async () => {
  const { topic, post } = await member.call(
    'createTopic',
    aTopic({ title: '\ufeff Riz \n <b>jaune</b>\u202e', body: 'Un\r\n\r\ndeux {{x}}\u001b ' }),
  );
  assert.deepEqual([topic.title, post.body], ['Riz <b>jaune</b>', 'Un\n\ndeux {{x}}']);
});

test('author, role, time and counts come from the server', async () => {
  const forged = {
    authorName: 'Ministère',
    authorRole: 'advisor',
    role: 'advisor',
    authorId: 'other',
    createdAt: '2001-01-01T00:00:00.000Z',
    replyCount: 99,
  };
  assert.equal((await member.call('joinForum', forged)).role, 'producer');
  const started = new Date().toISOString();
  const topic = await member.ask(forged);
  assert.equal(topic.replyCount, 0);
  for (const record of [topic, await member.reply(topic.id, forged)]) {
    assert.deepEqual(
      [record.authorName, record.authorRole, record.isMine],
      ['Membre test', 'producer', true],
    );
    assert.ok(record.createdAt >= started);
  }
});

test('readers learn the stored name and role, and no account id or clientId', async () => {
  const advisor = await newMember({ role: 'advisor' });
  await members.doc(advisor.id).update({ displayName: 'Nouveau\n nom' });
  const { id } = await advisor.ask({ clientId: 'private-client-id' });
  const thread = await member.read(id);
  assert.deepEqual(
    [thread.posts[0].authorName, thread.posts[0].authorRole],
    ['Nouveau nom', 'advisor'],
  );
  assert.doesNotMatch(JSON.stringify(thread), new RegExp(`${advisor.id}|private-client-id|isMine`));
});

test('a retry changes nothing, and another member’s same clientId overwrites nothing', async () => {
  const first = await member.ask({ clientId: 'same' });
  assert.deepEqual(await member.ask({ clientId: 'same', title: 'Autre titre' }), first);
  await (await newMember()).ask({ clientId: 'same', title: 'Du voisin' });
  await member.reply(first.id, { clientId: 'same' });
  assert.deepEqual(await member.titles(), ['Du voisin', 'Une question']);
  assert.equal((await member.read(first.id)).posts.length, 2);
});

test('a later revision replaces a reply in place, and says so', async () => {
  const { id } = await (await newMember()).ask();
  const send = (revision, body) => member.reply(id, { clientId: 'same', revision, body });
  const first = await send(undefined, 'Un');
  await Promise.all([send(2, 'Trois'), send(1, 'Deux')]);
  await send(1, 'Deux');
  await send(null, 'Un');
  const { topic, posts } = await member.read(id);
  assert.deepEqual(posts.slice(1), [{ ...first, body: 'Trois', revision: 2, isEdited: true }]);
  assert.equal(topic.replyCount, 1);
  for (const wrong of [-1, 1.5, 'next']) await refuses(send(wrong, 'Quatre'), 'revision');
});

test('a correction whose first text never arrived is an ordinary post', async () => {
  const { id } = await member.ask();
  const post = await member.reply(id, { revision: 1, body: 'Deux' });
  assert.deepEqual([post.body, post.isEdited], ['Deux', undefined]);
});

test('a corrected topic keeps its replies, and changes its search words and photo', async () => {
  const send = (revision, title, photo) =>
    member.ask({ clientId: 'same', revision, title, photo: photo?.toString('base64') });
  const { id } = await send(0, 'Mon gombo', await aPhoto(TWO_MB));
  await member.reply(id);

  const small = await aPhoto();
  assert.equal((await send(1, 'Mon manioc', small)).replyCount, 1);
  assert.deepEqual([await findPhoto(id), (await photoParts.get()).size], [small, 1]);
  assert.deepEqual(await member.titles({ query: 'gombo' }), []);
  assert.deepEqual(await member.titles({ query: 'manioc' }), ['Mon manioc']);

  await send(2, 'Mon manioc');
  assert.deepEqual([await findPhoto(id), (await photoParts.get()).size], [null, 0]);
});

test('a correction neither shows a hidden post nor changes what was reported', async () => {
  const { id } = await member.ask({ clientId: 'same', body: 'Arnaque' });
  await (await newMember({ role: 'advisor' })).report(id);
  assert.equal(await member.ask({ clientId: 'same', revision: 1, body: 'Bonjour' }), null);
  await settlePost(id, false);
  assert.equal((await member.read(id)).posts[0].body, 'Arnaque');
});

for (const authorCount of [50, 1]) {
  test(`fifty replies at once from ${authorCount} account(s), each sent twice, leave fifty`, async () => {
    const { id } = await member.ask();
    const authors = await times(authorCount, () => newMember());
    await times(100, (at) => {
      const number = Math.floor(at / 2);
      return authors[number % authorCount].reply(id, { clientId: `c${number}`, body: `${number}` });
    });
    const first = await member.read(id);
    const second = await member.read(id, first.cursor);
    const [, ...replies] = [...first.posts, ...second.posts];
    assert.deepEqual([first.posts.length, second.cursor, first.topic.replyCount], [30, null, 50]);
    assert.deepEqual(
      replies.map(({ body }) => Number(body)).sort((a, b) => a - b),
      [...Array(50).keys()],
    );
  });
}

test('a photo of 2 MB comes back whole, and one byte more is refused', async () => {
  const photo = await aPhoto(TWO_MB);
  const { post } = await member.call('createTopic', aTopic({ photo: photo.toString('base64') }));
  assert.deepEqual(post.photo, { sizeBytes: TWO_MB, width: 64, height: 48 });
  assert.ok(photo.equals(await findPhoto(post.id)));
  await refuses(member.ask({ photo: (await aPhoto(TWO_MB + 1)).toString('base64') }), 'photo');
});

test('a photo must be a whole JPEG of at most 4,096 × 4,096 pixels', async () => {
  const largest = await anImage(4096, 4096).jpeg().toBuffer();
  const others = [
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    Buffer.from('\xff\xd8\xff\xe0 not a picture', 'latin1'),
    largest.subarray(0, largest.length / 2),
    await anImage().png().toBuffer(),
    await anImage(4097, 4096).jpeg().toBuffer(),
    Buffer.alloc(0),
  ];
  for (const bytes of others)
    await refuses(member.ask({ photo: bytes.toString('base64') }), 'photo');
  assert.deepEqual([await member.titles(), (await photoParts.get()).size], [[], 0]);
  await member.ask({ photo: largest.toString('base64') });
});

for (const name of Object.keys(functions)) {
  test(`${name} is allowed up to its hourly limit, for each account`, async (t) => {
    const { id } = await member.ask();
    const data = { ...aTopic(), topicId: id, postId: id };
    let hour = Math.ceil(Date.now() / HOUR_MS);
    t.mock.method(Timestamp, 'now', () => Timestamp.fromMillis(hour * HOUR_MS));

    await usage.doc(`${member.id}_${hour}`).set({ [name]: HOURLY_CALLS[name] - 1 });
    await member.call(name, data);
    await assert.rejects(member.call(name, data), { code: 'resource-exhausted' });
    await (await newMember()).call(name, data);
    hour += 1;
    await member.call(name, data);
  });
}
