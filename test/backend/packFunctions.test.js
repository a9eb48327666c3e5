import './support/useEmulators.js';
import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { after, before, test } from 'node:test';
import { functionsUrl } from '../../dev/forum/emulatorSettings.js';
import { serve } from '../../dev/packServer.js';

const FOLDER = 'backend/packs';
const TEXT = JSON.stringify({ text: '0123456789'.repeat(500) });
const NAME = `${createHash('sha256').update(TEXT).digest('hex')}.json`;
const FILES = {
  [NAME]: TEXT,
  'index.json': '{ "packs": [{ "id": "opus" }] }',
  'index.aac.json': '{ "packs": [{ "id": "aac" }] }',
};

const get = (path, headers) => fetch(`${functionsUrl('127.0.0.1')}/${path}`, { headers });

// Packs that are already staged are left as they are.
const added = [FOLDER, ...Object.keys(FILES).map((name) => `${FOLDER}/${name}`)].filter(
  (path) => !existsSync(path),
);

before(() => {
  mkdirSync(FOLDER, { recursive: true });
  for (const [name, text] of Object.entries(FILES)) {
    if (added.includes(`${FOLDER}/${name}`)) writeFileSync(`${FOLDER}/${name}`, text);
  }
});

after(() => added.forEach((path) => rmSync(path, { recursive: true, force: true })));

test('listPacks gives the staged list for each audio format, with no sign-in', async () => {
  for (const [audio, index] of Object.entries({ opus: 'index.json', aac: 'index.aac.json' })) {
    const { packs } = JSON.parse(readFileSync(`${FOLDER}/${index}`, 'utf8'));
    const response = await get(`listPacks?audio=${audio}`);
    assert.deepEqual(await response.json(), { packs, filesUrl: 'packFiles/' });
  }
  assert.equal((await get('listPacks?audio=mp3')).status, 400);
});

test('packFiles serves a file uncompressed and immutable', async () => {
  const response = await get(`packFiles/${NAME}`, { 'Accept-Encoding': 'gzip' });
  assert.equal(await response.text(), TEXT);
  assert.equal(response.headers.get('content-encoding'), null);
  assert.match(response.headers.get('cache-control'), /immutable/);
});

test('packFiles honours Range', async () => {
  const response = await get(`packFiles/${NAME}`, { Range: 'bytes=4000-' });
  assert.equal(response.status, 206);
  assert.equal(
    response.headers.get('content-range'),
    `bytes 4000-${TEXT.length - 1}/${TEXT.length}`,
  );
  assert.equal(await response.text(), TEXT.slice(4000));
});

test('packFiles serves nothing but pack files', async () => {
  for (const name of ['index.json', '..%2Fpackage.json', `${'0'.repeat(64)}.json`]) {
    assert.equal((await get(`packFiles/${name}`)).status, 404);
  }
});

test('PACK_FILES_URL sends phones to a CDN', async (t) => {
  process.env.PACK_FILES_URL = 'https://cdn.example/packs/';
  const { listPacks } = await import('../../backend/index.js');
  const server = await serve((request, response) => listPacks(request, response));
  t.after(server.close);
  assert.equal((await (await fetch(server.url)).json()).filesUrl, 'https://cdn.example/packs/');
});
