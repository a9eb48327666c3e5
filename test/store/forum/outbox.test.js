import fc from 'fast-check';
import { signOut } from '../../../src/store/forum/accountThunks.js';
import { fetchThread } from '../../../src/store/forum/readingThunks.js';
import {
  attachPhoto,
  discardPost,
  queuePost,
  reportPost,
  resendPost,
} from '../../../src/store/forum/writingThunks.js';
import { localDataErased, selectIsOpen } from '../../../src/store/persistence/persistenceThunks.js';
import { LAUNCH_SLICES } from '../../../src/store/persistence/storedSlices.js';
import { createForumPhone, failure, wait } from './forumPhone.js';

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

const HOUR = 3600000;
let phone;
const reply = (body, replacedId) =>
  phone.dispatch(queuePost({ topicId: 't1', title: 'Sujet', body }, replacedId));

beforeEach(async () => {
  phone = await createForumPhone();
});

test('posts written offline outlast a kill, and go out in order with no forum screen open', async () => {
  await phone.setOnline(false);
  await reply('un');
  await phone.dispatch(
    queuePost({ category: 'crops', title: 'Titre', body: 'deux', photoPath: null }),
  );
  await reply('trois');
  await wait(HOUR);
  expect(phone.forum.createPost).not.toHaveBeenCalled();
  expect(phone.state().outbox.map(({ failures }) => failures)).toEqual([0, 0, 0]);

  await phone.restart(LAUNCH_SLICES);
  await phone.setOnline(true);
  expect(phone.sentBodies()).toEqual(['un', 'deux', 'trois']);
  expect(phone.state().outbox).toEqual([]);
});

test('with nothing queued, a launch does not read the forum’s state', async () => {
  await reply('un');
  await wait();
  await phone.restart(LAUNCH_SLICES);
  await phone.setOnline(true);
  expect(selectIsOpen(phone.store.getState(), 'forum')).toBe(false);
});

test('a post holds back later ones until its third failure, and is then marked failed', async () => {
  for (let count = 0; count < 3; count += 1)
    phone.forum.createPost.mockRejectedValueOnce(failure('internal'));
  await reply('un');
  await reply('deux');
  await wait(34000);
  expect(phone.state().outbox).toMatchObject([
    { syncState: 'queued', failures: 2 },
    { failures: 0 },
  ]);
  await wait(HOUR);
  expect(phone.state().outbox).toMatchObject([{ body: 'un', syncState: 'failed', failures: 3 }]);
  expect(phone.sentBodies()).toEqual(['deux']);
});

test('a reply to a hidden topic fails at once, and can be discarded', async () => {
  phone.forum.createPost.mockRejectedValue(failure('not-found'));
  await reply('un');
  await wait();
  const [item] = phone.state().outbox;
  expect(item).toMatchObject({ syncState: 'failed', trouble: 'gone' });
  await phone.dispatch(discardPost(item.clientId));
  expect(phone.state().outbox).toEqual([]);
});

test('calls cut short by the loss of the connection use none of the three attempts', async () => {
  let cut;
  phone.forum.createPost.mockImplementation(() => new Promise((resolve, reject) => (cut = reject)));
  await reply('un');
  for (let count = 0; count < 5; count += 1) {
    await phone.setOnline(false);
    cut(failure('internal'));
    await phone.setOnline(true);
  }
  expect(phone.forum.createPost).toHaveBeenCalledTimes(6);
  expect(phone.state().outbox).toMatchObject([{ syncState: 'queued', failures: 0 }]);
});

describe('a failed post that had in fact arrived', () => {
  let item;

  async function readThread() {
    const { topic, post } = await phone.save(item);
    phone.forum.getTopic.mockResolvedValue({ topic, posts: [post], cursor: null });
    await phone.dispatch(fetchThread('t1'));
  }

  async function replyUnanswered(...args) {
    phone.forum.createPost.mockImplementation((post) =>
      phone.save(post).then(() => Promise.reject(failure('internal'))),
    );
    await reply(...args);
    await wait(HOUR);
    phone.forum.createPost.mockImplementation(phone.save);
    [item] = phone.state().outbox;
  }

  async function expectOnePost(body) {
    await phone.setOnline(true);
    const { outbox, threads } = phone.state();
    expect([phone.sentBodies(), threads.t1.posts, outbox]).toMatchObject([[body], [{ body }], []]);
  }

  beforeEach(() => replyUnanswered('un'));

  test.each([
    ['resent', () => phone.dispatch(resendPost(item)), 'un'],
    ['saved unchanged', () => reply('un', item.clientId), 'un'],
    ['corrected', () => reply('une', item.clientId), 'une'],
  ])('is one post once %s', async (name, act, body) => {
    await act();
    await expectOnePost(body);
  });

  test('keeps its queued correction when the topic shows its first text', async () => {
    await phone.setOnline(false);
    await reply('une', item.clientId);
    await readThread();
    await expectOnePost('une');
  });

  test('takes a correction that was being typed when the topic showed it', async () => {
    await replyUnanswered('une', item.clientId);
    await readThread();
    expect(phone.state().outbox).toEqual([]);
    await reply('deux', item.clientId);
    await expectOnePost('deux');
  });

  test('takes a correction made while it is being sent again', async () => {
    let answer;
    phone.forum.createPost.mockImplementationOnce(
      (post) => new Promise((resolve) => (answer = () => resolve(phone.save(post)))),
    );
    await phone.dispatch(resendPost(item));
    await reply('une', item.clientId);
    answer();
    await expectOnePost('une');
  });
});

