import assert from 'node:assert/strict';
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { test } from 'node:test';
import fc from 'fast-check';
import { listFiles, writeWhole } from '../../backoffice/content/files.js';
import { localeFile } from '../../backoffice/content/loadContent.js';
import { decodeAudio } from '../../backoffice/narration/ffmpeg.js';
import { SOUND } from '../../backoffice/narration/sound.js';
import { findUnfinished, MAX_TEXT_LENGTH } from '../../backoffice/studio/page/rules.js';
import { startStudio } from '../../backoffice/studio/server.js';
import { findLookAlikes, tidyText } from '../../backoffice/translations/letters.js';
import { readTranslations } from '../../backoffice/translations/translationFiles.js';
import { createWorkspace, editYaml, SEED_LESSON } from '../support/sampleContent.js';
import { toneWav } from '../support/tones.js';

const COMMAND = 'backoffice/commands/studio.js';
const S1 = 'ee/rice-seed/s1';
const ENTRY = { french: 'Le riz lève mal.', text: 'Mɔlu la memie o.', status: 'approved' };

async function openStudio(t) {
  const workspace = createWorkspace();
  writeWhole(localeFile(workspace.appDir, 'fr'), '{ "home": { "hello": "Bonjour {{name}}" } }');
  const { url, close } = await startStudio(workspace);
  t.after(close);
  const get = (address) => fetch(`${url}/api/${address}`);
  const put = (address, type, body) =>
    fetch(`${url}/api/${address}`, { method: 'PUT', headers: { 'Content-Type': type }, body });
  const read = async (address) => (await get(address)).json();
  return {
    ...workspace,
    url,
    get,
    read,
    line: async (key) => (await read('ee/rice-seed')).lines.find((line) => line.key === key),
    write: (change, place = S1) =>
      put(`${place}/text`, 'application/json', JSON.stringify({ ...ENTRY, ...change })),
    record: ({ text = ENTRY.text, audio = toneWav(), place = S1 } = {}) =>
      put(`${place}/take?${new URLSearchParams({ text })}`, 'audio/wav', audio),
    listWritten: () =>
      listFiles(workspace.root).filter((name) => /translations|recordings/.test(name)),
  };
}

async function assertRefused(pending, status, message = /./) {
  const response = await pending;
  assert.equal(response.status, status);
  assert.match((await response.json()).message, message);
}

test('counts what is left, and offers only spoken texts in French', async (t) => {
  const studio = await openStudio(t);
  const count = async (language, id) => {
    const unit = (await studio.read(language)).find((item) => item.id === id);
    return [unit.total, unit.toApprove, unit.toRecord, unit.finished];
  };
  assert.deepEqual(await count('ee', 'rice-seed'), [21, 21, 18, 0]);
  await studio.write();
  await studio.record();
  assert.deepEqual(await count('ee', 'rice-seed'), [21, 20, 17, 1]);
  assert.deepEqual(await count('kbp', 'rice-seed'), [21, 21, 18, 0]);
  assert.deepEqual(await count('kbp', 'interface'), [1, 1, 0, 0]);
  await studio.record({ place: 'fr/rice-seed/s1', text: ENTRY.french });
  assert.deepEqual(await count('fr', 'rice-seed'), [18, 0, 17, 1]);
  assert.deepEqual(await count('fr', 'course-rice'), [0, 0, 0, 0]);
});

test('a line has its picture, its question and the safety draft that the app hides', async (t) => {
  const studio = await openStudio(t);
  await studio.write(
    { french: 'Je la cuis.', text: 'Meɖae.', status: 'draft' },
    'ee/rice-seed/q1.a',
  );
  const { text, isSafety, question } = await studio.line('q1.a');
  assert.deepEqual(
    [text, isSafety, question],
    ['Meɖae.', true, 'Il reste de la semence. Que faites-vous ?'],
  );
  assert.equal((await studio.line('q1.prompt')).question, null);
  assert.equal((await studio.get(`${S1}/picture`)).headers.get('content-type'), 'image/webp');
  await assertRefused(studio.get('ee/rice-seed/q1.a/picture'), 404);
});

