import fs from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { listFiles, sha256, writeWhole } from '../content/files.js';
import { LANGUAGES, TRANSLATED_LANGUAGES } from '../content/project.js';
import { convertToAac } from '../narration/ffmpeg.js';
import { AAC_ENCODING } from '../narration/sound.js';
import { renderPicture } from '../pictures/renderPicture.js';
import { buildLesson } from './buildLesson.js';
import { createEditions } from './edition.js';
import { hashPicture } from './encoders.js';

const PICTURE_WIDTH = 600;

const builtinDir = (appDir) => path.join(appDir, 'assets/builtin');

/** Takes the place of a pack's files. Each asset has its `source` hash, `code` and `makers`. */
function collectAssets(contentDir, assets) {
  return {
    addPicture(ref) {
      const name = `${ref.replace('/', '-')}.webp`;
      assets.set(name, {
        source: hashPicture(contentDir, ref) + PICTURE_WIDTH,
        code: `require('./${name}')`,
        makers: { [name]: () => renderPicture(contentDir, ref, { width: PICTURE_WIDTH }) },
      });
      return name;
    },
    addTrack(file) {
      const base = `${path.parse(file).name}-${path.basename(path.dirname(file))}`;
      const [ogg, m4a] = [`${base}.ogg`, `${base}.m4a`];
      const opus = fs.readFileSync(file);
      assets.set(ogg, {
        source: sha256(opus) + AAC_ENCODING,
        code: `process.env.EXPO_OS === 'ios' ? require('./${m4a}') : require('./${ogg}')`,
        makers: { [ogg]: () => opus, [m4a]: () => convertToAac(opus) },
      });
      return ogg;
    },
  };
}

async function buildLanguage(edition, { firstAid, prompts }) {
  const track = await edition.track(prompts, prompts.id);
  const lines = Object.keys(prompts.data).map((key) => [key, edition.line(prompts, key, track)]);
  return {
    firstAid: await buildLesson(edition, firstAid, 1),
    prompts: { audioPath: track.path, voice: track.voice, lines: Object.fromEntries(lines) },
  };
}

/** Code for `value` that points into the French, at `frenchCode`, wherever the two are equal. */
function toSharedCode(value, french, frenchCode) {
  if (isDeepStrictEqual(value, french)) return frenchCode;
  if (!value || !french || typeof value !== 'object') return JSON.stringify(value);
  const child = (key) =>
    toSharedCode(value[key], french[key], `${frenchCode}[${JSON.stringify(key)}]`);
  if (Array.isArray(value)) return `[${value.map((_, index) => child(index)).join(',\n')}]`;
  const changes = Object.keys(value)
    .filter((key) => !isDeepStrictEqual(value[key], french[key]))
    .map((key) => `${JSON.stringify(key)}: ${child(key)}`);
  return `{ ...${frenchCode}, ${changes.join(', ')} }`;
}

async function planBuiltin(content) {
  const faults = [];
  const assets = new Map();
  const files = collectAssets(content.contentDir, assets);
  const openEdition = createEditions(content, (fault) => faults.push(fault));
  const data = {};
  for (const language of LANGUAGES) {
    data[language] = await buildLanguage(openEdition(language, files), content);
  }
  const names = [...assets.keys()].sort();
  const code = [
    '// Generated from content/builtin/ by "npm run narrate". Do not edit.',
    `// Sources: ${sha256(names.map((name) => assets.get(name).source).join())}`,
    `const fr = ${JSON.stringify(data.fr, null, 2)};`,
    ...TRANSLATED_LANGUAGES.map((id) => `const ${id} = ${toSharedCode(data[id], data.fr, 'fr')};`),
    `export const BUILTIN = { ${LANGUAGES.join(', ')} };`,
    'export const BUILTIN_FILES = {',
    ...names.map((name) => `  '${name}': ${assets.get(name).code},`),
    '};\n',
  ].join('\n');
  const makers = Object.assign({}, ...names.map((name) => assets.get(name).makers));
  return { code, makers, faults };
}

function isWritten(directory, { code, makers }) {
  return (
    isDeepStrictEqual(listFiles(directory), ['index.js', ...Object.keys(makers)].sort()) &&
    fs.readFileSync(path.join(directory, 'index.js'), 'utf8').replaceAll('\r\n', '\n') === code
  );
}

/** Writes first aid and the spoken prompts into the app's assets, or gives their faults. */
export async function writeBuiltin(content, appDir) {
  if (!content.firstAid || !content.prompts) return [];
  const directory = builtinDir(appDir);
  const plan = await planBuiltin(content);
  if (plan.faults.length > 0 || isWritten(directory, plan)) return plan.faults;
  const files = await Promise.all(
    Object.entries(plan.makers).map(async ([name, make]) => [name, await make()]),
  );
  fs.rmSync(directory, { recursive: true, force: true });
  for (const [name, bytes] of [...files, ['index.js', plan.code]]) {
    writeWhole(path.join(directory, name), bytes);
  }
  return [];
}

/** The faults of the built-in units and, if an app is given, of its copy of them. */
export async function checkBuiltin(content, appDir) {
  if (!content.firstAid || !content.prompts) return [];
  const plan = await planBuiltin(content);
  if (!appDir || isWritten(builtinDir(appDir), plan)) return plan.faults;
  const file = path.join(builtinDir(appDir), 'index.js');
  return [
    ...plan.faults,
    { file, message: 'These generated files are stale. Run "npm run narrate".' },
  ];
}
