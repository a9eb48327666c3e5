import path from 'node:path';

const LINK = /(?:^(import|export) (?!type)([^;'"]*)from |^import |require\()['"](\.[^'"]*)['"]/gm;
const EXPORTED_NAMES = /^export (\{[^}]*\};|default \w+;)/gm;
const VARIABLE = /^export let (\w+)/gm;
const WHOLE_OF_REACT_NATIVE = /^(import|export) \* (as \w+ )?from ['"]react-native['"]/m;

const stemOf = (file) =>
  file.replace(/(\.(android|ios|native))?\.[cm]?[jt]sx?$/, '').replace(/\/(index)?$/, '');
const namesIn = (text = '') => text.match(/\b(?!(as|default|type)\b)\w+/g) ?? [];

function listLinks(file, text) {
  const exported = namesIn(text.match(EXPORTED_NAMES)?.join());
  return [...text.matchAll(LINK)].map(([, keyword, names, target]) => ({
    isReExport: keyword === 'export' || namesIn(names).some((name) => exported.includes(name)),
    target: stemOf(path.join(path.dirname(file), target)),
  }));
}

/**
 * What in these [file, text] pairs might break when exports are copied once, as a module loads:
 * a variable that is assigned again, a re-export from a module that imports it back, and a copy of
 * all of React Native, which would load modules that the phone lacks.
 */
export function findLiveBindings(modules) {
  const links = new Map(modules.map(([file, text]) => [stemOf(file), listLinks(file, text)]));

  function leadsTo(start, end) {
    const reached = new Set([start]);
    for (const stem of reached) for (const { target } of links.get(stem) ?? []) reached.add(target);
    return reached.has(end);
  }

  return modules.flatMap(([file, text]) => [
    ...[...text.matchAll(VARIABLE)]
      .filter(([, name]) => RegExp(`^\\s+${name} \\W*=\\s`, 'm').test(text))
      .map(([, name]) => `${file} assigns ${name}`),
    ...links
      .get(stemOf(file))
      .filter(({ isReExport, target }) => isReExport && leadsTo(target, stemOf(file)))
      .map(({ target }) => `${file} re-exports ${target} in a cycle`),
    ...(WHOLE_OF_REACT_NATIVE.test(text) ? [`${file} copies React Native`] : []),
  ]);
}
