import { DOMParser } from '@xmldom/xmldom';

function refuse(message) {
  throw new Error(`not well-formed SVG (${message.replace(/\s+/g, ' ')})`);
}

export function parseSvg(source) {
  const parser = new DOMParser({ locator: {}, errorHandler: refuse });
  return (
    parser.parseFromString(source.trim(), 'image/svg+xml').documentElement ?? refuse('no element')
  );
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
    throw new Error(`${file}: ${cause.code === 'ENOENT' ? 'no such file' : cause.message}`, {
      cause,
    });
  }
}
