import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import pLimit from 'p-limit';
import { listFiles, sha256, toJsonText, writeWhole } from '../content/files.js';
import { listAddedItems } from './addedItems.js';
import { libraryPath, readCatalogue } from './catalogue.js';
import { drawSheet } from './drawSheet.js';
import { encodeVideo } from './encodeVideo.js';
import { inspectItem, listMadeItems, madeLockFile } from './madeItems.js';

const MAKERS = { pdf: drawSheet, video: encodeVideo };
const MAX_BYTES = 2e6;

function saveLock(contentDir, items) {
  const lock = Object.fromEntries(items.map(({ id, made }) => [id, made]));
  writeWhole(madeLockFile(contentDir), toJsonText(lock));
}

function removeWithdrawn(contentDir, items) {
  const directory = libraryPath(contentDir, 'made');
  for (const name of listFiles(directory).filter((other) => /^(sheet|video)-/.test(other))) {
    const file = path.join(directory, name);
    if (!items.some((item) => item.file === file)) fs.rmSync(file);
  }
  saveLock(contentDir, items);
}

/** Makes the sheets and videos whose lessons changed, or those of `ids`. Gives `{ built, faults }`. */
export async function makeLibrary({ contentDir, ids = [], log = () => {} }) {
  const catalogue = readCatalogue(contentDir);
  const built = [];
  if (!catalogue) return { built, faults: [] };
  const { items, faults } = listMadeItems(contentDir, catalogue);
  faults.push(...catalogue.faults);
  for (const id of ids.filter((wanted) => !items.some((item) => item.id === wanted))) {
    faults.push(catalogue.faultAt([], `There is no "${id}". Write sheet-MODULE or video-LESSON.`));
  }
  // An unreadable lesson would drop out of its sheet, and its video would look withdrawn.
  if (faults.length > 0) return { built, faults };

  async function make(item) {
    const { fault, isFresh, sources, ...inputs } = inspectItem(contentDir, item);
    if (fault) faults.push(fault);
    if (fault || isFresh) return;
    const { bytes, ...facts } = await MAKERS[item.type](contentDir, inputs);
    if (bytes.length > MAX_BYTES) {
      faults.push(item.faultAt(`${item.id} would be over ${MAX_BYTES / 1e6} MB.`));
      return;
    }
    writeWhole(item.file, bytes);
    item.made = { sources, sha256: sha256(bytes), ...facts };
    saveLock(contentDir, items);
    built.push(item.id);
    log(`${item.id}: ${Math.ceil(bytes.length / 1000)} kB`);
  }

  const limit = pLimit(os.availableParallelism());
  const wanted = items.filter(({ id }) => ids.length === 0 || ids.includes(id));
  await Promise.all(wanted.map((item) => limit(make, item)));
  removeWithdrawn(contentDir, items);
  listAddedItems(contentDir, catalogue, (fault) => faults.push(fault));
  return { built, faults };
}
