import { runCommand } from '../content/runCommand.js';
import { buildPacks } from '../packs/buildPacks.js';
import { describePacks } from '../packs/describePacks.js';

await runCommand(
  {
    usage: 'npm run packs -- [--out DIR] [--content DIR] [--cache DIR]',
    options: { out: { type: 'string', default: 'dist/packs' }, cache: { type: 'string' } },
  },
  async ({ contentDir, out, cache }) => {
    const index = await buildPacks({ contentDir, outDir: out, cacheDir: cache, isStrict: true });
    console.log(`${describePacks(index)}\nWritten to ${out}.`);
  },
);
