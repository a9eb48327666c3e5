import { listTexts } from '../content/texts.js';

const LINK = /https?:\/\/|www\.|\w\.(?:com|org|net|tg|fr|info)\b/i;
const MAX_LENGTH = 400;

const toStems = (text) =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .split(/\P{L}+/u)
    .map((word) => word.replace(/e?s?$/, ''))
    .join(' ');

/** What no text that a farmer reads or hears may hold. */
export function* checkWording(unit, { bannedActives }) {
  const banned = bannedActives.map((name) => ({ name, stems: ` ${toStems(name)} ` }));
  for (const { french, isSafety, at } of listTexts(unit)) {
    if (LINK.test(french)) yield unit.faultAt(at, 'A link belongs under "references" only.');
    if (french.length > MAX_LENGTH) {
      yield unit.faultAt(at, `This text is over ${MAX_LENGTH} characters. Split it.`);
    }
    const words = ` ${toStems(french)} `;
    const active = banned.find(({ stems }) => words.includes(stems));
    if (active && !isSafety) {
      yield unit.faultAt(at, `Name ${active.name} only in a warning marked "safety: true".`);
    }
  }
}
