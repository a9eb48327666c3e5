import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { listFiles, readJson, sha256 } from '../../backoffice/content/files.js';
import { buildPacks } from '../../backoffice/packs/buildPacks.js';
import { stagePacks } from '../../backoffice/packs/stagePacks.js';
import {
  createNarratedWorkspace,
  createWorkspace,
  editYaml,
  narrateWithTones,
  samplePicture,
  SEED_LESSON,
  TONE_VOICE,
  translateSample,
} from '../support/sampleContent.js';

const publish = (workspace) => buildPacks({ ...workspace, isStrict: true });
const published = await createNarratedWorkspace();
await publish(published);

function openPack({ outDir }, id, indexName = 'index.json') {
  const read = (name) => readJson(path.join(outDir, name));
  const entry = read(indexName).packs.find((pack) => pack.id === id);
  const manifest = read(entry.manifest.name);
  const [lesson] = read(manifest.content.modules[0].file).lessons;
  const lines = Object.fromEntries(
    lesson.cards.flatMap((card) => card.sentences).map((line) => [line.id, line]),
  );
  return { entry, manifest, lesson, lines, refs: [entry.manifest, ...manifest.files] };
}

const snapshot = (directory) =>
  listFiles(directory).map((name) => [name, sha256(fs.readFileSync(path.join(directory, name)))]);
const reword = ({ contentDir }) =>
  editYaml(
    contentDir,
    SEED_LESSON,
    (lesson) => (lesson.cards[0].sentences.s1 = 'Le riz sort très mal.'),
  );
const french = openPack(published, 'rice-fr');

test('each file matches its name, checksums and size', () => {
  for (const ref of french.refs) {
    const bytes = fs.readFileSync(path.join(published.outDir, ref.name));
    const md5 = createHash('md5').update(bytes).digest('hex');
    const name = sha256(bytes) + path.extname(ref.name);
    assert.deepEqual(ref, { name, size: bytes.length, md5, sha256: sha256(bytes) });
  }
  assert.equal(
    french.entry.sizeBytes,
    french.refs.reduce((sum, ref) => sum + ref.size, 0),
  );
  assert.equal(french.entry.checksum, french.entry.manifest.sha256);
});

test('a lesson carries its answers, pictures and cues', () => {
  const [first, second] = french.lesson.quiz;
  assert.equal(first.options[first.correctIndex], 'Je la mets sous clé.');
  assert.equal(second.lines.options[second.correctIndex].picture.alt, 'Un seau.');
  assert.deepEqual(Object.keys(french.lines.s1), ['id', 'text', 'cue']);
  assert.ok(french.lines.s9.cue[1] < french.lines.s3.cue[0]);
  assert.deepEqual(
    french.manifest.content.calendar.map((entry) => entry.fromDay),
    [-100, 0],
  );
});

test('two builds at once on one empty cache give the same bytes as before', async () => {
  const { root, contentDir } = createWorkspace(published);
  const outDirs = ['a', 'b'].map((name) => path.join(root, name));
  await Promise.all(
    outDirs.map((outDir) => publish({ contentDir, outDir, cacheDir: path.join(root, 'empty') })),
  );
  for (const outDir of outDirs) assert.deepEqual(snapshot(outDir), snapshot(published.outDir));
});

test('a build recovers when cached files have been deleted', async () => {
  const workspace = createWorkspace(published);
  await publish(workspace);
  for (const directory of [path.join(workspace.cacheDir, 'files'), workspace.outDir])
    fs.rmSync(directory, { recursive: true });
  await publish(workspace);
  assert.deepEqual(snapshot(workspace.outDir), snapshot(published.outDir));
});

test('rewording a sentence changes one track, its module file and the manifest', async () => {
  const workspace = createWorkspace(published);
  reword(workspace);
  await assert.rejects(publish(workspace), /rice-seed.yaml:2: The track fr\/rice-seed is stale/);
  await narrateWithTones(workspace);
  await publish(workspace);
  const { entry, manifest, lesson, refs } = openPack(workspace, 'rice-fr');
  const added = refs
    .map((ref) => ref.name)
    .filter((name) => !french.refs.some((ref) => ref.name === name));
  assert.deepEqual(
    new Set(added),
    new Set([entry.manifest.name, manifest.content.modules[0].file, lesson.audioPath]),
  );
  assert.equal(entry.version, 2);
});

test('a version rises with each change to that pack, and only then', async () => {
  const workspace = createWorkspace(published);
  const versions = async () =>
    (await publish(workspace)).packs.filter((pack) => pack.topic).map((pack) => pack.version);
  assert.deepEqual(await versions(), [1, 1, 1]);
  editYaml(workspace.contentDir, SEED_LESSON, (lesson) => lesson.references.push('Another.'));
  assert.deepEqual(await versions(), [1, 1, 1]);
  translateSample(workspace, 'ee', 'rice-seed', 'draft', ['s1']);
  assert.deepEqual(await versions(), [1, 2, 1]);
  fs.writeFileSync(
    path.join(workspace.contentDir, 'pictures/rice-seed/sack.svg'),
    samplePicture(36),
  );
  assert.deepEqual(await versions(), [2, 3, 2]);
  assert.deepEqual(await versions(), [2, 3, 2]);
});

test('a build that is not strict warns, offers the next version and leaves content/ alone', async () => {
  const workspace = createWorkspace(published);
  editYaml(
    workspace.contentDir,
    SEED_LESSON,
    (lesson) => (lesson.cards[0].sentences.s20 = 'Voyez.'),
  );
  fs.rmSync(path.join(workspace.contentDir, 'pictures/rice-seed/sack.svg'));
  const before = snapshot(workspace.contentDir);
  const warnings = [];
  await buildPacks({ ...workspace, warn: (message) => warnings.push(message) });
  const { entry, lesson, lines } = openPack(workspace, 'rice-fr');
  assert.deepEqual(
    [entry.version, lesson.audioPath, lines.s1.cue, lesson.cards[1].picture],
    [2, null, null, null],
  );
  assert.match(warnings.join('\n'), /is stale[^]*sack\.svg/);
  assert.deepEqual(snapshot(workspace.contentDir), before);
});

