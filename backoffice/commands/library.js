import { throwIfFaults } from '../content/faults.js';
import { runCommand } from '../content/runCommand.js';
import { writeViewer } from '../library/buildViewer.js';
import { makeLibrary } from '../library/makeLibrary.js';

await runCommand(
  {
    usage: 'npm run library -- [sheet-MODULE | video-LESSON]... [--content DIR]',
    allowPositionals: true,
  },
  async ({ contentDir, appDir, positionals: ids }) => {
    if (appDir) writeViewer(appDir);
    const { built, faults } = await makeLibrary({ contentDir, ids, log: console.log });
    console.log(`Sheets and videos made: ${built.length}.`);
    throwIfFaults(faults);
  },
);
