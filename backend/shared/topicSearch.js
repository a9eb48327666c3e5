import { searchKeys, splitWords } from './searchKeys.js';

const SHORTEST = 3;
const LONGEST = 12;
const BODY_WORDS = 40;

const spell = (word) =>
  searchKeys(word)
    .filter(Boolean)
    .map((key) => key.slice(0, LONGEST));

const withSingular = (key) => (key.length > SHORTEST ? [key, key.replace(/[sx]$/, '')] : [key]);

const withPrefixes = (key) =>
  key.length > SHORTEST ? [key, ...withPrefixes(key.slice(0, -1))] : [key];

const distinct = (items) => [...new Set(items)];
const isLong = (word) => word.length >= SHORTEST;

/** What a topic is found by: the start of any word of its title, and the first words of its text. */
export const indexWords = ({ title, body = '' }) =>
  distinct([
    ...splitWords(title).flatMap(spell).flatMap(withPrefixes),
    ...distinct(splitWords(body).filter(isLong))
      .slice(0, BODY_WORDS)
      .flatMap(spell)
      .flatMap(withSingular),
  ]);

/** The spellings of each word of a query, longest word first. Short words count only when alone. */
export function queryTerms(query) {
  const words = splitWords(query);
  return (words.some(isLong) ? words.filter(isLong) : words)
    .sort((a, b) => b.length - a.length)
    .map((word) => distinct(spell(word).flatMap(withSingular)))
    .filter((spellings) => spellings.length > 0);
}

export const hasEveryTerm = (words, terms) =>
  terms.every((spellings) => spellings.some((spelling) => words.includes(spelling)));
