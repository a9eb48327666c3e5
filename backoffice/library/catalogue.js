import fs from 'node:fs';
import path from 'node:path';
import { THEMES } from '../../src/domain/library/shelves.js';
import { choice, group, list, name, text } from '../content/fields.js';
import { LANGUAGES } from '../content/project.js';
import { readYaml } from '../content/readYaml.js';

export const EXTENSIONS = { pdf: 'pdf', video: 'mp4' };

const schema = group({
  videos: list(name()),
  files: list(
    group({
      file: text(),
      title: text().max(120),
      theme: choice(THEMES),
      language: choice(LANGUAGES).default('fr'),
    }),
  ),
});

export const libraryPath = (contentDir, ...names) => path.join(contentDir, 'library', ...names);

/** `{ videos, files, faults, faultAt }` from library.yaml, or null for content with no Library. */
export function readCatalogue(contentDir) {
  if (!fs.existsSync(libraryPath(contentDir))) return null;
  const { data, faults, faultAt } = readYaml(libraryPath(contentDir, 'library.yaml'), schema);
  return { videos: [], files: [], ...data, faults, faultAt };
}
