import fs from 'node:fs';
import os from 'node:os';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { sha256 } from '../content/files.js';
import { convertToAac } from '../narration/ffmpeg.js';
import { AAC_ENCODING } from '../narration/sound.js';
import { composePicture } from '../pictures/composePicture.js';
import { renderPicture } from '../pictures/renderPicture.js';
import { memoize } from './memoize.js';

const RENDERER = sha256(
  fs.readFileSync(new URL('../pictures/renderPicture.js', import.meta.url)) + sharp.versions.sharp,
);

/** A hash of a picture with its parts, whatever line ends the files were checked out with. */
export const hashPicture = (contentDir, ref) =>
  sha256(composePicture(contentDir, ref).replaceAll('\r\n', '\n'));

/** Turns sources into stored files, once each. Each gives `{ ref, source }`: the source's hash. */
export function createEncoders({ contentDir, audioFormat, store }) {
  const limit = pLimit(os.availableParallelism());

  async function encodeOnce(key, extension, encode) {
    const known = store.recall(key);
    if (known && store.has(known)) return known;
    const ref = store.add(await limit(encode), extension);
    store.remember(key, ref);
    return ref;
  }

  return {
    picture: memoize(async (name) => {
      const source = hashPicture(contentDir, name);
      const ref = await encodeOnce(RENDERER + source, 'webp', () =>
        renderPicture(contentDir, name),
      );
      return { ref, source };
    }),

    track: memoize(async (file) => {
      const opus = fs.readFileSync(file);
      const source = sha256(opus);
      if (audioFormat === 'opus') return { ref: store.add(opus, 'ogg'), source };
      return {
        ref: await encodeOnce(AAC_ENCODING + source, 'm4a', () => convertToAac(opus)),
        source,
      };
    }),
  };
}