test('pasted text is stored as clean text would be', async (t) => {
  const studio = await openStudio(t);
  await studio.write({ text: '\uFEFF \u00D0e  m\u037Blu\u200B\r\nƒa\u0303\te\u00A0! ' });
  assert.deepEqual(readTranslations(studio.contentDir, 'ee', 'rice-seed').entries.get('s1'), {
    fr: ENTRY.french,
    text: 'Ɖe mɔlu ƒ\u00E3 e\u00A0!',
    status: 'approved',
  });
});

test('tidied text is one composed line with no look-alike, and tidying it again changes nothing', () => {
  const unit = fc.constantFrom(
    ...'anɔ \n\t\0\u00A0\u200B\uFEFF\u0303\u0304\u0301\u03B5\u03AD\u00D0',
  );
  const isTidy = (typed) => {
    const text = tidyText(typed);
    assert.equal(tidyText(text), text);
    assert.equal(text.normalize('NFC'), text);
    assert.deepEqual(findLookAlikes(text), []);
    assert.doesNotMatch(text, /\p{C}|\s\s|^\s|\s$/u);
  };
  fc.assert(fc.property(fc.string({ unit }), isTidy), { seed: 5, numRuns: 500 });
});

test('jumping to the next unfinished line visits each of them once a round', () => {
  const visitsAll = (states) => {
    const lines = states.map((state) => ({ state, take: null }));
    const wanted = [...states.keys()].filter((index) => states[index] !== 'approved');
    let at = -1;
    assert.deepEqual(
      wanted.map(() => (at = findUnfinished(lines, at))),
      wanted,
    );
    assert.equal(findUnfinished(lines, at), wanted[0] ?? -1);
  };
  const states = fc.array(fc.constantFrom('approved', 'draft', 'stale', 'missing'));
  fc.assert(fc.property(states, visitsAll), { seed: 5 });
});

test('a text that would fail the content check is refused, and nothing is written', async (t) => {
  const { write, listWritten } = await openStudio(t);
  const sacks = { french: 'Vous perdez 2 sacs.', text: 'Kotoku 3.', status: 'draft' };
  await assertRefused(write(sacks, 'ee/rice-seed/s2'), 422, /français : 2\. Dans votre texte : 3/);
  const hello = { french: 'Bonjour {{name}}', text: 'Ŋdi {{ŋkɔ}}' };
  await assertRefused(write(hello, 'ee/interface/home.hello'), 422, /accolades/);
  await assertRefused(write({ text: ' \n\u200B' }), 422, /Écrivez/);
  await assertRefused(write({ text: 'a'.repeat(MAX_TEXT_LENGTH + 1) }), 422, /1000 caractères/);
  await assertRefused(write({ text: 'a'.repeat(40000) }), 413, /trop long/);
  await assertRefused(write({ text: ['a'] }), 400);
  await assertRefused(write({ status: 'perfect' }), 400);
  await assertRefused(write({}, 'fr/rice-seed/s1'), 403);
  for (const place of [
    'en/rice-seed/s1',
    '..%2Fee/rice-seed/s1',
    'ee/..%2Fx/s1',
    'ee/rice-seed/__proto__',
  ]) {
    await assertRefused(write({}, place), 404);
  }
  assert.deepEqual(listWritten(), []);
});

test('an edit after recording calls for a new take, of the new words', async (t) => {
  const studio = await openStudio(t);
  await studio.write();
  await studio.record();
  await studio.write({ text: 'Mɔlu la mie.' });
  assert.equal((await studio.line('s1')).take.state, 'stale');
  await assertRefused(studio.record(), 409, /a changé/);
  await studio.record({ text: 'Mɔlu la mie.' });
  assert.equal((await studio.line('s1')).take.state, 'good');
});

test('French edited while the studio runs is not approved unseen', async (t) => {
  const studio = await openStudio(t);
  await studio.write();
  await studio.record();
  editYaml(studio.contentDir, SEED_LESSON, ({ cards }) => (cards[0].sentences.s1 = 'Il lève peu.'));
  await assertRefused(studio.write(), 409);
  await assertRefused(studio.record(), 422);
  const { state, formerFrench, take } = await studio.line('s1');
  assert.deepEqual([state, formerFrench, take.state], ['stale', ENTRY.french, 'stale']);
  const approved = await (await studio.write({ french: 'Il lève peu.' })).json();
  assert.deepEqual([approved.state, approved.take.state], ['approved', 'good']);
});

