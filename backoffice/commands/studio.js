import { ContentError, formatFault } from '../content/faults.js';
import { loadContent } from '../content/loadContent.js';
import { runCommand } from '../content/runCommand.js';
import { startStudio } from '../studio/server.js';

await runCommand(
  {
    usage: 'npm run studio -- [--content DIR] [--port N]',
    options: { port: { type: 'string', default: '4780' } },
  },
  async ({ contentDir, port }) => {
    if (!/^\d+$/.test(port) || Number(port) > 65535) {
      throw new ContentError('--port takes a number up to 65535.');
    }
    for (const fault of loadContent(contentDir).faults) {
      console.warn(`Left out of the studio: ${formatFault(fault)}`);
    }
    const { url } = await startStudio({ contentDir, port: Number(port) });
    console.log(
      `Open ${url} in a browser. Work is saved in ${contentDir}. Ctrl+C stops the studio.`,
    );
  },
);
