import path from 'node:path';
import { listFiles } from '../content/files.js';
import { TRANSLATED_LANGUAGES } from '../content/project.js';
import { planTracks } from '../narration/tracks.js';
import { localizeUnit } from '../translations/localize.js';
import { findTranslationFaults } from '../translations/translationFaults.js';

/** A lesson may fall back to French, since it says so. The interface may not. */
function* checkInterface({ texts, source }) {
  if (source.faults.length > 0) return;
  const missing = texts.filter(({ state }) => state === 'missing').map(({ key }) => key);
  if (missing.length > 0)
    yield source.faultAt([], `Missing interface keys: ${missing.join(', ')}.`);
  for (const { key, french } of texts.filter(({ state }) => state === 'stale')) {
    yield source.faultAt([key, 'fr'], `The French of ${key} is now: ${french}`);
  }
  const keys = new Set(texts.map(({ key }) => key));
  for (const key of [...source.entries.keys()].filter((item) => !keys.has(item))) {
    yield source.faultAt([key], `The interface has no key ${key}.`);
  }
}

function checkFileNames({ contentDir, faults }, localized) {
  if (faults.length > 0) return [];
  const directory = path.join(contentDir, 'translations');
  const known = new Set(localized.map(({ source }) => source.file));
  return listFiles(directory)
    .filter((name) => /\.ya?ml$/.test(name) && path.basename(name) !== 'interface.yaml')
    .map((name) => ({
      file: path.join(directory, name),
      message: 'This file is named after no lesson.',
    }))
    .filter(({ file }) => !known.has(file));
}

function measureCoverage(contentDir, localized) {
  const rows = {};
  for (const item of localized) {
    const { language, unit, texts } = item;
    const part = unit.topic ?? unit.id;
    const counts = { texts: 0, approved: 0, draft: 0, stale: 0, missing: 0, recorded: 0 };
    const row = (rows[`${language} ${part}`] ??= { language, part, ...counts });
    row.texts += texts.length;
    for (const { state } of texts) row[state] += 1;
    const lines = planTracks(contentDir, item).flatMap((track) => track.lines);
    row.recorded += lines.filter((line) => line.language === language && line.recording).length;
  }
  return Object.values(rows);
}

/** `{ faults, coverage }`, with a row of coverage for each language and course or built-in unit. */
export function checkTranslations(content, interfaceUnit) {
  const units = interfaceUnit ? [interfaceUnit, ...content.units] : content.units;
  const localized = TRANSLATED_LANGUAGES.flatMap((language) =>
    units.map((unit) => localizeUnit(content.contentDir, unit, language)),
  );
  const interfaces = localized.filter(({ unit }) => unit === interfaceUnit);
  return {
    faults: [
      ...localized.flatMap(findTranslationFaults),
      ...interfaces.flatMap((item) => [...checkInterface(item)]),
      ...checkFileNames(content, localized),
    ],
    coverage: measureCoverage(content.contentDir, localized),
  };
}
