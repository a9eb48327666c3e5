import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import fc from 'fast-check';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { listFiles, readJson, writeWhole } from '../../backoffice/content/files.js';
import { CONTENT_DIR, PROJECT_DIR } from '../../backoffice/content/project.js';
import { listStaleViewerFiles, writeViewer } from '../../backoffice/library/buildViewer.js';
import { libraryPath } from '../../backoffice/library/catalogue.js';
import { cutSound } from '../../backoffice/library/encodeVideo.js';
import { readMadeLock } from '../../backoffice/library/madeItems.js';
import { makeLibrary } from '../../backoffice/library/makeLibrary.js';
import { listMediaPacks } from '../../backoffice/library/mediaPacks.js';
import { chooseCards } from '../../backoffice/library/planVideo.js';
import { buildPacks } from '../../backoffice/packs/buildPacks.js';
import { sumBy } from '../../src/utils/lists.js';
import { createWorkspace, editYaml, samplePicture, SEED_LESSON } from '../support/sampleContent.js';

const VIDEO = 'video-rice-seed';
const madeFile = (contentDir, name) => libraryPath(contentDir, 'made', name);
const messagesOf = (faults) => faults.map(({ message }) => message).join('\n');
const writeCatalogue = ({ contentDir }, text) =>
  writeWhole(libraryPath(contentDir, 'library.yaml'), text);

function checkLibrary(contentDir) {
  const faults = [];
  listMediaPacks({ contentDir, report: (fault) => faults.push(fault) });
  return faults;
}

const made = createWorkspace();
writeCatalogue(made, 'videos:\nfiles:\n');
await makeLibrary(made);

/** The sample course with the real seed lesson, whose narration is long enough for a video. */
function createVideoWorkspace() {
  const workspace = createWorkspace(made);
  const track = ['json', 'ogg'].map((extension) => `narration/fr/rice-seed.${extension}`);
  for (const name of [SEED_LESSON, 'pictures', ...track]) {
    fs.cpSync(path.join(CONTENT_DIR, name), path.join(workspace.contentDir, name), {
      recursive: true,
    });
  }
  writeCatalogue(workspace, 'videos: [rice-seed]\n');
  return workspace;
}

async function readPages({ contentDir }) {
  const data = new Uint8Array(fs.readFileSync(madeFile(contentDir, 'sheet-rice-prepare.pdf')));
  const pdf = await getDocument({ data }).promise;
  const readPage = async (_, index) => {
    const { items } = await (await pdf.getPage(index + 1)).getTextContent();
    return items
      .map(({ str }) => str)
      .join(' ')
      .replace(/\s+/g, ' ');
  };
  return Promise.all(Array.from({ length: pdf.numPages }, readPage));
}

function assertPlayable(file) {
  const options = ['-v', 'error', '-show_streams', '-show_format', '-of', 'json', file];
  const { streams, format } = JSON.parse(execFileSync('ffprobe', options));
  const codecs = streams.map((stream) => `${stream.codec_name} ${stream.profile}`);
  const bytes = fs.readFileSync(file);
  assert.deepEqual(codecs, ['h264 Constrained Baseline', 'aac LC']);
  assert.ok(format.duration >= 60 && format.duration <= 120, `${file}: ${format.duration} s`);
  assert.ok(Math.abs(streams[0].duration - streams[1].duration) < 0.2, `${file} is out of step`);
  assert.ok(bytes.length <= 2e6 && bytes.indexOf('moov') < bytes.indexOf('mdat'), file);
}

test('the committed PDF viewer is what its sources build', () => {
  const listStale = (appDir) => listStaleViewerFiles(appDir).map(({ file }) => path.basename(file));
  assert.deepEqual(listStale(PROJECT_DIR), [], 'Run "npm run library".');
  const { appDir } = createWorkspace();
  writeViewer(appDir);
  fs.appendFileSync(path.join(appDir, 'assets/pdf/viewer.html'), ' ');
  assert.deepEqual(listStale(appDir), ['viewer.html']);
});

test('the committed videos suit a cheap phone', () => {
  const videos = listFiles(libraryPath(CONTENT_DIR, 'made'), '.mp4');
  assert.ok(videos.length >= 6);
  videos.forEach((name) => assertPlayable(madeFile(CONTENT_DIR, name)));
});

