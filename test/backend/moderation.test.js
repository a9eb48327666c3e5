import { aPhoto, aTopic, clearDatabase, newMember, times } from './support/forum.js';
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { beforeEach, test } from 'node:test';
import { members } from '../../backend/config/database.js';
import { findPhoto } from '../../backend/models/photos.js';

const runCommand = (args, env) =>
  spawnSync('node', ['backoffice/commands/forum.js', ...args], {
    encoding: 'utf8',
    env: { ...process.env, ...env },
  });

function command(...args) {
  const { status, stdout, stderr } = runCommand(args);
  assert.equal(status, 0, stderr);
  return stdout;
}

let author, reader, reporters, topic, reply;
const bodies = async (member) => (await member.read(topic.id)).posts.map(({ body }) => body);
const reportAll = (id) => Promise.all(reporters.map((reporter) => reporter.report(id)));

beforeEach(async () => {
  await clearDatabase();
  [author, reader, ...reporters] = await times(5, () => newMember());
  topic = await reader.ask({ body: 'Question' });
  reply = await author.reply(topic.id, { body: 'Arnaque' });
});

test('a report hides a post for its reporter, and three different reporters for everyone', async () => {
  for (const at of [0, 0, 0, 1]) await reporters[at].report(reply.id);
  assert.deepEqual(await bodies(reporters[0]), ['Question']);
  assert.deepEqual(await bodies(reader), ['Question', 'Arnaque']);

  await reporters[2].report(reply.id);
  await (await newMember()).report(reply.id);
  assert.deepEqual([await bodies(reader), await bodies(author)], [['Question'], ['Question']]);
  assert.equal((await reader.read(topic.id)).topic.replyCount, 0);
  assert.deepEqual(await reader.titles({ filter: 'unanswered' }), [topic.title]);
});

test('producers alone do not hide an advisor’s post, and one advisor hides any', async () => {
  const [advisor, colleague] = await times(2, () => newMember({ role: 'advisor' }));
  const advice = await advisor.reply(topic.id, { body: 'Conseil' });
  await reportAll(advice.id);
  await advisor.report(reply.id);
  assert.deepEqual(await bodies(reader), ['Question', 'Conseil']);
  await colleague.report(advice.id);
  assert.deepEqual(await bodies(reader), ['Question']);
});

test('a hidden first post takes its topic, text and photo out of every answer', async () => {
  const request = aTopic({ title: 'Argent facile', photo: (await aPhoto()).toString('base64') });
  const { id } = await author.ask(request);
  await reporters[0].report(id);
  assert.deepEqual(await reporters[0].titles(), [topic.title]);
  assert.deepEqual(await reader.titles({ query: 'argent' }), ['Argent facile']);

  await reportAll(id);
  assert.deepEqual(await reader.titles(), [topic.title]);
  assert.deepEqual(await reader.titles({ query: 'argent' }), []);
  assert.deepEqual(await author.titles({ filter: 'mine' }), []);
  assert.deepEqual(await author.call('createTopic', request), { topic: null, post: null });
  assert.equal(await findPhoto(id), null);
  await assert.rejects(reader.read(id), { code: 'not-found' });
  await assert.rejects(reader.reply(id), { code: 'not-found' });
});

test('a moderator lists, restores and hides a post, and its old reporters cannot undo that', async () => {
  await reportAll(reply.id);
  assert.match(
    command('reports'),
    new RegExp(`${reply.id}  hidden  open reports: 3\n.*\n  Arnaque`),
  );

  command('restore', reply.id);
  command('restore', reply.id);
  await reportAll(reply.id);
  assert.deepEqual(await bodies(reader), ['Question', 'Arnaque']);
  assert.equal((await reader.read(topic.id)).topic.replyCount, 1);
  assert.equal(command('reports'), 'None.\n');

  command('hide', topic.id);
  assert.deepEqual(await reader.titles(), []);
  assert.match(command('hidden'), new RegExp(topic.id));
});

test('the advisor role is granted and revoked by member code, however it is typed', async () => {
  assert.match(author.code, /^[0-9A-Z]{4}-[0-9A-Z]{4}$/);
  await members.doc(author.id).update({ code: 'K0M1-9QXD' });
  command('grant', 'koml', '9qxd');
  assert.equal((await author.reply(topic.id)).authorRole, 'advisor');
  assert.equal(command('advisors'), `K0M1-9QXD  advisor   ${author.id}  Membre test\n`);
  command('revoke', 'K0M1-9QXD');
  assert.equal((await author.reply(topic.id)).authorRole, 'producer');
});

test('a code that two members share grants nothing, and the account id settles it', async () => {
  await members.doc(reader.id).update({ code: author.code });
  assert.match(runCommand(['grant', author.code]).stderr, /Several members/);
  assert.equal(command('advisors'), 'None.\n');
  assert.match(command('grant', reader.id), new RegExp(`advisor +${reader.id}`));
});

test('the member list is bounded, and prints names as plain text', async () => {
  const newest = await newMember();
  await members.doc(newest.id).update({ displayName: 'A\u001b[2J\nB' });
  assert.match(command('members', '--limit', '1'), /^.* A \[2J B\nThere are more than 1\..*\n$/);
});

test('a wrong command says what is wrong', () => {
  const cases = [
    [['grant'], /^Usage/],
    [['grant', 'ZZZZ-ZZZZ'], /^No member has the code/],
    [['hide', 'a/b'], /^No post has the id/],
    [['members', '--limit', 'all'], /^--limit takes/],
    [['members'], /^Set GOOGLE_CLOUD_PROJECT/, { GOOGLE_CLOUD_PROJECT: '' }],
  ];
  for (const [args, message, env] of cases) {
    const { status, stderr } = runCommand(args, env);
    assert.equal(status, 1);
    assert.match(stderr, message);
  }
});
