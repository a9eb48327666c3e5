import { findTrackFaults, hasSyntheticLine, planTracks } from '../narration/tracks.js';
import { localizeUnit } from '../translations/localize.js';
import { findTranslationFaults } from '../translations/translationFaults.js';
import { memoize } from './memoize.js';
import { typeset } from './typeset.js';

const NO_TRACK = {
  path: null,
  duration: 0,
  voice: { language: 'fr', isSynthetic: true },
  lines: {},
};

const byKey = (items, field) => new Map(items.map((item) => [item[field], item]));

/** A stale French track still serves while editing, as long as it has a cue for each line. */
const isPlayable = ({ built, lines }) => built && lines.every(({ key }) => key in built.lines);

/**
 * Gives `openEdition(language, files)`: the content as a reader of that language gets it, with
 * its pictures and tracks added to `files`. What is missing or stale goes to `report`.
 */
export function createEditions({ contentDir, units }, report) {
  const unitsById = byKey(units, 'id');
  const readIn = memoize((language) =>
    memoize((unit) => {
      const localized = localizeUnit(contentDir, unit, language);
      const tracks = planTracks(contentDir, localized);
      const faults = [...findTranslationFaults(localized), ...tracks.flatMap(findTrackFaults)];
      faults.forEach((fault) => report(fault));
      const texts = localized.texts.map((item) => ({
        ...item,
        text: typeset(item.text),
        french: typeset(item.french),
      }));
      return { texts: byKey(texts, 'key'), tracks: byKey(tracks, 'id') };
    }),
  );

  return function openEdition(language, files) {
    const text = (unit, key) => readIn(language)(unit).texts.get(key);

    function title(unit, key = 'title') {
      const shown = text(unit, key);
      return {
        title: shown.text,
        ...(shown.language !== 'fr' && { frenchTitle: shown.french }),
        ...(shown.isDraft && { isTitleDraft: true }),
      };
    }

    function line(unit, key, track = NO_TRACK) {
      const shown = text(unit, key);
      return {
        id: key,
        text: shown.text,
        cue: track.lines[key]?.cue ?? null,
        ...(shown.language !== 'fr' && { french: shown.french }),
        ...(shown.isDraft && { isDraft: true }),
        ...(shown.language !== language && { isFallback: true }),
        ...(shown.isSafety && { isSafety: true }),
      };
    }

    async function track(unit, id) {
      const own = readIn(language)(unit).tracks.get(id);
      const chosen = own?.isFresh ? own : readIn('fr')(unit).tracks.get(id);
      if (!chosen || !isPlayable(chosen)) return NO_TRACK;
      const { duration, lines } = chosen.built;
      const isSynthetic = hasSyntheticLine(lines);
      const path = await files.addTrack(chosen.audioFile);
      return { path, duration, lines, voice: { language: chosen.language, isSynthetic } };
    }

    async function picture(unit, ref, at) {
      const [ownerId, name] = ref.split('/');
      const alt = unitsById.has(ownerId) && text(unitsById.get(ownerId), `alt.${name}`);
      if (!alt) {
        report(unit.faultAt(at, `"${name}" has no alt text under "pictures" in ${ownerId}.`));
        return null;
      }
      try {
        return { path: await files.addPicture(ref), alt: alt.text };
      } catch (error) {
        report(unit.faultAt(at, error.message));
        return null;
      }
    }

    return { language, text, title, line, track, picture };
  };
}
