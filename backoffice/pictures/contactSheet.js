import { Buffer } from 'node:buffer';
import { join } from 'node:path';
import sharp from 'sharp';
import { ContentError } from '../content/faults.js';
import { listFiles } from '../content/files.js';
import { composePicture, composeSource } from './composePicture.js';
import { drawText } from './drawText.js';
import { readParts, selectParts, splitTarget } from './readParts.js';
import { renderSvg } from './renderPicture.js';

const COLUMNS = 4;
const WIDTH = 328;
const HEIGHT = 246;
const CAPTION = 24;
const GAP = 8;

const wrap = (viewBox, body) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${body}</svg>`;

/** Frames a part by its data-box (left, top, width, height), with a dot on its anchor. */
function framePart(id, element) {
  const [x, y, width, height] = element.getAttribute('data-box').split(' ').map(Number);
  const unit = Math.max(width / 4, height / 3) * 1.08;
  return wrap(
    [x + width / 2 - unit * 2, y + height / 2 - unit * 1.5, unit * 4, unit * 3].join(' '),
    `<use href="#${id}" color="#e8832a"/><circle r="${unit / 32}" fill="#f0f"/>`,
  ).replace('<svg', '<svg width="400" height="300"');
}

function listCells(contentDir, target) {
  const [folder, name] = splitTarget(target);
  if (folder === 'parts') {
    const parts = readParts(contentDir);
    return selectParts(parts, name).map(([id, { element }]) => ({
      caption: id,
      svg: composeSource(framePart(id, element), parts),
    }));
  }
  const files = name ? [`${name}.svg`] : listFiles(join(contentDir, 'pictures', folder), '.svg');
  if (files.length === 0) throw new ContentError(`There is no picture in pictures/${folder}/.`);
  return files
    .map((file) => `${folder}/${file.slice(0, -4)}`)
    .map((ref) => ({ caption: ref, svg: composePicture(contentDir, ref) }));
}

/** A PNG of pictures at phone size. A target is a folder, folder/name, parts or parts/<file or id>. */
export async function drawContactSheet(contentDir, targets) {
  const cells = targets.flatMap((target) => listCells(contentDir, target));
  if (cells.length === 0) throw new ContentError(`No picture found in ${targets.join(', ')}.`);
  const layers = await Promise.all(
    cells.map(async ({ caption, svg }, index) => {
      const left = GAP + (index % COLUMNS) * (WIDTH + GAP);
      const top = GAP + Math.floor(index / COLUMNS) * (HEIGHT + CAPTION);
      const name = wrap(
        `0 0 ${WIDTH} ${CAPTION}`,
        drawText(caption, { x: WIDTH / 2, y: 16, size: 14 }),
      );
      return [
        { input: await renderSvg(svg, { width: WIDTH, format: 'png' }), left, top },
        { input: Buffer.from(name), left, top: top + HEIGHT },
      ];
    }),
  );
  const width = GAP + Math.min(cells.length, COLUMNS) * (WIDTH + GAP);
  const height = GAP + Math.ceil(cells.length / COLUMNS) * (HEIGHT + CAPTION);
  return sharp({ create: { width, height, channels: 3, background: '#fff' } })
    .composite(layers.flat())
    .png()
    .toBuffer();
}
