import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import fc from 'fast-check';
import { listFiles, readJson } from '../../backoffice/content/files.js';
import { decodeAudio } from '../../backoffice/narration/ffmpeg.js';
import { narrate } from '../../backoffice/narration/narrate.js';
import {
  findRecording,
  isRecordingStale,
  saveRecording,
} from '../../backoffice/narration/recordings.js';
import { isSilent, joinTakes } from '../../backoffice/narration/samples.js';
import {
  createNarratedWorkspace,
  createWorkspace,
  editYaml,
  narrateWithTones,
  SEED_LESSON,
  TONE_VOICE,
  translateSample,
} from '../support/sampleContent.js';
import { toneSeconds, toneWav } from '../support/tones.js';

const narrated = await createNarratedWorkspace();

const notesOf = ({ contentDir }, name) =>
  readJson(path.join(contentDir, 'narration', `${name}.json`));
const audioOf = ({ contentDir }, name) =>
  fs.readFileSync(path.join(contentDir, 'narration', `${name}.ogg`));
const reword = ({ contentDir }, text) =>
  editYaml(contentDir, SEED_LESSON, (lesson) => (lesson.cards[0].sentences.s1 = text));

test('each cue holds its trimmed sentence, and the gaps are silent', async () => {
  const { lines, duration } = notesOf(narrated, 'fr/rice-seed');
  const samples = await decodeAudio(audioOf(narrated, 'fr/rice-seed'));
  const between = (start, end) => samples.subarray(start * 16000, end * 16000);
  assert.ok(Math.abs(samples.length / 16000 - duration) < 0.03);
  for (const [start, end] of Object.values(lines).map((line) => line.cue)) {
    assert.ok(!isSilent(between(start, start + 0.16)) && !isSilent(between(end - 0.16, end)));
    assert.ok(isSilent(between(end, end + 0.6)));
  }
  const [start, end] = lines.s1.cue;
  assert.ok(Math.abs(end - start - 0.1 - toneSeconds('Le riz lève mal.')) < 0.03);
});

test('cues never drift from their samples', () => {
  const lengths = fc.array(fc.integer({ min: 100, max: 50_000 }), { minLength: 1, maxLength: 60 });
  const property = fc.property(lengths, (counts) => {
    const { samples, cues } = joinTakes(counts.map((n, i) => new Float32Array(n).fill(i + 1)));
    cues.forEach(([start, end], i) => {
      assert.ok(Math.abs(samples.indexOf(i + 1) / 16000 - start) < 0.001);
      assert.ok(Math.abs(samples.lastIndexOf(i + 1) / 16000 - end) < 0.001);
    });
  });
  fc.assert(property, { seed: 1, numRuns: 25 });
});

test('rebuilds only the changed track, and the same text gives the same bytes', async () => {
  const workspace = createWorkspace(narrated);
  assert.deepEqual(await narrate(workspace), { built: [], removed: [], faults: [] });
  reword(workspace, 'Le riz sort mal.');
  assert.deepEqual((await narrateWithTones(workspace)).built, ['fr/rice-seed']);
  assert.ok(!audioOf(workspace, 'fr/rice-seed').equals(audioOf(narrated, 'fr/rice-seed')));
  reword(workspace, 'Le riz lève mal.');
  await narrateWithTones(workspace);
  assert.ok(audioOf(workspace, 'fr/rice-seed').equals(audioOf(narrated, 'fr/rice-seed')));
});

test('another voice command rebuilds a track', async () => {
  const settings = { NUKU_VOICE_FR: `${TONE_VOICE} --other` };
  const { built } = await narrate({ ...createWorkspace(narrated), settings, unitIds: ['prompts'] });
  assert.deepEqual(built, ['fr/prompts']);
});

test('a sentence reaches the voice as text, never as a command', async () => {
  const workspace = createWorkspace(narrated);
  const heard = path.join(workspace.root, 'heard.txt');
  editYaml(workspace.contentDir, 'builtin/prompts.yaml', (p) => (p.home = "l'eau `exit 1`; $x."));
  const settings = { NUKU_VOICE_FR: `tee "${heard}" | ${TONE_VOICE}` };
  await narrate({ ...workspace, settings, unitIds: ['prompts'] });
  assert.equal(fs.readFileSync(heard, 'utf8'), "l'eau `exit 1`; $x.\n");
});

