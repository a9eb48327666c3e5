import { CROP_NAMES, CROPS } from './vocabulary.js';

// Control characters, zero-width spaces, direction marks, and halves of a cut emoji.
const INVISIBLE = /[\u0000-\u0008\u000b-\u001f\u200b\u200e\u200f\ufeff\ud800-\udfff]/gu;

export const tidyText = (text) =>
  text
    .normalize('NFC')
    .replace(INVISIBLE, '')
    .replace(/[^\S\n]+/g, ' ')
    .trim();

/** Two tags name the same animal when their keys are equal. */
export const tagKey = (tag) =>
  tag
    .toLowerCase()
    .replace(/\s/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-');

/** The key of a known crop, whatever its case, accents or plural. Any other name stays as typed. */
export function recogniseCrop(name) {
  const plain = name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
  const isNamed = (known) => plain === known || plain === `${known}s`;
  return CROPS.find((crop) => [crop, ...CROP_NAMES[crop]].some(isNamed)) ?? name;
}
