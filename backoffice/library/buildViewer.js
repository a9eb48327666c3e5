import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { gzipSync } from 'fflate';
import { writeWhole } from '../content/files.js';

const require = createRequire(import.meta.url);
const PDFJS_MODULES = ['pdf.worker', 'pdf'];
const OWN_SCRIPTS = ['loader.js', 'reader.js', 'gestures.js'];

const readText = (file) => fs.readFileSync(file, 'utf8').replaceAll('\r\n', '\n');
const readOwn = (name) => readText(new URL(`viewer/${name}`, import.meta.url));

// Packed, pdf.js takes under half the room. fflate gives the same bytes on any machine; zlib does not.
function pack(name) {
  const code = fs.readFileSync(require.resolve(`pdfjs-dist/legacy/build/${name}.min.mjs`));
  const base64 = Buffer.from(gzipSync(code, { level: 9, mtime: 0 })).toString('base64');
  return `<script type="application/gzip" class="packed" id="${name}">${base64}</script>`;
}

function buildViewerFiles() {
  const scripts = [
    ...PDFJS_MODULES.map(pack),
    ...OWN_SCRIPTS.map((name) => `<script>\n${readOwn(name)}</script>`),
  ];
  const { version } = require('pdfjs-dist/package.json');
  return {
    'viewer.html': readOwn('page.html').replace('<!-- scripts -->', () => scripts.join('\n')),
    'LICENSE.txt':
      `viewer.html holds the legacy build of pdf.js ${version}, compressed and otherwise unchanged.\n` +
      'Copyright Mozilla Foundation. https://github.com/mozilla/pdf.js\n' +
      readText(require.resolve('pdfjs-dist/LICENSE')),
  };
}

/** The `{ file, text }` of each file of the app's PDF viewer that is missing or out of date. */
export function listStaleViewerFiles(appDir) {
  return Object.entries(buildViewerFiles())
    .map(([name, text]) => ({ file: path.join(appDir, 'assets/pdf', name), text }))
    .filter(({ file, text }) => !fs.existsSync(file) || readText(file) !== text);
}

export function writeViewer(appDir) {
  for (const { file, text } of listStaleViewerFiles(appDir)) writeWhole(file, text);
}
