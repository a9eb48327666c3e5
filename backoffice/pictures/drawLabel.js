import { fileURLToPath } from 'node:url';
import { openSync } from 'fontkit';

const font = openSync(
  fileURLToPath(new URL('../../assets/fonts/NotoSans-Bold.ttf', import.meta.url)),
);
const UNITS = [
  'mm',
  'cm',
  'm',
  'km',
  'ha',
  'g',
  'kg',
  't',
  'mL',
  'L',
  's',
  'min',
  'h',
  'j',
  'F',
  'C',
];
const FIGURES = /[\d\s,+\-–=×÷%/°²½¼¾?<>()]+/u;
const ANCHORS = new Map([
  ['start', 0],
  ['middle', 0.5],
  ['end', 1],
]);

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

/** One picture serves every language, so a label holds only numbers and units. */
export function drawLabel(text, attributes) {
  const word = text.split(FIGURES).find((piece) => piece && !UNITS.includes(piece));
  if (word) throw new Error(`the label "${text}" holds "${word}", which is no number or unit`);
  return drawText(text, attributes);
}
