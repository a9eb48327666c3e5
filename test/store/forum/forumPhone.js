import { watchDevice } from '../../../src/store/device/deviceThunks.js';
import { signIn } from '../../../src/store/forum/accountThunks.js';
import { createTestPhone } from '../../support/testPhone.js';

const at = (minute) => new Date(Date.UTC(2027, 2, 15, 0, minute)).toISOString();

export const aTopic = (minute, fields) => ({
  id: `t${minute}`,
  category: 'crops',
  title: `Sujet ${minute}`,
  createdAt: at(minute),
  replyCount: 0,
  ...fields,
});

export const aPost = (minute, fields) => ({
  id: `p${minute}`,
  body: `Texte ${minute}`,
  createdAt: at(minute),
  ...fields,
});

export const failure = (code) => Object.assign(new Error(code), { code: `functions/${code}` });

/** Lets `ms` of fake time pass, and every pending promise and file read end. */
export async function wait(ms = 0) {
  await jest.advanceTimersByTimeAsync(ms);
  for (let turn = 0; turn < 10; turn += 1) await jest.advanceTimersByTimeAsync(0);
}

/** A signed-in phone, whose forum keeps one post a clientId. A picked photo's uri is its size. */
export async function createForumPhone() {
  const saved = new Map();
  async function save({ clientId, topicId, revision = 0, ...fields }) {
    const stored = saved.get(clientId);
    if (!stored || revision > stored.revision) {
      const text = { ...stored, ...fields, clientId, revision, isMine: true };
      saved.set(clientId, aPost(900 + saved.size, text));
    }
    const post = saved.get(clientId);
    return { topic: aTopic(1, { id: topicId ?? post.id }), post };
  }

  let notify;
  const phone = createTestPhone({
    request: async (uri) => ({ arrayBuffer: async () => Buffer.alloc(Number(uri)) }),
    network: { watch: (listener) => (notify = listener) },
    photos: {
      pick: jest.fn(async () => ({ uri: '3' })),
      encode: jest.fn(async (uri) => uri),
      clearOriginals: jest.fn(async () => {}),
    },
    forum: {
      signIn: async (displayName) => ({ id: 'me', displayName, role: 'producer' }),
      signOut: jest.fn(),
      createPost: jest.fn(save),
      createTopic: jest.fn(save),
      reportPost: jest.fn(),
      listTopics: jest.fn(),
      getTopic: jest.fn(),
    },
  });

  Object.assign(phone, phone.services, {
    save,
    sentBodies: () => [...saved.values()].map(({ body }) => body),
    state: () => phone.store.getState().forum,
    dispatch: (action) => phone.store.dispatch(action),
    setOnline(isOnline) {
      notify(isOnline);
      return wait();
    },
    async restart(slices) {
      jest.clearAllTimers();
      phone.store = await phone.launch(slices);
      phone.dispatch(watchDevice());
    },
  });
  await phone.restart();
  await phone.dispatch(signIn('Membre test'));
  await phone.setOnline(true);
  return phone;
}
