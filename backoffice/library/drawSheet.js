import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';
import { colors } from '../../src/constants/colors.js';
import { sumBy } from '../../src/utils/lists.js';
import { PROJECT_DIR } from '../content/project.js';
import { renderPicture } from '../pictures/renderPicture.js';
import { GAP, listBlocks, MARGIN, WIDTH } from './sheetBlocks.js';
import { createPen } from './sheetPen.js';

const BODY = { top: 100, bottom: 796 };
const TEXT_SIZES = [12, 11.5, 11, 10.5, 10, 9.5, 9, 8.5];

// About 200 dots an inch on paper.
async function compressPicture(contentDir, ref) {
  const png = await renderPicture(contentDir, ref, { width: 480, format: 'png' });
  return sharp(png).jpeg({ quality: 62, mozjpeg: true }).toBuffer();
}

function drawFrame(pen, plan, page, number) {
  const right = MARGIN + WIDTH;
  const heading = { isBold: true, width: WIDTH - 70 };
  pen.line(`${plan.course} : ${plan.title}`, MARGIN, 28, {
    ...heading,
    size: 11,
    color: colors.muted,
  });
  pen.line(page.title, MARGIN, 43, { ...heading, size: 25 });
  pen.box(right - 58, 40, 58, 28, colors.forest, 14);
  pen.line('Nuku', right - 29, 44, { size: 14, isBold: true, color: colors.lime, anchor: 0.5 });
  pen.box(MARGIN, 83, WIDTH, 3, colors.lime, 1.5);

  const footer = { size: 8.5, color: colors.muted };
  const warning = page.isUnreviewed ? 'Aucun agronome n’a encore vérifié cette fiche. ' : '';
  pen.line(`${warning}En cas de doute, demandez à votre conseiller agricole.`, MARGIN, 804, footer);
  pen.line(`Page ${number}`, right, 804, { ...footer, anchor: 1 });
}

/** A lesson takes the largest text that fits one page, and runs on to another if none does. */
function fitBlocks(pen, page, images) {
  const spareRoom = (blocks) =>
    BODY.bottom - BODY.top + GAP - sumBy(blocks, ({ height }) => height + GAP);
  const layouts = TEXT_SIZES.map((size) => listBlocks(pen, page, images, size));
  const blocks = layouts.find((layout) => spareRoom(layout) >= 1) ?? layouts[0];
  const extra = Math.floor(spareRoom(blocks) / blocks.length);
  return { blocks, gap: GAP + Math.min(GAP, Math.max(0, extra)) };
}

/** Draws the plan of planSheet.js as an A4 PDF. */
export async function drawSheet(contentDir, { plan }) {
  const doc = new PDFDocument({
    size: 'A4',
    margin: 0,
    autoFirstPage: false,
    font: null,
    lang: 'fr',
    displayTitle: true,
    // The file's id comes from these fields, so a fixed date gives the same bytes on every run.
    info: { Title: `${plan.course} : ${plan.title}`, Author: 'Nuku', CreationDate: new Date(0) },
  });
  for (const weight of ['Regular', 'Bold']) {
    doc.registerFont(weight, path.join(PROJECT_DIR, `assets/fonts/NotoSans-${weight}.ttf`));
  }
  const images = {};
  for (const ref of plan.pictures)
    images[ref] = doc.openImage(await compressPicture(contentDir, ref));

  const pen = createPen(doc);
  let pageCount = 0;
  for (const page of plan.pages) {
    const { blocks, gap } = fitBlocks(pen, page, images);
    let y = Infinity;
    for (const { height, draw } of blocks) {
      if (y + height > BODY.bottom) {
        doc.addPage();
        pageCount += 1;
        drawFrame(pen, plan, page, pageCount);
        y = BODY.top;
      }
      draw(y);
      y += height + gap;
    }
  }
  doc.end();
  return { bytes: await buffer(doc), length: { pageCount } };
}
