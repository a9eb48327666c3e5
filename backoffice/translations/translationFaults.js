import { findTranslationProblems } from './problems.js';

/** The faults of a localized unit's translation file, and of its entries that are not stale. */
export function findTranslationFaults({ texts, source }) {
  if (!source) return [];
  const current = texts.filter(({ state }) => state === 'draft' || state === 'approved');
  return [
    ...source.faults,
    ...current.flatMap(({ key, french, entry }) =>
      findTranslationProblems(french, entry.text).map(({ message }) =>
        source.faultAt([key, 'text'], message),
      ),
    ),
  ];
}
