import { createHash } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import { ContentError, formatFault } from './faults.js';

export const sha256 = (data) => createHash('sha256').update(data).digest('hex');

export const toJsonText = (value) => `${JSON.stringify(value, null, 2)}\n`;

/** The file's value, or undefined when there is no such file. */
export function readJson(file) {
  if (!fs.existsSync(file)) return undefined;
  try {
    return JSON.parse(new TextDecoder().decode(fs.readFileSync(file)));
  } catch (error) {
    throw new ContentError(formatFault({ file, message: error.message }));
  }
}

/** Readers see the old file or the new one, never part of either. */
export function writeWhole(file, data) {
  fs.mkdirSync(path.dirname(file), { recursive: true });
  writeFileAtomic.sync(file, data);
}

/** Gives what `work(directory)` gives, and removes that folder afterwards. */
export async function inTempFolder(work) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'nuku-'));
  try {
    return await work(directory);
  } finally {
    fs.rmSync(directory, { recursive: true });
  }
}

/** The sorted paths, relative and with forward slashes, of the files under a folder. */
export function listFiles(directory, extension = '') {
  if (!fs.existsSync(directory)) return [];
  return fs
    .readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && entry.name.endsWith(extension))
    .filter((entry) => !entry.name.startsWith('.'))
    .map((entry) => path.relative(directory, path.join(entry.parentPath, entry.name)))
    .map((name) => name.replaceAll(path.sep, '/'))
    .sort();
}
