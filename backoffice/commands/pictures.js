import { writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { drawContactSheet } from '../pictures/contactSheet.js';

const USAGE =
  'Usage: npm run pictures -- <folder | folder/name | parts | parts/name>... --out sheet.png';
const contentDir = fileURLToPath(new URL('../../content', import.meta.url));

try {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { out: { type: 'string' } },
  });
  if (!values.out || positionals.length === 0) throw new Error(USAGE);
  writeFileSync(values.out, await drawContactSheet(contentDir, positionals));
  console.log(`Wrote ${values.out}`);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
