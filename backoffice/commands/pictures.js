import { writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { drawContactSheet } from '../pictures/contactSheet.js';
import { listParts } from '../pictures/listParts.js';

const USAGE = `Usage: npm run pictures -- <folder | folder/name>... --out sheet.png
       npm run pictures -- <parts | parts/name>... [--out sheet.png]`;
const contentDir = fileURLToPath(new URL('../../content', import.meta.url));

try {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { out: { type: 'string' } },
  });
  const lines = listParts(contentDir, positionals);
  if (positionals.length === 0 || (!values.out && lines.length === 0)) throw new Error(USAGE);
  for (const line of lines) console.log(line);
  if (values.out) {
    writeFileSync(values.out, await drawContactSheet(contentDir, positionals));
    console.log(`Wrote ${values.out}`);
  }
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
