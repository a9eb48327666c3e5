import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { sumBy } from '../../src/utils/lists.js';
import { exportApp } from '../e2e/support/build.js';

const OUT_DIR = path.resolve('.cache/release');
const SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'release-check',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'release-check',
};
const readJson = (file) => JSON.parse(readFileSync(path.join(OUT_DIR, file), 'utf8'));
const sizeOf = (file) => statSync(path.resolve(OUT_DIR, file)).size;

/** The native build adds these, so an export does not hold them. */
export const BUILT_IN_FONTS = JSON.parse(readFileSync('app.json', 'utf8'))
  .expo.plugins.find(([name]) => name === 'expo-font')[1]
  .fonts.map((file) => path.resolve(file));

/** The production entry's bundle as JavaScript, which Node can run. */
export function exportScript(platform) {
  const folder = path.resolve('.cache/release-script');
  exportApp('.', folder, ['--no-bytecode', '--no-minify', '--platform', platform], SETTINGS);
  const read = (file) => readFileSync(path.join(folder, file), 'utf8');
  return read(JSON.parse(read('metadata.json')).fileMetadata[platform].bundle);
}

/** Exports the production entry as Hermes bytecode, and describes each platform's result. */
export function exportRelease(platforms) {
  exportApp(
    '.',
    OUT_DIR,
    ['--source-maps', ...platforms.flatMap((name) => ['--platform', name])],
    SETTINGS,
  );
  return platforms.map((platform) => {
    const { bundle, assets } = readJson('metadata.json').fileMetadata[platform];
    const { sources, sourcesContent } = readJson(`${bundle}.map`);
    return {
      sources,
      modules: sources.map((source, at) => [source, sourcesContent[at] ?? '']),
      extensions: assets.map(({ ext }) => ext),
      bytecodeBytes: sizeOf(bundle),
      assetBytes: sumBy([...new Set(assets.map((asset) => asset.path)), ...BUILT_IN_FONTS], sizeOf),
    };
  });
}
