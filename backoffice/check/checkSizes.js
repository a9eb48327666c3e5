import fs from 'node:fs';
import path from 'node:path';
import { listFiles, readJson } from '../content/files.js';
import { formatMegabytes } from '../packs/describePacks.js';

/** What a farmer pays for in data: each course pack, and each track for its length. */
export function* checkSizes({ contentDir, courses }, index, standards) {
  const { courseMegabytes, narrationKilobytesAMinute } = standards;
  for (const { topic, faultAt } of courses) {
    for (const { id, sizeBytes } of index.packs.filter((pack) => pack.topic === topic)) {
      if (sizeBytes <= courseMegabytes * 1e6) continue;
      const size = formatMegabytes(sizeBytes);
      yield faultAt(['topic'], `The pack ${id} is ${size}. The limit is ${courseMegabytes} MB.`);
    }
  }
  const directory = path.join(contentDir, 'narration');
  for (const name of listFiles(directory, '.ogg')) {
    const file = path.join(directory, name);
    const notes = readJson(file.replace(/\.ogg$/, '.json'));
    const rate = notes && Math.ceil(fs.statSync(file).size / 1000 / (notes.duration / 60));
    if (rate > narrationKilobytesAMinute) {
      yield {
        file,
        message: `This track is ${rate} kB a minute. The limit is ${narrationKilobytesAMinute}.`,
      };
    }
  }
}
