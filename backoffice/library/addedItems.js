import fs from 'node:fs';
import path from 'node:path';
import { listFiles } from '../content/files.js';
import { EXTENSIONS, libraryPath } from './catalogue.js';

// A phone holds a whole PDF in memory. A function's answer is at most 32 MB.
const MAX_MEGABYTES = { pdf: 10, video: 30 };

const FORMAT_CHECKS = {
  pdf(bytes) {
    if (!bytes.subarray(0, 1024).includes('%PDF-')) return 'is not a PDF.';
    if (!bytes.subarray(-1024).includes('%%EOF')) return 'is cut short. Copy it again.';
    return null;
  },
  video(bytes) {
    if (bytes.toString('latin1', 4, 8) !== 'ftyp') return 'is not an MP4.';
    const index = findVideoIndex(bytes);
    if (!index) return 'is cut short. Copy it again.';
    return index.includes('avcC') ? null : 'is not H.264, the one format that every phone plays.';
  },
};

/** An MP4 is a row of boxes, each led by its size and name. Gives `moov` if the row is whole. */
function findVideoIndex(bytes) {
  let index = null;
  let start = 0;
  while (start + 16 <= bytes.length) {
    const stated = bytes.readUInt32BE(start);
    const size = stated === 1 ? Number(bytes.readBigUInt64BE(start + 8)) : stated;
    const end = size === 0 ? bytes.length : start + size;
    if (end > bytes.length) return null;
    if (bytes.toString('latin1', start + 4, start + 8) === 'moov')
      index = bytes.subarray(start, end);
    start = end;
  }
  return index;
}

const toId = (fileName) =>
  fileName
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, '-');

function findProblem({ id, type, file }, takenIds) {
  if (!type) return 'must end in .pdf or .mp4.';
  if (!file) return 'is not in library/files/. Check its spelling and its capitals.';
  if (takenIds.has(id)) return 'is listed twice, or its name is too like another.';
  const limit = MAX_MEGABYTES[type];
  if (fs.statSync(file).size > limit * 1e6) return `is over ${limit} MB. Compress or split it.`;
  return FORMAT_CHECKS[type](fs.readFileSync(file));
}

/** The PDFs and videos that editors have put in library/files/ and listed. */
export function listAddedItems(contentDir, { files, faults, faultAt }, report) {
  const directory = libraryPath(contentDir, 'files');
  // macOS stores the accents of a file's name apart from their letters.
  const paths = new Map(
    listFiles(directory).map((name) => [name.normalize('NFC'), path.join(directory, name)]),
  );
  const listed = new Set(files.map(({ file }) => file));
  for (const [name, file] of paths) {
    if (faults.length > 0 || listed.has(name)) continue;
    report({ file, message: 'This file has no line under "files" in library.yaml.' });
  }

  const takenIds = new Set();
  return files.flatMap(({ file: name, ...fields }, index) => {
    const type = Object.keys(EXTENSIONS).find((key) =>
      name.toLowerCase().endsWith(`.${EXTENSIONS[key]}`),
    );
    const item = { id: toId(name), type, file: paths.get(name), ...fields };
    const problem = findProblem(item, takenIds);
    takenIds.add(item.id);
    if (problem) report(faultAt(['files', index], `"${name}" ${problem}`));
    return problem ? [] : item;
  });
}
