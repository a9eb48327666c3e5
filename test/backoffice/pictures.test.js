import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { after, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import fc from 'fast-check';
import sharp from 'sharp';
import { composePicture, composeSource } from '../../backoffice/pictures/composePicture.js';
import { drawContactSheet } from '../../backoffice/pictures/contactSheet.js';
import { drawLabel } from '../../backoffice/pictures/drawLabel.js';
import { listParts } from '../../backoffice/pictures/listParts.js';
import { readParts } from '../../backoffice/pictures/readParts.js';
import { renderPicture } from '../../backoffice/pictures/renderPicture.js';

const root = mkdtempSync(join(tmpdir(), 'nuku-pictures-'));
after(() => rmSync(root, { recursive: true }));

const svg = (body) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 300">\n${body}\n</svg>`;
const KIT = svg(`<rect id="block" width="400" height="300" fill="currentColor"/>
  <g id="wall"><use href="#block"/></g><marker id="tip"/><circle id="spare" r="9"/>`);

function makeContent(files) {
  const contentDir = mkdtempSync(join(root, 'content-'));
  for (const [ref, source] of Object.entries({ 'parts/kit': KIT, ...files })) {
    const file = join(contentDir, 'pictures', `${ref}.svg`);
    mkdirSync(dirname(file), { recursive: true });
    writeFileSync(file, source);
  }
  return contentDir;
}
const compose = (body) => composePicture(makeContent({ 'a/b': svg(body) }), 'a/b');
const render = (source, options) => renderPicture(makeContent({ 'a/b': source }), 'a/b', options);

test('a picture holds the parts that it uses, once each, and no other', () => {
  const composed = compose('<use href="#wall"/><use href="#wall"/><path marker-end="url(#tip)"/>');
  assert.deepEqual(composed.match(/(?<= id=")\w+/g), ['wall', 'block', 'tip']);
});

test('a fault names the file and its cause', () => {
  assert.throws(() => composePicture(makeContent({}), 'a/b'), /b\.svg: no such file/);
  assert.throws(() => composePicture(makeContent({ 'a/b': '' }), 'a/b'), /b\.svg: not well-formed/);
  assert.throws(
    () => composePicture(makeContent({ 'parts/more': KIT }), 'a/b'),
    /more\.svg: .*#block is defined twice/,
  );
  assert.throws(() => compose('<use href="#roof"/>'), /b\.svg: there is no part #roof/);
  assert.throws(() => compose('<g id="block"/><use href="#wall"/>'), /own #block hides a part/);
  assert.throws(() => compose('<text>3</text>'), /b\.svg: <text>/);
  assert.throws(() => compose('<label>3 sacs</label>'), /b\.svg: .*"sacs"/);
  assert.throws(() => compose('<label size="9px">3</label>'), /b\.svg: .*plain numbers/);
  assert.throws(() => compose('<image href="photo.png"/>'), /b\.svg: "photo.png"/);
  assert.throws(() => compose('<g x="1" x="2"/>'), /b\.svg: not well-formed/);
  assert.throws(() => compose('<g/>\n<g>'), /b\.svg: not well-formed SVG; [^(]* at line 3$/);
});

test('a drawing on a page that is not 4 by 3 is refused', async () => {
  const onPage = (viewBox) => render(svg('').replace('0 0 400 300', viewBox));
  await assert.rejects(onPage('0 0 210 297'), /b\.svg: a picture is 4 by 3/);
  await assert.rejects(onPage(''), /4 by 3/);
  assert.equal((await sharp(await onPage('0,0,800,600')).metadata()).height, 540);
});

test('the command takes a copy of the content and a whole path, and names a wrong folder', () => {
  // macOS leaves such a hidden twin beside each file on a USB stick.
  const contentDir = makeContent({ 'a/b': svg(''), 'a/._b': '\0', 'parts/._kit': '\0' });
  const out = join(contentDir, 'new/sheet.png');
  const args = ['backoffice/commands/pictures.js', '--content', contentDir, '--out', out];
  const run = (target) => spawnSync(process.execPath, [...args, target], { encoding: 'utf8' });
  assert.equal(run('c').stderr, 'There is no picture in pictures/c/.\n');
  assert.equal(run(join(contentDir, 'pictures/a/')).stderr, '');
  assert.ok(existsSync(out));
});

test('a label takes any number with a unit, and no word', () => {
  const unit = fc.constantFrom('cm', 'm²', 'kg/ha', '°C', '%', 'F', 'j');
  fc.assert(
    fc.property(fc.nat(), unit, fc.stringMatching(/^[a-zéɖ]{4,9}$/), (number, name, word) => {
      assert.match(drawLabel(`${number},5 ${name}`, {}), /<path d="M/);
      assert.throws(() => drawLabel(`${number} ${word}`, {}), /no number or unit/);
    }),
    { seed: 1 },
  );
});

test('a label is drawn on the side that its anchor asks for', async () => {
  const leftEdge = async (anchor) => {
    const png = await render(svg(`<label x="200" y="150" anchor="${anchor}">20 cm</label>`), {
      width: 400,
      format: 'png',
    });
    const { info } = await sharp(png).trim({ threshold: 60 }).toBuffer({ resolveWithObject: true });
    return (200 + info.trimOffsetLeft) / info.width;
  };
  for (const [anchor, share] of Object.entries({ start: 0, middle: 0.5, end: 1 })) {
    assert.ok(Math.abs((await leftEdge(anchor)) - share) < 0.06, anchor);
  }
});

test('a part takes the colour that the picture gives it', async () => {
  const png = await render(svg('<use href="#wall" color="#102030"/>'), { format: 'png' });
  assert.deepEqual([...(await sharp(png).raw().toBuffer()).subarray(0, 3)], [16, 32, 48]);
});

test('a picture gives the same WebP each time, however its file was saved', async () => {
  const source = svg('<use href="#spare"/><label x="99" y="99">2,5 ha</label>');
  const first = await render(source);
  const { format, width, height } = await sharp(first).metadata();
  assert.deepEqual([format, width, height], ['webp', 720, 540]);
  assert.deepEqual(await render(source), first);
  assert.deepEqual(
    await render(`\uFEFF<?xml version="1.0"?>\n${source}\n\n`.replaceAll('\n', '\r\n')),
    first,
  );
});

test('a contact sheet puts four phone-size pictures in a row', async () => {
  const files = Object.fromEntries([1, 2, 3, 4, 5].map((name) => [`a/${name}`, svg('')]));
  const { width, height } = await sharp(
    await drawContactSheet(makeContent(files), ['a']),
  ).metadata();
  assert.deepEqual([Math.floor(width / 328), Math.floor(height / 246)], [4, 2]);
});

test('the list of parts gives each box and note, and tells which parts take a colour', () => {
  const contentDir = makeContent({
    'parts/more': svg(`<g id="shirt" data-box="0 0 4 3" data-note="neck 2,0"><use href="#wall"/></g>
      <g id="red" data-box="-1 -2 8 6"><g color="red"><use href="#shirt"/></g></g>`),
  });
  assert.deepEqual(listParts(contentDir, ['a', 'parts/more']), [
    'shirt  0 0 4 3    color  neck 2,0',
    'red    -1 -2 8 6',
  ]);
  assert.deepEqual(listParts(contentDir, ['parts/red']), ['red  -1 -2 8 6']);
  assert.throws(() => listParts(contentDir, ['parts/less']), /no part.*"less"/);
});

test('every part of the kit composes, and has a box unless it is a marker', () => {
  const parts = readParts(fileURLToPath(new URL('../../content', import.meta.url)));
  assert.ok(parts.has('tick'));
  for (const [id, { element }] of parts) {
    assert.ok(composeSource(svg(`<use href="#${id}"/>`), parts).includes(` id="${id}"`));
    if (element.tagName !== 'marker')
      assert.match(element.getAttribute('data-box'), /^(-?\d+ ){2}[1-9]\d* [1-9]\d*$/, id);
  }
});
