import { fetchTopics } from '../../../src/store/forum/readingThunks.js';
import {
  attachPhoto,
  dropDraft,
  queuePost,
  recoverPhoto,
} from '../../../src/store/forum/writingThunks.js';
import { aTopic, createForumPhone, wait } from './forumPhone.js';

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

const TWO_MB = 2 * 1024 * 1024;
const TOPIC = { category: 'crops', title: 'Titre', body: 'Texte' };
let phone;
const attach = () => phone.dispatch(attachPhoto('camera', { ...TOPIC, replacedId: null }));

function encodeTo(sizes) {
  for (const size of sizes) phone.photos.encode.mockResolvedValueOnce(String(size));
}

beforeEach(async () => {
  phone = await createForumPhone();
});

test('a photo is kept with the user’s files until its topic is sent', async () => {
  const { photoPath } = await attach();
  await phone.setOnline(false);
  await phone.dispatch(queuePost({ ...TOPIC, photoPath }));
  expect(await phone.disk.keys()).toEqual([expect.stringMatching(/^personal\//)]);
  await phone.setOnline(true);
  expect(phone.forum.createTopic.mock.calls).toMatchObject([[{ photo: 'AAAA' }]]);
  expect(await phone.disk.keys()).toEqual([]);
});

test.each([[[300000]], [[300001, 200000]], [[9e6, 5e6, TWO_MB]]])(
  'a photo that encodes to %j bytes is kept at the last of them',
  async (sizes) => {
    encodeTo(sizes);
    await attach();
    expect(await phone.files.folderSize('personal')).toBe(sizes.at(-1));
    expect(phone.photos.clearOriginals).toHaveBeenCalledTimes(1);
  },
);

test('a photo still over 2 MB is refused and leaves no file', async () => {
  encodeTo([9e6, 5e6, TWO_MB + 1]);
  await expect(attach()).rejects.toThrow('over 2 MB');
  expect(phone.photos.clearOriginals).toHaveBeenCalledTimes(1);
  expect(await phone.disk.keys()).toEqual([]);
});

test('when the camera is refused, the topic goes as text', async () => {
  phone.photos.pick.mockResolvedValue({ isRefused: true });
  expect(await attach()).toEqual({ isRefused: true });
  await phone.dispatch(queuePost({ ...TOPIC, photoPath: null }));
  await wait();
  expect(phone.forum.createTopic.mock.calls).toMatchObject([[{ ...TOPIC, photo: null }]]);
  expect(phone.state().draft).toBeNull();
});

test('after a kill with the camera open, the draft and its photo come back', async () => {
  phone.photos.pick.mockReturnValue(new Promise(() => {}));
  attach();
  await wait();
  await phone.restart();
  phone.photos.recover = async () => '5';
  const { photoPath } = await phone.dispatch(recoverPhoto());
  expect(phone.state().draft).toMatchObject({ ...TOPIC, photoPath });
  expect(await phone.files.size(photoPath)).toBe(5);

  await phone.dispatch(dropDraft(null));
  expect([phone.state().draft, await phone.disk.keys()]).toEqual([null, []]);
});

test('a topic whose photo has gone is marked failed, not sent without it', async () => {
  await phone.dispatch(queuePost({ ...TOPIC, photoPath: 'personal/forum/gone.jpg' }));
  await wait();
  expect(phone.state().outbox).toMatchObject([{ syncState: 'failed', trouble: 'photo' }]);
});

test('a queued topic that a list shows to have arrived frees its photo', async () => {
  phone.forum.createTopic.mockReturnValue(new Promise(() => {}));
  await phone.dispatch(queuePost({ ...TOPIC, ...(await attach()) }));
  const [{ clientId }] = phone.state().outbox;
  phone.forum.listTopics.mockResolvedValue({ topics: [aTopic(1, { clientId })], cursor: null });
  await phone.dispatch(fetchTopics({ query: '' }));
  expect([phone.state().outbox, await phone.disk.keys()]).toEqual([[], []]);
});
