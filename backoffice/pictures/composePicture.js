import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { drawLabel } from './drawLabel.js';
import { readParts } from './readParts.js';
import {
  listElements,
  listReferences,
  namingFile,
  parseSvg,
  readAttributes,
} from './svgDocument.js';

function inlineParts(root, parts) {
  const defs = parseSvg('<defs/>');
  const own = new Set(listElements(root).map((element) => element.getAttribute('id')));
  const known = new Set();
  const include = (element) => {
    for (const child of listElements(element)) known.add(child.getAttribute('id'));
    for (const id of listReferences(element)) {
      if (element !== root && own.has(id))
        throw new Error(
          `its own #${id} hides a part that #${element.getAttribute('id')} needs; rename it`,
        );
      if (known.has(id)) continue;
      if (!parts.has(id)) throw new Error(`there is no part #${id}`);
      include(defs.appendChild(parts.get(id).element.cloneNode(true)));
    }
  };
  include(root);
  root.insertBefore(defs, root.firstChild);
}

/** The app, the sheets and the videos would crop or stretch any other shape. */
function expectFourByThree(root) {
  const [, , width, height] = root
    .getAttribute('viewBox')
    .trim()
    .split(/[\s,]+/);
  const isFourByThree = Math.abs(width / height - 4 / 3) < 0.001;
  if (!isFourByThree) throw new Error('a picture is 4 by 3; write viewBox="0 0 400 300"');
}

/** Makes SVG source stand alone: the parts that it uses are inlined and its labels outlined. */
export function composeSource(source, parts) {
  const root = parseSvg(source);
  inlineParts(root, parts);
  expectFourByThree(root);
  for (const element of listElements(root)) {
    if (element.tagName === 'text')
      throw new Error('<text> is not allowed; write numbers and units with <label>');
    if (element.tagName === 'label') {
      const outline = parseSvg(drawLabel(element.textContent, readAttributes(element)));
      element.parentNode.replaceChild(outline, element);
    }
  }
  return root.toString();
}

export function composePicture(contentDir, ref) {
  const file = join(contentDir, 'pictures', `${ref}.svg`);
  const parts = readParts(contentDir);
  return namingFile(file, () => composeSource(readFileSync(file, 'utf8'), parts));
}
