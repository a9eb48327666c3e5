import fs from 'node:fs';
import { listAddedItems } from './addedItems.js';
import { readCatalogue } from './catalogue.js';
import { inspectItem, listMadeItems } from './madeItems.js';

function toPack({ id, type, theme, title, language, file, made }) {
  const about = { type, theme, title };
  return {
    id: `media-${id}`,
    kind: 'media',
    language,
    build: (files) => ({
      entry: { ...about, ...made?.length },
      content: { ...about, ...made?.labels, file: files.addFile(file) },
    }),
  };
}

/** The pack source for the Library. packs/assemblePacks.js describes the interface. */
export function listMediaPacks({ contentDir, report }) {
  const catalogue = readCatalogue(contentDir);
  if (!catalogue) return [];
  const { items, faults } = listMadeItems(contentDir, catalogue);
  [...catalogue.faults, ...faults].forEach((fault) => report(fault));

  // A stale item still serves while editing. Its fault stops a strict build.
  const present = items.filter((item) => {
    const isPresent = item.made && fs.existsSync(item.file);
    const { fault, isFresh } = inspectItem(contentDir, item);
    const advice = `${item.id} is ${isPresent ? 'stale' : 'missing'}. Run "npm run library".`;
    if (!isFresh) report(fault ?? item.faultAt(advice));
    return isPresent;
  });
  return [...present, ...listAddedItems(contentDir, catalogue, report)].map(toPack);
}
