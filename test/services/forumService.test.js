import { createForumService } from '../../src/services/forumService.js';

// Firebase's React Native build, which no browser or emulator test runs, over a fake of `fetch`.
// Jest loads no ES modules, so it is pointed at the same code in CommonJS.
jest.mock('@firebase/util', () => require('../../node_modules/@firebase/util/dist/index.cjs.js'));
jest.mock('firebase/app', () => require('@firebase/app'));
jest.mock('firebase/auth', () => require('@firebase/auth'));
jest.mock('firebase/functions', () =>
  require('../../node_modules/@firebase/functions/dist/index.cjs.js'),
);

const SETTINGS = { apiKey: 'key', projectId: 'nuku', functionsUrl: 'https://functions.test' };
const MEMBER = { id: 'u1' };
const ANSWERS = {
  'accounts:signUp': { localId: 'u1', idToken: 'nameless', refreshToken: 'r', expiresIn: '3600' },
  'accounts:lookup': { users: [{ localId: 'u1' }] },
  'accounts:update': { displayName: 'Nom' },
  token: { access_token: 'named', refresh_token: 'r', expires_in: '3600' },
  joinForum: { result: MEMBER },
  getMember: { result: MEMBER },
};

let device, requests, faults;
const launch = () => createForumService(SETTINGS, device);

function createStore() {
  const rows = new Map();
  return {
    get: async (key) => rows.get(key) ?? null,
    set: async (key, value) => void rows.set(key, value),
    remove: async (key) => void rows.delete(key),
  };
}

beforeEach(async () => {
  const { get, set, remove } = createStore();
  device = { secrets: createStore(), storage: { getItem: get, setItem: set, removeItem: remove } };
  [requests, faults] = [[], {}];
  global.fetch = async (address, { headers }) => {
    const { origin, pathname } = new URL(address);
    const name = pathname.split('/').pop();
    requests.push({ origin, name, token: headers.Authorization });
    return faults[name]
      ? { ok: false, status: 503, json: async () => ({ error: { message: faults[name] } }) }
      : { ok: true, status: 200, json: async () => ANSWERS[name] };
  };
  await launch().signIn('Nom');
});

test('signing in joins with a token that carries the name, and reaches only Firebase', () => {
  expect(requests.at(-1)).toMatchObject({ name: 'joinForum', token: 'Bearer named' });
  expect([...new Set(requests.map(({ origin }) => origin))]).toEqual([
    'https://identitytoolkit.googleapis.com',
    'https://securetoken.googleapis.com',
    SETTINGS.functionsUrl,
  ]);
});

test('the account outlasts a restart, and a server fault that makes Firebase drop it', async () => {
  const forum = launch();
  faults['accounts:lookup'] = 'BACKEND_ERROR';
  await expect(forum.getMember()).rejects.toMatchObject({ code: 'forum/no-session' });

  [requests, faults] = [[], {}];
  expect(await forum.getMember()).toEqual(MEMBER);
  expect(requests).toMatchObject([
    { name: 'accounts:lookup' },
    { name: 'getMember', token: 'Bearer named' },
  ]);
});

test('signing out needs no request, and leaves no account', async () => {
  requests = [];
  await launch().signOut();
  await expect(launch().getMember()).rejects.toMatchObject({ code: 'forum/no-session' });
  expect(requests).toEqual([]);
});
