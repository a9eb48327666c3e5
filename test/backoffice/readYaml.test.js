import assert from 'node:assert/strict';
import { Buffer } from 'node:buffer';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { loadContent } from '../../backoffice/content/loadContent.js';
import { listTexts } from '../../backoffice/content/texts.js';
import { createWorkspace, SEED_LESSON } from '../support/sampleContent.js';

const { contentDir } = createWorkspace();
const file = path.join(contentDir, SEED_LESSON);
const clean = fs.readFileSync(file, 'utf8');

function load(source) {
  fs.writeFileSync(file, source);
  const { units, faults } = loadContent(contentDir);
  return { lesson: units.find((unit) => unit.id === 'rice-seed'), faults };
}

test('lists texts in written order, with every line of a safety question marked', () => {
  const texts = listTexts(load(clean).lesson);
  const keys = (isWanted) =>
    texts
      .filter(isWanted)
      .map((text) => text.key)
      .join(' ');
  assert.equal(
    keys((t) => t.track === 'rice-seed'),
    'title s1 s2 s9 s3 s4 s5 s6',
  );
  assert.equal(
    keys((t) => t.isSafety && t.isSpoken),
    's4 q1.prompt q1.a q1.b q1.c q1.explanation',
  );
  assert.equal(
    keys((t) => !t.isSpoken),
    'alt.bucket alt.sack alt.field',
  );
  assert.equal(
    keys((t) => t.picture === 'rice-seed/sack'),
    's2 s5 q2.a alt.sack',
  );
});

for (const [name, source] of Object.entries({
  'Windows line ends and a byte order mark': `\uFEFF${clean.replaceAll('\n', '\r\n')}`,
  'comments, and a line commented out': clean.replace('bien.', 'bien. # Sure?\n      #s8: Non.'),
  'decomposed accents': clean.normalize('NFD'),
  'blank rows and trailing spaces': clean.replaceAll('\n', '  \n\n'),
  'capitals in fixed values': clean
    .replace('true', 'True')
    .replace('kind: why', 'kind: Why')
    .replace('answer: b', 'answer: B'),
})) {
  test(`reads the same lesson with ${name}`, () => {
    assert.deepEqual(load(source).lesson.data, load(clean).lesson.data);
  });
}

test('keeps an option that looks like a number as it was typed', () => {
  assert.equal(
    load(clean.replace('Je la cuis.', '1.50')).lesson.data.quiz[0].options.a.text,
    '1.50',
  );
});

for (const [from, to, message] of [
  ['s3: Remuez bien.', 's3: Attention : remuez.', /quotes round a text that holds a colon/],
  ['s3: Remuez bien.', 's3: { text: Remuez., safty: true }', /Unknown field "safty"/],
  ['s3: Remuez bien.', 's3: { text: Remuez, puis versez. }', /Unknown field "puis versez."/],
  ['s3: Remuez bien.', 's3: { text: Remuez., safety: oui }', /must be true or false/],
  ['s3: Remuez bien.', 's3: Remuez le sac #2.', /A # cuts this text short/],
  ['s3: Remuez bien.', 's3: !Attention au sac.', /starts with a sign/],
  ['s3: Remuez bien.', 's3: "Remuez", dit-il.', /starts with a sign or a quote/],
  ['s3: Remuez bien.', 's9: Remuez bien.', /already used/],
  ['s3: Remuez bien.', 's1: Remuez bien.', /"s1" is used twice/],
  ['s3: Remuez bien.', 's3:', /missing or empty/],
  ['kind: recap', 'kind: summary', /must be one of/],
  ['answer: c', 'answer: d', /not one of the options/],
  ['card: step', 'card: nowhere', /no card "nowhere"/],
  ['id: rice-seed', 'id: rice-seeds', /as the file is named/],
]) {
  test(`names the file and line of "${to}"`, () => {
    const { lesson, faults } = load(clean.replace(from, to));
    assert.equal(lesson, undefined);
    const line = clean.split('\n').findIndex((row) => row.includes(from)) + 1;
    assert.deepEqual(
      faults.map((fault) => [fault.file, fault.line]),
      [[file, line]],
    );
    assert.match(faults[0].message, message);
  });
}

test('refuses another encoding, a huge file and one that is no lesson', () => {
  assert.match(load(Buffer.from(clean, 'latin1')).faults[0].message, /UTF-8/);
  assert.match(load('#'.repeat(2_000_001)).faults[0].message, /over 2 MB/);
  for (const source of ['', 'Bonjour', '- a', 'cards: [x, [y]]\nquiz: z', 'title: *nothing']) {
    assert.notEqual(load(source).faults.length, 0, source);
  }
});
