import { drawText } from './drawText.js';

const UNITS = 'mm cm m km ha g kg t mL L s min h j F C'.split(' ');
const FIGURES = /[\d\s,+\-–=×÷%/°²½¼¾?<>()]+/u;

/** One picture serves every language, so a label holds only numbers and units. */
export function drawLabel(text, attributes) {
  const word = text.split(FIGURES).find((piece) => piece && !UNITS.includes(piece));
  if (word) throw new Error(`the label "${text}" holds "${word}", which is no number or unit`);
  return drawText(text, attributes);
}
