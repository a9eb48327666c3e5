import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parse, stringify } from 'yaml';
import { throwIfFaults } from '../../backoffice/content/faults.js';
import { writeWhole } from '../../backoffice/content/files.js';
import { listUnits } from '../../backoffice/content/loadContent.js';
import { listTexts } from '../../backoffice/content/texts.js';
import { narrate } from '../../backoffice/narration/narrate.js';
import { saveTranslation } from '../../backoffice/translations/translationFiles.js';

/** A value for NUKU_VOICE_FR, _EE or _KBP that speaks in tones. */
export const TONE_VOICE = `"${process.execPath}" "${fileURLToPath(new URL('./toneVoice.js', import.meta.url))}"`;

export const SEED_LESSON = 'courses/rice/lessons/rice-seed.yaml';

const PICTURES = { bucket: 'Un seau.', sack: 'Un sac.', field: 'Un champ.' };
const SOURCES = {
  review: { status: 'unreviewed', toConfirm: ['The soaking time.'] },
  references: ['A sample source.'],
};

const sampleLesson = (id, title) => ({
  id,
  title,
  fields: ['lowland'],
  ...SOURCES,
  pictures: PICTURES,
  cards: [
    ['problem', 'field', { s1: 'Le riz lève mal.' }],
    ['why', 'sack', { s2: 'Vous perdez 2 sacs.' }],
    ['step', 'bucket', { s9: 'Versez la semence.', s3: 'Remuez bien.' }],
    ['mistake', 'bucket', { s4: { text: 'Ne mangez pas la semence.', safety: true } }],
    ['recap', 'sack', { s5: 'Gardez les grains pleins.' }],
    ['task', 'field', { s6: 'Triez un bol.' }],
  ].map(([kind, picture, sentences]) => ({ id: kind, kind, picture, sentences })),
  quiz: [
    {
      id: 'q1',
      kind: 'situation',
      card: 'mistake',
      safety: true,
      prompt: 'Il reste de la semence. Que faites-vous ?',
      options: { a: 'Je la cuis.', b: 'Je la mets sous clé.', c: 'Je la donne à mes poules.' },
      answer: 'b',
      explanation: 'Elle est traitée.',
    },
    {
      id: 'q2',
      kind: 'recall',
      card: 'step',
      prompt: `${title} : que prenez-vous ?`,
      options: {
        a: { text: 'Ceci.', picture: 'sack' },
        b: { text: 'Ceci.', picture: 'field' },
        c: { text: 'Ceci.', picture: 'bucket' },
      },
      answer: 'c',
      explanation: 'Prenez un seau.',
    },
  ],
});

const FILES = {
  'standards.yaml': {
    courses: {
      rice: {
        modules: 2,
        lessons: 2,
        questions: 2,
        pictureQuestions: 1,
        ownPictures: 3,
        calendar: 'days',
      },
    },
    cards: { min: 6, max: 10 },
    words: { min: 20, max: 40 },
    calendarDays: { min: -100, max: 150 },
    guessingPercent: 40,
    courseMegabytes: 12,
    narrationKilobytesAMinute: 90,
    bannedActives: ['glyphosate', 'méthomyl'],
  },
  'courses/rice/course.yaml': {
    topic: 'rice',
    title: 'Le riz',
    summary: 'Du semis à la vente.',
    picture: 'rice-seed/field',
    modules: [
      { id: 'rice-prepare', title: 'Préparer', lessons: ['rice-seed'] },
      { id: 'rice-grow', title: 'Cultiver', lessons: ['rice-water'] },
    ],
    calendar: [
      {
        id: 'before',
        fromDay: -100,
        toDay: -1,
        lesson: 'rice-seed',
        text: 'Allez voir la semence.',
      },
      { id: 'after', fromDay: 0, toDay: 150, lesson: 'rice-water', text: "Allez voir l'eau." },
    ],
  },
  [SEED_LESSON]: sampleLesson('rice-seed', 'Trier la semence'),
  'courses/rice/lessons/rice-water.yaml': sampleLesson('rice-water', 'Arroser'),
  'builtin/prompts.yaml': { home: "Vous êtes à l'accueil." },
  'builtin/first-aid.yaml': {
    id: 'first-aid',
    title: 'Premiers secours',
    ...SOURCES,
    pictures: { phone: 'Un téléphone.' },
    cards: [
      {
        id: 'call',
        kind: 'step',
        picture: 'phone',
        sentences: { s1: { text: 'Appelez le 118.', safety: true } },
      },
    ],
  },
};

export const samplePicture = (radius) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 300"><circle cx="200" cy="150" r="${radius}"/></svg>\n`;

/** Writes a rice course of two short lessons, first aid and one prompt, with no narration yet. */
export function writeSampleContent(contentDir) {
  for (const [name, value] of Object.entries(FILES)) {
    writeWhole(path.join(contentDir, name), stringify(value));
  }
  const refs = ['rice-seed', 'rice-water'].flatMap((id) =>
    Object.keys(PICTURES).map((name) => `${id}/${name}`),
  );
  [...refs, 'first-aid/phone'].forEach((ref, index) =>
    writeWhole(path.join(contentDir, 'pictures', `${ref}.svg`), samplePicture(20 + 15 * index)),
  );
}

/** Narrates with tones for French. It needs ffmpeg. */
export const narrateWithTones = ({ settings, ...options }) =>
  narrate({ ...options, settings: { NUKU_VOICE_FR: TONE_VOICE, ...settings } });

/** Lets `change` alter the value of a YAML file in place. */
export function editYaml(contentDir, name, change) {
  const file = path.join(contentDir, name);
  const value = parse(fs.readFileSync(file, 'utf8'));
  change(value);
  fs.writeFileSync(file, stringify(value));
}

let scratchRoot;

/**
 * New `{ root, contentDir, appDir, outDir, cacheDir }`, removed when the process ends. They hold
 * the sample content, or a copy of an earlier workspace.
 */
export function createWorkspace(original) {
  if (!scratchRoot) {
    scratchRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'nuku-content-'));
    process.on('exit', () => fs.rmSync(scratchRoot, { recursive: true }));
  }
  const root = fs.mkdtempSync(path.join(scratchRoot, 'case-'));
  const [contentDir, appDir, outDir, cacheDir] = ['content', 'app', 'out', 'cache'].map((name) =>
    path.join(root, name),
  );
  if (original) fs.cpSync(original.root, root, { recursive: true });
  else writeSampleContent(contentDir);
  return { root, contentDir, appDir, outDir, cacheDir };
}

/** A workspace whose sample content is narrated, with the app's generated files beside it. */
export async function createNarratedWorkspace() {
  const workspace = createWorkspace();
  throwIfFaults((await narrateWithTones(workspace)).faults);
  return workspace;
}

/** Gives each text of a unit, or those in `keys`, a stand-in translation: "ɖe" and its French. */
export function translateSample({ contentDir, appDir }, language, unitId, status, keys) {
  const texts = listTexts(listUnits(contentDir, appDir).find((unit) => unit.id === unitId));
  for (const { key, french } of texts.filter((text) => keys?.includes(text.key) ?? true)) {
    saveTranslation(contentDir, language, unitId, key, {
      fr: french,
      text: `ɖe ${french}`,
      status,
    });
  }
}