test('drafts come with their French and its track, and safety lines wait for approval', async () => {
  const workspace = createWorkspace(published);
  translateSample(workspace, 'ee', 'rice-seed', 'draft');
  translateSample(workspace, 'ee', 'rice-seed', 'approved', ['q1.a']);
  editYaml(
    workspace.contentDir,
    'translations/ee/rice-seed.yaml',
    (entries) => (entries.s2.fr = 'Avant.'),
  );
  await publish(workspace);
  const { entry, lesson, lines, refs } = openPack(workspace, 'rice-ee');
  assert.deepEqual(lines.s1, {
    ...french.lines.s1,
    text: 'ɖe Le riz lève mal.',
    french: 'Le riz lève mal.',
    isDraft: true,
  });
  assert.deepEqual(lines.s2, { ...french.lines.s2, isFallback: true });
  assert.deepEqual(lines.s4, { ...french.lines.s4, isFallback: true, isSafety: true });
  assert.deepEqual(lesson.quiz[0].options, [
    'ɖe Je la cuis.',
    ...french.lesson.quiz[0].options.slice(1),
  ]);
  assert.equal(lesson.frenchTitle, 'Trier la semence');
  assert.deepEqual([entry.textLanguage, entry.voiceLanguages, entry.isDraft], ['ee', ['fr'], true]);
  assert.ok(refs.some((ref) => ref.name === french.lesson.audioPath));
  assert.equal(openPack(workspace, 'rice-kbp').entry.textLanguage, 'fr');
});

test('an approved lesson plays its own track, with no draft label', async () => {
  const workspace = createWorkspace(published);
  translateSample(workspace, 'ee', 'rice-seed', 'approved', ['s1', 's4']);
  await narrateWithTones({ ...workspace, settings: { NUKU_VOICE_EE: TONE_VOICE } });
  await publish(workspace);
  const { entry, lesson, lines } = openPack(workspace, 'rice-ee');
  assert.deepEqual([lines.s1.french, lines.s1.isDraft], ['Le riz lève mal.', undefined]);
  assert.deepEqual(
    [lesson.voice.language, lesson.quizVoice.language, lesson.isDraft],
    ['ee', 'fr', false],
  );
  assert.deepEqual(entry.voiceLanguages, ['fr', 'ee']);
});

test('the outline has French beside each translated title, and the first step as picture', async () => {
  const workspace = createWorkspace(published);
  translateSample(workspace, 'kbp', 'course-rice', 'approved');
  translateSample(workspace, 'kbp', 'rice-seed', 'draft', ['title']);
  editYaml(workspace.contentDir, SEED_LESSON, (data) => (data.review = { status: 'approved' }));
  await publish(workspace);
  const { manifest, lesson } = openPack(workspace, 'rice-kbp');
  const [first, second] = manifest.content.modules;
  assert.deepEqual(
    [manifest.content, first, first.lessons[0], second.lessons[0]].map((item) => item.frenchTitle),
    ['Le riz', 'Préparer', 'Trier la semence', undefined],
  );
  assert.equal(first.lessons[0].picture.alt, 'Un seau.');
  assert.deepEqual([lesson.isReviewed, french.lesson.isReviewed], [true, false]);
});

test('a line cannot break inside a number or beside French punctuation', async () => {
  const workspace = createWorkspace(published);
  const summary = 'Le « paddy » : 15 000 F en 2026 100 fois ?';
  editYaml(workspace.contentDir, 'courses/rice/course.yaml', (data) => (data.summary = summary));
  await publish(workspace);
  assert.equal(
    openPack(workspace, 'rice-fr').manifest.content.summary,
    'Le «\u00A0paddy\u00A0»\u00A0: 15\u202F000 F en 2026 100 fois\u00A0?',
  );
});

test('staging adds AAC under the same version, and drops only unused pack files', async () => {
  const workspace = createWorkspace(published);
  const [unused, other] = [`${'0'.repeat(64)}.ogg`, 'notes.txt'].map((name) =>
    path.join(workspace.outDir, name),
  );
  [unused, other].forEach((file) => fs.writeFileSync(file, ''));
  await stagePacks(workspace);
  const { entry, lesson } = openPack(workspace, 'rice-fr', 'index.aac.json');
  assert.equal(entry.version, 1);
  assert.equal(
    fs.readFileSync(path.join(workspace.outDir, lesson.audioPath)).toString('latin1', 4, 11),
    'ftypM4A',
  );
  assert.deepEqual([unused, other].map(fs.existsSync), [false, true]);
  assert.deepEqual(openPack(workspace, 'rice-fr'), french);
});

test('the command needs no ffmpeg or setting, and fails on a fault without a stack', () => {
  const workspace = createWorkspace(published);
  const { contentDir, outDir, cacheDir } = workspace;
  const args = [
    'backoffice/commands/packs.js',
    '--content',
    contentDir,
    '--out',
    outDir,
    '--cache',
    `${cacheDir}-new`,
  ];
  const run = () => spawnSync(process.execPath, args, { env: { PATH: outDir }, encoding: 'utf8' });
  assert.match(run().stdout, /rice-kbp .* version 1/);
  reword(workspace);
  const { status, stderr } = run();
  assert.equal(status, 1);
  assert.match(stderr, /^\S+rice-seed.yaml:2: [^\n]+\n$/);
});
