import { DOMParser } from '@xmldom/xmldom';
import { ContentError, showPath } from '../content/faults.js';

export function parseSvg(source) {
  const locator = {};
  const lines = [];
  const parser = new DOMParser({ locator, errorHandler: () => lines.push(locator.lineNumber) });
  const root = parser.parseFromString(source.trim(), 'image/svg+xml')?.documentElement;
  if (root && lines.length === 0) return root;
  throw new Error(`not well-formed SVG; check the tags and quotes at line ${lines[0] || 1}`);
}

export const listElements = (root) => [root, ...Array.from(root.getElementsByTagName('*'))];

export const readAttributes = (element) =>
  Object.fromEntries(Array.from(element.attributes, ({ name, value }) => [name, value]));

/** The ids that an element and its children point to, by href or url(#id). */
export function listReferences(root) {
  return listElements(root)
    .flatMap((element) => Array.from(element.attributes))
    .map(({ localName, value }) =>
      localName === 'href' ? value : value.match(/url\(['"]?([^'")]+)/)?.[1],
    )
    .filter(Boolean)
    .map((target) => {
      if (!target.startsWith('#')) throw new Error(`"${target.slice(0, 60)}" is not a #part-id`);
      return target.slice(1);
    });
}

export function namingFile(file, work) {
  try {
    return work();
  } catch (cause) {
    const reason = cause.code === 'ENOENT' ? 'no such file' : cause.message;
    throw new ContentError(`${showPath(file)}: ${reason}`, { cause });
  }
}
