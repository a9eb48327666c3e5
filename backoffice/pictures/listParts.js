import { readParts, selectParts, splitTarget } from './readParts.js';
import { readAttributes } from './svgDocument.js';

/** Whether the picture's colour reaches a shape of this element, or of a part that it uses. */
function takesColour(element, parts) {
  const { color, fill, stroke, href } = readAttributes(element);
  if (color) return false;
  const inner = [...Array.from(element.childNodes), parts.get(href?.slice(1))?.element];
  return (
    [fill, stroke].includes('currentColor') ||
    inner.some((node) => node?.tagName && takesColour(node, parts))
  );
}

/** One line for each part among the targets: its id, its box, "color" if it takes one, its note. */
export function listParts(contentDir, targets) {
  const parts = readParts(contentDir);
  const rows = targets
    .map(splitTarget)
    .filter(([folder]) => folder === 'parts')
    .flatMap(([, name]) => selectParts(parts, name))
    .map(([id, { element }]) => [
      id,
      element.getAttribute('data-box'),
      takesColour(element, parts) ? 'color' : '',
      element.getAttribute('data-note'),
    ]);
  const pad = (cell, column) => cell.padEnd(Math.max(...rows.map((row) => row[column].length)));
  return rows.map((row) => row.map(pad).join('  ').trimEnd());
}