test('a post that cannot be stored is refused, and never sent', async () => {
  phone.faults.isStorageFull = true;
  await expect(reply('un')).rejects.toThrow('full');
  await wait(HOUR);
  expect([phone.sentBodies(), phone.state().outbox]).toEqual([[], []]);
});

test('a report hides at once, and is tried again when the connection returns', async () => {
  phone.forum.reportPost.mockRejectedValueOnce(failure('internal'));
  await phone.dispatch(reportPost('p1'));
  await wait();
  expect(phone.state()).toMatchObject({ reportedIds: ['p1'], unsentReports: ['p1'] });
  await phone.restart(LAUNCH_SLICES);
  await phone.setOnline(true);
  expect(phone.state()).toMatchObject({ reportedIds: ['p1'], unsentReports: [] });
});

test('erasing empties the cache and the queue, even of a post in flight, and keeps the member', async () => {
  await reply('un');
  let answer;
  phone.forum.createPost.mockImplementation(
    (post) => new Promise((resolve) => (answer = () => resolve(phone.save(post)))),
  );
  await reply('deux');
  await wait();
  phone.dispatch(localDataErased());
  answer();
  await wait();
  await phone.restart();
  const { topics, threads, outbox, member } = phone.state();
  expect([topics, threads, outbox, member.id]).toEqual([{}, {}, [], 'me']);
});

test('signing out drops the queue and its photos', async () => {
  await phone.setOnline(false);
  const { photoPath } = await phone.dispatch(attachPhoto('gallery', { replacedId: null }));
  await phone.dispatch(queuePost({ category: 'crops', title: 'Titre', body: 'un', photoPath }));
  await phone.dispatch(signOut());
  await phone.setOnline(true);
  await phone.restart();
  expect(phone.forum.signOut).toHaveBeenCalled();
  expect(phone.store.getState().settings.forumUserId).toBeNull();
  expect([phone.sentBodies(), phone.state().outbox, await phone.disk.keys()]).toEqual([[], [], []]);
});

test('through any run of kills, outages and lost answers, each post arrives once or is kept as failed', async () => {
  const steps = fc.array(fc.constantFrom('write', 'write', 'offline', 'online', 'kill', 'wait'), {
    maxLength: 14,
  });
  const outcomes = fc.array(fc.constantFrom('sent', 'lost', 'refused'), { maxLength: 10 });
  const property = fc.asyncProperty(steps, outcomes, async (script, fates) => {
    phone = await createForumPhone();
    const pending = [...fates];
    phone.forum.createPost.mockImplementation(async (post) => {
      const fate = pending.shift() ?? 'sent';
      const answer = fate !== 'refused' && (await phone.save(post));
      if (fate !== 'sent') throw failure('internal');
      return answer;
    });
    const written = [];
    const actions = {
      write: () => reply(written[written.push(`m${10 + written.length}`) - 1]),
      offline: () => phone.setOnline(false),
      online: () => phone.setOnline(true),
      kill: () => phone.restart(),
      wait: () => wait(6000),
    };
    for (const step of script) await actions[step]().then(() => wait());
    await phone.setOnline(true);
    await wait(HOUR);

    const sent = phone.sentBodies();
    const { outbox } = phone.state();
    expect(sent).toEqual([...new Set(sent)].sort());
    expect(outbox.filter(({ failures }) => failures !== 3)).toEqual([]);
    expect(new Set([...sent, ...outbox.map(({ body }) => body)])).toEqual(new Set(written));
  });
  await fc.assert(property, { numRuns: 40 });
});
