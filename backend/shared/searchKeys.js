const MARKS = /[\u0300-\u036f\u00ad\u200b-\u200d]/g;
const BETWEEN_WORDS = /[^a-z0-9\u00df-\u00f6\u00f8-\u02af\u0388-\u1fff]+/g;

// Letters with one plain spelling, and the look-alikes that people type for them.
// prettier-ignore
const PLAIN = {
  ɖ: 'd', ð: 'd', đ: 'd', ɛ: 'e', ε: 'e', ƒ: 'f', ɩ: 'i', ι: 'i', ı: 'i',
  ɔ: 'o', ͻ: 'o', ᴐ: 'o', ʊ: 'u', œ: 'oe', æ: 'ae', υ: 'ʋ', γ: 'ɣ', η: 'ŋ', ƞ: 'ŋ',
};
const HAS_PLAIN = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');

// ʋ is a consonant in Ewé and a vowel in Kabyè, where ɣ is often left out.
const READINGS = [
  { ʋ: 'v', ɣ: 'g', ŋ: 'n' },
  { ʋ: 'u', ɣ: 'g', ŋ: 'n' },
  { ʋ: 'u', ɣ: '', ŋ: 'n' },
  { ʋ: 'w', ɣ: 'y', ŋ: 'ng' },
];
const HAS_READINGS = /[ʋɣŋ]/g;

/** A text's words in lower case, with no marks or punctuation. */
export const splitWords = (text) => simplify(text).split(' ').filter(Boolean);

const simplify = (text) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(MARKS, '')
    .replace(HAS_PLAIN, (letter) => PLAIN[letter])
    .replace(BETWEEN_WORDS, ' ');

const shorten = (text) => text.replace(/([a-z ])\1+/g, '$1').trim();

/**
 * The distinct folded spellings of a text, at least one. A query matches a text when any key of
 * the text holds any key of the query.
 */
export function searchKeys(text) {
  const simple = simplify(text);
  const readings =
    simple.search(HAS_READINGS) < 0
      ? [simple]
      : READINGS.map((reading) => simple.replace(HAS_READINGS, (letter) => reading[letter]));
  const keys = new Set();
  for (const reading of new Set(readings)) {
    const key = shorten(reading);
    keys.add(key);
    if (key.includes('ou')) keys.add(shorten(key.replace(/ou/g, 'u')));
  }
  return [...keys];
}
