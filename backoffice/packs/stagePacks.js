import fs from 'node:fs';
import path from 'node:path';
import { readJson } from '../content/files.js';
import { buildPacks, INDEX_NAMES } from './buildPacks.js';

const PACK_FILE = /^[0-9a-f]{64}\.\w+$/;

/** Builds the Opus and the AAC packs into one folder, and drops pack files that neither names. */
export async function stagePacks({ contentDir, outDir, cacheDir }) {
  const indexes = {};
  for (const audioFormat of Object.keys(INDEX_NAMES)) {
    indexes[audioFormat] = await buildPacks({
      contentDir,
      outDir,
      audioFormat,
      cacheDir,
      isStrict: true,
    });
  }
  const manifests = Object.values(indexes).flatMap(({ packs }) => packs.map((p) => p.manifest));
  const refs = manifests.flatMap((ref) => [ref, ...readJson(path.join(outDir, ref.name)).files]);
  const needed = new Set(refs.map((ref) => ref.name));
  for (const name of fs.readdirSync(outDir)) {
    if (PACK_FILE.test(name) && !needed.has(name)) fs.rmSync(path.join(outDir, name));
  }
  return indexes;
}
