import fc from 'fast-check';
import {
  CACHED_CHARACTERS,
  CACHED_THREADS,
  CACHED_TOPICS,
} from '../../../src/domain/forum/cache.js';
import { listTopics } from '../../../src/domain/forum/topicList.js';
import { forumSlice, threadReceived, topicsReceived } from '../../../src/store/forum/forumSlice.js';
import { fetchThread, fetchTopics } from '../../../src/store/forum/readingThunks.js';
import { queuePost } from '../../../src/store/forum/writingThunks.js';
import { sumBy } from '../../../src/utils/lists.js';
import { aPost, aTopic, createForumPhone, failure, wait } from './forumPhone.js';

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

const ALL = { category: null, filter: 'all', query: '' };
let phone;
const cachedIds = (search) => listTopics(phone.state(), { ...ALL, ...search }).map(({ id }) => id);
const bodies = () => phone.state().threads.t1.posts.map(({ body }) => body);
const reply = (body) =>
  phone.dispatch(queuePost({ topicId: 't1', title: '', body })).then(() => wait());

function receiveList(topics, cursor = null, search) {
  phone.forum.listTopics.mockResolvedValue({ topics, cursor });
  return phone.dispatch(fetchTopics({ ...ALL, ...search }));
}

function receiveThread(posts, cursor = null, after) {
  phone.forum.getTopic.mockResolvedValue({ topic: aTopic(1), posts, cursor });
  return phone.dispatch(fetchThread('t1', after));
}

beforeEach(async () => {
  phone = await createForumPhone();
});

test('after a kill, cached topics can be searched and filtered', async () => {
  await receiveList([
    aTopic(3, { title: 'Mɔlu ƒe ɖɔ', isMine: true }),
    aTopic(2, { category: 'finance', isAnswered: true }),
    aTopic(1),
  ]);
  await wait();
  await phone.restart();
  expect(cachedIds({ query: 'MOLU' })).toEqual(['t3']);
  expect(cachedIds({ filter: 'mine' })).toEqual(['t3']);
  expect(cachedIds({ filter: 'unanswered' })).toEqual(['t3', 't1']);
  expect(cachedIds({ category: 'finance' })).toEqual(['t2']);
});

test('a topic that the server stops listing leaves the cache, and returns if restored', async () => {
  const topics = [4, 3, 2, 1].map((minute) => aTopic(minute));
  await receiveList(topics);
  await receiveList([], null, { query: 'sujet' });
  await receiveList([], null, { category: 'finance' });
  await receiveList([topics[0], topics[2]], 'more');
  expect(cachedIds()).toEqual(['t4', 't2', 't1']);
  await receiveList(topics);
  expect(cachedIds()).toHaveLength(4);
});

test('a topic that has left Unanswered is not taken for hidden', async () => {
  await receiveThread([aPost(1)]);
  await receiveList([], null, { filter: 'unanswered' });
  expect([cachedIds(), bodies()]).toEqual([['t1'], ['Texte 1']]);
});

test('a hidden topic’s text leaves the phone', async () => {
  await receiveThread([aPost(1)]);
  phone.forum.getTopic.mockRejectedValue(failure('not-found'));
  await phone.dispatch(fetchThread('t1'));
  expect(JSON.stringify(phone.state())).not.toMatch(/Sujet|Texte/);
});

test('a refresh drops hidden posts, and keeps the member’s reply beyond the first page', async () => {
  await receiveThread([aPost(1), aPost(2), aPost(3, { isMine: true })], 'more');
  await reply('Le mien');
  await receiveThread([aPost(1), aPost(4)], 'more');
  await receiveThread([aPost(5)], 'more still', 'more');
  expect(bodies()).toEqual(['Texte 1', 'Texte 4', 'Texte 5', 'Le mien']);
});

test('a slow refresh does not drop a reply that was sent meanwhile', async () => {
  let answer;
  phone.forum.getTopic.mockReturnValue(new Promise((resolve) => (answer = resolve)));
  const refresh = phone.dispatch(fetchThread('t1'));
  await reply('Le mien');
  answer({ topic: aTopic(1), posts: [aPost(1)], cursor: null });
  await refresh;
  expect(bodies()).toEqual(['Texte 1', 'Le mien']);
});

test('a failed reply that the server shows is no longer failed', async () => {
  phone.forum.createPost.mockRejectedValue(failure('internal'));
  await reply('Le mien');
  await wait(60000);
  const [{ clientId, syncState }] = phone.state().outbox;
  await receiveThread([aPost(1, { isMine: true, clientId })]);
  expect([syncState, phone.state().outbox]).toEqual(['failed', []]);
});

test('the cache stays bounded, and keeps the thread being read and every thread’s topic', () => {
  const visits = fc.array(fc.constantFrom(0, 0, 1, 2), { minLength: 60, maxLength: 70 });
  const property = fc.property(visits, fc.integer({ min: 1, max: 15 }), (lengths, scale) => {
    let state;
    lengths.forEach((length, visit) => {
      const topics = Array.from({ length: 20 }, (_, at) => aTopic(visit * 20 + at));
      const posts = Array.from({ length: length * scale }, (_, at) =>
        aPost(at, { body: 'x'.repeat(4000) }),
      );
      state = forumSlice.reducer(state, topicsReceived({ topics, missingIds: [] }));
      state = forumSlice.reducer(
        state,
        threadReceived({ topic: topics[0], posts, cursor: null, staleIds: [] }),
      );

      const threads = Object.values(state.threads);
      const characters = sumBy(
        threads.flatMap((thread) => thread.posts),
        ({ body }) => body.length,
      );
      expect(state.threads[topics[0].id].posts).toHaveLength(posts.length);
      expect(threads.filter(({ id }) => !state.topics[id])).toEqual([]);
      expect(threads.length).toBeLessThanOrEqual(CACHED_THREADS);
      expect(characters).toBeLessThanOrEqual(CACHED_CHARACTERS);
      expect(Object.keys(state.topics).length).toBeLessThanOrEqual(CACHED_TOPICS);
    });
  });
  fc.assert(property, { numRuns: 6 });
});
