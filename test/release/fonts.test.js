import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import * as fontkit from 'fontkit';
import { fonts } from '../../src/constants/typography.js';
import { formatFrancs } from '../../src/utils/formatNumbers.js';
import { BUILT_IN_FONTS } from '../support/exportRelease.js';

const TEXT_FOLDERS = [
  ...['i18n', 'constants', 'components', 'screens'].map((name) => `src/${name}`),
  ...['courses', 'builtin', 'translations', 'scenarios', 'library'].map(
    (name) => `content/${name}`,
  ),
];
// What people may type in a name or a post, whether or not today's texts use it.
const ALPHABETS = 'ɖɛƒɣɩñŋɔʋʊ\u0300\u0301\u0303';

const text = TEXT_FOLDERS.flatMap((folder) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => /\.(jsx?|json|yaml)$/.test(file))
    .map((file) => readFileSync(path.join(folder, file), 'utf8')),
)
  .concat(ALPHABETS, formatFrancs(-15000))
  .join('')
  .replace(/[\n\r\t]/g, '');

test('the built-in fonts go by the names in the type scale, on Android and on iOS', () => {
  const androidName = (file) => path.parse(file).name;
  const iosName = (file) => fontkit.openSync(file).postscriptName;
  for (const nameOf of [androidName, iosName])
    assert.deepEqual(BUILT_IN_FONTS.map(nameOf), Object.values(fonts));
});

for (const weight of ['Regular', 'Bold']) {
  test(`Noto Sans ${weight} has every character of the app’s text, in both cases`, () => {
    const font = fontkit.openSync(`assets/fonts/NotoSans-${weight}.ttf`);
    const characters = [...new Set(text + text.toLowerCase() + text.toUpperCase())];
    assert.deepEqual(
      characters.filter((character) => !font.hasGlyphForCodePoint(character.codePointAt(0))),
      [],
    );
  });
}
