import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ContentError } from '../content/faults.js';
import { listFiles } from '../content/files.js';
import { namingFile, parseSvg } from './svgDocument.js';

// A build composes hundreds of pictures from the same kit, so each file is parsed once.
const parsed = new Map();

function readPartFile(file) {
  const source = readFileSync(file, 'utf8');
  if (parsed.get(file)?.source !== source) {
    const elements = Array.from(parseSvg(source).childNodes).filter((node) =>
      node.getAttribute?.('id'),
    );
    parsed.set(file, { source, elements });
  }
  return parsed.get(file).elements;
}

/** Maps the id of each top-level element of pictures/parts/*.svg to { element, group }. */
export function readParts(contentDir) {
  const directory = join(contentDir, 'pictures', 'parts');
  const parts = new Map();
  for (const name of listFiles(directory, '.svg')) {
    const file = join(directory, name);
    namingFile(file, () => {
      for (const element of readPartFile(file)) {
        const id = element.getAttribute('id');
        if (parts.has(id)) throw new Error(`the part #${id} is defined twice`);
        parts.set(id, { element, group: name.slice(0, -4) });
      }
    });
  }
  return parts;
}

/** `[folder, name?]`, from those or from a whole path as a shell completes it. */
export const splitTarget = (target) => target.replace(/^(.*\/)?pictures\/|\.svg$/g, '').split('/');

/** The drawable parts that a name means: those of a file, one by its id, or all without a name. */
export function selectParts(parts, name) {
  const selected = [...parts].filter(
    ([id, { element, group }]) =>
      element.hasAttribute('data-box') && (!name || name === group || name === id),
  );
  if (name && selected.length === 0)
    throw new ContentError(`There is no part or file of parts named "${name}".`);
  return selected;
}