for (const [name, settings, message] of [
  ['silence', { NUKU_VOICE_FR: TONE_VOICE }, /s1 in fr.*only silence/],
  ['a failing voice', { NUKU_VOICE_FR: 'exit 3' }, /failed \(3\)/],
  ['a voice that gives no WAV', { NUKU_VOICE_FR: 'echo hello' }, /must write a WAV/],
  ['having no voice', {}, /Set NUKU_PICO_DIR/],
]) {
  test(`${name} is a fault, and the old track stays`, async () => {
    const workspace = createWorkspace(narrated);
    reword(workspace, '???');
    const { faults } = await narrate({ ...workspace, settings, unitIds: ['rice-seed'] });
    assert.match(faults[0].message, message);
    assert.deepEqual(notesOf(workspace, 'fr/rice-seed'), notesOf(narrated, 'fr/rice-seed'));
  });
}

test('missing or damaged Pico files are named', async () => {
  const workspace = createWorkspace();
  const options = {
    ...workspace,
    settings: { NUKU_PICO_DIR: workspace.root },
    unitIds: ['prompts'],
  };
  await assert.rejects(narrate(options), /no file .*fr-FR_ta.bin/);
  for (const name of ['fr-FR_ta.bin', 'fr-FR_nk0_sg.bin'])
    fs.writeFileSync(path.join(workspace.root, name), '<html>');
  assert.match((await narrate(options)).faults[0].message, /Pico stopped/);
});

test('an Ewé voice speaks the drafts, and the French one the unapproved safety line', async () => {
  const workspace = createWorkspace(narrated);
  translateSample(workspace, 'ee', 'rice-seed', 'draft', ['s1', 's4']);
  translateSample(workspace, 'ee', 'rice-water', 'draft', ['title']);
  assert.deepEqual((await narrateWithTones(workspace)).built, []);
  const { built } = await narrateWithTones({
    ...workspace,
    settings: { NUKU_VOICE_EE: TONE_VOICE },
  });
  assert.deepEqual(built, ['ee/rice-seed']);
  const { s1, s2, s4 } = notesOf(workspace, 'ee/rice-seed').lines;
  assert.deepEqual([s1.language, s2.language, s4.language], ['ee', 'fr', 'fr']);
});

test('a track is built from recordings once all are there, and goes when one is outdated', async () => {
  const workspace = createWorkspace(narrated);
  const { contentDir } = workspace;
  const record = (key, text) =>
    saveRecording(contentDir, 'kbp', 'first-aid', key, { text, audio: toneWav() });
  translateSample(workspace, 'kbp', 'first-aid', 'approved');
  await record('s1', 'ɖe Appelez le 118.');
  assert.deepEqual((await narrate(workspace)).built, []);
  await record('title', 'ɖe Premiers secours');
  assert.deepEqual((await narrate(workspace)).built, ['kbp/first-aid']);
  assert.equal(notesOf(workspace, 'kbp/first-aid').lines.s1.source, 'recording');

  editYaml(
    contentDir,
    'translations/kbp/first-aid.yaml',
    (entries) => (entries.s1.text = 'Ya 118.'),
  );
  assert.ok(isRecordingStale(findRecording(contentDir, 'kbp', 'first-aid', 's1'), 'Ya 118.'));
  assert.deepEqual((await narrate(workspace)).removed, ['kbp/first-aid']);
});

test('a clipped take is kept with a warning, and a silent or endless one is not kept', async () => {
  const place = [createWorkspace().contentDir, 'fr', 'prompts', 'home'];
  const record = (text, tone) => saveRecording(...place, { text, audio: toneWav(tone) });
  assert.deepEqual(await record('good', {}), { isSilent: false, isClipped: false });
  assert.deepEqual(await record('loud', { level: 3 }), { isSilent: false, isClipped: true });
  assert.deepEqual(await record('quiet', { level: 0.001 }), { isSilent: true, isClipped: false });
  await assert.rejects(record('long', { seconds: 125 }), /at most 120 seconds/);
  assert.equal(findRecording(...place).text, 'loud');
});

test('the tracks of a withdrawn lesson go, but not those of one with a typing slip', async () => {
  const { contentDir } = createWorkspace(narrated);
  const hasTrack = () => listFiles(path.join(contentDir, 'narration')).includes('fr/rice-seed.ogg');
  fs.appendFileSync(path.join(contentDir, SEED_LESSON), 'slip: [');
  await narrate({ contentDir });
  assert.ok(hasTrack());
  editYaml(contentDir, 'courses/rice/course.yaml', (course) => course.modules.shift());
  await narrate({ contentDir });
  assert.ok(!hasTrack());
});
