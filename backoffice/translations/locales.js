import { isDeepStrictEqual } from 'node:util';
import { readJson, toJsonText, writeWhole } from '../content/files.js';
import { loadInterface, localeFile } from '../content/loadContent.js';
import { TRANSLATED_LANGUAGES } from '../content/project.js';
import { typeset } from '../packs/typeset.js';
import { localizeUnit } from './localize.js';
import { findTranslationFaults } from './translationFaults.js';

function compileLocale({ language, texts }) {
  const locale = { meta: { isDraft: texts.some((text) => text.isDraft) } };
  for (const { at, text } of texts.filter((item) => item.language === language)) {
    const parent = at.slice(0, -1).reduce((node, key) => (node[key] ??= {}), locale);
    parent[at.at(-1)] = typeset(text);
  }
  return locale;
}

function listStaleLocales(contentDir, appDir) {
  const unit = loadInterface(appDir);
  return TRANSLATED_LANGUAGES.map((language) => localizeUnit(contentDir, unit, language))
    .map((localized) => ({
      localized,
      file: localeFile(appDir, localized.language),
      locale: compileLocale(localized),
    }))
    .filter(({ file, locale }) => !isDeepStrictEqual(readJson(file), locale));
}

/** Compiles each interface.yaml for i18next. One with faults is skipped, and they are returned. */
export function writeLocales(contentDir, appDir) {
  return listStaleLocales(contentDir, appDir).flatMap(({ localized, file, locale }) => {
    const faults = findTranslationFaults(localized);
    if (faults.length === 0) writeWhole(file, toJsonText(locale));
    return faults;
  });
}

export const checkLocales = (contentDir, appDir) =>
  listStaleLocales(contentDir, appDir).map(({ file }) => ({
    file,
    message: 'This generated file is stale. Run "npm run narrate".',
  }));
