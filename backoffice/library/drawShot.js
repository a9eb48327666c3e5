import sharp from 'sharp';
import { colors } from '../../src/constants/colors.js';
import { drawText, measureText } from '../pictures/drawText.js';
import { wrapWords } from './wrapWords.js';

/** A 360p picture above its words: a square, with fewer pixels than a wide 360p frame. */
export const SIDE = 480;

const BAND_TOP = 360;
const LEADING = 1.25;
const TEXT_SIZES = [30, 27, 24, 21, 18, 15];

function drawCaption(text, { sizes, height, fill }) {
  const layouts = sizes.map((size) => ({
    size,
    lines: wrapWords([{ text }], SIDE - 32, (word) => measureText(word, size)),
  }));
  const heightOf = ({ size, lines }) => lines.length * size * LEADING;
  const layout = layouts.find((other) => heightOf(other) <= height - 12) ?? layouts.at(-1);
  const { size, lines } = layout;
  const top = BAND_TOP + (height - heightOf(layout)) / 2;
  return lines.map((words, row) => {
    const y = top + (row * LEADING + 0.97) * size;
    const line = words.map(({ word }) => word).join(' ');
    return drawText(line, { x: SIDE / 2, y, size, fill, halo: 'none' });
  });
}

// A video is passed from phone to phone, so it carries its own labels.
function drawCredit({ isSynthetic, isUnreviewed }) {
  const text = [
    'Nuku.',
    isSynthetic && 'Voix de synthèse.',
    isUnreviewed && 'Pas encore vérifié par un agronome.',
  ];
  const style = { x: SIDE / 2, y: SIDE - 12, size: 14, fill: colors.onDark, halo: 'none' };
  return drawText(text.filter(Boolean).join(' '), style);
}

/** One shot of a video's plan as a PNG, given its picture at the frame's width. */
export function drawShot(plan, { text, isTitle, isSafety }, picture) {
  const marks = isTitle
    ? [...drawCaption(text, { sizes: TEXT_SIZES, height: 94, fill: colors.lime }), drawCredit(plan)]
    : drawCaption(text, {
        sizes: TEXT_SIZES.slice(2),
        height: SIDE - BAND_TOP,
        fill: colors.onDark,
      });
  const ground = isSafety ? colors.errorDark : colors.forest;
  const svg =
    `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}">` +
    `<rect width="${SIDE}" height="${SIDE}" fill="${ground}"/>${marks.join('')}</svg>`;
  return sharp(Buffer.from(svg))
    .composite([{ input: picture, left: 0, top: 0 }])
    .png({ compressionLevel: 1 })
    .toBuffer();
}
