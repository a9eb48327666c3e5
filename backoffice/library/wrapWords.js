/**
 * Breaks sentences into lines of `{ word, x, sentence }`. `measure(word, sentence)` gives a width.
 * Only plain spaces break, so a figure stays with its unit.
 */
export function wrapWords(sentences, width, measure) {
  const lines = [];
  let x = Infinity;
  for (const sentence of sentences) {
    for (const word of sentence.text.split(/[ \n]+/)) {
      if (x + measure(word, sentence) > width) {
        lines.push([]);
        x = 0;
      }
      lines.at(-1).push({ word, x, sentence });
      x += measure(`${word} `, sentence);
    }
  }
  return lines;
}
