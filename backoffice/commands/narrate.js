import { throwIfFaults } from '../content/faults.js';
import { runCommand } from '../content/runCommand.js';
import { narrate } from '../narration/narrate.js';

await runCommand(
  {
    usage: 'npm run narrate -- [LESSON...] [--content DIR] [--app DIR]',
    options: { app: { type: 'string' } },
    allowPositionals: true,
  },
  async ({ contentDir, appDir, positionals: unitIds }) => {
    const { built, faults } = await narrate({
      contentDir,
      appDir,
      unitIds,
      settings: process.env,
      log: console.log,
    });
    console.log(`Tracks built: ${built.length}.`);
    throwIfFaults(faults);
  },
);
