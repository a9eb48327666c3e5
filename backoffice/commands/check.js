import { checkContent } from '../check/checkContent.js';
import { describeToConfirm, tabulateCourses, tabulateCoverage } from '../check/reports.js';
import { throwIfFaults } from '../content/faults.js';
import { loadContent } from '../content/loadContent.js';
import { runCommand } from '../content/runCommand.js';

function printToConfirm({ contentDir }) {
  const content = loadContent(contentDir);
  throwIfFaults(content.faults);
  console.log(describeToConfirm(content));
}

async function printCheck({ contentDir, appDir }) {
  const { faults, coverage, content, index } = await checkContent({ contentDir, appDir });
  console.table(tabulateCourses(content, index));
  console.table(tabulateCoverage(coverage));
  console.log(`Faults: ${faults.length}.`);
  throwIfFaults(faults);
}

await runCommand(
  {
    usage: 'npm run content:check -- [--to-confirm] [--content DIR] [--app DIR]',
    options: { app: { type: 'string' }, 'to-confirm': { type: 'boolean' } },
  },
  (options) => (options['to-confirm'] ? printToConfirm(options) : printCheck(options)),
);