test('a silent, broken or oversized take leaves the last one, and a clipped one is flagged', async (t) => {
  const studio = await openStudio(t);
  await assertRefused(studio.record(), 422);
  await assertRefused(studio.record({ place: 'fr/rice-seed/alt.sack', text: 'Un sac.' }), 422);
  await studio.write();
  const { line } = await (await studio.record()).json();
  const silent = await studio.record({ audio: toneWav({ level: 0 }) });
  assert.deepEqual(await silent.json(), { isSilent: true, line });
  await assertRefused(studio.record({ audio: Buffer.from('not sound') }), 422);
  await assertRefused(studio.record({ audio: Buffer.alloc(0) }), 400);
  await assertRefused(studio.record({ audio: Buffer.alloc(13 * 2 ** 20) }), 413);
  assert.deepEqual(await studio.line('s1'), line);
  await studio.record({ audio: toneWav({ level: 3 }) });
  assert.equal((await studio.line('s1')).take.state, 'clipped');
});

test('a take is kept without the silence round it, in under 200 kB a minute', async (t) => {
  const studio = await openStudio(t);
  await studio.write();
  await studio.record({ audio: toneWav({ seconds: 6, padSeconds: 3 }) });
  const take = Buffer.from(await (await studio.get(`${S1}/take`)).arrayBuffer());
  assert.equal(Math.round((await decodeAudio(take)).length / SOUND.sampleRate), 6);
  assert.ok(take.length < 20000, `${take.length} bytes`);
});

test('a translation file with a slip is named, and never overwritten', async (t) => {
  const studio = await openStudio(t);
  const file = path.join(studio.contentDir, 'translations/ee/rice-seed.yaml');
  writeWhole(file, 's1: [');
  const damaged = (await studio.read('ee')).filter(({ isDamaged }) => isDamaged);
  assert.deepEqual(
    damaged.map(({ id }) => id),
    ['rice-seed'],
  );
  assert.match((await (await studio.write()).json()).detail, /rice-seed\.yaml:1/);
  assert.equal(fs.readFileSync(file, 'utf8'), 's1: [');
});

test('answers only its own page', async (t) => {
  const studio = await openStudio(t);
  const { port } = new URL(studio.url);
  const statusWith = async (headers) => {
    const options = { method: 'PUT', headers: { 'Content-Type': 'application/json', ...headers } };
    const request = http.request(`${studio.url}/api/${S1}/text`, options);
    const [response] = await once(request.end(JSON.stringify(ENTRY)), 'response');
    return response.resume().statusCode;
  };
  assert.equal(await statusWith({ Host: `other.invalid:${port}` }), 403);
  for (const Origin of ['http://other.invalid', 'http://127.0.0.1', 'null']) {
    assert.equal(await statusWith({ Origin }), 403);
  }
  assert.deepEqual(studio.listWritten(), []);
  assert.equal(await statusWith({ Origin: studio.url }), 200);
  assert.equal(await statusWith({ Host: `localhost:${port}` }), 200);
  assert.equal((await fetch(`${studio.url}/translations/localize.js`)).status, 404);
});

test('the command serves the given folder on loopback, and explains a bad port', async (t) => {
  const args = [COMMAND, '--content', createWorkspace().contentDir, '--port'];
  const child = spawn(process.execPath, [...args, '0']);
  t.after(() => child.kill());
  const [output] = await Promise.race([once(child.stdout, 'data'), once(child, 'exit')]);
  const [url, port] = String(output).match(/http:\/\/127\.0\.0\.1:(\d+)/);
  assert.equal((await (await fetch(`${url}/api/fr/rice-water`)).json()).title, 'Arroser');
  for (const [value, message] of [
    [port, /EADDRINUSE.*--port/],
    ['many', /--port takes/],
  ]) {
    const { status, stderr } = spawnSync(process.execPath, [...args, value], { encoding: 'utf8' });
    assert.equal(status, 1);
    assert.match(stderr, message);
  }
});
