import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { checkContent } from '../../backoffice/check/checkContent.js';
import { describeToConfirm } from '../../backoffice/check/reports.js';
import { formatFault } from '../../backoffice/content/faults.js';
import { writeWhole } from '../../backoffice/content/files.js';
import { loadContent } from '../../backoffice/content/loadContent.js';
import { buildPacks } from '../../backoffice/packs/buildPacks.js';
import {
  createNarratedWorkspace,
  createWorkspace,
  editYaml,
  samplePicture,
  SEED_LESSON,
} from '../support/sampleContent.js';

const published = await createNarratedWorkspace();
await buildPacks({ ...published, isStrict: true });

const edit = (name) => (change) => (contentDir) => editYaml(contentDir, name, change);
const lesson = edit(SEED_LESSON);
const course = edit('courses/rice/course.yaml');
const standards = edit('standards.yaml');
const sentence = (text) => lesson(({ cards }) => (cards[0].sentences.s1 = text));
const question = (fields) => lesson(({ quiz }) => Object.assign(quiz[0], fields));
const write = (name, text) => (contentDir) => writeWhole(path.join(contentDir, name), text);
const remove = (name) => (contentDir) =>
  fs.rmSync(path.join(contentDir, name), { recursive: true });

async function checkAfter(change) {
  const workspace = createWorkspace(published);
  change(workspace.contentDir);
  return (await checkContent(workspace)).faults.map(formatFault).join('\n');
}

test('published content has no faults', async () => assert.equal(await checkAfter(() => {}), ''));

for (const [change, fault] of [
  [lesson(({ cards }) => cards.pop()), /rice-seed.yaml:15: Cards: 5. There must be 6 to 10/],
  [lesson(({ cards }) => cards.reverse()), /Cards must run problem, why/],
  [sentence('mot '.repeat(20)), /Words: 41/],
  [sentence('a'.repeat(401)), /over 400 characters/],
  [sentence('Voyez www.exemple.org.'), /yaml:20: A link/],
  [sentence('Mettez du METHOMYLE.'), /yaml:20: Name méthomyl only in a warning/],
  [lesson((data) => (data.references = [])), /References: 0/],
  [lesson((data) => delete data.review), /review.status is missing/],
  [lesson(({ review }) => (review.status = 'approved')), /nothing left to confirm/],
  [lesson((data) => delete data.fields), /Kinds of rice field: 0/],
  [lesson(({ quiz }) => quiz.pop()), /Questions: 1[^]*Picture questions: 0/],
  [question({ kind: 'recall' }), /Situation questions: 0/],
  [question({ prompt: 'Que ne faut-il pas faire ?' }), /question is negative/],
  [question({ explanation: 'La première réponse est bonne.' }), /by its position/],
  [question({ options: { a: 'Oui.', b: 'Non.' } }), /three options/],
  [question({ options: { a: 'Oui.', b: 'Non.', c: 'Non.' } }), /options are the same/],
  [question({ answer: 'c' }), /longest option scores 42%/],
  [question({ answer: 'a' }), /shortest option scores 42%/],
  [lesson(({ quiz }) => quiz.forEach((q) => (q.answer = 'a'))), /first option scores 50%/],
  [lesson(({ quiz }) => (quiz[1].options.c.text = 'Le seau.')), /the same label/],
  [lesson(({ quiz }) => (quiz[1].options.c = 'Ceci.')), /a picture of its own/],
  [standards(({ courses }) => (courses.rice.ownPictures = 4)), /Own pictures: 3/],
  [lesson(({ pictures }) => delete pictures.sack), /"sack" has no alt text/],
  [lesson(({ pictures }) => (pictures.hoe = 'Une houe.')), /Nothing shows the picture "hoe"/],
  [question({ picture: 'first-aid/phone' }), /not from this course/],
  [write('pictures/rice-seed/hoe.svg', samplePicture(5)), /hoe.svg:1: No lesson shows/],
  [write('pictures/rice-seed/sack.svg', '<svg><use href="#cow"/></svg>'), /sack.svg.*#cow/],
  [remove('pictures/first-aid/phone.svg'), /first-aid.yaml:\d+: .*phone.svg/],
  [course(({ modules }) => modules.pop()), /Modules: 1[^]*Lessons: 1[^]*No module .* lists/],
  [course(({ modules }) => modules[0].lessons.push('rice-x')), /no file lessons\/rice-x.yaml/],
  [course(({ modules }) => modules[1].lessons.push('rice-seed')), /already taken/],
  [remove('courses/rice'), /no readable courses\/rice/],
  [course(({ calendar }) => (calendar[1].fromDay = 2)), /start on day 0/],
  [course(({ calendar }) => calendar.pop()), /must end on day 150/],
  [course(({ calendar }) => (calendar[0].lesson = 'rice-x')), /no lesson "rice-x"/],
  [course(({ calendar }) => (calendar[0].text = 'Traitez le champ.')), /never to spray/],
  [standards(({ courses }) => (courses.rice.calendar = 'months')), /Month 12 needs one entry/],
  [standards((data) => (data.courseMegabytes = 0)), /The pack rice-fr is 0.\d+ MB/],
  [standards((data) => (data.narrationKilobytesAMinute = 10)), /kB a minute. The limit is 10/],
  [sentence('Le riz sort mal.'), /track fr\/rice-seed is stale[^]*lock.json:1: .* stale/],
  [write('narration/fr/rice-seed.ogg', 'cut short'), /track fr\/rice-seed is stale/],
  [remove('narration/fr/rice-seed.quiz.ogg'), /track fr\/rice-seed.quiz is missing/],
  [write('pictures/first-aid/phone.svg', samplePicture(5)), /builtin\/index.js:1: .* stale/],
  [write('library/library.yaml', 'videos:'), /sheet-rice-prepare is missing/],
  [write('translations/ee/rice-sed.yaml', ''), /named after no lesson/],
  [
    write(
      'translations/ee/rice-seed.yaml',
      's2:\n  fr: Vous perdez 2 sacs.\n  text: Kotoku 3.\n  status: draft',
    ),
    /ee\/rice-seed.yaml:3: The numbers differ/,
  ],
]) {
  test(`reports ${fault.source}`, async () => assert.match(await checkAfter(change), fault));
}

test('allows a banned active in a warning, and a situation told in the negative', async () => {
  const prompt = "Le glyphosate n'est pas permis. Que faites-vous ?";
  assert.doesNotMatch(await checkAfter(question({ prompt })), /negative|glyphosate/);
});

test('lists what is left to confirm, without the approved lessons', () => {
  const { contentDir } = createWorkspace();
  lesson((data) => (data.review = { status: 'approved' }))(contentDir);
  const report = describeToConfirm(loadContent(contentDir));
  assert.match(report, /## Arroser \(rice-water\)\n\n- The soaking time./);
  assert.doesNotMatch(report, /rice-seed/);
});
