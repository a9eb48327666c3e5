import { Buffer } from 'node:buffer';
import sharp from 'sharp';
import { composePicture } from './composePicture.js';

const ENCODINGS = {
  webp: { quality: 50, effort: 5, preset: 'drawing', smartSubsample: true },
  png: {},
};

export function renderSvg(svg, { width = 720, format = 'webp' } = {}) {
  return sharp(Buffer.from(svg))
    .resize({ width })
    .flatten({ background: '#fbf5e6' })
    .toFormat(format, ENCODINGS[format])
    .toBuffer();
}

export async function renderPicture(contentDir, ref, options) {
  return renderSvg(composePicture(contentDir, ref), options).catch((cause) => {
    throw new Error(`pictures/${ref}.svg: ${cause.message}`, { cause });
  });
}
