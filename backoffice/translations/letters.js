const LOOK_ALIKES = {
  ɖ: '\u00F0\u0111',
  Ɖ: '\u00D0\u0110',
  ɛ: '\u03B5\u0511',
  Ɛ: '\u0510\u2107',
  ɣ: '\u03B3',
  ɩ: '\u03B9\u0131\u026A\u026D',
  ŋ: '\u03B7\u019E',
  Ŋ: '\u0220',
  ɔ: '\u037B\u1D10',
  Ɔ: '\u03FD',
  ʋ: '\u03C5\u028A\u05D8',
  Ʋ: '\u01B1',
  ñ: ['n\u0304'],
  Ñ: ['N\u0304'],
};

const PAIRS = Object.entries(LOOK_ALIKES).flatMap(([right, wrongs]) =>
  [...wrongs].map((wrong) => ({ wrong, right })),
);

/** Characters from other alphabets that pass for Ewé or Kabyè letters: `[{ wrong, right }]`. */
export function findLookAlikes(text) {
  const letters = text.normalize('NFD');
  return PAIRS.filter(({ wrong }) => letters.includes(wrong));
}

export const repairLookAlikes = (text) =>
  findLookAlikes(text)
    .reduce((fixed, { wrong, right }) => fixed.replaceAll(wrong, right), text.normalize('NFD'))
    .normalize('NFC');

/** Typed or pasted text as it is stored: one line, nothing invisible. A lone no-break space stays. */
export const tidyText = (text) =>
  repairLookAlikes(text.replace(/[\p{Cf}\p{Cs}]/gu, ''))
    .replace(/[\s\p{Cc}]+/gu, (gap) => (/^[\u00A0\u202F]$/.test(gap) ? gap : ' '))
    .trim();
