import { findLookAlikes } from './letters.js';

const PLACEHOLDER = /\{\{.*?\}\}|\$t\(.*?\)|<\/?\w+\s*\/?>/g;
const NUMBER = /(?:\d{1,3}(?:\s\d{3})+(?!\d)|\d+)(?:[.,]\d+)?/g;

const listMatches = (text, pattern) =>
  (text.match(pattern) ?? [])
    .map((match) => match.replace(/\s/g, ''))
    .sort()
    .join(' ; ');

const COMPARED = {
  placeholders: (text) => listMatches(text, PLACEHOLDER),
  numbers: (text) => listMatches(text.replace(PLACEHOLDER, '_'), NUMBER),
};

const codeOf = (letters) =>
  `U+${letters.at(-1).codePointAt(0).toString(16).toUpperCase().padStart(4, '0')}`;

/**
 * What a machine can see is wrong: `[{ kind: placeholders|numbers|letter, message }]`. The first
 * two kinds also list what is `wanted` and what was `found`.
 */
export function findTranslationProblems(french, text) {
  const changes = Object.entries(COMPARED)
    .map(([kind, list]) => ({ kind, wanted: list(french), found: list(text) }))
    .filter(({ wanted, found }) => wanted !== found)
    .map(({ kind, wanted, found }) => ({
      kind,
      wanted,
      found,
      message: `The ${kind} differ: the French has ${wanted || 'none'} and the translation has ${found || 'none'}.`,
    }));
  const letters = findLookAlikes(text).map(({ wrong, right }) => ({
    kind: 'letter',
    message: `"${wrong}" (${codeOf(wrong)}) is a look-alike. Write "${right}" (${codeOf(right)}).`,
  }));
  return [...changes, ...letters];
}
