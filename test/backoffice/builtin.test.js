import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { compileFunction } from 'node:vm';
import { narrate } from '../../backoffice/narration/narrate.js';
import {
  createNarratedWorkspace,
  createWorkspace,
  translateSample,
} from '../support/sampleContent.js';

const workspace = await createNarratedWorkspace();
const directory = path.join(workspace.appDir, 'assets/builtin');

/** Runs the generated module as the bundler would, with each asset standing for its own path. */
function importBuiltin(platform) {
  const code = fs.readFileSync(path.join(directory, 'index.js'), 'utf8').replace(/^export /gm, '');
  const run = compileFunction(`${code} return { BUILTIN, BUILTIN_FILES };`, ['require', 'process']);
  return run((name) => fs.realpathSync(path.join(directory, name)), { env: { EXPO_OS: platform } });
}

test('each platform gets its own audio format, and the pictures', () => {
  for (const [platform, audio] of Object.entries({ android: '.ogg', ios: '.m4a' })) {
    const { BUILTIN, BUILTIN_FILES } = importBuiltin(platform);
    const { firstAid, prompts } = BUILTIN.kbp;
    const paths = [firstAid.audioPath, prompts.audioPath, firstAid.cards[0].picture.path];
    assert.deepEqual(
      paths.map((name) => path.extname(BUILTIN_FILES[name])),
      [audio, audio, '.webp'],
    );
  }
});

test('drafted first aid stays in French, which is stored once', async () => {
  translateSample(workspace, 'ee', 'first-aid', 'draft');
  translateSample(workspace, 'ee', 'prompts', 'draft');
  await narrate(workspace);
  const { fr, ee } = importBuiltin('android').BUILTIN;
  const [sentence] = fr.firstAid.cards[0].sentences;
  assert.deepEqual(ee.firstAid.cards[0].sentences, [{ ...sentence, isFallback: true }]);
  assert.equal(ee.firstAid.cards[0].picture, fr.firstAid.cards[0].picture);
  assert.deepEqual([ee.firstAid.textLanguage, ee.firstAid.frenchTitle], ['fr', 'Premiers secours']);
  assert.equal(ee.prompts.lines.home.text, "ɖe Vous êtes à l'accueil.");
});

test('a broken first-aid picture is a fault, and the app keeps the one that it has', async () => {
  const copy = createWorkspace(workspace);
  fs.writeFileSync(path.join(copy.contentDir, 'pictures/first-aid/phone.svg'), '<svg');
  const { faults } = await narrate(copy);
  assert.match(faults[0].message, /phone\.svg: not well-formed/);
  assert.deepEqual(
    fs.readdirSync(path.join(copy.appDir, 'assets/builtin')),
    fs.readdirSync(directory),
  );
});

test("narrating a scratch copy leaves the project's app alone", () => {
  const generated = ['assets/builtin/index.js', 'src/i18n/locales/ee.json'];
  const readTimes = () => generated.map((file) => fs.statSync(file).mtimeMs);
  const before = readTimes();
  execFileSync(process.execPath, [
    'backoffice/commands/narrate.js',
    '--content',
    workspace.contentDir,
  ]);
  assert.deepEqual(readTimes(), before);
});
