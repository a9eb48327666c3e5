import { aPhoto, aTopic, clearDatabase } from './support/forum.js';
import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { getAuth } from 'firebase-admin/auth';
import { createDevForumService } from '../../dev/forum/devForumService.js';
import { functionsUrl } from '../../dev/forum/emulatorSettings.js';
import { SAMPLE_ADVISOR } from '../../dev/forum/sampleAdvisor.js';
import { seedForum } from '../../dev/forum/seedForum.js';
import { createSecretStandIn } from '../../dev/standIns/secretStandIn.js';

// The app's forum service, on the real Firebase SDK, against the three emulators.

function createMemory() {
  const rows = new Map();
  return {
    dump: () => [...rows.values()].join(),
    getItem: (key) => rows.get(key) ?? null,
    setItem: (key, value) => rows.set(key, value),
    removeItem: (key) => rows.delete(key),
  };
}

function createPhone() {
  const keystore = createMemory();
  const device = { storage: createMemory(), secrets: createSecretStandIn(() => keystore) };
  return { keystore, device, launch: () => createDevForumService('127.0.0.1', device) };
}

async function signedInPhone() {
  const phone = createPhone();
  return { ...phone, member: await phone.launch().signIn('Ɖeɖe test') };
}

before(clearDatabase);

test('the session outlasts a kill, with its tokens in the keystore alone', async () => {
  const { keystore, device, launch, member } = await signedInPhone();
  assert.deepEqual([member.displayName, member.role], ['Ɖeɖe test', 'producer']);
  assert.match(keystore.dump(), /refreshToken/);
  assert.match(device.storage.dump(), /Ɖeɖe test/);
  assert.doesNotMatch(device.storage.dump(), /Token/);
  assert.deepEqual(await launch().getMember(), member);
});

test('signing in again, as after a lost answer, keeps the account and takes the new name', async () => {
  const { launch, member } = await signedInPhone();
  assert.deepEqual(await launch().signIn('Autre test'), { ...member, displayName: 'Autre test' });
});

test('sign-out makes no request and clears both stores; the next account is new', async (t) => {
  const { keystore, device, launch, member } = await signedInPhone();
  const forum = launch();
  await forum.getMember();
  const requests = t.mock.method(globalThis, 'fetch').mock;
  await forum.signOut();
  assert.deepEqual([requests.callCount(), keystore.dump(), device.storage.dump()], [0, '', '']);
  await assert.rejects(forum.listTopics({}), { code: 'forum/no-session' });
  assert.notEqual((await forum.signIn('Autre test')).id, member.id);
});

test('a keystore fault neither drops the account nor makes a new one', async (t) => {
  const { device, launch, member } = await signedInPhone();
  const forum = launch();
  const locked = t.mock.method(device.secrets, 'get', () => Promise.reject(new Error('Locked')));
  await assert.rejects(forum.getMember(), /Locked/);
  await assert.rejects(forum.signIn('Autre test'), /Locked/);
  locked.mock.restore();
  assert.deepEqual(await forum.getMember(), member);
});

test('an account that the server refuses for a while comes back', async () => {
  const { launch, member } = await signedInPhone();
  const forum = launch();
  await getAuth().updateUser(member.id, { disabled: true });
  await assert.rejects(forum.getMember(), { code: 'forum/no-session' });
  await getAuth().updateUser(member.id, { disabled: false });
  assert.deepEqual(await forum.getMember(), member);
});

test('tokens that the keychain kept from an earlier install are ignored', async () => {
  const { device, launch } = await signedInPhone();
  device.storage = createMemory();
  await assert.rejects(launch().getMember(), { code: 'forum/no-session' });
});

test('a 2 MB photo is served until the seeded advisor reports its post', async () => {
  assert.match(await seedForum(), new RegExp(SAMPLE_ADVISOR.displayName));
  const advisor = createPhone().launch();
  assert.equal((await advisor.signIn(SAMPLE_ADVISOR.displayName)).role, 'advisor');

  const forum = (await signedInPhone()).launch();
  const photo = await aPhoto(2 * 1024 * 1024);
  const { post } = await forum.createTopic(aTopic({ photo: photo.toString('base64') }));
  const response = await fetch(forum.locatePhoto(post.photoUrl));
  assert.equal(response.headers.get('content-type'), 'image/jpeg');
  assert.ok(photo.equals(Buffer.from(await response.arrayBuffer())));

  await advisor.reportPost({ postId: post.id });
  assert.equal((await fetch(forum.locatePhoto(post.photoUrl))).status, 404);
  await assert.rejects(forum.getTopic({ topicId: post.id }), { code: 'functions/not-found' });
  assert.equal((await forum.listTopics({ category: undefined })).topics.length, 3);
});

test('a call with no token is refused', async () => {
  const response = await fetch(`${functionsUrl('127.0.0.1')}/createTopic`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: aTopic() }),
  });
  assert.equal(response.status, 401);
});
