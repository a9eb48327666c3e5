import { ContentError } from '../content/faults.js';
import { writeWhole } from '../content/files.js';
import { runCommand } from '../content/runCommand.js';
import { drawContactSheet } from '../pictures/contactSheet.js';
import { listParts } from '../pictures/listParts.js';

const usage = `npm run pictures -- (FOLDER | FOLDER/NAME)... --out FILE.png [--content DIR]
       npm run pictures -- (parts | parts/NAME)... [--out FILE.png] [--content DIR]`;

await runCommand(
  { usage, options: { out: { type: 'string' } }, allowPositionals: true },
  async ({ contentDir, out, positionals: targets }) => {
    const lines = listParts(contentDir, targets);
    if (targets.length === 0 || (!out && lines.length === 0)) {
      throw new ContentError(`Usage: ${usage}`);
    }
    for (const line of lines) console.log(line);
    if (!out) return;
    writeWhole(out, await drawContactSheet(contentDir, targets));
    console.log(`Wrote ${out}`);
  },
);
