import { listTexts } from '../content/texts.js';
import { readTranslations } from './translationFiles.js';

const withoutTypography = (text) =>
  text.normalize('NFC').replaceAll('’', "'").replace(/\s+/g, ' ').trim();

/** Whether two texts differ by no more than their kind of space or apostrophe. */
export const isSameWording = (a, b) => a === b || withoutTypography(a) === withoutTypography(b);

/** missing, stale (it translates an older French), draft or approved. */
export function translationState(french, entry) {
  if (!entry) return 'missing';
  return isSameWording(entry.fr, french) ? entry.status : 'stale';
}

/**
 * A unit's texts as a reader of `language` gets them. Each gains `text`, the `language` that it
 * is in, `isDraft`, and its translation's `entry` and `state`. Safety texts stay in French until
 * they are approved. `source` is the translation file.
 */
export function localizeUnit(contentDir, unit, language) {
  const source = language === 'fr' ? null : readTranslations(contentDir, language, unit.id);
  const texts = listTexts(unit).map((item) => {
    const entry = source?.entries.get(item.key);
    const state = translationState(item.french, entry);
    const isDraft = state === 'draft' && !item.isSafety;
    const isShown = isDraft || state === 'approved';
    const shown = isShown ? { text: entry.text, language } : { text: item.french, language: 'fr' };
    return { ...item, ...shown, isDraft, entry, state };
  });
  return { unit, language, texts, source };
}
