import path from 'node:path';
import { openSync } from 'fontkit';
import { PROJECT_DIR } from '../content/project.js';

const font = openSync(path.join(PROJECT_DIR, 'assets/fonts/NotoSans-Bold.ttf'));
const ANCHORS = new Map([
  ['start', 0],
  ['middle', 0.5],
  ['end', 1],
]);

export const measureText = (text, size) =>
  (font.layout(text).advanceWidth * size) / font.unitsPerEm;

/** Turns text into paths, so that no picture depends on a system font. */
export function drawText(
  text,
  {
    x = 0,
    y = 0,
    size = 20,
    anchor = 'middle',
    fill = '#26221c',
    halo = '#fffdf6',
    transform = '',
  },
) {
  if (!ANCHORS.has(anchor))
    throw new Error(`the label "${text}" needs start, middle or end as its anchor`);
  if (![x, y, size].every((value) => Number.isFinite(Number(value)))) {
    throw new Error(`the label "${text}" needs plain numbers for x, y and size`);
  }

  const { glyphs, positions } = font.layout(text.trim().replace(/\s+/g, ' '));
  let width = 0;
  let outline = '';
  glyphs.forEach((glyph, index) => {
    outline += glyph.path.translate(width, 0).toSVG();
    width += positions[index].xAdvance;
  });
  const scale = size / font.unitsPerEm;
  const shift = -width * ANCHORS.get(anchor);
  return (
    `<g transform="${transform} translate(${x} ${y}) scale(${scale} ${-scale}) translate(${shift} 0)">` +
    `<path d="${outline}" fill="none" stroke="${halo}" stroke-width="${font.unitsPerEm / 4}" stroke-linejoin="round" stroke-dasharray="none"/>` +
    `<path d="${outline}" fill="${fill}" stroke="none"/></g>`
  );
}
