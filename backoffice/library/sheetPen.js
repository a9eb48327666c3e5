import { colors } from '../../src/constants/colors.js';
import { wrapWords } from './wrapWords.js';

const LEADING = 1.3;

/** The few marks that a sheet is made of. Safety advice is bold as well as red, for photocopies. */
export function createPen(doc) {
  const face = (size, isBold) => doc.font(isBold ? 'Bold' : 'Regular').fontSize(size);
  const measure = (text, size, isBold) => face(size, isBold).widthOfString(text);
  const wrap = (sentences, width, size) =>
    wrapWords(sentences, width, (word, { isSafety }) => measure(word, size, isSafety));

  /** One line. It shrinks to fit `width`, if given. `anchor` is 0 for left, 0.5 or 1. */
  function line(text, x, y, { size, isBold, color = colors.text, anchor = 0, width = Infinity }) {
    const fitted = size * Math.min(1, width / measure(text, size, isBold));
    const left = x - anchor * measure(text, fitted, isBold);
    doc.fillColor(color).text(text, left, y, { lineBreak: false });
  }

  return {
    line,
    measure,
    box: (x, y, width, height, color, radius = 8) =>
      doc.roundedRect(x, y, width, height, radius).fill(color),
    heightOf: (sentences, width, size) => wrap(sentences, width, size).length * size * LEADING,

    paragraph(sentences, x, y, width, size) {
      wrap(sentences, width, size).forEach((words, row) => {
        for (const sentence of new Set(words.map((word) => word.sentence))) {
          const run = words.filter((word) => word.sentence === sentence);
          line(run.map(({ word }) => word).join(' '), x + run[0].x, y + row * size * LEADING, {
            size,
            isBold: sentence.isSafety,
            color: sentence.isSafety ? colors.errorDark : colors.text,
          });
        }
      });
    },

    picture(image, x, y, width, height) {
      doc.save().roundedRect(x, y, width, height, 8).clip();
      doc.image(image, x, y, { width, height }).restore();
      doc.roundedRect(x, y, width, height, 8).lineWidth(0.6).stroke(colors.line);
    },
  };
}
