import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import pLimit from 'p-limit';
import { ContentError } from '../content/faults.js';
import { listFiles } from '../content/files.js';
import { loadContent } from '../content/loadContent.js';
import { LANGUAGES } from '../content/project.js';
import { writeBuiltin } from '../packs/builtin.js';
import { writeLocales } from '../translations/locales.js';
import { localizeUnit } from '../translations/localize.js';
import { findTranslationFaults } from '../translations/translationFaults.js';
import { buildTrack } from './buildTrack.js';
import { isTrackDue, planTracks } from './tracks.js';
import { configureVoices } from './voices.js';

const nameOf = (track) => `${track.language}/${track.id}`;

/** A voice command replaces any other synthetic voice. Pico never replaces one. */
const hasNewVoice = (track, voices) =>
  Object.values(track.built.lines).some(
    ({ language, source }) =>
      voices[language]?.isCommand && ![voices[language].id, 'recording'].includes(source),
  );

function removeFilesExcept(contentDir, tracks) {
  const directory = path.join(contentDir, 'narration');
  const kept = new Set(tracks.flatMap((track) => [track.audioFile, track.notesFile]));
  for (const name of [...listFiles(directory, '.ogg'), ...listFiles(directory, '.json')]) {
    if (!kept.has(path.join(directory, name))) fs.rmSync(path.join(directory, name));
  }
}

function chooseUnits({ units, faults }, unitIds) {
  const unknown = unitIds.find((id) => !units.some((unit) => unit.id === id));
  if (unknown && faults.length === 0) throw new ContentError(`There is no lesson "${unknown}".`);
  return units.filter((unit) => unitIds.length === 0 || unitIds.includes(unit.id));
}

/**
 * Rebuilds the changed tracks of `unitIds` (by default, of everything), then the generated files
 * of the app at `appDir`, if one is given. Gives `{ built, removed, faults }`: a fault in one
 * track does not stop the others.
 */
export async function narrate({ contentDir, appDir, unitIds = [], settings = {}, log = () => {} }) {
  const voices = configureVoices(settings);
  const content = loadContent(contentDir);
  const faults = [...content.faults];
  const tracks = chooseUnits(content, unitIds)
    .flatMap((unit) => LANGUAGES.map((language) => localizeUnit(contentDir, unit, language)))
    .flatMap((localized) => {
      const found = findTranslationFaults(localized);
      faults.push(...found);
      return found.length === 0 ? planTracks(contentDir, localized) : [];
    });

  // With a unit left out, its tracks would be mistaken for those of a deleted lesson.
  if (unitIds.length === 0 && faults.length === 0) removeFilesExcept(contentDir, tracks);

  const isDue = (track) => isTrackDue(track, track.language in voices);
  const outdated = tracks.filter((track) => track.built && !track.isFresh && !isDue(track));
  for (const track of outdated) {
    [track.audioFile, track.notesFile].forEach((file) => fs.rmSync(file));
    log(`Removed ${nameOf(track)}: French plays until its changed lines are recorded.`);
  }

  const built = [];
  const limit = pLimit(os.availableParallelism());
  const build = async (track) => {
    const fault = await buildTrack(track, voices);
    if (fault) return [fault];
    built.push(nameOf(track));
    log(`Built ${nameOf(track)}`);
    return [];
  };
  const pending = tracks.filter((t) => isDue(t) && (!t.isFresh || hasNewVoice(t, voices)));
  faults.push(...(await Promise.all(pending.map((track) => limit(build, track)))).flat());

  if (appDir)
    faults.push(...(await writeBuiltin(content, appDir)), ...writeLocales(contentDir, appDir));
  return { built: built.sort(), removed: outdated.map(nameOf), faults };
}
