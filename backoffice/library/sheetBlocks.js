import { colors } from '../../src/constants/colors.js';
import { sumBy } from '../../src/utils/lists.js';

// Points on an A4 page. Three columns, so that one fills a phone's width when zoomed.
export const MARGIN = 28;
export const WIDTH = 595.28 - 2 * MARGIN;
export const GAP = 10;

const COLUMNS = 3;
const GUTTER = 12;
const TILE_WIDTH = (WIDTH - (COLUMNS - 1) * GUTTER) / COLUMNS;
const PICTURE_HEIGHT = TILE_WIDTH * 0.75;
const TAG_HEIGHT = 16;
const PADDING = 10;

const TAGS = {
  problem: { label: 'Le problème', ground: colors.lime, ink: colors.forest },
  why: { label: 'Pourquoi', ground: colors.lime, ink: colors.forest },
  step: { label: 'Étape', ground: colors.forest, ink: colors.onDark },
  mistake: { label: 'Erreur à éviter', ground: colors.errorDark, ink: colors.onDark },
};

const columnLeft = (column) => MARGIN + column * (TILE_WIDTH + GUTTER);

function tileRow(pen, tiles, size) {
  // The tag overlaps the picture's upper edge, where drawings leave a margin.
  const pictureTop = TAG_HEIGHT - 2;
  const textTop = pictureTop + PICTURE_HEIGHT + 4;
  const heights = tiles.map(({ sentences }) => pen.heightOf(sentences, TILE_WIDTH, size));
  return {
    height: textTop + Math.max(...heights),
    draw: (y) =>
      tiles.forEach(({ image, sentences, label, ground, ink }, column) => {
        const x = columnLeft(column);
        pen.picture(image, x, y + pictureTop, TILE_WIDTH, PICTURE_HEIGHT);
        pen.box(x, y, pen.measure(label, 10, true) + 16, TAG_HEIGHT, ground);
        pen.line(label, x + 8, y + 1, { size: 10, isBold: true, color: ink });
        pen.paragraph(sentences, x, y + textTop, TILE_WIDTH, size);
      }),
  };
}

function closingBoxes(pen, { recap, task }, size) {
  const width = (WIDTH - GUTTER) / 2;
  const taskLeft = MARGIN + width + GUTTER;
  const textWidth = width - 2 * PADDING;
  const textTop = 27;
  const indent = 15;
  const recapHeight = (points) =>
    sumBy(points, (point) => pen.heightOf([point], textWidth - indent, size) + 2);
  const height = textTop + Math.max(recapHeight(recap), pen.heightOf(task, textWidth, size)) + 8;

  function draw(y) {
    const frame = (x, title, ground) => {
      pen.box(x, y, width, height, ground);
      pen.line(title, x + PADDING, y + 7, { size: 12.5, isBold: true });
    };
    frame(MARGIN, recap.length === 3 ? 'Trois choses à retenir' : 'À retenir', colors.limePale);
    recap.forEach((point, index) => {
      const top = y + textTop + recapHeight(recap.slice(0, index));
      pen.line(`${index + 1}.`, MARGIN + PADDING, top, { size, isBold: true });
      pen.paragraph([point], MARGIN + PADDING + indent, top, textWidth - indent, size);
    });
    frame(taskLeft, 'À faire chez vous', colors.warningPale);
    pen.paragraph(task, taskLeft + PADDING, y + textTop, textWidth, size);
  }
  return { height, draw };
}

/** A lesson's page from top to bottom, at one text size. A block is `{ height, draw(y) }`. */
export function listBlocks(pen, page, images, size) {
  const steps = page.tiles.filter(({ kind }) => kind === 'step');
  const tiles = page.tiles.map((tile) => ({
    ...TAGS[tile.kind],
    ...(steps.includes(tile) && { label: `${TAGS.step.label} ${steps.indexOf(tile) + 1}` }),
    image: images[tile.picture],
    sentences: tile.sentences,
  }));
  const rows = Array.from({ length: Math.ceil(tiles.length / COLUMNS) }, (_, row) =>
    tileRow(pen, tiles.slice(row * COLUMNS, (row + 1) * COLUMNS), size),
  );
  const lead = {
    height: pen.heightOf(page.lead, WIDTH, size),
    draw: (y) => pen.paragraph(page.lead, MARGIN, y - 4, WIDTH, size),
  };
  return [lead, ...rows, closingBoxes(pen, page, size)].filter(({ height }) => height > 0);
}
