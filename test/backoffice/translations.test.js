import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import fc from 'fast-check';
import { checkTranslations } from '../../backoffice/check/checkTranslations.js';
import { readJson, writeWhole } from '../../backoffice/content/files.js';
import { loadContent, loadInterface, localeFile } from '../../backoffice/content/loadContent.js';
import { checkLocales, writeLocales } from '../../backoffice/translations/locales.js';
import { translationState } from '../../backoffice/translations/localize.js';
import { findTranslationProblems } from '../../backoffice/translations/problems.js';
import {
  readTranslations,
  saveTranslation,
} from '../../backoffice/translations/translationFiles.js';
import {
  createWorkspace,
  editYaml,
  SEED_LESSON,
  translateSample,
} from '../support/sampleContent.js';

const draft = (text) => ({ fr: 'Bonjour.', text, status: 'draft' });

for (const [french, text, kinds] of [
  ['2 sacs à 15\u202F000 F', '15000 F, kotoku 2', []],
  ['Ɖ ɖ ɛ̃ ƒ ɣ ɩ ñ ŋ ɔ̃ ʋ', 'Ɖ ɖ ɛ̃ ƒ ɣ ɩ ñ ŋ ɔ̃ ʋ', []],
  ['2,5 kg', 'kg 25', ['numbers']],
  ['10 m sur 10 m', 'm 10', ['numbers']],
  ['{{count}} sacs', 'kotoku {{ count }}', []],
  ['{{count}} sacs', 'kotoku {count}', ['placeholders']],
  ['Un', '\u00D0eka k\u037B', ['letter', 'letter']],
]) {
  test(`finds ${kinds.join(', ') || 'nothing'} wrong in "${text}"`, () => {
    assert.deepEqual(
      findTranslationProblems(french, text).map((problem) => problem.kind),
      kinds,
    );
  });
}

test('a changed word makes a translation stale, and a changed kind of space does not', () => {
  const entry = { fr: "L'eau ?", text: 'Tsi ?', status: 'approved' };
  assert.equal(translationState('L’eau\u00A0?', entry), 'approved');
  assert.equal(translationState("L'huile ?", entry), 'stale');
});

test('any saved text reads back the same', () => {
  const { contentDir } = createWorkspace();
  const unit = fc.constantFrom(...'ɖɔa1 :#"\'{}[],-*&!|>\n\\', 'null', 'true');
  const texts = fc
    .string({ unit })
    .map((text) => text.trim())
    .filter(Boolean);
  const property = fc.property(
    fc.constantFrom('s1', 'q1.a', 'home.count_one'),
    texts,
    (key, text) => {
      saveTranslation(contentDir, 'ee', 'prompts', key, draft(text));
      assert.deepEqual(readTranslations(contentDir, 'ee', 'prompts').entries.get(key), draft(text));
    },
  );
  fc.assert(property, { seed: 1 });
});

test('saving keeps comments, repairs look-alikes and never overwrites a broken file', () => {
  const { contentDir } = createWorkspace();
  const file = path.join(contentDir, 'translations/kbp/prompts.yaml');
  const save = () => saveTranslation(contentDir, 'kbp', 'prompts', 'home', draft('t\u03B9\u028A'));
  writeWhole(file, '# A note\n');
  assert.equal(save().text, 'tɩʋ');
  assert.match(fs.readFileSync(file, 'utf8'), /# A note/);
  writeWhole(file, 'learn: [');
  assert.throws(save, /prompts.yaml:1/);
  assert.equal(fs.readFileSync(file, 'utf8'), 'learn: [');
});

test('a stale translation is a fault in the interface only, and is left out of the locale', () => {
  const workspace = createWorkspace();
  const { contentDir, appDir } = workspace;
  const writeFrench = (home) => writeWhole(localeFile(appDir, 'fr'), JSON.stringify({ home }));
  writeFrench({ title: 'Accueil', learn: 'Apprendre', gone: 'Parti' });
  translateSample(workspace, 'ee', 'interface', 'draft');
  translateSample(workspace, 'ee', 'rice-seed', 'draft', ['title', 's1']);
  writeFrench({ title: 'Accueil', learn: 'Les cours', play: 'Jouer' });
  translateSample(workspace, 'kbp', 'interface', 'approved');
  editYaml(contentDir, SEED_LESSON, (lesson) => (lesson.title = 'Trier'));

  const { faults, coverage } = checkTranslations(loadContent(contentDir), loadInterface(appDir));
  assert.deepEqual(
    faults.map((fault) => fault.message),
    [
      'Missing interface keys: home.play.',
      'The French of home.learn is now: Les cours',
      'The interface has no key home.gone.',
    ],
  );
  const rice = coverage.find((row) => row.language === 'ee' && row.part === 'rice');
  assert.deepEqual([rice.draft, rice.stale, rice.missing], [1, 1, rice.texts - 2]);

  assert.equal(checkLocales(contentDir, appDir).length, 2);
  writeLocales(contentDir, appDir);
  assert.deepEqual(checkLocales(contentDir, appDir), []);
  assert.deepEqual(readJson(localeFile(appDir, 'ee')), {
    meta: { isDraft: true },
    home: { title: 'ɖe Accueil' },
  });
  assert.equal(readJson(localeFile(appDir, 'kbp')).meta.isDraft, false);
});
