import fc from 'fast-check';
import { searchKeys, splitWords } from '../../../backend/shared/searchKeys.js';
import { hasEveryTerm, indexWords, queryTerms } from '../../../backend/shared/topicSearch.js';

const texts = fc.string({
  unit: fc.constantFrom(...'abdosuxéèñɖɛƒɣɩŋɔʋʊ12  ’-?🌾'),
  maxLength: 120,
  size: 'max',
});

test('a key is lower-case words joined by single spaces', () => {
  expect(searchKeys(' L’ÉTÉ,\r\nun bœuf : 100 kg ! ')).toEqual(['l ete un boeuf 100 kg']);
  expect(searchKeys('?!')).toEqual(['']);
});

test.each([
  ['Ɖɔ̃ ƒe', 'do fe'],
  ['Ðε', 'ɖɛ'],
  ['Eʋe', 'eve'],
  ['Eʋe', 'éwé'],
  ['haɖaʋ', 'hadaou'],
  ['haɖaʊ', 'haɖaʋ'],
  ['ñɩnɩɣ', 'nini'],
  ['ɣe', 'ge'],
  ['ŋutsu', 'ngoutsou'],
  ['cabosse', 'cabose'],
])('%s shares a key with %s', (text, typed) => {
  expect(searchKeys(text).filter((key) => searchKeys(typed).includes(key))).not.toEqual([]);
});

test('keys are distinct plain words, whatever the case or Unicode form', () => {
  fc.assert(
    fc.property(texts, (text) => {
      const keys = searchKeys(text);
      expect(searchKeys(text.toUpperCase().normalize('NFD'))).toEqual([...new Set(keys)]);
      for (const key of keys) expect(key).toMatch(/^([a-z0-9]+( [a-z0-9]+)*)?$/);
    }),
  );
});

test('a title is found by any of its words, within Firestore’s 30 values a query', () => {
  fc.assert(
    fc.property(texts, (title) => {
      const words = indexWords({ title });
      for (const terms of [title, ...splitWords(title)].map(queryTerms)) {
        expect(hasEveryTerm(words, terms)).toBe(true);
        expect(terms.filter((spellings) => spellings.length > 30)).toEqual([]);
      }
    }),
  );
});