test('a sheet holds every sentence, and says that it is unchecked until it is approved', async () => {
  const [page] = await readPages(made);
  assert.match(
    page,
    /Trier la semence.*lève mal.*2 sacs.*Étape 1 Versez la semence\. Remuez bien\./,
  );
  assert.match(page, /Ne mangez pas la semence.*Gardez les grains pleins.*Triez un bol/);
  assert.match(page, /Aucun agronome/);

  const workspace = createWorkspace(made);
  editYaml(workspace.contentDir, SEED_LESSON, (lesson) => (lesson.review.status = 'approved'));
  await makeLibrary(workspace);
  assert.doesNotMatch((await readPages(workspace))[0], /Aucun agronome/);
});

test('a lesson too long for one page runs on', async () => {
  const workspace = createWorkspace(made);
  editYaml(workspace.contentDir, SEED_LESSON, ({ cards }) => {
    for (let n = 10; n < 22; n += 1) {
      cards.splice(3, 0, {
        ...cards[2],
        id: `step-${n}`,
        sentences: { [`s${n}`]: 'Remuez encore.' },
      });
    }
  });
  await makeLibrary(workspace);
  const pages = await readPages(workspace);
  assert.equal(pages.length, 2);
  assert.equal(pages.join(' ').match(/Remuez encore/g).length, 12);
  assert.match(pages[1], /Triez un bol/);
});

for (const [name, change] of Object.entries({
  sentence: (dir) => editYaml(dir, SEED_LESSON, ({ cards }) => (cards[2].sentences.s3 = 'Remuez.')),
  picture: (dir) => writeWhole(path.join(dir, 'pictures/rice-seed/sack.svg'), samplePicture(3)),
  'made file': (dir) => fs.appendFileSync(madeFile(dir, 'sheet-rice-prepare.pdf'), ' '),
})) {
  test(`a changed ${name} fails the check, and only its sheet is made again`, async () => {
    const { contentDir } = createWorkspace(made);
    change(contentDir);
    const expected = 'sheet-rice-prepare is stale. Run "npm run library".';
    assert.equal(messagesOf(checkLibrary(contentDir)), expected);
    assert.deepEqual((await makeLibrary({ contentDir })).built, ['sheet-rice-prepare']);
    assert.deepEqual(checkLibrary(contentDir), []);
  });
}

test('every run gives the same bytes, and a withdrawn video is removed', async () => {
  const [first, second] = [createVideoWorkspace(), createVideoWorkspace()];
  for (const { faults } of await Promise.all([first, second].map(makeLibrary))) {
    assert.deepEqual(faults, []);
  }
  const file = madeFile(first.contentDir, `${VIDEO}.mp4`);
  assertPlayable(file);
  assert.deepEqual(readMadeLock(first.contentDir), readMadeLock(second.contentDir));
  assert.deepEqual((await makeLibrary(first)).built, []);

  writeCatalogue(first, 'videos: [rice-sead]\n');
  assert.match(messagesOf((await makeLibrary(first)).faults), /No course has a lesson "rice-sead"/);
  assert.ok(fs.existsSync(file), 'A typing slip deletes nothing.');
  writeCatalogue(first, 'videos:\n');
  await makeLibrary(first);
  assert.ok(!fs.existsSync(file) && !(VIDEO in readMadeLock(first.contentDir)));
});

test('a video is never cut from a track that says something else', async () => {
  const { contentDir } = createVideoWorkspace();
  editYaml(contentDir, SEED_LESSON, (lesson) => (lesson.title = 'Autre titre'));
  const { built, faults } = await makeLibrary({ contentDir, ids: [VIDEO] });
  assert.deepEqual(built, []);
  assert.match(messagesOf(faults), /npm run narrate/);
});

test('a video keeps every step and all safety advice, in order, and adds only what fits', () => {
  const card = fc.record({
    kind: fc.constantFrom('problem', 'why', 'step', 'mistake', 'recap', 'task'),
    sentences: fc.array(fc.record({ isSafety: fc.boolean() }), { maxLength: 2 }),
    length: fc.integer({ min: 1, max: 30 }),
  });
  fc.assert(
    fc.property(fc.array(card), fc.nat(120), (cards, room) => {
      const lengthOf = ({ length }) => length;
      const isNeeded = (one) => one.kind === 'step' || one.sentences.some((s) => s.isSafety);
      const chosen = chooseCards(cards, lengthOf, room);
      const spare = room - sumBy(chosen, lengthOf);
      const dropped = cards.filter((one) => !chosen.includes(one));
      assert.deepEqual(
        chosen,
        cards.filter((one) => !dropped.includes(one)),
      );
      assert.ok(dropped.every((one) => !isNeeded(one) && one.length > spare));
      assert.ok(spare >= 0 || chosen.every(isNeeded));
    }),
    { seed: 2027 },
  );
});

