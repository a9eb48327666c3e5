import fs from 'node:fs';
import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { listFiles, readJson } from '../../backoffice/content/files.js';
import { CONTENT_DIR } from '../../backoffice/content/project.js';
import { findRecording } from '../../backoffice/narration/recordings.js';
import { buildPacks, preparePacks } from '../../backoffice/packs/buildPacks.js';
import { updateLock } from '../../backoffice/packs/versions.js';
import { startStudio } from '../../backoffice/studio/server.js';
import { readTranslations } from '../../backoffice/translations/translationFiles.js';
import {
  createWorkspace,
  editYaml,
  narrateWithTones,
  SEED_LESSON,
  translateSample,
} from '../support/sampleContent.js';
import { toneWav } from '../support/tones.js';
import { LAUNCH_OPTIONS } from './support/browser.js';
import { test as base, expect } from './support/fixtures.js';
import { SHOTS_DIR } from './support/folders.js';
import { expectVoice, openLesson, readLessons } from './support/learning.js';

const LESSON = 'garden-site';
const PACK = 'market_gardening-ee';

const test = base.extend({
  /** The studio on sample content, in a browser whose microphone plays a generated tone. */
  studio: async ({ playwright }, use) => {
    const workspace = createWorkspace();
    const wav = path.join(workspace.root, 'microphone.wav');
    const browser = await playwright.chromium.launch({
      ...LAUNCH_OPTIONS,
      args: [
        ...LAUNCH_OPTIONS.args,
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-audio-capture=${wav}`,
      ],
    });
    const page = await (
      await browser.newContext({
        viewport: { width: 1366, height: 680 },
        permissions: ['microphone'],
      })
    ).newPage();
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error));
    const server = await startStudio({ contentDir: workspace.contentDir });
    const studio = {
      ...workspace,
      page,
      part: (id) => page.locator(`#${id}`),
      press: (keys) => page.keyboard.press(keys),
      saved: (language, key) =>
        readTranslations(workspace.contentDir, language, 'rice-seed').entries.get(key),

      async open(query, level = 0.3) {
        fs.writeFileSync(wav, toneWav({ seconds: 5, padSeconds: 0, level }));
        await page.goto(`${server.url}/?${query}`);
        await expect(studio.part('title')).not.toHaveText('Un instant…');
      },

      async speak() {
        await studio.press('Control+Enter');
        await expect(studio.part('take-state')).toHaveText('Parlez');
        await expect(studio.part('seconds')).toHaveText(/^[1-9]/);
      },

      async record() {
        await studio.speak();
        await studio.press('Control+Enter');
      },

      shoot: (name) => page.screenshot({ path: path.join(SHOTS_DIR, `studio-${name}.png`) }),
    };
    await use(studio);
    await browser.close();
    server.close();
    expect(crashes).toEqual([]);
  },
});

/** Copies content/ and cuts it down to one lesson of two sentences, with its drafts. */
function copyShortLesson(contentDir) {
  fs.rmSync(contentDir, { recursive: true });
  for (const name of ['builtin', 'courses/market_gardening', 'pictures', 'translations']) {
    fs.cpSync(path.join(CONTENT_DIR, name), path.join(contentDir, name), { recursive: true });
  }
  editYaml(contentDir, 'courses/market_gardening/course.yaml', (course) => {
    course.modules = [{ ...course.modules[0], lessons: [LESSON] }];
  });
  editYaml(contentDir, `courses/market_gardening/lessons/${LESSON}.yaml`, (lesson) => {
    const [card] = lesson.cards;
    card.sentences = Object.fromEntries(Object.entries(card.sentences).slice(0, 2));
    Object.assign(lesson, { cards: [card], quiz: [] });
  });
  editYaml(contentDir, `translations/ee/${LESSON}.yaml`, (entries) => {
    for (const entry of Object.values(entries)) entry.status = 'draft';
  });
}

async function publish({ contentDir, outDir, cacheDir }) {
  expect((await narrateWithTones({ contentDir, unitIds: [LESSON] })).faults).toEqual([]);
  // A strict build would record the versions, but it refuses content with no games or library.
  updateLock(contentDir, (await preparePacks({ contentDir, cacheDir })).versions);
  await buildPacks({ contentDir, outDir, cacheDir, warn: () => {} });
  return readLessons(PACK, outDir)[0];
}

test('a lesson corrected, approved and recorded reaches a phone as an update', async ({
  studio,
  phone,
  packServer,
}) => {
  const { page, part, press } = studio;
  copyShortLesson(studio.contentDir);
  const draft = await publish(studio);
  packServer.directory = studio.outDir;
  await phone.start({ language: 'ee', packs: [PACK] });
  await openLesson(phone, draft);
  await expect(phone.text(phone.t('common.draft'))).toBeVisible();
  await expect(phone.text(phone.t('packs.voice.fr'))).toBeVisible();
  await phone.page.close();

  await studio.open('');
  await studio.shoot('languages');
  await page.getByRole('link', { name: 'Eʋegbe' }).press('Enter');
  const row = page.getByRole('link', { name: draft.frenchTitle });
  await expect(row).toContainText('3 à enregistrer');
  await row.press('Enter');
  await expect(part('picture').getByRole('img')).toHaveJSProperty('naturalWidth', 720);
  const [first, second] = draft.cards[0].sentences;
  for (const french of [draft.frenchTitle, first.french, second.french]) {
    await expect(part('french')).toHaveText(french);
    if (french === first.french) {
      await press('Control+Home');
      await page.keyboard.type(';Ndi, x;o;tnye. ');
    }
    await press('Enter');
    await expect(part('text-state')).toHaveText('Texte approuvé');
    await studio.record();
    await expect(part('take-state')).toHaveText('Voix enregistrée');
    await press('Alt+Enter');
  }
  await expect(part('work')).not.toContainText('à enregistrer');

  const lesson = await publish(studio);
  const track = readJson(path.join(studio.contentDir, `narration/ee/${LESSON}.json`));
  expect(lesson).toMatchObject({
    audioPath: `${track.audioSha256}.ogg`,
    voice: { language: 'ee', isSynthetic: false },
  });
  await phone.open();
  await phone.tap(phone.t('home.settings'));
  await phone.page.getByTestId('settings-PackList').click();
  const card = phone.page.getByTestId(`pack-${PACK}`);
  await card.getByRole('button', { name: phone.t('packs.update') }).click();
  await expect.poll(() => packServer.requests).toContain(`/packFiles/${lesson.audioPath}`);
  await expect(card.getByRole('button')).toHaveCount(1);
  await phone.back();
  await phone.back();
  await phone.setOffline(true);
  await openLesson(phone, lesson);
  await phone.text(`Ŋdi, xɔ̃nye. ${first.text}`).click();
  await expectVoice(phone);
  const played = await phone.page.evaluate(() => window.listVoices()[0].duration);
  expect(played).toBeCloseTo(track.duration, 1);
  for (const key of ['common.draft', 'common.inFrench', 'packs.voice.fr']) {
    await expect(phone.text(phone.t(key))).toHaveCount(0);
  }
  await expect(phone.text(first.french)).toHaveCount(0);
  await expect(phone.text(second.text)).toBeVisible();
  await phone.shoot('studio-phone');
});

test('slips are caught as they are typed, and no text is lost', async ({ studio }) => {
  const { page, part, press, saved } = studio;
  translateSample(studio, 'kbp', 'rice-seed', 'draft');
  editYaml(studio.contentDir, SEED_LESSON, ({ quiz }) => (quiz[0].options.a = 'Je la mange.'));
  await studio.open('language=kbp&unit=rice-seed');
  for (const arrow of ['Down', 'Down', 'Down', 'Up']) await press(`Alt+Arrow${arrow}`);
  await expect(part('french')).toHaveText('Vous perdez 2 sacs.');

  await part('text').fill('F\u037Bt\u028A  3');
  await expect(part('text')).toHaveValue('Fɔtʋ  3');
  await expect(part('problems')).toContainText('En français : 2. Dans votre texte : 3.');
  await press('Alt+ArrowDown');
  await expect(part('notice')).toContainText('Corrigez d’abord');
  await studio.shoot('slips');
  await page.reload();
  await expect(part('text')).toHaveValue('Fɔtʋ  3');

  await page.context().setOffline(true);
  await part('text').fill('Fɔtʋ  2 ');
  await page.getByRole('button', { name: 'ɩ', exact: true }).click();
  await press('Enter');
  await expect(part('failure')).toContainText('Le studio ne répond pas');
  await studio.shoot('failed');
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await page.context().setOffline(false);
  await press('Control+s');
  await expect(part('text-state')).toHaveText('Texte approuvé');
  expect(saved('kbp', 's2')).toMatchObject({ text: 'Fɔtʋ 2 ɩ', status: 'approved' });
  await expect(part('safety')).toBeHidden();

  await page.getByRole('button', { name: 'Ne mangez pas la semence.' }).click();
  await expect(part('safety')).toBeVisible();
  await press('Enter');
  await expect(part('text-state')).toHaveText('Texte approuvé');
  await part('text').fill('Taatɔɔ.');
  await expect.poll(() => saved('kbp', 's4')).toMatchObject({ text: 'Taatɔɔ.', status: 'draft' });

  await page.getByRole('button', { name: 'Je la mange.' }).click();
  await expect(part('question')).toContainText('Il reste de la semence.');
  await expect(part('former')).toContainText('Je la cuis.');
  await studio.shoot('stale');
});

test('a take outlives a failed save, and not a change of its words', async ({ studio }) => {
  const { page, part, press, contentDir } = studio;
  translateSample(studio, 'ee', 'prompts', 'approved');
  await studio.open('language=ee&unit=prompts');
  await studio.speak();
  await expect.poll(() => part('meter').evaluate((meter) => meter.value)).toBeGreaterThan(-30);
  await studio.shoot('recording');
  await press('Escape');
  await expect(part('take-state')).toHaveText('À enregistrer');

  await page.context().setOffline(true);
  await studio.record();
  await expect(part('failure')).toBeVisible();
  expect(findRecording(contentDir, 'ee', 'prompts', 'home')).toBeNull();
  await page.context().setOffline(false);
  await part('retry').click();
  await expect(part('work')).toHaveText('Terminé');
  await press('Shift+Enter');
  await expect.poll(() => part('player').evaluate((audio) => audio.currentTime)).toBeGreaterThan(0);
  await studio.shoot('finished');

  await page.keyboard.type(' o');
  await expect(part('take-state')).toHaveText('À refaire : le texte a changé');
  await expect(part('work')).toContainText('1 à enregistrer');
});

test('recording French warns of silence, clipping and a blocked microphone', async ({ studio }) => {
  const { page, part, press } = studio;
  const listTakes = () => listFiles(path.join(studio.contentDir, 'recordings'), '.ogg');
  editYaml(studio.contentDir, SEED_LESSON, (lesson) => (lesson.title = '<b>Trier</b>'));
  await studio.open('language=fr&unit=rice-seed', 0);
  await expect(part('title')).toHaveText('<b>Trier</b>');
  await expect(part('text')).not.toBeEditable();
  await studio.record();
  await expect(part('notice')).toContainText('On n’entend rien');
  expect(listTakes()).toEqual([]);
  await studio.shoot('silent');

  await studio.open('language=fr&unit=rice-seed', 3);
  await studio.record();
  await expect(part('notice')).toContainText('trop fort');
  expect(listTakes()).toEqual(['fr/rice-seed/title.ogg']);
  await studio.shoot('clipped');

  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
  await studio.open('language=fr&unit=rice-seed');
  await press('Control+Enter');
  await expect(part('notice')).toContainText('Le micro est bloqué');
});
