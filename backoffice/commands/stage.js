import path from 'node:path';
import { PROJECT_DIR } from '../content/project.js';
import { runCommand } from '../content/runCommand.js';
import { describePacks } from '../packs/describePacks.js';
import { stagePacks } from '../packs/stagePacks.js';

await runCommand(
  {
    usage: 'npm run stage -- [--out DIR] [--content DIR]',
    options: { out: { type: 'string', default: path.join(PROJECT_DIR, 'backend/packs') } },
  },
  async ({ contentDir, out }) => {
    const { opus, aac } = await stagePacks({ contentDir, outDir: out });
    console.log(`Android (Opus)\n${describePacks(opus)}\n\niOS (AAC)\n${describePacks(aac)}`);
    console.log(`\nStaged in ${out}.`);
  },
);