test('each sentence sounds within its own shot', () => {
  const rate = 16000;
  const track = Float32Array.from({ length: 9 * rate }, (_, index) => Math.floor(index / rate));
  const shots = [
    { cue: [2, 3], delay: 2, frames: 15 },
    { cue: [7, 8], delay: 2, frames: 15 },
  ];
  const sound = cutSound(track, { shots, duration: 3 });
  const byFrame = Array.from({ length: 30 }, (_, frame) => sound[(frame * rate) / 10]).join('');
  assert.equal(byFrame, '002222222222000007777777777000');
});

const PDF = fs.readFileSync(madeFile(made.contentDir, 'sheet-rice-grow.pdf'));
const MP4 = fs.readFileSync(madeFile(CONTENT_DIR, `${VIDEO}.mp4`));

function addFiles(files, lines) {
  const workspace = createWorkspace(made);
  for (const [name, bytes] of Object.entries(files)) {
    writeWhole(libraryPath(workspace.contentDir, 'files', name), bytes);
  }
  writeCatalogue(
    workspace,
    `\ufefffiles:\r\n${lines.map((line) => `  - { ${line} }\r\n`).join('')}`,
  );
  return workspace;
}

test('a line of YAML publishes a PDF or an MP4', async () => {
  const workspace = addFiles({ ['Élevage 2.PDF'.normalize('NFD')]: PDF, 'film.mp4': MP4 }, [
    'file: Élevage 2.PDF, title: Les moutons, theme: Other',
    'file: film.mp4, title: Agbledede, theme: rice, language: ee',
  ]);
  const { packs } = await buildPacks({ ...workspace, warn: () => {} });
  const media = packs.filter(({ kind }) => kind === 'media');
  assert.deepEqual(checkLibrary(workspace.contentDir), []);
  assert.deepEqual(
    media.map(({ id, type, theme, language, title }) => [id, type, theme, language, title].join()),
    [
      'media-sheet-rice-prepare,pdf,rice,fr,Préparer',
      'media-sheet-rice-grow,pdf,rice,fr,Cultiver',
      'media-elevage-2-pdf,pdf,other,fr,Les moutons',
      'media-film-mp4,video,rice,ee,Agbledede',
    ],
  );
  const { content } = readJson(path.join(workspace.outDir, media[2].manifest.name));
  assert.deepEqual(fs.readFileSync(path.join(workspace.outDir, content.file)), PDF);
});

for (const [name, bytes, expected] of [
  ['guide.docx', PDF, /must end in \.pdf or \.mp4/],
  ['page.pdf', '<html></html>', /is not a PDF/],
  ['half.pdf', PDF.subarray(0, 3000), /is cut short/],
  ['scan.pdf', Buffer.alloc(10e6 + 1), /is over 10 MB/],
  ['empty.mp4', '', /is not an MP4/],
  ['half.mp4', MP4.subarray(0, 200000), /is cut short/],
  ['hevc.mp4', Buffer.from(MP4.toString('latin1').replace('avcC', 'hvcC'), 'latin1'), /not H\.264/],
]) {
  test(`${name} is refused at its line`, () => {
    const { contentDir } = addFiles({ [name]: bytes }, [`file: ${name}, title: A, theme: rice`]);
    const [fault, ...others] = checkLibrary(contentDir);
    assert.match(fault.message, expected);
    assert.deepEqual([fault.line, others], [2, []]);
  });
}

test('a missing, repeated or unlisted file is named', () => {
  const lines = ['a.pdf', 'a.pdf', 'c.pdf'].map((name) => `file: ${name}, title: A, theme: rice`);
  const faults = checkLibrary(addFiles({ 'a.pdf': PDF, 'b.pdf': PDF }, lines).contentDir);
  assert.match(messagesOf(faults), /has no line.*\n"a.pdf" is listed twice.*\n"c.pdf" is not in/);
  assert.equal(path.basename(faults[0].file), 'b.pdf');
});
